// How long the proposal is valid, when the work starts and how long it takes.

import { Card, DateField, TextField } from '@components/common';
import { useToday } from '@hooks/useToday';
import { MAX_NAME_LENGTH } from '@lib/limits';

import { usePricingActions } from '../PricingContext';

const EXPIRED_MESSAGE = 'This date has passed, so the client could not accept online.';

export default function DatesCard({ proposal }) {
  const { saveProposal } = usePricingActions();
  const today = useToday();
  const isExpired = Boolean(proposal.validUntil) && proposal.validUntil < today;
  return (
    <Card title="Dates" icon="calendar-outline">
      <DateField
        label="Valid until"
        minDate={today}
        value={proposal.validUntil}
        error={isExpired ? EXPIRED_MESSAGE : undefined}
        onChange={(validUntil) => saveProposal({ validUntil })}
      />
      <DateField
        label="Expected start"
        value={proposal.startDate}
        onChange={(startDate) => saveProposal({ startDate })}
      />
      <TextField
        label="Duration"
        placeholder="Such as 6 to 8 weeks"
        maxLength={MAX_NAME_LENGTH}
        value={proposal.duration}
        onChange={(duration) => saveProposal({ duration })}
      />
    </Card>
  );
}
