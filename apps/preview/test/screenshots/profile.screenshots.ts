import { createUser } from '../../../server/test/factories/user-factories.ts';
import { test } from '../support/fixtures.ts';

test('profile: settings and forms', async ({ campus, phone, captureScreen }) => {
  const { t } = phone;
  const user = await createUser(campus, {
    email: 'siti@campus.example',
    studentNumber: '02610001',
    programme: 'Electronic Engineering',
    isEmailVerified: false,
  });
  await phone.launchApp(user, '/profile');

  await captureScreen('profile', t('profile:edit'));
  for (const [name, button, visibleText] of [
    ['profile-verify-email', t('credentials:verification.enterCode'), t('credentials:resend')],
    ['profile-edit', t('profile:edit'), t('profile:choosePhoto')],
    ['profile-password', t('credentials:change.title'), t('credentials:change.hint')],
    ['privacy', t('privacy:title'), t('privacy:intro')],
  ]) {
    await phone.pressButton(button);
    await captureScreen(name, visibleText);
    await phone.pressButton(t('back'));
  }
  await phone.pressRow(t('profile:theme'));
  await captureScreen('profile-theme', t('profile:dark'));
  await phone.pressButton(t('close'));
  await phone.pressButton(t('privacy:deletion.action'));
  await captureScreen('profile-delete', t('privacy:deletion.title'));
  await phone.answerDialog(t('cancel'));
  await captureScreen('profile-end', t('privacy:download'));
});

test('profile: password reset and guest', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await phone.launchApp(null);
  await phone.fillField(t('auth:email'), 'siti@campus.example');
  await phone.fillField(t('auth:password'), 'password');

  await phone.pressButton(t('auth:forgotPassword'));
  await captureScreen('reset-password-email', t('credentials:reset.intro'));
  await phone.pressButton(t('credentials:reset.sendCode'));
  await phone.fillField(t('credentials:code'), '204817');
  await captureScreen('reset-password-code', t('credentials:resend'));
  await phone.pressButton(t('back'));
  await phone.setConditions({ isOnline: false });
  await phone.pressButton(t('auth:signIn'));
  await phone.pressButton(t('auth:unavailable.action'));
  await phone.openTab(t('tabs.profile'));
  await captureScreen('profile-guest', t('auth:guestPrompt.title'));
});
