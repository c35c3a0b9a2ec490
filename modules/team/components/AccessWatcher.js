// Watches one cached assignment, and purges whatever it stops allowing.

import { useEffect } from 'react';

import { purgeAccess, reconcileAccess, reportAccessRecordError } from '../accessRecords';
import { useLiveAssignment } from '../assignmentHooks';

export default function AccessWatcher({ userId, record }) {
  const { assignment, status } = useLiveAssignment(record.proposalId);
  const hasEnded = status === 'denied' || (status === 'ready' && !assignment);

  useEffect(() => {
    if (hasEnded) purgeAccess(userId, record).catch(reportAccessRecordError);
  }, [hasEnded, record, userId]);

  useEffect(() => {
    if (assignment) reconcileAccess(userId, record, assignment).catch(reportAccessRecordError);
  }, [assignment, record, userId]);

  return null;
}
