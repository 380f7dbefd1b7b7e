import '@expo/metro-runtime';
import './preview.css';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { systemClock } from '@/services/clock';
import { expoHaptics } from '@/services/haptics';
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

applyFontScale(Number(getPreviewOption('fontScale') ?? 1));

const services: Services = {
  database: createPreviewDatabase(),
  preferenceStorage: AsyncStorage,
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
