import { AccessibilityInfo } from 'react-native';

import { screenReader } from '@/core/device/native/screenReader';

const mockedInfo = jest.mocked(AccessibilityInfo);

test('an announcement waits for the speech in progress', () => {
  screenReader.announceMessage('Saved');

  expect(mockedInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
    queue: true,
  });
});

test.each([
  [false, 10_000, 10_000],
  [true, 10_000, 20_000],
  [true, 60_000, 60_000],
])(
  'isEnabled=%s and recommendedMs=%d give timeoutMs=%d',
  async (isEnabled, recommendedMs, expectedMs) => {
    mockedInfo.isScreenReaderEnabled.mockResolvedValue(isEnabled);
    mockedInfo.getRecommendedTimeoutMillis.mockResolvedValue(recommendedMs);

    expect(await screenReader.getTimeoutMs(5_000)).toBe(expectedMs);
  },
);
