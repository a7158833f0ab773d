import { seedDemoDhikr } from '../../../server/dev/demo/demo-dhikr.ts';
import { createUser } from '../../../server/test/factories/user-factories.ts';
import { test } from '../support/fixtures.ts';
import { tapTasbih } from '../support/tap-tasbih.ts';

async function createDemoStudent(campus) {
  const student = await createUser(campus);
  await seedDemoDhikr(campus.context, student.id);
  return student;
}

const scrollToText = (phone, text) => phone.getText(text).evaluate((element) => element.scrollIntoView());

test('dhikr: first use', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(await createUser(campus), '/worship');

  await scrollToText(phone, t('dhikr:overview.tasbih'));
  await captureScreen('dhikr-overview-empty', t('targets:noStreak'));
  await phone.pressRow('Subhanallah');
  await captureScreen('tasbih-empty', t('tasbih:tapHint'));
  await phone.pressButton(t('back'));
  await phone.pressButton(t('targets:title'));
  await captureScreen('target-empty', t('targets:week.total'));
  await phone.pressButton(t('add'));
  await phone.fillField(t('targets:form.count'), '100001');
  await phone.pressButton(t('save'));
  await captureScreen('target-errors', t('validation.required'));
});

test('dhikr: tasbih and targets', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(await createDemoStudent(campus), '/worship');

  await phone.pressButton(t('targets:title'));
  await captureScreen('target', t('targets:streak', { value: 4 }));
  await phone.pressButton(t('targets:daily.change'));
  await captureScreen('target-sheet', t('targets:form.clear'));
  await phone.pressButton(t('close'));
  await phone.pressButton(t('back'));
  await phone.pressRow('Subhanallah');
  await tapTasbih(phone, 21);
  await captureScreen('tasbih', '21');
  await phone.restartApp('/worship/tasbih/perfect-words');
  await tapTasbih(phone, 4);
  await captureScreen('tasbih-second-round', t('tasbih:round', { value: 2 }));
});

test('dhikr: a reached target and a failed write', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(await createDemoStudent(campus), '/worship/tasbih/istighfar');
  await phone.getText(t('tasbih:dhikrTotal')).waitFor();

  await tapTasbih(phone, 60);
  await captureScreen('tasbih-target-reached', t('tasbih:dhikrTargetReached'));
  await phone.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
  });
  await tapTasbih(phone, 1);
  await captureScreen('tasbih-save-failed', t('tasbih:saveFailed'));
});

test('dhikr: collections', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(await createDemoStudent(campus), '/worship/collections/ramadan');

  await phone.pressButton(t('dhikr:recite.unstarted'));
  await tapTasbih(phone, 6);
  await captureScreen('tasbih-collection-complete', t('tasbih:completion.title'));
  await phone.pressButton(t('done'));
  await captureScreen('dhikr-collection-complete', t('dhikr:recite.complete'));
  await phone.restartApp('/worship');
  await phone.pressRow(t('dhikr:collections.morning.occasion'));
  await captureScreen('dhikr-collection', t('dhikr:recite.unstarted'));
  await phone.pressButton(t('dhikr:recite.unstarted'));
  await tapTasbih(phone, 5);
  await captureScreen('tasbih-collection', t('tasbih:ofTotal', { total: 3 }));
  await phone.pressButton(t('back'));
  await phone.pressButton(t('back'));
  await scrollToText(phone, t('dhikr:overview.tasbih'));
  await captureScreen('dhikr-overview', t('dhikr:overview.tasbih'));
  await scrollToText(phone, t('dhikr:overview.listHint'));
  await captureScreen('dhikr-overview-collections', t('done'));
});

test('dhikr: a step for some prayers only', async ({ campus, phone, captureScreen }) => {
  await phone.launchApp(await createUser(campus), '/worship/collections/after-prayer/recite');

  await tapTasbih(phone, 111);
  await captureScreen('tasbih-collection-restricted', phone.t('tasbih:finish'));
});

test('dhikr: list and form', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(await createDemoStudent(campus), '/worship/dhikr');

  await captureScreen('dhikr-list', 'Before studying');
  await phone.pressButton(t('dhikr:list.edit', { title: 'Before studying' }));
  await captureScreen('dhikr-edit', t('dhikr:form.editTitle'));
  await phone.pressButton(t('dhikr:deletion.action'));
  await captureScreen('dhikr-deletion', t('dhikr:deletion.message'));
  await phone.answerDialog(t('cancel'));
  await phone.pressButton(t('back'));
  await phone.fillField(t('dhikr:list.search'), 'xyz');
  await captureScreen('dhikr-list-no-matches', t('dhikr:list.empty.title'));
  await phone.pressButton(t('dhikr:list.add'));
  await phone.pressButton(t('save'));
  await captureScreen('dhikr-new-errors', t('validation.required'));
});

test('dhikr: the longest recitation at the largest size', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  const citation = 'Al-Baqarah 2:285–286';
  await phone.launchApp(await createDemoStudent(campus), '/worship/dhikr');

  await phone.fillField(t('dhikr:list.search'), '2:285');
  await phone.pressRow(citation);
  await phone.pressButton(t('dhikr:reading.title'));
  for (let index = 0; index < 5; index++) await phone.pressButton(t('dhikr:reading.larger'));
  await captureScreen('dhikr-reading-settings', '48');
  await phone.pressButton(t('close'));
  await captureScreen('tasbih-longest', citation);
  await scrollToText(phone, citation);
  await captureScreen('tasbih-longest-end', citation);
  await phone.pressButton(t('back'));
  await captureScreen('dhikr-list-longest', citation);
});
