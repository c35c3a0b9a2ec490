// Has the server activate, once a session, the invites sent before the address was verified.

import { useEffect, useState } from 'react';
import { create } from 'zustand';

import { callFunction } from '@services/firebase';
import { useIsOnline } from '@services/sync';

const RETRY_DELAY_MS = 15_000;

const useClaimStore = create(() => ({ isClaiming: false }));

export const useIsClaimingInvites = () => useClaimStore((state) => state.isClaiming);

async function claimInvites() {
  useClaimStore.setState({ isClaiming: true });
  try {
    await callFunction('claimInvites', {});
  } finally {
    useClaimStore.setState({ isClaiming: false });
  }
}

export function useInviteClaim(isVerified) {
  const isOnline = useIsOnline();
  const [isClaimed, setIsClaimed] = useState(false);
  const shouldClaim = isVerified && isOnline && !isClaimed;

  useEffect(() => {
    if (!shouldClaim) return undefined;
    let isCancelled = false;
    let retryTimer;

    async function attemptClaim() {
      try {
        await claimInvites();
        setIsClaimed(true);
      } catch (error) {
        if (isCancelled) return;
        console.warn(`claimInvites failed; retrying in ${RETRY_DELAY_MS} ms:`, error);
        retryTimer = setTimeout(attemptClaim, RETRY_DELAY_MS);
      }
    }
    attemptClaim();
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [shouldClaim]);
}
