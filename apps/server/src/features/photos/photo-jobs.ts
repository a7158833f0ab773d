import type { Job } from '../../adapters/job-queue.ts';
import { deleteExpiredPhotos } from './photo-retention-service.ts';
import { deleteUnreferencedPhotos } from './photo-service.ts';

export const PHOTO_JOBS: Job[] = [
  { name: 'delete-expired-photos', cron: '30 1 * * *', execute: deleteExpiredPhotos },
  { name: 'delete-unreferenced-photos', cron: '30 2 * * *', execute: deleteUnreferencedPhotos },
];
