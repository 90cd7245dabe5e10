import type { PlanName, Project, SignedIn } from '@corkloom/core';
import { DATABASE, schema, setPlan, type createServer, type Database } from '@corkloom/server';
import axios, { type AxiosInstance } from 'axios';
import { eq } from 'drizzle-orm';
import { seedBoard } from './sampleBoard';
import { seedClients } from './sampleClients';
import { uploadWeddingFiles } from './sampleFiles';
import { cafeRebrand, orchardWedding } from './samplePlans';
import type { TerminalMailer } from './TerminalMailer';

interface Login {
  email: string;
  displayName: string;
  plan: PlanName;
  role: string;
}

export const PASSWORD = 'corkloom-dev';
export const LOGINS = {
  free: {
    email: 'free@corkloom.test',
    displayName: 'Sam Okafor',
    plan: 'free',
    role: 'Free owner',
  },
  pro: {
    email: 'pro@corkloom.test',
    displayName: 'Maya Lindqvist',
    plan: 'pro',
    role: 'Pro owner, with samples',
  },
  collaborator: {
    email: 'collaborator@corkloom.test',
    displayName: 'Ines Duarte',
    plan: 'free',
    role: 'Collaborator',
  },
} satisfies Record<string, Login>;

/** Fills a new development database through the API, as people would. */
export async function seed(
  server: Awaited<ReturnType<typeof createServer>>,
  mailer: TerminalMailer,
): Promise<void> {
  const database = server.get<Database>(DATABASE);
  if (await database.$count(schema.users, eq(schema.users.email, LOGINS.free.email))) return;
  const connection = { baseURL: `${await server.getUrl()}/api`, proxy: false } as const;

  async function signUp({
    email,
    displayName,
    plan,
  }: Login): Promise<{ id: string; api: AxiosInstance }> {
    const [mail] = await Promise.all([
      mailer.next(email),
      axios.post('/auth/code', { email }, connection),
    ]);
    const code = /\d{6}/.exec(mail.text)?.[0];
    const { data } = await axios.post<SignedIn>(
      '/auth/signup',
      { email, code, displayName, password: PASSWORD },
      connection,
    );
    await setPlan(database, email, plan);
    return {
      id: data.user.id,
      api: axios.create({ ...connection, headers: { Authorization: `Bearer ${data.token}` } }),
    };
  }

  await signUp(LOGINS.free);
  const collaborator = await signUp(LOGINS.collaborator);
  const { id, api } = await signUp(LOGINS.pro);
  const createProject = async (name: string): Promise<string> =>
    (await api.post<Project>('/projects', { name })).data.id;

  const cafeId = await createProject('Café rebrand');
  await api.post(`/projects/${cafeId}/batch`, { operations: cafeRebrand() });

  const weddingId = await createProject('Orchard wedding');
  const operations = orchardWedding(await uploadWeddingFiles(api, weddingId));
  await api.post(`/projects/${weddingId}/batch`, { operations });

  const share = (projectId: string): Promise<unknown> =>
    api.post(`/projects/${projectId}/members`, { email: LOGINS.collaborator.email });
  await share(weddingId);
  await share(await seedBoard(api, [id, collaborator.id]));
  await seedClients(api);
}
