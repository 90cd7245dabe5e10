import { Refusal, REFUSAL_STATUS, type RefusalBody, type Tokens } from '@corkloom/core';
import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { SyncDevice } from '../device/device';

/** No answer came from the server: no network, a timeout, or something in between answering for it. */
export class Unreachable extends Error {}

function explain(error: unknown): unknown {
  if (!isAxiosError<Partial<RefusalBody> | null>(error)) return error;
  const { code, message = '', ...extra } = error.response?.data ?? {};
  if (code && code in REFUSAL_STATUS) return new Refusal(code, message, extra);
  // A proxy refuses a large body in its own words, and would refuse it for ever.
  return error.response?.status === 413
    ? new Refusal('too_large', error.message)
    : new Unreachable(error.message);
}

export function isRefusal(error: unknown, ...codes: RefusalBody['code'][]): error is Refusal {
  return error instanceof Refusal && codes.includes(error.code);
}

/** Sends requests with the session's token, renewing it on a 401. Throws Refusal or Unreachable. */
export class ApiClient {
  private tokens: Tokens | null = null;
  private renewal?: Promise<void>;
  /** Changes with the account, so that a request begun for one is never finished as another. */
  private sessionNumber = 0;

  constructor(
    private readonly http: AxiosInstance,
    private readonly device: Pick<SyncDevice, 'secrets' | 'tabs'>,
    private readonly onExpired: () => void,
  ) {}

  async token(): Promise<string | undefined> {
    this.tokens ??= await this.device.secrets.read();
    return this.tokens?.token;
  }

  /** Null makes the next request read the stored tokens. */
  switchSession(tokens: Tokens | null): void {
    this.tokens = tokens;
    this.sessionNumber += 1;
  }

  async anonymous<T>(config: AxiosRequestConfig): Promise<T> {
    const response = await this.http.request<T>(config).catch((error: unknown) => {
      throw explain(error);
    });
    // A Wi-Fi sign-in page answers 200 to anything, and must not pass for a saved write.
    if (String(response.headers['content-type']).startsWith('text/html'))
      throw new Unreachable('Not the API');
    return response.data;
  }

  request<T>(config: AxiosRequestConfig): Promise<T> {
    return this.authorized(token =>
      this.anonymous<T>({
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${token}` },
      }),
    );
  }

  /** Runs `send` with the token, and once more with a new token if that one is refused. */
  async authorized<T>(send: (token: string | undefined) => Promise<T>): Promise<T> {
    const { sessionNumber } = this;
    const token = await this.token();
    try {
      return await send(token);
    } catch (error) {
      if (!isRefusal(error, 'unauthorized') || sessionNumber !== this.sessionNumber) throw error;
      this.renewal ??= this.device.tabs
        .exclusively('session', () => this.renew(token))
        .finally(() => (this.renewal = undefined));
      await this.renewal;
      if (sessionNumber !== this.sessionNumber) throw error;
      return send(await this.token());
    }
  }

  private async renew(refusedToken: string | undefined): Promise<void> {
    if (this.tokens && this.tokens.token !== refusedToken) return;
    const { sessionNumber } = this;
    const stored = (await this.device.secrets.read()) ?? this.tokens;
    if (stored && stored.token !== refusedToken) {
      // Another tab has renewed it.
      this.tokens = stored;
      return;
    }
    try {
      const data = { refreshToken: stored?.refreshToken ?? '' };
      const { token, refreshToken } = await this.anonymous<Tokens>({
        method: 'POST',
        url: '/auth/refresh',
        data,
      });
      if (sessionNumber !== this.sessionNumber) return;
      this.tokens = { token, refreshToken };
      await this.device.secrets.write(this.tokens);
    } catch (error) {
      if (isRefusal(error, 'unauthorized') && sessionNumber === this.sessionNumber)
        this.onExpired();
      throw error;
    }
  }
}
