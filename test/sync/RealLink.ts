import { createSocketRealtime } from '@corkloom/app/src/api/socketRealtime';
import { MemoryLink } from '../memory/MemoryLink';

async function forward(url, { method, path, query, body, token, key }) {
  const response = await fetch(`${url}/api${path}?${new URLSearchParams(query)}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${token}`,
      ...(key && { 'Idempotency-Key': key }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: text && JSON.parse(text) };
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
