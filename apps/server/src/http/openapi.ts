import { ERROR_STATUSES, errorBodySchema } from '@campus/domain';
import swagger from '@fastify/swagger';
import * as v from 'valibot';
import serverPackage from '../../package.json' with { type: 'json' };
import { convertSchema, describeOperation } from './openapi-operation.ts';
import type { HttpServer } from './schema-validation.ts';

function describeErrorBody(): object {
  const statusList = Object.entries(ERROR_STATUSES).map(([code, status]) => `- \`${code}\`: ${status}`);
  const codeSchema = v.pipe(
    v.picklist(Object.keys(ERROR_STATUSES)),
    v.description(['The HTTP status of each code:', ...statusList].join('\n')),
  );
  return convertSchema(v.object({ ...errorBodySchema.entries, code: codeSchema }));
}

/** Serves `GET /openapi.json`, which describes every route that is registered after this call. */
export async function addOpenApi(server: HttpServer): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Campus API', version: serverPackage.version },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
        schemas: { Error: describeErrorBody() },
      },
      security: [{ accessToken: [] }],
    },
    transform: ({ schema = {}, url, route }) => ({
      url,
      schema: describeOperation(schema, route.config?.isPublic ?? false),
    }),
  });

  server.get(
    '/openapi.json',
    { config: { isPublic: true }, schema: { response: { 200: v.unknown() } } },
    () => server.swagger(),
  );
}
