// The Messages screen of a proposal, for its owner and for its assignees.

import { useState } from 'react';

import { EmptyState, QueryState, Screen } from '@components/common';
import { ROUTES } from '@constants/routes';
import { requirePro } from '@modules/plan';
import { AssignDialog } from '@modules/team';

import ThreadPanel from './components/ThreadPanel';
import { useThreads } from './useThreads';

function getParentRoute({ proposal, isOwner }) {
  if (!proposal) return undefined;
  return isOwner
    ? { name: ROUTES.OPPORTUNITY, params: { opportunityId: proposal.opportunityId } }
    : { name: ROUTES.ASSIGNED_PROPOSAL, params: { proposalId: proposal.id } };
}

function NoThreadsState({ isEnabled, onAssign }) {
  const assignMember = () => requirePro('messages', onAssign);
  return isEnabled ? (
    <EmptyState
      icon="chatbubbles-outline"
      title="Nobody to message yet"
      hint="Assign this proposal to someone, and you can talk it over here."
      action={{ label: 'Assign someone', onPress: assignMember }}
    />
  ) : (
    <EmptyState
      icon="lock-closed-outline"
      title="Messages are part of Pro"
      hint="Talk each proposal over with your estimators and subs, with every bidder kept private."
      action={{ label: 'Upgrade', onPress: assignMember }}
    />
  );
}

export default function MessagesView({ proposalId, threadId, onSelectThread }) {
  const { proposal, status, isOwner, isEnabled, threads } = useThreads(proposalId);
  const [isAssigning, setIsAssigning] = useState(false);

  return (
    <Screen
      title="Messages"
      subtitle={proposal?.title}
      backTo={getParentRoute({ proposal, isOwner })}
    >
      <QueryState status={status} subject="conversation" isMissing={!proposal}>
        {threads.length > 0 ? (
          <ThreadPanel
            proposalId={proposalId}
            threads={threads}
            threadId={threadId}
            isOwner={isOwner}
            isEnabled={isEnabled}
            onSelectThread={onSelectThread}
          />
        ) : (
          <NoThreadsState isEnabled={isEnabled} onAssign={() => setIsAssigning(true)} />
        )}
      </QueryState>
      {isAssigning && (
        <AssignDialog proposalId={proposalId} onClose={() => setIsAssigning(false)} />
      )}
    </Screen>
  );
}
