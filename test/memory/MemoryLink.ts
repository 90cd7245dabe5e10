import axios, { AxiosError } from 'axios';
import { LocalEmitter } from './LocalEmitter';

/** One device's way to the in-memory server. It is a Backend, and can be made to fail. */
export class MemoryLink {
  isOnline = true;
  /** Every request that was sent while online. */
  requests = [];
  /** Runs each request. Tests replace it to delay, repeat, refuse or lose one; throwing means no answer. */
  carry = async (_request, handle) => handle();
  readonly http = axios.create({
    baseURL: 'http://localhost/api',
    adapter: config => this.send(config),
  });
  readonly realtime;

  constructor(readonly server) {
    this.realtime = new LocalEmitter(server, () => this.isOnline);
    server.sockets.push(this.realtime);
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    if (isOnline) void this.realtime.open();
    else this.realtime.drop();
  }

  /** Has `carry` deal with the next write only. */
  onNextWrite(carry) {
    const usual = this.carry;
    this.carry = (request, handle) => {
      if (!request.key) return usual(request, handle);
      this.carry = usual;
      return carry(request, handle);
    };
  }

  private async send(config) {
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      query: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      token: config.headers.Authorization?.replace('Bearer ', ''),
      key: config.headers['Idempotency-Key'],
    };
    let answer;
    try {
      if (!this.isOnline) throw new Error('Offline');
      this.requests.push(request);
      answer = await this.carry(request, () => this.server.handle(request));
    } catch (error) {
      throw new AxiosError(error.message, AxiosError.ERR_NETWORK, config);
    }
    const response = {
      config,
      headers: answer.headers ?? {},
      status: answer.status,
      data: answer.body,
    };
    if (answer.status >= 400)
      throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, undefined, response);
    return response;
  }
}
