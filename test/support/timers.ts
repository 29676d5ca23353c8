import { act } from '@testing-library/react-native';

/** Advances the fake timers and flushes the promises and renders that follow. */
export async function advanceTimers(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
