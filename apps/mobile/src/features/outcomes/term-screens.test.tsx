import { screen } from '@testing-library/react-native';
import { buildPage, buildSession, buildUser } from '../../../test/factories';
import { pressButton, renderApp } from '../../../test/render-app';

const createId = () => crypto.randomUUID();

function buildCourse(outcomes) {
  const meetings = outcomes.map((outcome) => ({
    sessionId: createId(),
    date: '2027-01-05',
    durationMinutes: 100,
    outcome,
    excuseKind: null,
  }));
  return {
    id: createId(),
    termId: createId(),
    termName: 'Semester 1',
    termStartDate: '2027-01-04',
    code: 'EL101',
    name: 'Digital Electronics',
    classGroup: 'TE-1A',
    minimumPercent: 75,
    lecturers: [],
    meetings,
  };
}

test.each([
  [['present', null, null, null], '1 more absence allowed'],
  [['absent', null, null, null], 'No more absences allowed'],
  [['absent', 'absent', null, null], 'The minimum is out of reach'],
  [['present', 'late', 'present', 'absent'], 'Minimum reached'],
  [[null, null], 'No meetings counted yet'],
])('a course with the outcomes %j shows "%s"', async (outcomes, expectedText) => {
  const course = buildCourse(outcomes);

  await renderApp(`/courses/${course.id}`, { routes: { 'GET /courses': buildPage([course]) } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an unlinked student sees that confirmation is pending', async () => {
  await renderApp('/', { user: buildUser({ rosterLink: 'pending' }) });

  expect(await screen.findByText('Confirmation pending')).toBeOnTheScreen();
});

test('a failed check-in leads to a technical excuse for its session', async () => {
  const session = buildSession({
    courseId: createId(),
    courseName: 'Digital Electronics',
    date: '2027-01-11',
  });
  await renderApp(`/check-in/${session.id}`, {
    sessions: [session],
    conditions: { locationAccess: 'disabled' },
  });

  await pressButton('Can’t check in? Request an excuse');

  expect(await screen.findByText('Digital Electronics · Mon, 11 Jan')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Technical' })).toBeChecked();
});

describe('confirming accounts', () => {
  function renderRequests(overridesList) {
    const request = {
      rosterEntryId: createId(),
      studentNumber: '007',
      rosterName: 'Siti',
      accountName: 'SITI',
      email: 'siti@campus.example',
      isEmailVerified: true,
    };
    const requests = overridesList.map((overrides) => ({ ...request, userId: createId(), ...overrides }));
    return renderApp('/admin/links/confirm', {
      user: buildUser({ isLecturer: true }),
      routes: { 'GET /lecturer/link-requests': buildPage(requests) },
    });
  }

  test.each([
    [[{}], 'Confirm 1 account'],
    [[{ accountName: 'Budi' }], 'Confirm 0 accounts'],
    [[{ isEmailVerified: false }], 'Confirm 0 accounts'],
    [[{}, {}], 'Confirm 0 accounts'],
  ])('requests %j for one roster entry start with "%s"', async (overridesList, label) => {
    await renderRequests(overridesList);

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  test('choosing one of two accounts for a number clears the other', async () => {
    await renderRequests([{ email: 'first@campus.example' }, { email: 'second@campus.example' }]);

    await pressButton(/first@/, 'checkbox');
    await pressButton(/second@/, 'checkbox');

    expect(screen.getByRole('checkbox', { name: /first@/ })).not.toBeChecked();
  });
});
