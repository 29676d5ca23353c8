import { useWindowDimensions } from 'react-native';
import { useContentWidth } from '@/components/formula/contentWidth';
import { FONT_SIZE, type FontSizeName } from '@/theme';

const CANDIDATE_SIZES: readonly FontSizeName[] = ['xxl', 'xl', 'lg', 'md'];

/** The advance of a bold Lexend digit, in em. */
const DIGIT_WIDTH = 0.6;

/** The dp that a typical unit button and the copy icon take from an amount's row. */
const CONTROLS_WIDTH = 124;

/** The largest font size at which `characterCount` characters fit beside a unit button. */
export function useAmountSize(characterCount: number): FontSizeName {
  const { fontScale } = useWindowDimensions();
  const availableWidth = useContentWidth() - CONTROLS_WIDTH;
  const maxFontSize = availableWidth / (characterCount * DIGIT_WIDTH * fontScale);
  return CANDIDATE_SIZES.find((size) => FONT_SIZE[size] <= maxFontSize) ?? 'sm';
}
