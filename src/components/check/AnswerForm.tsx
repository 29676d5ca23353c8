import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Formula } from '@/components/formula/Formula';
import { KeypadArea } from '@/components/keypad/KeypadArea';
import { ActionButton } from '@/components/shared/ActionButton';
import { Card } from '@/components/shared/Card';
import { useAnswerCheck } from '@/hooks/check/useAnswerCheck';
import { useKeypad } from '@/hooks/keypad/useKeypad';
import { useTranslate } from '@/hooks/useTranslate';
import type { Attempt } from '@/services/answerCheck/checkAnswer';
import type { Solution, SolveRequest } from '@/services/solver/core';
import { AnswerField } from './AnswerField';
import { AnswerPicker } from './AnswerPicker';
import { AttemptButtons } from './AttemptButtons';
import { VerdictCard } from './VerdictCard';

interface AnswerFormProps {
  request: SolveRequest;
  solution: Solution;
  onWalkThrough: () => void;
  onShowSolution: () => void;
}

export function AnswerForm({
  request,
  solution,
  onWalkThrough,
  onShowSolution,
}: AnswerFormProps): ReactNode {
  const t = useTranslate();
  const keypad = useKeypad();
  const isKeypadOpen = useStore(keypad.store, (state) => state.activeId !== null);
  const { prompts, prompt, text, verdict, attemptCount, selectAnswer, changeText, submitAttempt } =
    useAnswerCheck(request, solution);

  function handleAttempt(attempt: Attempt): void {
    if (submitAttempt(attempt).kind !== 'unreadable') keypad.closeKeypad();
  }

  const submitText = (): void => handleAttempt({ kind: 'text', text });
  const isTyped = prompt.choices === null;
  const isJudged = verdict !== null && verdict.kind !== 'unreadable';
  return (
    <KeypadArea
      keypad={keypad}
      submitLabel={t('check.submit')}
      onSubmit={submitText}
      banner={
        isJudged &&
        !isKeypadOpen && (
          // The key makes a repeated verdict animate and be announced again.
          <VerdictCard
            key={attemptCount}
            {...verdict}
            onWalkThrough={onWalkThrough}
            onShowSolution={onShowSolution}
          />
        )
      }
      footer={
        isTyped && !isJudged && <ActionButton label={t('check.submit')} onPress={submitText} />
      }
    >
      <Card>{solution.statement && <Formula expr={solution.statement} align="center" />}</Card>
      <AnswerPicker prompts={prompts} selectedKey={prompt.key} onSelect={selectAnswer} />
      {isTyped && (
        <AnswerField
          prompt={prompt}
          text={text}
          issue={verdict?.kind === 'unreadable' ? verdict.issue : null}
          onChangeText={changeText}
        />
      )}
      {verdict?.kind !== 'correct' && (
        <AttemptButtons
          solverId={request.solverId}
          choices={prompt.choices}
          onSubmit={handleAttempt}
        />
      )}
    </KeypadArea>
  );
}
