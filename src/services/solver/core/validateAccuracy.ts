import {
  convertToExpr,
  createMessage,
  getChildren,
  hasCorrectDigits,
  hasEnoughCorrectDigits,
  MIN_CORRECT_DIGITS,
  type Expr,
  type Value,
} from '@/services/math';
import { InputError } from './inputError';
import type { Step, Working } from './solutionTypes';
import { getStepLines } from './steps';

/** A sum of numbers that are further apart than this keeps few digits of the smaller one. */
const MAX_SIZE_RATIO = 1e12;

/**
 * The significant digits that an answer needs if its working passes MAX_SIZE_RATIO. An error that is
 * negligible beside the largest number can then be as large as the smallest.
 */
const MIN_DIGITS_AT_MIXED_SIZES = 9;

/** Throws InputError if cancellation has left a number in an answer with too few correct digits. */
export function validateAccuracy({ steps, branches }: Working): void {
  const doubtfulValues = branches
    .flatMap(({ answers }) => answers.flatMap(({ lines }) => lines.flatMap(listValues)))
    .filter((value) => !hasCorrectDigits(value, MIN_DIGITS_AT_MIXED_SIZES));
  if (doubtfulValues.length === 0) return;
  if (!doubtfulValues.every(hasEnoughCorrectDigits)) throw createAccuracyError();
  // The planner selects the most accurate formula, and checks a figure against all its relations.
  const isFigure = branches.some(({ figure }) => figure);
  if (!isFigure && hasMixedSizes(steps)) throw createAccuracyError(MIN_DIGITS_AT_MIXED_SIZES);
}

export function createAccuracyError(digitCount: number = MIN_CORRECT_DIGITS): InputError {
  const limit = convertToExpr(digitCount);
  return new InputError({ message: createMessage('solve.imprecise', { limit }) });
}

function hasMixedSizes(steps: readonly Step[]): boolean {
  const sizes = steps
    .flatMap(getStepLines)
    .flatMap(listValues)
    .map(({ double }) => Math.abs(double))
    .filter((size) => size > 0);
  return Math.max(...sizes) > MAX_SIZE_RATIO * Math.min(...sizes);
}

function listValues(expr: Expr): Value[] {
  return expr.kind === 'number' ? [expr.value] : getChildren(expr).flatMap(listValues);
}
