import { downloadBackup, requestCode } from './account';
import { createApiClient, type Transport } from './client';

function createClient(fetch: Transport['fetch'], openSocket = jest.fn()) {
  return createApiClient('https://api.example.com', { fetch, openSocket });
}

function captureError(fetch: Transport['fetch']) {
  return requestCode(createClient(fetch).sendRequest, 'you@example.com').catch((error) => error);
}

afterEach(() => jest.useRealTimers());

test('reports the status, code and Retry-After of an API error', async () => {
  const response = Response.json({ code: 'code_request_limit' }, { status: 429, headers: { 'Retry-After': '90' } });

  expect(await captureError(async () => response)).toMatchObject({
    status: 429,
    code: 'code_request_limit',
    retryAfterSeconds: 90,
  });
});

test("reports the status of a proxy's error page", async () => {
  const response = new Response('<h1>Bad Gateway</h1>', { status: 502 });

  expect(await captureError(async () => response)).toMatchObject({ status: 502, code: null });
});

test.each(['<h1>Hotel Wi-Fi</h1>', ''])(
  "treats a captive portal's 200 with the body %p as no response",
  async (body) => {
    expect(await captureError(async () => new Response(body))).toMatchObject({ status: null });
  },
);

test('aborts a request after 20 seconds', async () => {
  jest.useFakeTimers();
  const fetch = jest.fn((_request: Request) => new Promise<Response>(() => undefined));
  void captureError(fetch);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(fetch.mock.calls[0][0].signal.aborted).toBe(true);
});

test('times out on a body that never ends, although fetch ignores the abort', async () => {
  jest.useFakeTimers();
  const error = captureError(async () => new Response(new ReadableStream()));

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await error).toMatchObject({ status: null });
});

test('opens the event socket over TLS when the API uses it', () => {
  const openSocket = jest.fn();

  createClient(jest.fn(), openSocket).openEventSocket();

  expect(openSocket).toHaveBeenCalledWith('wss://api.example.com/sync/events');
});

test('refuses a cloud copy that is not a backup', async () => {
  const { sendRequest } = createClient(async () => Response.json({ message: 'Please log in' }));

  await expect(downloadBackup(sendRequest)).rejects.toMatchObject({ name: 'ZodError' });
});
