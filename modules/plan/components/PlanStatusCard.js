// The current plan, when it ends, and this month's sends.

import { Card, ProgressBar, Row, StatusChip, Text } from '@components/common';
import { FREE_SENDS_PER_MONTH } from '@lib/limits';
import { useAccount } from '@modules/account';

import { describeExpiry, describeUsage } from '../planText';

export default function PlanStatusCard({ plan }) {
  const expiryText = describeExpiry(plan.isPro, useAccount().company.planExpiresAt);
  return (
    <Card>
      <Row justify="space-between">
        <Text role="heading" aria-level={2} variant="title">
          {plan.isPro ? 'Pro plan' : 'Free plan'}
        </Text>
        {plan.isPro && <StatusChip label="Active" tone="green" />}
        {plan.remainingSendCount === 0 && <StatusChip label="Limit reached" tone="amber" />}
      </Row>
      {expiryText && <Text color="secondary">{expiryText}</Text>}
      <Text>{describeUsage(plan)}</Text>
      {!plan.isPro && (
        <>
          <ProgressBar
            label="Free proposals used"
            progress={plan.sendCount / FREE_SENDS_PER_MONTH}
          />
          <Text variant="caption">
            The count starts over on the 1st. Drafts and resends don’t count.
          </Text>
        </>
      )}
    </Card>
  );
}
