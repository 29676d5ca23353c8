import { useWindowMetrics } from '@/hooks/useWindowMetrics';
import { UNITS_PER_EM } from '@/services/typesetting';
import { FONT_SIZE, type FontSizeName } from '@/theme';

/** The TeX font has a smaller x-height than Lexend, so it is set larger than the text beside it. */
const MATH_MAGNIFICATION = 1.125;

/** The dp around a formula for glyphs that overhang their boxes, and for antialiasing. */
export const FORMULA_PADDING = 1;

/** The dp for each font unit of a formula beside text of `size`, at the system font size. */
export function useFormulaScale(size: FontSizeName): number {
  const { fontScale } = useWindowMetrics();
  return (FONT_SIZE[size] * MATH_MAGNIFICATION * fontScale) / UNITS_PER_EM;
}

/** The whole dp from the baseline to the edge of the image, for an ascent or a descent. */
export function getPaddedLength(length: number, scale: number): number {
  return Math.ceil(length * scale) + FORMULA_PADDING;
}
