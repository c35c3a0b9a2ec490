// The ways in which a contractor records the client's answer to a version.

import { useState } from 'react';

import { Card, ListRow, showError } from '@components/common';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { BLOCKER_MESSAGES } from '@lib/sending/versionStatus';

import { updateVersion } from '../versionService';
import PaperAcceptanceDialog from './PaperAcceptanceDialog';
import RejectionDialog from './RejectionDialog';

export default function AnswerCard({ context, signAction }) {
  const [openDialog, setOpenDialog] = useState(null);
  const reopening = useAsyncAction(() => updateVersion(context.target, 'reopen'), {
    onError: showError,
  });
  const blocker = context.findBlocker('paper');
  const closeDialog = () => setOpenDialog(null);

  if (blocker === 'rejected') {
    return (
      <Card title="Client’s answer" isList>
        <ListRow
          icon="refresh-outline"
          title="Reopen"
          subtitle="Lets your client accept this version after all."
          hasChevron={false}
          disabled={reopening.isBusy}
          onPress={reopening.run}
        />
      </Card>
    );
  }
  return (
    <>
      <Card title="Client’s answer" isList>
        {signAction && (
          <ListRow icon={signAction.icon} title={signAction.label} onPress={signAction.onPress} />
        )}
        {blocker ? (
          <ListRow
            icon="information-circle-outline"
            title="Nothing to sign yet"
            subtitle={BLOCKER_MESSAGES[blocker]}
          />
        ) : (
          <ListRow
            icon="document-text-outline"
            title="Record a paper acceptance"
            onPress={() => setOpenDialog('acceptance')}
          />
        )}
        <ListRow
          icon="close-circle-outline"
          title="Record a decline"
          onPress={() => setOpenDialog('rejection')}
        />
      </Card>
      {openDialog === 'acceptance' && (
        <PaperAcceptanceDialog context={context} onClose={closeDialog} />
      )}
      {openDialog === 'rejection' && <RejectionDialog context={context} onClose={closeDialog} />}
    </>
  );
}
