// Haptic feedback for selections and completed actions.

import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function playSelectionHaptic() {
  selectionAsync();
}

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success);
}
