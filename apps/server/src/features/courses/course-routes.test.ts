import { expect } from 'vitest';
import { createCourse, createTerm } from '../../../test/factories/term-factories.ts';
import { createUser } from '../../../test/factories/user-factories.ts';
import { test } from '../../../test/term-fixture.ts';

test('returns 409 for a course whose code and class differ only in case', async ({
  campus,
  administrator,
  course,
}) => {
  const response = await campus.request(administrator, 'POST', '/admin/courses', {
    ...course,
    code: 'el101',
    classGroup: 'te-1a',
  });

  expect(response).toMatchObject({ status: 409, body: { code: 'course_exists' } });
});

test('an account with an unverified e-mail cannot become a lecturer', async ({
  campus,
  administrator,
  course,
}) => {
  const user = await createUser(campus, { isEmailVerified: false });

  const response = await campus.request(
    administrator,
    'PUT',
    `/admin/courses/${course.id}/lecturers/${user.id}`,
  );

  expect(response).toMatchObject({ status: 409, body: { code: 'email_not_verified' } });
});

test('a lecturer lists only their own courses', async ({ campus, lecturer, course }) => {
  await createCourse(campus);

  expect((await campus.request(lecturer, 'GET', '/lecturer/courses')).body.items).toMatchObject([
    { id: course.id },
  ]);
});

test('pages from the latest term into an earlier one', async ({ campus, administrator }) => {
  const earlierCourse = await createCourse(campus, {
    name: 'Algebra',
    term: await createTerm(campus, { startDate: '2026-08-01', endDate: '2026-12-20' }),
  });
  const term = await createTerm(campus);
  for (let index = 10; index <= 60; index++)
    await createCourse(campus, { term, code: `C${index}`, name: `Course ${index}` });

  const { body: firstPage } = await campus.request(administrator, 'GET', '/admin/courses');
  const { body: lastPage } = await campus.request(
    administrator,
    'GET',
    `/admin/courses?cursor=${firstPage.nextCursor}`,
  );

  expect(lastPage.items).toMatchObject([{ name: 'Course 60' }, { id: earlierCourse.id }]);
});
