// Messages and Assign for an opportunity, and who is assigned to each of its proposals.
// Both belong to a proposal, so they use its only one, ask which of several, or offer to create one.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Badge, Card, Dialog, ListRow, Text } from '@components/common';
import { ROUTES } from '@constants/routes';
import { isLive } from '@lib/team/assignments';
import { useUnreadCount } from '@modules/messages';
import { requirePro } from '@modules/plan';
import { AssignDialog, AssignmentsPanel, useAssignJobs, useAssignments } from '@modules/team';

function UnreadBadge({ proposalId }) {
  return <Badge count={useUnreadCount(proposalId)} />;
}

function ProposalAssignments({ proposalId, title }) {
  const { assignments } = useAssignments(proposalId);
  const jobs = useAssignJobs(proposalId);
  if (!assignments.some(isLive) && jobs.length === 0) return null;
  return <AssignmentsPanel proposalId={proposalId} title={title} />;
}

function ProposalChoiceDialog({ proposals, onChoose, onCreate, onClose }) {
  const dialogProps = { icon: 'document-text-outline', onClose };
  if (proposals.length === 0) {
    return (
      <Dialog
        {...dialogProps}
        title="Start a proposal first"
        primaryAction={{ label: 'Create a proposal', onPress: onCreate }}
      >
        <Text>Assignments and messages belong to a proposal, and this job has none yet.</Text>
      </Dialog>
    );
  }

  return (
    <Dialog {...dialogProps} title="Which proposal?">
      <Card isList>
        {proposals.map(({ id, title, number }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={`No. ${number}`}
            trailing={<UnreadBadge proposalId={id} />}
            onPress={() => onChoose(id)}
          />
        ))}
      </Card>
    </Dialog>
  );
}

export default function TeamSection({ proposals, onCreateProposal }) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  const [assignedProposalId, setAssignedProposalId] = useState(null);

  function runAction(action, proposalId) {
    setPendingAction(null);
    if (action === 'messages') navigation.navigate(ROUTES.MESSAGES, { proposalId });
    else requirePro('assign', () => setAssignedProposalId(proposalId));
  }

  function startAction(action) {
    if (proposals.length === 1) runAction(action, proposals[0].id);
    else setPendingAction(action);
  }

  function createProposal() {
    setPendingAction(null);
    onCreateProposal();
  }

  return (
    <>
      <Card isList>
        <ListRow
          icon="chatbubbles-outline"
          title="Messages"
          trailing={proposals.map(({ id }) => (
            <UnreadBadge key={id} proposalId={id} />
          ))}
          onPress={() => startAction('messages')}
        />
        <ListRow
          icon="person-add-outline"
          title="Assign a member"
          onPress={() => startAction('assign')}
        />
      </Card>
      {proposals.map(({ id, title }) => (
        <ProposalAssignments
          key={id}
          proposalId={id}
          title={proposals.length > 1 ? `Assignments: ${title}` : undefined}
        />
      ))}
      {pendingAction && (
        <ProposalChoiceDialog
          proposals={proposals}
          onChoose={(proposalId) => runAction(pendingAction, proposalId)}
          onCreate={createProposal}
          onClose={() => setPendingAction(null)}
        />
      )}
      {assignedProposalId && (
        <AssignDialog proposalId={assignedProposalId} onClose={() => setAssignedProposalId(null)} />
      )}
    </>
  );
}
