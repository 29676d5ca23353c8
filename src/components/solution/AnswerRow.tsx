import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Formula } from '@/components/formula/Formula';
import { Sentence } from '@/components/formula/Sentence';
import { TouchTarget } from '@/components/shared/TouchTarget';
import { useTranslate } from '@/hooks/useTranslate';
import type { Answer } from '@/services/solver/core';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

interface AnswerRowProps {
  answer: Answer;
  isSelected: boolean;
  /** Without it, the row is not a button. */
  onPress?: () => void;
}

/** An answer's label with its value at the right, or under it where both do not fit on a line. */
export function AnswerRow({ answer, isSelected, onPress }: AnswerRowProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const content = (
    <>
      <Sentence
        message={answer.label}
        size="sm"
        color={isSelected ? 'primary' : 'muted'}
        weight={isSelected ? 'semiBold' : 'regular'}
        style={styles.label}
      />
      <View style={styles.lines}>
        {answer.lines.map((line, index) => (
          <Formula key={index} expr={line} />
        ))}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <TouchTarget
      accessibilityHint={isSelected ? t('solution.showAllSteps') : t('solution.showAnswerSteps')}
      // Phones have no pressed state, and the web allows no selected state on a button.
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {content}
    </TouchTarget>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
  selectedRow: { backgroundColor: palette.tint },
  label: { flexShrink: 1 },
  lines: { gap: SPACING.sm, maxWidth: '100%' },
}));
