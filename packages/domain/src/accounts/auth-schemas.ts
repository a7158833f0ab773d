import * as v from 'valibot';
import { LANGUAGES } from '../common/language.ts';
import { emailSchema, fullNameSchema, studentNumberSchema, userSchema } from './user-schemas.ts';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

export const newPasswordSchema = v.pipe(
  v.string(),
  v.minLength(MIN_PASSWORD_LENGTH),
  v.maxLength(MAX_PASSWORD_LENGTH),
);
export const currentPasswordSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_PASSWORD_LENGTH));

export const mailLanguageSchema = v.optional(v.picklist(LANGUAGES), 'en');

export const signUpSchema = v.object({
  email: emailSchema,
  password: newPasswordSchema,
  fullName: fullNameSchema,
  studentNumber: studentNumberSchema,
  language: mailLanguageSchema,
});
export type SignUpInput = v.InferOutput<typeof signUpSchema>;

export const signInSchema = v.object({ email: emailSchema, password: currentPasswordSchema });
export type SignInInput = v.InferOutput<typeof signInSchema>;

export const refreshRequestSchema = v.object({ refreshToken: v.pipe(v.string(), v.maxLength(1000)) });

export const tokenPairSchema = v.object({ accessToken: v.string(), refreshToken: v.string() });
export type TokenPair = v.InferOutput<typeof tokenPairSchema>;

export const authResultSchema = v.object({ ...tokenPairSchema.entries, user: userSchema });
export type AuthResult = v.InferOutput<typeof authResultSchema>;
