import {
  collectValues,
  countCorrectPlaces,
  hasCorrectDigits,
  hasEnoughCorrectDigits,
  MathError,
  MIN_CORRECT_DIGITS,
  type Value,
} from '@/services/math';
import type { FigureQuantities, Step, Working } from './solutionTypes';
import { getStepLines } from './steps';

/** A sum of numbers that are further apart than this keeps few digits of the smaller one. */
const MAX_WORKING_RATIO = 1e12;

/** The formulas of a figure add the squares of its sizes. */
const MAX_FIGURE_RATIO = Math.sqrt(MAX_WORKING_RATIO);

/** A rounded double root, as in an isosceles triangle, has few certain digits at any size. */
const MIN_FIGURE_DIGITS = 3;

/** The error of a rounded 0 among numbers near 1 is not negligible beside a smaller number. */
const MIN_SIZE_BESIDE_ZERO = 1 / MAX_WORKING_RATIO;

/** Throws MathError if cancellation has left a number in an answer with too few correct digits. */
export function validateAccuracy({ steps, branches }: Working): void {
  if (hasDoubtfulZero(steps)) throw new MathError('cancellation');
  const holdsForAllAnswers = (predicate: (value: Value) => boolean): boolean =>
    branches.every(({ answers }) =>
      answers.every(({ lines }) => lines.every((line) => collectValues(line).every(predicate)))
    );
  if (holdsForAllAnswers((value) => hasCorrectDigits(value, MIN_CORRECT_DIGITS))) return;
  // Fewer digits are enough only where no size is so small that the error could be as large.
  const figures = branches.flatMap(({ figure }) => (figure ? [figure] : []));
  const isAccurate =
    figures.length > 0
      ? !figures.some(isExtremelyThin) && holdsForAllAnswers(isReliableSize)
      : !hasMixedSizes(steps) && holdsForAllAnswers(hasEnoughCorrectDigits);
  if (!isAccurate) throw new MathError('cancellation');
}

export function isReliableSize(size: Value): boolean {
  return size.double === 0
    ? countCorrectPlaces(size) >= MIN_FIGURE_DIGITS
    : hasCorrectDigits(size, MIN_FIGURE_DIGITS);
}

/** Later steps go on from such a result as if it were exactly 0. */
function hasDoubtfulZero(steps: readonly Step[]): boolean {
  return (
    steps.some(({ value }) => value?.double === 0 && !hasCorrectDigits(value, 1)) &&
    listSizes(steps).some((size) => size > 0 && size < MIN_SIZE_BESIDE_ZERO)
  );
}

function hasMixedSizes(steps: readonly Step[]): boolean {
  return computeSizeRatio(listSizes(steps)) > MAX_WORKING_RATIO;
}

function listSizes(steps: readonly Step[]): number[] {
  const values = steps.flatMap(getStepLines).flatMap((line) => collectValues(line));
  return values.map(({ double }) => Math.abs(double));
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
