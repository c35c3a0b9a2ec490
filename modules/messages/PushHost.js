// Registers for pushes after sign-in, shows each as a notice, and opens the path of a tapped one.

import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { showPushNotice } from '@components/common';
import { useServices } from '@contexts/ServicesContext';
import { registerSignOutTask, setPendingPath, useAccount } from '@modules/account';
import { subscribeToNotifications } from '@services/notifications';

import { registerDevice, unregisterDevice } from './pushRegistration';

export default function PushHost() {
  const services = useServices();
  const { userId } = useAccount();
  const linkTo = useLinkTo();

  const showPush = useEffectEvent(({ title, body, path }) => {
    const action = path ? { label: 'Open', onPress: () => linkTo(path) } : null;
    showPushNotice({ title, body }, action);
  });

  useEffect(() => {
    if (!services.push.isAvailable) return undefined;
    registerDevice({ userId, services }).catch((error) => {
      console.warn('Push registration failed; it runs again at the next start:', error);
    });
    const cleanups = [
      services.push.onReceive((payload) => showPush(payload)),
      subscribeToNotifications({
        onReceive: (payload) => showPush(payload),
        // The tap that started the app is reported before the navigator is ready.
        onTap: ({ path }) => setPendingPath(path),
      }),
      registerSignOutTask(unregisterDevice),
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [services, userId]);

  return null;
}
