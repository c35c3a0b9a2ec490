// The checks between a tap on Send or Share and its outbox job: problems, then the free limit.

import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';

import { showError } from '@components/common';
import { ROUTES } from '@constants/routes';
import { findSendProblems } from '@lib/document/sendChecks';
import { requirePro, usePlan } from '@modules/plan';
import { retryJob, waitForJob } from '@services/sync';
import { playSuccessHaptic } from '@utils/haptics';

import { enqueueSend, saveClientEmail } from './sendService';

export function useDraftSend({ proposalId, document, contentHash }) {
  const navigation = useNavigation();
  const { remainingSendCount } = usePlan();
  const problems = useMemo(() => findSendProblems(document), [document]);
  const scopeProblem = problems.find(({ field }) => field === 'scope');
  // Stays set from the tap until the sent version arrives, so that a second tap queues nothing.
  const isSendingRef = useRef(false);

  function openProblems() {
    if (scopeProblem) navigation.popTo(ROUTES.SCOPE_BUILDER, { proposalId });
    else navigation.popTo(ROUTES.PRICING, { proposalId, showProblems: true });
  }

  /** Runs `action` if the document can be sent, and otherwise leads to its problems. */
  function runIfSendable(action) {
    if (problems.length === 0) return action();
    // Pricing names its own problems, and a toast there would cover their fields.
    if (scopeProblem) showError(`Not sent. ${scopeProblem.message}`);
    return openProblems();
  }

  async function queueSend(fields) {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    const jobId = enqueueSend({ proposalId, document, contentHash, ...fields });
    if (fields.mail && !document.client.email) saveClientEmail(proposalId, fields.mail.recipient);
    const { status, failure } = await waitForJob(jobId);
    isSendingRef.current = status === 'done';
    if (status === 'done') playSuccessHaptic();
    // The device's copy of the month's count can be behind the server's.
    if (failure?.reason === 'send-limit' && navigation.isFocused())
      requirePro('sends', () => retryJob(jobId));
  }

  function startSend(fields) {
    if (remainingSendCount > 0) queueSend(fields);
    else requirePro('sends', () => queueSend(fields));
  }

  return { problems, remainingSendCount, openProblems, runIfSendable, startSend };
}
