import * as v from 'valibot';
import { createRequiredTextSchema, idSchema, instantSchema } from '../common/field-schemas.ts';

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
  /** Whether the user is assigned to any course. */
  isLecturer: v.boolean(),
  /** `none` for staff, and at a college without a roster. `pending` does not reveal whether the typed number is listed. */
  rosterLink: v.picklist(['none', 'pending', 'linked']),
  createdAt: instantSchema,
});
export type User = v.InferOutput<typeof userSchema>;

export const managedUserSchema = v.object({ ...userSchema.entries, hasDuplicateNumber: v.boolean() });
export type ManagedUser = v.InferOutput<typeof managedUserSchema>;

export const studentNumberChangeSchema = v.object({ studentNumber: studentNumberSchema });

export const adminFlagSchema = v.object({ isAdmin: v.boolean() });
