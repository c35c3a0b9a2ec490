// A local SMTP server whose mail is read on a web page.

import { MailDev } from 'maildev';

import { LOOPBACK_HOST } from '../stackConfig.js';

export async function startInbox(supervisor, { stack, mailDirectory }) {
  const inbox = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: stack.ports.smtp,
    webIp: stack.bindHost,
    web: stack.ports.inbox,
    hideExtensions: ['STARTTLS'],
    mailDirectory,
    silent: true,
  });
  await inbox.start();
  supervisor.addCleanup(() => inbox.stop());
}
