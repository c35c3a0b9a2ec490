// Sending a proposal: what is mailed, frozen and counted, and who may do it.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readDocument } from '../../functions/shared/documents.js';
import { MAX_EMAILED_PDF_BYTES, MAX_MAILS_PER_DAY } from '../../lib/limits.js';
import { arrangeProposal, arrangeUser, writeDocuments } from '../support/arrange.js';
import { readSendCount, readStage, readVersion } from '../support/closingScenarios.js';
import { assertRefusal, createCaller, setUpBackend } from './support/backend.js';
import {
  arrangeSend,
  buildResendRequest,
  buildSendRequest,
  SENT_PDF,
} from './support/sendRequests.js';

const GRPC_ABORTED_CODE = 10;

const { call, smtp, media } = setUpBackend();

async function arrangeCompletedSend(options) {
  const send = await arrangeSend(options);
  await call('sendProposal', send.user, send.request);
  return { ...send, mail: smtp.listMails(send.recipient)[0] };
}

/** Resolves to 'sent' or a refusal's reason. Like the outbox, it retries an aborted transaction. */
async function sendWithRetry(user, request) {
  try {
    await call('sendProposal', user, request);
    return 'sent';
  } catch (error) {
    if (error.code === GRPC_ABORTED_CODE) return sendWithRetry(user, request);
    return error.details?.reason ?? error.message;
  }
}

test('the mail carries the PDF', async () => {
  const { mail } = await arrangeCompletedSend();
  const [{ filename, content }] = mail.attachments;
  assert.deepEqual(
    { filename, content },
    { filename: 'Proposal 270108-K7Q.pdf', content: SENT_PDF },
  );
});

test('the mail carries the private link', async () => {
  const { mail, proposal } = await arrangeCompletedSend();
  assert.ok(mail.text.includes((await readVersion(proposal)).linkUrl));
});

test('replies go to the sender', async () => {
  const { mail, user } = await arrangeCompletedSend();
  assert.deepEqual(mail.replyTo.value, [{ name: user.name, address: user.email }]);
});

test('the version holds the captured document and its stored PDF', async () => {
  const { proposal, request } = await arrangeCompletedSend();
  const version = await readVersion(proposal);
  assert.deepEqual(JSON.parse(version.documentJson), request.document);
  assert.deepEqual(media.getFile(version.pdfKey).bytes, SENT_PDF);
});

test('the proposal mirrors its sent version', async () => {
  const { proposal } = await arrangeCompletedSend();
  const { version, status, sentAt, sentValidUntil } = await readDocument(
    `proposals/${proposal.id}`,
  );
  assert.deepEqual(
    { version, status, sentAt, sentValidUntil },
    {
      version: 1,
      status: 'sent',
      sentAt: (await readVersion(proposal)).sentAt,
      sentValidUntil: proposal.validUntil,
    },
  );
});

for (const [stage, expectedStage] of [
  ['in_progress', 'sent'],
  ['lost', 'sent'],
  ['won', 'won'],
]) {
  test(`a send at the stage ${stage} leaves the opportunity ${expectedStage}`, async () => {
    const { user, proposal, request } = await arrangeSend();
    await writeDocuments({ [`opportunities/${proposal.opportunityId}`]: { stage } });
    await call('sendProposal', user, request);
    assert.equal(await readStage(proposal), expectedStage);
  });
}

test('a repeated request mails once and counts once', async () => {
  const { user, request, recipient } = await arrangeCompletedSend();
  assert.deepEqual(await call('sendProposal', user, request), { versionNumber: 1 });
  assert.equal(smtp.listMails(recipient).length, 1);
  assert.equal(await readSendCount(user), 1);
});

test('the first mail of a version is not labelled as resent', async () => {
  const { recipient } = await arrangeCompletedSend();
  assert.doesNotMatch(smtp.listMails(recipient)[0].subject, /resent/);
});

test('a resend at the free limit is mailed, labelled and not counted', async () => {
  const { user, request, recipient } = await arrangeCompletedSend({
    userOptions: { sendCount: 2 },
  });
  await call('sendProposal', user, buildResendRequest(request));
  assert.match(smtp.listMails(recipient)[1].subject, /\(resent\)$/);
  assert.equal(await readSendCount(user), 3);
});

test('an unsent version cannot be resent', async () => {
  const { user, request } = await arrangeSend();
  await assertRefusal(call('sendProposal', user, buildResendRequest(request)), 'no-version');
});

test('a share freezes and counts the version without a mail', async () => {
  const { user, proposal, request, recipient } = await arrangeSend();
  await call('sendProposal', user, { ...request, kind: 'share' });
  assert.equal((await readVersion(proposal)).status, 'sent');
  assert.equal(await readSendCount(user), 1);
  assert.deepEqual(smtp.listMails(recipient), []);
});

test('a draft captured before another send cannot overwrite that version', async () => {
  const { user, request } = await arrangeCompletedSend();
  await assertRefusal(
    call('sendProposal', user, { ...request, sendId: 'other-device' }),
    'version-conflict',
  );
});

test('twenty sends at once on a free plan let exactly 3 through', async () => {
  const user = await arrangeUser();
  const proposals = await Promise.all(Array.from({ length: 20 }, () => arrangeProposal(user)));
  const requests = await Promise.all(proposals.map(buildSendRequest));

  const outcomes = await Promise.all(requests.map((request) => sendWithRetry(user, request)));

  const mails = requests.flatMap(({ mail }) => smtp.listMails(mail.recipient));
  assert.deepEqual(outcomes.toSorted(), [
    ...Array(17).fill('send-limit'),
    ...Array(3).fill('sent'),
  ]);
  assert.equal(mails.length, 3);
  assert.equal(await readSendCount(user), 3);
});

test('a pro plan sends past the free limit', async () => {
  const { user } = await arrangeCompletedSend({ userOptions: { plan: 'pro', sendCount: 3 } });
  assert.equal(await readSendCount(user), 4);
});

test('an expired pro plan has the free limit', async () => {
  const userOptions = { plan: 'pro', sendCount: 3, company: { planExpiresAt: Date.now() - 1 } };
  const { user, request } = await arrangeSend({ userOptions });
  await assertRefusal(call('sendProposal', user, request), 'send-limit');
});

test('a send past the daily mail limit is refused and not counted', async () => {
  const { user, request } = await arrangeSend();
  const counter = { count: MAX_MAILS_PER_DAY.free, expiresAt: Date.now() + 3_600_000 };
  await writeDocuments({ [`users/${user.userId}/rateLimits/mail`]: counter });
  await assertRefusal(call('sendProposal', user, request), 'mail-limit');
  assert.equal(await readSendCount(user), 0);
});

test('a build without Media still sends', async () => {
  const { user, request, recipient } = await arrangeSend();
  await createCaller({})('sendProposal', user, request);
  assert.equal(smtp.listMails(recipient).length, 1);
});

test('a blank price is refused by name', async () => {
  const { user, request } = await arrangeSend({ proposalOptions: { prices: {} } });
  await assert.rejects(call('sendProposal', user, request), /Enter a price for the job/);
});

test('a teammate of the owner cannot send the proposal', async () => {
  const { user, request } = await arrangeSend();
  const teammate = await arrangeUser({ companyId: user.companyId });
  await assertRefusal(call('sendProposal', teammate, request), 'not-owner');
});

test('a signed-out caller cannot send', async () => {
  const { request } = await arrangeSend();
  await assert.rejects(call('sendProposal', null, request), { code: 'unauthenticated' });
});

const MALFORMED_FIELDS = {
  'two recipients': { mail: { recipient: 'a@example.com, b@example.com', message: '' } },
  'an attachment that is not a PDF': { pdf: Buffer.from('<html>').toString('base64') },
  'an oversized PDF': { pdf: Buffer.alloc(MAX_EMAILED_PDF_BYTES + 1, '%PDF-').toString('base64') },
  'HTML in place of the document': { document: '<h1>Proposal</h1>' },
  'a path in place of an id': { proposalId: 'a/versions/1' },
};

for (const [description, fields] of Object.entries(MALFORMED_FIELDS)) {
  test(`a request with ${description} is refused`, async () => {
    const { user, request } = await arrangeSend();
    await assertRefusal(call('sendProposal', user, { ...request, ...fields }), 'invalid-input');
  });
}

test('a file that a sent version prints is reported as in use', async () => {
  const storageKey = `logo-${crypto.randomUUID()}`;
  const logo = { id: 'logo', storageKey, name: 'logo.png', mimeType: 'image/png', sizeBytes: 1 };
  const { user, request } = await arrangeSend({ userOptions: { company: { logo } } });
  assert.deepEqual(await call('checkMediaUse', user, { storageKey }), { isInUse: false });
  await call('sendProposal', user, request);
  assert.deepEqual(await call('checkMediaUse', user, { storageKey }), { isInUse: true });
});
