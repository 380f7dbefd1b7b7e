import type { Notifier } from '@/services/notifier';
import { previewDialogs } from './previewDialogs';

export function createPreviewNotifier(): Notifier {
  return {
    requestPermission: () =>
      previewDialogs.requestConfirmation({
        title: 'Allow notifications?',
        message: 'Sixfold would like to send you reminders.',
        confirmLabel: 'Allow',
        cancelLabel: 'Don’t allow',
      }),
  };
}
