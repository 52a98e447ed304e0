import * as Haptics from 'expo-haptics';

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
  // A device without a vibration motor may reject the call.
  HAPTICS[kind]().catch(() => undefined);
}
