import { PRAYER_NAMES } from '../prayer/prayer-schemas.ts';

export const REMINDER_GROUPS = ['prayer', 'ramadan', 'dhikr', 'attendance'] as const;
export type ReminderGroup = (typeof REMINDER_GROUPS)[number];

export const REMINDER_KINDS_BY_GROUP = {
  prayer: PRAYER_NAMES,
  ramadan: ['sahur', 'imsak', 'iftar'],
  dhikr: ['morningDhikr', 'eveningDhikr'],
  attendance: ['sessionOpening', 'sessionClosing'],
} as const;

export type ReminderKind<Group extends ReminderGroup = ReminderGroup> =
  (typeof REMINDER_KINDS_BY_GROUP)[Group][number];
export type WorshipReminderKind = ReminderKind<'prayer' | 'ramadan' | 'dhikr'>;

export interface ReminderPreferences {
  enabledKinds: ReminderKind[];
  /** The time from the sahur reminder to imsak. */
  sahurLeadMinutes: number;
}
