import type { Language, PlanName, ThemeChoice } from '@corkloom/core';
import { bigint, boolean, index, integer, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  displayName: text().notNull(),
  plan: text().$type<PlanName>().notNull().default('free'),
  planEndsAt: bigint({ mode: 'number' }),
  trialUsed: boolean().notNull().default(false),
  storageBytes: bigint({ mode: 'number' }).notNull().default(0),
  locale: text().$type<Language>().notNull().default('en'),
  theme: text().$type<ThemeChoice>().notNull().default('system'),
  createdAt: bigint({ mode: 'number' }).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    tokenExpiresAt: bigint({ mode: 'number' }).notNull(),
    refreshHash: text().notNull().unique('sessions_refresh_hash_unique'),
    /** Good until the newer tokens are first used, in case the answer that held them was lost. */
    formerRefreshHash: text().unique('sessions_former_refresh_hash_unique'),
    expiresAt: bigint({ mode: 'number' }).notNull(),
  },
  table => [index().on(table.userId)],
);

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
