import { expect, test } from 'vitest';
import { computeNextVersion, shouldReplaceRecord } from './personal-record.ts';

const BASE_VERSION = { version: 5, replicaId: 'b', isDeleted: false };

test.each([
  [{}, { version: 6 }, true],
  [{}, { version: 4 }, false],
  [{}, {}, false],
  [{}, { replicaId: 'c' }, true],
  [{}, { replicaId: 'a' }, false],
  [{}, { version: 1, isDeleted: true }, true],
  [{ isDeleted: true }, { version: 9 }, false],
])('shouldReplaceRecord with stored %o and incoming %o returns %s', (stored, incoming, expected) => {
  expect(shouldReplaceRecord({ ...BASE_VERSION, ...stored }, { ...BASE_VERSION, ...incoming })).toBe(
    expected,
  );
});

test('computeNextVersion exceeds a stored version that is ahead of the clock', () => {
  expect(computeNextVersion(2000, 1000)).toBe(2001);
});
