import { memo, useMemo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/shared/ThemedText';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import type { Message } from '@/services/math';
import { typesetSentence } from '@/services/typesetting';
import { FormulaImage } from './FormulaImage';
import { FORMULA_PADDING, getPaddedLength, useFormulaScale } from './formulaMetrics';

interface SentenceProps extends Omit<ComponentProps<typeof ThemedText>, 'children'> {
  message: Message;
}

/** Keeps the punctuation after a formula on the formula's line. */
const WORD_JOINER = '\u2060';

/** A message in the interface font, with its formulas typeset inline. */
export const Sentence = memo(function Sentence({
  message,
  size = 'md',
  color = 'text',
  ...textProps
}: SentenceProps): ReactNode {
  const options = usePrintOptions();
  const scale = useFormulaScale(size);
  const parts = useMemo(() => typesetSentence(message, options), [message, options]);
  // A phone's screen reader reads a Text as one element, and skips the views inside it.
  const speech = parts.some((part) => typeof part !== 'string')
    ? parts.map((part) => (typeof part === 'string' ? part : part.speech)).join('')
    : undefined;

  return (
    <ThemedText {...textProps} size={size} color={color} aria-label={speech}>
      {parts.map((part, index) => {
        if (typeof part === 'string') {
          return index > 0 && !part.startsWith(' ') ? WORD_JOINER + part : part;
        }
        // An inline view stands on the baseline, so the formula's descent hangs out of it.
        const frame = { width: part.width * scale, height: getPaddedLength(part.ascent, scale) };
        return (
          <View
            key={index}
            role="img"
            aria-label={part.speech}
            aria-hidden={part.speech === ''}
            style={frame}
          >
            <FormulaImage formula={part} scale={scale} color={color} style={styles.image} />
          </View>
        );
      })}
    </ThemedText>
  );
});

const styles = StyleSheet.create({
  image: { position: 'absolute', top: 0, left: -FORMULA_PADDING },
});
