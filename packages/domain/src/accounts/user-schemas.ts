import * as v from 'valibot';
import { pageQuerySchema } from '../api/page-schemas.ts';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../common/field-schemas.ts';

export const emailSchema = v.pipe(
  createRequiredTextSchema(254),
  v.toLowerCase(),
  v.rfcEmail(),
  v.regex(/@.+\.[^.]{2,}$/, 'domain must have a top-level domain'),
);

export const fullNameSchema = createRequiredTextSchema(100);

export const studentNumberSchema = v.pipe(
  createRequiredTextSchema(32),
  v.regex(
    /^[A-Za-z0-9][A-Za-z0-9./ -]*$/,
    'must consist of letters, digits, dots, slashes, spaces and hyphens',
  ),
);

export const userSchema = v.object({
  id: idSchema,
  email: v.string(),
  fullName: v.string(),
  studentNumber: v.string(),
  programme: v.nullable(v.string()),
  photoUrl: v.nullable(v.string()),
  isAdmin: v.boolean(),
  isEmailVerified: v.boolean(),
  createdAt: instantSchema,
});
export type User = v.InferOutput<typeof userSchema>;

export const userSearchSchema = v.object({
  ...pageQuerySchema.entries,
  search: v.optional(createTextSchema(254), ''),
});
export type UserSearch = v.InferOutput<typeof userSearchSchema>;

export const adminFlagSchema = v.object({ isAdmin: v.boolean() });
