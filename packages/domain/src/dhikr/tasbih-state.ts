import { getLocalDate, MINUTE_MS } from '../common/time.ts';
import type { DhikrCounts } from './dhikr-counts.ts';

const COUNTER_IDLE_TIMEOUT_MS = 30 * MINUTE_MS;

export interface CounterKey {
  /** The id of the collection being recited, or the `dhikrId` of a dhikr that is counted by itself. */
  groupId: string;
  dhikrId: string;
}

/** The current count, which Reset clears without changing the day's counts. */
export interface TasbihCounter extends CounterKey {
  count: number;
  changedAtMs: number;
  /** The local date of `changedAtMs`. */
  changedDate: string;
}

export interface TasbihState {
  date: string;
  /** The counts of `date` on all of the user's phones. */
  counts: DhikrCounts;
  /** The most recently changed counter is first. */
  counters: TasbihCounter[];
}

function hasCounterKey(counter: CounterKey, key: CounterKey): boolean {
  return counter.groupId === key.groupId && counter.dhikrId === key.dhikrId;
}

export function getCurrentCount(counters: TasbihCounter[], key: CounterKey): number {
  return counters.find((counter) => hasCounterKey(counter, key))?.count ?? 0;
}

export function replaceCounter(counters: TasbihCounter[], counter: TasbihCounter): TasbihCounter[] {
  return [counter, ...counters.filter((other) => !hasCounterKey(other, counter))];
}

export function findLatestCounter(counters: TasbihCounter[], groupId: string): TasbihCounter | undefined {
  return counters.find((counter) => counter.groupId === groupId);
}

/** Returns the counter that Undo lowers. In a collection, that can be the counter of the previous step. */
export function findUndoableCounter(counters: TasbihCounter[], groupId: string): TasbihCounter | undefined {
  return counters.find((counter) => counter.groupId === groupId && counter.count > 0);
}

/** Returns the state for the local date of `nowMs`. A group that is in use at midnight keeps its counters. */
export function advanceTasbihDate(state: TasbihState, nowMs: number): TasbihState {
  const date = getLocalDate(nowMs);
  const activeCounters = state.counters.filter(
    (counter) =>
      counter.changedDate === date || Math.abs(nowMs - counter.changedAtMs) < COUNTER_IDLE_TIMEOUT_MS,
  );
  const activeGroupIds = new Set(activeCounters.map((counter) => counter.groupId));
  return {
    date,
    counts: date === state.date ? state.counts : {},
    counters: state.counters.filter((counter) => activeGroupIds.has(counter.groupId)),
  };
}

/** Counting continues past `roundSize` in rounds. The count that completes a round still belongs to it. */
export function computeTasbihRound(
  count: number,
  roundSize: number,
): { roundNumber: number; countInRound: number } {
  const roundNumber = Math.max(Math.ceil(count / roundSize), 1);
  return { roundNumber, countInRound: count - (roundNumber - 1) * roundSize };
}
