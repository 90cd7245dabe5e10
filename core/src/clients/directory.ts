import type { Client } from '../records/client';
import type { Tables } from '../records/tables';
import { matchesQuery } from '../search';
import { asDialled } from './dialled';

type Table<Item> = Readonly<Record<string, Item>>;

const NONE: readonly never[] = [];

/** Looks records up by the field. A table never changes in place, so each is indexed once. */
function lookupBy<Field extends string>(
  field: Field,
): <Item extends Record<Field, string>>(table: Table<Item>, id: string) => readonly Item[] {
  const indexes = new WeakMap<object, Map<string, unknown[]>>();
  return <Item extends Record<Field, string>>(table: Table<Item>, id: string) => {
    let index = indexes.get(table);
    if (!index) {
      index = new Map();
      for (const item of Object.values(table)) {
        if (!index.get(item[field])?.push(item)) index.set(item[field], [item]);
      }
      indexes.set(table, index);
    }
    return (index.get(id) as Item[] | undefined) ?? NONE;
  };
}

export const ofClient = lookupBy('clientId');
export const ofFirm = lookupBy('firmId');

export function inNameOrder<Item extends { name: string }>(
  items: readonly Item[],
  language: string,
): Item[] {
  const collator = new Intl.Collator(language, { numeric: true });
  return [...items].sort((a, b) => collator.compare(a.name, b.name));
}

/** Looks through the names, addresses and numbers of every firm's clients and their people. */
export function searchClients(
  { clients, firms }: Pick<Tables, 'clients' | 'firms'>,
  query: string,
): Client[] {
  // A local number starts with a zero that the stored one does not have.
  const digits = /^\+?0?(\d{3,})$/.exec(asDialled(query))?.[1];
  return Object.values(clients).filter(client => {
    const people = [client, ...client.contacts];
    if (digits && people.some(({ phone }) => phone.includes(digits))) return true;
    const words = people.map(({ name, email }) => `${name} ${email}`);
    return matchesQuery([...words, firms[client.firmId]?.name].join(' '), query);
  });
}

const KINDS_OF_RECORD = ['promises', 'payments', 'visits', 'photo-pairs', 'agreements'] as const;

/** What is deleted along with these clients. */
export function countRecordsOf(
  tables: Tables,
  clients: readonly Client[],
): { kind: (typeof KINDS_OF_RECORD)[number]; count: number }[] {
  return KINDS_OF_RECORD.map(kind => ({
    kind,
    count: clients.flatMap(({ id }) => ofClient<{ clientId: string }>(tables[kind], id)).length,
  }));
}
