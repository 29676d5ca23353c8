import type { SystemDeclaration } from '../declaration';
import { isSameRoot } from '../numeric/isSameRoot';
import { getSymbolName } from '../quantitySymbol';
import type { State } from '../state';

/** `solutions` without repeats, and with one of each set that differs only in its names. */
export function selectDistinctSolutions(
  solutions: readonly State[],
  { symmetries = [] }: SystemDeclaration
): State[] {
  const groups = symmetries.map((keys) => keys.map(getSymbolName));
  return solutions.filter(
    (solution, index) =>
      !solutions.slice(0, index).some((other) => isSameSolution(other, solution)) &&
      !solutions.some((other) => isPreferredNaming(other, solution, groups))
  );
}

function listSizes({ knowns }: State, symbols: readonly string[]): number[] {
  return symbols.flatMap((symbol) => knowns.get(symbol)?.value.double ?? []);
}

/** The sign of the first difference between the sizes, or 0. */
function compareSizes(left: readonly number[], right: readonly number[]): number {
  if (left.length !== right.length) return Math.sign(left.length - right.length);
  const index = left.findIndex((size, sizeIndex) => !isSameRoot(size, right[sizeIndex]));
  return index < 0 ? 0 : Math.sign(left[index] - right[index]);
}

function isSameSolution(left: State, right: State): boolean {
  const symbols = Object.keys(left.model.quantities);
  return compareSizes(listSizes(left, symbols), listSizes(right, symbols)) === 0;
}

/** True if `candidate` is `solution` with names swapped so that larger values come first. */
function isPreferredNaming(
  candidate: State,
  solution: State,
  groups: readonly (readonly string[])[]
): boolean {
  const listSortedSizes = (state: State): number[] =>
    groups.flatMap((group) => listSizes(state, group).sort((left, right) => left - right));
  return (
    compareSizes(listSortedSizes(candidate), listSortedSizes(solution)) === 0 &&
    compareSizes(listSizes(candidate, groups.flat()), listSizes(solution, groups.flat())) > 0
  );
}
