// The screen around a loaded scope: header, list, side pane, footer and the open dialog.

import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, Screen, TwoPane } from '@components/common';
import { ROUTES } from '@constants/routes';
import { findById } from '@lib/collections';
import { useDraftState, useProposalOpportunity } from '@modules/proposal';

import { BuilderContext, useBuilder } from '../BuilderContext';
import { useBuilderState } from '../useBuilderState';
import { useIndexWarmup } from '../useIndexWarmup';
import BuilderDialogs from './BuilderDialogs';
import DraftBanner, { describeDraftState } from './DraftBanner';
import ProposalMenu from './ProposalMenu';
import ScopeList from './ScopeList';

const BuilderScreen = memo(function BuilderScreen({
  workingCopy,
  collapsedGroupIds,
  listKey,
  sidePane,
}) {
  const { proposal, groups } = workingCopy;
  const navigation = useNavigation();
  const { opportunity } = useProposalOpportunity(proposal);
  const draftState = useDraftState(proposal.id);
  const builder = useBuilder();
  const visibleGroupIdRef = useRef(null);

  function startAddingLine() {
    const group = findById(groups, visibleGroupIdRef.current) ?? groups[0];
    if (group) builder.openDialog('addLine', { groupId: group.id });
    else builder.openDialog('addGroup');
  }

  const footer = (
    <Row align="stretch">
      <Button
        label="Add line"
        icon="add"
        variant="secondary"
        onPress={startAddingLine}
        style={styles.button}
      />
      <Button
        label="Pricing"
        icon="pricetag-outline"
        onPress={() => navigation.navigate(ROUTES.PRICING, { proposalId: proposal.id })}
        style={styles.button}
      />
    </Row>
  );
  const scopePane = (
    <>
      <DraftBanner draftState={draftState} />
      <ScopeList
        key={listKey}
        workingCopy={workingCopy}
        collapsedGroupIds={collapsedGroupIds}
        visibleGroupIdRef={visibleGroupIdRef}
      />
    </>
  );

  return (
    <Screen
      title={proposal.title}
      subtitle={[describeDraftState(draftState), opportunity?.clientName]
        .filter(Boolean)
        .join(' · ')}
      backTo={{ name: ROUTES.OPPORTUNITY, params: { opportunityId: proposal.opportunityId } }}
      actions={<ProposalMenu proposal={proposal} groupCount={groups.length} />}
      footer={footer}
      footerSpan="bothPanes"
    >
      <TwoPane primary={scopePane} secondary={sidePane} />
    </Screen>
  );
});

export default function BuilderLayout({ workingCopy, sidePane, OpportunityPicker }) {
  const proposalId = workingCopy.proposal.id;
  const { builder, dialog, ...listState } = useBuilderState(proposalId);
  // The screen renders at low priority, so a tap or keystroke in a dialog never waits for it.
  const deferredCopy = useDeferredValue(workingCopy);
  useIndexWarmup(proposalId);

  return (
    <BuilderContext value={builder}>
      <BuilderScreen workingCopy={deferredCopy} sidePane={sidePane} {...listState} />
      <BuilderDialogs
        dialog={dialog}
        workingCopy={workingCopy}
        OpportunityPicker={OpportunityPicker}
      />
    </BuilderContext>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
