import { createFakeServer, TEST_EMAIL } from '@/test/fakeServer';
import { createFakePreferenceStorage, createFakeTokenStore } from '@/test/fakeServices';
import { createAuthenticator, type Authenticator } from './authenticator';

async function createSignedInAuthenticator() {
  const server = createFakeServer();
  const services = {
    api: server.createClient(),
    tokenStore: createFakeTokenStore(),
    preferenceStorage: createFakePreferenceStorage(),
  };
  const authenticator = createAuthenticator(services);
  await authenticator.storeToken(server.issueCredentials(TEST_EMAIL).token);
  return { server, services, authenticator };
}

async function getStatusAfterRestart(services: Parameters<typeof createAuthenticator>[0]) {
  const authenticator = createAuthenticator(services);
  await authenticator.restoreToken();
  return authenticator.getState().status;
}

function sendPull(authenticator: Authenticator) {
  return authenticator.sendRequest((client) => client.GET('/sync/pull'));
}

test('authenticates requests with the stored token', async () => {
  const { authenticator } = await createSignedInAuthenticator();

  await expect(sendPull(authenticator)).resolves.toMatchObject({ hasMore: false });
});

test('stays signed in after a restart', async () => {
  const { services } = await createSignedInAuthenticator();

  expect(await getStatusAfterRestart(services)).toBe('signedIn');
});

test('deletes the token after a 401', async () => {
  const { server, services, authenticator } = await createSignedInAuthenticator();
  server.revokeAllTokens();

  await expect(sendPull(authenticator)).rejects.toMatchObject({ status: 401 });

  expect(await services.tokenStore.readToken()).toBeNull();
});

test("keeps the token after a proxy's HTML 401 page", async () => {
  const { server, authenticator } = await createSignedInAuthenticator();
  server.setInterceptor(() => new Response('<h1>Authorization Required</h1>', { status: 401 }));

  await expect(sendPull(authenticator)).rejects.toMatchObject({ status: 401 });

  expect(authenticator.getState().status).toBe('signedIn');
});

test('still reports an expired sign-in after a restart', async () => {
  const { server, services, authenticator } = await createSignedInAuthenticator();
  server.revokeAllTokens();

  await expect(sendPull(authenticator)).rejects.toMatchObject({ status: 401 });

  expect(await getStatusAfterRestart(services)).toBe('expired');
});

test('ignores a 401 for a token that has been replaced', async () => {
  const { server, authenticator } = await createSignedInAuthenticator();
  server.revokeAllTokens();
  server.setInterceptor(async (_request, forwardRequest) => {
    await authenticator.storeToken(server.issueCredentials(TEST_EMAIL).token);
    return forwardRequest();
  });

  await expect(sendPull(authenticator)).rejects.toMatchObject({ status: 401 });

  expect(authenticator.getState().status).toBe('signedIn');
});

test('ignores a token that the keychain kept from an earlier installation', async () => {
  const { services } = await createSignedInAuthenticator();

  const status = await getStatusAfterRestart({ ...services, preferenceStorage: createFakePreferenceStorage() });

  expect(status).toBe('signedOut');
});

test('reports an expired sign-in when the keychain cannot be read', async () => {
  const { services } = await createSignedInAuthenticator();
  jest.spyOn(services.tokenStore, 'readToken').mockRejectedValue(new Error('could not decrypt the value'));

  expect(await getStatusAfterRestart(services)).toBe('expired');
});

test('stays signed out after a restart when the keychain refuses the deletion', async () => {
  const { services, authenticator } = await createSignedInAuthenticator();
  jest.spyOn(services.tokenStore, 'deleteToken').mockRejectedValue(new Error('keychain is unavailable'));

  await authenticator.discardToken();

  expect(await getStatusAfterRestart(services)).toBe('signedOut');
});
