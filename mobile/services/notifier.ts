import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { parseTimeOfDay, REMINDER_TEXT, type ReminderSchedule } from '@/domain/reminders';
import { trackSystemPrompt } from './systemPrompts';

export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Resolves to whether notifications are allowed. After a refusal the system may answer without a prompt. */
  requestPermission(): Promise<boolean>;
  /** Schedules a repeating reminder, and resolves to its notification id. */
  schedule(schedule: ReminderSchedule): Promise<string>;
  /** Cancels every scheduled reminder, including one whose id was never stored. */
  cancel(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Reports each press on a reminder once, including a press before the call. Returns the unsubscribe function. */
  subscribeToPresses(listener: () => void): () => void;
}

const CHANNEL_ID = 'reminders';

/** Creates Android's channel if it is absent, and resolves to it with the user's own changes. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function checkPermission(
  getStatus: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<boolean> {
  // Android prompts only once a channel exists, and lets the user block that channel alone.
  const channel = await ensureChannel();
  // On Android 13 and later, `granted` ignores the app-wide notification switch; `status` includes it.
  const { status } = await getStatus();
  return (
    status === Notifications.PermissionStatus.GRANTED && channel?.importance !== Notifications.AndroidImportance.NONE
  );
}

function createTrigger({ mode, weekday, time }: ReminderSchedule): Notifications.NotificationTriggerInput {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const trigger = { channelId: CHANNEL_ID, ...parseTimeOfDay(time) };
  // DateComponents on iOS and Calendar on Android number the weekdays from 1, for Sunday.
  return mode === 'daily' ? { ...trigger, type: DAILY } : { ...trigger, type: WEEKLY, weekday: weekday + 1 };
}

function subscribeToPresses(listener: () => void): () => void {
  function consumeResponse(): void {
    Notifications.clearLastNotificationResponse();
    listener();
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
  if (Notifications.getLastNotificationResponse()) consumeResponse();
  return () => subscription.remove();
}

export function createExpoNotifier(): Notifier {
  // Without a handler, a reminder that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: () => checkPermission(Notifications.getPermissionsAsync),
    requestPermission: () =>
      checkPermission(() =>
        trackSystemPrompt(() =>
          Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} }),
        ),
      ),
    async schedule(schedule) {
      await ensureChannel();
      return Notifications.scheduleNotificationAsync({
        content: { body: REMINDER_TEXT, sound: true },
        trigger: createTrigger(schedule),
      });
    },
    cancel: () => Notifications.cancelAllScheduledNotificationsAsync(),
    openSystemSettings: () => Linking.openSettings(),
    subscribeToPresses,
  };
}
