import path from 'node:path';

import * as z from 'zod';

const MIN_AUTH_SECRET_LENGTH = 32;

const configSchema = z.object({
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65_535),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_PATH: z.string('must be the path of the SQLite file'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string('must be a sender such as "Portico <portico@example.com>"').includes('@'),
  AUTH_SECRET: z
    .string(`must be a random string of at least ${MIN_AUTH_SECRET_LENGTH} characters`)
    .min(MIN_AUTH_SECRET_LENGTH),
  AUDIO_DIRECTORY: z.string().default(path.join(__dirname, '../audio')),
  TRUST_PROXY: z.stringbool('must be true or false').default(false),
  MAX_HOURLY_CODES_PER_IP: z.coerce.number('must be a positive integer').int().min(1).default(30),
});
export type Config = z.infer<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

/** The error names every invalid variable, but no value: a value can be a secret. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`);
    throw new Error(['Invalid configuration:', ...new Set(lines)].join('\n'));
  }
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabasePath(environment: Environment): string {
  return parseEnvironment(configSchema.pick({ DATABASE_PATH: true }), environment).DATABASE_PATH;
}
