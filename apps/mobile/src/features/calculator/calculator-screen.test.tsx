import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp } from '../../../test/render-app';

async function pressKeys(...names) {
  for (const name of names) await pressButton(name);
  await advanceTime(0);
}

test('shows a live result with Indonesian separators', async () => {
  await renderApp('/tools/calculator', { languageCodes: ['id'] });

  await pressKeys(...'1500', 'Koma', '5', 'Kali', '3', 'Ubah tanda');

  expect(screen.getByLabelText('Perhitungan: 1.500,5×−3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hasil: −4.501,5')).toBeOnTheScreen();
});

test('shows a large result in exponent notation', async () => {
  await renderApp('/tools/calculator');

  await pressKeys(...'1500000', 'Multiply', ...'1000000');

  expect(screen.getByLabelText('Result: 1.5E12')).toBeOnTheScreen();
});

test('equals names the cause of an error', async () => {
  await renderApp('/tools/calculator');

  await pressKeys('4', 'Divide', '0', 'Equals');

  expect(screen.getByText('You can’t divide by zero')).toBeOnTheScreen();
});

test('the history keeps the latest 20 results, newest first', async () => {
  await renderApp('/tools/calculator');
  await pressKeys('0');
  for (let count = 0; count < 21; count++) await pressKeys('Plus', '1', 'Equals');

  await pressButton('History');

  const results = screen.getAllByText(/^= /);
  expect(results).toHaveLength(20);
  expect(results[0]).toHaveTextContent('= 21');
});

test('a second equals adds no history entry', async () => {
  await renderApp('/tools/calculator');

  await pressKeys('2', 'Plus', '3', 'Equals', 'Equals', 'History');

  expect(screen.getAllByText('= 5')).toHaveLength(1);
});

test('clearing the history shows its empty state', async () => {
  await renderApp('/tools/calculator');
  await pressKeys('2', 'Plus', '3', 'Equals', 'History');

  await pressButton('Clear history');

  expect(await screen.findByText('No calculations yet')).toBeOnTheScreen();
});
