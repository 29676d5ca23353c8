import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipSection } from '@/components/input/ChipSection';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { createMessage } from '@/services/math';
import { speakMessage } from '@/services/math/printing/speech';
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
  const printOptions = usePrintOptions();
  const options = answers.map(({ key, label, symbol }) => {
    const message = symbol ? createMessage('check.answerName', { label, symbol }) : label;
    return {
      id: key,
      message,
      label: printOptions.translate(message),
      accessibilityLabel: speakMessage(message, printOptions),
    };
  });
  return (
    <ChipSection
      accessibilityLabel={t('check.whichAnswer')}
      options={options}
      selectedId={selectedKey}
      onSelect={onSelect}
    />
  );
});
