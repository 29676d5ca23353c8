import { memo, type ReactNode } from 'react';
import { FormulaImage } from '@/components/formula/FormulaImage';
import { ThemedText } from '@/components/shared/ThemedText';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { typesetFormula, UNITS_PER_EM } from '@/services/typesetting';
import { FONT_SIZE, SIZE, usePalette } from '@/theme';
import type { KeyFace } from './keyTable';

/** Six keys share a row at 320 dp, so a legend cannot grow further. */
export const MAX_KEY_FONT_SCALE = 1.3;

interface KeyLegendProps {
  face: KeyFace;
  color: 'primary' | 'text';
  isSmall: boolean;
}

export const KeyLegend = memo(function KeyLegend({
  face: { icon: Icon, text, expr },
  color,
  isSmall,
}: KeyLegendProps): ReactNode {
  const palette = usePalette();
  const printOptions = usePrintOptions();
  return (
    <>
      {Icon && <Icon size={SIZE.icon} color={palette[color]} />}
      {text !== undefined && (
        <ThemedText
          size={isSmall ? 'md' : 'lg'}
          weight="medium"
          color={color}
          selectable={false}
          maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
        >
          {text}
        </ThemedText>
      )}
      {expr && (
        <FormulaImage
          formula={typesetFormula(expr, printOptions, Infinity, 'left')}
          scale={(isSmall ? FONT_SIZE.lg : FONT_SIZE.xl) / UNITS_PER_EM}
          color={color}
        />
      )}
    </>
  );
});
