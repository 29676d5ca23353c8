import { compareValues, type Value } from '@/services/math';
import type { SystemDeclaration } from '../model/declaration';
import { getSymbolName } from '../model/quantitySymbol';
import type { State } from '../state/state';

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

function listSizes({ knowns }: State, symbols: readonly string[]): Value[] {
  return symbols.flatMap((symbol) => knowns.get(symbol)?.value ?? []);
}

/** The sign of the first difference between the sizes, or 0. */
function compareSizes(left: readonly Value[], right: readonly Value[]): number {
  if (left.length !== right.length) return Math.sign(left.length - right.length);
  return left.map((size, index) => compareValues(size, right[index])).find(Boolean) ?? 0;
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
  const listSortedSizes = (state: State): Value[] =>
    groups.flatMap((group) => listSizes(state, group).sort(compareValues));
  return (
    compareSizes(listSortedSizes(candidate), listSortedSizes(solution)) === 0 &&
    compareSizes(listSizes(candidate, groups.flat()), listSizes(solution, groups.flat())) > 0
  );
}
