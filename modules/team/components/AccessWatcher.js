// Watches one cached assignment, and purges whatever it stops allowing.

import { useEffect } from 'react';

import { purgeAccess, reconcileAccess, reportAccessRecordError } from '../accessRecords';
import { useLiveAssignment } from '../assignmentHooks';

export default function AccessWatcher({ userId, record, isEvicted }) {
  const { assignment, status } = useLiveAssignment(record.proposalId);
  const hasEnded = isEvicted || status === 'denied' || (status === 'ready' && !assignment);
  const liveAssignment = hasEnded ? null : assignment;

  useEffect(() => {
    if (hasEnded) purgeAccess(userId, record).catch(reportAccessRecordError);
  }, [hasEnded, record, userId]);

  useEffect(() => {
    if (!liveAssignment) return;
    reconcileAccess(userId, record, liveAssignment).catch(reportAccessRecordError);
  }, [liveAssignment, record, userId]);

  return null;
}
