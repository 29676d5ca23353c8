import { useWindowDimensions } from 'react-native';
import { useContentWidth } from '@/components/formula/contentWidth';
import { SPACING } from '@/theme';

export const CELL_GAP = SPACING.sm;

/** Holds a short label and about five digits at the default font size. */
const MIN_CELL_WIDTH = 88;

/** The width that the fields share, which is that of a Card with its padding. */
export function useFormWidth(): number {
  return useContentWidth() + 2 * SPACING.md;
}

/** How many cells fit side by side at the system font size. */
export function useMaxColumnCount(): number {
  const { fontScale } = useWindowDimensions();
  return Math.max(
    1,
    Math.floor((useFormWidth() + CELL_GAP) / (MIN_CELL_WIDTH * fontScale + CELL_GAP))
  );
}

export function getCellWidth(rowWidth: number, columnCount: number): number {
  return Math.floor((rowWidth - (columnCount - 1) * CELL_GAP) / columnCount);
}
