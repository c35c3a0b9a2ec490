// A proposal's queued send and its sent versions, newest first, as rows for a list card.

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ListRow, StatusChip } from '@components/common';
import { DELIVERY_STATES } from '@constants/deliveryStates';
import { ROUTES } from '@constants/routes';
import { COLORS } from '@constants/theme';
import { formatShortDate, toCalendarDate } from '@lib/dates';
import { formatMoney } from '@lib/money';
import { describeVersionStatus } from '@lib/sending/versionStatus';
import { useVersions } from '@modules/proposal';
import { useSyncSummary } from '@services/sync';

import { useSendJob } from './sendService';

function describeJobStatus(job, isStalled) {
  if (job.failure) return DELIVERY_STATES.failed;
  return isStalled ? DELIVERY_STATES.stalled : DELIVERY_STATES.sending;
}

function summarizeVersion({ sentAt, grandTotal, decision }) {
  const date = formatShortDate(toCalendarDate(sentAt));
  const total = decision?.grandTotal ?? grandTotal;
  return total ? `${date} · ${formatMoney(total)}` : date;
}

/** Each row has a hairline above it. It renders nothing for a proposal that was never sent. */
export default function VersionList({ proposalId }) {
  const navigation = useNavigation();
  const { isStalled } = useSyncSummary();
  const { versions, latestVersion } = useVersions(proposalId);
  const job = useSendJob(proposalId);
  const queuedVersionNumber = job?.payload.document.version;

  return (
    <>
      {queuedVersionNumber > (latestVersion?.version ?? 0) && (
        <ListRow
          title={`Version ${queuedVersionNumber}`}
          subtitle={job.failure?.message}
          trailing={<StatusChip {...describeJobStatus(job, isStalled)} />}
          onPress={() => navigation.navigate(ROUTES.PREVIEW, { proposalId })}
          style={styles.row}
        />
      )}
      {versions.map((version) => (
        <ListRow
          key={version.id}
          title={`Version ${version.version}`}
          subtitle={summarizeVersion(version)}
          trailing={<StatusChip {...describeVersionStatus(version)} />}
          onPress={() =>
            navigation.navigate(ROUTES.VERSION, { proposalId, version: version.version })
          }
          style={styles.row}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: COLORS.border },
});
