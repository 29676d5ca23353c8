import type { KnownsAnalysis } from '../core';
import { findDerivableSymbols, getModels, getSymbolName } from '../planner';
import type { Figure } from './figure';
import { listInputKeys } from './figureModes';

/** A formula inside a sentence does not wrap, and this many symbols fit one line at 320 dp. */
const MAX_SUGGESTION_COUNT = 6;

/** Whether `knownSymbols` include the knowns of the first mode, which fix the whole figure. */
export function isFigureFixed(
  { modes }: Figure,
  knownSymbols: Pick<ReadonlySet<string>, 'has'>
): boolean {
  return Object.keys(modes[0]).every((key) => knownSymbols.has(getSymbolName(key)));
}

export function analyzeKnowns(figure: Figure, knownKeys: readonly string[]): KnownsAnalysis {
  const [model] = getModels(figure, 'deg', figure.methods?.[0].id ?? null);
  const inputKeys = listInputKeys(figure);
  const givenKeys = inputKeys.filter((key) => knownKeys.includes(key));
  const derivable = findDerivableSymbols(model, givenKeys.map(getSymbolName));
  const isDerivable = (key: string): boolean => derivable.has(getSymbolName(key));
  const completesFigure = (key: string): boolean =>
    isFigureFixed(figure, findDerivableSymbols(model, [...derivable, getSymbolName(key)]));
  const canBeCompleted = givenKeys.length + 1 >= Object.keys(figure.modes[0]).length;
  const candidates = canBeCompleted ? inputKeys.filter((key) => !isDerivable(key)) : [];
  return {
    derivedKeys: inputKeys.filter((key) => isDerivable(key) && !givenKeys.includes(key)),
    completingKeys: selectSuggestions(figure, candidates.filter(completesFigure)),
    isComplete: isFigureFixed(figure, derivable),
  };
}

/** At most MAX_SUGGESTION_COUNT of `keys`, in their order. The main quantities have priority. */
function selectSuggestions({ mainKeys }: Figure, keys: readonly string[]): string[] {
  const byPriority = new Set([...mainKeys.filter((key) => keys.includes(key)), ...keys]);
  const selected = [...byPriority].slice(0, MAX_SUGGESTION_COUNT);
  return keys.filter((key) => selected.includes(key));
}
