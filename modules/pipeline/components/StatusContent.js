// An opportunity's card and stage history, for its referrer, an assignee or a company admin.

import { getOfferPath } from '@lib/documentPaths';
import { useAccount } from '@modules/account';
import { AttachmentsPanel } from '@modules/files';
import { useDocument } from '@services/sync';

import AssignedProposalsCard from './AssignedProposalsCard';
import ClientCard from './ClientCard';
import OfferStatusCard from './OfferStatusCard';
import OwnedClientCard from './OwnedClientCard';
import StageHistoryCard from './StageHistoryCard';
import TeammateCard from './TeammateCard';

export default function StatusContent({ opportunity, onClose }) {
  const { userId, company } = useAccount();
  const { id, ownerId, ownerCompanyId, referrerId, assigneeIds, stage } = opportunity;
  const isOwner = ownerId === userId;
  const isReferrer = referrerId === userId;
  const { document: offer } = useDocument(isReferrer && !isOwner ? getOfferPath(id) : null);

  return (
    <>
      {isOwner ? (
        <OwnedClientCard opportunity={opportunity} onDeleted={onClose} />
      ) : (
        <ClientCard opportunity={opportunity} contact={offer} />
      )}
      {assigneeIds?.includes(userId) && <AssignedProposalsCard opportunityId={id} />}
      {isReferrer && <OfferStatusCard opportunity={opportunity} />}
      {!isReferrer && ownerCompanyId === company.id && <TeammateCard userId={ownerId} />}
      <StageHistoryCard opportunity={opportunity} />
      {isOwner && <AttachmentsPanel opportunityId={id} isReadOnly={stage === 'offered'} />}
    </>
  );
}
