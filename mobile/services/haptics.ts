import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export interface Haptics {
  playImpact(): void;
  playSuccess(): void;
}

// A device without a vibration motor rejects these calls; the feedback is optional.
export const expoHaptics: Haptics = {
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
};
