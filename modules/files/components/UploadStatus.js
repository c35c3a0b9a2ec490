// The progress of the uploads of some attachments, and Retry for each one that failed.

import { StyleSheet, View } from 'react-native';

import { Banner, Icon, ProgressBar, Row, Text } from '@components/common';
import { SPACING } from '@constants/theme';
import { formatCount } from '@lib/counts';
import { retryJob, useJobs, useSyncSummary } from '@services/sync';

import { UPLOAD_JOB_TYPE } from '../uploads';

function UploadProgress({ jobs }) {
  const { isStalled } = useSyncSummary();
  const progress = jobs.find(({ status }) => status === 'running')?.progress ?? 0;
  const fileCount = new Set(jobs.map(({ payload }) => payload.file.id)).size;
  const subject = formatCount(fileCount, 'file');

  if (isStalled && progress === 0) {
    return (
      <Row>
        <Icon name="cloud-offline-outline" size={16} />
        <Text variant="caption">{subject} waiting for connection</Text>
      </Row>
    );
  }
  return (
    <View style={styles.progress}>
      <Text variant="caption">Uploading {subject}</Text>
      <ProgressBar label="Upload progress" progress={progress} />
    </View>
  );
}

export default function UploadStatus({ attachments }) {
  const fileIds = new Set(attachments.map(({ file }) => file.id));
  const jobs = useJobs(UPLOAD_JOB_TYPE).filter(({ payload }) => fileIds.has(payload.file.id));
  const activeJobs = jobs.filter(({ status }) => status !== 'failed');
  const failedJobs = jobs.filter(({ status }) => status === 'failed');

  return (
    <>
      {activeJobs.length > 0 && <UploadProgress jobs={activeJobs} />}
      {failedJobs.map(({ id, payload, failure }) => (
        <Banner
          key={id}
          tone="danger"
          title={`${payload.file.name} didn’t upload`}
          message={failure.message}
          action={{ label: 'Retry', onPress: () => retryJob(id) }}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs },
});
