// The API in memory. api/contract.test.ts holds it to the same expectations as the real server.
import { randomInt, randomUUID } from 'node:crypto';
import { createApiClient, type ApiError } from '@/api/client';
import { isLiveReading } from '@/domain/reading';
import { readingSchema, recordSchema } from '@/domain/recordSchema';
import type { Network } from '@/services/network';
import { createFakeAccount, type FakeAccount } from './fakeAccount';
import { openFakeEventSocket } from './fakeEventSocket';
import { TEST_NOW } from './readings';

export const TEST_EMAIL = 'you@example.com';
const MAX_FAILURES_PER_CODE = 5;
const MAX_PUSH_RECORDS = 200;

export interface FakeRequest {
  /** The method and path, such as "POST /coach". */
  route: string;
  body: any;
  query: URLSearchParams;
  token: string;
}

/** Handlers by route. They run only for a valid token. */
export type FakeRoutes = Record<string, (request: FakeRequest, account: FakeAccount) => Response | Promise<Response>>;

/** Stands between the app and the server, as a proxy does. `forwardRequest` obtains the server's own response. */
export type Interceptor = (
  request: FakeRequest,
  forwardRequest: () => Promise<Response>,
) => Response | Promise<Response>;

export type FakeServer = ReturnType<typeof createFakeServer>;

export function createErrorResponse(status: number, code: ApiError['code'], headers?: HeadersInit) {
  return Response.json({ code, detail: code }, { status, headers });
}

function createEmptyResponse() {
  return new Response(null, { status: 204 });
}

async function parseRequest(request: Request): Promise<FakeRequest> {
  const { pathname, searchParams } = new URL(request.url);
  return {
    route: `${request.method} ${pathname}`,
    body: JSON.parse((await request.text()) || 'null'),
    query: searchParams,
    token: request.headers.get('Authorization')?.replace('Bearer ', '') ?? '',
  };
}

function handlePush({ body }: FakeRequest, account: FakeAccount) {
  if (body.readings.length > MAX_PUSH_RECORDS) return Response.json({ detail: [] }, { status: 422 });
  const records = [];
  const rejected = [];
  for (const rawRecord of body.readings) {
    const { data, error } = (rawRecord.deletedAt ? recordSchema : readingSchema).safeParse(rawRecord);
    if (data) records.push(data);
    else rejected.push({ id: rawRecord.id, reason: `${error.issues[0].path.join('.')}: ${error.issues[0].message}` });
  }
  return Response.json({ acceptedIds: account.pushRecords(records), rejected });
}

export function createFakeServer(extraRoutes: FakeRoutes = {}) {
  const accountsByEmail = new Map<string, FakeAccount>();
  const emailsByToken = new Map<string, string>();
  const codesByEmail = new Map<string, { code: string; failureCount: number }>();
  const requests: FakeRequest[] = [];
  let interceptor: Interceptor | null = null;

  /** Returns the account of `email`, creating it if necessary. */
  function getAccount(email = TEST_EMAIL) {
    if (!accountsByEmail.has(email)) accountsByEmail.set(email, createFakeAccount());
    return accountsByEmail.get(email)!;
  }

  function findAccount(token: string) {
    return accountsByEmail.get(emailsByToken.get(token) ?? '');
  }

  function issueCredentials(email: string) {
    const token = randomUUID();
    emailsByToken.set(token, email);
    return { token, userId: getAccount(email).userId };
  }

  function revokeToken(token: string) {
    const account = findAccount(token);
    emailsByToken.delete(token);
    account?.changeListeners.forEach((listener) => listener());
  }

  function revokeAllTokens(email = TEST_EMAIL) {
    for (const [token, tokenEmail] of emailsByToken) if (tokenEmail === email) revokeToken(token);
  }

  const publicRoutes: Record<string, (request: FakeRequest) => Response> = {
    'POST /auth/request-code'({ body }) {
      codesByEmail.set(body.email.toLowerCase(), { code: String(randomInt(100_000, 1_000_000)), failureCount: 0 });
      return createEmptyResponse();
    },
    'POST /auth/verify'({ body }) {
      const email = body.email.toLowerCase();
      const sentCode = codesByEmail.get(email);
      if (!sentCode) return createErrorResponse(401, 'invalid_code');
      if (sentCode.failureCount >= MAX_FAILURES_PER_CODE) return createErrorResponse(429, 'code_attempt_limit');
      if (sentCode.code !== body.code) {
        sentCode.failureCount += 1;
        return createErrorResponse(401, 'invalid_code');
      }
      codesByEmail.delete(email);
      return Response.json(issueCredentials(email));
    },
  };

  const authenticatedRoutes: FakeRoutes = {
    'POST /sync/push': handlePush,
    'GET /sync/pull': ({ query }, account) => Response.json(account.pullPage(query.get('since'))),
    'GET /account/export'(_request, account) {
      const readings = account.listRecords().filter(isLiveReading);
      return Response.json({ format: 'sixfold-backup', version: 1, exportedAt: TEST_NOW, readings });
    },
    'POST /auth/signout'({ token }) {
      revokeToken(token);
      return createEmptyResponse();
    },
    'DELETE /account'({ token }) {
      const email = emailsByToken.get(token)!;
      revokeAllTokens(email);
      accountsByEmail.delete(email);
      return createEmptyResponse();
    },
    ...extraRoutes,
  };

  async function routeRequest(request: FakeRequest) {
    const { route, token } = request;
    if (route in publicRoutes) return publicRoutes[route](request);
    if (!(route in authenticatedRoutes)) return Response.json({ detail: 'Not Found' }, { status: 404 });
    const account = findAccount(token);
    return account ? authenticatedRoutes[route](request, account) : createErrorResponse(401, 'invalid_token');
  }

  async function handleRequest(rawRequest: Request) {
    const request = await parseRequest(rawRequest);
    requests.push(request);
    return interceptor ? interceptor(request, () => routeRequest(request)) : routeRequest(request);
  }

  return {
    /** Every request received so far, oldest first. */
    requests,
    getAccount,
    issueCredentials,
    revokeAllTokens,
    getLatestCode: (email = TEST_EMAIL) => codesByEmail.get(email)!.code,
    setInterceptor(nextInterceptor: Interceptor | null) {
      interceptor = nextInterceptor;
    },
    /** Returns the app's real client, connected to this server while `network` is online. */
    createClient(network?: Network) {
      const isReachable = () => network?.getState().isOnline ?? true;
      return createApiClient('https://api.example.com', {
        async fetch(request) {
          if (!isReachable()) throw new TypeError('Network request failed');
          return handleRequest(request);
        },
        openSocket: () => openFakeEventSocket({ isReachable, findAccount }),
      });
    },
  };
}
