import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasCompactHeight } from '@/hooks/useHasCompactHeight';
import { useWindowMetrics } from '@/hooks/useWindowMetrics';
import { SIZE } from '@/theme';

/** On a phone in landscape, one column would show either the problem or its steps. */
const COMPACT_TWO_COLUMN_BREAKPOINT = 560;

interface SolutionLayout {
  readonly hasTwoColumns: boolean;
  /** The width of the screen's content with its margins, in dp. */
  readonly frameWidth: number;
}

export function useSolutionLayout(): SolutionLayout {
  const { width } = useWindowMetrics();
  const insets = useSafeAreaInsets();
  const breakpoint = useHasCompactHeight()
    ? COMPACT_TWO_COLUMN_BREAKPOINT
    : SIZE.twoColumnBreakpoint;
  const hasTwoColumns = width >= breakpoint;
  const maxWidth = hasTwoColumns ? SIZE.twoColumnWidth : SIZE.readableWidth;
  return { hasTwoColumns, frameWidth: Math.min(width - insets.left - insets.right, maxWidth) };
}
