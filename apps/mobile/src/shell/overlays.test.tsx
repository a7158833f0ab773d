import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { advanceTime, pressButton, renderApp } from '../../test/render-app';
import { showToast } from '../ui/toast';

test('a sheet does not cover a screen that opens after it', async () => {
  await renderApp('/profile');
  await pressButton(/^Language/);
  await screen.findByRole('radio', { name: 'English' });

  await act(async () => router.navigate('/tools/calculator'));

  expect(screen.queryByText('Bahasa Indonesia', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('a tap dismisses a toast', async () => {
  await renderApp('/tools');
  await screen.findByRole('heading', { name: 'Tools' });
  await act(async () => showToast('success', 'Saved'));

  await pressButton('Saved', 'alert');
  await advanceTime(2000);

  expect(screen.getByText('Saved')).not.toBeVisible();
});
