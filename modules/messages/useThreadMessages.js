// A thread's messages, newest first: those in the outbox, then a growing window of sent ones.

import { useMemo, useState } from 'react';

import { collectIds } from '@lib/collections';
import { useCollection, useJobs } from '@services/sync';

import { createThreadQuery, MESSAGE_JOB_TYPE, MESSAGE_PAGE_SIZE } from './messageService';

/** Returns `entries` of { message, job }, where `job` is null once the message is sent. */
export function useThreadMessages(proposalId, threadId) {
  const [limit, setLimit] = useState(MESSAGE_PAGE_SIZE);
  const { documents, status } = useCollection(createThreadQuery(proposalId, threadId, limit));
  const jobs = useJobs(MESSAGE_JOB_TYPE);

  const entries = useMemo(() => {
    const sentIds = collectIds(documents);
    const queuedEntries = jobs
      .filter(({ payload }) => payload.proposalId === proposalId)
      .map((job) => ({ message: job.payload.message, job }))
      .filter(({ message }) => message.thread === threadId && !sentIds.has(message.id));
    return [...queuedEntries.reverse(), ...documents.map((message) => ({ message, job: null }))];
  }, [documents, jobs, proposalId, threadId]);

  return {
    entries,
    status,
    newestSentAt: documents[0]?.createdAt ?? null,
    hasOlder: status === 'ready' && documents.length === limit,
    isLoadingOlder: status === 'loading' && limit > MESSAGE_PAGE_SIZE,
    loadOlder: () => setLimit(limit + MESSAGE_PAGE_SIZE),
  };
}
