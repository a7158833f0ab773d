import type { Job } from '../../adapters/job-queue.ts';
import { deleteUnreferencedPhotos } from './photo-service.ts';

export const PHOTO_JOBS: Job[] = [
  { name: 'delete-unreferenced-photos', cron: '30 2 * * *', execute: deleteUnreferencedPhotos },
];
