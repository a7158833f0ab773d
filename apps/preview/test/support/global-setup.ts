import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { EXPO_ENVIRONMENT } from '../../../../scripts/expo-environment.ts';
import { createTemplateDatabase } from '../../../server/test/test-database.ts';

const PREVIEW_DIRECTORY = join(import.meta.dirname, '../..');

/** Creates the template database, bundles the preview and serves it on an ephemeral loopback port. */
export default async function setUpPreview() {
  const dropTemplateDatabase = await createTemplateDatabase();
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: EXPO_ENVIRONMENT,
  });

  const server = createServer(sirv(join(PREVIEW_DIRECTORY, 'dist'), { single: true, dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;

  return async () => {
    server.close();
    await dropTemplateDatabase();
  };
}
