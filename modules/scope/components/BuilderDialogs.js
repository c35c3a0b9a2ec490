// Renders the builder's one open dialog.

import { memo } from 'react';

import { findById } from '@lib/collections';

import { useLineHistory } from '../useLineHistory';
import AddGroupDialog from './AddGroupDialog';
import AddLineDialog from './AddLineDialog';
import CopyProposalDialog from './CopyProposalDialog';
import EditLineDialog from './EditLineDialog';
import RenameDialog from './RenameDialog';
import ReorderDialog from './ReorderDialog';
import RoomDialog from './RoomDialog';
import SavePresetDialog from './SavePresetDialog';

const DIALOGS = {
  addGroup: AddGroupDialog,
  addLine: AddLineDialog,
  copyProposal: CopyProposalDialog,
  editLine: EditLineDialog,
  rename: RenameDialog,
  reorder: ReorderDialog,
  room: RoomDialog,
  savePreset: SavePresetDialog,
};

// Another device can delete the group or line that a dialog is open for.
function isTargetDeleted({ groups, lines }, { groupId, lineId } = {}) {
  return (groupId && !findById(groups, groupId)) || (lineId && !findById(lines, lineId));
}

function BuilderDialogs({ dialog, ...sharedProps }) {
  // Subscribed while no dialog is open, so that the suggestions are ready for the first tap.
  const lineHistory = useLineHistory();
  if (!dialog || isTargetDeleted(sharedProps.workingCopy, dialog.props)) return null;
  const OpenDialog = DIALOGS[dialog.type];
  return (
    <OpenDialog
      key={dialog.props?.lineId}
      lineHistory={lineHistory}
      {...sharedProps}
      {...dialog.props}
    />
  );
}

export default memo(BuilderDialogs);
