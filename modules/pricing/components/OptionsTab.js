// The Options tab: payments, allowances, upgrades and dates, as far as the method prints them.

import { Banner, ScrollPane } from '@components/common';
import { listUpgrades } from '@lib/document/buildContent';
import { calculateTotals, listAcceptedUpgrades } from '@lib/pricing/totals';

import AllowancesCard from './AllowancesCard';
import DatesCard from './DatesCard';
import PaymentsCard from './PaymentsCard';
import UpgradesCard from './UpgradesCard';

const METHOD_NOTICES = {
  ballpark: 'A ballpark has no payment schedule, since it has no total.',
  none: 'With no price, payments, allowances and upgrades are hidden.',
};

export default function OptionsTab({ workingCopy, content, problems }) {
  const { method, payments, paymentBaseTotal } = content.pricing;
  const totals = calculateTotals(content);
  return (
    <ScrollPane>
      <Banner message={METHOD_NOTICES[method]} />
      {totals && (
        <PaymentsCard
          payments={payments}
          baseTotal={paymentBaseTotal}
          calculatedPayments={totals.payments}
          problems={problems}
        />
      )}
      {method !== 'none' && (
        <>
          <AllowancesCard content={content} scopeLines={workingCopy.lines} problems={problems} />
          <UpgradesCard
            upgrades={listUpgrades(workingCopy.prices)}
            acceptedIds={listAcceptedUpgrades(content).map(({ id }) => id)}
            problems={problems}
          />
        </>
      )}
      <DatesCard proposal={workingCopy.proposal} />
    </ScrollPane>
  );
}
