import { formatInstant, type Excuse } from '@campus/domain';
import { toDecisions } from '../decisions/decision-repository.ts';
import type { ExcuseRow } from './excuse-repository.ts';

export function toExcuse({ rosterEntryId, userId, imageKey, ...row }: ExcuseRow, timeZone: string): Excuse {
  return {
    ...row,
    hasImage: imageKey !== null,
    createdAt: formatInstant(row.createdAt, timeZone),
    decisions: toDecisions(row.decisions, timeZone),
  };
}
