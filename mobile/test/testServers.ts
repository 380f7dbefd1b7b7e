import { createApiClient, type ApiClient } from '@/api/client';
import { startApiServer, type ApiServer } from './apiServer';
import { createFakeServer } from './fakeServer';

/** What the fake and the real server have in common. */
export interface TestServer {
  createClient(): ApiClient;
  getLatestCode(email: string): string | Promise<string>;
}

/** Declares the same tests twice: against the in-memory fake, and against the real API on PostgreSQL. */
export function describeEachServer(declareTests: (server: TestServer) => void) {
  describe('fake server', () => declareTests(createFakeServer()));

  describe('real server', () => {
    let apiServer: ApiServer;
    beforeAll(async () => {
      apiServer = await startApiServer();
    });
    afterAll(() => apiServer.stopServer());
    declareTests({
      createClient: () => createApiClient(apiServer.url),
      getLatestCode: (email) => apiServer.fetchLatestCode(email),
    });
  });
}
