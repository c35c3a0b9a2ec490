// The Sync screen: refused work with its reasons, then waiting work in the order it will be sent.

import { StyleSheet } from 'react-native';

import { EmptyState, Screen, Text, VirtualList } from '@components/common';
import { SPACING } from '@constants/theme';
import { useSyncSummary } from '@services/sync';

import EditsCard from './components/EditsCard';
import JobCard from './components/JobCard';
import { useQueueRows } from './useQueueRows';

const ONLINE_HINT = 'When there’s no signal, your work waits here and goes out by itself later.';
const OFFLINE_HINT = 'You’re offline. Keep working: it all goes out when you’re back online.';
const WAITING_HINT = 'It goes out while the app is open and online.';
const REFUSED_HINT = 'What needs attention goes out only when you retry it.';

function renderRow({ item: { heading, job, isBlocked, edits } }) {
  if (job) return <JobCard job={job} isBlocked={isBlocked} />;
  if (edits) return <EditsCard edits={edits} />;
  return (
    <Text role="heading" aria-level={2} variant="strong" style={styles.heading}>
      {heading}
    </Text>
  );
}

export default function SyncQueueView() {
  const { state, isStalled, isStorageFull } = useSyncSummary();
  const rows = useQueueRows();

  const emptyState = (
    <EmptyState
      icon="cloud-done-outline"
      title="Everything is saved"
      hint={isStalled ? OFFLINE_HINT : ONLINE_HINT}
    />
  );
  const footnote = (
    <Text variant="caption" align="center" style={styles.footnote}>
      All of this stays on this device, even if you close Miterline.{' '}
      {state === 'attention' ? REFUSED_HINT : WAITING_HINT}
    </Text>
  );

  return (
    <Screen title="Sync">
      <VirtualList
        data={rows}
        renderItem={renderRow}
        ListEmptyComponent={emptyState}
        ListFooterComponent={rows.length > 0 && !isStorageFull ? footnote : null}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
  heading: { marginTop: SPACING.md },
  footnote: { padding: SPACING.md },
});
