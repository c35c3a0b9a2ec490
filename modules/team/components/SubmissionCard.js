// An assignee's own bid, estimate or take-off: the one queued in `job`, or else the one on record.

import { Banner, Card, Text } from '@components/common';
import { formatInstant } from '@lib/dates';
import { formatMoney } from '@lib/money';
import { PURPOSE_LABELS } from '@lib/team/assignments';
import { hasScopeChanged } from '@lib/team/bids';
import { compareTakeoff } from '@lib/team/takeoffs';

import BidDetails from './BidDetails';
import JobStatus from './JobStatus';
import TakeoffTable from './TakeoffTable';

export default function SubmissionCard({ assignment, bid, job, scope }) {
  const noun = PURPOSE_LABELS[assignment.purpose].toLowerCase();
  return (
    <Card title={`Your ${noun}`} icon="paper-plane-outline">
      {bid.amount ? (
        <>
          <Text variant="display" isTabular>
            {formatMoney(bid.amount)}
          </Text>
          <BidDetails bid={bid} />
        </>
      ) : (
        <TakeoffTable rows={compareTakeoff(bid.quantities, scope?.lines ?? [])} />
      )}
      {scope && hasScopeChanged({ ...assignment, bid }, scope) && (
        <Banner tone="warning" message={`The scope changed after your ${noun}. Check it again.`} />
      )}
      {job ? (
        <JobStatus job={job} />
      ) : (
        <Text variant="caption">Sent {formatInstant(bid.submittedAt)}</Text>
      )}
    </Card>
  );
}
