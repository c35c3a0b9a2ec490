// The builder's own state: the open dialog and the collapsed groups.

import { useMemo, useState } from 'react';

import { createScopeCommands } from './scopeService';

/** Returns { builder, dialog, collapsedGroupIds }. `builder` is the value of BuilderContext. */
export function useBuilderState(proposalId) {
  const [dialog, setDialog] = useState(null);
  const [collapsedGroupIds, setCollapsedGroupIds] = useState([]);

  const builder = useMemo(
    () => ({
      commands: createScopeCommands(proposalId),
      openDialog: (type, props) => setDialog({ type, props }),
      closeDialog: () => setDialog(null),
      toggleGroup: (groupId) =>
        setCollapsedGroupIds((groupIds) =>
          groupIds.includes(groupId)
            ? groupIds.filter((id) => id !== groupId)
            : [...groupIds, groupId],
        ),
    }),
    [proposalId],
  );

  return { builder, dialog, collapsedGroupIds };
}
