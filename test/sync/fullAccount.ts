import { creation, newId, PLAN_LIMITS } from '@corkloom/core';

const { pro } = PLAN_LIMITS;
const many = (count, make) => Array.from({ length: count }, make).flat();
const WORDS = 'قاس المطبخ, and agreed on oak. '.repeat(6);

const recordsOf = clientId => [
  ...many(8, () =>
    creation('payments', newId(), { clientId, amount: 950, currency: 'EUR', dueAt: '2027-03-01' }),
  ),
  ...many(6, () => creation('visits', newId(), { clientId, summary: WORDS })),
  ...many(4, () => creation('promises', newId(), { clientId, text: 'Send a quote', dueAt: 0 })),
  ...many(2, () => creation('agreements', newId(), { clientId, title: 'Kitchen', terms: WORDS })),
];

/** A batch for each firm that Pro allows, filled with clients who have 20 records each. */
const fullFirms = () =>
  Array.from({ length: pro.firms }, () => {
    const firm = creation('firms', newId(), { name: 'Vale Joinery' });
    const inFirm = many(pro.clients, () => {
      const client = creation('clients', newId(), { firmId: firm.id, name: 'Ada', notes: WORDS });
      return [client, ...recordsOf(client.id)];
    });
    return [firm, ...inFirm];
  });

/** Fills an account on the in-memory server to Pro's limits. */
export function fillAccount(server, userId) {
  for (const operations of fullFirms()) server.commit(userId, null, operations);
  for (const id of many(pro.projects, () => newId())) {
    server.commit(userId, id, [creation('projects', id, { name: 'Plan' })]);
    const note = () => creation('cards', newId(), { content: { text: WORDS } });
    server.commit(userId, id, many(pro.elements, note));
  }
}
