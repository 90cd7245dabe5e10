import { z } from 'zod';
import type { ProviderSettings } from './options';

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

const listField = z
  .string()
  .default('')
  .transform(list =>
    list
      .toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  );

const providerIdsSchema = z.object({
  OIDC_PROVIDERS: listField.refine(
    ids => ids.every(id => /^[a-z0-9]+$/.test(id)),
    'must be a list of names made of letters and digits',
  ),
});

const providerSchema = z.object({
  ISSUER: z
    .string(required)
    .regex(
      /^(https:\/\/\S+|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/\S*)?)$/,
      'must be an https address',
    ),
  CLIENT_ID: z.string(required),
  CLIENT_SECRET: z.string().optional(),
  PHONE_CLIENT_ID: z.string().optional(),
  NAME: z.string().optional(),
  DOMAINS: listField,
});

function read<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv, prefix = ''): T {
  // A line such as `PORT=` in a settings file means that it is not set.
  const given = Object.entries(environment)
    .filter(([name]) => name.startsWith(prefix))
    .map(([name, value]) => [name.slice(prefix.length), value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues
      .map(({ path, message }) => `${prefix}${path.join('.')} ${message}.`)
      .join('\n'),
  );
}

export function readSettings(environment: NodeJS.ProcessEnv): z.output<typeof settingsSchema> {
  return read(settingsSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return read(databaseSchema, environment).DATABASE_URL;
}

export function readProviders(environment: NodeJS.ProcessEnv): ProviderSettings[] {
  return read(providerIdsSchema, environment).OIDC_PROVIDERS.map(id => {
    const given = read(providerSchema, environment, `OIDC_${id.toUpperCase()}_`);
    return {
      id,
      name: given.NAME ?? id.replace(/^./, letter => letter.toUpperCase()),
      issuer: given.ISSUER,
      clientId: given.CLIENT_ID,
      clientSecret: given.CLIENT_SECRET,
      phoneClientId: given.PHONE_CLIENT_ID,
      domains: given.DOMAINS,
    };
  });
}
