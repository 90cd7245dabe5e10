import type { Growth } from '../plans';
import {
  clientSchema,
  firmSchema,
  paymentSchema,
  promiseSchema,
  type Client,
  type ClientPromise,
  type Firm,
  type Payment,
} from './client';
import type { Definitions, ResourceDefinition } from './definition';
import {
  agreementSchema,
  agreementShape,
  photoPairSchema,
  visitSchema,
  type Agreement,
  type PhotoPair,
  type Visit,
} from './siteVisit';
import type { Change, Tables } from './tables';

export interface ClientRecords {
  firms: Firm;
  clients: Client;
  promises: ClientPromise;
  payments: Payment;
  visits: Visit;
  'photo-pairs': PhotoPair;
  agreements: Agreement;
}

const ofClient = {
  livesIn: 'account',
  listedBy: 'clientId',
  fixed: ['ownerId', 'clientId'],
  guarded: [],
  references: [{ field: 'clientId', to: 'clients', onDelete: 'cascade' }],
} satisfies Partial<ResourceDefinition>;

export const CLIENT_RESOURCES: Definitions<ClientRecords> = {
  firms: {
    noun: 'firm',
    schema: firmSchema,
    writable: Object.keys(firmSchema.shape),
    livesIn: 'account',
    fixed: ['ownerId'],
    guarded: [],
    references: [],
    countsToward: 'firms',
  },
  clients: {
    noun: 'client',
    schema: clientSchema,
    writable: Object.keys(clientSchema.shape),
    livesIn: 'account',
    listedBy: 'firmId',
    fixed: ['ownerId'],
    guarded: ['notes', 'contacts'],
    references: [{ field: 'firmId', to: 'firms', onDelete: 'cascade' }],
  },
  promises: {
    ...ofClient,
    noun: 'promise',
    schema: promiseSchema,
    writable: Object.keys(promiseSchema.shape),
  },
  payments: {
    ...ofClient,
    noun: 'payment',
    schema: paymentSchema,
    summed: ['amount'],
    writable: Object.keys(paymentSchema.shape),
  },
  visits: {
    ...ofClient,
    noun: 'visit',
    schema: visitSchema,
    writable: Object.keys(visitSchema.shape),
    guarded: ['summary'],
  },
  'photo-pairs': {
    ...ofClient,
    noun: 'photopair',
    schema: photoPairSchema,
    writable: Object.keys(photoPairSchema.shape),
    filePaths: ({ beforePath, afterPath }) => [beforePath, afterPath],
  },
  agreements: {
    ...ofClient,
    noun: 'agreement',
    schema: agreementSchema,
    writable: Object.keys(agreementShape.shape),
    guarded: ['terms'],
    filePaths: ({ signaturePath }) => [signaturePath],
    isSealed: ({ state }) => state === 'signed',
  },
};

/** How many clients each firm gains and loses. A client that changes firm is new to the one that it joins. */
export function growthOfFirms(before: Tables, changes: readonly Change[]): Map<string, Growth> {
  const firms = new Map<string, Growth>();
  const count = (firmId: string | undefined, way: keyof Growth): void => {
    if (!firmId) return;
    const growth = firms.get(firmId) ?? { added: 0, removed: 0 };
    firms.set(firmId, { ...growth, [way]: growth[way] + 1 });
  };
  for (const { id, record } of changes.filter(({ resource }) => resource === 'clients')) {
    const [from, to] = [before.clients[id]?.firmId, (record as Client | null)?.firmId];
    if (from === to) continue;
    count(from, 'removed');
    count(to, 'added');
  }
  return firms;
}
