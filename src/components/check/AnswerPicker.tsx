import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow } from '@/components/shared/ChipRow';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import type { Answer } from '@/services/solver/core';

interface AnswerPickerProps {
  answers: readonly Answer[];
  selectedKey: string;
  onSelect: (key: string) => void;
}

/** Chooses which of a problem's answers to check. It shows only their names. */
export const AnswerPicker = memo(function AnswerPicker({
  answers,
  selectedKey,
  onSelect,
}: AnswerPickerProps): ReactNode {
  const { t } = useTranslation();
  const { translate } = usePrintOptions();
  return (
    <View>
      <SectionHeading>{t('check.whichAnswer')}</SectionHeading>
      <ChipRow
        accessibilityLabel={t('check.whichAnswer')}
        options={answers.map(({ key, label }) => ({ id: key, label: translate(label) }))}
        selectedId={selectedKey}
        onSelect={onSelect}
      />
    </View>
  );
});
