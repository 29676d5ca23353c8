import { memo, type ReactNode } from 'react';
import { Sentence } from '@/components/formula/Sentence';
import { ChipSection } from '@/components/input/ChipSection';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import type { AnswerPrompt } from '@/services/answerCheck/answerPrompts';
import { speakMessage } from '@/services/math/printing/speech';

interface AnswerPickerProps {
  prompts: readonly AnswerPrompt[];
  selectedKey: string;
  onSelect: (key: string) => void;
}

/** Chooses which of a problem's answers to check. A single answer is only named. */
export const AnswerPicker = memo(function AnswerPicker({
  prompts,
  selectedKey,
  onSelect,
}: AnswerPickerProps): ReactNode {
  const t = useTranslate();
  const printOptions = usePrintOptions();
  if (prompts.length === 1) return <Sentence weight="semiBold" message={prompts[0].name} />;

  const options = prompts.map(({ key, name }) => ({
    id: key,
    message: name,
    label: printOptions.translate(name),
    accessibilityLabel: speakMessage(name, printOptions),
  }));
  return (
    <ChipSection
      accessibilityLabel={t('check.whichAnswer')}
      options={options}
      selectedId={selectedKey}
      onSelect={onSelect}
    />
  );
});
