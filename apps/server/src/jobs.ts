import type { Job } from './adapters/job-queue.ts';
import { AUTH_JOBS } from './features/auth/auth-jobs.ts';
import { SEND_EMAIL_CODE_JOB } from './features/email-codes/email-code-service.ts';
import { DELETE_SCHEDULED_PHOTOS_JOB } from './features/photos/photo-deletion.ts';
import { PHOTO_JOBS } from './features/photos/photo-jobs.ts';

export const JOBS: Job[] = [...AUTH_JOBS, ...PHOTO_JOBS, DELETE_SCHEDULED_PHOTOS_JOB, SEND_EMAIL_CODE_JOB];
