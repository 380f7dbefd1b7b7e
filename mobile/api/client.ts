import createClient, { type Client } from 'openapi-fetch';
import type { components, paths } from './schema';

const DEFAULT_TIMEOUT_MS = 20_000;

type ErrorBody = components['schemas']['ErrorResponse'];

export class ApiError extends Error {
  /** Null if the API did not answer: no connection, a timeout, or a captive portal's page. */
  readonly status: number | null;
  /** Null unless the body is one of the API's own errors. A proxy's error page has none. */
  readonly code: ErrorBody['code'] | null;
  readonly retryAfterSeconds: number | null;

  constructor(message: string, response?: Response, body?: unknown) {
    super(message);
    this.status = response?.status ?? null;
    this.code = (body as Partial<ErrorBody> | undefined)?.code ?? null;
    this.retryAfterSeconds = Number(response?.headers.get('Retry-After')) || null;
  }
}

type ApiCall<Data> = (client: Client<paths>) => Promise<{ data?: Data; error?: unknown; response: Response }>;

interface RequestOptions {
  token?: string;
  timeoutMs?: number;
}

/** Resolves to the body of a successful response. Rejects with an `ApiError` otherwise. */
export type RequestSender = <Data>(call: ApiCall<Data>, options?: RequestOptions) => Promise<Data>;

export type EventSocket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

export interface ApiClient {
  sendRequest: RequestSender;
  openEventSocket(): EventSocket;
}

export interface Transport {
  fetch(request: Request): Promise<Response>;
  openSocket(url: string): EventSocket;
}

const networkTransport: Transport = {
  fetch: (request) => fetch(request),
  openSocket: (url) => new WebSocket(url),
};

/** The phone's fetch has no timeout. Aborting is not enough: on Android, reading an interrupted body never settles. */
function runWithTimeout<Result>(timeoutMs: number, task: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const abortController = new AbortController();
    const timer = setTimeout(() => {
      reject(new Error(`task exceeded timeoutMs of ${timeoutMs}`));
      abortController.abort();
    }, timeoutMs);
    task(abortController.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createApiClient(baseUrl: string, transport: Transport = networkTransport): ApiClient {
  async function sendRequest<Data>(
    call: ApiCall<Data>,
    { token, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
  ): Promise<Data> {
    // iOS keeps responses in a cache on disk, where a reading would outlive its deletion.
    const headers = { Authorization: token && `Bearer ${token}`, 'Cache-Control': 'no-store' };
    const { data, error, response } = await runWithTimeout(timeoutMs, (signal) =>
      call(createClient<paths>({ baseUrl, fetch: transport.fetch, headers, signal })),
    ).catch((cause: Error) => {
      throw new ApiError(`no readable response within ${timeoutMs} ms: ${cause.name}`);
    });
    if (!response.ok) throw new ApiError(`request failed with status ${response.status}`, response, error);
    if (data === undefined && response.status !== 204) {
      throw new ApiError(`response with status ${response.status} has no body`);
    }
    return data as Data;
  }

  return {
    sendRequest,
    openEventSocket: () => transport.openSocket(`${baseUrl.replace(/^http/, 'ws')}/sync/events`),
  };
}
