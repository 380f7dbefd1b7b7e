// Starts the production entry as a release build does. Only native modules and Metro's route list are replaced.
import '@/test/androidNativeModules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';
import { askQuestion, tossLines } from '@/test/casting';
import { installNativeSqlite } from '@/test/nativeSqlite';
import { pressControl } from '@/test/pressControl';
import { advanceTime } from '@/test/renderApp';
import { createSqlJsExecutor } from '@/test/sqlJsExecutor';
import { durations } from '@/theme';

jest.mock('./routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

async function startProductionEntry() {
  const executeSql = await createSqlJsExecutor();
  installNativeSqlite(async () => executeSql);
  globalThis.expo.modules.ExpoNetwork = { getNetworkStateAsync: async () => ({ isConnected: true }) };
  globalThis.expo.modules.ExpoNotificationsEmitter = { getLastNotificationResponse: () => null };
  globalThis.__DEV__ = false;
  AppState.currentState = 'active';
  jest.useFakeTimers();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('./index');

  const [, getRootComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === 'main');
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  // Android reads the launch link asynchronously.
  await act(() => jest.advanceTimersByTimeAsync(200));
  await advanceTime();
  return { executeSql };
}

test('the production entry starts, casts a reading, and stores it with its notes', async () => {
  const { executeSql } = await startProductionEntry();
  expect(screen.getByText('No readings yet')).toBeOnTheScreen();

  await pressControl('New reading');
  await askQuestion('What now?');
  await tossLines(6);
  await advanceTime(durations.completedCastDelay);
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Wait a week.');
  await advanceTime(1000);

  expect(await executeSql('SELECT question, notes FROM readings')).toEqual([['What now?', 'Wait a week.']]);
});
