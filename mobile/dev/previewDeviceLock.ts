import type { DeviceLock } from '@/services/deviceLock';
import { previewDialogs } from './previewDialogs';
import { getPreviewOption } from './previewOptions';

/** `?passcode=none` simulates a phone without a passcode. */
export function createPreviewDeviceLock(): DeviceLock {
  return {
    hasPasscode: async () => getPreviewOption('passcode') !== 'none',
    authenticateOwner: (promptMessage) =>
      previewDialogs.requestConfirmation({
        title: promptMessage,
        message: 'A phone checks your face, fingerprint or passcode here.',
        confirmLabel: 'Verify',
        cancelLabel: 'Cancel',
      }),
    // A browser has no app switcher.
    enableAppSwitcherProtection: async () => undefined,
    disableAppSwitcherProtection: async () => undefined,
  };
}
