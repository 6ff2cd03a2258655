import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';

const settings = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(4000),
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
    RATE_LIMITS: z.enum(['on', 'off'], 'must be on or off').default('on'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'fatal', 'silent']).default('info'),
  })
  .refine((env) => env.JWT_SECRET || !env.DATABASE_URL, {
    path: ['JWT_SECRET'],
    error: 'is required with DATABASE_URL',
  });

function storedSecret(dataDir) {
  const file = join(dataDir, 'secret');
  if (!existsSync(file)) {
    writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
  }
  return readFileSync(file, 'utf8');
}

/** Reads the settings from environment variables, and makes the data folder if it is new. */
export function loadConfig(variables) {
  const given = Object.entries(variables).filter(([, value]) => value);
  const { data: env, error } = settings.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`${error.issues[0].path[0]}: ${error.issues[0].message}`);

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
    rateLimits: env.RATE_LIMITS === 'on',
    logLevel: env.LOG_LEVEL,
  };
}
