import { expect, test } from 'vitest';
import { buildLine } from '../../test/run-factories.ts';
import { simplifyRoute } from './route-geometry.ts';

test('leaves a route within the limit unchanged', () => {
  const segments = [buildLine(0, 60)];

  expect(simplifyRoute(segments, 11)).toEqual(segments);
});

test('reduces an out-and-back route to its ends and its turning point', () => {
  const outbound = buildLine(0, 600);

  const segments = simplifyRoute([[...outbound, ...outbound.toReversed()]], 10);

  expect(segments).toEqual([[outbound[0], outbound.at(-1), outbound[0]]]);
});

test('keeps the ends of each segment when they exceed the limit', () => {
  const segments = simplifyRoute([buildLine(0, 60), buildLine(260, 320)], 1);

  expect(segments.map((segment) => segment.length)).toEqual([2, 2]);
});
