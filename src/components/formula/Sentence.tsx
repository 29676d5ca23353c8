import { memo, useMemo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ThemedText } from '@/components/shared/ThemedText';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import type { Message } from '@/services/math';
import { typesetSentence } from '@/services/typesetting';
import { InlineFormula } from './InlineFormula';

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
  style,
  ...textProps
}: SentenceProps): ReactNode {
  const options = usePrintOptions();
  const parts = useMemo(() => typesetSentence(message, options), [message, options]);
  // A phone's screen reader reads a Text as one element, so its name includes the formulas.
  const speech = parts.some((part) => typeof part !== 'string')
    ? parts.map((part) => (typeof part === 'string' ? part : part.speech)).join('')
    : undefined;

  return (
    <ThemedText
      {...textProps}
      size={size}
      color={color}
      aria-label={speech}
      style={[styles.sentence, style]}
    >
      {parts.map((part, index) => {
        if (typeof part === 'string') {
          return index > 0 && !part.startsWith(' ') ? WORD_JOINER + part : part;
        }
        return <InlineFormula key={index} formula={part} size={size} color={color} />;
      })}
    </ThemedText>
  );
});

const styles = StyleSheet.create({
  // Text clips by default, which on iOS would cut off the descent of a formula in the last line.
  sentence: { overflow: 'visible' },
});
