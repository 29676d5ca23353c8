import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sentence } from '@/components/formula/Sentence';
import { ActionButton } from '@/components/shared/ActionButton';
import { ThemedText } from '@/components/shared/ThemedText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { AnswerSelection } from '@/hooks/useAnswerSelection';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

/** Names the answer whose steps are shown and offers all steps, or says how to pick an answer. */
export function StepFilterNotice({ selectedAnswer, toggleAnswer }: AnswerSelection): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const needsNoStep = selectedAnswer?.stepIndexes?.length === 0;
  const status = needsNoStep ? t('solution.noStepsNeeded') : t('solution.filteredSteps');
  useAnnouncement(selectedAnswer ? status : null);

  if (!selectedAnswer) {
    return (
      <View aria-live="polite">
        <ThemedText size="xs" color="muted" style={styles.hint}>
          {t('solution.filterHint')}
        </ThemedText>
      </View>
    );
  }
  return (
    <View aria-live="polite" style={styles.notice}>
      <View style={styles.texts}>
        <Sentence message={selectedAnswer.label} size="sm" weight="semiBold" />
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
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: palette.tint,
  },
  texts: { flex: 1 },
  button: { maxWidth: '50%' },
}));
