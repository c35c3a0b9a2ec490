// The Pipeline: its tabs and list and, when wide, the selected opportunity beside them.

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { Button, EmptyState, Screen, TopTabs } from '@components/common';
import { ROUTES } from '@constants/routes';
import { useIsWide } from '@hooks/useIsWide';
import { getMembersPath } from '@lib/documentPaths';
import { useAccount } from '@modules/account';
import { useCollection } from '@services/sync';

import OpportunityPane from './components/OpportunityPane';
import PipelineTab from './components/PipelineTab';
import { createIncomingOffersQuery } from './pipelineQueries';
import { useNewAssignmentCount } from './useNewAssignmentCount';

function useTabs() {
  const { userId, company, isAdmin } = useAccount();
  const offers = useCollection(createIncomingOffersQuery(userId)).documents;
  const newAssignmentCount = useNewAssignmentCount();
  const membersQuery = { path: getMembersPath(company.id), limit: 2 };
  const hasTeammates = useCollection(isAdmin ? membersQuery : null).documents.length > 1;
  return [
    { value: 'mine', label: 'Mine', badgeCount: offers.length },
    { value: 'assigned', label: 'Assigned to me', badgeCount: newAssignmentCount },
    { value: 'offered', label: 'Offered by me' },
    ...(hasTeammates ? [{ value: 'company', label: 'Company' }] : []),
  ];
}

export default function PipelineView({ tab: requestedTab, selectedId }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const tabs = useTabs();
  const tab = tabs.find(({ value }) => value === requestedTab)?.value ?? 'mine';
  const isStatusTab = tab === 'offered';

  const openOpportunity = useCallback(
    ({ id }) => {
      const routeName = isStatusTab ? ROUTES.OPPORTUNITY_STATUS : ROUTES.OPPORTUNITY;
      if (isWide) navigation.setParams({ selectedId: id });
      else navigation.navigate(routeName, { opportunityId: id });
    },
    [isStatusTab, isWide, navigation],
  );

  const openForm = () =>
    navigation.navigate(ROUTES.NEW_OPPORTUNITY, isStatusTab ? { isOffer: true } : undefined);
  const newButton = <Button label="New opportunity" icon="add" isCompact onPress={openForm} />;

  const detailPane = selectedId ? (
    <OpportunityPane
      key={selectedId}
      opportunityId={selectedId}
      onClose={() => navigation.setParams({ selectedId: undefined })}
    />
  ) : (
    <EmptyState
      icon="albums-outline"
      title="Nothing selected"
      hint="Choose an opportunity to see it here."
    />
  );

  return (
    <Screen title="Pipeline" hasBackdrop actions={isWide && newButton}>
      <TopTabs
        label="Pipeline"
        tabs={tabs}
        value={tab}
        isFitted={!isWide}
        onChange={(value) => navigation.setParams({ tab: value, selectedId: undefined })}
      />
      <PipelineTab
        key={tab}
        tab={tab}
        selectedId={isWide ? selectedId : undefined}
        // Under the builder, the pane would render again on every edit to its proposal.
        detailPane={isFocused && detailPane}
        onOpen={openOpportunity}
        onCreate={openForm}
      />
    </Screen>
  );
}
