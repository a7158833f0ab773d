import * as v from 'valibot';
import { coordinatesSchema } from '../common/coordinates.ts';
import { createIntegerSchema, createRequiredTextSchema, idSchema } from '../common/field-schemas.ts';

export const MIN_RADIUS_M = 20;
export const MAX_RADIUS_M = 2000;

export const circleSchema = v.object({
  ...coordinatesSchema.entries,
  radiusM: createIntegerSchema(MIN_RADIUS_M, MAX_RADIUS_M),
});
export type Circle = v.InferOutput<typeof circleSchema>;

export const areaInputSchema = v.object({ name: createRequiredTextSchema(100), ...circleSchema.entries });
export type AreaInput = v.InferOutput<typeof areaInputSchema>;

export const areaSchema = v.object({ id: idSchema, ...areaInputSchema.entries, active: v.boolean() });
export type Area = v.InferOutput<typeof areaSchema>;

export const areaChangesSchema = v.partial(v.omit(areaSchema, ['id']));
export type AreaChanges = v.InferOutput<typeof areaChangesSchema>;
