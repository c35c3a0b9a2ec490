// A preset's sections, one of which is expanded to show its lines. `children` follow as rows.

import { StyleSheet, View } from 'react-native';

import { Card, Divider, IconButton, ListRow, Text } from '@components/common';
import { COLORS } from '@constants/theme';
import { formatCount } from '@lib/counts';
import { composeLineText } from '@lib/scope/lineText';

function LineRow({ line, position, onEditLine, onRemoveLine }) {
  const text = composeLineText(line);
  return (
    <>
      <Divider />
      <ListRow
        title={<Text>{text}</Text>}
        numberOfLines={4}
        onPress={onEditLine && (() => onEditLine({ ...position, line }))}
        actions={
          onRemoveLine && (
            <IconButton
              icon="close"
              label={`Remove ${text}`}
              onPress={() => onRemoveLine(position)}
            />
          )
        }
      />
    </>
  );
}

/** Without `onEditLine` and `onRemoveLine`, which receive a line's position, it is read-only. */
export default function PresetSectionList({
  sections,
  expandedId,
  onExpand,
  children,
  ...lineProps
}) {
  return (
    <Card isList>
      {sections.map(({ tradeModuleId, name, lines }) => {
        const isExpanded = tradeModuleId === expandedId;
        return (
          <View key={tradeModuleId}>
            <ListRow
              title={name}
              trailing={<Text variant="caption">{formatCount(lines.length, 'line')}</Text>}
              isExpanded={isExpanded}
              onPress={() => onExpand(isExpanded ? null : tradeModuleId)}
              style={isExpanded && styles.expanded}
            />
            {isExpanded &&
              lines.map((line, lineIndex) => (
                <LineRow
                  key={lineIndex}
                  line={line}
                  position={{ tradeModuleId, lineIndex }}
                  {...lineProps}
                />
              ))}
          </View>
        );
      })}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  expanded: { backgroundColor: COLORS.background },
});
