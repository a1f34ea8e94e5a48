import * as Haptics from 'expo-haptics';

export function playSelectionFeedback(): void {
  void Haptics.selectionAsync();
}

export function playSuccessFeedback(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
