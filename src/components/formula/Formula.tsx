import { memo, useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { TextColorName } from '@/components/shared/ThemedText';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import type { Expr } from '@/services/math';
import { typesetFormula, type Alignment } from '@/services/typesetting';
import { SPACING, type FontSizeName } from '@/theme';
import { useContentWidth } from './contentWidth';
import { FormulaImage } from './FormulaImage';
import { FORMULA_PADDING, useFormulaScale } from './formulaMetrics';

interface FormulaProps {
  expr: Expr;
  size?: FontSizeName;
  color?: TextColorName;
  align?: Alignment;
  /** The dp of the content width that the formula's neighbors and margins take. */
  inset?: number;
}

/** What cannot break shrinks to fit down to this factor. Below it, the formula scrolls instead. */
const MIN_SHRINK_FACTOR = 0.78;

/** The extent of a bracket, in font units. Formulas without tall parts then share a baseline. */
const MIN_ASCENT = 750;
const MIN_DESCENT = 250;

/** A displayed formula that wraps at the content width and is spoken in words. */
export const Formula = memo(function Formula({
  expr,
  size = 'md',
  color = 'text',
  align = 'left',
  inset = 0,
}: FormulaProps): ReactNode {
  const options = usePrintOptions();
  const scale = useFormulaScale(size);
  const maxWidth = (useContentWidth() - inset - 2 * FORMULA_PADDING) / scale;
  const formula = useMemo(() => {
    const typeset = typesetFormula(expr, options, maxWidth, align);
    const ascent = Math.max(typeset.ascent, MIN_ASCENT);
    return { ...typeset, ascent, descent: Math.max(typeset.descent, MIN_DESCENT) };
  }, [expr, options, maxWidth, align]);

  const shrinkFactor = Math.min(1, maxWidth / formula.width);
  if (shrinkFactor < MIN_SHRINK_FACTOR) {
    return (
      <ScrollView horizontal persistentScrollbar tabIndex={0} style={styles.scroller}>
        <View accessible role="img" aria-label={formula.speech} style={styles.scrolledContent}>
          <FormulaImage formula={formula} scale={scale} color={color} />
        </View>
      </ScrollView>
    );
  }
  return (
    <View accessible role="img" aria-label={formula.speech} style={styles[align]}>
      <FormulaImage
        formula={formula}
        scale={scale * shrinkFactor}
        color={color}
        style={styles.image}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  left: { maxWidth: '100%', alignItems: 'flex-start' },
  center: { maxWidth: '100%', alignItems: 'center' },
  right: { maxWidth: '100%', alignItems: 'flex-end' },
  image: { maxWidth: '100%' },
  scroller: { maxWidth: '100%', flexGrow: 0 },
  scrolledContent: { paddingBottom: SPACING.sm },
});
