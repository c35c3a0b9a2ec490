// Claims the invites sent to the user's address, and keeps cached assignments within their access.

import { useEffect } from 'react';

import { useAccount } from '@modules/account';

import {
  initializeAccessRecords,
  reportAccessRecordError,
  useAccessRecords,
} from './accessRecords';
import AccessWatcher from './components/AccessWatcher';
import { useInviteClaim } from './inviteClaim';

export default function TeamHost() {
  const { userId, isVerified } = useAccount();
  const records = useAccessRecords(userId);
  useInviteClaim(isVerified);

  useEffect(() => {
    initializeAccessRecords(userId).catch(reportAccessRecordError);
  }, [userId]);

  return records.map((record) => (
    <AccessWatcher key={record.proposalId} userId={userId} record={record} />
  ));
}
