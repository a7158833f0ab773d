import type { Job } from './adapters/job-queue.ts';
import { AUTH_JOBS } from './features/auth/auth-jobs.ts';
import { PHOTO_JOBS } from './features/photos/photo-jobs.ts';

export const JOBS: Job[] = [...AUTH_JOBS, ...PHOTO_JOBS];
