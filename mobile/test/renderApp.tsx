import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { activateAccount } from '@/db/account';
import type { ReadingRecord } from '@/domain/reading';
import { createStore } from '@/services/store';
import { ServicesContext, type Services } from '@/state/services';
import { createAuthenticator } from '@/sync/authenticator';
import { createFakeServer, TEST_EMAIL, type FakeServer } from './fakeServer';
import { createFakeServices } from './fakeServices';
import { storeRecords } from './readings';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Runs the timers due within `milliseconds`, and the queries and renders that follow from them. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  // Each render can start a query, whose result arrives on the next timer.
  for (let round = 0; round < 6; round += 1) await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime();
}

interface RenderOptions extends Partial<Services> {
  readings?: ReadingRecord[];
  server?: FakeServer;
  /** Starts signed in to `server` as `TEST_EMAIL`. */
  isSignedIn?: boolean;
  isOnline?: boolean;
}

async function storeSignIn(services: Services, server: FakeServer) {
  const { token, userId } = server.issueCredentials(TEST_EMAIL);
  await services.database.runTransaction((session) => activateAccount(session, { userId, email: TEST_EMAIL }));
  await createAuthenticator(services).storeToken(token);
}

/** Renders the whole app at `path`, on real SQLite and fake device services, with Jest's fake timers. */
export async function renderApp(
  path: string,
  { readings = [], server = createFakeServer(), isSignedIn = false, isOnline = true, ...overrides }: RenderOptions = {},
) {
  const network = createStore({ isOnline });
  const services = await createFakeServices({ network, api: server.createClient(network), ...overrides });
  if (isSignedIn) await storeSignIn(services, server);
  if (readings.length > 0) await storeRecords(services.database, readings);
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime();

  async function setOnline(isNowOnline: boolean) {
    act(() => network.setState({ isOnline: isNowOnline }));
    await advanceTime();
  }

  return { ...services, server, setOnline, user: userEvent.setup() };
}
