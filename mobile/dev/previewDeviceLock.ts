import type { DeviceLock } from '@/services/deviceLock';
import { previewDialogs } from './previewDialogs';

export function createPreviewDeviceLock(): DeviceLock {
  return {
    authenticateOwner: () =>
      previewDialogs.requestConfirmation({
        title: 'Is it you?',
        message: 'A phone checks your face, fingerprint or passcode here.',
        confirmLabel: 'Verify',
        cancelLabel: 'Cancel',
      }),
  };
}
