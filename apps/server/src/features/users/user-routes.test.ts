import { describe, expect } from 'vitest';
import { test } from '../../../test/campus-fixture.ts';
import { createAdministrator, createUser } from '../../../test/factories/user-factories.ts';

const setAdminFlag = (campus, actor, user, isAdmin) =>
  campus.request(actor, 'PUT', `/admin/users/${user.id}/admin`, { isAdmin });

describe('GET /admin/users', () => {
  test.for([
    ['santoso', ['Budi Santoso']],
    ['budi@', ['Budi Santoso']],
    ['X.007', ['Budi Santoso']],
    ['%', []],
  ])('searching for %s finds %o', async ([search, expectedNames], { campus }) => {
    await createUser(campus, {
      fullName: 'Budi Santoso',
      email: 'budi@campus.example',
      studentNumber: 'X.007',
    });

    const { body } = await campus.request(
      await createAdministrator(campus),
      'GET',
      `/admin/users?search=${encodeURIComponent(search)}`,
    );

    expect(body.items.map((user) => user.fullName)).toEqual(expectedNames);
  });

  test('pages through 60 users of one name without a gap', async ({ campus }) => {
    const [administrator] = await Promise.all(Array.from({ length: 60 }, () => createAdministrator(campus)));

    const { body: firstPage } = await campus.request(administrator, 'GET', '/admin/users');
    const { body: lastPage } = await campus.request(
      administrator,
      'GET',
      `/admin/users?cursor=${firstPage.nextCursor}`,
    );

    expect(new Set([...firstPage.items, ...lastPage.items].map((user) => user.id)).size).toBe(60);
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('PUT /admin/users/:id/admin', () => {
  test('a grant applies to the token that the user already holds', async ({ campus }) => {
    const user = await createUser(campus);

    await setAdminFlag(campus, await createAdministrator(campus), user, true);

    expect((await campus.request(user, 'GET', '/admin/areas')).status).toBe(200);
  });

  test('returns 409 for an account with an unverified e-mail', async ({ campus }) => {
    const user = await createUser(campus, { isEmailVerified: false });

    expect((await setAdminFlag(campus, await createAdministrator(campus), user, true)).body.code).toBe(
      'email_not_verified',
    );
  });

  test('a revocation applies to the token that the user already holds', async ({ campus }) => {
    const demotedUser = await createAdministrator(campus);

    await setAdminFlag(campus, await createAdministrator(campus), demotedUser, false);

    expect((await campus.request(demotedUser, 'GET', '/admin/areas')).status).toBe(403);
  });

  test('returns 409 to one of the last two administrators when both resign at once', async ({ campus }) => {
    const administrators = [await createAdministrator(campus), await createAdministrator(campus)];

    const responses = await Promise.all(
      administrators.map((user) => setAdminFlag(campus, user, user, false)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});
