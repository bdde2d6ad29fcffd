import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device without a haptic engine rejects these calls, which needs no handling.
const ignoreRejection = () => undefined;

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreRejection);
}

export function playResultHaptic(result: 'success' | 'error'): void {
  notificationAsync(
    result === 'error' ? NotificationFeedbackType.Error : NotificationFeedbackType.Success,
  ).catch(ignoreRejection);
}
