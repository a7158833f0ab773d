import { seedDemoPrayerSettings } from '../../../server/dev/demo/demo-prayer-settings.ts';
import { createSession } from '../../../server/test/factories/attendance-factories.ts';
import { createAdministrator, createUser } from '../../../server/test/factories/user-factories.ts';
import { expect, test } from '../support/fixtures.ts';

async function launchInBandung(campus, phone, path, conditions = {}) {
  await seedDemoPrayerSettings(campus.context);
  await phone.launchApp(await createUser(campus), path, conditions);
}

async function chooseJakarta(phone) {
  await phone.pressButton('Campus. Change location');
  await phone.fillField('Position', '-6.170089, 106.83105');
  await phone.pressButton(/Lowland table/, 'radio');
  await phone.pressButton('Save');
}

async function getCampusSettings(campus) {
  return (await campus.request(await createUser(campus), 'GET', '/prayer-settings')).body;
}

test('an administrator sets the campus location by its Maghrib time', async ({ campus, phone }) => {
  await phone.launchApp(await createAdministrator(campus), '/admin/prayer');
  await phone.pressButton('Set the campus location');

  await phone.fillField('Position', '-6.8915, 107.6107');
  await phone.pressButton('18:21 Highland table', 'radio');
  await phone.pressButton('Isha 1 minute later');
  await phone.pressButton('Save');

  await expect(phone.getText('Today on campus')).toBeVisible();
  expect((await getCampusSettings(campus)).location).toMatchObject({
    lat: -6.8915,
    isHighland: true,
    adjustments: { isha: 1 },
  });
});

test('a new position cannot be saved until its table is chosen', async ({ campus, phone }) => {
  await seedDemoPrayerSettings(campus.context);
  await phone.launchApp(await createAdministrator(campus), '/admin/prayer/location');

  await phone.fillField('Position', '-6.17, 106.83');
  await phone.pressButton('Save');

  await expect(phone.getText('Choose the Maghrib time that matches the official timetable.')).toBeVisible();
});

test('an administrator announces the first day alone', async ({ campus, phone }) => {
  await phone.launchApp(await createAdministrator(campus), '/admin/prayer');

  await phone.pressButton('Enter the announced dates');
  await phone.selectOption('First fast', 'Tuesday, 9 February');
  await phone.pressButton('Save');

  await expect(phone.getText('Announced')).toBeVisible();
  expect((await getCampusSettings(campus)).announcements).toEqual([
    { hijriYear: 1448, firstDay: '2027-02-09', lastDay: null },
  ]);
});

test('a student’s own first day changes the countdown', async ({ campus, phone }) => {
  await launchInBandung(campus, phone, '/worship');
  await phone.pressRow('Ramadan in 28 days');

  await phone.pressButton('Set my own dates');
  await phone.selectOption('First fast', 'Sunday, 7 February');
  await phone.pressButton('Save');
  await phone.pressButton('Back');

  await expect(phone.getText('Ramadan in 27 days')).toBeVisible();
});

test('the timetable opens after an offline restart', async ({ campus, phone }) => {
  await launchInBandung(campus, phone, '/worship');
  await expect(phone.getText('Dhuhr in')).toBeVisible();
  await phone.setConditions({ isOnline: false });

  await phone.restartApp('/worship');
  await phone.pressButton('Timetable');

  await expect(phone.page.getByLabel(/^Today, 11 Jan.*Maghrib 18:21/)).toBeInViewport();
});

test('a chosen location replaces the campus’s times', async ({ campus, phone }) => {
  campus.clock.setTime('2027-02-08T08:00:00+07:00');
  await launchInBandung(campus, phone, '/worship');

  await chooseJakarta(phone);

  await expect(phone.page.getByLabel('Dhuhr 12:10')).toBeVisible();
});

test('a student returns to the campus’s times', async ({ campus, phone }) => {
  await launchInBandung(campus, phone, '/worship');
  await chooseJakarta(phone);

  await phone.pressButton('My location. Change location');
  await phone.pressButton('Use the campus’s times');

  await expect(phone.getControl('Campus. Change location')).toBeVisible();
});

test('today’s entry counts toward the month’s totals', async ({ campus, phone }) => {
  campus.clock.setTime('2027-02-10T21:00:00+07:00');
  await launchInBandung(campus, phone, '/worship');
  await phone.pressRow('Ramadan log');

  await phone.pressButton('Log today');
  await phone.pressButton('Fasted', 'radio');
  await phone.pressButton(/^Tarawih/, 'switch');
  await phone.pressButton('Add a whole juz');
  await phone.pressButton('Add a quarter juz');
  await phone.pressButton('Done');
  await phone.pressButton('Back');

  await expect(phone.getText('1 fasted · 1 tarawih · 1¼ juz')).toBeVisible();
});

test('a past day marked as missed can be ticked off as made up', async ({ campus, phone }) => {
  campus.clock.setTime('2027-08-02T08:00:00+07:00');
  await launchInBandung(campus, phone, '/worship/ramadan');
  await phone.pressButton(/^3 Ramadan/);
  await phone.pressButton(/^Didn’t fast/, 'radio');
  await phone.pressButton('Done');
  await phone.pressRow('1 day left');

  await phone.pressButton(/^3 Ramadan 1448/, 'checkbox');

  await expect(phone.getControl('1 of 1 made up', 'img')).toBeVisible();
});

test('a check-in made offline cancels the closing reminder', async ({ campus, phone }) => {
  const listScheduledTitles = () =>
    phone.page.evaluate(() =>
      window.preview.hardware.conditions.getState().scheduledNotifications.map(({ title }) => title),
    );
  await createSession(campus);
  await launchInBandung(campus, phone, '/worship/reminders');
  await phone.pressButton(/^Session closes soon/, 'switch');
  await phone.pressButton('Back');
  await expect.poll(listScheduledTitles).toEqual(['You haven’t checked in: Engineering Hall']);
  await phone.setConditions({ isOnline: false });

  await phone.pressButton('Check in');
  await phone.pressButton('Submit check-in');

  await expect.poll(listScheduledTitles).toEqual([]);
});

test('a tap that launches the app opens the session’s check-in', async ({ campus, phone }) => {
  const session = await createSession(campus);

  await launchInBandung(campus, phone, '/', { tappedNotificationUrl: `/check-in/${session.id}` });

  await expect(phone.getControl('Submit check-in')).toBeVisible();
});

test.describe('control panel', () => {
  test.use({ viewport: { width: 1100, height: 900 } });

  test('sets the date', async ({ campus, phone, page }) => {
    await launchInBandung(campus, phone, '/worship');
    await expect(page.frameLocator('iframe').getByText('Dhuhr in')).toBeVisible();

    await page.getByLabel('Date and time').fill('2027-02-08T18:30');

    await expect(page.frameLocator('iframe').getByText('Time for iftar')).toBeVisible();
  });

  test('taps a dhikr reminder, which opens its collection', async ({ campus, phone, page }) => {
    await launchInBandung(campus, phone, '/worship/reminders');
    await page
      .frameLocator('iframe')
      .getByRole('switch', { name: /^Evening dhikr/ })
      .click();

    await phone.pressButton(/^Tap “Evening dhikr”/);

    await expect(page.frameLocator('iframe').getByRole('heading', { name: /^Evening/ })).toBeVisible();
  });
});
