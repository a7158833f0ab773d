import { describe, expect, test } from 'vitest';
import { createTemplate } from './import-template.ts';
import { parseRosterRows } from './roster/roster-rows.ts';
import { readTable } from './table/read-table.ts';
import { parseTimetableRows } from './timetable/timetable-rows.ts';

async function parseTemplate(kind, options, parseKindRows) {
  const problems = { errors: [], warnings: [] };
  return parseKindRows(await readTable(await createTemplate(kind, options), kind, problems), problems);
}

describe.each([
  { format: 'xlsx', language: 'en' },
  { format: 'csv', language: 'id' },
])('a $format template in $language', (options) => {
  test('has a valid roster row', async () => {
    expect(await parseTemplate('roster', options, parseRosterRows)).toMatchObject([
      { studentNumber: '0012345', fullName: 'Siti Aminah', classGroup: 'TE-1A', email: 'siti@example.com' },
    ]);
  });

  test('has a valid timetable row', async () => {
    expect(await parseTemplate('timetable', options, parseTimetableRows)).toMatchObject([
      {
        weekday: 1,
        startTime: '08:00',
        endTime: '09:40',
        lecturerEmails: ['budi@example.com'],
        lateAfterMinutes: 15,
      },
    ]);
  });
});

test('writes the headings in the requested language', async () => {
  const template = await createTemplate('roster', { format: 'csv', language: 'id' });

  expect(template.toString()).toMatch(/^\uFEFFNIM,Nama,Kelas,Email\r\n/);
});
