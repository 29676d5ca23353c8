import { createMessage, formula, type Expr, type Message } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { prepareText } from '@/services/math/reader/characters';
import { createReadError, type ReadIssue } from '@/services/math/reader/readError';
import type {
  Answer,
  AnswerData,
  ChoiceOption,
  MathSettings,
  PiApproximation,
  Solution,
  SolveRequest,
} from '@/services/solver/core';
import { getInputIssue } from '@/services/solver/core/readFields';
import { solveRequest } from '@/services/solver/solve';
import { isCorrectMatch, selectBestMatch, type Match } from './match';
import { matchText, type ExpectedAnswer } from './matchText';
import { findRequiredForm } from './requiredForms';
import { isEmptySetText } from './typedSets';

/** What the user claims the answer is. */
export type Attempt =
  | { readonly kind: 'text'; readonly text: string }
  | { readonly kind: 'choice'; readonly option: ChoiceOption }
  | { readonly kind: 'noSolution' | 'infinite' };

interface Question {
  readonly request: SolveRequest;
  /** A Solution whose status is not `ok` may have no answer with this key. */
  readonly answerKey: string;
  readonly settings: MathSettings;
}

export type Verdict =
  | { readonly kind: 'correct' | 'incorrect'; readonly messages: readonly Message[] }
  | { readonly kind: 'unreadable'; readonly issue: ReadIssue };

const PI_APPROXIMATIONS: readonly PiApproximation[] = ['exact', '3.14', '22/7'];

/** Judges `attempt` without revealing the answer. */
export function checkAnswer(question: Question, attempt: Attempt, options: PrintOptions): Verdict {
  try {
    return judgeAttempt(question, readAttempt(attempt), options);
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

/** A typed empty set is the claim that there is no solution. */
function readAttempt(attempt: Attempt): Attempt {
  if (attempt.kind !== 'text') return attempt;
  const text = prepareText(attempt.text).trim();
  if (text === '') throw createReadError('reader.empty');
  return isEmptySetText(text) ? { kind: 'noSolution' } : { kind: 'text', text };
}

function judgeAttempt(question: Question, attempt: Attempt, options: PrintOptions): Verdict {
  const { request, settings } = question;
  const matchSolution = (pi: PiApproximation): Match[] =>
    matchBranches(solveRequest(request, { ...settings, pi }), question, attempt, options);
  const truePiMatches = matchSolution('exact');
  // A decimal that is short only because π was approximated, such as 452.16, may be rounded.
  const allowRounding = (match: Match): Match =>
    match === 'overRounded' && !truePiMatches.includes(match) ? 'rounded' : match;
  const matchWithPi = (pi: PiApproximation): Match[] =>
    pi === 'exact' ? truePiMatches : matchSolution(pi).map(allowRounding);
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
  if (attempt.kind === 'choice') return { kind: 'correct', messages: [attempt.option.label] };
  if (!branchMatches.every(isCorrectMatch)) messages.push(createMessage('check.otherSolution'));
  return { kind: 'correct', messages };
}

function matchBranches(
  { status, branches }: Solution,
  { request, answerKey }: Question,
  attempt: Attempt,
  options: PrintOptions
): Match[] {
  const form = findRequiredForm(request.solverId, answerKey);
  const candidates = branches.flatMap(({ answers }) =>
    answers.map((answer) => ({ answer, branchAnswers: answers, form }))
  );
  const expectedAnswers = candidates.filter(({ answer }) => answer.key === answerKey);
  const isMissing = expectedAnswers.length === 0;
  if (attempt.kind === status && (isMissing || expectedAnswers[0] === candidates[0]))
    return ['exact'];
  // An identity lists no roots because every number is one.
  if (status === 'infinite' && attempt.kind === 'noSolution') return ['wrong'];
  const comparedAnswers =
    isMissing && status === 'infinite'
      ? candidates.filter(({ answer }) => describesAllSolutions(attempt, answer))
      : expectedAnswers;
  return comparedAnswers.map((expected) => matchAttempt(attempt, expected, options));
}

/** Infinitely many solutions can also be typed, as a set or as the equation of a line. */
function describesAllSolutions(attempt: Attempt, { data }: Answer): boolean {
  if (attempt.kind !== 'text') return false;
  return data.kind === 'line' ? attempt.text.split('=').length === 2 : data.kind === 'set';
}

function matchAttempt(attempt: Attempt, expected: ExpectedAnswer, options: PrintOptions): Match {
  const { key, data } = expected.answer;
  // Common points are undefined where two curves coincide.
  const hasEveryPoint = key === 'points' && data.kind === 'undefined';
  switch (attempt.kind) {
    case 'text':
      return matchText(attempt.text, expected, options);
    case 'choice':
      return data.kind === 'choice' && data.id === attempt.option.id ? 'exact' : 'wrong';
    case 'noSolution':
      return isEmptyAnswer(data) && !hasEveryPoint ? 'exact' : 'wrong';
    case 'infinite':
      if (data.kind === 'set') return matchText('ℝ', expected, options);
      return hasEveryPoint ? 'exact' : 'wrong';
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
