import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android, `selectionAsync` needs the VIBRATE permission and the view haptics do not. */
export function playKeyHaptic(): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap);
  if (Platform.OS === 'ios') void selectionAsync();
}
