import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { test } from '../test/campus-fixture.ts';
import { createAdministrator, createUser } from '../test/factories/user-factories.ts';
import { startTestCampus } from '../test/test-campus.ts';

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';

test.for([
  ['invalid JSON', '/auth/sign-in', JSON_TYPE, '{"email":', 400, 'invalid_request'],
  ['a null body', '/auth/sign-in', JSON_TYPE, 'null', 400, 'invalid_request'],
  ['an XML body', '/auth/sign-in', 'application/xml', '<email/>', 415, 'unsupported_media_type'],
  ['a body over 1 MiB', '/auth/sign-in', JSON_TYPE, `"${'a'.repeat(1_048_576)}"`, 413, 'payload_too_large'],
  [
    'U+0000 in text',
    '/admin/areas',
    JSON_TYPE,
    '{"name":"a\\u0000","lat":0,"lng":0,"radiusM":50}',
    400,
    'invalid_request',
  ],
  ['an id that is not a UUID', '/admin/sessions/1/cancel', JSON_TYPE, '{}', 400, 'invalid_request'],
  ['invalid percent-encoding', '/admin/sessions/%zz/cancel', JSON_TYPE, '{}', 400, 'invalid_request'],
  ['an unknown route', '/unknown', JSON_TYPE, '{}', 404, 'not_found'],
  ['JSON in place of multipart', '/checkins', JSON_TYPE, '{}', 415, 'unsupported_media_type'],
  ['multipart without a boundary', '/checkins', 'multipart/form-data', 'a', 400, 'invalid_request'],
  ['multipart without parts', '/checkins', MULTIPART_TYPE, '--b--\r\n', 400, 'invalid_request'],
  [
    'truncated multipart',
    '/checkins',
    MULTIPART_TYPE,
    '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nabc',
    400,
    'invalid_request',
  ],
])('answers %s with a 4xx and a code', async ([, path, contentType, body, status, code], { campus }) => {
  const { accessToken } = await createAdministrator(campus);
  const headers = { authorization: `Bearer ${accessToken}`, 'content-type': contentType };

  const response = await fetch(campus.url + path, { method: 'POST', headers, body });

  expect({ status: response.status, body: await response.json() }).toMatchObject({ status, body: { code } });
});

test.for([
  ['GET', '/admin/areas'],
  ['POST', '/admin/sessions'],
  ['POST', `/admin/checkins/${randomUUID()}/reject`],
  ['GET', '/admin/users'],
])('returns 403 when a student calls %s %s', async ([method, path], { campus }) => {
  const response = await campus.request(await createUser(campus), method, path);

  expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
});

test('returns 401 without a token', async ({ campus }) => {
  expect(await campus.request(null, 'GET', '/sessions')).toMatchObject({
    status: 401,
    body: { code: 'unauthorized' },
  });
});

test('allows no cross-origin request', async ({ campus }) => {
  const response = await fetch(`${campus.url}/health`, { headers: { origin: 'http://localhost:8082' } });

  expect(response.headers.get('access-control-allow-origin')).toBeNull();
});

test.for([
  ['127.0.0.1', 'https', 200],
  ['127.0.0.1', 'http', 403],
  ['127.0.0.2', 'https', 403],
])(
  'with TRUSTED_PROXY %s, answers X-Forwarded-Proto %s from 127.0.0.1 with %d',
  async ([trustedProxy, protocol, status]) => {
    const campus = await startTestCampus({ httpOptions: { trustedProxy } });
    onTestFinished(campus.stop);

    const response = await fetch(`${campus.url}/health`, { headers: { 'x-forwarded-proto': protocol } });

    expect(response.status).toBe(status);
  },
);

test('forbids HTTP caching of a JSON response', async ({ campus }) => {
  const student = await createUser(campus);
  const response = await fetch(`${campus.url}/me`, {
    headers: { authorization: `Bearer ${student.accessToken}` },
  });

  expect(response.headers.get('cache-control')).toBe('private, no-store');
});
