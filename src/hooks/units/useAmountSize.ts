import { useContentWidth } from '@/components/formula/contentWidth';
import { useWindowMetrics } from '@/hooks/useWindowMetrics';
import { FONT_SIZE, type FontSizeName } from '@/theme';

const CANDIDATE_SIZES: readonly FontSizeName[] = ['xxl', 'xl', 'lg', 'md'];

/** The advance of a bold Lexend digit, in em. */
const DIGIT_WIDTH = 0.6;

/** The dp that a typical unit button and the copy icon take from an amount's row. */
const CONTROLS_WIDTH = 124;

/** The largest font size at which `text` fits beside a unit button. */
export function useAmountSize(text: string): FontSizeName {
  const { fontScale } = useWindowMetrics();
  const availableWidth = useContentWidth() - CONTROLS_WIDTH;
  const narrowCharacterCount = text.match(/[ .,]/g)?.length ?? 0;
  const textWidth = (text.length - narrowCharacterCount / 2) * DIGIT_WIDTH;
  const maxFontSize = availableWidth / (textWidth * fontScale);
  return CANDIDATE_SIZES.find((size) => FONT_SIZE[size] <= maxFontSize) ?? 'sm';
}
