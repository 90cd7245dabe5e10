import { creation, newId, startingColumns } from '@corkloom/core';
import sharp from 'sharp';

export const SIZES = {
  small: { projects: 2, elements: 30, firms: 1, clients: 3 },
  full: { projects: 25, elements: 300, firms: 15, clients: 50 },
};

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export async function inTurn(count, make) {
  const made = [];
  for (let index = 0; index < count; index++) made.push(await make(index));
  return made;
}

const a = (resource, fields) => creation(resource, newId(), fields);
const inDays = days => new Date(Date.now() + days * 86_400_000).toISOString();

export function canvasContents(elements) {
  const rows = Math.ceil(elements / 21);
  const section = a('sections', { title: 'Ideas', x: -40, y: -80, w: 4240, h: rows * 160 + 120 });
  const notes = times((elements * 2) / 3, at =>
    a('cards', {
      kind: 'note',
      content: { text: `Note ${at}` },
      sectionId: section.id,
      x: (at % 14) * 300,
      y: Math.floor(at / 14) * 160,
    }),
  );
  const arrows = times(elements / 3 - 2, at =>
    a('arrows', { fromCardId: notes[at * 2].id, toCardId: notes[at * 2 + 1].id }),
  );
  return [section, ...notes, ...arrows, a('strokes', { points: times(50, at => [at * 4, -120]) })];
}

export function boardContents(elements) {
  const columns = startingColumns('en');
  const cards = times(elements, at =>
    a('work-cards', {
      columnId: columns[at % columns.length].id,
      title: `Task ${at}`,
      labels: at % 4 ? [] : ['Urgent'],
    }),
  );
  const updates = times(elements / 3, at =>
    a('updates', { workCardId: cards[0].id, text: `Day ${at}` }),
  );
  return [...columns, a('labels', { name: 'Urgent' }), ...cards, ...updates];
}

/** Clients with 20 records each. */
export function firmContents(firmId, clients, beforePath) {
  return times(clients, index => {
    const client = a('clients', { firmId, name: `Client ${index}`, phone: '+441632960123' });
    const clientId = client.id;
    const day = at => inDays(at * 20 - 90 + index).slice(0, 10);
    return [
      client,
      ...times(8, at =>
        a('payments', {
          clientId,
          description: `Stage ${at}`,
          amount: 25_000,
          currency: 'GBP',
          dueAt: day(at),
          paidAt: at < 4 ? day(at) : null,
        }),
      ),
      ...times(6, at =>
        a('promises', { clientId, text: `Proof ${at}`, dueAt: inDays(at * 9 + index) }),
      ),
      ...times(4, at => a('visits', { clientId, at: inDays(-at), summary: 'Measured the front.' })),
      a('photo-pairs', { clientId, beforePath }),
      a('agreements', { clientId, title: 'Shop front' }),
    ];
  }).flat();
}

export async function photoForm(projectId) {
  const create = { width: 1600, height: 1200, channels: 3, background: 'tan' };
  const form = new FormData();
  form.set('projectId', projectId);
  form.set('picture', 'true');
  form.set('file', new Blob([await sharp({ create }).jpeg().toBuffer()]), 'front.jpg');
  return form;
}

/** Gives the ids of the first of each thing. */
export async function fillAccount(api, size) {
  async function project(fields, operations) {
    const { id } = await api('POST', '/projects', fields);
    await api('POST', `/projects/${id}/batch`, { operations });
    return id;
  }
  const canvases = await inTurn(size.projects - 1, async index => {
    const operations = canvasContents(size.elements);
    return {
      canvas: await project({ name: `Canvas ${index}` }, operations),
      card: operations[1].id,
    };
  });
  const board = await project(
    { name: 'Board', kind: 'board', blank: true },
    boardContents(size.elements),
  );
  const photo = await api('POST', '/files', await photoForm(board));
  const firms = await inTurn(size.firms, async index => {
    const { id } = await api('POST', '/firms', { name: `Firm ${index}` });
    const operations = firmContents(id, size.clients, photo.path);
    await api('POST', '/batch', { operations });
    return { firm: id, client: operations[0].id };
  });
  return { ...canvases[0], board, ...firms[0] };
}
