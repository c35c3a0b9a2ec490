// The Pricing & layout screen: prices, options and pages, beside the live layout when wide.

import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { QueryState, Screen, TwoPane } from '@components/common';
import { ROUTES } from '@constants/routes';
import { buildContent } from '@lib/document/buildContent';
import { findPricingProblems } from '@lib/document/sendChecks';
import { useAccount } from '@modules/account';
import { useDraftState, useWorkingCopy } from '@modules/proposal';

import PricingTabs from './components/PricingTabs';
import TotalFooter from './components/TotalFooter';
import LiveLayout from './LiveLayout';
import { PricingContext } from './PricingContext';
import { getProblemTab } from './pricingProblems';
import { createPricingActions } from './pricingService';

/** With `showProblems`, the fields that block sending are highlighted. */
export default function PricingView({ proposalId, showProblems }) {
  const navigation = useNavigation();
  const companyTaxRatePct = useAccount().company.taxRatePct ?? '0';
  const { workingCopy, status } = useWorkingCopy(proposalId);
  const { isDraft, version } = useDraftState(proposalId);
  const actions = useMemo(() => createPricingActions(proposalId), [proposalId]);
  const content = useMemo(
    () => workingCopy && buildContent(workingCopy, companyTaxRatePct),
    [workingCopy, companyTaxRatePct],
  );
  const [tab, setTab] = useState('price');

  function openPreview() {
    // If Preview sends the user back, they land on the tab that needs fixing.
    const [firstProblem] = findPricingProblems(content);
    if (firstProblem) setTab(getProblemTab(firstProblem));
    navigation.navigate(ROUTES.PREVIEW, { proposalId }, { pop: true });
  }

  return (
    <Screen
      title="Pricing & layout"
      subtitle={
        workingCopy &&
        `${workingCopy.proposal.title} · ${isDraft ? 'Draft' : 'Sent'} version ${version}`
      }
      backTo={{ name: ROUTES.SCOPE_BUILDER, params: { proposalId } }}
      footer={content && <TotalFooter content={content} onPreview={openPreview} />}
    >
      <QueryState status={status} subject="proposal" isMissing={!workingCopy}>
        {() => (
          <PricingContext value={actions}>
            <TwoPane
              primary={
                <PricingTabs
                  tab={tab}
                  onTabChange={setTab}
                  workingCopy={workingCopy}
                  content={content}
                  problems={showProblems ? findPricingProblems(content) : []}
                />
              }
              secondary={<LiveLayout proposalId={proposalId} />}
            />
          </PricingContext>
        )}
      </QueryState>
    </Screen>
  );
}
