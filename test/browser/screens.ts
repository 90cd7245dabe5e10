import axios from 'axios';
import { seedBoard } from '../../dev/server/sampleBoard';
import { seedClients } from '../../dev/server/sampleClients';
import { cafeRebrand } from '../../dev/server/samplePlans';

/** Fills a Pro account with the samples. Gives each screen's address, and words that show once it has loaded. */
export async function everyScreen(server, { api, token, user, email }) {
  const http = axios.create({
    baseURL: `${server.url}/api`,
    proxy: false,
    headers: { Authorization: `Bearer ${token}` },
  });
  const canvas = await api('POST', '/projects', { name: 'Café rebrand' });
  await api('POST', `/projects/${canvas.id}/batch`, { operations: cafeRebrand() });
  const boardId = await seedBoard(http, [user.id, user.id]);
  await seedClients(http);
  const [update] = await api('GET', `/updates?projectId=${boardId}`);
  const client = (await api('GET', '/clients')).find(({ name }) => name === 'Harbour Café');
  const tabs = ['contacts', 'promises', 'payments', 'visits', 'photos', 'agreements', 'notes'];
  return {
    projects: ['/projects', canvas.name],
    canvas: [`/projects/${canvas.id}`, canvas.name],
    board: [`/projects/${boardId}`, 'Studio work'],
    workCard: [`/projects/${boardId}/cards/${update.workCardId}`, update.text],
    today: ['/today', client.name],
    firms: ['/firms', 'Northlight Studio'],
    firm: [`/firms/${client.firmId}`, client.name],
    ...Object.fromEntries(
      tabs.map(tab => [tab, [`/clients/${client.id}?tab=${tab}`, client.name]]),
    ),
    settings: ['/settings', email],
    upgrade: ['/upgrade', '300'],
    notSaved: ['/not-saved', /\S/],
  };
}

export async function visit(page, [address, words]) {
  await page.goto(address);
  await page.getByRole('main').getByText(words).filter({ visible: true }).first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  // Contents fade in.
  await page.waitForTimeout(400);
}
