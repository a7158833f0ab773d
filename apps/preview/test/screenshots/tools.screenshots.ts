import { seedDemoMotorcycle } from '../../../server/dev/demo/demo-motorcycle.ts';
import { createUser } from '../../../server/test/factories/user-factories.ts';
import { pressCalculatorKeys } from '../support/calculator-driver.ts';
import { test } from '../support/fixtures.ts';

function scrollToText(phone, text) {
  return phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function selectColors(phone, colors) {
  for (const color of colors)
    await phone.pressButton(new RegExp(`^${phone.t(`resistor:colors.${color}`)},`), 'radio');
}

test('tools: resistor', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(await createUser(campus), '/tools/resistor');

  await selectColors(phone, ['black']);
  await captureScreen('resistor-black-first-band', t('resistor:blackFirstBand.title'));
  await selectColors(phone, ['yellow', 'violet']);
  await captureScreen('resistor', t('resistor:roles.multiplier'));
  await phone.pressButton(t('resistor:value.open'));
  await selectColors(phone, ['none']);
  await captureScreen('resistor-value-empty', t('resistor:value.label'));
  await phone.fillField(t('resistor:value.label'), '4k72');
  await captureScreen('resistor-value-inexact', t('resistor:value.switchBandCount', { bandCount: 5 }));
  await phone.fillField(t('resistor:value.label'), '470m');
  await captureScreen('resistor-value-error', t('resistor:value.errors.ambiguous_prefix'));
  await phone.pressButton(t('resistor:value.close'));
  await phone.pressButton(t('resistor:bandCountOption', { bandCount: 6 }), 'radio');
  await selectColors(phone, ['grey', 'white', 'orange', 'green', 'grey', 'brown']);
  await captureScreen('resistor-six-bands', /100\sppm\/K/);
});

test('tools: calculator', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(await createUser(campus), '/tools/calculator');

  await phone.pressButton(t('calculator:history.title'));
  await captureScreen('calculator-history-empty', t('calculator:history.empty.title'));
  await phone.pressButton(t('close'));
  await pressCalculatorKeys(phone, '4500*3-10%');
  await captureScreen('calculator', /^12.150$/);
  await pressCalculatorKeys(phone, '=/7=');
  await captureScreen('calculator-result', /^1.735.71428571$/);
  await pressCalculatorKeys(phone, '*8888888888888888');
  await captureScreen('calculator-long', t('calculator:errors.too_many_digits', { limit: 15 }));
  await pressCalculatorKeys(phone, '=');
  await captureScreen('calculator-exponent', /E18$/);
  await pressCalculatorKeys(phone, 'C4.5/0=');
  await captureScreen('calculator-error', t('calculator:errors.division_by_zero'));
  await phone.pressButton(t('calculator:history.title'));
  await captureScreen('calculator-history', t('calculator:history.hint'));
});

test('tools: motorcycle guide without notes', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(await createUser(campus), '/tools/motorcycle');

  await captureScreen('motorcycle-empty', t('motorcycle:odometer.empty'));
  await phone.pressButton(t('motorcycle:topics.cvt_belt.title'));
  await captureScreen('motorcycle-topic-empty', t('motorcycle:schedule.empty'));
  await scrollToText(phone, t('motorcycle:guide.warningSigns'));
  await captureScreen('motorcycle-guide-signs', t('motorcycle:guide.tools'));
  await scrollToText(phone, t('motorcycle:guide.workshop'));
  await captureScreen('motorcycle-guide-steps', t('motorcycle:guide.workshop'));
  await phone.pressButton(t('motorcycle:sections.notes', { noteCount: 0 }), 'radio');
  await captureScreen('motorcycle-notes-empty', t('motorcycle:notes.empty.title'));
  await phone.pressButton(t('motorcycle:notes.recordService'));
  await phone.fillField(t('motorcycle:notes.odometer'), '12.5');
  await phone.pressButton(t('save'));
  await captureScreen('motorcycle-note-errors', t('validation.integer'));
});

test('tools: motorcycle guide with notes', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  const student = await createUser(campus);
  await seedDemoMotorcycle(campus.context, student.id);
  await phone.launchApp(student, '/tools');

  await captureScreen('tools', t('motorcycle:statusCount.overdue', { topicCount: 1 }));
  await phone.pressRow(t('motorcycle:title'));
  await captureScreen('motorcycle', t('motorcycle:odometer.update'));
  await scrollToText(phone, t('motorcycle:topicList'));
  await captureScreen('motorcycle-topics', t('motorcycle:status.due_soon'));
  await phone.pressButton(t('motorcycle:topics.oil.title'));
  await phone.pressButton(t('motorcycle:sections.notes', { noteCount: 3 }), 'radio');
  await captureScreen('motorcycle-notes', t('motorcycle:schedule.lastService'));
  await phone.pressButton(t('motorcycle:notes.edit'));
  await captureScreen('motorcycle-note', t('motorcycle:notes.odometerHint'));
  await phone.restartApp('/tools/motorcycle/gear_oil');
  await captureScreen('motorcycle-topic-overdue', t('motorcycle:status.overdue'));
  await phone.restartApp('/tools/motorcycle');
  await phone.pressButton(t('motorcycle:odometer.update'));
  await captureScreen('motorcycle-odometer', t('motorcycle:odometer.hint'));
  await phone.fillField(t('motorcycle:odometer.current'), '1900');
  await phone.pressButton(t('save'));
  await captureScreen('motorcycle-odometer-error', /18.200\skm/);
});
