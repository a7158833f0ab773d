// Starts the API, Metro for the phone and the browser preview. If one of them exits, the others are stopped.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';
import { renderUnicodeCompact } from 'uqr';
import { DEVELOPMENT_DATABASE_NAME, ensureDatabase } from '../apps/server/dev/local-databases.ts';
import { OperatorError, runEntryPoint } from '../apps/server/src/operator-error.ts';
import { EXPO_ENVIRONMENT } from './expo-environment.ts';

const API_PORT = process.env.PORT ?? '3000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new OperatorError('dev:lan requires a network interface with an IPv4 address');
  return address;
}

await runEntryPoint(async () => {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const host = isLan ? findLanAddress() : '127.0.0.1';
  const apiUrl = `http://${host}:${API_PORT}`;
  const metroUrl = `http://${isLan ? host : 'localhost'}:${METRO_PORT}`;
  const previewOrigins = ['localhost', '127.0.0.1'].map((name) => `http://${name}:${PREVIEW_PORT}`);
  const expoEnvironment = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl };

  // Fails with one line before any other output if PostgreSQL is unreachable.
  await ensureDatabase(DEVELOPMENT_DATABASE_NAME);
  console.log(`Preview  ${previewOrigins[0]}\nAPI      ${apiUrl}\nMetro    ${metroUrl}\n`);
  if (isLan)
    console.log(
      renderUnicodeCompact(`exp+campus://expo-development-client/?url=${encodeURIComponent(metroUrl)}`),
    );

  const { result } = concurrently(
    [
      {
        name: 'api',
        command: 'node apps/server/dev/main.ts',
        env: { HOST: host, PORT: API_PORT, PREVIEW_ORIGINS: previewOrigins.join(',') },
      },
      {
        name: 'metro',
        cwd: 'apps/mobile',
        command: `expo start --dev-client ${isLan ? '--lan' : '--localhost'} --port ${METRO_PORT}`,
        env: expoEnvironment,
      },
      {
        name: 'preview',
        cwd: 'apps/preview',
        command: `expo start --localhost --port ${PREVIEW_PORT}`,
        env: expoEnvironment,
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => process.exit(1));
});
