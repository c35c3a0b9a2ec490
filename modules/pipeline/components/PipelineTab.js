// One tab of the Pipeline: its offers, follow-ups, stage filter, search and list, beside `detailPane`.

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  Icon,
  SearchField,
  Touchable,
  TwoPane,
  useToastInset,
} from '@components/common';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '@constants/theme';
import { useIsWide } from '@hooks/useIsWide';
import { VerificationBanner } from '@modules/account';

import { listTabStages } from '../pipelineQueries';
import { useOpportunityList } from '../useOpportunityList';
import { useStageCounts } from '../useStageCounts';
import AssignedOpportunityRow from './AssignedOpportunityRow';
import FollowUpCard from './FollowUpCard';
import IncomingOffers from './IncomingOffers';
import OpportunityList from './OpportunityList';
import OpportunityRow from './OpportunityRow';
import OtherTabLinks from './OtherTabLinks';
import StageFilter from './StageFilter';

const ADD_BUTTON_SIZE = 56;

const EMPTY_STATES = {
  mine: {
    icon: 'home-outline',
    title: 'No opportunities yet',
    hint: 'Add a client, pick the kind of job, and a proposal is ready to price.',
    actionLabel: 'Create your first opportunity',
  },
  assigned: {
    icon: 'clipboard-outline',
    title: 'Nothing assigned to you',
    hint: 'When a contractor asks you for a bid, an estimate or a take-off, it shows here.',
  },
  offered: {
    icon: 'hand-right-outline',
    title: 'No offers yet',
    hint: 'Pass a job to a contractor, and follow it here from offer to signature.',
    actionLabel: 'Offer an opportunity',
  },
  company: {
    icon: 'people-outline',
    title: 'No opportunities yet',
    hint: 'Everyone’s opportunities show here, without their proposals or prices.',
  },
};

export default function PipelineTab({ tab, selectedId, detailPane, onOpen, onCreate }) {
  const isWide = useIsWide();
  const [stage, setStage] = useState(null);
  const [searchText, setSearchText] = useState('');
  const list = useOpportunityList({ tab, stage, searchText });
  const { counts, isEmpty } = useStageCounts(tab);

  const { actionLabel, ...emptyStateProps } = EMPTY_STATES[tab];
  useToastInset(isWide ? 0 : ADD_BUTTON_SIZE + SPACING.lg);

  function clearFilters() {
    setStage(null);
    setSearchText('');
  }

  const emptyState = isEmpty ? (
    <EmptyState
      {...emptyStateProps}
      action={actionLabel && { label: actionLabel, onPress: onCreate }}
    />
  ) : (
    <EmptyState
      icon="search-outline"
      title="No matches"
      hint="Try another stage, or the start of a name or street."
      action={{ label: 'Show all', variant: 'secondary', onPress: clearFilters }}
    />
  );

  const header = (
    <View style={styles.header}>
      <VerificationBanner />
      {tab === 'mine' && <IncomingOffers onOpen={onOpen} />}
      {tab === 'mine' && isEmpty && <OtherTabLinks />}
      {!isEmpty && (
        <>
          <StageFilter
            stages={listTabStages(tab)}
            counts={counts}
            value={stage}
            onChange={setStage}
          />
          <SearchField
            label="Search by client or address"
            value={searchText}
            onChange={setSearchText}
          />
        </>
      )}
      {tab === 'mine' && !stage && !searchText && <FollowUpCard />}
    </View>
  );

  const listPane = (
    <>
      <OpportunityList
        list={list}
        RowComponent={tab === 'assigned' ? AssignedOpportunityRow : OpportunityRow}
        header={header}
        emptyState={emptyState}
        selectedId={selectedId}
        onOpen={onOpen}
        contentContainerStyle={styles.listContent}
      />
      {!isWide && (
        <Touchable aria-label="New opportunity" onPress={onCreate} style={styles.addButton}>
          <Icon name="add" size={28} color="onDark" />
        </Touchable>
      )}
    </>
  );

  return (
    <TwoPane
      isList
      isSecondaryHidden={isEmpty && !selectedId}
      primary={listPane}
      secondary={detailPane}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  listContent: {
    width: '100%',
    maxWidth: SIZES.content,
    alignSelf: 'center',
    paddingBottom: ADD_BUTTON_SIZE + 2 * SPACING.lg,
  },
  addButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: COLORS.primary,
    boxShadow: SHADOWS.floating,
    outlineOffset: 2,
  },
});
