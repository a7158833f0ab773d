/** Holds enqueued jobs until a test calls `executeQueuedJobs`. */
export function createFakeJobQueue() {
  const queuedJobs = [];
  return {
    async enqueueJob(_database, job, payload) {
      queuedJobs.push({ job, payload });
    },
    async executeQueuedJobs(context) {
      for (const { job, payload } of queuedJobs.splice(0)) await job.execute(context, payload);
    },
  };
}
