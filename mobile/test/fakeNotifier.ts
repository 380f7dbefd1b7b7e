import { randomUUID } from 'node:crypto';
import type { ReminderSchedule } from '@/domain/reminders';

/** `isPermissionGranted` is both the current permission and the answer to a request. */
export function createFakeNotifier({ isPermissionGranted = true } = {}) {
  let schedules: ReminderSchedule[] = [];
  let pressListener: (() => void) | undefined;
  let isPressPending = false;

  function pressReminder() {
    isPressPending = pressListener === undefined;
    pressListener?.();
  }

  return {
    hasPermission: async () => isPermissionGranted,
    requestPermission: jest.fn(async () => isPermissionGranted),
    schedule: jest.fn(async ({ mode, weekday, time }: ReminderSchedule) => {
      schedules.push({ mode, weekday, time });
      return randomUUID();
    }),
    cancel: jest.fn(async () => {
      schedules = [];
    }),
    openSystemSettings: jest.fn(async () => undefined),
    subscribeToPresses(listener: () => void) {
      pressListener = listener;
      if (isPressPending) pressReminder();
      return () => {
        pressListener = undefined;
      };
    },

    pressReminder,
    listSchedules: () => schedules,
    setPermission(isGranted: boolean) {
      isPermissionGranted = isGranted;
    },
  };
}
