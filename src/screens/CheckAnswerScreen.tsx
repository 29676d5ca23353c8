import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerField } from '@/components/check/AnswerField';
import { AnswerPicker } from '@/components/check/AnswerPicker';
import { AttemptButtons } from '@/components/check/AttemptButtons';
import { VerdictCard } from '@/components/check/VerdictCard';
import { Formula } from '@/components/formula/Formula';
import { KeypadArea } from '@/components/keypad/KeypadArea';
import { ActionButton } from '@/components/shared/ActionButton';
import { Card } from '@/components/shared/Card';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { InvalidRequestNotice } from '@/components/solution/InvalidRequestNotice';
import { useAnswerCheck } from '@/hooks/useAnswerCheck';
import { useKeypad } from '@/hooks/useKeypad';
import { useSolution } from '@/hooks/useSolution';
import type { StackScreenProps } from '@/navigation/types';
import type { Attempt } from '@/services/answerCheck/checkAnswer';

export function CheckAnswerScreen({
  route,
  navigation,
}: StackScreenProps<'CheckAnswer'>): ReactNode {
  const request = route.params;
  const { t } = useTranslation();
  const keypad = useKeypad();
  const solution = useSolution(request);
  const answers = solution.branches[0]?.answers ?? [];
  const { answer, text, verdict, selectAnswer, changeText, submitAttempt } = useAnswerCheck(
    request,
    answers
  );

  if (solution.status === 'invalid') {
    return (
      <InvalidRequestNotice
        title={t('check.title')}
        issue={solution.issues[0]}
        onEdit={() => navigation.popTo('SolverInput', request)}
      />
    );
  }

  function handleAttempt(attempt: Attempt): void {
    if (submitAttempt(attempt).kind !== 'unreadable') keypad.closeKeypad();
  }

  const submitText = (): void => handleAttempt({ kind: 'text', text });
  const isTyped = answer?.data.kind !== 'choice';
  return (
    <ScreenFrame title={t('check.title')} variant="stack">
      <KeypadArea
        keypad={keypad}
        submitLabel={t('check.submit')}
        onSubmit={submitText}
        footer={
          isTyped &&
          verdict === null && <ActionButton label={t('check.submit')} onPress={submitText} />
        }
      >
        <Card>{solution.statement && <Formula expr={solution.statement} align="center" />}</Card>
        {answer && (
          <AnswerPicker answers={answers} selectedKey={answer.key} onSelect={selectAnswer} />
        )}
        {isTyped && (
          <AnswerField
            data={answer?.data}
            text={text}
            issue={verdict?.kind === 'unreadable' ? verdict.issue : null}
            onChangeText={changeText}
          />
        )}
        {verdict && verdict.kind !== 'unreadable' && (
          <VerdictCard
            {...verdict}
            onWalkThrough={() => navigation.navigate('WalkThrough', request)}
            onShowSolution={() => navigation.navigate('Solution', request)}
          />
        )}
        {verdict?.kind !== 'correct' && (
          <AttemptButtons
            solverId={request.solverId}
            data={answer?.data}
            onSubmit={handleAttempt}
          />
        )}
      </KeypadArea>
    </ScreenFrame>
  );
}
