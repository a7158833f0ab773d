import type { AttendanceSession } from '../attendance/session-schemas.ts';
import { listConsecutiveDates } from '../common/date-ranges.ts';
import { MINUTE_MS } from '../common/time.ts';
import { computeCurrentPrayerDay, computePrayerDay, type PrayerDay } from '../prayer/prayer-day.ts';
import { PRAYER_NAMES, type PrayerTimeName } from '../prayer/prayer-schemas.ts';
import { isFastingDate } from '../ramadan/ramadan-period.ts';
import type { WorshipSettings } from '../ramadan/worship-status.ts';
import type { ReminderKind, ReminderPreferences, WorshipReminderKind } from './reminder-kinds.ts';

/** iOS keeps at most this many pending notifications for an app. */
const MAX_REMINDER_COUNT = 64;
// Long enough for a single daily reminder to exceed the limit, and so to end with a renewal.
const PLANNED_DAY_COUNT = MAX_REMINDER_COUNT + 2;
export const DHIKR_DELAY_MINUTES = 20;
export const SESSION_CLOSING_LEAD_MINUTES = 10;

interface WorshipReminder {
  kind: WorshipReminderKind;
  timeMs: number;
  day: PrayerDay;
  /** The time of `day` from which `timeMs` is derived. */
  timeName: PrayerTimeName;
}

interface SessionReminder {
  kind: ReminderKind<'attendance'>;
  timeMs: number;
  session: AttendanceSession;
}

/** `timeMs` is on the phone's clock. A `renewal` asks the user to open the app, which plans further reminders. */
export type PlannedReminder = WorshipReminder | SessionReminder | { kind: 'renewal'; timeMs: number };

export interface ReminderInputs extends WorshipSettings, ReminderPreferences {
  sessions: AttendanceSession[];
  checkedInSessionIds: string[];
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
}

function listDayReminders(inputs: ReminderInputs, day: PrayerDay): WorshipReminder[] {
  function createReminder(
    kind: WorshipReminderKind,
    timeName: PrayerTimeName,
    offsetMinutes = 0,
  ): WorshipReminder {
    return { kind, day, timeName, timeMs: day.times[timeName].getTime() + offsetMinutes * MINUTE_MS };
  }

  const dailyReminders = [
    ...PRAYER_NAMES.map((name) => createReminder(name, name)),
    createReminder('morningDhikr', 'fajr', DHIKR_DELAY_MINUTES),
    createReminder('eveningDhikr', 'asr', DHIKR_DELAY_MINUTES),
  ];
  if (!isFastingDate(inputs.overrides, day.date)) return dailyReminders;
  return [
    // The iftar reminder replaces the Maghrib reminder, which has the same time.
    ...dailyReminders.filter(({ kind }) => kind !== 'maghrib' || !inputs.enabledKinds.includes('iftar')),
    createReminder('sahur', 'imsak', -inputs.sahurLeadMinutes),
    createReminder('imsak', 'imsak'),
    createReminder('iftar', 'maghrib'),
  ];
}

function listSessionReminders(inputs: ReminderInputs, session: AttendanceSession): SessionReminder[] {
  if (session.isCancelled || inputs.checkedInSessionIds.includes(session.id)) return [];
  const startsAtMs = Date.parse(session.startsAt) - inputs.clockOffsetMs;
  const endsAtMs = Date.parse(session.endsAt) - inputs.clockOffsetMs;
  const closingLeadMs = Math.min(SESSION_CLOSING_LEAD_MINUTES * MINUTE_MS, (endsAtMs - startsAtMs) / 2);
  return [
    { kind: 'sessionOpening', timeMs: startsAtMs, session },
    { kind: 'sessionClosing', timeMs: endsAtMs - closingLeadMs, session },
  ];
}

/** Returns the enabled reminders after `nowMs` in time order, at most 64. When more are due, the last is a renewal. */
export function planReminders(inputs: ReminderInputs, nowMs: number): PlannedReminder[] {
  const { location, sessions, enabledKinds } = inputs;
  if (enabledKinds.length === 0) return [];
  const isPending = ({ kind, timeMs }: WorshipReminder | SessionReminder): boolean =>
    enabledKinds.includes(kind) && timeMs > nowMs;

  const reminders: PlannedReminder[] = [];
  if (location) {
    for (const date of listConsecutiveDates(
      computeCurrentPrayerDay(location, nowMs).date,
      PLANNED_DAY_COUNT,
    )) {
      reminders.push(...listDayReminders(inputs, computePrayerDay(location, date)).filter(isPending));
      if (reminders.length > MAX_REMINDER_COUNT) break;
    }
  }
  reminders.push(...sessions.flatMap((session) => listSessionReminders(inputs, session)).filter(isPending));
  reminders.sort((first, second) => first.timeMs - second.timeMs);

  const lastReminder = reminders[MAX_REMINDER_COUNT - 1];
  if (!lastReminder || reminders.length === MAX_REMINDER_COUNT) return reminders;
  return [...reminders.slice(0, MAX_REMINDER_COUNT - 1), { kind: 'renewal', timeMs: lastReminder.timeMs }];
}
