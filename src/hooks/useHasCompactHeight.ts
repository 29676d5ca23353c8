import { useWindowDimensions } from 'react-native';
import { SIZE } from '@/theme';

/** True in a low window, such as that of a phone in landscape. */
export function useHasCompactHeight(): boolean {
  return useWindowDimensions().height < SIZE.compactHeightBreakpoint;
}
