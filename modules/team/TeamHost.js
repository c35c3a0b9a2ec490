// Claims the invites sent to the user's address, and keeps cached assignments within their access.

import { useEffect, useState } from 'react';

import { useAccount } from '@modules/account';
import { useIsOnline } from '@services/sync';

import { loadAccessRecords, reportAccessRecordError, useAccessRecords } from './accessRecords';
import AccessWatcher from './components/AccessWatcher';
import { claimInvites } from './teamService';

const CLAIM_RETRY_DELAY_MS = 15_000;
// Each cached assignment costs two listeners.
const MAX_CACHED_ASSIGNMENT_COUNT = 20;

function useInviteClaim(isVerified) {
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
        console.warn(`claimInvites failed; retrying in ${CLAIM_RETRY_DELAY_MS} ms:`, error);
        retryTimer = setTimeout(attemptClaim, CLAIM_RETRY_DELAY_MS);
      }
    }
    attemptClaim();
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [shouldClaim]);
}

export default function TeamHost() {
  const { userId, isVerified } = useAccount();
  const records = useAccessRecords(userId);
  useInviteClaim(isVerified);

  useEffect(() => {
    loadAccessRecords(userId).catch(reportAccessRecordError);
  }, [userId]);

  return records.map((record, index) => (
    <AccessWatcher
      key={record.proposalId}
      userId={userId}
      record={record}
      isEvicted={index >= MAX_CACHED_ASSIGNMENT_COUNT}
    />
  ));
}
