import { listConsecutiveDates } from '@campus/domain';
import { seedDemoPrayerSettings } from '../../../server/dev/demo/demo-prayer-settings.ts';
import { saveDemoRecords } from '../../../server/dev/demo/demo-records.ts';
import { saveAnnouncement } from '../../../server/src/features/prayer-settings/prayer-settings-service.ts';
import { createAdministrator, createUser } from '../../../server/test/factories/user-factories.ts';
import { test } from '../support/fixtures.ts';

/** Opens `path` at `dateTime` in Bandung, as a student who has logged `loggedDayCount` days from the eve of Ramadan. */
async function launchAt({ campus, phone }, dateTime, path, loggedDayCount = 0) {
  campus.clock.setTime(`${dateTime}:00+07:00`);
  await seedDemoPrayerSettings(campus.context);
  const student = await createUser(campus);
  const records = listConsecutiveDates('2027-02-07', loggedDayCount).map((id, index) => ({
    id,
    data: {
      fast: [6, 7, 8].includes(index) ? 'missed' : 'fasted',
      madeUpOn: null,
      hasPrayedTarawih: index % 4 !== 3,
      juzCount: (index % 3) * 0.75,
    },
  }));
  if (records.length > 0) await saveDemoRecords(campus.context, student.id, 'ramadan_day', records);
  await phone.launchApp(student, path);
}

function scrollToText(phone, text) {
  return phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('prayer: times and timetable', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await launchAt({ campus, phone }, '2027-01-11T09:40', '/worship');
  await captureScreen('prayer-day', t('ramadan:overview.countdown', { dayCount: 28 }));
  await phone.setTime('2027-01-11T21:00:00+07:00');
  await captureScreen('prayer-night', t('prayer:tomorrowTimes'));
  await phone.pressButton(t('prayer:timetable.title'));
  await captureScreen('prayer-timetable', t('prayer:timetable.ranges.month'));
  await phone.pressButton(t('prayer:timetable.ranges.ramadan'), 'radio');
  await captureScreen('prayer-timetable-ramadan', t('prayer:timetable.ranges.month'));
  await phone.restartApp('/worship/ramadan');
  await captureScreen('ramadan-log-upcoming', t('ramadan:countdown.label'));
  await phone.pressRow(t('ramadan:makeUp.title'));
  await captureScreen('ramadan-make-up-empty', t('ramadan:makeUp.empty'));
});

test('prayer: location', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(await createUser(campus), '/worship', { isOnline: false });
  await captureScreen('prayer-not-downloaded', t('prayer:noLocation.notDownloaded'));
  await phone.setConditions({ isOnline: true });
  await captureScreen('prayer-no-location', t('prayer:noLocation.notSet'));
  await phone.pressButton(t('prayer:noLocation.action'));
  await phone.fillField(t('prayer:form.position'), '-7.9824, 112.6297');
  await captureScreen('prayer-location', t('prayer:location.title'));
  await phone.pressButton(t('save'));
  await scrollToText(phone, t('prayer:form.adjustments'));
  await captureScreen('prayer-location-table', t('prayer:form.tableRule'));
});

test('prayer: administration', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(await createAdministrator(campus), '/admin/prayer');
  await captureScreen('prayer-admin-empty', t('prayer:admin.noLocation'));
  await seedDemoPrayerSettings(campus.context);
  await saveAnnouncement(campus.context, { hijriYear: 1448, firstDay: '2027-02-09', lastDay: null });
  await phone.restartApp('/admin/prayer');
  await captureScreen('prayer-admin', t('prayer:admin.todayTimes'));
  await phone.pressButton(t('ramadan:dates.announced.action'));
  await captureScreen('prayer-admin-dates', t('ramadan:dates.announced.hint'));
});

test('ramadan: first days', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await saveAnnouncement(campus.context, { hijriYear: 1448, firstDay: '2027-02-08', lastDay: null });
  await launchAt({ campus, phone }, '2027-02-07T16:00', '/worship');
  await captureScreen('ramadan-eve', t('ramadan:overview.startsTonight'));
  await phone.setTime('2027-02-07T20:00:00+07:00');
  await captureScreen('ramadan-first-night', t('ramadan:overview.night', { day: 1 }));
  await phone.setTime('2027-02-08T15:00:00+07:00');
  await captureScreen('ramadan-fasting', t('ramadan:overview.day', { day: 1 }));
  await phone.setTime('2027-02-08T18:25:00+07:00');
  await captureScreen('ramadan-iftar', t('ramadan:iftarNow'));
});

test('ramadan: log, last ten nights and Eid', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await launchAt({ campus, phone }, '2027-03-01T21:00', '/worship', 23);
  await captureScreen('ramadan-last-ten', t('ramadan:lastTen.title'));
  await phone.pressRow(t('ramadan:overview.night', { day: 23 }));
  await captureScreen('ramadan-log', t('ramadan:logToday'));
  await scrollToText(phone, t('ramadan:dates.personal.action'));
  await captureScreen('ramadan-log-dates', t('ramadan:logToday'));
  await phone.pressButton(t('ramadan:logToday'));
  await captureScreen('ramadan-log-day', t('ramadan:entry.addJuz'));
  await phone.setTime('2027-03-09T07:00:00+07:00');
  await phone.restartApp('/worship');
  await captureScreen('ramadan-eid', t('ramadan:eid.title'));
  await phone.setTime('2027-04-12T19:00:00+07:00');
  await phone.pressRow(t('ramadan:makeUp.title'));
  await phone.pressButton(/^6 Ramadan/, 'checkbox');
  await captureScreen('ramadan-make-up', '1/3');
});

test('reminders', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await launchAt({ campus, phone }, '2027-01-11T09:40', '/worship/reminders');
  await phone.pressButton(new RegExp(`^${t('prayer:times.fajr')}`), 'switch');
  await captureScreen('reminders', t('reminders:groups.prayer'));
  await phone.setConditions({ notificationAccess: 'denied' });
  await phone.returnToForeground();
  await captureScreen('reminders-denied', t('reminders:denied.title'));
  await phone.setConditions({ notificationAccess: 'granted' });
  await phone.pressButton(/^Sahur/, 'switch');
  await scrollToText(phone, t('reminders:groups.dhikr'));
  await captureScreen('reminders-ramadan', t('reminders:sahurLead.title'));
});

test.describe('in another time zone', () => {
  test.use({ timezoneId: 'Asia/Makassar' });

  test('prayer: away from campus', async ({ campus, phone, captureScreen }) => {
    const { t } = phone;
    await launchAt({ campus, phone }, '2027-02-10T05:00', '/worship');
    await captureScreen('prayer-away', `${t('prayer:campus')} · UTC+7`);
    await phone.pressRow('UTC+7');
    await phone.fillField(t('prayer:form.position'), '-5.13, 119.42');
    await phone.pressButton(new RegExp(t('prayer:tables.lowland')), 'radio');
    await phone.pressButton(t('save'));
    await phone.pressRow(t('prayer:chosenLocation'));
    await captureScreen('prayer-location-chosen', t('prayer:location.useCampus'));
  });
});
