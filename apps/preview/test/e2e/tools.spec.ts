import { createUser } from '../../../server/test/factories/user-factories.ts';
import { pressCalculatorKeys } from '../support/calculator-driver.ts';
import { expect, test } from '../support/fixtures.ts';

test.beforeEach('open the Tools tab offline', async ({ campus, phone }) => {
  await phone.launchApp(await createUser(campus), '/tools', { isOnline: false });
});

test('acceptance check 9: yellow, violet, red and gold show 4.7 kΩ ±5%', async ({ phone }) => {
  await phone.pressRow('Resistor');

  for (const name of ['4 bands', 'Yellow, 4', 'Violet, 7', 'Red, ×100', 'Gold, ±5%'])
    await phone.pressButton(name, 'radio');

  await expect(phone.getText('4.7 kΩ ±5%')).toBeInViewport();
});

test('acceptance check 10: (2+3)*4/0 shows Error', async ({ phone }) => {
  await phone.pressRow('Calculator');

  await pressCalculatorKeys(phone, '(2+3)*4/0=');

  await expect(phone.getText('Error')).toBeVisible();
});

test('acceptance check 10: 2+3*4 shows 14', async ({ phone }) => {
  await phone.pressRow('Calculator');

  await pressCalculatorKeys(phone, '2+3*4=');

  await expect(phone.getText('14')).toBeVisible();
});

test('acceptance check 12: a note on the Oil topic persists after a restart', async ({ phone }) => {
  await phone.pressRow('Motorcycle guide');
  await phone.pressButton('Oil');
  await phone.pressButton('Add note');
  await phone.fillField('Note', 'Buy 10W-30 next time');
  await phone.pressButton('Save');
  await expect(phone.getText('Note saved')).toBeVisible();

  await phone.restartApp('/tools/motorcycle/oil');
  await phone.pressButton('Notes (1)', 'radio');

  await expect(phone.getText('Buy 10W-30 next time')).toBeVisible();
});

test('an exact result from the history is reusable after a restart', async ({ phone }) => {
  await phone.pressRow('Calculator');
  await pressCalculatorKeys(phone, '100/3=');
  await expect(phone.getText('33.3333333333')).toBeVisible();

  await phone.restartApp('/tools/calculator');
  await pressCalculatorKeys(phone, '3*');
  await phone.pressButton('History');
  await phone.pressRow('100÷3');

  await expect(phone.getText('100')).toBeVisible();
});
