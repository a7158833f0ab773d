import {
  createPageSchema,
  hoursChangeResultSchema,
  hoursChangeSchema,
  idSchema,
  scheduleInputSchema,
  timeSlotSchema,
  weeklyScheduleSchema,
} from '@campus/domain';
import * as v from 'valibot';
import { idParamsSchema, type HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as scheduleService from './schedule-service.ts';

export function registerStaffScheduleRoutes(server: HttpServer, context: ServerContext): void {
  server.get(
    '/courses/:id/schedules',
    { schema: { params: idParamsSchema, response: { 200: createPageSchema(weeklyScheduleSchema) } } },
    (request) => scheduleService.listSchedules(context, request.actor, request.params.id),
  );

  server.get(
    '/time-slots',
    {
      schema: {
        querystring: v.object({ courseId: v.optional(idSchema) }),
        response: { 200: createPageSchema(timeSlotSchema) },
      },
    },
    (request) => scheduleService.listTimeSlots(context, request.actor, request.query.courseId ?? null),
  );

  server.post(
    '/hours-changes',
    { schema: { body: hoursChangeSchema, response: { 200: hoursChangeResultSchema } } },
    (request) => scheduleService.changeHours(context, request.actor, request.body),
  );
}

export function registerAdminScheduleRoutes(server: HttpServer, context: ServerContext): void {
  server.post(
    '/courses/:id/schedules',
    { schema: { params: idParamsSchema, body: scheduleInputSchema } },
    async (request, reply) => {
      await scheduleService.createSchedule(context, request.params.id, request.body);
      return reply.code(204).send();
    },
  );

  server.put(
    '/schedules/:id',
    { schema: { params: idParamsSchema, body: scheduleInputSchema } },
    async (request, reply) => {
      await scheduleService.updateSchedule(context, request.params.id, request.body);
      return reply.code(204).send();
    },
  );

  server.delete('/schedules/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await scheduleService.deleteSchedule(context, request.params.id);
    return reply.code(204).send();
  });
}
