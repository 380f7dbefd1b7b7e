import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import type { ReadingRecord } from '@/domain/reading';
import { ServicesContext, type Services } from '@/state/services';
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

/** Renders the whole app at `path`, on real SQLite and fake device services, with Jest's fake timers. */
export async function renderApp(
  path: string,
  { readings = [], ...overrides }: Partial<Services> & { readings?: ReadingRecord[] } = {},
) {
  const services = await createFakeServices(overrides);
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
  return { ...services, user: userEvent.setup() };
}
