// A proposal as its assignee sees it: the request, their answer, and only the granted parts.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton, QueryState, Screen } from '@components/common';
import { ROUTES } from '@constants/routes';
import { listPermittedKinds } from '@lib/files';
import { expectsSubmission } from '@lib/team/assignments';
import { AttachmentsPanel } from '@modules/files';
import { PriceSummary } from '@modules/pricing';
import { useWorkingCopy } from '@modules/proposal';

import { useOwnAssignment } from './assignmentHooks';
import { acceptAssignment } from './assignmentService';
import AnswerButton from './components/AnswerButton';
import AssignedContent from './components/AssignedContent';
import JobStatus from './components/JobStatus';
import NoAssignmentScreen from './components/NoAssignmentScreen';
import RequestCard from './components/RequestCard';
import SubmissionCard from './components/SubmissionCard';
import SubmissionDialog from './components/SubmissionDialog';
import { useAnswer } from './useAnswer';

function LiveAssignmentScreen({ proposal, assignment, unreadCount }) {
  const navigation = useNavigation();
  const { purpose, perms, sectionIds } = assignment;
  const { workingCopy, status } = useWorkingCopy(proposal.id, { perms });
  const scope = perms.includes('scope') ? workingCopy : null;
  const answer = useAnswer(proposal, assignment);
  // The form closes if the owner changes the purpose while it is open.
  const [formPurpose, setFormPurpose] = useState(null);
  const canAnswer = !answer.isAccepted || (expectsSubmission(assignment) && status === 'ready');

  const messagesButton = (
    <IconButton
      icon="chatbubbles-outline"
      label="Messages"
      badgeCount={unreadCount}
      onPress={() => navigation.navigate(ROUTES.MESSAGES, { proposalId: proposal.id })}
    />
  );
  const answerButton = (
    <AnswerButton
      purpose={purpose}
      answer={answer}
      onAccept={() => acceptAssignment(proposal)}
      onOpenForm={() => setFormPurpose(purpose)}
    />
  );

  return (
    <Screen
      title={proposal.title}
      subtitle="Assigned to you"
      actions={messagesButton}
      footer={canAnswer && answerButton}
      footerSpan={scope ? 'primaryPane' : undefined}
    >
      <AssignedContent scope={scope} sectionIds={sectionIds}>
        <RequestCard assignment={assignment} opportunityId={proposal.opportunityId} scope={scope}>
          {answer.acceptJob && <JobStatus job={answer.acceptJob} />}
        </RequestCard>
        {answer.bid && (
          <SubmissionCard
            assignment={assignment}
            bid={answer.bid}
            job={answer.submitJob}
            scope={scope}
          />
        )}
        {listPermittedKinds(perms).length > 0 && (
          <AttachmentsPanel opportunityId={proposal.opportunityId} perms={perms} />
        )}
        <QueryState status={status} subject="scope">
          {perms.includes('pricing') && <PriceSummary workingCopy={workingCopy} />}
        </QueryState>
      </AssignedContent>
      {formPurpose === purpose && (
        <SubmissionDialog
          assignment={assignment}
          scope={scope}
          answer={answer}
          onClose={() => setFormPurpose(null)}
        />
      )}
    </Screen>
  );
}

export default function AssignedProposalView({ proposalId, unreadCount }) {
  const { assignment, proposal, status } = useOwnAssignment(proposalId);
  if (!assignment) return <NoAssignmentScreen status={status} />;
  return (
    <LiveAssignmentScreen proposal={proposal} assignment={assignment} unreadCount={unreadCount} />
  );
}
