import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { createContext, use } from 'react';
import type { ApiClient } from '@/api/client';
import type { Database } from '@/db/database';
import type { Clock } from '@/services/clock';
import type { DeviceLock } from '@/services/deviceLock';
import type { Dialogs } from '@/services/dialogs';
import type { Files } from '@/services/files';
import type { Haptics } from '@/services/haptics';
import type { NativeControls } from '@/services/nativeControls';
import type { Network } from '@/services/network';
import type { Notifier } from '@/services/notifier';
import type { RandomSource } from '@/services/randomSource';
import type { SystemAppearance } from '@/services/systemAppearance';
import type { TokenStore } from '@/services/tokenStore';

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Services {
  database: Database;
  preferenceStorage: Pick<AsyncStorageStatic, 'getItem' | 'setItem'>;
  /** Null in a build that has no server address. */
  api: ApiClient | null;
  tokenStore: TokenStore;
  network: Network;
  clock: Clock;
  randomSource: RandomSource;
  haptics: Haptics;
  dialogs: Dialogs;
  files: Files;
  notifier: Notifier;
  deviceLock: DeviceLock;
  controls: NativeControls;
  systemAppearance: SystemAppearance;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
