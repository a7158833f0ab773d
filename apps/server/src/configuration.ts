import { isIP } from 'node:net';
import { IANAZone } from 'luxon';
import * as v from 'valibot';
import { OperatorError } from './operator-error.ts';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_CHARACTER_COUNT = 10;
const REPEATED_TEXT_PATTERN = /^(.+)\1+$/;
const PLACEHOLDER_PATTERN = /change.?(me|this)|replace.?(me|this)|your.{0,10}secret|password/i;
const LOG_LEVELS = ['info', 'warn', 'error'];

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

/** Accepts `scheme` and its TLS variant. The message omits the received value, which can contain a password. */
function createUrlVariableSchema(scheme: string): v.GenericSchema<string> {
  const message = `must be a URL that starts with ${scheme}:// or ${scheme}s://`;
  return v.pipe(v.string(), v.regex(new RegExp(`^${scheme}s?://[^/]`), message), v.url(message));
}

function isPredictableSecret(secret: string): boolean {
  return (
    new Set(secret).size < MIN_DISTINCT_CHARACTER_COUNT ||
    REPEATED_TEXT_PATTERN.test(secret) ||
    PLACEHOLDER_PATTERN.test(secret)
  );
}

/** Accepts an IP address or a CIDR range, except for a /0 range, which would trust every client. */
function isProxyAddress(text: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text.trim()) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}

const secretSchema = v.pipe(
  requiredSchema,
  v.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  v.check((secret) => !isPredictableSecret(secret), 'must be random; generate it with: openssl rand -hex 32'),
);

const trustedProxySchema = v.pipe(
  v.string(),
  v.check(
    (list) => list.split(',').every(isProxyAddress),
    (issue) =>
      `must be comma-separated IP addresses or CIDR ranges other than /0, received ${issue.received}`,
  ),
);

export const databaseVariablesSchema = v.object({ DATABASE_URL: requiredSchema }, 'must be set');

export const serverVariablesSchema = v.object(
  {
    ...databaseVariablesSchema.entries,
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(createIntegerVariableSchema(0, 65_535), '3000'),
    JWT_SECRET: secretSchema,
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
      LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'info'),
      PHOTO_DIRECTORY: optionalSchema,
      S3_BUCKET: optionalSchema,
      SMTP_URL: createUrlVariableSchema('smtp'),
      MAIL_FROM: v.pipe(requiredSchema, v.includes('@', 'must contain an e-mail address')),
      TLS_CERT_FILE: optionalSchema,
      TLS_KEY_FILE: optionalSchema,
      TRUSTED_PROXY: v.optional(trustedProxySchema),
    },
    'must be set',
  ),
  v.check(
    (variables) => Boolean(variables.PHOTO_DIRECTORY) !== Boolean(variables.S3_BUCKET),
    'exactly one of PHOTO_DIRECTORY and S3_BUCKET must be set',
  ),
  v.check(
    (variables) => Boolean(variables.TLS_CERT_FILE) === Boolean(variables.TLS_KEY_FILE),
    'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
  ),
  v.check(
    (variables) => Boolean(variables.TLS_CERT_FILE ?? variables.TRUSTED_PROXY),
    'TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXY, must be set',
  ),
);
export type ProductionVariables = v.InferOutput<typeof productionVariablesSchema>;

export const s3VariablesSchema = v.object(
  {
    S3_BUCKET: requiredSchema,
    S3_ENDPOINT: createUrlVariableSchema('http'),
    S3_REGION: requiredSchema,
    S3_ACCESS_KEY_ID: requiredSchema,
    S3_SECRET_ACCESS_KEY: requiredSchema,
  },
  'must be set',
);
export type S3Variables = v.InferOutput<typeof s3VariablesSchema>;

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
