import type { ReactNode } from 'react';
import { AnswerForm } from '@/components/check/AnswerForm';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { InvalidRequestNotice } from '@/components/solution/InvalidRequestNotice';
import { useSolution } from '@/hooks/solution/useSolution';
import { useTranslate } from '@/hooks/useTranslate';
import type { StackScreenProps } from '@/navigation/types';

export function CheckAnswerScreen({
  route,
  navigation,
}: StackScreenProps<'CheckAnswer'>): ReactNode {
  const request = route.params;
  const t = useTranslate();
  const solution = useSolution(request);

  if (solution.status === 'invalid') {
    return (
      <InvalidRequestNotice
        title={t('check.title')}
        issue={solution.issues[0]}
        onEdit={() => navigation.popTo('SolverInput', request)}
      />
    );
  }

  return (
    <ScreenFrame title={t('check.title')} variant="stack">
      <AnswerForm
        request={request}
        solution={solution}
        onWalkThrough={() => navigation.navigate('WalkThrough', request)}
        onShowSolution={() => navigation.navigate('Solution', request)}
      />
    </ScreenFrame>
  );
}
