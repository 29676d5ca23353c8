import { convertToDegrees, createMessage, createSymbol, type MessageKey } from '@/services/math';
import {
  createAngleAnswer,
  createNumberAnswer,
  type Answer,
  type AnswerHeading,
  type FigureQuantities,
  type Step,
  type Working,
} from '../../core';
import type { SystemDeclaration } from '../model/declaration';
import { isAngle, type ModelQuantity } from '../model/model';
import type { Leaf } from '../search/searchSolutions';
import { displayValue, getUnitLabel } from '../state/display';
import type { Given } from '../state/givens';
import { getKnown, listRequiredSymbols, type State } from '../state/state';
import { groupStepsByKnown, mergeBranchSteps } from './orderSteps';

type LabeledQuantity = ModelQuantity & { readonly labelKey: MessageKey };

/** The result of a search that found at least one solution. */
interface SolvedSystem {
  readonly givens: readonly Given[];
  readonly solutions: readonly State[];
  readonly leaves: readonly Leaf[];
}

/** The answers of each solution, the main ones first, and only the steps that lead to them. */
export function presentSolutions(
  system: SystemDeclaration,
  { givens, solutions, leaves }: SolvedSystem
): Pick<Working, 'steps' | 'branches'> {
  const givenSymbols = givens.map(({ quantity }) => quantity.symbol);
  const stepsByKnown = groupStepsByKnown(solutions, leaves);
  const listSteps = (state: State, symbols: readonly string[]): Step[] => [
    ...new Set(
      listRequiredSymbols(state, symbols).flatMap(
        (symbol) => stepsByKnown.get(getKnown(state, symbol)) ?? []
      )
    ),
  ];
  const groupLists = solutions.map((state) => groupAnswers(system, state, givenSymbols));
  const { steps, indexMaps } = mergeBranchSteps(
    solutions.map((state, index) => {
      const symbolGroups = groupLists[index].map((group) => group.map(({ symbol }) => symbol));
      // The steps of a redundant given check it, so they come first.
      const stages = [givenSymbols, ...symbolGroups];
      return [...new Set(stages.flatMap((symbols) => listSteps(state, symbols)))];
    })
  );
  const branches = solutions.map((state, index) => ({
    answers: groupLists[index].flatMap((group, groupIndex) =>
      group.map((quantity) =>
        createAnswer(state, quantity, {
          isSecondary: groupIndex > 0,
          stepIndexes: listSteps(state, [quantity.symbol])
            .flatMap((step) => indexMaps[index].get(step) ?? [])
            .sort((left, right) => left - right),
        })
      )
    ),
  }));
  return { steps, branches };
}

/** The sizes and labels from which a solution is drawn. */
export function describeFigure(state: State, givens: readonly Given[]): FigureQuantities {
  const { model } = state;
  const entries = listKnownQuantities(state).map((quantity) => {
    const { value } = getKnown(state, quantity.symbol);
    const { double: size } = isAngle(quantity) ? convertToDegrees(value, model.angleUnit) : value;
    const given = givens.find((candidate) => candidate.quantity.key === quantity.key);
    const display = displayValue(given?.value ?? value, quantity, model);
    const { key, dimension } = quantity;
    return [key, { size, dimension, display, isGiven: given !== undefined }];
  });
  return Object.fromEntries(entries);
}

function listKnownQuantities({ model, knowns }: State): LabeledQuantity[] {
  return Object.values(model.quantities).filter(
    (quantity): quantity is LabeledQuantity =>
      quantity.labelKey !== undefined && knowns.has(quantity.symbol)
  );
}

/** The main answers and the secondary ones. If no main answer follows, the others are main. */
function groupAnswers(
  { mainKeys }: SystemDeclaration,
  state: State,
  givenSymbols: readonly string[]
): LabeledQuantity[][] {
  const found = listKnownQuantities(state).filter(({ symbol }) => !givenSymbols.includes(symbol));
  const main = mainKeys.flatMap((mainKey) => found.filter(({ key }) => key === mainKey));
  const secondary = found.filter((quantity) => !main.includes(quantity));
  return [main, secondary].filter((group) => group.length > 0);
}

function createAnswer(
  state: State,
  quantity: LabeledQuantity,
  details: Pick<AnswerHeading, 'isSecondary' | 'stepIndexes'>
): Answer {
  const { key, symbol, labelKey } = quantity;
  const heading = { ...details, key, label: createMessage(labelKey), symbol: createSymbol(symbol) };
  const { value } = getKnown(state, symbol);
  return isAngle(quantity)
    ? createAngleAnswer(heading, value, state.model.angleUnit)
    : createNumberAnswer(heading, value, getUnitLabel(quantity, state.unitSymbol));
}
