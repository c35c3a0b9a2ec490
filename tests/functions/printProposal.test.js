// Printing for browsers: its input, its limit, and the isolation of the printed page.

import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';

import { closeBrowser, printHtml } from '../../functions/printing/printHtml.js';
import { MAX_PRINTS_PER_HOUR } from '../../lib/limits.js';
import { arrangeUser, writeDocuments } from '../support/arrange.js';
import { readPdfPages } from '../support/pdfText.js';
import { createDocument } from '../unit/support/sampleDocuments.js';
import { assertRefusal, setUpBackend } from './support/backend.js';

const { call } = setUpBackend();
const REQUEST = { document: createDocument(), images: {} };

after(closeBrowser);

async function arrangeUserAtLimit(expiresAt) {
  const user = await arrangeUser();
  await writeDocuments({
    [`users/${user.userId}/rateLimits/print`]: { count: MAX_PRINTS_PER_HOUR, expiresAt },
  });
  return user;
}

test('the document is printed with its text as typed', async () => {
  const clientName = '36" vanity & top <owner supplies>';
  const document = createDocument({ opportunity: { clientName } });
  const { parts } = await call('printProposal', await arrangeUser(), { ...REQUEST, document });
  const pages = await readPdfPages(Buffer.from(parts[0], 'base64'));
  assert.ok(pages[0].includes(clientName), pages[0]);
});

test('an image that is not a data URI is refused', async () => {
  const request = { ...REQUEST, images: { logo: 'logo.png' } };
  await assertRefusal(call('printProposal', await arrangeUser(), request), 'invalid-input');
});

test('a print past the hourly limit is refused', async () => {
  const user = await arrangeUserAtLimit(Date.now() + 3_600_000);
  await assertRefusal(call('printProposal', user, REQUEST), 'print-limit');
});

test('the limit resets when its hour has passed', async () => {
  const user = await arrangeUserAtLimit(Date.now() - 1);
  assert.equal((await call('printProposal', user, REQUEST)).parts.length, 1);
});

test('the printed page runs no script', async () => {
  const bytes = await printHtml('<p>Static</p><script>document.write("Scripted")</script>');
  assert.deepEqual(await readPdfPages(bytes), ['Static']);
});

test('the printed page makes no request', async (context) => {
  const handleRequest = context.mock.fn((request, response) => response.end());
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  context.after(() => server.close());
  await once(server, 'listening');

  await printHtml(`<img src="http://127.0.0.1:${server.address().port}/photo.png">`);

  assert.equal(handleRequest.mock.callCount(), 0);
});
