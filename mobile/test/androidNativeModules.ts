// Adds the Android-only native modules that jest-expo does not mock. Import it before the libraries that need them.
import { NativeModules } from 'react-native';

Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

Object.assign(globalThis.expo.modules, {
  ExpoUI: { getMaterialColors: () => ({}) },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async (_id: string, channel: object) => channel },
  ExpoNotificationChannelGroupManager: {},
});
