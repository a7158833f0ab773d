import { STATUS_CODES } from 'node:http';
import { toJsonSchema, type JsonSchema, type OverrideActionContext } from '@valibot/to-json-schema';
import type { FastifySchema } from 'fastify';
import * as v from 'valibot';
import type { MultipartSchema } from './multipart-form.ts';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };
const ERROR_RESPONSE = {
  description: 'Error',
  content: { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } },
};

/** JSON Schema's "time" format requires seconds and a UTC offset, but valibot's isoTime is HH:mm. */
function overrideTimeFormat({ valibotAction }: OverrideActionContext): JsonSchema | undefined {
  return valibotAction.type === 'iso_time' ? { type: 'string', pattern: v.ISO_TIME_REGEX.source } : undefined;
}

/** Converts a valibot schema, and omits the rules that JSON Schema cannot express, such as `v.check`. */
export function convertSchema(schema: unknown): JsonSchema {
  return toJsonSchema(schema as v.GenericSchema, {
    target: 'draft-2020-12',
    typeMode: 'input',
    errorMode: 'ignore',
    overrideAction: overrideTimeFormat,
  });
}

function describeMultipartBody({ fields, files }: MultipartSchema): FastifySchema {
  const fileEntries = Object.entries(files).map(([name, contentMediaType]) => [
    name,
    v.pipe(v.string(), v.metadata({ ...BINARY_SCHEMA, contentMediaType })),
  ]);
  const body = convertSchema(v.object({ ...fields, ...Object.fromEntries(fileEntries) }));
  return { consumes: ['multipart/form-data'], body };
}

/** A route declares JSON in `response` and the content types of a file in `produces`. With neither, it sends 204. */
function describeSuccessResponses({ response, produces }: FastifySchema): object {
  if (produces) {
    const content = Object.fromEntries(
      produces.map((contentType) => [contentType, { schema: BINARY_SCHEMA }]),
    );
    return { 200: { description: STATUS_CODES[200], content } };
  }
  return Object.fromEntries(
    Object.entries(response ?? { 204: v.null() }).map(([status, schema]) => [
      status,
      { description: STATUS_CODES[status], ...convertSchema(schema) },
    ]),
  );
}

/** Converts a route's valibot schemas to the JSON Schemas that `@fastify/swagger` reads. */
export function describeOperation(schema: FastifySchema, isPublic: boolean): FastifySchema {
  const { params, querystring, body, multipart } = schema;
  return {
    security: isPublic ? [] : undefined,
    params: params && convertSchema(params),
    querystring: querystring && convertSchema(querystring),
    body: body && convertSchema(body),
    ...(multipart && describeMultipartBody(multipart)),
    response: { ...describeSuccessResponses(schema), default: ERROR_RESPONSE },
  };
}
