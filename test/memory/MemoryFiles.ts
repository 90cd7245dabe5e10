import { filesNamedIn, Refusal, requireRoom } from '@corkloom/core';
import { MemoryServer } from './MemoryServer';

/** A chosen file whose address is also its contents. */
export function chosenFile(contents = 'Table plan', name = 'Plan.pdf') {
  return { uri: contents, name, mimeType: 'application/pdf', bytes: contents.length };
}

/** The in-memory server with the routes for files. A write cannot name a file that it does not have. */
export class MemoryFileServer extends MemoryServer {
  readonly files = new Map();

  commit(userId, projectId, operations, options) {
    const paths = operations.flatMap(({ resource, fields = {} }) => filesNamedIn(resource, fields));
    if (paths.some(path => !this.files.has(path)))
      throw new Refusal('not_found', 'There is no such file.');
    return super.commit(userId, projectId, operations, options);
  }

  route(request) {
    const [resource, path] = request.path.slice(1).split(/[/?]/);
    const userId = this.tokens.get(request.token);
    if (resource !== 'files' || !userId) return super.route(request);
    if (!path) return this.store(userId, request.body);
    if (!this.files.has(path)) throw new Refusal('not_found', 'There is no such file.');
    return { contents: this.files.get(path) };
  }

  private store(userId, { projectId, clientId, id, contents }) {
    const owner = clientId
      ? this.find(userId, 'clients', clientId)
      : this.require(userId, projectId);
    const payer = this.users.get(owner.ownerId);
    if (!this.files.has(id)) {
      const growth = { added: contents.length, removed: 0 };
      requireRoom('storage', this.limitsOf(payer.id).storage, payer.storageBytes, growth);
      payer.storageBytes += contents.length;
      this.files.set(id, contents);
    }
    return { path: id, bytes: contents.length };
  }
}

/** A device's file folders. Transfers go over `link`, and fail as if offline without one. */
export class MemoryFolders {
  /** Contents by `folder/key`. */
  readonly files = new Map();
  isFull = false;
  link;

  open(name) {
    const { files } = this;
    const at = key => `${name}/${key}`;
    const keys = () =>
      [...files.keys()].flatMap(path => (path.startsWith(at('')) ? path.replace(at(''), '') : []));
    const put = async (key, uri) => {
      if (this.isFull) throw new Error('The device is full');
      files.set(at(key), uri);
    };
    return {
      keys: async () => keys(),
      has: async key => files.has(at(key)),
      keep: put,
      copy: put,
      pictureUri: async key => `memory:${files.get(at(key))}`,
      upload: (key, fields, transfer) => {
        transfer.onProgress(0.5);
        return this.send(transfer, { ...fields, contents: files.get(at(key)) });
      },
      download: async (key, transfer) => {
        const answer = await this.send(transfer);
        if (answer.status === 200) files.set(at(key), JSON.parse(answer.text).contents);
        return answer;
      },
      remove: async key => void files.delete(at(key)),
      clear: async () => keys().forEach(key => files.delete(at(key))),
    };
  }

  private async send({ url, headers, signal }, data = undefined) {
    const { http } = this.link;
    const method = data ? 'POST' : 'GET';
    const response = await http
      .request({ method, url: url.replace(http.defaults.baseURL, ''), headers, signal, data })
      .catch(error => error.response ?? Promise.reject(error));
    const text = JSON.stringify(response.data);
    return { status: response.status, contentType: 'application/json', text };
  }
}
