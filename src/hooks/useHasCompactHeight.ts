import { SIZE } from '@/theme';
import { useWindowMetrics } from './useWindowMetrics';

/** True in a low window, such as that of a phone in landscape. */
export function useHasCompactHeight(): boolean {
  return useWindowMetrics().height < SIZE.compactHeightBreakpoint;
}
