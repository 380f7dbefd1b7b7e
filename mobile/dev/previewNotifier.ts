import { getNextReminderDate, REMINDER_TEXT, type ReminderSchedule } from '@/domain/reminders';
import type { Notifier } from '@/services/notifier';
import { previewDialogs } from './previewDialogs';
import { getPreviewOption } from './previewOptions';

const PERMISSION_STORAGE_KEY = 'notificationPermission';

async function hasPermission(): Promise<boolean> {
  return localStorage.getItem(PERMISSION_STORAGE_KEY) === 'granted';
}

async function showPermissionDialog(title: string, message: string): Promise<void> {
  const isGranted = await previewDialogs.requestConfirmation({
    title,
    message,
    confirmLabel: 'Allow',
    cancelLabel: 'Don’t allow',
  });
  localStorage.setItem(PERMISSION_STORAGE_KEY, isGranted ? 'granted' : 'denied');
}

/**
 * Shows a due reminder as a dialog while the tab is open.
 * `?reminder=pressed` starts the app as a press on a reminder does, and `?reminder=failing` makes scheduling fail.
 */
export function createPreviewNotifier(): Notifier {
  let deliveryTimer: ReturnType<typeof setTimeout> | undefined;
  let pressListener: (() => void) | undefined;
  let isPressPending = getPreviewOption('reminder') === 'pressed';

  function reportPendingPress(): void {
    if (!isPressPending || !pressListener) return;
    isPressPending = false;
    pressListener();
  }

  function scheduleDelivery(schedule: ReminderSchedule): void {
    const delayMs = getNextReminderDate(schedule, new Date()).getTime() - Date.now();
    deliveryTimer = setTimeout(async () => {
      scheduleDelivery(schedule);
      isPressPending = await previewDialogs.requestConfirmation({
        title: 'Sixfold',
        message: REMINDER_TEXT,
        confirmLabel: 'Open',
        cancelLabel: 'Dismiss',
      });
      reportPendingPress();
    }, delayMs);
  }

  return {
    hasPermission,
    async requestPermission() {
      if (localStorage.getItem(PERMISSION_STORAGE_KEY) === null) {
        await showPermissionDialog('Allow notifications?', 'Sixfold would like to send you reminders.');
      }
      return hasPermission();
    },
    async schedule(schedule) {
      if (getPreviewOption('reminder') === 'failing') throw new Error('Scheduling is disabled by reminder=failing');
      scheduleDelivery(schedule);
      return crypto.randomUUID();
    },
    cancel: async () => clearTimeout(deliveryTimer),
    async openSystemSettings() {
      await showPermissionDialog('Notification settings', 'A phone opens its own settings for Sixfold here.');
      // AppState reports this event as a return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      reportPendingPress();
      return () => {
        pressListener = undefined;
      };
    },
  };
}
