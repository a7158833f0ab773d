import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createThreadPoolLimit } from './thread-pool-limit.ts';

test.each([
  { queueCount: 1, expectedTaskCount: 2 },
  { queueCount: 2, expectedTaskCount: 3 },
])(
  'runs $expectedTaskCount tasks at once with queueCount $queueCount',
  async ({ queueCount, expectedTaskCount }) => {
    const completion = Promise.withResolvers();
    const task = vi.fn(() => completion.promise);
    const limits = Array.from({ length: queueCount }, createThreadPoolLimit);

    const results = limits.flatMap((limit) => [limit(task), limit(task), limit(task)]);
    onTestFinished(async () => {
      completion.resolve();
      await Promise.all(results);
    });
    await setImmediate();

    expect(task).toHaveBeenCalledTimes(expectedTaskCount);
  },
);
