import { createUser } from '../../../server/test/factories/user-factories.ts';
import { test } from '../support/fixtures.ts';

test('accounts: sign-in and sign-up', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(null);

  await captureScreen('sign-in', t('auth:goToSignUp'));
  await phone.fillField(t('auth:email'), 'siti@campus.example');
  await phone.fillField(t('auth:password'), 'incorrect');
  await phone.pressButton(t('auth:signIn'));
  await captureScreen('sign-in-incorrect', t('errors:invalid_credentials'));
  await phone.setConditions({ isOnline: false });
  await phone.pressButton(t('auth:signIn'));
  await captureScreen('sign-in-unavailable', t('auth:unavailable.title'));
  await phone.pressButton(t('auth:goToSignUp'));
  await captureScreen('sign-up', t('auth:passwordHint'));
  await phone.fillField(t('auth:password'), 'short');
  await phone.pressButton(t('auth:signUp'));
  await captureScreen('sign-up-errors', t('validation.required'));
});

test('a link to a page that does not exist', async ({ phone, captureScreen }) => {
  await phone.launchApp(null, '/unknown');

  await captureScreen('not-found', phone.t('missingScreen.title'));
});

test('a screen that throws while rendering', async ({ campus, phone, captureScreen }) => {
  await phone.page.addInitScript(() => delete Intl.NumberFormat);
  await phone.launchApp(await createUser(campus), '/run');

  await captureScreen('crash', phone.t('crash.title'));
});
