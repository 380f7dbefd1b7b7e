import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { trackSystemPrompt } from './systemPrompts';

export interface DeviceLock {
  /** Resolves to whether the device has a passcode, PIN or pattern. Biometrics require one. */
  hasPasscode(): Promise<boolean>;
  /** Prompts for biometrics, with the passcode as fallback. Resolves to whether the owner was verified. */
  authenticateOwner(promptMessage: string): Promise<boolean>;
  enableAppSwitcherProtection(): Promise<void>;
  disableAppSwitcherProtection(): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

export function createExpoDeviceLock(): DeviceLock {
  // The blur exists only on iOS. Android's equivalent is FLAG_SECURE, which also blocks screenshots.
  const isIos = Platform.OS === 'ios';
  return {
    // isEnrolledAsync reports biometrics only.
    hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    async authenticateOwner(promptMessage) {
      const { success } = await trackSystemPrompt(() =>
        authenticateAsync({ promptMessage, disableDeviceFallback: false, requireConfirmation: false }),
      );
      return success;
    },
    enableAppSwitcherProtection: () =>
      isIos
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.preventScreenCaptureAsync(),
    disableAppSwitcherProtection: () =>
      isIos ? ScreenCapture.disableAppSwitcherProtectionAsync() : ScreenCapture.allowScreenCaptureAsync(),
  };
}
