// Push that polls the signed-in user's mailbox on the local services server.

import { getFirebaseAuth } from '@services/firebase';

import { requestJson } from '../requestJson';

const POLL_INTERVAL_MS = 1000;
const RETRY_INTERVAL_MS = 3000;

export function createLocalPush(servicesUrl) {
  const getUserId = () => getFirebaseAuth().currentUser?.uid;

  function onReceive(listener) {
    let isSubscribed = true;

    async function deliverPushes(userId) {
      const mailboxUrl = `${servicesUrl}/pushes/${userId}`;
      for (const { id, payload } of await requestJson('GET', `${mailboxUrl}/undelivered`)) {
        if (!isSubscribed || userId !== getUserId()) return;
        listener(payload);
        await requestJson('DELETE', `${mailboxUrl}/undelivered/${id}`);
      }
    }

    async function pollMailbox() {
      if (!isSubscribed) return;
      try {
        if (getUserId()) await deliverPushes(getUserId());
        setTimeout(pollMailbox, POLL_INTERVAL_MS);
      } catch (error) {
        console.info(`Polling for pushes failed; retrying in ${RETRY_INTERVAL_MS} ms.`, error);
        setTimeout(pollMailbox, RETRY_INTERVAL_MS);
      }
    }

    pollMailbox();
    return function unsubscribe() {
      isSubscribed = false;
    };
  }

  return { isAvailable: true, register: async () => `local-push-${getUserId()}`, onReceive };
}
