// What both parties are told about a change order, which must not read as the whole proposal.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { arrangeSentVersion, writeDocuments } from '../support/arrange.js';
import { arrangeSentJob, readVersion } from '../support/closingScenarios.js';
import { setUpBackend } from './support/backend.js';
import { ACCEPT_FORM, createLinkClient } from './support/linkRequests.js';

const { push, services } = setUpBackend();
const requestLink = createLinkClient(services);

async function arrangeChangeOrder() {
  const job = await arrangeSentJob();
  await requestLink(job.version.linkUrl, ACCEPT_FORM);
  await writeDocuments({
    [`proposals/${job.proposal.id}/prices/proposal`]: { lumpSum: '12000.00' },
  });
  return { ...job, changeOrder: await arrangeSentVersion(job.proposal) };
}

test('the page of a change order keeps the deposit that was due at signing', async () => {
  const { changeOrder } = await arrangeChangeOrder();
  const { body } = await requestLink(changeOrder.linkUrl);
  assert.match(body, /Deposit[^$]*\$2,700\.00[^$]*On completion[^$]*\$10,260\.00/);
});

test('the recorded consent names the change order', async () => {
  const { proposal, changeOrder } = await arrangeChangeOrder();
  await requestLink(changeOrder.linkUrl, ACCEPT_FORM);
  assert.match((await readVersion(proposal, 2)).decision.consentText, /this change order/);
});

test('the page of a declined change order says that the acceptance is unchanged', async () => {
  const { changeOrder } = await arrangeChangeOrder();
  await requestLink(changeOrder.linkUrl, { intent: 'decline' });
  assert.match((await requestLink(changeOrder.linkUrl)).body, /accepted earlier is unchanged/);
});

test('the push for a declined change order names the change order', async () => {
  const { user, changeOrder } = await arrangeChangeOrder();
  await requestLink(changeOrder.linkUrl, { intent: 'decline' });
  assert.equal(
    push.listPayloads(user.userId).at(-1).title,
    'Jordan Sample declined your change order',
  );
});

test('the page of an accepted version mentions a later version', async () => {
  const { version } = await arrangeChangeOrder();
  assert.match((await requestLink(version.linkUrl)).body, /has since sent version 2/);
});
