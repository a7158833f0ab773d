import { test as campusTest } from './campus-fixture.ts';
import { createSession } from './factories/attendance-factories.ts';
import { createAdministrator, createUser } from './factories/user-factories.ts';

/** Adds a `student`, an `administrator` and an open `session` to `campus`. Each is created only if a test names it. */
export const test = campusTest.extend({
  student: async ({ campus }, provide) => provide(await createUser(campus)),
  administrator: async ({ campus }, provide) => provide(await createAdministrator(campus)),
  session: async ({ campus }, provide) => provide(await createSession(campus)),
});
