import { formatInstant, type Decision } from '@campus/domain';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database, Tables } from '../../database/schema.ts';

/** A subquery for the decisions that satisfy `condition`, oldest first. Pass its result through `toDecisions`. */
export function selectDecisions(condition: RawBuilder<unknown>): RawBuilder<Decision[]> {
  return sql`(
    select coalesce(
      json_agg(
        json_build_object('action', action, 'deciderName', decider.full_name, 'decidedAt', decided_at)
        order by decisions.id
      ),
      '[]'
    )
    from decisions left join users as decider on decider.id = decisions.decided_by
    where ${condition}
  )`;
}

export function toDecisions(rows: Decision[], timeZone: string): Decision[] {
  return rows.map((row) => ({ ...row, decidedAt: formatInstant(new Date(row.decidedAt), timeZone) }));
}

export async function insertDecision(
  database: Database,
  decision: Insertable<Tables['decisions']>,
): Promise<void> {
  await database.insertInto('decisions').values(decision).execute();
}
