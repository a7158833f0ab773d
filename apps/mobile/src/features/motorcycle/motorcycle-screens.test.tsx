import { act, screen } from '@testing-library/react-native';
import { fillField, pickDateTime, pressButton, renderApp } from '../../../test/render-app';
import { listRecords } from '../../sync/record-repository';
import { SERVICE_NOTE } from './motorcycle-record-kinds';

const OIL_SERVICE = {
  topicId: 'oil',
  text: 'Oil change',
  odometerKm: 10_000,
  date: '2027-01-01',
  isCompletedService: true,
};

/** Today is 11 January 2027. */
function renderWithOilService(url, overrides = {}) {
  return renderApp(url, {
    prepare: (scope) => scope.records.saveRecord(SERVICE_NOTE, 'note-1', { ...OIL_SERVICE, ...overrides }),
  });
}

async function renderAsGuest() {
  await renderApp('/sign-in', { user: null, conditions: { isOnline: false } });
  await fillField('E-mail', 'siti@campus.example');
  await fillField('Password', '12345678');
  await pressButton('Sign in');
  await pressButton('Continue without an account');
}

async function updateOdometer(text) {
  await pressButton('Update');
  await fillField('Current odometer', text);
  await pressButton('Save');
}

describe('service notes', () => {
  test('saves a completed service with a grouped odometer and an earlier date', async () => {
    const { scope } = await renderApp('/tools/motorcycle/chain');
    await pressButton('Record service');

    await fillField('Note', ' Lubricated ');
    await fillField('Odometer (optional)', '12.500');
    await pickDateTime('Date', '2027-01-09');
    await pressButton('Save');

    await screen.findByText('Note saved');
    expect(await listRecords(scope.database, SERVICE_NOTE)).toMatchObject([
      {
        data: {
          topicId: 'chain',
          text: 'Lubricated',
          odometerKm: 12_500,
          date: '2027-01-09',
          isCompletedService: true,
        },
      },
    ]);
  });

  test('rejects a text of 1,001 characters', async () => {
    await renderApp('/tools/motorcycle/oil/notes/new');

    await fillField('Note', 'a'.repeat(1001));
    await pressButton('Save');

    expect(await screen.findByText('Use at most 1,000 characters')).toBeOnTheScreen();
  });

  test('rejects a future date', async () => {
    await renderApp('/tools/motorcycle/oil/notes/new', { now: '2027-01-11T23:00:00+07:00' });

    await pickDateTime('Date', '2027-01-12');
    await pressButton('Save');

    expect(await screen.findByText('Choose today or an earlier date')).toBeOnTheScreen();
  });

  test('an edit replaces the note in the timeline', async () => {
    await renderWithOilService('/tools/motorcycle/oil', { text: 'Oil change' });
    await pressButton('Notes (1)', 'radio');

    await pressButton('Edit note');
    await fillField('Note', 'Oil and washer');
    await pressButton('Save');

    expect(await screen.findByText('Oil and washer')).toBeOnTheScreen();
    expect(screen.queryByText('Oil change')).toBeNull();
  });

  test('deleting the only note shows the empty state', async () => {
    await renderWithOilService('/tools/motorcycle/oil');
    await pressButton('Notes (1)', 'radio');

    await pressButton('Delete note');

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  });

  test('a guest can record a service', async () => {
    await renderAsGuest();
    await pressButton('Tools', 'tab');
    await pressButton(/^Motorcycle guide/);
    await pressButton('Tyres');

    await pressButton('Record service');
    await fillField('Note', 'Pressure checked');
    await pressButton('Save');

    expect(await screen.findByText('31 days left')).toBeOnTheScreen();
  });
});

describe('service status', () => {
  test.each([
    ['11,000', /Oil.*2,000\skm left.*OK/],
    ['12,900', /Oil.*100\skm left.*Due soon/],
    ['13,200', /Oil.*200\skm over.*Overdue/],
  ])('follows an odometer of %s km', async (odometerText, rowName) => {
    await renderWithOilService('/tools/motorcycle', { odometerKm: 10_000 });

    await updateOdometer(odometerText);

    expect(await screen.findByRole('button', { name: rowName })).toBeOnTheScreen();
  });

  test('an odometer below that of a note is rejected with that note', async () => {
    await renderWithOilService('/tools/motorcycle', { odometerKm: 10_000, date: '2027-01-01' });

    await updateOdometer('9999');

    expect(await screen.findByText(/^Your Oil note \(1 Jan 2027 · 10,000 km\) is higher/)).toBeOnTheScreen();
  });

  test('is updated on return to the foreground', async () => {
    const { device } = await renderWithOilService('/tools/motorcycle/oil', { date: '2026-10-11' });
    await screen.findByText('Due now');

    device.setTime('2027-01-12T07:00:00+07:00');
    await act(() => device.returnToForeground());

    expect(screen.getByText('1 day over')).toBeOnTheScreen();
  });

  test('the Tools tab counts the overdue topics', async () => {
    await renderWithOilService('/tools', { date: '2026-06-01' });

    expect(await screen.findByText('1 overdue')).toBeOnTheScreen();
  });
});

test.each(['radiator', 'radiator/notes/new', 'oil/notes/unknown'])(
  'the path %s is not found',
  async (path) => {
    await renderApp(`/tools/motorcycle/${path}`);

    expect(await screen.findByText('This page doesn’t exist')).toBeOnTheScreen();
  },
);
