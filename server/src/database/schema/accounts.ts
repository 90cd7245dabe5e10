import type { Language, PlanName, SignInPlatform, ThemeChoice } from '@corkloom/core';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text(),
  displayName: text().notNull(),
  plan: text().$type<PlanName>().notNull().default('free'),
  planEndsAt: bigint({ mode: 'number' }),
  trialUsed: boolean().notNull().default(false),
  storageBytes: bigint({ mode: 'number' }).notNull().default(0),
  locale: text().$type<Language>().notNull().default('en'),
  localeChosen: boolean().notNull().default(false),
  theme: text().$type<ThemeChoice>().notNull().default('system'),
  profileVersion: integer().notNull().default(0),
  createdAt: bigint({ mode: 'number' }).notNull(),
});

/** All that outlives an account, so that a device which was away learns to clear it. */
export const deletedAccounts = pgTable('deleted_accounts', { idHash: text().primaryKey() });

const ofUserColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ofUserColumns,
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    tokenExpiresAt: bigint({ mode: 'number' }).notNull(),
    refreshHash: text().notNull().unique('sessions_refresh_hash_unique'),
    /** Good until the newer tokens are first used, in case the answer that held them was lost. */
    formerRefreshHash: text().unique('sessions_former_refresh_hash_unique'),
    expiresAt: bigint({ mode: 'number' }).notNull(),
  },
  table => [index().on(table.userId)],
);

/** Which account each of a store's subscriptions pays for. */
export const subscriptions = pgTable(
  'subscriptions',
  { id: text().primaryKey(), ...ofUserColumns },
  table => [index().on(table.userId)],
);

/** Which account each of a provider's people signs in to. */
export const identities = pgTable(
  'identities',
  { issuer: text().notNull(), subject: text().notNull(), ...ofUserColumns },
  table => [primaryKey({ columns: [table.issuer, table.subject] }), index().on(table.userId)],
);

/** Someone as a provider describes them. */
export interface Visitor {
  issuer: string;
  subject: string;
  email?: string;
  name?: string;
  /** The provider is known to speak for this address. */
  isAddressProven: boolean;
}

export const providerAttempts = pgTable('provider_attempts', {
  /** The digest of the device's ticket. */
  nonce: text().primaryKey(),
  provider: text().notNull(),
  platform: text().$type<SignInPlatform>().notNull(),
  /** Kept while a mailed code is awaited, since a provider answers only once. */
  visitor: jsonb().$type<Visitor>(),
  expiresAt: bigint({ mode: 'number' }).notNull(),
});

export const emailCodes = pgTable('email_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: bigint({ mode: 'number' }).notNull(),
});

/** In the shape, and the column order, that rate-limiter-flexible writes. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
