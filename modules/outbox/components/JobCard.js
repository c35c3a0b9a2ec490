// A queued send, upload, assignment or other job, under the names of its client and proposal.

import { useNavigation } from '@react-navigation/native';

import { Button } from '@components/common';
import { ROUTES } from '@constants/routes';
import { getOpportunityPath, getProposalPath } from '@lib/documentPaths';
import { JobStatus } from '@modules/team';
import { discardJob } from '@services/sync';

import { useLastKnownDocument } from '../useLastKnownDocument';
import FailedCard from './FailedCard';
import WaitingCard from './WaitingCard';

const BLOCKED_DETAIL = 'Waits for the changes that need attention';

// Only a job that holds none of the user's work has a `cancelLabel`.
const APPEARANCES_BY_TYPE = {
  sendProposal: {
    icon: 'paper-plane-outline',
    routeName: ROUTES.PREVIEW,
    cancelLabel: 'Cancel send',
  },
  assign: { icon: 'person-add-outline', routeName: ROUTES.BIDS, cancelLabel: 'Cancel invitation' },
  offer: { icon: 'hand-right-outline', cancelLabel: 'Cancel offer' },
  recordAnswer: { icon: 'create-outline' },
  acceptAssignment: { icon: 'checkmark-circle-outline', routeName: ROUTES.ASSIGNED_PROPOSAL },
  submitBid: { icon: 'pricetag-outline', routeName: ROUTES.ASSIGNED_PROPOSAL },
  sendMessage: { icon: 'chatbubbles-outline', routeName: ROUTES.MESSAGES },
  upload: { icon: 'cloud-upload-outline' },
  removeMedia: { icon: 'trash-outline' },
};

function useJobDocuments({ payload: { proposalId }, dependsOn }) {
  const proposal = useLastKnownDocument(proposalId ? getProposalPath(proposalId) : null).document;
  const opportunityPath = proposal?.opportunityId
    ? getOpportunityPath(proposal.opportunityId)
    : dependsOn.find((path) => path.startsWith('opportunities/'));
  return { proposal, opportunity: useLastKnownDocument(opportunityPath).document };
}

function getRoute({ type, payload }, opportunity) {
  const { routeName } = APPEARANCES_BY_TYPE[type];
  const params = { proposalId: payload.proposalId, thread: payload.message?.thread };
  if (routeName) return { name: routeName, params };
  return opportunity && { name: ROUTES.OPPORTUNITY, params: { opportunityId: opportunity.id } };
}

export default function JobCard({ job, isBlocked }) {
  const navigation = useNavigation();
  const { proposal, opportunity } = useJobDocuments(job);
  const { icon, cancelLabel } = APPEARANCES_BY_TYPE[job.type];
  const route = getRoute(job, opportunity);
  const detail = [opportunity?.clientName, proposal?.title]
    .filter((name) => name && !job.label.includes(name))
    .join(' · ');

  if (job.failure) {
    const openRoute = () => navigation.navigate(route.name, route.params);
    return (
      <FailedCard title={job.label} detail={detail}>
        <JobStatus job={job}>
          {route && <Button isCompact label="Open" onPress={openRoute} />}
        </JobStatus>
      </FailedCard>
    );
  }

  const isWaiting = job.status === 'waiting';
  return (
    <WaitingCard
      icon={isWaiting ? icon : null}
      title={job.label}
      detail={isBlocked ? BLOCKED_DETAIL : detail}
      progress={job.progress}
      route={route}
      action={isWaiting && cancelLabel && { label: cancelLabel, onPress: () => discardJob(job.id) }}
    />
  );
}
