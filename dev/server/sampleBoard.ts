import { byOrder, creation, newId, type Column, type Patch, type Project } from '@corkloom/core';
import type { AxiosInstance } from 'axios';

interface SampleCard {
  title: string;
  description?: string;
  labels?: string[];
  /** In days from today. */
  due?: number;
  done?: number;
  /** Positions among the people. */
  owners?: number[];
  ticked?: string[];
  unticked?: string[];
  updates?: string[];
}

const LABEL_COLORS = {
  Print: 'lilac',
  Design: 'sky',
  Site: 'mint',
  Quote: 'amber',
  Admin: 'peach',
};

const CARDS_BY_COLUMN: SampleCard[][] = [
  [
    {
      title: 'Photograph the new counter',
      labels: ['Site'],
      due: 4,
      owners: [1],
      description: 'Before opening, while the morning light is on it.',
    },
    {
      title: 'Seating chart for the orchard wedding',
      labels: ['Design', 'Print'],
      due: 12,
      owners: [0, 1],
      ticked: ['Get the guest list'],
      unticked: ['Draw the tables', 'Order the easel board'],
    },
    { title: 'Renew the font licence', labels: ['Admin'], due: 26 },
    { title: 'Order paper samples' },
  ],
  [
    {
      title: 'Send the revised menu proof',
      description: 'Two sizes, on the uncoated stock.',
      labels: ['Print'],
      due: -1,
      owners: [0],
      ticked: ['Fix allergen marks', 'Update prices'],
      unticked: ['Export for the printer'],
      updates: ['The printer can still take it until noon.'],
    },
    {
      title: 'Quote for terrace lighting',
      description: 'Festoon along the rail, and two lamps by the door.',
      labels: ['Site', 'Quote'],
      due: 2,
      owners: [1],
      updates: [
        'Measured the terrace: 14 metres of rail.',
        'The electrician is free from the 20th.',
      ],
    },
    { title: 'Measure the shop front', due: 1 },
  ],
  [
    {
      title: 'Logo, round two',
      labels: ['Design'],
      done: -3,
      owners: [0],
      updates: ['They chose the round mark.'],
    },
    { title: 'Invoice the deposit', labels: ['Admin'], done: -9 },
  ],
];

function inDays(days: number | undefined): string | null {
  if (days === undefined) return null;
  const day = new Date();
  day.setDate(day.getDate() + days);
  day.setHours(17, 0, 0, 0);
  return day.toISOString();
}

function fieldsOf(sample: SampleCard, peopleIds: string[]): Patch<'work-cards'> {
  const { title, description, labels, due, done, owners = [], ticked = [], unticked = [] } = sample;
  return {
    title,
    description,
    labels,
    dueAt: inDays(due),
    doneAt: inDays(done),
    ownerIds: owners.flatMap(position => peopleIds[position % peopleIds.length] ?? []),
    checklist: [...ticked, ...unticked].map(text => ({
      id: newId(),
      text,
      done: ticked.includes(text),
    })),
  };
}

/** Makes the board "Studio work" for the account that `api` is signed in to, and gives its id. */
export async function seedBoard(api: AxiosInstance, peopleIds: string[]): Promise<string> {
  const {
    data: { id: projectId },
  } = await api.post<Project>('/projects', { name: 'Studio work', kind: 'board' });
  const { data: columns } = await api.get<Column[]>('/columns', { params: { projectId } });
  const labels = Object.entries(LABEL_COLORS).map(([name, color]) =>
    creation('labels', newId(), { name, color }),
  );
  const write = (operations: object[]): Promise<unknown> =>
    api.post(`/projects/${projectId}/batch`, { operations });
  await write(labels);

  for (const [position, { id: columnId }] of columns.sort(byOrder).entries()) {
    for (const sample of CARDS_BY_COLUMN[position] ?? []) {
      const workCardId = newId();
      await write([
        creation('work-cards', workCardId, { columnId, ...fieldsOf(sample, peopleIds) }),
      ]);
      for (const text of sample.updates ?? [])
        await write([creation('updates', newId(), { workCardId, text })]);
    }
  }
  return projectId;
}
