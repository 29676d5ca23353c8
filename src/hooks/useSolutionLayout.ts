import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE } from '@/theme';

interface SolutionLayout {
  readonly hasTwoColumns: boolean;
  /** The width of the screen's content with its margins, in dp. */
  readonly frameWidth: number;
}

export function useSolutionLayout(): SolutionLayout {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasTwoColumns = width >= SIZE.twoColumnBreakpoint;
  const maxWidth = hasTwoColumns ? SIZE.twoColumnWidth : SIZE.readableWidth;
  return { hasTwoColumns, frameWidth: Math.min(width - insets.left - insets.right, maxWidth) };
}
