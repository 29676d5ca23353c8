import { createMessage, type AngleUnit, type MessageKey } from '@/services/math';
import {
  createAngleAnswer,
  createNumberAnswer,
  createTupleAnswer,
  type Answer,
  type AnswerHeading,
  type Derivation,
  type Step,
  type Working,
} from '../core';
import type { Quantity } from './quantity';
import type { Tuple } from './tuple';

interface HasSteps {
  readonly steps: readonly Step[];
}

export function collectSteps(...derivations: readonly HasSteps[]): Step[] {
  return derivations.flatMap((derivation) => derivation.steps);
}

/** `derivation` with the steps of `prerequisites` before its own. */
export function prependSteps<Result>(
  prerequisites: readonly HasSteps[],
  derivation: Derivation<Result>
): Derivation<Result> {
  return { result: derivation.result, steps: collectSteps(...prerequisites, derivation) };
}

/** The steps and the one branch of `answers`. A step that several answers share is shown once. */
export function assembleWorking(answers: readonly Derivation<Answer>[]): Working {
  const steps = [...new Set(collectSteps(...answers))];
  const indexedAnswers = answers.map((answer) => ({
    ...answer.result,
    stepIndexes: steps.flatMap((step, index) => (answer.steps.includes(step) ? [index] : [])),
  }));
  return { steps, branches: [{ answers: indexedAnswers }] };
}

export function createHeading(key: string, labelKey: MessageKey): AnswerHeading {
  return { key, label: createMessage(labelKey) };
}

export function presentQuantity(
  heading: AnswerHeading,
  { result, steps }: Derivation<Quantity>
): Derivation<Answer> {
  return { result: createNumberAnswer({ symbol: result, ...heading }, result.value), steps };
}

export function presentAngle(
  heading: AnswerHeading,
  { result, steps }: Derivation<Quantity>,
  angleUnit: AngleUnit
): Derivation<Answer> {
  const answer = createAngleAnswer({ symbol: result, ...heading }, result.value, angleUnit);
  return { result: answer, steps };
}

export function presentTuple(
  heading: AnswerHeading,
  { result: { symbol, values, style }, steps }: Derivation<Tuple>
): Derivation<Answer> {
  return { result: createTupleAnswer({ symbol, ...heading }, values, style), steps };
}
