// The Pricing & layout screen: prices, options and pages, beside the live layout when wide.

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { QueryState, Screen, TwoPane } from '@components/common';
import { ROUTES } from '@constants/routes';
import { buildContent } from '@lib/document/buildContent';
import { useAccount } from '@modules/account';
import { useDraftState, useWorkingCopy } from '@modules/proposal';

import PricingTabs from './components/PricingTabs';
import TotalFooter from './components/TotalFooter';
import LiveLayout from './LiveLayout';
import { PricingContext } from './PricingContext';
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

  function openPreview() {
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
      footerSpan="bothPanes"
      footer={content && <TotalFooter content={content} onPreview={openPreview} />}
    >
      <QueryState status={status} subject="proposal" isMissing={!workingCopy}>
        {() => (
          <PricingContext value={actions}>
            <TwoPane
              primary={
                <PricingTabs
                  workingCopy={workingCopy}
                  content={content}
                  showProblems={showProblems}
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
