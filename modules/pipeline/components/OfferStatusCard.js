// The status of the user's offer, with the actions that withdraw and repeat it.

import { useState } from 'react';

import { Banner, Button, Card, showNotice, Text } from '@components/common';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { OFFER_STAGES } from '@lib/stages';
import { withdrawOffer } from '@modules/team';

import { useOfferJob } from '../useOfferJob';
import OfferDialog from './OfferDialog';
import QueuedOfferCard from './QueuedOfferCard';

function describeOffer({ stage, offeredToEmail, ownerName }) {
  if (stage === 'offered') return `Waiting for an answer from ${offeredToEmail}.`;
  if (stage === 'declined') return `${offeredToEmail} declined this job.`;
  return `${ownerName} has this job. You see each stage as it changes.`;
}

export default function OfferStatusCard({ opportunity }) {
  const { id, clientName, stage } = opportunity;
  const job = useOfferJob(id);
  const [isOffering, setIsOffering] = useState(false);
  const withdrawal = useAsyncAction(async () => {
    await withdrawOffer(id);
    showNotice(`${clientName} is back in your own pipeline.`);
  });
  if (job) return <QueuedOfferCard job={job} />;

  return (
    <Card title="Offer" icon="hand-right-outline">
      <Text>{describeOffer(opportunity)}</Text>
      <Banner tone="danger" message={withdrawal.errorMessage} />
      {stage === 'declined' && <Button label="Offer again" onPress={() => setIsOffering(true)} />}
      {OFFER_STAGES.includes(stage) && (
        <Button
          variant="secondary"
          label={stage === 'offered' ? 'Withdraw offer' : 'Keep it myself'}
          isBusy={withdrawal.isBusy}
          onPress={withdrawal.run}
        />
      )}
      {isOffering && <OfferDialog opportunity={opportunity} onClose={() => setIsOffering(false)} />}
    </Card>
  );
}
