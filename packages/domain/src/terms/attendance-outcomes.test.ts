import { describe, expect, test } from 'vitest';
import { computeOutcome, summarizeAttendance } from './attendance-outcomes.ts';

describe('computeOutcome for a session of 08:00–09:40', () => {
  const toDate = (time) => new Date(`2027-02-02T${time}Z`);

  test.each([
    [{ takenAt: '08:15:59', lateAfterMinutes: 15 }, 'present'],
    [{ takenAt: '08:16:00', lateAfterMinutes: 15 }, 'late'],
    [{ takenAt: '09:39:00' }, 'present'],
    [{ takenAt: '08:05:00', excuseKind: 'sick' }, 'present'],
    [{ takenAt: '08:05:00', now: '08:10' }, 'present'],
    [{ excuseKind: 'sick' }, 'excused'],
    [{ excuseKind: 'sick', now: '07:00' }, null],
    [{ now: '09:39' }, null],
    [{ now: '09:40' }, 'absent'],
  ])('%o is %s', ({ takenAt, lateAfterMinutes = null, excuseKind = null, now = '12:00' }, expected) => {
    const facts = {
      startsAt: toDate('08:00'),
      endsAt: toDate('09:40'),
      takenAt: takenAt ? toDate(takenAt) : null,
      lateAfterMinutes,
      excuseKind,
    };

    expect(computeOutcome(facts, toDate(now).getTime())).toBe(expected);
  });
});

describe('summarizeAttendance with a minimum of 75%', () => {
  function createMeetings(countsByOutcome) {
    return Object.entries(countsByOutcome).flatMap(([outcome, count]) =>
      Array(count).fill({ outcome: outcome === 'planned' ? null : outcome, excuseKind: null }),
    );
  }

  test.each([
    [{ present: 5, planned: 5 }, { percent: 100 }],
    [{ present: 3, absent: 2, excused: 1 }, { percent: 60 }],
    [{ present: 1, late: 1, absent: 1 }, { percent: 66.6 }],
    [{ planned: 16 }, { percent: null, isEligible: true }],
    [{ excused: 2 }, { percent: null }],
    [{ present: 11, absent: 5 }, { isEligible: false }],
    [{ present: 12, absent: 4 }, { isEligible: true }],
    [{ present: 3, absent: 1, planned: 12 }, { remainingAbsenceCount: 3 }],
    [{ present: 15, planned: 1 }, { remainingAbsenceCount: 1 }],
    [{ absent: 5, planned: 11 }, { remainingAbsenceCount: -1 }],
  ])('%o gives %o', (countsByOutcome, expected) => {
    expect(summarizeAttendance(createMeetings(countsByOutcome), 75)).toMatchObject(expected);
  });
});
