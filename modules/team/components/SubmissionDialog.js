// Opens the form that an assignment's purpose calls for, and queues what it submits.

import { hashAssignedScope } from '@lib/team/assignedScope';

import BidDialog from './BidDialog';
import TakeoffDialog from './TakeoffDialog';

export default function SubmissionDialog({ assignment, scope, answer, onClose }) {
  const dialogProps = { assignment, previousBid: answer.bid, onClose };

  function queueSubmission(bid) {
    answer.replaceBid(bid);
    onClose();
  }

  function queueBid(bid) {
    const { sectionIds } = assignment;
    queueSubmission({
      ...bid,
      sectionIds,
      scopeHash: scope && hashAssignedScope(scope, sectionIds),
    });
  }

  return assignment.purpose === 'takeoff' ? (
    <TakeoffDialog {...dialogProps} workingCopy={scope} onSubmit={queueSubmission} />
  ) : (
    <BidDialog {...dialogProps} onSubmit={queueBid} />
  );
}
