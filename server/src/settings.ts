import { z } from 'zod';

const SECRET_MIN_LENGTH = 32;

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('set it to the address of PostgreSQL, such as postgres://user@host/vialtrail')
    .regex(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: z.coerce.number('use a whole number of 2 or more').int().min(2).default(10),
  SERVER_SECRET: z
    .string(`set it to ${SECRET_MIN_LENGTH} or more random characters, and keep it`)
    .min(SECRET_MIN_LENGTH),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('use a port number').int().min(0).max(65_535).default(4000),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

type Settings = z.infer<typeof environmentSchema>;

function read<Values>(schema: z.ZodType<Values>, environment: NodeJS.ProcessEnv): Values {
  const { success, data, error } = schema.safeParse(environment);
  if (success) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return read(environmentSchema, environment);
}

/** For commands that need nothing else. */
export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return read(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
