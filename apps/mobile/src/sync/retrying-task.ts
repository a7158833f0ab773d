import { MINUTE_MS, SECOND_MS } from '@campus/domain';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface RetryingTask {
  /** Starts a run after the current one, if any, and resolves when it ends. Never rejects. */
  runNow(): Promise<void>;
  /** Starts a run in `delayMs`, unless one is already scheduled. */
  scheduleRun(delayMs: number): void;
  stop(): void;
}

/** Exponential backoff. The jitter keeps a lecture hall of phones from retrying at the same moment. */
export function computeRetryDelayMs(failureCount: number, randomFraction: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + randomFraction)) / 2;
}

/** Runs `attempt` one call at a time, and retries without limit while it rejects or resolves to false. */
export function createRetryingTask(attempt: () => Promise<boolean>): RetryingTask {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function executeRun(): Promise<void> {
    isRunQueued = false;
    if (isStopped) return;
    cancelTimer();
    const isSuccessful = await attempt().catch(() => false);
    failureCount = isSuccessful ? 0 : failureCount + 1;
    if (!isSuccessful) scheduleRun(computeRetryDelayMs(failureCount, Math.random()));
  }

  function runNow(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(executeRun);
    }
    return lastRun;
  }

  function scheduleRun(delayMs: number): void {
    if (!isStopped) timer ??= setTimeout(() => void runNow(), delayMs);
  }

  return {
    runNow,
    scheduleRun,
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
