import { useContentWidth } from '@/components/formula/contentWidth';
import { FRAME_INSET } from '@/components/mathField/MathField';
import { useFormSelector } from '@/hooks/input/formStore';
import { useWindowMetrics } from '@/hooks/useWindowMetrics';
import { getText, type Cell } from '@/services/input/drafts';
import { FONT_SIZE, SPACING, type FontSizeName } from '@/theme';

export const CELL_GAP = SPACING.sm;

/** Holds a short label and about five digits at the default font size. */
const MIN_CELL_WIDTH = 88;

/** What a symbol before the text, or a unit after it, takes of a cell. */
export const AFFIX_WIDTH = 20;

/** The average width of a Lexend digit or sign, in em. */
const CHARACTER_WIDTH = 0.58;

/** Largest first. */
const TEXT_SIZES: readonly FontSizeName[] = ['lg', 'md', 'sm'];

/** The width that the fields share, which is that of a Card with its padding. */
export function useFormWidth(): number {
  return useContentWidth() + 2 * SPACING.md;
}

/** How many cells fit side by side at the system font size. */
export function useMaxColumnCount(): number {
  const { fontScale } = useWindowMetrics();
  return Math.max(
    1,
    Math.floor((useFormWidth() + CELL_GAP) / (MIN_CELL_WIDTH * fontScale + CELL_GAP))
  );
}

export function getCellWidth(rowWidth: number, columnCount: number): number {
  return Math.floor((rowWidth - (columnCount - 1) * CELL_GAP) / columnCount);
}

/** The largest size at which `text` is estimated to fit. A text input reports no overflow. */
export function findFittingSize(
  text: string,
  cellWidth: number,
  fontScale: number
): FontSizeName | undefined {
  const emCount = text.length * CHARACTER_WIDTH;
  return TEXT_SIZES.find(
    (size) => emCount * FONT_SIZE[size] * fontScale <= cellWidth - 2 * FRAME_INSET
  );
}

/** True if a text of `cells` would be clipped at `cellWidth`, so that each needs a full row. */
export function useHasOverlongText(cells: readonly Cell[], cellWidth: number): boolean {
  const { fontScale } = useWindowMetrics();
  return useFormSelector(({ form }) =>
    cells.some((cell) => !findFittingSize(getText(form.drafts, cell.id), cellWidth, fontScale))
  );
}
