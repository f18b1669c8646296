import { AccessibilityInfo } from 'react-native';

import type { ScreenReaderAdapter } from '@/core/device/types';

const MIN_SCREEN_READER_TIMEOUT_MS = 20_000;

export const screenReader: ScreenReaderAdapter = {
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),

  async getTimeoutMs(defaultMs) {
    // Android's "Time to take action" setting; iOS returns the argument.
    const recommendedMs = await AccessibilityInfo.getRecommendedTimeoutMillis(defaultMs);
    const isEnabled = await AccessibilityInfo.isScreenReaderEnabled();
    return isEnabled ? Math.max(recommendedMs, MIN_SCREEN_READER_TIMEOUT_MS) : recommendedMs;
  },
};
