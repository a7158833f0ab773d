import { fastify } from 'fastify';
import * as v from 'valibot';
import { expect } from 'vitest';
import { test as campusTest } from '../../test/campus-fixture.ts';
import { addOpenApi } from './openapi.ts';
import { addSchemaValidation } from './schema-validation.ts';

const test = campusTest.extend({
  document: async ({ campus }, provide) => provide((await campus.request(null, 'GET', '/openapi.json')).body),
});

async function describeRoute(schema) {
  const server = addSchemaValidation(fastify());
  await addOpenApi(server);
  await server.post('/example', { schema }, () => null).ready();
  return server.swagger().paths['/example'].post;
}

test('describes a JSON body with its limits', ({ document }) => {
  const { schema } = document.paths['/admin/areas'].post.requestBody.content['application/json'];

  expect(schema.properties.radiusM).toEqual({ type: 'integer', minimum: 20, maximum: 2000 });
});

test('describes a time of day as HH:mm', ({ document }) => {
  const { schema } = document.paths['/admin/sessions'].post.requestBody.content['application/json'];

  expect(schema.properties.startTime).toEqual({ type: 'string', pattern: v.ISO_TIME_REGEX.source });
});

test('describes path and query parameters', ({ document }) => {
  expect(document.paths['/admin/sessions/{id}/checkins'].get.parameters).toMatchObject([
    { in: 'query', name: 'cursor', required: false },
    { in: 'path', name: 'id', required: true, schema: { format: 'uuid' } },
  ]);
});

test('describes a JSON response', ({ document }) => {
  const { schema } = document.paths['/auth/refresh'].post.responses[200].content['application/json'];

  expect(schema.required).toEqual(['accessToken', 'refreshToken']);
});

test('describes a route without a response schema as 204', ({ document }) => {
  expect(document.paths['/auth/sign-out'].post.responses[204]).toEqual({ description: 'No Content' });
});

test('requires a bearer token except on public routes', ({ document }) => {
  expect(document.security).toEqual([{ accessToken: [] }]);
  expect(document.paths['/me'].get.security).toBeUndefined();
  expect(document.paths['/auth/sign-in'].post.security).toEqual([]);
});

test('describes the error format', ({ document }) => {
  const { schema } = document.paths['/me'].get.responses.default.content['application/json'];

  expect(schema).toEqual({ $ref: '#/components/schemas/Error' });
  expect(document.components.schemas.Error).toMatchObject({
    required: ['code', 'message'],
    properties: { code: { enum: expect.arrayContaining(['outside_area']) } },
  });
});

test('describes a multipart body', async () => {
  const operation = await describeRoute({
    multipart: { fields: { reason: v.string() }, files: { photo: 'image/jpeg' } },
  });

  expect(operation.requestBody.content['multipart/form-data'].schema).toEqual({
    type: 'object',
    required: ['reason', 'photo'],
    properties: {
      reason: { type: 'string' },
      photo: { type: 'string', format: 'binary', contentMediaType: 'image/jpeg' },
    },
  });
});

test('describes a binary response', async () => {
  const operation = await describeRoute({ produces: ['image/jpeg'] });

  expect(operation.responses[200].content).toEqual({
    'image/jpeg': { schema: { type: 'string', format: 'binary' } },
  });
});
