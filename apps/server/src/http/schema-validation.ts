import { idSchema } from '@campus/domain';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import * as v from 'valibot';
import { parseInput } from '../parse-input.ts';

interface ValibotTypeProvider extends FastifyTypeProvider {
  validator: this['schema'] extends v.GenericSchema ? v.InferOutput<this['schema']> : unknown;
  serializer: this['schema'] extends v.GenericSchema ? v.InferOutput<this['schema']> : unknown;
}

export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ValibotTypeProvider
>;

export const idParamsSchema = v.object({ id: idSchema });

/** Lets routes declare valibot schemas. Requests are validated at run time, and responses at compile time. */
export function addSchemaValidation(server: FastifyInstance): HttpServer {
  server.setValidatorCompiler<v.GenericSchema>(({ schema, httpPart = 'request' }) => (input: unknown) => ({
    value: parseInput(schema, input, httpPart),
  }));
  server.setSerializerCompiler(() => (body) => JSON.stringify(body));
  return server.withTypeProvider<ValibotTypeProvider>();
}
