import {
  collectValues,
  countCorrectPlaces,
  hasCorrectDigits,
  hasEnoughCorrectDigits,
  MathError,
  type Value,
} from '@/services/math';
import type { FigureQuantities, Step, Working } from './solutionTypes';
import { getStepLines } from './steps';

/** A sum of numbers that are further apart than this keeps few digits of the smaller one. */
const MAX_WORKING_RATIO = 1e12;

/** The formulas of a figure add the squares of its sizes. */
const MAX_FIGURE_RATIO = Math.sqrt(MAX_WORKING_RATIO);

/**
 * The significant digits that an answer needs. Past the ratios above, an error that is negligible
 * beside the largest number can be as large as the smallest. An ordinary figure needs few, because
 * a rounded double root, as in an isosceles triangle, has few certain digits at any size.
 */
const MIN_DIGITS = { mixedSizes: 9, thinFigure: 6, figure: 3 };

/** The error of a rounded 0 among numbers near 1 is not negligible beside a smaller number. */
const MIN_SIZE_BESIDE_ZERO = 1 / MAX_WORKING_RATIO;

/** Throws MathError if cancellation has left a number in an answer with too few correct digits. */
export function validateAccuracy(working: Working): void {
  if (hasDoubtfulZero(working.steps) || !hasAccurateAnswers(working)) {
    throw new MathError('cancellation');
  }
}

function hasAccurateAnswers({ steps, branches }: Working): boolean {
  const holdsForAllAnswers = (predicate: (value: Value) => boolean): boolean =>
    branches.every(({ answers }) =>
      answers.every(({ lines }) => lines.every((line) => collectValues(line).every(predicate)))
    );
  if (holdsForAllAnswers((value) => hasCorrectDigits(value, MIN_DIGITS.mixedSizes))) return true;
  const figures = branches.flatMap(({ figure }) => (figure ? [figure] : []));
  if (figures.length === 0)
    return !hasMixedSizes(steps) && holdsForAllAnswers(hasEnoughCorrectDigits);
  return figures.some(isExtremelyThin)
    ? holdsForAllAnswers((value) => hasCorrectDigits(value, MIN_DIGITS.thinFigure))
    : holdsForAllAnswers(isReliableSize);
}

export function isReliableSize(size: Value): boolean {
  return size.double === 0
    ? countCorrectPlaces(size) >= MIN_DIGITS.figure
    : hasCorrectDigits(size, MIN_DIGITS.figure);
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
