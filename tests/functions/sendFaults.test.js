// A fault at each step of a send: no silent duplicate, no failure shown as sent, the right count.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { arrangeProposal, writeDocuments } from '../support/arrange.js';
import { readSendCount, readStage, readVersion } from '../support/closingScenarios.js';
import { assertRefusal, createCaller, overrideSetting, setUpBackend } from './support/backend.js';
import { createLinkClient } from './support/linkRequests.js';
import { arrangeSend, buildResendRequest, buildSendRequest } from './support/sendRequests.js';

const { call, smtp, media, services } = setUpBackend();

const DRAFT = { status: null, stage: 'in_progress', sendCount: 0, mailCount: 0 };
const SENT = { status: 'sent', stage: 'sent', sendCount: 1, mailCount: 1 };
const UNCONFIRMED = { status: 'unconfirmed', stage: 'in_progress', sendCount: 1, mailCount: 1 };

const callSend = ({ user, request }) => call('sendProposal', user, request);

async function readOutcome({ user, proposal, recipient }) {
  return {
    status: (await readVersion(proposal))?.status ?? null,
    stage: await readStage(proposal),
    sendCount: await readSendCount(user),
    mailCount: smtp.listMails(recipient).length,
  };
}

function expireLease({ user, request }) {
  return writeDocuments({ [`sends/${user.userId}_${request.sendId}`]: { leaseExpiresAt: 1 } });
}

/** Starts `send` and suspends it while it stores the PDF. Resolves to a function that resumes it. */
function suspendBeforeMail({ user, request }) {
  return new Promise((resolve) => {
    const uploadFile = (file, kind) =>
      new Promise((resolveUpload) =>
        resolve(() => {
          resolveUpload(media.upload(file, kind));
          return result;
        }),
      );
    const result = createCaller({ media: { ...media, upload: uploadFile } })(
      'sendProposal',
      user,
      request,
    );
  });
}

/** Starts `send` and suspends it once its mail has arrived. Resolves to a function that resumes it. */
async function suspendAfterMail(send) {
  const heldReply = smtp.holdNextReply(send.recipient);
  const result = callSend(send);
  const reply = await heldReply;
  return () => {
    reply();
    return result;
  };
}

async function arrangeFaultySend(fault, expectedReason) {
  const send = await arrangeSend();
  smtp.setFault(send.recipient, fault);
  await assertRefusal(callSend(send), expectedReason);
  smtp.clearFault(send.recipient);
  return send;
}

for (const [fault, expectedReason] of [
  ['refuse-address', 'address-refused'],
  ['refuse-message', 'mail-failed'],
  ['drop-before-message', 'mail-failed'],
]) {
  test(`${fault} leaves an uncounted draft`, async () => {
    assert.deepEqual(await readOutcome(await arrangeFaultySend(fault, expectedReason)), DRAFT);
  });
}

test('a retry after a refused mail sends once', async () => {
  const send = await arrangeFaultySend('refuse-message', 'mail-failed');
  await callSend(send);
  assert.deepEqual(await readOutcome(send), SENT);
});

test('a failure to store the PDF leaves an uncounted draft', async () => {
  const send = await arrangeSend();
  const uploadFile = () => Promise.reject(new Error('Injected upload failure.'));
  await assert.rejects(
    createCaller({ media: { upload: uploadFile } })('sendProposal', send.user, send.request),
    /Injected/,
  );
  assert.deepEqual(await readOutcome(send), DRAFT);
});

for (const setting of ['SMTP_URL', 'HOMEOWNER_PAGE_URL']) {
  test(`a missing ${setting} leaves an uncounted draft`, async (context) => {
    const send = await arrangeSend();
    overrideSetting(context, setting, '');
    await assertRefusal(callSend(send), 'missing-setting');
    assert.deepEqual(await readOutcome(send), DRAFT);
  });
}

test('a retry after an unknown outcome mails nothing', async () => {
  const send = await arrangeFaultySend('drop-after-message', 'mail-unconfirmed');
  await assertRefusal(callSend(send), 'mail-unconfirmed');
  assert.deepEqual(await readOutcome(send), UNCONFIRMED);
});

test('a requested resend confirms an unknown outcome without counting again', async () => {
  const send = await arrangeFaultySend('drop-after-message', 'mail-unconfirmed');
  await call('sendProposal', send.user, buildResendRequest(send.request));
  assert.deepEqual(await readOutcome(send), { ...SENT, mailCount: 2 });
});

test('a view by the homeowner confirms an unknown outcome', async () => {
  const send = await arrangeFaultySend('drop-after-message', 'mail-unconfirmed');
  await createLinkClient(services)((await readVersion(send.proposal)).linkUrl, { intent: 'view' });
  assert.deepEqual(await readOutcome(send), SENT);
});

test('a refused resend leaves the version sent and counted', async () => {
  const send = await arrangeSend();
  await callSend(send);
  smtp.setFault(send.recipient, 'refuse-address');
  await assertRefusal(
    call('sendProposal', send.user, buildResendRequest(send.request)),
    'address-refused',
  );
  assert.deepEqual(await readOutcome(send), SENT);
});

test('a duplicate of a running send is told to retry', async () => {
  const send = await arrangeSend();
  const resume = await suspendAfterMail(send);
  await assert.rejects(callSend(send), { code: 'unavailable' });
  await resume();
  assert.deepEqual(await readOutcome(send), SENT);
});

test('a second device is told to retry while a send is running', async () => {
  const send = await arrangeSend();
  const resume = await suspendBeforeMail(send);
  const request = { ...send.request, sendId: 'other-device' };
  await assertRefusal(callSend({ ...send, request }), 'send-in-progress');
  await resume();
  assert.deepEqual(await readOutcome(send), SENT);
});

test('a retry after a crash before the mail sends once', async () => {
  const send = await arrangeSend();
  await suspendBeforeMail(send);
  await expireLease(send);
  await callSend(send);
  assert.deepEqual(await readOutcome(send), SENT);
});

test('a process that resumes after its lease was taken over mails nothing', async () => {
  const send = await arrangeSend();
  const resume = await suspendBeforeMail(send);
  await expireLease(send);
  await callSend(send);
  await assertRefusal(resume(), 'lease-expired');
  assert.deepEqual(await readOutcome(send), SENT);
});

test('a crashed send that is never retried does not use up the free limit', async () => {
  const send = await arrangeSend({ userOptions: { sendCount: 2 } });
  await suspendBeforeMail(send);
  await expireLease(send);
  await call('sendProposal', send.user, await buildSendRequest(await arrangeProposal(send.user)));
  assert.deepEqual(await readOutcome(send), { ...DRAFT, sendCount: 3 });
});

test('a retry after a crash during the mail says that it may have been sent', async () => {
  const send = await arrangeSend();
  const resume = await suspendAfterMail(send);
  await expireLease(send);
  await assertRefusal(callSend(send), 'mail-unconfirmed');
  await assertRefusal(resume(), 'lease-expired');
  assert.deepEqual(await readOutcome(send), UNCONFIRMED);
});
