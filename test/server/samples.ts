import { RESOURCES } from '@corkloom/core';

const MOMENT = '2027-03-28T00:30:00.123Z';

/** For each resource, fields that come back as they were sent, and a change if it takes one. */
const SAMPLES = {
  projects: [() => ({ name: 'حفل الربيع', kind: 'board' }), { name: 'Gala' }],
  sections: [() => ({ title: 'Venue', x: -0.5, w: 300, color: 'mint' }), { title: '' }],
  cards: [
    () => ({ content: { text: `'); -- "quoted" \\ 🎉\r\n` }, y: 1e-7, locked: true }),
    { x: 9 },
  ],
  arrows: [
    async an => ({
      fromCardId: await an('cards'),
      toSectionId: await an('sections'),
      label: 'null',
    }),
    { label: null },
  ],
  strokes: [() => ({ points: [[0, 1.25]], width: 4 })],
  columns: [() => ({ title: 'Doing' }), { title: 'Review' }],
  labels: [() => ({ name: 'Urgent', color: 'rose' }), { color: 'sky' }],
  'work-cards': [
    async an => ({ columnId: await an('columns'), title: 'Menu', dueAt: MOMENT }),
    { dueAt: null },
  ],
  updates: [async an => ({ workCardId: await an('work-cards'), text: 'Sent' })],
  firms: [() => ({ name: 'Vale Joinery' }), { name: 'نجارة الوادي' }],
  clients: [
    async an => ({
      firmId: await an('firms'),
      name: 'Ada',
      phone: '+441632960123',
      contacts: [{ id: 'a', name: 'Di' }],
    }),
    { notes: 'Gate code 12' },
  ],
  promises: [
    async an => ({ clientId: await an('clients'), text: 'Send a quote', dueAt: MOMENT }),
    { state: 'kept' },
  ],
  payments: [
    async an => ({
      clientId: await an('clients'),
      amount: 999_999_999_999_999,
      currency: 'IDR',
      dueAt: '2027-01-01',
    }),
    { paidAt: '2027-12-31' },
  ],
  visits: [
    async an => ({
      clientId: await an('clients'),
      at: '1900-01-01T00:00:00.000Z',
      followUpAt: MOMENT,
    }),
    { followedUp: true },
  ],
  'photo-pairs': [
    async (an, fileOf) => {
      const clientId = await an('clients');
      return { clientId, beforePath: await fileOf(clientId), bytes: 2 ** 32 };
    },
    { caption: 'Hall' },
  ],
  agreements: [async an => ({ clientId: await an('clients'), title: 'Kitchen' }), { terms: 'Oak' }],
};

/** Makes all that a record of this resource needs. `base` is where its batch and its feed are. */
export async function sampleOf({ api, upload }, resource) {
  const kind = RESOURCES[resource].livesIn;
  const isInProject = kind === 'canvas' || kind === 'board';
  const project = isInProject && (await api('POST', '/projects', { name: 'Launch', kind }));
  const fileOf = async clientId => (await upload('Photo', { clientId })).body.path;
  const fieldsOf = async name => ({
    ...(await SAMPLES[name][0](an, fileOf)),
    ...(project && { projectId: project.id }),
  });
  const an = async name => (await api('POST', `/${name}`, await fieldsOf(name))).id;
  return {
    fields: await fieldsOf(resource),
    change: SAMPLES[resource][1],
    base: project ? `/projects/${project.id}` : '',
  };
}
