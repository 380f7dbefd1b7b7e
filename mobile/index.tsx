import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { resolveBaseUrl } from '@/api/baseUrl';
import { createApiClient } from '@/api/client';
import { NativeDateTimeInput } from '@/components/native/NativeDateTimeInput';
import { NativeMenu } from '@/components/native/NativeMenu';
import { createDatabase } from '@/db/database';
import { createExpoSqlExecutor } from '@/db/expoSqlExecutor';
import { systemClock } from '@/services/clock';
import { createExpoDeviceLock } from '@/services/deviceLock';
import { systemDialogs } from '@/services/dialogs';
import { createExpoFiles } from '@/services/files';
import { expoHaptics } from '@/services/haptics';
import { createExpoNetwork } from '@/services/network';
import { createExpoNotifier } from '@/services/notifier';
import { secureRandomSource } from '@/services/randomSource';
import { nativeAppearance } from '@/services/systemAppearance';
import { secureTokenStore } from '@/services/tokenStore';
import type { Services } from '@/state/services';
import { App } from './App';

// StartupGate hides the splash screen when the fonts and the journal are ready.
void SplashScreen.preventAutoHideAsync();

const apiBaseUrl = resolveBaseUrl({
  configuredUrl: process.env.EXPO_PUBLIC_API_URL,
  isDevelopment: __DEV__,
  // expo-constants knows Metro's host only in Expo Go and expo-dev-client, not in a plain development build.
  bundleUrl: import.meta.url,
});

const services: Services = {
  database: createDatabase(createExpoSqlExecutor()),
  preferenceStorage: AsyncStorage,
  api: apiBaseUrl === null ? null : createApiClient(apiBaseUrl),
  tokenStore: secureTokenStore,
  network: createExpoNetwork(),
  clock: systemClock,
  randomSource: secureRandomSource,
  haptics: expoHaptics,
  dialogs: systemDialogs,
  files: createExpoFiles(),
  notifier: createExpoNotifier(),
  deviceLock: createExpoDeviceLock(),
  controls: { Menu: NativeMenu, DateTimeInput: NativeDateTimeInput },
  systemAppearance: nativeAppearance,
};

registerRootComponent(() => <App services={services} />);
