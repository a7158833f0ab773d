import { DAY_MS } from '@campus/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { computeRetryDelayMs, createRetryingTask } from './retrying-task';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test.each([
  [1, 0, 1000],
  [1, 1, 2000],
  [3, 1, 8000],
  [5000, 1, 300_000],
])('failure %d with a random fraction of %d waits %d ms', (failureCount, randomFraction, expectedMs) => {
  expect(computeRetryDelayMs(failureCount, randomFraction)).toBe(expectedMs);
});

test('retries until the 100th attempt succeeds', async () => {
  let attemptCount = 0;

  createRetryingTask(async () => ++attemptCount === 100).runNow();
  await vi.advanceTimersByTimeAsync(DAY_MS);

  expect(attemptCount).toBe(100);
});

test('does not retry after stop', async () => {
  const attempt = vi.fn(async () => false);
  const task = createRetryingTask(attempt);
  await task.runNow();

  task.stop();
  await vi.advanceTimersByTimeAsync(DAY_MS);

  expect(attempt).toHaveBeenCalledTimes(1);
});
