// The local services server: media files, the push mailbox and the store.

import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { createLocalServices } from '../../dev/functions/localServices.js';
import { requestJson } from '../../dev/requestJson.js';
import { createServicesApp } from '../../dev/server/servicesApp.js';

const PDF_FILE = { bytes: Buffer.from('%PDF-sample'), mimeType: 'application/pdf' };
const PAYLOAD = { title: 'Sam Sample', body: 'On my way', path: '/pipeline' };

// The real directory, dev/.data, is also hidden.
const dataDirectory = mkdtempSync(path.join(tmpdir(), '.miterline-services-'));
after(() => rmSync(dataDirectory, { recursive: true }));

async function startServer(context) {
  const server = createServicesApp({ dataDirectory }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  const sendRequest = (method, urlPath, body) => requestJson(method, url + urlPath, body);
  return { ...createLocalServices(url), sendRequest };
}

test('an upload is served with its type by a later run', async (context) => {
  const storageKey = await (await startServer(context)).media.upload(PDF_FILE, 'plan');

  const response = await fetch(await (await startServer(context)).media.getUrl(storageKey));

  assert.equal(response.headers.get('Content-Type'), 'application/pdf');
  assert.equal(await response.text(), '%PDF-sample');
});

test('a Range request gets only those bytes', async (context) => {
  const { media } = await startServer(context);
  const url = await media.getUrl(await media.upload(PDF_FILE, 'plan'));

  const response = await fetch(url, { headers: { Range: 'bytes=1-3' } });

  assert.equal(await response.text(), 'PDF');
});

test('a removed file is not found', async (context) => {
  const { media } = await startServer(context);
  const storageKey = await media.upload(PDF_FILE, 'plan');

  await media.remove(storageKey);

  assert.equal((await fetch(await media.getUrl(storageKey))).status, 404);
});

test('a storage key with a path separator is refused', async (context) => {
  const { media } = await startServer(context);

  await assert.rejects(media.remove('plans/first-floor.pdf'), /HTTP 400/);
});

test('a delivered push leaves the mailbox and stays on record', async (context) => {
  const { push, sendRequest } = await startServer(context);
  await push.send('recipient', PAYLOAD);
  const [{ id }] = await sendRequest('GET', '/pushes/recipient/undelivered');

  await sendRequest('DELETE', `/pushes/recipient/undelivered/${id}`);

  assert.deepEqual(await sendRequest('GET', '/pushes/recipient/undelivered'), []);
  assert.deepEqual((await sendRequest('GET', '/pushes/recipient'))[0].payload, PAYLOAD);
});

test('the receipt of a purchase verifies as its product', async (context) => {
  const { receiptVerifier, sendRequest } = await startServer(context);

  const { receipt } = await sendRequest('POST', '/store/accounts/buyer/purchases', {
    productId: 'pro',
  });

  assert.equal((await receiptVerifier.verify(receipt)).productId, 'pro');
});

test('an unknown receipt does not verify', async (context) => {
  const { receiptVerifier } = await startServer(context);

  assert.equal(await receiptVerifier.verify('unknown'), null);
});

test('a cancelled purchase gives no receipt', async (context) => {
  const { sendRequest } = await startServer(context);
  await sendRequest('PATCH', '/store/accounts/canceller', { purchaseOutcome: 'cancellation' });

  assert.deepEqual(await sendRequest('POST', '/store/accounts/canceller/purchases', {}), {
    receipt: null,
  });
});

test('a failed purchase is an error', async (context) => {
  const { sendRequest } = await startServer(context);
  await sendRequest('PATCH', '/store/accounts/declined', { purchaseOutcome: 'failure' });

  await assert.rejects(sendRequest('POST', '/store/accounts/declined/purchases', {}), /HTTP 402/);
});
