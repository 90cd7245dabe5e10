import { creation, formatMoney, newId } from '@corkloom/core';
import { wordsIn } from '@corkloom/app/src/notSaved/wordsIn';
import { selectNotSaved, selectTables } from '@corkloom/app/src/store/selectors';
import { Workspace } from '@corkloom/app/src/sync/Workspace';
import { MemoryDevice } from './MemoryDevice';
import { MemoryLink } from './MemoryLink';

const running = new Set();

afterEach(() => Promise.all([...running].map(client => client.close())));

/** The app's real store and sync, on an in-memory device, against the in-memory server. */
export class Client {
  static async signIn(server, user = server.addUser(), device = new MemoryDevice()) {
    const client = await new Client(new MemoryLink(server), device).start();
    await client.workspace.signIn('signin', { email: user.email, password: user.password });
    await client.sync();
    return client;
  }

  workspace;
  services;

  constructor(
    readonly link,
    readonly device,
  ) {}

  get state() {
    return this.workspace.store.getState();
  }

  /** The title of each entry in Not saved, and what its Copy button gives. */
  get notSavedWords() {
    const wording = {
      money: money => formatMoney(money, 'en'),
      date: (...parts) => parts.join(' '),
    };
    return selectNotSaved(this.state).map(writes => [writes[0].title, wordsIn(writes, wording)]);
  }

  async start() {
    const device = this.device.openTab();
    this.workspace = new Workspace(this.link, device);
    this.services = { backend: this.link, device, workspace: this.workspace };
    running.add(this);
    await this.workspace.ready;
    return this;
  }

  async close() {
    running.delete(this);
    await this.workspace.close();
  }

  async restart() {
    await this.close();
    await this.start();
  }

  sync() {
    return this.workspace.refresh();
  }

  setOnline(isOnline) {
    this.link.setOnline(isOnline);
    return this.sync();
  }

  createProject(name = 'Plan', kind = 'canvas') {
    const id = newId();
    this.write(id, creation('projects', id, { name, kind }));
    return id;
  }

  write(projectId, ...operations) {
    return this.workspace.write(projectId, operations);
  }

  tables(projectId) {
    return selectTables(this.state, projectId);
  }
}
