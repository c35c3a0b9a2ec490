// Claims the invites sent to the user's address, and keeps cached assignments within their access.

import { useEffect } from 'react';

import { useAccount } from '@modules/account';

import { loadAccessRecords, reportAccessRecordError, useAccessRecords } from './accessRecords';
import AccessWatcher from './components/AccessWatcher';
import { useInviteClaim } from './inviteClaim';

// Each cached assignment costs two listeners.
const MAX_CACHED_ASSIGNMENT_COUNT = 20;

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
