import * as v from 'valibot';
import { mailLanguageSchema, newPasswordSchema } from './auth-schemas.ts';
import { emailSchema } from './user-schemas.ts';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 30;

const emailCodeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s-]/g, '')),
  v.regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), `must have ${EMAIL_CODE_LENGTH} digits`),
);

export const verificationRequestSchema = v.object({ language: mailLanguageSchema });
export const emailVerificationSchema = v.object({ code: emailCodeSchema });

export const resetRequestSchema = v.object({ email: emailSchema, language: mailLanguageSchema });
export type ResetRequest = v.InferOutput<typeof resetRequestSchema>;

export const passwordResetSchema = v.object({
  email: emailSchema,
  code: emailCodeSchema,
  newPassword: newPasswordSchema,
});
export type PasswordReset = v.InferOutput<typeof passwordResetSchema>;
