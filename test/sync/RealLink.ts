import { createSocketRealtime } from '@corkloom/app/src/api/socketRealtime';
import { Client } from '../memory/Client';
import { MemoryDevice } from '../memory/MemoryDevice';
import { MemoryLink } from '../memory/MemoryLink';
import { callerAt } from '../server/harness';
import { PASSWORD } from '../support/accounts';

function formOf({ contents, ...fields }) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.set(field, value);
  form.set('file', new Blob([contents]));
  return form;
}

function forward(url, { method, path, query, body, token, key }) {
  return callerAt(url, token)(
    method,
    `${path}?${new URLSearchParams(query)}`,
    path === '/files' ? formOf(body) : body,
    key && { 'Idempotency-Key': key },
  );
}

/** A link that can be made to fail in the same ways, to the real server and its real sockets. */
export class RealLink extends MemoryLink {
  constructor(url) {
    super({ sockets: [], tokens: new Map(), handle: request => forward(url, request) });
    this.realtime.connect = handlers =>
      createSocketRealtime(url).connect({
        ...handlers,
        onCommit: commit => this.isOnline && this.realtime.carry(() => handlers.onCommit(commit)),
      });
  }
}

/** A new device, signed in at the real server. */
export async function deviceAt(url, email) {
  const client = await new Client(new RealLink(url), new MemoryDevice()).start();
  client.device.folders.link = client.link;
  await client.workspace.signIn('signin', { email, password: PASSWORD });
  await client.sync();
  return client;
}
