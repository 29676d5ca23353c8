import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { listPresetAttempts } from '@/services/answerCheck/presetAttempts';
import type { Attempt } from '@/services/answerCheck/checkAnswer';
import type { SolverId } from '@/services/solver/catalog/sections';
import type { ChoiceOption } from '@/services/solver/core';
import { SPACING } from '@/theme';

interface AttemptButtonsProps {
  solverId: SolverId;
  choices: readonly ChoiceOption[] | null;
  onSubmit: (attempt: Attempt) => void;
}

/** The answers that are tapped instead of typed. */
export function AttemptButtons({ solverId, choices, onSubmit }: AttemptButtonsProps): ReactNode {
  const { translate } = usePrintOptions();
  const isChoice = choices !== null;
  return (
    <View style={isChoice ? styles.column : styles.row}>
      {listPresetAttempts(solverId, choices).map(({ label, attempt }) => (
        <ActionButton
          key={label.key}
          variant={isChoice ? 'tonal' : 'plain'}
          label={translate(label)}
          onPress={() => onSubmit(attempt)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginHorizontal: -SPACING.sm,
  },
});
