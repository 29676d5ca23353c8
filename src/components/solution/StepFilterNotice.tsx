import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Sentence } from '@/components/formula/Sentence';
import { ActionButton } from '@/components/shared/ActionButton';
import { ThemedText } from '@/components/shared/ThemedText';
import type { AnswerSelection } from '@/hooks/solution/useAnswerSelection';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslate } from '@/hooks/useTranslate';
import { createMessage } from '@/services/math';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

interface StepFilterNoticeProps extends AnswerSelection {
  stepCount: number;
}

/** Names the answer whose steps are shown and offers all steps, or says how to pick an answer. */
export function StepFilterNotice({
  selectedAnswer,
  toggleAnswer,
  stepCount,
}: StepFilterNoticeProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const shownCount = selectedAnswer?.stepIndexes?.length ?? stepCount;
  const status = t('solution.shownStepCount', { shown: shownCount, total: stepCount });
  useAnnouncement(selectedAnswer ? status : null);

  if (!selectedAnswer) {
    return (
      <View role="status">
        <ThemedText size="xs" color="muted" style={styles.hint}>
          {t('solution.filterHint')}
        </ThemedText>
      </View>
    );
  }

  const { label, symbol } = selectedAnswer;
  const answerName = symbol ? createMessage('solution.answerName', { label, symbol }) : label;
  return (
    <View role="status" style={styles.notice}>
      <View style={styles.texts}>
        <Sentence message={answerName} size="sm" weight="semiBold" />
        <ThemedText size="xs" color="muted">
          {status}
        </ThemedText>
      </View>
      <ActionButton
        variant="plain"
        label={t('solution.showAllSteps')}
        onPress={() => toggleAnswer(selectedAnswer)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  hint: { textAlign: 'center' },
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: palette.tint,
  },
  texts: { flexGrow: 1, flexBasis: '50%' },
  button: { flexShrink: 1 },
}));
