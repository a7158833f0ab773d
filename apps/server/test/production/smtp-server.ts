import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

const UNAVAILABLE_ERROR = Object.assign(new Error('service unavailable'), { responseCode: 421 });

/** Starts an SMTP server on loopback that records logins and mails, until the test ends. */
export async function startSmtpServer(serverOptions = {}) {
  const logins = [];
  const mails = [];
  let isAvailable = true;

  const server = new SMTPServer({
    authOptional: true,
    logger: false,
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, callback) => callback(isAvailable ? null : UNAVAILABLE_ERROR),
    onAuth({ username, password }, session, callback) {
      logins.push({ username, password, isEncrypted: session.secure });
      callback(null, { user: username });
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mails.push({ sender: envelope.mailFrom.address, recipients, source: await text(stream) });
      callback();
    },
    ...serverOptions,
  });
  // A client that is killed or rejects the certificate resets its connection.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  return {
    address: `127.0.0.1:${listener.address().port}`,
    logins,
    mails,
    setAvailable(value) {
      isAvailable = value;
    },
  };
}
