import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createExpoNotifier } from './notifier';
import { isSystemPromptOpen } from './systemPrompts';

// jest-expo has no mock of Android's channel manager, so the actual module cannot load.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly' },
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

beforeEach(() => {
  jest.clearAllMocks();
  notifications.setNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.DEFAULT });
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

// The expected triggers are the records that TriggerRecords.swift and NotificationScheduler.kt read.
describe('scheduling', () => {
  test('passes a daily trigger and the reminder text', async () => {
    await createExpoNotifier().schedule({ mode: 'daily', weekday: 3, time: '21:05' });

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { body: 'Time for a reflection', sound: true },
      trigger: { type: 'daily', hour: 21, minute: 5, channelId: 'reminders' },
    });
  });

  test.each([
    ['Sunday', 1, 0],
    ['Saturday', 7, 6],
  ])('passes %s as weekday %i', async (_name, expectedWeekday, weekday) => {
    await createExpoNotifier().schedule({ mode: 'weekly', weekday, time: '08:00' });

    expect(notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
      type: 'weekly',
      weekday: expectedWeekday,
      hour: 8,
      minute: 0,
      channelId: 'reminders',
    });
  });

  test('cancels every scheduled notification', async () => {
    await createExpoNotifier().cancel();

    expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test('shows a silent banner while the app is open', async () => {
    createExpoNotifier();
    const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: false });
  });
});

describe('permission', () => {
  test('requests alerts and sound, and no badge', async () => {
    await createExpoNotifier().requestPermission();

    expect(notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
      android: {},
    });
  });

  test('creates the channel on Android only', async () => {
    await createExpoNotifier().requestPermission();

    expect(notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ ios: [], android: [['reminders', { name: 'Reminders', importance: 5 }]] }),
    );
  });

  test('marks the request as a system prompt', async () => {
    notifications.requestPermissionsAsync.mockImplementation(async () => {
      expect(isSystemPromptOpen()).toBe(true);
      return { status: 'granted' };
    });

    expect(await createExpoNotifier().requestPermission()).toBe(true);
  });

  test.each([
    [{ status: 'granted', granted: true }, true],
    [{ status: 'undetermined', granted: false }, false],
    [{ status: 'denied', granted: true }, false],
  ])('reads the response %j as %s', async (response, expected) => {
    notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createExpoNotifier().hasPermission()).toBe(expected);
  });

  test('treats a blocked channel as a refusal on Android only', async () => {
    notifications.setNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.NONE });

    expect(await createExpoNotifier().hasPermission()).toBe(Platform.select({ ios: true, android: false }));
  });

  test('opens the system settings of the app', async () => {
    await createExpoNotifier().openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('presses', () => {
  const listener = jest.fn();

  test('reports the press that launched the app', () => {
    notifications.getLastNotificationResponse.mockReturnValueOnce({});

    createExpoNotifier().subscribeToPresses(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('clears a reported press, so that a later subscriber does not repeat it', () => {
    notifications.getLastNotificationResponse.mockReturnValueOnce({});

    createExpoNotifier().subscribeToPresses(listener);

    expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('reports each press on a repeating reminder, whose identifier never changes', () => {
    const response = { notification: { request: { identifier: 'reminder' } } };
    createExpoNotifier().subscribeToPresses(listener);
    const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(response);
    emitResponse(response);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
