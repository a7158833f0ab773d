import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

const DATA_EXCEPTION_SQLSTATE_CLASS = '22';

interface SerializedError {
  type: string;
  code?: unknown;
  message?: string;
  stack?: string[];
  cause?: SerializedError;
}

/** PostgreSQL quotes the rejected value in the message of a data exception. */
function isDataException(error: Error): boolean {
  return error instanceof pg.DatabaseError && Boolean(error.code?.startsWith(DATA_EXCEPTION_SQLSTATE_CLASS));
}

/** Copies known properties only, because others hold user data: a PostgreSQL error's `detail` quotes the row. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: isDataException(error) ? undefined : error.message,
    stack: error.stack?.match(/(?<=^ +at ).+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Creates a logger that writes one JSON object a line, by default to standard output. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
