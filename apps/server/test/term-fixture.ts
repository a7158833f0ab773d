import { test as campusTest } from './campus-fixture.ts';
import { createSession } from './factories/attendance-factories.ts';
import { createCourse, createLecturer, createLinkedStudent } from './factories/term-factories.ts';
import { createAdministrator } from './factories/user-factories.ts';

/** Adds a `course` for TE-1A with its `lecturer`, a linked `student` and an open `session`, and an `administrator`. */
export const test = campusTest.extend({
  administrator: async ({ campus }, provide) => provide(await createAdministrator(campus)),
  course: async ({ campus }, provide) => provide(await createCourse(campus)),
  lecturer: async ({ campus, course }, provide) => provide(await createLecturer(campus, course)),
  student: async ({ campus }, provide) => provide(await createLinkedStudent(campus)),
  session: async ({ campus, course }, provide) =>
    provide(await createSession(campus, { courseId: course.id })),
});
