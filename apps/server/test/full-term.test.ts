import { randomUUID } from 'node:crypto';
import { readSheet } from 'read-excel-file/node';
import { expect } from 'vitest';
import { test } from './campus-fixture.ts';
import { createArea, createCheckIn, submitCheckIn } from './factories/attendance-factories.ts';
import { uploadImport } from './factories/import-factories.ts';
import { createExcuse } from './factories/term-factories.ts';
import { createAdministrator, createUser } from './factories/user-factories.ts';

const ROSTER_CSV = `NIM;Nama;Kelas;Email
0012345;Siti;TE-1A;siti@campus.example
0012346;Budi;TE-1A;budi@campus.example
0012347;Citra;TE-1A;citra@campus.example
0012348;Dewi;TE-1A;dewi@campus.example
0012349;Fajar;TE-1A;
0012350;Gita;TE-1B;
12345678901234567;Eko;TE-1B;eko@campus.example`;

const TIMETABLE_CSV = `Kode MK;Mata Kuliah;Kelas;Hari;Waktu;Ruang;Email Dosen;Toleransi
EL101;Digital Electronics;TE-1A;Selasa;08.00-09.40;Engineering Hall;hendra@campus.example;15`;

/** Sets up 16 weeks from the two files, and returns the API calls that the term needs. */
async function setUpTerm(campus) {
  async function sendRequest(user, method, path, body = undefined) {
    const response = await campus.request(user, method, path, body);
    expect(response.status, `${method} ${path}`).toBeLessThan(300);
    return response.body;
  }
  const administrator = await createAdministrator(campus);
  const lecturer = await createUser(campus, { fullName: 'Hendra Wijaya', email: 'hendra@campus.example' });
  const requestAsAdmin = (method, path, body) => sendRequest(administrator, method, `/admin${path}`, body);
  const requestAsLecturer = (method, path, body) => sendRequest(lecturer, method, `/lecturer${path}`, body);

  const { id: areaId } = await createArea(campus, { name: 'Engineering Hall' });
  const term = {
    name: 'Spring 2027',
    startDate: '2027-02-01',
    endDate: '2027-05-23',
    holidays: ['2027-03-09'],
  };
  const { id: termId } = await requestAsAdmin('POST', '/terms', term);
  await uploadImport(campus, administrator, 'roster', ROSTER_CSV);
  await uploadImport(campus, administrator, 'timetable', TIMETABLE_CSV, { termId });
  const [{ id: courseId }] = (await requestAsLecturer('GET', '/courses')).items;

  async function findSession(date) {
    const { items } = await requestAsLecturer('GET', `/courses/${courseId}/sessions`);
    return items.find((session) => session.date === date);
  }
  const findEntryId = async ({ fullName }) =>
    (await requestAsAdmin('GET', `/roster?search=${fullName}`)).items[0].id;

  return {
    async checkIn(date, students, time = '08:05') {
      campus.clock.setTime(`${date}T${time}:00+07:00`);
      const session = await findSession(date);
      return Promise.all(students.map((student) => createCheckIn(campus, student, session)));
    },
    async uploadOfflineCheckIn(student, { date, uploadedAt }) {
      campus.clock.setTime(`${uploadedAt}:00+07:00`);
      await submitCheckIn(campus, student, await findSession(date), { takenAt: `${date}T08:05:00+07:00` });
    },
    async enroll(student, fromDate) {
      const change = { rosterEntryId: await findEntryId(student), isEnrolled: true, fromDate };
      await requestAsAdmin('POST', `/courses/${courseId}/enrollments`, change);
    },
    async recordExcuse(student, kind, date) {
      const excuse = { requestId: randomUUID(), kind, note: '', startDate: date, endDate: date };
      await requestAsLecturer('POST', '/excuses', { ...excuse, rosterEntryId: await findEntryId(student) });
    },
    decideExcuse: ({ id }, status) => requestAsLecturer('POST', `/excuses/${id}/decision`, { status }),
    rejectCheckIn: ({ id }) =>
      requestAsLecturer('POST', `/checkins/${id}/reject`, { reason: 'Wrong person' }),
    undoRejection: ({ id }) => requestAsLecturer('POST', `/checkins/${id}/restore`),
    changeHours: (change) => requestAsAdmin('POST', '/hours-changes', change),
    cancelSession: async (date) =>
      requestAsLecturer('POST', `/sessions/${(await findSession(date)).id}/cancel`),
    addMakeUp: (date, startTime, endTime) =>
      requestAsLecturer('POST', '/sessions', { courseId, areaId, date, startTime, endTime }),
    exportWorkbook: () => requestAsLecturer('GET', `/courses/${courseId}/report`),
  };
}

/** Fajar and Gita never create an account. */
function createStudentAccounts(campus) {
  return Promise.all(
    ['Siti', 'Budi', 'Citra', 'Dewi', 'Eko'].map((fullName) =>
      createUser(campus, { fullName, email: `${fullName.toLowerCase()}@campus.example` }),
    ),
  );
}

async function simulateTerm(campus, course, [siti, budi, citra, dewi, eko]) {
  const requestExcuse = (student, kind, startDate, endDate = startDate) =>
    createExcuse(campus, student, { kind, startDate, endDate });

  await course.checkIn('2027-02-02', [siti, budi, dewi]);
  await course.changeHours({
    startDate: '2027-02-08',
    endDate: '2027-03-08',
    currentSlot: { startTime: '08:00', endTime: '09:40' },
    startTime: '08:00',
    endTime: '09:10',
  });
  await course.checkIn('2027-02-09', [budi, citra, dewi], '08:15');
  await course.checkIn('2027-02-09', [siti], '08:16');
  await course.enroll(eko, '2027-02-10');
  await course.checkIn('2027-02-16', [siti, citra, dewi, eko]);

  await course.decideExcuse(await requestExcuse(dewi, 'sick', '2027-02-22', '2027-03-03'), 'approved');
  await course.decideExcuse(await requestExcuse(citra, 'permitted', '2027-02-23'), 'declined');
  await course.checkIn('2027-02-23', [siti, budi, eko]);
  await course.checkIn('2027-03-02', [siti, budi, citra, eko]);
  await course.addMakeUp('2027-03-18', '08:00', '09:00');
  await course.checkIn('2027-03-16', [siti, budi, citra, dewi, eko]);
  await course.checkIn('2027-03-18', [siti, citra, dewi, eko]);

  await course.checkIn('2027-03-23', [budi, dewi, eko]);
  await course.uploadOfflineCheckIn(siti, { date: '2027-03-23', uploadedAt: '2027-03-23T18:00' });
  await course.uploadOfflineCheckIn(citra, { date: '2027-03-23', uploadedAt: '2027-03-24T09:05' });

  const [fraudulentCheckIn] = await course.checkIn('2027-03-30', [budi, siti, citra, dewi, eko]);
  await course.rejectCheckIn(fraudulentCheckIn);
  const [validCheckIn] = await course.checkIn('2027-04-06', [siti, budi, citra, eko]);
  await course.rejectCheckIn(validCheckIn);
  await course.undoRejection(validCheckIn);
  await course.recordExcuse(dewi, 'technical', '2027-04-06');

  await course.cancelSession('2027-04-13');
  await course.addMakeUp('2027-04-15', '08:00', '09:00');
  await course.checkIn('2027-04-15', [siti, budi, citra, dewi, eko]);
  await course.checkIn('2027-04-20', [siti, citra, dewi, eko]);
  await course.checkIn('2027-04-27', [siti, budi, dewi, eko]);
  await course.checkIn('2027-05-04', [siti, budi, dewi, eko]);
  await course.decideExcuse(await requestExcuse(dewi, 'permitted', '2027-05-11'), 'approved');
  await course.checkIn('2027-05-11', [siti, budi, citra, eko]);
  await course.checkIn('2027-05-18', [siti, budi, citra, eko]);
  campus.clock.setTime('2027-05-24T10:00:00+07:00');
}

// Meetings 2 to 5 last 70 minutes, 7 and 11 last 60, and the others 100.
// prettier-ignore
const EXPECTED_ROWS = [
  ['Attendance: EL101 Digital Electronics'],
  ['Class', 'TE-1A'],
  ['Term', 'Spring 2027'],
  ['Lecturers', 'Hendra Wijaya'],
  ['Minimum attendance', '75%'],
  ['Exported on', '2027-05-24'],
  [],
  [
    'Student Number', 'Full Name',
    '1 (2027-02-02)', '2 (2027-02-09)', '3 (2027-02-16)', '4 (2027-02-23)',
    '5 (2027-03-02)', '6 (2027-03-16)', '7 (2027-03-18)', '8 (2027-03-23)',
    '9 (2027-03-30)', '10 (2027-04-06)', '11 (2027-04-15)', '12 (2027-04-20)',
    '13 (2027-04-27)', '14 (2027-05-04)', '15 (2027-05-11)', '16 (2027-05-18)',
    'Present', 'Late', 'Excused', 'Absent', 'Sick', 'Permitted', 'Technical problem',
    'Absent minutes', 'Attendance (%)', 'Eligible',
  ],
  ['0012345', 'Siti',          ...'P L P P  P  P P P P P  P P P P P  P'.split(/ +/), 15, 1, 0,  0, 0, 0, 0,    0,  100, 'Yes'],
  ['0012346', 'Budi',          ...'P P A P  P  P A P A P  P A P P P  P'.split(/ +/), 12, 0, 0,  4, 0, 0, 0,  330,   75, 'Yes'],
  ['0012347', 'Citra',         ...'A P P A  P  P P A P P  P P A A P  P'.split(/ +/), 11, 0, 0,  5, 0, 0, 0,  470, 68.7, 'No'],
  ['0012348', 'Dewi',          ...'P P P ES ES P P P P ET P P P P EP A'.split(/ +/), 11, 0, 4,  1, 2, 1, 1,  100, 91.6, 'Yes'],
  ['0012349', 'Fajar',         ...'A A A A  A  A A A A A  A A A A A  A'.split(/ +/),  0, 0, 0, 16, 0, 0, 0, 1400,    0, 'No'],
  ['12345678901234567', 'Eko', ...'– – P P  P  P P P P P  P P P P P  P'.split(/ +/), 14, 0, 0,  0, 0, 0, 0,    0,  100, 'Yes'],
  [],
  ['P = Present, L = Late, A = Absent, ES = Sick, EP = Permitted, ET = Technical problem, – = Not enrolled'],
];

test('the workbook of a 16-week term has the expected values', async ({ campus }) => {
  const students = await createStudentAccounts(campus);
  const course = await setUpTerm(campus);
  await simulateTerm(campus, course, students);

  const rows = await readSheet(await course.exportWorkbook());

  expect(rows.map((cells) => cells.filter((cell) => cell !== null))).toEqual(EXPECTED_ROWS);
});
