import { expect, test } from 'vitest';
import { parseTime, parseWeekday, splitTimeRange } from './schedule-text.ts';

test.each([
  ['Monday', 1],
  ['SENIN', 1],
  ['Tue.', 2],
  ["Jum'at", 5],
  ['Jum’at', 5],
  ['Ahad', 7],
  ['Senin, Rabu', null],
  ['1', null],
])('parses the weekday %s as %s', (text, expectedWeekday) => {
  expect(parseWeekday(text)).toBe(expectedWeekday);
});

test.each([
  ['08:00', '08:00'],
  ['08.00', '08:00'],
  ['8:00:00', '08:00'],
  ['13.30 WIB', '13:30'],
  ['1:30 PM', '13:30'],
  ['12:10 p.m.', '12:10'],
  ['24:00', null],
  ['08:60', null],
  ['9.5', null],
  ['3', null],
])('parses the time %s as %s', (text, expectedTime) => {
  expect(parseTime(text)).toBe(expectedTime);
});

test.each(['08.00-09.40', '08.00 – 09.40', '08.00 s/d 09.40', '08.00 s.d. 09.40'])(
  'splits the range %s',
  (text) => {
    expect(splitTimeRange(text)).toEqual({ startTime: '08.00', endTime: '09.40' });
  },
);

test.each(['1:00-2:40 PM', '08.00-09.40-10.30'])('finds no start time in the ambiguous range %s', (text) => {
  expect(parseTime(splitTimeRange(text).startTime)).toBeNull();
});
