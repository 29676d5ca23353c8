import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Sentence } from '@/components/formula/Sentence';
import { createAnswerLayout } from '@/components/keypad/keyLayouts';
import { InputRegion } from '@/components/mathField/InputRegion';
import { IssueNotice } from '@/components/mathField/IssueNotice';
import { MathField } from '@/components/mathField/MathField';
import { TypesetPreview } from '@/components/mathField/TypesetPreview';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import type { AnswerPrompt } from '@/services/answerCheck/answerPrompts';
import { readCellText } from '@/services/input/cellReading';
import type { ReadIssue } from '@/services/math/reader/readError';
import { SPACING } from '@/theme';

interface AnswerFieldProps {
  prompt: AnswerPrompt;
  text: string;
  issue: ReadIssue | null;
  onChangeText: (text: string) => void;
}

export function AnswerField({ prompt, text, issue, onChangeText }: AnswerFieldProps): ReactNode {
  const t = useTranslate();
  const { decimalMark } = usePrintOptions();
  // A list or an interval is a valid answer that has no preview, so it is not an issue here.
  const reading = useMemo(
    () => ({ ...readCellText(text, 'equation', { decimalMark, angleUnit: 'deg' }), issue: null }),
    [text, decimalMark]
  );
  return (
    <InputRegion style={styles.region}>
      <MathField
        inputId="answer"
        layout={createAnswerLayout(prompt.letters)}
        label={t('check.yourAnswer')}
        accessibilityLabel={t('check.yourAnswer')}
        value={text}
        onChangeText={onChangeText}
        hasError={issue !== null}
      >
        <TypesetPreview reading={reading} />
      </MathField>
      {issue && <IssueNotice issue={issue} text={text} onChangeText={onChangeText} />}
      <Sentence size="sm" color="muted" message={prompt.format} />
    </InputRegion>
  );
}

const styles = StyleSheet.create({ region: { gap: SPACING.sm } });
