import * as Haptics from 'expo-haptics';

// A device without a haptic engine rejects, and nothing depends on the feedback.
const play = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  choice: (): void => play(Haptics.selectionAsync()),
  press: (): void => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
