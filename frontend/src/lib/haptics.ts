import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const FEELS = {
  // On Android, only this kind obeys the phone's switch for touch feedback.
  tap: () =>
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
      : Haptics.selectionAsync(),
  right: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  wrong: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** A browser's vibration is a buzz, too strong for every tap, so only phones get these. */
export function haptic(feel: keyof typeof FEELS): void {
  // A phone without a motor rejects.
  if (Platform.OS !== 'web') FEELS[feel]().catch(() => undefined);
}
