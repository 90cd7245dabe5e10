import { bigint, boolean, date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant } from './instant';
import { guardedColumns, inProjectColumns } from './projects';

// As on the canvas, the write rules keep the references between these tables whole.

const { id, createdAt, updatedAt, updatedBy } = inProjectColumns;
const ownerId = uuid()
  .notNull()
  .references(() => users.id, { onDelete: 'cascade' });
const inAccountColumns = { id, createdAt, updatedAt, updatedBy, ownerId };
const ofClientColumns = { ...inAccountColumns, clientId: uuid().notNull() };

/** The timestamp of the last write to an account's client records. */
export const accountClocks = pgTable('account_clocks', {
  ownerId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  updatedAt,
});

export const firms = pgTable('firms', { ...inAccountColumns, name: text().notNull() }, table => [
  index().on(table.ownerId, table.updatedAt),
]);

export const clients = pgTable(
  'clients',
  {
    ...inAccountColumns,
    ...guardedColumns,
    firmId: uuid().notNull(),
    name: text().notNull(),
    phone: text().notNull(),
    email: text().notNull(),
    notes: text().notNull(),
    contacts: jsonb().notNull(),
  },
  table => [index().on(table.ownerId, table.updatedAt), index().on(table.firmId)],
);

export const promises = pgTable(
  'promises',
  {
    ...ofClientColumns,
    text: text().notNull(),
    dueAt: instant().notNull(),
    state: text().notNull(),
  },
  table => [index().on(table.ownerId, table.updatedAt), index().on(table.clientId)],
);

export const payments = pgTable(
  'payments',
  {
    ...ofClientColumns,
    description: text().notNull(),
    amount: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    dueAt: date({ mode: 'string' }).notNull(),
    paidAt: date({ mode: 'string' }),
  },
  table => [index().on(table.ownerId, table.updatedAt), index().on(table.clientId)],
);

export const visits = pgTable(
  'visits',
  {
    ...ofClientColumns,
    ...guardedColumns,
    at: instant().notNull(),
    summary: text().notNull(),
    followUpAt: instant(),
    reminderId: text(),
    followedUp: boolean().notNull(),
  },
  table => [index().on(table.ownerId, table.updatedAt), index().on(table.clientId)],
);

export const photoPairs = pgTable(
  'photo_pairs',
  {
    ...ofClientColumns,
    beforePath: uuid().notNull(),
    afterPath: uuid(),
    caption: text().notNull(),
    bytes: bigint({ mode: 'number' }).notNull(),
  },
  table => [index().on(table.ownerId, table.updatedAt), index().on(table.clientId)],
);

export const agreements = pgTable(
  'agreements',
  {
    ...ofClientColumns,
    ...guardedColumns,
    title: text().notNull(),
    terms: text().notNull(),
    signaturePath: uuid(),
    signedAt: instant(),
    state: text().notNull(),
  },
  table => [index().on(table.ownerId, table.updatedAt), index().on(table.clientId)],
);
