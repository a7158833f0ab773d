import { randomInt, randomUUID } from 'node:crypto';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES, MINUTE_MS, type Language } from '@campus/domain';
import type { Job } from '../../adapters/job-queue.ts';
import { ApiError } from '../../api-error.ts';
import type { CodePurpose } from '../../database/tables/account-tables.ts';
import type { ServerContext } from '../../server-context.ts';
import { consumeAttempt } from '../auth/attempt-throttle.ts';
import { hashPassword, verifyPassword } from '../auth/password-hashing.ts';
import * as userRepository from '../users/user-repository.ts';
import { createCodeMail } from './code-mails.ts';
import * as emailCodeRepository from './email-code-repository.ts';

const MAX_ATTEMPTS_PER_CODE = 5;

/** The job creates the code itself, so that the queue holds neither the code nor anything about the user. */
export const SEND_EMAIL_CODE_JOB: Job<{ codeId: string; language: Language }> = {
  name: 'send-email-code',
  async execute({ database, clock, mailSender }, { codeId, language }) {
    const recipient = await emailCodeRepository.findCodeRecipient(database, codeId);
    if (!recipient) return;
    const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
    const expiresAt = new Date(clock.getNowMs() + EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS);
    await emailCodeRepository.setCodeHash(database, codeId, await hashPassword(code), expiresAt);
    await mailSender.sendMail({ to: recipient.email, ...createCodeMail(recipient.purpose, language, code) });
  },
};

/** Behaves alike whether or not `email` has an account. Without one, the job finds no recipient. */
export async function requestCode(
  context: ServerContext,
  purpose: CodePurpose,
  email: string,
  language: Language,
): Promise<void> {
  await consumeAttempt(context, 'code-request', email);
  await consumeAttempt(context, 'daily-code-request', email);
  const user = await userRepository.findUserByEmail(context.database, email);
  const codeId = randomUUID();
  await context.database.transaction().execute(async (transaction) => {
    if (user) await emailCodeRepository.upsertCodeRequest(transaction, codeId, { userId: user.id, purpose });
    await context.jobQueue.enqueueJob(transaction, SEND_EMAIL_CODE_JOB, { codeId, language });
  });
}

/** Uses up the code and returns its user's id, or throws `invalid_code`. */
export async function redeemCode(
  { database, clock }: ServerContext,
  purpose: CodePurpose,
  email: string,
  code: string,
): Promise<string> {
  const user = await userRepository.findUserByEmail(database, email);
  const now = new Date(clock.getNowMs());
  const codeHash =
    user &&
    (await emailCodeRepository.claimCodeAttempt(
      database,
      { userId: user.id, purpose },
      now,
      MAX_ATTEMPTS_PER_CODE,
    ));
  const isCorrect = await verifyPassword(code, codeHash);
  if (user && codeHash && isCorrect && (await emailCodeRepository.deleteCode(database, user.id, codeHash)))
    return user.id;
  throw new ApiError('invalid_code', 'code is incorrect, expired or already used');
}
