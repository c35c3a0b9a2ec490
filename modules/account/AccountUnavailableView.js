// Shown to a signed-in user whose profile is neither on the device nor reachable.

import { Button, LoadingState } from '@components/common';

import AuthLayout from './components/AuthLayout';
import { signOutUser } from './sessionService';

export default function AccountUnavailableView() {
  return (
    <AuthLayout
      title="Waiting for connection"
      hint="Your account isn’t on this device yet. It opens by itself when you’re back online."
      footer={<Button variant="link" label="Sign out" onPress={signOutUser} />}
    >
      <LoadingState />
    </AuthLayout>
  );
}
