// Signs out, after saying how much work is still unsynced, if any.

import { useState } from 'react';

import { Button, Dialog, showError, Text } from '@components/common';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useIsOnline, useSyncSummary } from '@services/sync';

import { signOutUser } from '../sessionService';

function describeUnsyncedWork(unsyncedCount) {
  if (unsyncedCount === 0) return 'Everything is synced.';
  return unsyncedCount === 1
    ? '1 change hasn’t synced yet. It stays on this device and syncs when you sign in here again.'
    : `${unsyncedCount} changes haven’t synced yet. They stay on this device and sync when you sign in here again.`;
}

export default function SignOutButton({ unsyncedCount }) {
  const { isStorageFull } = useSyncSummary();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAsyncAction(signOutUser, { onError: showError });
  const needsConfirmation = unsyncedCount > 0 || !isOnline;
  const closeDialog = () => setIsConfirming(false);

  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label="Sign out"
        isBusy={signOut.isBusy}
        onPress={needsConfirmation ? () => setIsConfirming(true) : signOut.run}
      />
      {isConfirming && (
        <Dialog
          icon="log-out-outline"
          title="Sign out?"
          onClose={closeDialog}
          secondaryAction={{ label: 'Stay signed in', onPress: closeDialog }}
          primaryAction={{ label: 'Sign out', isBusy: signOut.isBusy, onPress: signOut.run }}
        >
          <Text color={isStorageFull ? 'danger' : 'body'}>
            {isStorageFull
              ? 'This device’s storage is full. Changes that haven’t synced are lost if you sign out now.'
              : describeUnsyncedWork(unsyncedCount)}
          </Text>
          {!isOnline && <Text>You need a connection to sign back in.</Text>}
        </Dialog>
      )}
    </>
  );
}
