import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { coalesceCalls } from './coalesce-calls.ts';

test('calls that arrive during a run share one later run', async () => {
  const firstRun = Promise.withResolvers();
  const operation = vi.fn().mockReturnValueOnce(firstRun.promise);
  const callOperation = coalesceCalls(operation);
  void callOperation();
  await setImmediate();

  const laterCalls = [callOperation(), callOperation(), callOperation()];
  firstRun.resolve();
  await Promise.all(laterCalls);

  expect(operation).toHaveBeenCalledTimes(2);
});

test('a failed run rejects every call that shares it', async () => {
  const callOperation = coalesceCalls(() => Promise.reject(new Error('EIO')));

  const results = await Promise.allSettled([callOperation(), callOperation()]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});

test('a call after a failed run starts a new run', async () => {
  const callOperation = coalesceCalls(vi.fn().mockRejectedValueOnce(new Error('EIO')));
  await Promise.allSettled([callOperation()]);

  await expect(callOperation()).resolves.toBeUndefined();
});
