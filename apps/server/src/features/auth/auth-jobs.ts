import type { Job } from '../../adapters/job-queue.ts';
import { deleteExpiredAttempts } from './attempt-throttle.ts';
import { deleteExpiredAuthSessions } from './auth-repository.ts';

const DELETE_EXPIRED_AUTH_ROWS_JOB: Job = {
  name: 'delete-expired-auth-rows',
  cron: '0 2 * * *',
  async execute({ database, clock }) {
    const now = new Date(clock.getNowMs());
    await deleteExpiredAuthSessions(database, now);
    await deleteExpiredAttempts(database, now);
  },
};

export const AUTH_JOBS: Job[] = [DELETE_EXPIRED_AUTH_ROWS_JOB];
