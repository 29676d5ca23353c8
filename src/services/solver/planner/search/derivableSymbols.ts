import type { Model } from '../model/model';
import { findPlannableSymbol } from '../substitution/substitutionPlan';

/** `symbols` and all that the planner derives from them for general values. */
export function findDerivableSymbols(model: Model, symbols: Iterable<string>): Set<string> {
  const known = new Set(symbols);
  for (let next = findNextSymbol(model, known); next; next = findNextSymbol(model, known)) {
    known.add(next);
  }
  return known;
}

function findNextSymbol(model: Model, known: ReadonlySet<string>): string | undefined {
  const isUnknown = (symbol: string): boolean => !known.has(symbol);
  for (const { symbols, condition, canDecideCondition } of model.relations) {
    const unknowns = symbols.filter(isUnknown);
    const isUsable = canDecideCondition || !condition?.symbols.some(isUnknown);
    if (unknowns.length === 1 && isUsable) return unknowns[0];
  }
  return findPlannableSymbol(model, known);
}
