import pLimit from 'p-limit';

/**
 * Returns a function that settles with a run of `operation` which starts after the call.
 * All calls that arrive during one run share the next run.
 */
export function coalesceCalls(operation: () => Promise<void>): () => Promise<void> {
  const runExclusively = pLimit(1);
  let queuedRun: Promise<void> | undefined;
  return () => {
    queuedRun ??= runExclusively(() => {
      queuedRun = undefined;
      return operation();
    });
    return queuedRun;
  };
}
