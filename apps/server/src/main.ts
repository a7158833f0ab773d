import { readFile } from 'node:fs/promises';
import { pino } from 'pino';
import { createFilePhotoStore } from './adapters/file-photo-store.ts';
import { createSmtpMailSender } from './adapters/smtp-mail-sender.ts';
import { parseVariables, productionVariablesSchema } from './configuration.ts';
import { runEntryPoint } from './operator-error.ts';
import { startServer } from './start-server.ts';

await runEntryPoint(async () => {
  const variables = parseVariables(productionVariablesSchema, process.env);
  const { TLS_CERT_FILE, TLS_KEY_FILE } = variables;
  const tls =
    TLS_CERT_FILE && TLS_KEY_FILE
      ? { cert: await readFile(TLS_CERT_FILE), key: await readFile(TLS_KEY_FILE) }
      : undefined;
  const adapters = {
    photoStore: await createFilePhotoStore(variables.PHOTO_DIRECTORY),
    mailSender: createSmtpMailSender(variables.SMTP_URL, variables.MAIL_FROM),
    logger: pino(),
  };
  await startServer(variables, adapters, { tls, trustedProxy: variables.TRUSTED_PROXY });
});
