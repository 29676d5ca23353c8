import { createContext, useContext } from 'react';
import { useWindowMetrics } from '@/hooks/useWindowMetrics';
import { SIZE, SPACING } from '@/theme';

/** The width in dp that formulas may fill. It is computed, not measured, to save a layout pass. */
export const ContentWidthContext = createContext<number | null>(null);

/** The screen's margins and a Card's padding. */
export const CARD_INSET = 4 * SPACING.md;

/** Without a provider, this is the width inside a Card that spans the screen's column. */
export function useContentWidth(): number {
  const { width } = useWindowMetrics();
  return useContext(ContentWidthContext) ?? Math.min(width, SIZE.readableWidth) - CARD_INSET;
}
