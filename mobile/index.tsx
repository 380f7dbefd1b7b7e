import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { NativeDateTimeInput } from '@/components/native/NativeDateTimeInput';
import { NativeMenu } from '@/components/native/NativeMenu';
import { createDatabase } from '@/db/database';
import { createExpoSqlExecutor } from '@/db/expoSqlExecutor';
import { systemClock } from '@/services/clock';
import { createExpoDeviceLock } from '@/services/deviceLock';
import { systemDialogs } from '@/services/dialogs';
import { createExpoFiles } from '@/services/files';
import { expoHaptics } from '@/services/haptics';
import { createExpoNotifier } from '@/services/notifier';
import { secureRandomSource } from '@/services/randomSource';
import { nativeAppearance } from '@/services/systemAppearance';
import type { Services } from '@/state/services';
import { App } from './App';

// StartupGate hides the splash screen when the fonts and the journal are ready.
void SplashScreen.preventAutoHideAsync();

const services: Services = {
  database: createDatabase(createExpoSqlExecutor()),
  preferenceStorage: AsyncStorage,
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
