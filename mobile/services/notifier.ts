import * as Notifications from 'expo-notifications';

export interface Notifier {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
}

export function createExpoNotifier(): Notifier {
  return { requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted };
}
