import { expect, test } from 'vitest';
import { parseCoordinates } from './coordinate-text.ts';

test.each([
  '-6.8915, 107.6107',
  ' -6.8915\t107.6107 ',
  '(−6.8915,107.6107)',
  '-6,8915, 107,6107',
  '-6,8915; 107,6107',
  '6.8915° S, 107.6107° E',
  `6°53'29.4"S 107°36'38.5"E`,
  '6°53′29,4″ LS 107°36′38,5″ BT',
  'https://www.google.com/maps/@-6.8915,107.6107,17z',
  'https://www.google.com/maps/place/Hall/@-6.1,107.1,17z/data=!3d-6.8915!4d107.6107',
  'geo:-6.8915,107.6107',
])('parses %s', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(-6.8915, 4),
    lng: expect.closeTo(107.6107, 4),
  });
});

test.each(['', 'Main Hall', '-6.8915', '-6,89', '107.6107, -6.8915'])('returns null for "%s"', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
