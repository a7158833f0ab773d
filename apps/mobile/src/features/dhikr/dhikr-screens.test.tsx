import { screen, waitFor } from 'expo-router/testing-library';
import { fillField, pressButton, renderApp } from '../../../test/render-app';
import { CUSTOM_DHIKR } from './dhikr-repository';

const STUDY_DHIKR = {
  title: 'Before studying',
  arabic: 'رَبِّ زِدْنِي عِلْمًا',
  transliteration: 'Rabbi zidni ilma',
  meaning: 'My Lord, give me more knowledge.',
  suggestedCount: 7,
};

function renderWithCustomDhikr(url) {
  return renderApp(url, { prepare: (scope) => scope.records.saveRecord(CUSTOM_DHIKR, 'study', STUDY_DHIKR) });
}

async function changeReadingSetting(name, role) {
  await pressButton('Reading settings');
  await pressButton(name, role);
  await pressButton('Close');
}

test('a search result opens its tasbih', async () => {
  await renderApp('/worship/dhikr');
  await fillField('Search name, text or meaning', 'thirst');

  await pressButton(/At iftar/);

  expect(await screen.findByRole('heading', { name: 'At iftar' })).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await renderApp('/worship/dhikr');

  await fillField('Search name, text or meaning', 'xyz');

  expect(await screen.findByText('No dhikr found')).toBeOnTheScreen();
});

test('a new dhikr needs only a name', async () => {
  await renderApp('/worship/dhikr');
  await pressButton('Add your own dhikr');

  await fillField('Name', 'Ya Latif');
  await pressButton('Save');

  expect(await screen.findByText('Ya Latif')).toBeOnTheScreen();
});

test('the list shows an edited count', async () => {
  await renderWithCustomDhikr('/worship/dhikr');
  await pressButton('Edit Before studying');

  await fillField('Suggested count', '11');
  await pressButton('Save');

  expect(await screen.findByText('11×')).toBeOnTheScreen();
});

test('deleting a dhikr with unsaved edits asks only about the deletion', async () => {
  const { device } = await renderWithCustomDhikr('/worship/dhikr');
  await pressButton('Edit Before studying');
  await fillField('Name', 'Edited');

  await pressButton('Delete dhikr');
  await screen.findByRole('heading', { name: 'All dhikr' });

  expect(device.dialogs.confirmations).toMatchObject([{ title: 'Delete “Before studying”?' }]);
});

test('a bundled dhikr cannot be edited', async () => {
  await renderApp('/worship/dhikr/tahlil');

  expect(await screen.findByText('This page doesn’t exist')).toBeOnTheScreen();
});

test.each([
  ['Transliteration', STUDY_DHIKR.transliteration],
  ['Meaning', STUDY_DHIKR.meaning],
])('the %s switch hides that text', async (switchName, text) => {
  await renderWithCustomDhikr('/worship/tasbih/study');
  await screen.findByText(text);

  await changeReadingSetting(switchName, 'switch');

  await waitFor(() => expect(screen.queryByText(text)).toBeNull());
});

test('the Arabic text can be enlarged', async () => {
  await renderWithCustomDhikr('/worship/dhikr');
  await screen.findByText(STUDY_DHIKR.arabic);

  await changeReadingSetting('Larger Arabic text', 'button');

  await waitFor(() => expect(screen.getByText(STUDY_DHIKR.arabic)).toHaveStyle({ fontSize: 32 }));
});

test('a card of a collection opens the tasbih at its step', async () => {
  await renderApp('/worship/collections/ramadan');

  await pressButton(/For the host of an iftar/);

  expect(await screen.findByText('Ramadan · 3/4')).toBeOnTheScreen();
});
