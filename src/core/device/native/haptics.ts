import * as Haptics from 'expo-haptics';

import type { HapticsAdapter } from '../types';

const FEEDBACK_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export const haptics: HapticsAdapter = {
  playSelection: () => void Haptics.selectionAsync(),
  playResult: (result) => void Haptics.notificationAsync(FEEDBACK_TYPES[result]),
};
