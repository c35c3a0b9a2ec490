// An assignment as its proposal's owner sees it, with its actions.

import { ListRow, showError, showUndo, Text } from '@components/common';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { formatShortDate } from '@lib/dates';
import { formatPerms, PURPOSE_LABELS } from '@lib/team/assignments';
import { requirePro } from '@modules/plan';

import { assignProposal, restoreAssignment, revokeAssignment } from '../assignmentService';
import AssignmentChip from './AssignmentChip';
import RequestMenu from './RequestMenu';

export default function AssignmentRow({ proposalId, assignment, onEdit }) {
  const { id, assigneeEmail, assigneeName, purpose, perms, dueAt, sectionIds } = assignment;
  const restore = useAsyncAction(() => restoreAssignment(proposalId, id), { onError: showError });

  function resendInvite() {
    assignProposal(proposalId, { emails: [assigneeEmail], purpose, perms, dueAt, sectionIds });
  }

  async function revokeAccess() {
    await revokeAssignment(proposalId, id);
    showUndo(`Revoked access for ${assigneeName}.`, restore.run);
  }

  const actions = [
    {
      label: 'Change permissions',
      hint: 'Also the due date and sections',
      icon: 'key-outline',
      onPress: onEdit,
    },
    assignment.status === 'invited' && {
      label: 'Resend invitation',
      icon: 'mail-outline',
      onPress: () => requirePro('assign', resendInvite),
    },
    { label: 'Revoke access', icon: 'ban-outline', isDestructive: true, onPress: revokeAccess },
  ];

  return (
    <ListRow
      title={assigneeName}
      trailing={<AssignmentChip assignment={assignment} />}
      actions={<RequestMenu name={assigneeName} actions={actions} />}
    >
      <Text variant="caption">
        {PURPOSE_LABELS[purpose]}
        {dueAt && ` · Due ${formatShortDate(dueAt)}`}
      </Text>
      <Text variant="caption">{formatPerms(perms)}</Text>
    </ListRow>
  );
}
