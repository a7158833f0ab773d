import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../test/render-app';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => console.error.mockRestore());

function PointPickerMap() {
  throw new Error('PointPickerMap failed to render');
}

async function renderWithFailingMap() {
  await renderApp('/worship/location', { prepare: (_, device) => Object.assign(device, { PointPickerMap }) });
}

test('shows the crash screen when a screen throws while rendering', async () => {
  await renderWithFailingMap();

  expect(
    await screen.findByText('Your saved records are safe. Try again, or restart the app.'),
  ).toBeOnTheScreen();
});

test('Retry leaves the failing screen for Attendance', async () => {
  await renderWithFailingMap();
  await screen.findByRole('heading', { name: 'Something went wrong' });

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Attendance' })).toBeOnTheScreen();
});
