import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import type { TextColorName } from '@/components/shared/ThemedText';
import type { TypesetFormula } from '@/services/typesetting';
import { FONT_FAMILY, usePalette } from '@/theme';
import { FORMULA_PADDING, getPaddedLength } from './formulaMetrics';

interface FormulaImageProps {
  formula: TypesetFormula;
  /** The dp for each font unit. */
  scale: number;
  color: TextColorName;
  style?: StyleProp<ViewStyle>;
}

/** Draws a typeset formula with one Path for each color. The parent gives it an accessible name. */
export function FormulaImage({ formula, scale, color, style }: FormulaImageProps): ReactNode {
  const palette = usePalette();
  const baseline = getPaddedLength(formula.ascent, scale);
  const height = baseline + getPaddedLength(formula.descent, scale);
  const width = FORMULA_PADDING + getPaddedLength(formula.width, scale);
  const viewBox = [-FORMULA_PADDING, -baseline, width, height].map((length) => length / scale);
  // A formula in any other color may stand on a fill where primary is unreadable.
  const tintColor = color === 'text' ? palette.primary : palette[color];
  return (
    <Svg aria-hidden width={width} height={height} viewBox={viewBox.join(' ')} style={style}>
      {formula.path !== '' && <Path d={formula.path} fill={palette[color]} />}
      {formula.tintedPath !== '' && <Path d={formula.tintedPath} fill={tintColor} />}
      {formula.words.map(({ text, ...placement }, index) => (
        <Text key={index} {...placement} fontFamily={FONT_FAMILY.regular} fill={palette[color]}>
          {text}
        </Text>
      ))}
    </Svg>
  );
}
