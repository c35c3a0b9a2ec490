// The builder's own state: the open dialog and the collapsed groups.

import { useMemo, useState } from 'react';

import { createScopeCommands } from './scopeService';

// Returns the same array when nothing changes, so that the list does not render again.
const removeId = (ids, id) => (ids.includes(id) ? ids.filter((other) => other !== id) : ids);
const toggleId = (ids, id) => (ids.includes(id) ? removeId(ids, id) : [...ids, id]);

/** Returns { builder, dialog, collapsedGroupIds, listKey }. `builder` is for BuilderContext. */
export function useBuilderState(proposalId) {
  const [dialog, setDialog] = useState(null);
  const [collapsedGroupIds, setCollapsedGroupIds] = useState([]);
  const [listKey, setListKey] = useState(0);

  const builder = useMemo(() => {
    const expandGroup = (groupId) => setCollapsedGroupIds((ids) => removeId(ids, groupId));

    // A new key starts the list at its top, where the one expanded group is then in view.
    function collapseGroups(groupIds) {
      setCollapsedGroupIds(groupIds);
      setListKey((key) => key + 1);
    }

    return {
      commands: createScopeCommands(proposalId, { collapseGroups, expandGroup }),
      openDialog: (type, props) => setDialog({ type, props }),
      closeDialog: () => setDialog(null),
      toggleGroup: (groupId) => setCollapsedGroupIds((ids) => toggleId(ids, groupId)),
    };
  }, [proposalId]);

  return { builder, dialog, collapsedGroupIds, listKey };
}
