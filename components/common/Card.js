// A white card with an optional heading. With `isList`, its children are rows between hairlines.

import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '@constants/theme';

import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function Card({ title, icon, action, isList, style, children, ...viewProps }) {
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {Boolean(title) && (
        <View style={styles.header}>
          <Row style={styles.heading}>
            {icon && <Icon name={icon} size={18} />}
            <Text
              role="heading"
              aria-level={2}
              variant="strong"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
          </Row>
          {action}
        </View>
      )}
      {isList ? (
        Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))
      ) : (
        <View style={styles.body}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
  header: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
  },
  heading: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
  title: { flexShrink: 1 },
  body: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  dividedRow: { borderTopWidth: 1, borderTopColor: COLORS.border },
});
