// The bottom of a group's card, which adds a line to that group.

import { StyleSheet, View } from 'react-native';

import { Button, EmptyState } from '@components/common';

import { useBuilder } from '../BuilderContext';
import { rowStyles } from './rowStyles';

export default function GroupEndRow({ group, lineCount }) {
  const { openDialog } = useBuilder();
  const startAddingLine = () => openDialog('addLine', { groupId: group.id });

  return (
    <View style={[rowStyles.groupEnd, styles.divided]}>
      {lineCount > 0 ? (
        <Button
          label={`Add to ${group.name}`}
          icon="add"
          variant="link"
          onPress={startAddingLine}
        />
      ) : (
        <EmptyState
          icon="list-outline"
          title="No lines yet"
          hint="Search every trade at once, or pick from the dropdowns."
          action={{ label: 'Add the first line', onPress: startAddingLine }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1 },
});
