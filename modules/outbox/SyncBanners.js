// The banners under every header that last as long as storage is full or a send stays refused.

import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Banner } from '@components/common';
import { ROUTES } from '@constants/routes';
import { SPACING } from '@constants/theme';
import { useUnloadWarning } from '@hooks/useUnloadWarning';
import { SEND_JOB_TYPE } from '@modules/sending';
import { saveOutbox, useJobs, useSyncSummary } from '@services/sync';

const SEND_STATUS_ROUTES = [ROUTES.PREVIEW, ROUTES.VERSION];

function isShownByRoute({ payload }, { name, params }) {
  if (name === ROUTES.SYNC_QUEUE) return true;
  return SEND_STATUS_ROUTES.includes(name) && params.proposalId === payload.proposalId;
}

function describeFailedSends(jobs) {
  if (jobs.length > 1) return { title: `${jobs.length} sends need your attention` };
  const [{ payload, failure }] = jobs;
  const outcome = failure.reason === 'mail-unconfirmed' ? 'Delivery not confirmed' : 'Not sent';
  return { title: `${outcome}: ${payload.document.client.name}`, message: failure.message };
}

function FailedSendBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const jobs = useJobs(SEND_JOB_TYPE).filter((job) => job.failure && !isShownByRoute(job, route));
  // On the signing screen, the banner would show one client the name of another.
  if (jobs.length === 0 || route.name === ROUTES.SIGNING) return null;

  return (
    <Banner
      tone="danger"
      {...describeFailedSends(jobs)}
      action={{ label: 'Review', onPress: () => navigation.navigate(ROUTES.SYNC_QUEUE) }}
      style={styles.banner}
    />
  );
}

function FullStorageBanner() {
  useUnloadWarning(true);
  return (
    <Banner
      tone="danger"
      title="This device is full"
      message="Your latest changes aren’t stored. Keep Miterline open until they sync, or free up space."
      action={{ label: 'Try again', onPress: saveOutbox }}
      style={styles.banner}
    />
  );
}

export default function SyncBanners() {
  const { state, isStorageFull } = useSyncSummary();
  // Screens under the top one stay mounted, and a screen reader would announce each one's alert.
  const isFocused = useIsFocused();
  if (state !== 'attention' || !isFocused) return null;

  return (
    <>
      {isStorageFull && <FullStorageBanner />}
      <FailedSendBanner />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, borderRadius: 0, borderWidth: 0, borderBottomWidth: 1 },
});
