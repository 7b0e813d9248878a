import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { reportUnexpectedError } from '../crashReports';

export function playSuccessHaptic(): void {
  // Browsers log an error for a vibration that does not follow a tap.
  if (Platform.OS === 'web') return;
  notificationAsync(NotificationFeedbackType.Success).catch(reportUnexpectedError);
}
