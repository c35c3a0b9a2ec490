// Notices that the address has been confirmed, in a mail app or on another device.

import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@services/sync';

import { useSessionStore } from './sessionStore';
import { refreshVerification } from './verificationService';

const POLL_INTERVAL_MS = 5000;

function refreshInForeground() {
  if (AppState.currentState !== 'background') refreshVerification();
}

export function useVerificationPolling() {
  const isVerified = useSessionStore((state) => state.isVerified);
  const isOnline = useIsOnline();

  useEffect(() => {
    refreshVerification();
  }, []);

  useEffect(() => {
    if (isVerified || !isOnline) return undefined;
    const timer = setInterval(refreshInForeground, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshInForeground);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isVerified, isOnline]);
}
