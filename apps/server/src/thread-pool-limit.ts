import pLimit from 'p-limit';

// libuv has four threads. Without a free one for photo writes, a burst of other work stalls check-ins.
const MAX_TOTAL_TASK_COUNT = 3;
const MAX_TASK_COUNT_PER_KIND = 2;

const limitAllKinds = pLimit(MAX_TOTAL_TASK_COUNT);

/** Creates the queue for one kind of CPU-bound task that runs on libuv's thread pool. */
export function createThreadPoolLimit(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  const limitKind = pLimit(MAX_TASK_COUNT_PER_KIND);
  return (task) => limitKind(() => limitAllKinds(task));
}
