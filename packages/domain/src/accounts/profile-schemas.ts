import * as v from 'valibot';
import { createTextSchema } from '../common/field-schemas.ts';
import { currentPasswordSchema, newPasswordSchema } from './auth-schemas.ts';
import { fullNameSchema, studentNumberSchema } from './user-schemas.ts';

export const programmeSchema = createTextSchema(100);

export const profileChangesSchema = v.partial(
  v.object({
    fullName: fullNameSchema,
    studentNumber: studentNumberSchema,
    programme: v.nullable(
      v.pipe(
        programmeSchema,
        v.transform((text) => text || null),
      ),
    ),
  }),
);
export type ProfileChanges = v.InferOutput<typeof profileChangesSchema>;

export const passwordChangeSchema = v.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = v.InferOutput<typeof passwordChangeSchema>;

export const privacySettingsSchema = v.object({ photoRetentionDays: v.nullable(v.number()) });
