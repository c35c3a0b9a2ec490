// What a contractor records on a sent version, and the signed copy that follows a signature.

import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { deliverSignedCopy } from '../../functions/closing/signedCopy.js';
import { closeBrowser } from '../../functions/printing/printHtml.js';
import { arrangeSentVersion, arrangeUser, writeDocuments } from '../support/arrange.js';
import { arrangeSentJob, readStage, readVersion } from '../support/closingScenarios.js';
import { readPdfPages } from '../support/pdfText.js';
import { assertRefusal, setUpBackend } from './support/backend.js';
import { arrangeSend, buildSendRequest, SENT_PDF } from './support/sendRequests.js';

const { call, smtp, media, services } = setUpBackend();

const ACCEPTANCE = { signerName: 'Jordan Sample', upgradeIds: ['lighting'] };
const SIGN = {
  ...ACCEPTANCE,
  action: 'sign',
  signedAt: Date.now(),
  signature: { kind: 'drawn', path: 'M10 10L10 10L90 120L200 40' },
  hasConsented: true,
};
const PAPER = { ...ACCEPTANCE, action: 'recordAcceptance', signedOn: '2019-12-30' };
const REJECT = { action: 'recordRejection', reason: 'Went with another bid' };
const EXPIRED = { validUntil: '2020-01-01' };

after(closeBrowser);

function callAction({ user, proposal }, input) {
  return call('updateVersion', user, { proposalId: proposal.id, versionNumber: 1, ...input });
}

function runSignedCopyTrigger({ proposal }) {
  return deliverSignedCopy({ proposalId: proposal.id, versionNumber: '1' }, services);
}

async function arrangeSignedSend() {
  const send = await arrangeSend();
  await call('sendProposal', send.user, send.request);
  await callAction(send, SIGN);
  return send;
}

const countSignedCopies = (address) =>
  smtp.listMails(address).filter((mail) => /signed/i.test(mail.subject)).length;

for (const input of [SIGN, PAPER]) {
  test(`${input.action} wins the job at the server's total`, async () => {
    const job = await arrangeSentJob();
    await callAction(job, input);
    assert.equal((await readVersion(job.proposal)).decision.grandTotal, '11880.00');
    assert.equal(await readStage(job.proposal), 'won');
  });
}

test('a repeated signature on a change order changes nothing', async () => {
  const job = await arrangeSentJob();
  await callAction(job, SIGN);
  await arrangeSentVersion(job.proposal);
  const input = { ...SIGN, versionNumber: 2, upgradeIds: [] };
  await callAction(job, input);
  const expectedVersion = await readVersion(job.proposal, 2);

  await callAction(job, input);

  assert.deepEqual(await readVersion(job.proposal, 2), expectedVersion);
});

for (const [description, jobOptions, upgradeIds] of [
  ['an upgrade', { prices: { lumpSum: '10000.00' } }, ['lighting']],
  ['a payment schedule', {}, []],
]) {
  test(`a draft captured before ${description} was accepted is not sent`, async () => {
    const job = await arrangeSentJob(jobOptions);
    const request = await buildSendRequest(job.proposal);
    await callAction(job, { ...SIGN, upgradeIds });

    await assertRefusal(call('sendProposal', job.user, request), 'version-conflict');
  });
}

for (const [description, fields] of [
  ['has a new owner', { stage: 'new', ownerId: 'other-user' }],
  ['is on offer', { stage: 'offered' }],
]) {
  test(`an acceptance leaves the stage of an opportunity that ${description}`, async () => {
    const job = await arrangeSentJob();
    await writeDocuments({ [`opportunities/${job.proposal.opportunityId}`]: fields });

    await callAction(job, PAPER);

    assert.equal(await readStage(job.proposal), fields.stage);
  });
}

test('a repeated signature changes nothing', async () => {
  const job = await arrangeSentJob();
  await callAction(job, SIGN);
  const expectedVersion = await readVersion(job.proposal);
  await callAction(job, SIGN);
  assert.deepEqual(await readVersion(job.proposal), expectedVersion);
});

for (const input of [PAPER, REJECT, { action: 'reopen' }]) {
  test(`${input.action} cannot replace a signature`, async () => {
    const job = await arrangeSentJob();
    await callAction(job, SIGN);
    await assertRefusal(callAction(job, input), 'accepted');
  });
}

test('an expired version cannot be signed', async () => {
  await assertRefusal(callAction(await arrangeSentJob(EXPIRED), SIGN), 'expired');
});

test('a signature taken in time counts, with its own date, if it arrives after expiry', async () => {
  const job = await arrangeSentJob(EXPIRED);
  const sentAt = Date.parse('2019-12-01T12:00Z');
  await writeDocuments({ [`proposals/${job.proposal.id}/versions/1`]: { sentAt } });
  const signedAt = Date.parse('2019-12-31T12:00Z');

  await callAction(job, { ...SIGN, signedAt });

  assert.equal((await readVersion(job.proposal)).decision.decidedAt, signedAt);
});

test('a signature is never dated before its version was sent', async () => {
  const job = await arrangeSentJob();
  await callAction(job, { ...SIGN, signedAt: 0 });
  assert.equal((await readVersion(job.proposal)).decision.decidedAt, job.version.sentAt);
});

test('a signature is never dated after it was received', async () => {
  const job = await arrangeSentJob();
  await callAction(job, { ...SIGN, signedAt: Date.parse('2999-01-01') });
  const { decision } = await readVersion(job.proposal);
  assert.equal(decision.decidedAt, decision.receivedAt);
});

test('a paper acceptance can be recorded after the version expired', async () => {
  const job = await arrangeSentJob(EXPIRED);
  await callAction(job, PAPER);
  assert.equal((await readVersion(job.proposal)).status, 'accepted');
});

test('a recorded rejection blocks signing until it is reopened', async () => {
  const job = await arrangeSentJob();
  await callAction(job, REJECT);
  await assertRefusal(callAction(job, SIGN), 'rejected');
  await callAction(job, { action: 'reopen' });
  await callAction(job, SIGN);
  assert.equal((await readVersion(job.proposal)).status, 'accepted');
});

test('only the owner can update a version', async () => {
  const job = await arrangeSentJob();
  await assertRefusal(callAction({ ...job, user: await arrangeUser() }, SIGN), 'not-owner');
});

test('a signature that is not path data is refused', async () => {
  const signature = { kind: 'drawn', path: '<b>Jordan</b>' };
  await assertRefusal(callAction(await arrangeSentJob(), { ...SIGN, signature }), 'invalid-input');
});

test('the signed copy is the acceptance followed by the PDF as sent', async () => {
  const send = await arrangeSignedSend();
  await runSignedCopyTrigger(send);
  const pages = await readPdfPages(smtp.listMails(send.recipient).at(-1).attachments[0].content);
  assert.match(pages[0], /\$25,000\.00.*Signed electronically by Jordan Sample/);
  assert.deepEqual(pages.slice(1), ['The proposal as sent']);
});

test('the signed copy is stored beside the unchanged original', async () => {
  const send = await arrangeSignedSend();
  await runSignedCopyTrigger(send);
  const { pdfKey, signedPdfKey, mediaKeys } = await readVersion(send.proposal);
  assert.deepEqual(mediaKeys, [pdfKey, signedPdfKey]);
  assert.deepEqual(media.getFile(pdfKey).bytes, SENT_PDF);
});

test('a delivery that is retried after one mail failed gives each party one copy', async () => {
  const send = await arrangeSignedSend();
  smtp.setFault(send.recipient, 'refuse-message');
  await assertRefusal(runSignedCopyTrigger(send), 'mail-failed');
  smtp.clearFault(send.recipient);

  await runSignedCopyTrigger(send);

  assert.deepEqual([send.user.email, send.recipient].map(countSignedCopies), [1, 1]);
});

test('the signed copy is not mailed to the recipient of a withdrawn link', async () => {
  const send = await arrangeSignedSend();
  await callAction(send, { action: 'withdrawLink' });
  await runSignedCopyTrigger(send);
  assert.deepEqual([send.user.email, send.recipient].map(countSignedCopies), [1, 0]);
});

test('a restored link keeps its address', async () => {
  const job = await arrangeSentJob();
  await callAction(job, { action: 'withdrawLink' });
  await callAction(job, { action: 'restoreLink' });
  assert.deepEqual(await readVersion(job.proposal), job.version);
});
