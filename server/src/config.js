import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  'must list addresses or ranges, such as 10.0.0.0/8',
);

const settings = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number('must be a number')
      .refine(
        (port) => Number.isInteger(port) && port >= 0 && port <= 65535,
        'must be from 0 to 65535',
      )
      .default(4000),
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: z
      .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' })
      .optional(),
    JWT_SECRET: z.string().min(32, 'needs at least 32 characters').optional(),
    CURRENCY: z
      .string()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, 'must be three letters, such as USD')
      .default('USD'),
    STORAGE_MB: z.coerce.number('must be a number').positive('must be above 0').default(10_240),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(',').map((entry) => entry.trim()))
      .pipe(z.array(proxyAddress))
      .default(['loopback']),
    RATE_LIMITS: z.enum(['on', 'off'], 'must be on or off').default('on'),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  })
  .refine((env) => env.JWT_SECRET || !env.DATABASE_URL, {
    path: ['JWT_SECRET'],
    error: 'is required with DATABASE_URL',
  });

export const secretFile = (dataDir) => join(dataDir, 'secret');

function storedSecret(dataDir) {
  const file = secretFile(dataDir);
  if (!existsSync(file)) {
    writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
  }
  return readFileSync(file, 'utf8');
}

/** Reads the settings from environment variables, and makes the data folder if it is new. */
export function loadConfig(variables) {
  const given = Object.entries(variables).filter(([, value]) => value);
  const { data: env, error } = settings.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`${error.issues[0].path[0]} ${error.issues[0].message}.`);

  const dataDir = resolve(env.DATA_DIR);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir,
    databaseUrl: env.DATABASE_URL,
    jwtSecret: env.JWT_SECRET ?? storedSecret(dataDir),
    currency: env.CURRENCY,
    storageBytes: env.STORAGE_MB * 1024 * 1024,
    trustProxy: env.TRUST_PROXY,
    rateLimits: env.RATE_LIMITS === 'on',
    logLevel: env.LOG_LEVEL,
  };
}
