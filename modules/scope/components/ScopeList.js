// The whole editable scope as one virtualized list of memoized rows.

import { memo, useCallback, useMemo } from 'react';

import { Button, EmptyState, VirtualList } from '@components/common';

import { useBuilder } from '../BuilderContext';
import { buildScopeRows } from '../scopeRows';
import ClauseRow from './ClauseRow';
import GroupEndRow from './GroupEndRow';
import GroupRow from './GroupRow';
import LineRow from './LineRow';
import { rowStyles } from './rowStyles';
import SectionRow from './SectionRow';

const ROW_COMPONENTS = {
  group: memo(GroupRow),
  section: memo(SectionRow),
  line: memo(LineRow),
  clause: memo(ClauseRow),
  groupEnd: memo(GroupEndRow),
};

function renderRow({ item: { type, key, ...rowProps } }) {
  const RowComponent = ROW_COMPONENTS[type];
  return <RowComponent {...rowProps} />;
}

/** Keeps `visibleGroupIdRef` at the id of the group in the middle of the viewport. */
function ScopeList({ workingCopy, collapsedGroupIds, visibleGroupIdRef }) {
  const { groups, sections, lines, clauses } = workingCopy;
  const { openDialog } = useBuilder();
  const rows = useMemo(
    () => buildScopeRows({ groups, sections, lines, clauses }, collapsedGroupIds),
    [groups, sections, lines, clauses, collapsedGroupIds],
  );
  const trackVisibleGroup = useCallback(
    ({ viewableItems }) => {
      visibleGroupIdRef.current = viewableItems[Math.floor(viewableItems.length / 2)]?.item.groupId;
    },
    [visibleGroupIdRef],
  );
  const addGroupAction = {
    label: 'Add a room or preset',
    icon: 'albums-outline',
    onPress: () => openDialog('addGroup'),
  };

  return (
    <VirtualList
      role="region"
      aria-label="Scope of work"
      data={rows}
      renderItem={renderRow}
      onViewableItemsChanged={trackVisibleGroup}
      contentContainerStyle={rowStyles.list}
      ListFooterComponent={rows.length > 0 ? <Button variant="link" {...addGroupAction} /> : null}
      ListEmptyComponent={
        <EmptyState
          icon="list-outline"
          title="Nothing in this scope"
          hint="Start from a preset, or add an empty room and build it line by line."
          action={addGroupAction}
        />
      }
    />
  );
}

export default memo(ScopeList);
