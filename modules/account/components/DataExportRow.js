// The row that exports the user's data, with its progress.

import { useState } from 'react';

import { ListRow, ProgressBar, showError } from '@components/common';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useIsOnline } from '@services/sync';

import { exportAccountData } from '../accountDataService';

export default function DataExportRow() {
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState(0);
  const { run, isBusy } = useAsyncAction(() => exportAccountData(setProgress), {
    onError: showError,
  });

  return (
    <ListRow
      icon="download-outline"
      title="Export my data"
      subtitle={isOnline ? 'One file, without photos and PDFs' : 'Needs a connection'}
      hasChevron={false}
      disabled={!isOnline}
      aria-busy={isBusy}
      onPress={run}
    >
      {isBusy && <ProgressBar label="Export progress" progress={progress} />}
    </ListRow>
  );
}
