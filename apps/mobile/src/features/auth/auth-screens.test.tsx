import { screen } from '@testing-library/react-native';
import { neverRespond, respondWithError } from '../../../test/fakes/fake-api';
import { fillField, pressButton, renderApp } from '../../../test/render-app';

async function submitSignIn() {
  await fillField('E-mail', 'siti@campus.example');
  await fillField('Password', 'test-password');
  await pressButton('Sign in');
}

async function submitSignUp(overrides = {}) {
  const values = {
    'Full name': 'Siti',
    'Student number': '007',
    'E-mail': 'siti@campus.example',
    Password: '12345678',
    ...overrides,
  };
  for (const [label, text] of Object.entries(values)) await fillField(label, text);
  await pressButton('Create account');
}

test.each([
  [respondWithError(401, 'invalid_credentials'), 'The e-mail or password is incorrect.'],
  [respondWithError(503, 'service_unavailable'), 'Sign-in unavailable, try later'],
])('sign-in answered with %j shows "%s"', async (response, message) => {
  await renderApp('/', { user: null, routes: { 'POST /auth/sign-in': response } });

  await submitSignIn();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a second tap on Sign in sends no second request', async () => {
  const { api } = await renderApp('/', { user: null, routes: { 'POST /auth/sign-in': neverRespond } });
  await submitSignIn();
  await screen.findByRole('button', { name: 'Sign in', busy: true });

  await pressButton('Sign in');

  expect(api.getRequestBodies('POST /auth/sign-in')).toHaveLength(1);
});

test('Show password reveals the password', async () => {
  await renderApp('/', { user: null });

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test.each([
  [{ 'Full name': ' ' }, 'Fill this in'],
  [{ 'E-mail': 'siti@campus' }, 'Enter an e-mail address such as name@college.ac.id'],
  [{ Password: '1234567' }, 'Use at least 8 characters'],
])('sign-up with %o shows "%s"', async (overrides, message) => {
  await renderApp('/sign-up', { user: null });

  await submitSignUp(overrides);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('sign-up with a taken e-mail says so and keeps what was typed', async () => {
  await renderApp('/sign-up', {
    user: null,
    routes: { 'POST /auth/sign-up': respondWithError(409, 'email_taken') },
  });

  await submitSignUp({ 'Full name': 'Budi' });

  expect(await screen.findByText('This e-mail already has an account. Sign in instead.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Budi');
});
