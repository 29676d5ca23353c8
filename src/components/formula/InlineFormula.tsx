import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { TextColorName } from '@/components/shared/ThemedText';
import { useWindowMetrics } from '@/hooks/useWindowMetrics';
import type { TypesetFormula } from '@/services/typesetting';
import type { FontSizeName } from '@/theme';
import { FormulaImage } from './FormulaImage';
import { FORMULA_PADDING, getPaddedLength, useFormulaScale } from './formulaMetrics';

interface InlineFormulaProps {
  formula: TypesetFormula & { readonly speech: string };
  size: FontSizeName;
  color: TextColorName;
}

/** From Android 14 on, a font scale above 1 enlarges long lengths less than short ones. */
const NONLINEAR_SCALING_API_LEVEL = 34;

/** A formula inside a Text. Its frame ends at the baseline, and its descent overflows the frame. */
export function InlineFormula({ formula, size, color }: InlineFormulaProps): ReactNode {
  const scale = useFormulaScale(size);
  const nativeScale = getNativeFrameScale(useWindowMetrics().fontScale);
  const frame = {
    width: (formula.width * scale) / nativeScale,
    height: getPaddedLength(formula.ascent, scale) / nativeScale,
  };
  // On a phone, the name of the parent Text already contains `formula.speech`.
  const isHidden = Platform.OS !== 'web' || formula.speech === '';

  return (
    <View role="img" aria-label={formula.speech} aria-hidden={isHidden} style={frame}>
      <FormulaImage
        formula={formula}
        scale={scale}
        color={color}
        style={[styles.image, { bottom: -getPaddedLength(formula.descent, scale) }]}
      />
    </View>
  );
}

/** Android reads an inline view's size as sp. Returns the least factor that it then applies. */
function getNativeFrameScale(fontScale: number): number {
  if (Platform.OS !== 'android') return 1;
  return Platform.Version < NONLINEAR_SCALING_API_LEVEL ? fontScale : Math.min(fontScale, 1);
}

const styles = StyleSheet.create({ image: { position: 'absolute', left: -FORMULA_PADDING } });
