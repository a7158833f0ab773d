import { once } from 'node:events';
import { get } from 'node:https';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createCertificate } from './certificate.ts';
import { createDeployment } from './deployment.ts';
import { signUp } from './sign-up.ts';
import { startSmtpServer } from './smtp-server.ts';
import { waitUntil } from './wait-until.ts';

test.for([
  ['a missing secret', { JWT_SECRET: '' }, 'JWT_SECRET'],
  ['neither a certificate nor a proxy', { TRUSTED_PROXY: '' }, 'TLS_CERT_FILE'],
  ['an unwritable directory', { PHOTO_DIRECTORY: join(import.meta.filename, 'photos') }, 'PHOTO_DIRECTORY'],
])('exits with one line that names the variable, given %s', async ([, variables, variableName]) => {
  const deployment = await createDeployment();

  await expect(deployment.startInstance(variables)).rejects.toThrow(
    new RegExp(`^server exited with status 1: .*${variableName}.*\n$`),
  );
});

test('exits with one line that names PORT when the port is in use', async () => {
  const deployment = await createDeployment();
  const [, usedPort] = deployment.smtpServer.address.split(':');

  await expect(deployment.startInstance({ PORT: usedPort })).rejects.toThrow(
    /^server exited with status 1: .*PORT.*EADDRINUSE.*\n$/,
  );
});

test('creates no demo data', async () => {
  const { database, startInstance } = await createDeployment();
  const instance = await startInstance();

  await instance.stop('SIGTERM');

  expect(await database.selectFrom('users').select('email').execute()).toEqual([]);
  expect(await database.selectFrom('areas').select('name').execute()).toEqual([]);
});

test('serves HTTPS with TLS_CERT_FILE and TLS_KEY_FILE', async () => {
  const { certPath, keyPath, cert } = await createCertificate();
  const { startInstance } = await createDeployment();
  const instance = await startInstance({ TRUSTED_PROXY: '', TLS_CERT_FILE: certPath, TLS_KEY_FILE: keyPath });

  const [response] = await once(get(`${instance.url}/health`, { ca: cert }), 'response');

  expect([response.statusCode, response.socket.getProtocol()]).toEqual([200, 'TLSv1.3']);
});

test('logs in to the server of SMTP_URL after STARTTLS', async () => {
  const { certPath, cert, key } = await createCertificate();
  const { address, logins, mails } = await startSmtpServer({ cert, key });
  const { startInstance } = await createDeployment();
  const instance = await startInstance({
    SMTP_URL: `smtp://campus:p%40ss@${address}`,
    NODE_EXTRA_CA_CERTS: certPath,
  });

  await signUp(instance, 'siti@campus.example');

  await waitUntil(() => mails.length > 0);
  expect(logins).toEqual([{ username: 'campus', password: 'p@ss', isEncrypted: true }]);
});
