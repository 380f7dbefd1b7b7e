import '@expo/metro-runtime';
import './preview.css';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { DEVELOPMENT_API_PORT } from '@/api/baseUrl';
import { createApiClient } from '@/api/client';
import { App } from '@/App';
import { systemClock } from '@/services/clock';
import { expoHaptics } from '@/services/haptics';
import { createExpoNetwork } from '@/services/network';
import { secureRandomSource } from '@/services/randomSource';
import type { Services } from '@/state/services';
import { applyFontScale } from './fontScale';
import { previewAppearance } from './previewAppearance';
import { createPreviewDatabase } from './previewDatabase';
import { PreviewDateTimeInput } from './PreviewDateTimeInput';
import { createPreviewDeviceLock } from './previewDeviceLock';
import { previewDialogs } from './previewDialogs';
import { createPreviewFiles } from './previewFiles';
import { PreviewMenu } from './PreviewMenu';
import { createPreviewNotifier } from './previewNotifier';
import { getPreviewOption } from './previewOptions';
import { previewTokenStore } from './previewTokenStore';

applyFontScale(Number(getPreviewOption('fontScale') ?? 1));

// An empty `apiUrl` previews a build that has no server.
const apiBaseUrl = getPreviewOption('apiUrl') ?? `http://${location.hostname}:${DEVELOPMENT_API_PORT}`;

const services: Services = {
  database: createPreviewDatabase(),
  preferenceStorage: AsyncStorage,
  api: apiBaseUrl === '' ? null : createApiClient(apiBaseUrl),
  tokenStore: previewTokenStore,
  network: createExpoNetwork(),
  clock: systemClock,
  randomSource: secureRandomSource,
  haptics: expoHaptics,
  dialogs: previewDialogs,
  files: createPreviewFiles(),
  notifier: createPreviewNotifier(),
  deviceLock: createPreviewDeviceLock(),
  controls: { Menu: PreviewMenu, DateTimeInput: PreviewDateTimeInput },
  systemAppearance: previewAppearance,
};

registerRootComponent(() => <App services={services} />);
