// Connects to Firebase and keeps the session store current. The app mounts it once.

import { useEffect } from 'react';

import { useServices } from '@contexts/ServicesContext';
import { initializeFirebase } from '@services/firebase';

import AccountLoader from './components/AccountLoader';
import { watchSession } from './sessionService';
import { useSessionStore } from './sessionStore';

export default function SessionWatcher() {
  const services = useServices();
  const userId = useSessionStore((state) => state.identity?.userId);

  useEffect(() => {
    initializeFirebase(services.firebase);
    return watchSession(services);
  }, [services]);

  return userId ? <AccountLoader key={userId} userId={userId} /> : null;
}
