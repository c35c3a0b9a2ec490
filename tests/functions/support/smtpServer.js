// A real SMTP server on loopback that records mail, and can be made to fail for one address.

import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';

function createSmtpError(message, responseCode) {
  return Object.assign(new Error(message), { responseCode });
}

export function createSmtpServer() {
  const mailsByAddress = new Map();
  const faultsByAddress = new Map();
  const holdListenersByAddress = new Map();
  const socketsByPort = new Map();

  const listMails = (address) => mailsByAddress.get(address) ?? [];
  const dropConnection = (session) => socketsByPort.get(session.remotePort).destroy();

  function handleRecipient({ address }, session, reply) {
    const fault = faultsByAddress.get(address);
    if (fault === 'drop-before-message') dropConnection(session);
    else if (fault === 'refuse-address') reply(createSmtpError('No such mailbox', 550));
    else reply();
  }

  async function handleMessage(stream, session, reply) {
    const [{ address }] = session.envelope.rcptTo;
    const mail = await simpleParser(stream);
    const fault = faultsByAddress.get(address);
    if (fault === 'refuse-message') return reply(createSmtpError('Message refused', 554));

    for (const recipient of session.envelope.rcptTo) {
      mailsByAddress.set(recipient.address, [...listMails(recipient.address), mail]);
    }
    if (fault === 'drop-after-message') return dropConnection(session);
    const onHold = holdListenersByAddress.get(address);
    holdListenersByAddress.delete(address);
    return onHold ? onHold(() => reply()) : reply();
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: handleRecipient,
    onData: handleMessage,
  });
  server.server.on('connection', (socket) => socketsByPort.set(socket.remotePort, socket));

  return {
    /** Returns the mails delivered to `address`, oldest first, as mailparser parses them. */
    listMails,

    /** `fault` is refuse-address, refuse-message, drop-before-message or drop-after-message. */
    setFault: (address, fault) => faultsByAddress.set(address, fault),
    clearFault: (address) => faultsByAddress.delete(address),

    /** Hangs after receiving the next mail to `address`. Resolves to a function that replies. */
    holdNextReply: (address) =>
      new Promise((resolve) => holdListenersByAddress.set(address, resolve)),

    getUrl: () => `smtp://${HOST}:${server.server.address().port}`,
    start: () => once(server.listen(0, HOST), 'listening'),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
