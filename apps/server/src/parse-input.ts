import * as v from 'valibot';
import { ApiError } from './api-error.ts';

// A valibot message quotes the received value, which can be as long as the request.
const MAX_MESSAGE_LENGTH = 300;

/** Parses client input, or throws `invalid_request` with the path of the first invalid field. */
export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  inputName: string,
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? inputName;
  const message = `${field}: ${issue.message}`.slice(0, MAX_MESSAGE_LENGTH);
  throw new ApiError('invalid_request', message, { details: { field } });
}

export function parseJsonInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  json: unknown,
  inputName: string,
): Output {
  return parseInput(v.pipe(v.string(), v.parseJson(), schema), json, inputName);
}
