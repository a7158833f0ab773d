import type { Job } from '../../adapters/job-queue.ts';
import type { Database } from '../../database/schema.ts';
import type { ServerContext } from '../../server-context.ts';
import * as photoRepository from './photo-repository.ts';

/** The keys are in a table instead of the payload, so that a completed job keeps nothing of a deleted account. */
export const DELETE_SCHEDULED_PHOTOS_JOB: Job = {
  name: 'delete-scheduled-photos',
  // Covers an outage of the photo store that outlasts the job's retries.
  cron: '15 * * * *',
  async execute({ database, photoStore }) {
    for (const key of await photoRepository.listScheduledDeletions(database)) {
      await photoStore.deletePhoto(key);
      await photoRepository.completeDeletion(database, key);
    }
  },
};

/** Deletes the photos shortly after `transaction` commits, even if the server crashes in between. */
export async function schedulePhotoDeletion(
  { jobQueue }: ServerContext,
  transaction: Database,
  keys: string[],
): Promise<void> {
  await photoRepository.insertScheduledDeletions(transaction, keys);
  await jobQueue.enqueueJob(transaction, DELETE_SCHEDULED_PHOTOS_JOB, {});
}
