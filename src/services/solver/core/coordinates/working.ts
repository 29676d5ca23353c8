import { createMessage, type AngleUnit, type MessageKey } from '@/services/math';
import {
  createAngleAnswer,
  createNumberAnswer,
  createTupleAnswer,
  type Answer,
  type AnswerHeading,
} from '../answers';
import type { GraphObject } from '../graphTypes';
import type { Step, Working } from '../solutionTypes';
import type { Derivation } from '../steps';
import { createPlaneGraph } from './plot';
import type { Quantity } from './quantity';
import type { Tuple } from './tuple';

/** An answer with its steps, and what it adds to the graph. */
export interface PlottedAnswer extends Derivation<Answer> {
  readonly objects?: readonly GraphObject[];
}

interface HasSteps {
  readonly steps: readonly Step[];
}

/** The steps of `derivations` in order. A step that several of them share is listed once. */
export function collectSteps(...derivations: readonly HasSteps[]): Step[] {
  return [...new Set(derivations.flatMap((derivation) => derivation.steps))];
}

/** `derivation` with the steps of `prerequisites` before its own. */
export function prependDerivations<Result>(
  prerequisites: readonly HasSteps[],
  derivation: Derivation<Result>
): Derivation<Result> {
  return { result: derivation.result, steps: collectSteps(...prerequisites, derivation) };
}

/** The steps and the only branch of a problem with `answers`. */
export function assembleWorking(answers: readonly Derivation<Answer>[]): Working {
  const steps = collectSteps(...answers);
  const indexedAnswers = answers.map((answer) => ({
    ...answer.result,
    stepIndexes: steps.flatMap((step, index) => (answer.steps.includes(step) ? [index] : [])),
  }));
  return { steps, branches: [{ answers: indexedAnswers }] };
}

/** As `assembleWorking`, with a graph of `baseObjects` and of the objects of `answers`. */
export function assemblePlottedWorking(
  baseObjects: readonly GraphObject[],
  answers: readonly PlottedAnswer[]
): Working {
  const objects = [...baseObjects, ...answers.flatMap((answer) => answer.objects ?? [])];
  return { ...assembleWorking(answers), graph: createPlaneGraph(objects) };
}

/** The steps and the branches of a problem with a list of answers for each of its solutions. */
export function assembleBranches(
  sharedSteps: readonly Step[],
  branches: readonly (readonly Derivation<Answer>[])[]
): Working {
  const branchSteps = branches.flatMap((answers, branchIndex) =>
    collectSteps(...answers).map((step) => (branches.length > 1 ? { ...step, branchIndex } : step))
  );
  return {
    steps: [...sharedSteps, ...branchSteps],
    branches: branches.map((answers) => ({ answers: answers.map((answer) => answer.result) })),
  };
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
