import { DAILY_TARGET_ID } from '@campus/domain';
import { screen } from 'expo-router/testing-library';
import { fillField, pressButton, renderApp } from '../../../test/render-app';
import { saveDailyTotals } from '../../../test/tasbih-helpers';
import { DHIKR_TARGET } from './target-repository';

function renderWithTotals(totalsByDate) {
  return renderApp('/worship/target', {
    now: '2027-01-11T08:10',
    prepare: (scope) => saveDailyTotals(scope, totalsByDate),
  });
}

function renderWithTarget(targetId) {
  return renderApp('/worship/target', {
    prepare: (scope) => scope.records.saveRecord(DHIKR_TARGET, targetId, { count: 33 }),
  });
}

test.each([
  ['0', 'Enter 1 or more'],
  ['100001', 'Enter 100,000 or less'],
  ['3.5', 'Enter a whole number'],
])('refuses a daily target of %s', async (text, expectedMessage) => {
  await renderApp('/worship/target');
  await pressButton('Set daily target');

  await fillField('Recitations a day', text);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the daily target can be cleared', async () => {
  await renderWithTarget(DAILY_TARGET_ID);
  await pressButton('Change daily target');

  await pressButton('Clear target');

  expect(await screen.findByText('No target yet')).toBeOnTheScreen();
});

test('a new dhikr target shows today’s count of that dhikr', async () => {
  await renderWithTotals({ '2027-01-11': 40 });
  await pressButton('Add');
  await pressButton(/^Dhikr: /);
  await pressButton('Tahlil', 'radio');

  await pressButton('100');
  await pressButton('Save');

  expect(await screen.findByText('40 of 100 today')).toBeOnTheScreen();
});

test('a dhikr target can be cleared', async () => {
  await renderWithTarget('tahlil');
  await pressButton(/Tahlil/);

  await pressButton('Clear target');

  expect(await screen.findByText('Give a dhikr its own target')).toBeOnTheScreen();
});

test('the chart has the totals of the last seven days', async () => {
  await renderWithTotals({ '2027-01-05': 99, '2027-01-11': 33 });

  expect(
    await screen.findByLabelText('Tue: 99, Wed: 0, Thu: 0, Fri: 0, Sat: 0, Sun: 0, Mon: 33'),
  ).toBeOnTheScreen();
});

test('shows the current streak', async () => {
  await renderWithTotals({ '2027-01-09': 1, '2027-01-10': 1 });

  expect(await screen.findByText('2-day streak')).toBeOnTheScreen();
});
