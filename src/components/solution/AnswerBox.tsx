import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Sentence } from '@/components/formula/Sentence';
import { Card } from '@/components/shared/Card';
import { ThemedText } from '@/components/shared/ThemedText';
import { TouchTarget } from '@/components/shared/TouchTarget';
import type { AnswerSelection } from '@/hooks/solution/useAnswerSelection';
import { useTranslate } from '@/hooks/useTranslate';
import type { Message } from '@/services/math';
import type { Answer } from '@/services/solver/core';
import { createStylesHook, RADIUS, SIZE, SPACING, usePalette } from '@/theme';
import { AnswerRow } from './AnswerRow';

interface AnswerBoxProps {
  accessibilityLabel: string;
  /** Stands above the answers, such as that there are no real roots. */
  message?: Message | null;
  answers: readonly Answer[];
  selection?: AnswerSelection;
}

const BORDER_WIDTH = 2;

/** The framed answers of one branch. The secondary ones are collapsed at first. */
export function AnswerBox({
  accessibilityLabel,
  message,
  answers,
  selection,
}: AnswerBoxProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const t = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const mainAnswers = answers.filter((answer) => !answer.isSecondary);
  const secondaryCount = answers.length - mainAnswers.length;
  // The toggle is as tall as an answer, so collapsing a single one would save nothing.
  const isCollapsible = secondaryCount > 1 && mainAnswers.length > 0;
  const visibleAnswers = isCollapsible && !isExpanded ? mainAnswers : answers;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <Card role="group" aria-label={accessibilityLabel} style={styles.box}>
      {message && <Sentence message={message} weight="semiBold" style={styles.message} />}
      {visibleAnswers.map((answer) => (
        <AnswerRow
          key={answer.key}
          answer={answer}
          isSelected={answer === selection?.selectedAnswer}
          onPress={selection && (() => selection.toggleAnswer(answer))}
        />
      ))}
      {isCollapsible && (
        <TouchTarget
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <ThemedText size="sm" weight="semiBold" color="primary" style={styles.toggleLabel}>
            {isExpanded
              ? t('solution.fewerAnswers')
              : t('solution.moreAnswers', { count: secondaryCount })}
          </ThemedText>
          <Chevron size={SIZE.smallIcon} color={palette.primary} />
        </TouchTarget>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  // With a row's own padding, the content is inset as in any other Card.
  box: {
    padding: SPACING.sm - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.primary,
  },
  message: { padding: SPACING.sm },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
  toggleLabel: { flex: 1 },
}));
