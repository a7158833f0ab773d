import { AFTER_PRAYER_RECITATIONS } from './after-prayer.ts';
import { BEFORE_SLEEP_RECITATIONS } from './before-sleep.ts';
import { EVENING_RECITATIONS } from './evening.ts';
import { GENERAL_RECITATIONS } from './general.ts';
import { MORNING_AND_EVENING_RECITATIONS } from './morning-and-evening.ts';
import { MORNING_RECITATIONS } from './morning.ts';
import { QURAN_RECITATIONS } from './quran.ts';
import { RAMADAN_RECITATIONS } from './ramadan.ts';

/** Stored counts and targets refer to these keys, so a key must never be renamed. */
export const RECITATIONS = {
  ...GENERAL_RECITATIONS,
  ...QURAN_RECITATIONS,
  ...MORNING_AND_EVENING_RECITATIONS,
  ...MORNING_RECITATIONS,
  ...EVENING_RECITATIONS,
  ...AFTER_PRAYER_RECITATIONS,
  ...BEFORE_SLEEP_RECITATIONS,
  ...RAMADAN_RECITATIONS,
};

export type RecitationId = keyof typeof RECITATIONS;
