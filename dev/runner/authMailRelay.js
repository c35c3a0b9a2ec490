// Delivers to the local inbox the links that the Auth emulator prints in place of sending mail.

import { stripVTControlCharacters } from 'node:util';

import { createTransport } from 'nodemailer';

import { html } from '../../lib/html.js';

const LINK_LINE_PATTERN = /(?<address>\S+@\S+), follow this link: (?<link>\S+)/;

const SUBJECTS_BY_MODE = {
  resetPassword: 'Reset your password for Miterline',
  signIn: 'Sign in to Miterline',
  verifyEmail: 'Verify your email for Miterline',
};

function buildMail(stack, { address, link }) {
  const { searchParams } = new URL(link);
  const mode = searchParams.get('mode');
  const subject = SUBJECTS_BY_MODE[mode];
  searchParams.delete('newPassword');
  const url =
    mode === 'resetPassword' ? `${stack.servicesUrl}/reset-password?${searchParams}` : link;
  return {
    from: 'Firebase Auth emulator <auth@example.com>',
    to: address,
    subject,
    text: `${subject}:\n${url}\n`,
    html: String(html`<p><a href="${url}" target="_blank">${subject}</a></p>`),
  };
}

/** `emulatorOutput` is a readline interface over the emulators' standard output. */
export function relayAuthMail(stack, emulatorOutput) {
  const transport = createTransport(stack.smtpUrl);
  emulatorOutput.on('line', (line) => {
    const match = LINK_LINE_PATTERN.exec(stripVTControlCharacters(line));
    if (!match) return;
    transport
      .sendMail(buildMail(stack, match.groups))
      .catch((error) => console.error(`Relay to ${match.groups.address} failed:`, error));
  });
}
