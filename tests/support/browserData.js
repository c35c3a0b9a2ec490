// What has reached a browser: the bodies of its data requests, and what it has stored.

import { Buffer } from 'node:buffer';

const DATA_RESOURCE_TYPES = ['Fetch', 'XHR'];

/**
 * Resolves to readTraffic(), which resolves to the response text that `page` has received since.
 * Firestore's listeners stream over responses that stay open, which Playwright's own response
 * bodies would wait for, so this reads the chunks through the DevTools protocol.
 */
export async function recordTraffic(page) {
  const session = await page.context().newCDPSession(page);
  const bodiesByRequestId = new Map();

  async function readBufferedBody(requestId) {
    try {
      const { bufferedData } = await session.send('Network.streamResourceContent', { requestId });
      return Buffer.from(bufferedData, 'base64');
    } catch (error) {
      if (!error.message.includes('already finished loading')) throw error;
      const { body, base64Encoded } = await session.send('Network.getResponseBody', { requestId });
      return Buffer.from(body, base64Encoded ? 'base64' : 'utf8');
    }
  }

  session.on('Network.responseReceived', ({ requestId, type }) => {
    if (!DATA_RESOURCE_TYPES.includes(type)) return;
    const chunks = [readBufferedBody(requestId)];
    // The read fails if the page closes first. That is an error only for a later readTraffic().
    Promise.allSettled(chunks);
    bodiesByRequestId.set(requestId, chunks);
  });
  session.on('Network.dataReceived', ({ requestId, data }) => {
    if (data) bodiesByRequestId.get(requestId).push(Buffer.from(data, 'base64'));
  });
  await session.send('Network.enable');

  return async function readTraffic() {
    const chunks = await Promise.all([...bodiesByRequestId.values()].flat());
    return Buffer.concat(chunks).toString();
  };
}

/** Resolves to the localStorage and IndexedDB contents of the context of `page`, as text. */
export async function readStorageText(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}
