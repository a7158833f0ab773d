import { toKeyword } from '../table/sheet.ts';

const WEEKDAY_KEYWORDS = [
  ['monday', 'mon', 'senin', 'sen'],
  ['tuesday', 'tue', 'tues', 'selasa', 'sel'],
  ['wednesday', 'wed', 'rabu', 'rab'],
  ['thursday', 'thu', 'thur', 'thurs', 'kamis', 'kam'],
  ['friday', 'fri', 'jumat', 'jum'],
  ['saturday', 'sat', 'sabtu', 'sab'],
  ['sunday', 'sun', 'minggu', 'min', 'ahad'],
];

// Minutes are required: "3" can be the third period, and "9.5" can be 09:30 or 09:50.
const TIME_PATTERN = /^(\d\d?)[:.,]([0-5]\d)(?:[:.]00)? ?(?:([ap])\.?m\.?)? ?(?:wib|wita|wit)?$/;
const RANGE_SEPARATOR_PATTERN = / ?(?:[-–—−]+|s[/.]?d\.?|sampai|to) ?/i;

/** Returns 1 for Monday to 7 for Sunday, or null. */
export function parseWeekday(text: string): number | null {
  const keyword = toKeyword(text);
  const index = WEEKDAY_KEYWORDS.findIndex((keywords) => keywords.includes(keyword));
  return index === -1 ? null : index + 1;
}

/** Returns HH:mm, or null. */
export function parseTime(text: string): string | null {
  const [, hourText, minuteText, meridiem] = TIME_PATTERN.exec(text.toLowerCase()) ?? [];
  if (!hourText) return null;
  let hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23)) return null;
  if (meridiem) hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

/** Splits text such as "08.00-09.40". Text that is not an unambiguous range is returned as both times. */
export function splitTimeRange(text: string): { startTime: string; endTime: string } {
  const [startTime = '', endTime = '', ...extraParts] = text.split(RANGE_SEPARATOR_PATTERN);
  // In "1:00-2:40 PM", the start would be read as 01:00.
  const isAmbiguous = /p\.?m/i.test(endTime) && !/[ap]\.?m/i.test(startTime);
  return isAmbiguous || extraParts.length > 0 ? { startTime: text, endTime: text } : { startTime, endTime };
}
