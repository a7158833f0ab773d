import { SECOND_MS } from '@campus/domain';
import type { Logger } from 'pino';
import type { HttpServer } from './http/schema-validation.ts';

const SHUTDOWN_SIGNALS = ['SIGTERM', 'SIGINT'];
const IDLE_CHECK_INTERVAL_MS = 100;
const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

/** Stops accepting connections and waits for running requests, for at most DRAIN_TIMEOUT_MS. */
export async function drainHttpServer(server: HttpServer): Promise<void> {
  // close() would wait for a keep-alive connection that becomes idle after the call.
  const idleCheckTimer = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await server.close();
  clearInterval(idleCheckTimer);
  clearTimeout(drainTimer);
}

/** Calls `releaseResources` on the first SIGTERM or SIGINT, then exits: with status 1 after SHUTDOWN_TIMEOUT_MS. */
export function shutDownOnSignal(logger: Logger, releaseResources: () => Promise<void>): void {
  let isShuttingDown = false;

  function exitAfterTimeout(): void {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
    process.exit(1);
  }

  async function shutDown(signal: string): Promise<void> {
    if (isShuttingDown) return;
    isShuttingDown = true;
    logger.info({ signal }, 'shutdown started');
    setTimeout(exitAfterTimeout, SHUTDOWN_TIMEOUT_MS);
    await releaseResources();
    process.exit(0);
  }

  for (const signal of SHUTDOWN_SIGNALS) process.on(signal, () => void shutDown(signal));
}
