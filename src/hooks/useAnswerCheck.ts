import { useState } from 'react';
import { checkAnswer, type Attempt, type Verdict } from '@/services/answerCheck/checkAnswer';
import type { Answer, SolveRequest } from '@/services/solver/core';
import { usePrintOptions } from './usePrintOptions';
import { useSettings } from './useSettings';

/** What was typed for one answer, and its verdict until the text changes. */
interface AnswerDraft {
  readonly text: string;
  readonly verdict: Verdict | null;
}

interface AnswerCheck extends AnswerDraft {
  /** Undefined for a problem whose Solution has no answers. */
  readonly answer: Answer | undefined;
  readonly selectAnswer: (key: string) => void;
  readonly changeText: (text: string) => void;
  readonly submitAttempt: (attempt: Attempt) => Verdict;
}

const EMPTY_DRAFT: AnswerDraft = { text: '', verdict: null };

export function useAnswerCheck(request: SolveRequest, answers: readonly Answer[]): AnswerCheck {
  const settings = useSettings();
  const printOptions = usePrintOptions();
  const [answerKey, selectAnswer] = useState<string | null>(answers[0]?.key ?? null);
  const [drafts, setDrafts] = useState<ReadonlyMap<string | null, AnswerDraft>>(new Map());
  const draft = drafts.get(answerKey) ?? EMPTY_DRAFT;

  function changeText(text: string): void {
    setDrafts(new Map(drafts).set(answerKey, { text, verdict: null }));
  }

  function submitAttempt(attempt: Attempt): Verdict {
    const verdict = checkAnswer({ request, answerKey, settings }, attempt, printOptions);
    setDrafts(new Map(drafts).set(answerKey, { text: draft.text, verdict }));
    return verdict;
  }

  const answer = answers.find(({ key }) => key === answerKey);
  return { ...draft, answer, selectAnswer, changeText, submitAttempt };
}
