import { localDay, type Patch, type ResourceName } from '@corkloom/core';
import type { AxiosInstance } from 'axios';

interface SampleClient {
  client: Omit<Patch<'clients'>, 'contacts'> & { contacts?: object[] };
  records: { [R in ResourceName]?: Patch<R>[] };
}

function time(daysFromToday: number, hour: number): string {
  const now = new Date();
  return new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() + daysFromToday,
    hour,
  ).toISOString();
}

function day(daysFromToday: number): string {
  return localDay(Date.parse(time(daysFromToday, 12)));
}

function pounds(description: string, whole: number, due: number, paid?: number): Patch<'payments'> {
  const paidAt = paid === undefined ? null : day(paid);
  return { description, amount: whole * 100, currency: 'GBP', dueAt: day(due), paidAt };
}

// Every number is from a range that Ofcom keeps for fiction.
function harbourCafe(): SampleClient {
  return {
    client: {
      name: 'Harbour Café',
      phone: '+44 117 496 0142',
      email: 'hello@harbourcafe.example',
      notes:
        'Priya decides, and Tom pays. Call after the lunch rush.\nA second site may open in spring.',
      contacts: [
        {
          name: 'Priya Raman',
          role: 'Owner',
          phone: '+44 7700 900314',
          email: 'priya@harbourcafe.example',
        },
        { name: 'Tom Ashby', role: 'Bookkeeper', email: 'tom@harbourcafe.example' },
      ],
    },
    records: {
      promises: [
        { text: 'Send the revised menu proof', dueAt: time(2, 17) },
        { text: 'Fit the shop sign', dueAt: time(18, 10) },
        { text: 'Show three logo sketches', dueAt: time(-20, 12), state: 'kept' },
      ],
      payments: [
        pounds('Deposit', 500, -37, -37),
        { description: 'Font licence', amount: 30_000, currency: 'EUR', dueAt: day(28) },
        pounds('Menu design', 650, -7),
        pounds('Shop sign', 1_500, 21),
      ],
      visits: [
        {
          at: time(-3, 10),
          summary: 'Confirm sign colours',
          followUpAt: time(0, Math.max(15, new Date().getHours() + 2)),
        },
      ],
      agreements: [
        {
          title: 'Shop sign',
          terms:
            'Northlight Studio will design, make and fit one painted sign, 3.2 m by 0.6 m.\n\nTwo rounds of changes are included. Harbour Café arranges the landlord’s consent before fitting.',
        },
      ],
    },
  };
}

function sampleFirms(): Record<string, SampleClient[]> {
  return {
    'Northlight Studio': [
      harbourCafe(),
      {
        client: { name: 'Fenwick Books', phone: '+44 20 7946 0871', email: 'shop@fenwick.example' },
        records: {
          promises: [{ text: 'Deliver the window posters', dueAt: time(5, 9) }],
          payments: [pounds('Window posters', 420, 12)],
        },
      },
      {
        client: { name: 'Marsh & Daughter', phone: '+44 113 496 0255' },
        records: { payments: [pounds('Van lettering', 780, -15, -16)] },
      },
    ],
    'Long Table Events': [
      {
        client: { name: 'Amara and Joe', phone: '+44 7700 900672', email: 'amara@post.example' },
        records: {
          promises: [{ text: 'Book the caterer’s tasting', dueAt: time(10, 17) }],
          payments: [
            pounds('Booking fee', 800, -30, -31),
            pounds('Planning, first half', 2_400, 14),
          ],
        },
      },
      {
        client: { name: 'Quayside Rowing Club', email: 'secretary@quayside.example' },
        records: {},
      },
    ],
  };
}

export async function seedClients(api: AxiosInstance): Promise<void> {
  const create = async (resource: string, fields: object): Promise<string> =>
    (await api.post<{ id: string }>(`/${resource}`, fields)).data.id;

  for (const [name, clients] of Object.entries(sampleFirms())) {
    const firmId = await create('firms', { name });
    for (const { client, records } of clients) {
      const clientId = await create('clients', { ...client, firmId });
      for (const [resource, list] of Object.entries(records))
        for (const fields of list) await create(resource, { ...fields, clientId });
    }
  }
}
