import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { pino } from 'pino';
import { createFilePhotoStore } from '../src/adapters/file-photo-store.ts';
import { parseVariables, serverVariablesSchema } from '../src/configuration.ts';
import { runEntryPoint } from '../src/operator-error.ts';
import { startServer } from '../src/start-server.ts';
import { createConsoleMailSender } from './console-mail-sender.ts';
import { formatDemoAccounts } from './demo/demo-accounts.ts';
import { seedDemoCampus } from './demo/seed-demo-campus.ts';
import { DEVELOPMENT_DATABASE_NAME, ensureDatabase } from './local-databases.ts';
import { allowPreviewOrigins } from './preview-cors.ts';

await runEntryPoint(async () => {
  const variables = parseVariables(serverVariablesSchema, {
    // A new secret only expires access tokens; refresh tokens do not depend on it.
    JWT_SECRET: randomBytes(32).toString('hex'),
    CAMPUS_TIME_ZONE: 'Asia/Jakarta',
    ...process.env,
    DATABASE_URL: await ensureDatabase(DEVELOPMENT_DATABASE_NAME),
  });
  const photoDirectory =
    process.env.PHOTO_DIRECTORY ?? join(import.meta.dirname, '../../../.data', DEVELOPMENT_DATABASE_NAME);
  const adapters = {
    photoStore: await createFilePhotoStore(photoDirectory),
    mailSender: createConsoleMailSender(),
    logger: pino({ level: 'warn' }),
  };
  const previewOrigins = process.env.PREVIEW_ORIGINS?.split(',') ?? [];

  const context = await startServer(variables, adapters, {
    registerPlugins: (server) => allowPreviewOrigins(server, previewOrigins),
  });
  await seedDemoCampus(context);
  console.log(`API listening on http://${variables.HOST}:${variables.PORT}\n${formatDemoAccounts()}`);
});
