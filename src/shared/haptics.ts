import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

// A phone without a vibrator is not an error for the user, so a failure is only logged.
function logHapticFailure(error: unknown): void {
  console.warn("Haptic feedback failed.", error);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(logHapticFailure);
}

export function playErrorHaptic(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(logHapticFailure);
}

export function playSelectionHaptic(): void {
  selectionAsync().catch(logHapticFailure);
}
