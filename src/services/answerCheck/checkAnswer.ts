import { createMessage, formula, type Expr, type Message } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import type { ReadIssue } from '@/services/math/reader/readError';
import { prepareText } from '@/services/math/reader/readText';
import type {
  AnswerData,
  MathSettings,
  PiApproximation,
  Solution,
  SolveRequest,
} from '@/services/solver/core';
import { getInputIssue } from '@/services/solver/core/readFields';
import { solveRequest } from '@/services/solver/solve';
import { isCorrectMatch, selectBestMatch, type Match } from './match';
import { matchText } from './matchText';

/** What the user claims the answer is. */
export type Attempt =
  | { readonly kind: 'text'; readonly text: string }
  | { readonly kind: 'choice'; readonly id: string }
  | { readonly kind: 'noSolution' | 'infinite' };

export interface Question {
  readonly request: SolveRequest;
  /** Null for a problem whose Solution has no answers. */
  readonly answerKey: string | null;
  readonly settings: MathSettings;
}

export type Verdict =
  | { readonly kind: 'correct' | 'incorrect'; readonly messages: readonly Message[] }
  | { readonly kind: 'unreadable'; readonly issue: ReadIssue };

const PI_APPROXIMATIONS: readonly PiApproximation[] = ['exact', '3.14', '22/7'];

/** Judges `attempt` without revealing the answer. */
export function checkAnswer(question: Question, attempt: Attempt, options: PrintOptions): Verdict {
  try {
    return judgeAttempt(question, attempt, options);
  } catch (error) {
    return { kind: 'unreadable', issue: restateIssue(getInputIssue(error), attempt) };
  }
}

/** The reader saw one item of the text, so its range is dropped and its rewrites are redone. */
function restateIssue({ message, interpretations }: ReadIssue, attempt: Attempt): ReadIssue {
  if (interpretations === undefined || attempt.kind !== 'text') return { message };
  const spelling = String(message.params?.text);
  return {
    message,
    interpretations: interpretations.map(({ label }) => ({
      label,
      text: attempt.text.replace(spelling, label),
    })),
  };
}

function judgeAttempt(
  { request, answerKey, settings }: Question,
  attempt: Attempt,
  options: PrintOptions
): Verdict {
  const matchWithPi = (pi: PiApproximation): Match[] =>
    matchBranches(solveRequest(request, { ...settings, pi }), answerKey, attempt, options);
  const branchMatches = matchWithPi(settings.pi);
  const match = selectBestMatch(branchMatches);
  // 154 for 49π is both a rounding and the exact result with 22/7, which explains it better.
  const isBetterMatch = (other: Match): boolean =>
    isCorrectMatch(other) && selectBestMatch([match, other]) !== match;
  const typedPi = PI_APPROXIMATIONS.find(
    (pi) => pi !== settings.pi && matchWithPi(pi).some(isBetterMatch)
  );
  if (typedPi !== undefined) {
    const params = { typedPi: describePi(typedPi), settingPi: describePi(settings.pi) };
    return { kind: 'correct', messages: [createMessage('check.otherPi', params)] };
  }
  const messages = [createMessage(`check.match.${match}`)];
  if (!isCorrectMatch(match)) return { kind: 'incorrect', messages };
  if (!branchMatches.every(isCorrectMatch)) messages.push(createMessage('check.otherSolution'));
  return { kind: 'correct', messages };
}

function matchBranches(
  { status, branches }: Solution,
  answerKey: string | null,
  attempt: Attempt,
  options: PrintOptions
): Match[] {
  const isMainAnswer = answerKey === (branches[0]?.answers[0]?.key ?? null);
  if (isMainAnswer && attempt.kind === status) return ['exact'];
  const answers = branches
    .flatMap((branch) => branch.answers)
    .filter((answer) => answer.key === answerKey);
  // An identity lists no roots because every number is one.
  if (status === 'infinite' && attempt.kind === 'noSolution') return ['wrong'];
  return answers.map(({ data }) => matchAttempt(attempt, data, options));
}

function matchAttempt(attempt: Attempt, data: AnswerData, options: PrintOptions): Match {
  switch (attempt.kind) {
    case 'text':
      if (attempt.text.trim() === '∅') return matchAttempt({ kind: 'noSolution' }, data, options);
      return matchText(prepareText(attempt.text), data, options);
    case 'choice':
      return data.kind === 'choice' && data.id === attempt.id ? 'exact' : 'wrong';
    case 'noSolution':
      return isEmptyAnswer(data) ? 'exact' : 'wrong';
    case 'infinite':
      return data.kind === 'set' ? matchText('ℝ', data, options) : 'wrong';
  }
}

function isEmptyAnswer(data: AnswerData): boolean {
  if (data.kind === 'roots') return data.values.length === 0;
  if (data.kind === 'points') return data.points.length === 0;
  return data.kind === 'set' ? data.intervals.length === 0 : data.kind === 'undefined';
}

function describePi(pi: PiApproximation): Expr {
  if (pi === 'exact') return formula`pi = 3.14159 ellipsis`;
  return pi === '3.14' ? formula`pi ≈ 3.14` : formula`pi ≈ 22/7`;
}
