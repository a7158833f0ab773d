import { openFilePhotoStore, openS3PhotoStore } from './adapters/open-photo-store.ts';
import { createSmtpMailSender } from './adapters/smtp-mail-sender.ts';
import { parseVariables, productionVariablesSchema, s3VariablesSchema } from './configuration.ts';
import { createLogger } from './create-logger.ts';
import { readTlsCredentials } from './http/tls-credentials.ts';
import { runEntryPoint } from './operator-error.ts';
import { startServer } from './start-server.ts';

await runEntryPoint(async () => {
  const variables = parseVariables(productionVariablesSchema, process.env);
  const tls = await readTlsCredentials(variables);
  const adapters = {
    photoStore: variables.PHOTO_DIRECTORY
      ? await openFilePhotoStore(variables.PHOTO_DIRECTORY)
      : await openS3PhotoStore(parseVariables(s3VariablesSchema, process.env)),
    mailSender: createSmtpMailSender(variables.SMTP_URL, variables.MAIL_FROM),
    logger: createLogger(variables.LOG_LEVEL),
  };
  await startServer(variables, adapters, { tls, trustedProxy: variables.TRUSTED_PROXY });
});
