import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../ports/haptics';

const iosHaptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};

// These effects follow the system's touch feedback setting, and exist at every API level.
const androidHaptics: Haptics = {
  playSelection: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  playSuccess: () => void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
};

export const haptics = Platform.OS === 'ios' ? iosHaptics : androidHaptics;
