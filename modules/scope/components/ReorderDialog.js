// Reorders the groups, a group's sections or a section's lines.

import { FlatList } from 'react-native';

import { Dialog, Divider, ListRow, MoveControls } from '@components/common';
import { listChildren } from '@lib/scope/ordering';

import { useBuilder } from '../BuilderContext';

const TITLES_BY_COLLECTION = {
  groups: 'Reorder rooms',
  sections: 'Reorder sections',
  lines: 'Reorder lines',
};

export default function ReorderDialog({ workingCopy, collection, parent }) {
  const { commands, closeDialog } = useBuilder();
  const siblings = listChildren(workingCopy, collection, parent?.id);

  function renderSibling({ item: { id, name, text }, index }) {
    const title = name ?? text;
    const moveRow = (offset) => commands.moveToIndex({ collection, id, index: index + offset });
    return (
      <ListRow
        title={title}
        actions={
          <MoveControls name={title} index={index} count={siblings.length} onMove={moveRow} />
        }
      />
    );
  }

  return (
    <Dialog
      title={TITLES_BY_COLLECTION[collection]}
      subtitle={parent?.name}
      icon="swap-vertical-outline"
      scroll={false}
      isTall={false}
      onClose={closeDialog}
      primaryAction={{ label: 'Done', onPress: closeDialog }}
    >
      <FlatList
        data={siblings}
        renderItem={renderSibling}
        ItemSeparatorComponent={Divider}
        windowSize={3}
      />
    </Dialog>
  );
}
