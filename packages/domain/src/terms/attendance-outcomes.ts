import { getWindowPhase } from '../attendance/check-in-rules.ts';
import { MINUTE_MS } from '../common/time.ts';
import type { ExcuseKind } from './excuse-schemas.ts';
import type { AttendanceOutcome, Meeting } from './outcome-schemas.ts';

export interface MeetingFacts {
  startsAt: Date;
  endsAt: Date;
  lateAfterMinutes: number | null;
  /** The time of the student's check-in, unless there is none or it was rejected. */
  takenAt: Date | null;
  excuseKind: ExcuseKind | null;
}

export interface AttendanceSummary {
  counts: Record<AttendanceOutcome, number>;
  /** The number of meetings that are neither held nor excused in advance. */
  plannedCount: number;
  /** Rounded down to one decimal, so that it never appears to reach a minimum that it misses. Null with nothing to divide by. */
  percent: number | null;
  /** False when `percent` is below the minimum. */
  isEligible: boolean;
  /** The number of planned meetings that can still be missed. Negative when the minimum is out of reach. */
  remainingAbsenceCount: number;
}

/** Returns null for a future session, and for an open one in which the student can still check in. */
export function computeOutcome(facts: MeetingFacts, nowMs: number): AttendanceOutcome | null {
  const { startsAt, takenAt, lateAfterMinutes } = facts;
  if (takenAt) {
    // Whole minutes, as displayed: with a limit of 15 minutes after 08:00, 08:15:59 is on time.
    const elapsedMinutes = Math.floor((takenAt.getTime() - startsAt.getTime()) / MINUTE_MS);
    return lateAfterMinutes !== null && elapsedMinutes > lateAfterMinutes ? 'late' : 'present';
  }
  const phase = getWindowPhase(facts, nowMs);
  if (phase === 'upcoming') return null;
  if (facts.excuseKind) return 'excused';
  return phase === 'closed' ? 'absent' : null;
}

export function summarizeAttendance(
  meetings: Pick<Meeting, 'outcome' | 'excuseKind'>[],
  minimumPercent: number,
): AttendanceSummary {
  const counts = { present: 0, late: 0, excused: 0, absent: 0 };
  for (const { outcome } of meetings) if (outcome) counts[outcome]++;

  const attendedCount = counts.present + counts.late;
  const heldCount = attendedCount + counts.absent;
  const plannedCount = meetings.filter(({ outcome, excuseKind }) => !outcome && !excuseKind).length;
  const allowedAbsenceCount = Math.floor(((heldCount + plannedCount) * (100 - minimumPercent)) / 100);
  return {
    counts,
    plannedCount,
    percent: heldCount === 0 ? null : Math.floor((attendedCount * 1000) / heldCount) / 10,
    isEligible: attendedCount * 100 >= heldCount * minimumPercent,
    remainingAbsenceCount: Math.min(allowedAbsenceCount - counts.absent, plannedCount),
  };
}
