import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../../../test/render-app';

async function selectOptions(...names) {
  for (const name of names) await pressButton(name, 'radio');
}

async function enterResistance(text) {
  await pressButton('Type a value');
  await fillField('Resistance', text);
}

const listBandLabels = () =>
  screen.getAllByRole('tab', { name: /: / }).map((tab) => tab.props.accessibilityLabel);

describe('from colours to a value', () => {
  test('shows the minimum and maximum resistance', async () => {
    await renderApp('/tools/resistor');

    await selectOptions('Orange, 3', 'Orange, 3', 'Gold, ×0.1', 'No band, ±20%');

    expect(screen.getByText('Min 2.64 Ω · Max 3.96 Ω')).toBeOnTheScreen();
  });

  test('shows the temperature coefficient of 6 bands', async () => {
    await renderApp('/tools/resistor');

    await selectOptions('6 bands', 'Red, 2', 'Red, 2', 'Brown, 1', 'Orange, ×1k', 'Green, ±0.5%', 'Red, 50');

    expect(screen.getByText('221 kΩ ±0.5% 50 ppm/K')).toBeOnTheScreen();
  });

  test('a tap on a drawn band selects it', async () => {
    await renderApp('/tools/resistor');

    await fireEvent.press(await screen.findByTestId('band-multiplier', { includeHiddenElements: true }));

    expect(screen.getByRole('tab', { name: 'Multiplier: Red' })).toBeSelected();
  });

  test('a black first band shows a message', async () => {
    await renderApp('/tools/resistor');

    await selectOptions('Black, 0');

    expect(screen.getByText('The first band cannot be black')).toBeOnTheScreen();
  });

  test('uses a decimal comma in Indonesian', async () => {
    await renderApp('/tools/resistor', { languageCodes: ['id'] });

    await selectOptions('Kuning, 4', 'Ungu, 7', 'Merah, ×100', 'Biru, ±0,25%');

    expect(screen.getByText('4,7 kΩ ±0,25%')).toBeOnTheScreen();
  });
});

describe('from a value to colours', () => {
  test('shows the bands of 47k', async () => {
    await renderApp('/tools/resistor');

    await enterResistance('47k');

    expect(listBandLabels()).toEqual([
      'First digit: Yellow',
      'Second digit: Violet',
      'Multiplier: Orange',
      'Tolerance: Gold',
    ]);
  });

  test.each([
    ['4720', /^4 bands can’t show this value. The nearest is 4.7 kΩ/],
    ['4.700', /^The point could mark thousands or decimals/],
    ['abc', 'Write it like 4700, 4.7k or 4k7'],
  ])('shows a message for %s', async (text, message) => {
    await renderApp('/tools/resistor');

    await enterResistance(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('offers the band count that expresses the value exactly', async () => {
    await renderApp('/tools/resistor');
    await enterResistance('4720');

    await pressButton('Show it exactly with 5 bands');

    expect(screen.getByText('4.72 kΩ ±5%')).toBeOnTheScreen();
  });

  test('a band count keeps the drawn value once the field is closed', async () => {
    await renderApp('/tools/resistor');
    await enterResistance('4720');

    await pressButton('Pick colours');
    await selectOptions('5 bands');

    expect(screen.getByText('4.7 kΩ ±5%')).toBeOnTheScreen();
  });

  test('changing a digit band clears the typed value', async () => {
    await renderApp('/tools/resistor');
    await enterResistance('4k7');

    await pressButton('First digit: Yellow', 'tab');
    await selectOptions('Red, 2');

    expect(screen.getByLabelText('Resistance')).toHaveDisplayValue('');
  });
});
