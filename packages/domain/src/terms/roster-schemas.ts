import * as v from 'valibot';
import { emailSchema, fullNameSchema, studentNumberSchema } from '../accounts/user-schemas.ts';
import { createTextSchema, idSchema } from '../common/field-schemas.ts';

export const MAX_LINK_COUNT = 500;

/** Compared without regard to case. A roster entry's class group may be empty. */
export const classGroupSchema = createTextSchema(50);

export const rosterEntryInputSchema = v.object({
  studentNumber: studentNumberSchema,
  fullName: fullNameSchema,
  classGroup: classGroupSchema,
  email: v.nullish(emailSchema, null),
});
export type RosterEntryInput = v.InferOutput<typeof rosterEntryInputSchema>;

export const rosterEntrySchema = v.object({
  id: idSchema,
  ...rosterEntryInputSchema.entries,
  /** The e-mail of the linked account, or null. */
  accountEmail: v.nullable(v.string()),
});
export type RosterEntry = v.InferOutput<typeof rosterEntrySchema>;

const linkSchema = v.object({ userId: idSchema, rosterEntryId: idSchema });
export type RosterLink = v.InferOutput<typeof linkSchema>;

export const linkConfirmationSchema = v.object({
  links: v.pipe(v.array(linkSchema), v.maxLength(MAX_LINK_COUNT)),
});

/** An account whose typed student number is that of an unlinked roster entry. */
export const linkRequestSchema = v.object({
  ...linkSchema.entries,
  studentNumber: v.string(),
  rosterName: v.string(),
  accountName: v.string(),
  email: v.string(),
  isEmailVerified: v.boolean(),
});
export type LinkRequest = v.InferOutput<typeof linkRequestSchema>;

export const linkRequestFilterSchema = v.object({
  courseId: v.optional(idSchema),
  classGroup: v.optional(classGroupSchema),
});
export type LinkRequestFilter = v.InferOutput<typeof linkRequestFilterSchema>;

export const linkRequestCountSchema = v.object({ classGroup: v.string(), requestCount: v.number() });
export type LinkRequestCount = v.InferOutput<typeof linkRequestCountSchema>;
