import { AccessibilityInfo, Dimensions } from 'react-native';

/** Call it before rendering. The default is a 360 dp phone in portrait. */
export function setWindowMetrics(overrides = {}) {
  Dimensions.set({ window: { width: 360, height: 740, scale: 2, fontScale: 1, ...overrides } });
}

/** The texts that were sent to the screen reader, in order. */
export function listAnnouncements() {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  return calls.map(([text]) => text);
}
