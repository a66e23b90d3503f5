import { existsSync } from 'node:fs';
import { DEFAULT_FILE_QUOTA_BYTES } from '@alcove/protocol';
import { z } from 'zod';
import { SetupError } from './setup-error';

const MIN_SECRET_LENGTH = 32;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

type Environment = Record<string, string | undefined>;

const requiredSchema = z.string('is not set');
const listSchema = requiredSchema.transform((text) => text.split(/[\s,]+/).filter(Boolean));
const secretSchema = requiredSchema.min(
  MIN_SECRET_LENGTH,
  `must be at least ${MIN_SECRET_LENGTH} characters (generate one with: openssl rand -hex 32)`,
);

function createUrlSchema(isAccepted: (url: URL) => boolean, message: string): z.ZodString {
  return requiredSchema.refine((text) => URL.canParse(text) && isAccepted(new URL(text)), message);
}

function createIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  return requiredSchema
    .transform(Number)
    .refine(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      `must be an integer from ${min} to ${max}`,
    );
}

export const productionSettingsSchema = z.object({
  DATABASE_URL: createUrlSchema(
    ({ protocol }) => /^postgres(ql)?:$/.test(protocol),
    'must be a postgres:// URL',
  ),
  PHONE_HASH_SECRET: secretSchema,
  SMS_GATEWAY_URL: createUrlSchema(
    ({ protocol, hostname }) =>
      protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname)),
    'must be an https:// URL, or an http:// URL on loopback',
  ),
  SMS_GATEWAY_TOKEN: requiredSchema,
  FILE_STORAGE_DIRECTORY: requiredSchema,
  TURN_URLS: listSchema.refine(
    (urls) => urls.length > 0 && urls.every((url) => /^(turn|stun)s?:[^/]+$/.test(url)),
    'must be a comma-separated list such as turn:turn.example.org:3478',
  ),
  TURN_SECRET: secretSchema,
  HOST: requiredSchema.default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  TRUST_PROXY: listSchema
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          "must list the proxy's IP addresses or CIDR ranges",
        ),
      ),
    )
    // Fits the default HOST, which only a proxy on the same machine can reach.
    .default(['127.0.0.1', '::1']),
  FILE_QUOTA_BYTES: createIntegerSchema(1, Number.MAX_SAFE_INTEGER).default(
    DEFAULT_FILE_QUOTA_BYTES,
  ),
  REDIS_URL: createUrlSchema(
    ({ protocol }) => /^rediss?:$/.test(protocol),
    'must be a redis:// or rediss:// URL',
  ).optional(),
});

/** Throws a `SetupError` that names every invalid setting. An empty value counts as not set. */
export function parseSettings<T>(schema: z.ZodType<T>, environment: Environment): T {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  const parsed = schema.safeParse(Object.fromEntries(entries.filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(
    ({ path, message }) => `  ${String(path[0])} ${message}`,
  );
  throw new SetupError(['Invalid settings (see docs/deployment.md):', ...problems].join('\n'));
}

/** Reads the process environment, after adding the variables of `environmentFile` if it exists. */
export function readSettings<T>(schema: z.ZodType<T>, environmentFile?: string | URL): T {
  if (environmentFile && existsSync(environmentFile)) process.loadEnvFile(environmentFile);
  return parseSettings(schema, process.env);
}
