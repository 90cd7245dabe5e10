import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { ApiClient } from '../api/ApiClient';
import type { Answer, Transfer } from '../device/files';

/** A large file may take any time, so a transfer is given up only when nothing has moved for this long. */
const STALLED_MS = 60_000;

interface TransferParts {
  api: ApiClient;
  stopped: AbortSignal;
}

/** Makes an API request whose bytes the device carries, with the usual token, renewal and errors. */
export async function transfer(
  { api, stopped }: TransferParts,
  url: string,
  carry: (request: Transfer) => Promise<Answer>,
  onProgress?: Transfer['onProgress'],
): Promise<void> {
  const adapter: AxiosAdapter = async config => {
    const ending = new AbortController();
    const end = (): void => ending.abort();
    let stall = setTimeout(end, STALLED_MS);
    stopped.addEventListener('abort', end);

    const { status, contentType, text } = await carry({
      url: axios.getUri(config),
      headers: { Authorization: String(config.headers.Authorization) },
      signal: ending.signal,
      onProgress(share) {
        clearTimeout(stall);
        stall = setTimeout(end, STALLED_MS);
        onProgress?.(share);
      },
    })
      .catch((error: unknown) => {
        throw new AxiosError(String(error), AxiosError.ERR_NETWORK);
      })
      .finally(() => {
        clearTimeout(stall);
        stopped.removeEventListener('abort', end);
      });

    const headers = { 'content-type': contentType };
    const response = { config, status, statusText: '', headers, data: text };
    if (status >= 300) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  };
  await api.request({ url, adapter, signal: stopped });
}
