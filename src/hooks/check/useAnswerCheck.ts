import { useMemo, useState } from 'react';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useSettings } from '@/hooks/useSettings';
import { listAnswerPrompts, type AnswerPrompt } from '@/services/answerCheck/answerPrompts';
import { checkAnswer, type Attempt, type Verdict } from '@/services/answerCheck/checkAnswer';
import type { Solution, SolveRequest } from '@/services/solver/core';

/** What was typed for one answer, and its verdict until the text changes. */
interface AnswerDraft {
  readonly text: string;
  readonly verdict: Verdict | null;
}

interface AnswerCheck extends AnswerDraft {
  /** The answers that can be selected. */
  readonly prompts: readonly AnswerPrompt[];
  readonly prompt: AnswerPrompt;
  readonly attemptCount: number;
  readonly selectAnswer: (key: string) => void;
  readonly changeText: (text: string) => void;
  readonly submitAttempt: (attempt: Attempt) => Verdict;
}

const EMPTY_DRAFT: AnswerDraft = { text: '', verdict: null };

/** `solution` is the Solution of `request`, and is not `invalid`. */
export function useAnswerCheck(request: SolveRequest, solution: Solution): AnswerCheck {
  const settings = useSettings();
  const printOptions = usePrintOptions();
  const allPrompts = useMemo(
    () => listAnswerPrompts(request, solution, settings),
    [request, solution, settings]
  );
  const [mainPrompt] = allPrompts;
  const [selectedKey, selectAnswer] = useState(mainPrompt.key);
  const [drafts, setDrafts] = useState<ReadonlyMap<string, AnswerDraft>>(new Map());
  const [attemptCount, setAttemptCount] = useState(0);
  // Which further answers exist depends on a choice: only parallel lines have a distance.
  const isChoicePending =
    mainPrompt.choices !== null && drafts.get(mainPrompt.key)?.verdict?.kind !== 'correct';
  const prompts = isChoicePending ? [mainPrompt] : allPrompts;
  const prompt = prompts.find(({ key }) => key === selectedKey) ?? mainPrompt;
  const answerKey = prompt.key;
  const draft = drafts.get(answerKey) ?? EMPTY_DRAFT;

  function changeText(text: string): void {
    setDrafts(new Map(drafts).set(answerKey, { text, verdict: null }));
  }

  function submitAttempt(attempt: Attempt): Verdict {
    const verdict = checkAnswer({ request, answerKey, settings }, attempt, printOptions);
    setDrafts(new Map(drafts).set(answerKey, { text: draft.text, verdict }));
    setAttemptCount(attemptCount + 1);
    return verdict;
  }

  return { ...draft, prompts, prompt, attemptCount, selectAnswer, changeText, submitAttempt };
}
