import { useWindowMetrics } from './useWindowMetrics';

const MIN_LARGE_FONT_SCALE = 1.5;

/** True if the system font is so large that a long word needs the whole width of a row. */
export function useHasLargeText(): boolean {
  return useWindowMetrics().fontScale >= MIN_LARGE_FONT_SCALE;
}
