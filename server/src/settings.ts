import { z } from 'zod';

const required = { error: 'must be set' };

const databaseSchema = z.object({
  DATABASE_URL: z.string(required).regex(/^postgres(ql)?:\/\//, 'must begin with postgres://'),
});

const settingsSchema = databaseSchema.extend({
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: 'must be the http or https address that people open',
  }),
  FILES_DIR: z.string(required),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string(required).includes('@', 'must hold an email address'),
  GOOGLE_MAPS_KEY: z.string().optional(),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  TRUST_PROXY: z.coerce
    .number('must be the number of proxies in front of the server')
    .int()
    .min(0)
    .default(0),
});

function read<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  // A line such as `PORT=` in a settings file means that it is not set.
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join('\n'),
  );
}

export function readSettings(environment: NodeJS.ProcessEnv): z.output<typeof settingsSchema> {
  return read(settingsSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return read(databaseSchema, environment).DATABASE_URL;
}
