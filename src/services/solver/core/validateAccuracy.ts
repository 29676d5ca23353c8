import {
  collectValues,
  hasCorrectDigits,
  hasEnoughCorrectDigits,
  MathError,
  type Value,
} from '@/services/math';
import type { FigureQuantities, Working } from './solutionTypes';
import { getStepLines } from './steps';

/** A sum of numbers that are further apart than this keeps few digits of the smaller one. */
const MAX_WORKING_RATIO = 1e12;

/** The formulas of a figure add the squares of its sizes. */
const MAX_FIGURE_RATIO = Math.sqrt(MAX_WORKING_RATIO);

/**
 * The significant digits that an answer needs past these ratios. An error that is
 * negligible beside the largest number can then be as large as the smallest.
 */
const MIN_DIGITS_AT_MIXED_SIZES = 9;

/** Throws MathError if cancellation has left a number in an answer with too few correct digits. */
export function validateAccuracy(working: Working): void {
  const holdsForAllAnswers = (isAccurate: (value: Value) => boolean): boolean =>
    working.branches.every(({ answers }) =>
      answers.every(({ lines }) => lines.every((line) => collectValues(line).every(isAccurate)))
    );
  if (holdsForAllAnswers((value) => hasCorrectDigits(value, MIN_DIGITS_AT_MIXED_SIZES))) return;
  if (hasMixedSizes(working) || !holdsForAllAnswers(hasEnoughCorrectDigits)) {
    throw new MathError('cancellation');
  }
}

function hasMixedSizes({ steps, branches }: Working): boolean {
  const figures = branches.flatMap(({ figure }) => (figure ? [figure] : []));
  if (figures.length > 0) return figures.some(isExtremelyThin);
  const values = steps.flatMap(getStepLines).flatMap((line) => collectValues(line));
  return computeSizeRatio(values.map(({ double }) => double)) > MAX_WORKING_RATIO;
}

function isExtremelyThin(figure: FigureQuantities): boolean {
  const quantities = Object.values(figure).flatMap((quantity) => quantity ?? []);
  const pureNumbers = quantities.filter(({ dimension }) => dimension === 0).map(({ size }) => size);
  const lengths = quantities
    .filter(({ dimension }) => dimension > 0)
    .map(({ size, dimension }) => size ** (1 / dimension));
  return [pureNumbers, lengths].some((sizes) => computeSizeRatio(sizes) > MAX_FIGURE_RATIO);
}

/** The largest magnitude over the smallest that is not 0. */
function computeSizeRatio(doubles: readonly number[]): number {
  const sizes = doubles.map(Math.abs).filter((size) => size > 0);
  return Math.max(0, ...sizes) / Math.min(...sizes);
}
