// An opportunity as the contractor to whom it is offered sees it.

import { Card, Text } from '@components/common';
import { getOfferPath } from '@lib/documentPaths';
import { PERMS } from '@lib/team/assignments';
import { AttachmentsPanel } from '@modules/files';
import { useDocument } from '@services/sync';

import ClientCard from './ClientCard';
import OfferAnswerButtons from './OfferAnswerButtons';

export default function OfferContent({ opportunity, onClose }) {
  const { id, referrerName } = opportunity;
  const { document: offer } = useDocument(getOfferPath(id));

  return (
    <>
      <ClientCard opportunity={opportunity} contact={offer} />
      <Card title={`Offer from ${referrerName}`} icon="hand-right-outline">
        <Text color="secondary">
          If you accept, the job is yours. {referrerName} sees its stage, but never your proposal or
          prices.
        </Text>
        <OfferAnswerButtons opportunity={opportunity} onDeclined={onClose} />
      </Card>
      <AttachmentsPanel opportunityId={id} perms={PERMS} />
    </>
  );
}
