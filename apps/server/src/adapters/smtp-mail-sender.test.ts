import { expect, test } from 'vitest';
import { createCertificate } from '../../test/production/certificate.ts';
import { startSmtpServer } from '../../test/production/smtp-server.ts';
import { createSmtpMailSender } from './smtp-mail-sender.ts';

const FROM = 'Campus <campus@campus.example>';
const MAIL = { to: 'siti@campus.example', subject: 'Your code', text: 'It is 123456.' };

test('delivers a mail to a relay on loopback', async () => {
  const { address, mails } = await startSmtpServer();

  await createSmtpMailSender(`smtp://${address}`, FROM).sendMail(MAIL);

  expect(mails).toEqual([
    {
      sender: 'campus@campus.example',
      recipients: ['siti@campus.example'],
      source: expect.stringMatching(/Subject: Your code.*It is 123456\./s),
    },
  ]);
});

test('sends no password to a server without STARTTLS', async () => {
  const { address, logins } = await startSmtpServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
  });
  const sender = createSmtpMailSender(`smtp://campus:secret@${address}`, FROM);

  await expect(sender.sendMail(MAIL)).rejects.toMatchObject({ code: 'ETLS' });
  expect(logins).toEqual([]);
});

test.for(['smtp', 'smtps'])('rejects a self-signed certificate over %s', async (scheme) => {
  const { cert, key } = await createCertificate();
  const { address } = await startSmtpServer({ cert, key, secure: scheme === 'smtps' });
  const sender = createSmtpMailSender(`${scheme}://campus:secret@${address}`, FROM);

  await expect(sender.sendMail(MAIL)).rejects.toThrow('self-signed certificate');
});

test('times out when the server sends no greeting', async () => {
  const { address } = await startSmtpServer({ onConnect: () => {} });
  const sender = createSmtpMailSender(`smtp://${address}`, FROM, 200);

  await expect(sender.sendMail(MAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
