// An opportunity as the user may see it: as its owner, as an offer to answer, or as a status.

import { QueryState, ScrollPane } from '@components/common';
import { getOpportunityPath } from '@lib/documentPaths';
import { isOwnWork } from '@lib/stages';
import { useAccount } from '@modules/account';
import { useDocument } from '@services/sync';

import OfferContent from './OfferContent';
import OwnerContent from './OwnerContent';
import StatusContent from './StatusContent';

/** `onClose` is called when the user deletes or declines the opportunity. */
export default function OpportunityPane({ opportunityId, onClose }) {
  const { userId } = useAccount();
  const { document: opportunity, status } = useDocument(getOpportunityPath(opportunityId));

  function renderContent() {
    const contentProps = { opportunity, onClose };
    if (opportunity.offeredTo === userId) return <OfferContent {...contentProps} />;
    if (isOwnWork(opportunity, userId)) return <OwnerContent {...contentProps} />;
    return <StatusContent {...contentProps} />;
  }

  return (
    <QueryState status={status} subject="opportunity" isMissing={!opportunity}>
      {() => <ScrollPane>{renderContent()}</ScrollPane>}
    </QueryState>
  );
}
