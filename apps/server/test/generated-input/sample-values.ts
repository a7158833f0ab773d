import { ENGINEERING_HALL } from '../../dev/demo/demo-areas.ts';
import { createPortraitJpeg } from '../../dev/demo/demo-check-ins.ts';
import { TEST_PASSWORD } from '../factories/user-factories.ts';

const UNKNOWN_ID = '7f1f8a52-3c0e-4c55-9d54-0b6f6a1e2d90';

const encodeCursor = (sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url');

/** Values that pass a rule which the field's schema does not express. */
export const TYPICAL_VALUES_BY_FIELD = {
  lat: [ENGINEERING_HALL.lat],
  lng: [ENGINEERING_HALL.lng],
  accuracyM: [10],
  isMocked: [false],
  date: ['2027-01-11'],
  startDate: ['2027-01-11'],
  endDate: ['2027-01-12', '2027-02-09'],
  startTime: ['08:00'],
  endTime: ['09:40'],
  password: [TEST_PASSWORD],
  currentPassword: [TEST_PASSWORD],
};

export const TYPICAL_VALUES = [
  ...[true, false, 1, 5, 100],
  ...['text', 'Engineering', '1', '123456', 'new@campus.example', UNKNOWN_ID],
  ...['2027-01-10', '2027-01-11', '2027-03-01', '08:00', '2027-01-11T08:10:00+07:00'],
];

export const EDGE_VALUES = [
  ...[
    undefined,
    null,
    true,
    [],
    [null],
    {},
    { toString: null },
    JSON.parse('{"__proto__":{"isAdmin":true}}'),
  ],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, -1e308, 5e-324],
  ...['', ' ', '\0', 'a\0b', '\ud800', '\r\n', '😀', 'İ', '%', '\\', "' or 1=1 --", '../..', '=1+1'],
  ...['constructor', '__proto__', '-1', '1e309', '9'.repeat(15), '9'.repeat(30), 'a'.repeat(5000)],
  ...['00000000-0000-0000-0000-000000000000', UNKNOWN_ID.toUpperCase()],
  ...['0000-01-01', '1900-01-01', '2027-02-30', '2999-12-31', '9999-12-31', '00:00', '23:59', '24:00'],
  ...['1900-01-01T00:00:00+23:59', '2027-02-30T00:00:00Z', '2999-12-31T23:59:59.999999999Z'],
  ...[encodeCursor(null), encodeCursor({ id: UNKNOWN_ID, fullName: '\0', takenAt: '2027-02-30T00:00:00Z' })],
];

export const VALID_JPEG = await createPortraitJpeg(0);

export const SAMPLE_FILES = {
  'valid.jpg': VALID_JPEG,
  'empty.jpg': Buffer.alloc(0),
  'zeros.jpg': Buffer.alloc(1000),
  'truncated.jpg': VALID_JPEG.subarray(0, 1000),
  'corrupt.jpg': Buffer.from(VALID_JPEG).fill(0xff, 2000, 3000),
  'truncated.xlsx': Buffer.from('PK\x03\x04'),
  'unterminated.csv': Buffer.from('name,number\n"Siti,\0\n'),
};
