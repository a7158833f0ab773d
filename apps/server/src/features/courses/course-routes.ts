import {
  courseChangesSchema,
  courseInputSchema,
  courseSchema,
  createPageSchema,
  enrollmentChangeSchema,
  idSchema,
  searchQuerySchema,
} from '@campus/domain';
import * as v from 'valibot';
import { idParamsSchema, type HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as courseService from './course-service.ts';

const lecturerParamsSchema = v.object({ id: idSchema, userId: idSchema });

export function registerStaffCourseRoutes(server: HttpServer, context: ServerContext): void {
  server.get(
    '/courses',
    { schema: { querystring: searchQuerySchema, response: { 200: createPageSchema(courseSchema) } } },
    (request) => courseService.searchCourses(context, request.actor, request.query),
  );

  server.get(
    '/courses/:id',
    { schema: { params: idParamsSchema, response: { 200: courseSchema } } },
    (request) => courseService.getManagedCourse(context, request.actor, request.params.id),
  );
}

export function registerAdminCourseRoutes(server: HttpServer, context: ServerContext): void {
  server.post(
    '/courses',
    { schema: { body: courseInputSchema, response: { 201: courseSchema } } },
    async (request, reply) =>
      reply.code(201).send(await courseService.createCourse(context, request.actor, request.body)),
  );

  server.put(
    '/courses/:id',
    { schema: { params: idParamsSchema, body: courseChangesSchema, response: { 200: courseSchema } } },
    (request) => courseService.updateCourse(context, request.actor, request.params.id, request.body),
  );

  server.delete('/courses/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await courseService.deleteCourse(context, request.params.id);
    return reply.code(204).send();
  });

  server.put(
    '/courses/:id/lecturers/:userId',
    { schema: { params: lecturerParamsSchema } },
    async (request, reply) => {
      await courseService.addLecturer(context, request.params.id, request.params.userId);
      return reply.code(204).send();
    },
  );

  server.delete(
    '/courses/:id/lecturers/:userId',
    { schema: { params: lecturerParamsSchema } },
    async (request, reply) => {
      await courseService.removeLecturer(context, request.params.id, request.params.userId);
      return reply.code(204).send();
    },
  );

  server.post(
    '/courses/:id/enrollments',
    { schema: { params: idParamsSchema, body: enrollmentChangeSchema } },
    async (request, reply) => {
      await courseService.changeEnrollment(context, request.params.id, request.body);
      return reply.code(204).send();
    },
  );
}
