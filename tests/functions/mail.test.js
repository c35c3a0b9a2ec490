// Outgoing mail: its escaping, and how each SMTP failure is classified.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { Socket } from 'node:net';
import { test } from 'node:test';

import { sendMail } from '../../functions/shared/mail.js';
import { assertRefusal, overrideSetting, setUpBackend } from './support/backend.js';

const { smtp } = setUpBackend();
const SOCKET_TIMEOUT_MS = 600_000;
const TYPED_TEXT = '36" vanity & top <owner supplies>';

function buildMail(overrides) {
  const content = { heading: 'Hello', paragraphs: [TYPED_TEXT] };
  return { to: `${randomUUID()}@example.com`, subject: 'Hello', content, ...overrides };
}

async function deliverMail(overrides) {
  const mail = buildMail(overrides);
  await sendMail(mail);
  return smtp.listMails(mail.to)[0];
}

test('text arrives as typed in the text part', async () => {
  assert.ok((await deliverMail()).text.includes(TYPED_TEXT));
});

test('text is escaped in the HTML part', async () => {
  assert.match((await deliverMail()).html, /36&quot; vanity &amp; top &lt;owner supplies&gt;/);
});

test('a line break in the subject adds no header', async () => {
  const mail = await deliverMail({ subject: 'Kitchen\r\nBcc: other@example.com' });
  assert.equal(mail.subject, 'Kitchen Bcc: other@example.com');
  assert.deepEqual(smtp.listMails('other@example.com'), []);
});

test('a sender name that looks like an address list stays a name', async () => {
  const fromName = '"Nguyễn", 王 & Sons <other@example.com>';
  const mail = await deliverMail({ fromName });
  assert.deepEqual(mail.from.value, [{ name: fromName, address: 'mail@example.com' }]);
});

for (const [fault, expectedReason] of [
  ['refuse-address', 'address-refused'],
  ['refuse-message', 'mail-failed'],
  ['drop-before-message', 'mail-failed'],
  ['drop-after-message', 'mail-unconfirmed'],
]) {
  test(`the SMTP fault ${fault} is reported as ${expectedReason}`, async () => {
    const mail = buildMail();
    smtp.setFault(mail.to, fault);
    await assertRefusal(sendMail(mail), expectedReason);
  });
}

test('a server that hangs after the message is reported as mail-unconfirmed', async (context) => {
  overrideSetting(context, 'SMTP_URL', `${smtp.getUrl()}?socketTimeout=${SOCKET_TIMEOUT_MS}`);
  const { mock } = context.mock.method(Socket.prototype, 'setTimeout');
  const mail = buildMail();
  const heldReply = smtp.holdNextReply(mail.to);
  const result = sendMail(mail);
  await heldReply;

  const clientSocket = mock.calls.find((call) => call.arguments[0] === SOCKET_TIMEOUT_MS).this;
  clientSocket.emit('timeout');

  await assertRefusal(result, 'mail-unconfirmed');
});

test('a missing setting is named', async (context) => {
  overrideSetting(context, 'MAIL_FROM', '');
  await assert.rejects(sendMail(buildMail()), /MAIL_FROM setting is missing/);
});
