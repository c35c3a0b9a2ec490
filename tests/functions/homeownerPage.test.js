// The homeowner's page: what a link reveals, what counts as a view, and how answers are recorded.

import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';

import { readDocument } from '../../functions/shared/documents.js';
import { arrangeSentVersion, writeDocuments } from '../support/arrange.js';
import { arrangeSentJob, readStage, readVersion } from '../support/closingScenarios.js';
import { setUpBackend } from './support/backend.js';
import { ACCEPT_FORM, createLinkClient } from './support/linkRequests.js';
import { arrangeSend, buildResendRequest, SENT_PDF } from './support/sendRequests.js';

const { call, push, services } = setUpBackend();
const requestLink = createLinkClient(services);

function withdrawLink({ user, proposal }) {
  return call('updateVersion', user, {
    action: 'withdrawLink',
    proposalId: proposal.id,
    versionNumber: 1,
  });
}

async function arrangeAnsweredJob(form) {
  const job = await arrangeSentJob();
  const response = await requestLink(job.version.linkUrl, form);
  return { ...job, response, version: await readVersion(job.proposal) };
}

test('the page shows the frozen version, not later edits', async () => {
  const { proposal, version } = await arrangeSentJob();
  await writeDocuments({ [`proposals/${proposal.id}/prices/proposal`]: { lumpSum: '1.00' } });
  assert.match((await requestLink(version.linkUrl)).body, /\$10,800\.00/);
});

test('text on the page stays text', async () => {
  const { version } = await arrangeSentJob({ title: '36" vanity & top <owner supplies>' });
  const { body } = await requestLink(version.linkUrl);
  assert.match(body, /36&quot; vanity &amp; top &lt;owner supplies&gt;/);
  assert.doesNotMatch(body, /<owner/);
});

test('the security policy allows no other origin and no unhashed code', async () => {
  const { version } = await arrangeSentJob();
  const policy = (await requestLink(version.linkUrl)).headers['Content-Security-Policy'];
  assert.match(policy, /^default-src 'none'/);
  assert.doesNotMatch(policy, /unsafe|https?:|\*/);
});

test('the link serves the stored PDF', async () => {
  const { user, proposal, request } = await arrangeSend();
  await call('sendProposal', user, request);
  const { linkUrl } = await readVersion(proposal);
  assert.deepEqual((await requestLink(`${linkUrl}?file=proposal.pdf`)).body, SENT_PDF);
});

test('a nearly right token gets the same answer as a malformed one', async () => {
  const { linkUrl } = (await arrangeSentJob()).version;
  const response = await requestLink(linkUrl.slice(0, -1) + (linkUrl.endsWith('0') ? '1' : '0'));
  assert.equal(response.status, 404);
  assert.deepEqual(response, await requestLink(linkUrl.slice(0, -20)));
});

test('fetching the link changes nothing, even with a form in its query', async () => {
  const { proposal, version } = await arrangeSentJob();
  await requestLink(`${version.linkUrl}?${new URLSearchParams(ACCEPT_FORM)}`);
  assert.deepEqual(await readVersion(proposal), version);
});

test('the preview neither counts as a view nor accepts', async () => {
  const { proposal, version } = await arrangeSentJob();
  await requestLink(`${version.linkUrl}?preview`, { intent: 'view' });
  await requestLink(`${version.linkUrl}?preview`, ACCEPT_FORM);
  assert.deepEqual(await readVersion(proposal), version);
});

test('a reported view is mirrored on the proposal', async () => {
  const { proposal, version } = await arrangeAnsweredJob({ intent: 'view' });
  assert.ok(version.viewedAt);
  assert.equal((await readDocument(`proposals/${proposal.id}`)).viewedAt, version.viewedAt);
});

test('only the first view is pushed to the contractor', async () => {
  const { user, version } = await arrangeAnsweredJob({ intent: 'view' });
  await requestLink(version.linkUrl, { intent: 'view' });
  assert.equal(push.listPayloads(user.userId).length, 1);
});

test('a view of a superseded version does not mark the latest one as viewed', async () => {
  const { proposal, version } = await arrangeSentJob();
  await arrangeSentVersion(proposal);
  await requestLink(version.linkUrl, { intent: 'view' });
  const summary = await readDocument(`proposals/${proposal.id}`);
  assert.deepEqual([summary.version, summary.viewedAt], [2, null]);
});

test('an acceptance records who signed, what they chose and a hash of the version', async () => {
  const { version } = await arrangeAnsweredJob({ ...ACCEPT_FORM, upgrade: 'lighting' });
  const { signerName, upgradeIds, grandTotal, documentHash } = version.decision;
  assert.deepEqual(
    { signerName, upgradeIds, grandTotal, documentHash },
    {
      signerName: 'Jordan Sample',
      upgradeIds: ['lighting'],
      grandTotal: '11880.00',
      documentHash: createHash('sha256').update(version.documentJson).digest('hex'),
    },
  );
});

test('an acceptance wins the opportunity', async () => {
  const { proposal } = await arrangeAnsweredJob(ACCEPT_FORM);
  assert.equal(await readStage(proposal), 'won');
});

test('a failed push does not fail the acceptance', async () => {
  const { user, version } = await arrangeSentJob();
  push.setFailure(user.userId);
  assert.equal((await requestLink(version.linkUrl, ACCEPT_FORM)).status, 303);
});

test('an amount or an unknown upgrade in the request has no effect', async () => {
  const { version } = await arrangeAnsweredJob({
    ...ACCEPT_FORM,
    grandTotal: '1.00',
    upgrade: 'discount',
  });
  assert.deepEqual([version.decision.grandTotal, version.decision.upgradeIds], ['10800.00', []]);
});

test('two acceptances at once record one', async () => {
  const { user, proposal, version } = await arrangeSentJob();
  const submitAcceptance = (signerName) =>
    requestLink(version.linkUrl, { ...ACCEPT_FORM, signerName });
  await Promise.all([submitAcceptance('Jordan Sample'), submitAcceptance('Riley Sample')]);
  const { signerName } = (await readVersion(proposal)).decision;
  const titles = push.listPayloads(user.userId).map((payload) => payload.title);
  assert.deepEqual(titles, [`${signerName} accepted your proposal`]);
});

test('accepting a change order keeps the upgrades that were accepted before', async () => {
  const { proposal } = await arrangeAnsweredJob({ ...ACCEPT_FORM, upgrade: 'lighting' });
  const changeOrder = await arrangeSentVersion(proposal);
  await requestLink(changeOrder.linkUrl, ACCEPT_FORM);
  assert.equal((await readVersion(proposal, 2)).decision.grandTotal, '11880.00');
});

test('a decline records its reason and leaves the stage', async () => {
  const { proposal, version } = await arrangeAnsweredJob({ intent: 'decline', reason: 'Too soon' });
  assert.deepEqual(
    [version.status, version.decision.reason, await readStage(proposal)],
    ['rejected', 'Too soon', 'sent'],
  );
});

for (const [description, form, expectedMessage] of [
  ['consent', { intent: 'accept', signerName: 'Jordan Sample' }, /Check the box/],
  ['a name', { ...ACCEPT_FORM, signerName: ' ' }, /Full name is required/],
  [
    'a drawing',
    { ...ACCEPT_FORM, signatureKind: 'drawn', signaturePath: 'M1 1L1 1' },
    /Draw your signature/,
  ],
]) {
  test(`an acceptance without ${description} is refused with a message`, async () => {
    const { response, version } = await arrangeAnsweredJob(form);
    assert.match(response.body, expectedMessage);
    assert.equal(version.status, 'sent');
  });
}

const CLOSED_STATES = {
  ballpark: { options: { pricingMethod: 'ballpark' }, expectedText: /A range can’t be accepted/ },
  unpriced: { options: { pricingMethod: 'none' }, expectedText: /no price yet/ },
  expired: { options: { validUntil: '2020-01-01' }, expectedText: /has expired/ },
  withdrawn: { close: withdrawLink, expectedText: /has been withdrawn/ },
  superseded: {
    close: ({ proposal }) => arrangeSentVersion(proposal),
    expectedText: /newer version/,
  },
  declined: {
    close: ({ version }) => requestLink(version.linkUrl, { intent: 'decline' }),
    expectedText: /was declined/,
  },
  deleted: {
    close: ({ proposal }) => writeDocuments({ [`proposals/${proposal.id}`]: { deleted: true } }),
    expectedText: /has been withdrawn/,
  },
};

for (const [state, { options, close, expectedText }] of Object.entries(CLOSED_STATES)) {
  test(`a version that is ${state} cannot be accepted, and its page says why`, async () => {
    const job = await arrangeSentJob(options);
    await close?.(job);
    await requestLink(job.version.linkUrl, ACCEPT_FORM);
    assert.notEqual((await readVersion(job.proposal)).status, 'accepted');
    assert.match((await requestLink(job.version.linkUrl)).body, expectedText);
  });
}

test('a withdrawn link reveals neither the client, the price nor the PDF', async () => {
  const job = await arrangeSentJob();
  await withdrawLink(job);
  for (const query of ['', '?totals', '?file=proposal.pdf']) {
    const { status, body } = await requestLink(job.version.linkUrl + query);
    assert.equal(status, 410);
    assert.doesNotMatch(body, /Jordan|\$\d/);
  }
});

test('a resend issues a new link and leaves the old one withdrawn', async () => {
  const send = await arrangeSend();
  await call('sendProposal', send.user, send.request);
  const withdrawnUrl = (await readVersion(send.proposal)).linkUrl;
  await withdrawLink(send);

  await call('sendProposal', send.user, buildResendRequest(send.request));

  assert.equal((await requestLink(withdrawnUrl)).status, 410);
  assert.equal((await requestLink((await readVersion(send.proposal)).linkUrl)).status, 200);
});
