import {
  collectValues,
  hasCorrectDigits,
  hasEnoughCorrectDigits,
  MathError,
  type Value,
} from '@/services/math';
import type { Step, Working } from './solutionTypes';
import { getStepLines } from './steps';

/** A sum of numbers that are further apart than this keeps few digits of the smaller one. */
const MAX_SIZE_RATIO = 1e12;

/**
 * The significant digits that an answer needs if its working passes MAX_SIZE_RATIO. An error that is
 * negligible beside the largest number can then be as large as the smallest.
 */
const MIN_DIGITS_AT_MIXED_SIZES = 9;

/** Throws MathError if cancellation has left a number in an answer with too few correct digits. */
export function validateAccuracy({ steps, branches }: Working): void {
  const holdsForAllAnswers = (isAccurate: (value: Value) => boolean): boolean =>
    branches.every(({ answers }) =>
      answers.every(({ lines }) => lines.every((line) => collectValues(line).every(isAccurate)))
    );
  if (holdsForAllAnswers((value) => hasCorrectDigits(value, MIN_DIGITS_AT_MIXED_SIZES))) return;
  // The planner selects the most accurate formula, and checks a figure against all its relations.
  const isStable = branches.some(({ figure }) => figure) || !hasMixedSizes(steps);
  if (!isStable || !holdsForAllAnswers(hasEnoughCorrectDigits)) throw new MathError('cancellation');
}

function hasMixedSizes(steps: readonly Step[]): boolean {
  const sizes = steps
    .flatMap(getStepLines)
    .flatMap(collectValues)
    .map(({ double }) => Math.abs(double))
    .filter((size) => size > 0);
  return Math.max(...sizes) > MAX_SIZE_RATIO * Math.min(...sizes);
}
