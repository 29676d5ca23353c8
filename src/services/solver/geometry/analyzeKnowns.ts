import type { KnownsAnalysis } from '../core';
import { findDerivableSymbols, getModels, getSymbolName } from '../planner';
import type { Figure } from './figure';
import { listInputKeys } from './figureModes';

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
  return {
    derivedKeys: inputKeys.filter((key) => isDerivable(key) && !givenKeys.includes(key)),
    completingKeys: inputKeys.filter(
      (key) => canBeCompleted && !isDerivable(key) && completesFigure(key)
    ),
    isComplete: isFigureFixed(figure, derivable),
  };
}
