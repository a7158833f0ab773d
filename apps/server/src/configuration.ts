import { IANAZone } from 'luxon';
import * as v from 'valibot';
import { OperatorError } from './operator-error.ts';

const MIN_JWT_SECRET_LENGTH = 32;

const requiredSchema = v.string();
const optionalSchema = v.optional(v.string());

function createIntegerVariableSchema(minimum: number, maximum: number): v.GenericSchema<string, number> {
  const message = `must be an integer between ${minimum} and ${maximum}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  );
}

export const databaseVariablesSchema = v.object({ DATABASE_URL: requiredSchema }, 'must be set');

export const serverVariablesSchema = v.object(
  {
    ...databaseVariablesSchema.entries,
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(createIntegerVariableSchema(0, 65_535), '3000'),
    JWT_SECRET: v.pipe(
      requiredSchema,
      v.minLength(MIN_JWT_SECRET_LENGTH, `must have at least ${MIN_JWT_SECRET_LENGTH} characters`),
    ),
    CAMPUS_TIME_ZONE: v.pipe(
      requiredSchema,
      v.check(
        (name) => IANAZone.isValidZone(name),
        (issue) => `must be an IANA time zone such as Asia/Jakarta, received ${issue.received}`,
      ),
    ),
    PHOTO_RETENTION_DAYS: v.optional(createIntegerVariableSchema(1, 36_500)),
  },
  'must be set',
);
export type ServerVariables = v.InferOutput<typeof serverVariablesSchema>;

export const productionVariablesSchema = v.pipe(
  v.object(
    {
      ...serverVariablesSchema.entries,
      PHOTO_DIRECTORY: requiredSchema,
      SMTP_URL: v.pipe(requiredSchema, v.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')),
      MAIL_FROM: requiredSchema,
      TLS_CERT_FILE: optionalSchema,
      TLS_KEY_FILE: optionalSchema,
      TRUSTED_PROXY: optionalSchema,
    },
    'must be set',
  ),
  v.check(
    (variables) => Boolean((variables.TLS_CERT_FILE && variables.TLS_KEY_FILE) || variables.TRUSTED_PROXY),
    'TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXY, must be set',
  ),
);

/** Parses environment variables, treating an empty value as unset. The error names each invalid variable. */
export function parseVariables<Variables>(
  schema: v.GenericSchema<unknown, Variables>,
  environment: NodeJS.ProcessEnv,
): Variables {
  const setVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(schema, setVariables, { abortPipeEarly: true });
  if (result.success) return result.output;
  const problems = result.issues.map((issue) => `${v.getDotPath(issue) ?? ''} ${issue.message}`.trim());
  throw new OperatorError(`Invalid configuration: ${problems.join('; ')}`);
}
