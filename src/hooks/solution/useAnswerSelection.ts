import { useState } from 'react';
import type { Answer, Solution } from '@/services/solver/core';

export interface AnswerSelection {
  readonly selectedAnswer: Answer | undefined;
  readonly toggleAnswer: (answer: Answer) => void;
}

/**
 * Tracks the answer whose steps are shown. A new `solution` starts with none. The result is
 * undefined if every answer needs every step, since there is then nothing to select.
 */
export function useAnswerSelection({ branches, steps }: Solution): AnswerSelection | undefined {
  const [tappedAnswer, setTappedAnswer] = useState<Answer | null>(null);
  const answers = branches.flatMap((branch) => branch.answers);
  const canFilter = answers.some(
    ({ stepIndexes }) => stepIndexes !== undefined && stepIndexes.length < steps.length
  );
  if (!canFilter) return undefined;
  return {
    selectedAnswer: answers.find((answer) => answer === tappedAnswer),
    toggleAnswer: (answer) => setTappedAnswer(answer === tappedAnswer ? null : answer),
  };
}
