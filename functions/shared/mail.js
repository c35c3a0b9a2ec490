// Sends mail over SMTP, and tells a mail that was not delivered from one that may have been.

import * as logger from 'firebase-functions/logger';

import { renderMailHtml, renderMailText } from './mailLayout.js';
import { createRefusal } from './refusals.js';
import { getSetting } from './settings.js';

// Query parameters of the same names in SMTP_URL override these.
const DEFAULT_TIMEOUTS_MS = {
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 30_000,
};
const MIN_PERMANENT_FAILURE_CODE = 500;

function buildSmtpUrl() {
  const url = new URL(getSetting('SMTP_URL'));
  url.search = new URLSearchParams({
    ...DEFAULT_TIMEOUTS_MS,
    ...Object.fromEntries(url.searchParams),
  });
  return url.href;
}

function toHeaderText(text) {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function createMailRefusal(error, { to, isTransmitted }) {
  // The whole message left and no reply came, so the server may have accepted it.
  if (isTransmitted && !error.responseCode) {
    const message = `The mail server stopped answering. The e-mail to ${to} may have been sent.`;
    return createRefusal('failed-precondition', message, 'mail-unconfirmed');
  }
  if (error.command === 'RCPT TO' && error.responseCode >= MIN_PERMANENT_FAILURE_CODE) {
    const message = `The mail server refused ${to}. Check the address and try again.`;
    return createRefusal('failed-precondition', message, 'address-refused');
  }
  const message = 'The mail server did not take the e-mail, so nothing was sent. Try again soon.';
  return createRefusal('failed-precondition', message, 'mail-failed');
}

/**
 * Mails `content` (see mailLayout.js) to the address `to`. `replyTo` is { name, address }, and
 * `attachments` are nodemailer's. Throws a refusal whose reason is 'address-refused' or
 * 'mail-failed' if nothing was delivered, and 'mail-unconfirmed' if the outcome is unknown.
 */
export async function sendMail({ to, subject, content, fromName, replyTo, attachments }) {
  const { createTransport } = await import('nodemailer');
  const { default: parseAddresses } = await import('nodemailer/lib/addressparser');
  const transport = createTransport(buildSmtpUrl());
  const [sender] = parseAddresses(getSetting('MAIL_FROM'));

  let isTransmitted = false;
  transport.use('stream', (mail, done) => {
    mail.message.processFunc((stream) => stream.once('end', () => (isTransmitted = true)));
    done();
  });

  const message = {
    from: { name: toHeaderText(fromName ?? sender.name), address: sender.address },
    to: { address: to },
    replyTo: replyTo && { name: toHeaderText(replyTo.name), address: replyTo.address },
    subject: toHeaderText(subject),
    text: renderMailText(content),
    html: renderMailHtml(content),
    attachments,
    disableFileAccess: true,
    disableUrlAccess: true,
  };
  try {
    await transport.sendMail(message);
  } catch (error) {
    logger.warn(`SMTP command ${error.command} failed with ${error.code}: ${error.message}`);
    throw createMailRefusal(error, { to, isTransmitted });
  }
}
