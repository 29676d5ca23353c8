import { collectSymbolNames, type Expr } from '@/services/math';
import { sortLetters } from '../input/planeEquation';
import { DEFAULT_AXES, type Axes } from '../shared/axes';

/** The letters of `equations` in alphabetical order. X and x are one, spelled as it first appears. */
export function listSystemLetters(equations: readonly Expr[]): string[] {
  const letters = equations.flatMap(collectSymbolNames);
  const lowerCaseLetters = letters.map((letter) => letter.toLowerCase());
  return sortLetters(
    letters.filter((letter, index) => lowerCaseLetters.indexOf(letter.toLowerCase()) === index)
  );
}

/** The two unknowns of a system, or null. A lone x or y implies the other. */
export function findSystemAxes(equations: readonly Expr[]): Axes | null {
  const letters = listSystemLetters(equations);
  if (letters.length === 2) return [letters[0], letters[1]];
  return letters.length === 1 && DEFAULT_AXES.includes(letters[0].toLowerCase())
    ? DEFAULT_AXES
    : null;
}
