import {
  createAngleWithUnit,
  createList,
  createMessage,
  createNumber,
  createRelation,
  createSymbol,
  PI,
  type Expr,
  type Message,
  type MessageKey,
} from '@/services/math';
import { InputError, type Mode, type Problem, type Solver, type Working } from '../core';
import {
  createAssignment,
  describeFigure,
  getQuantitySymbol,
  getUnitLabel,
  getUnitSymbol,
  isAngle,
  isPiUsed,
  listQuantities,
  readGivens,
  solveSystem,
  type Given,
  type State,
} from '../planner';
import { analyzeKnowns, isFigureFixed } from './analyzeKnowns';
import type { Figure } from './figure';
import { createFigureModes } from './figureModes';

export function createFigureSolver(declaration: Figure): Solver {
  const figure: Figure = { cases: [{ sample: declaration.modes[0] }], ...declaration };
  let modes: readonly Mode[] | undefined;
  return {
    id: figure.id,
    // Built on first use, so that opening one solver does not pay for all the others.
    get modes(): readonly Mode[] {
      return (modes ??= createFigureModes(figure));
    },
    methods: figure.methods,
    prefersDecimals: true,
    solveProblem: (problem) => solveFigure(figure, problem),
    analyzeKnowns: figure.anyExample && ((knownKeys) => analyzeKnowns(figure, knownKeys)),
  };
}

function solveFigure(figure: Figure, problem: Problem): Working {
  const givens = readGivens(problem, listQuantities(figure));
  const { working, solutions } = solveSystem(figure, problem, givens);
  const describeMissingValues = (listKey: MessageKey, generalKey: MessageKey): Message => {
    const givenKeys = givens.map(({ quantity }) => quantity.key);
    const symbols = analyzeKnowns(figure, givenKeys).completingKeys.map(getQuantitySymbol);
    return symbols.length > 0
      ? createMessage(listKey, { symbols: createList('plain', symbols) })
      : createMessage(generalKey);
  };
  if (solutions.length > 0 && !solutions.some((state) => hasDerivedAnswer(state, givens))) {
    const message = describeMissingValues('figure.error.addOneOf', 'figure.error.addMore');
    throw new InputError({ message });
  }
  const notes = solutions.slice(0, 1).flatMap((state) => listRoundingNotes(state, givens));
  if (solutions.some(({ knowns }) => !isFigureFixed(figure, knowns))) {
    notes.unshift(describeMissingValues('figure.note.addOneOf', 'figure.note.addMore'));
  }
  return {
    ...working,
    statement: createStatement(problem, givens),
    branches: working.branches.map((branch, index) => ({
      ...branch,
      figure: describeFigure(solutions[index], givens),
    })),
    notes,
  };
}

/** The interior angle of a hexagon follows from no given value, so it does not count. */
function hasDerivedAnswer({ model, knowns }: State, givens: readonly Given[]): boolean {
  return [...knowns].some(
    ([symbol, { sources }]) =>
      sources.length > 0 &&
      model.quantities[symbol].labelKey !== undefined &&
      !givens.some(({ quantity }) => quantity.symbol === symbol)
  );
}

/** Says which typed values were only checked, and whether π was approximated. */
function listRoundingNotes(state: State, givens: readonly Given[]): Message[] {
  const notes = givens.flatMap(({ quantity: { symbol } }) => {
    const known = state.knowns.get(symbol);
    if (!known?.move) return [];
    const result = createAssignment(state, symbol, known.value);
    return [createMessage('figure.note.agrees', { result })];
  });
  if (state.pi === PI || !isPiUsed(state, givens)) return notes;
  const params = { pi: createSymbol('pi'), value: createNumber(state.pi) };
  return [...notes, createMessage('figure.note.pi', params)];
}

function createStatement(problem: Problem, givens: readonly Given[]): Expr {
  const unitSymbol = getUnitSymbol(problem);
  const displayGiven = ({ quantity, value, typed }: Given): Expr => {
    if (isAngle(quantity)) return createAngleWithUnit(value, problem.settings.angleUnit);
    const unit = getUnitLabel(quantity, unitSymbol);
    return unit ? { kind: 'measure', operand: typed.expr, unit } : typed.expr;
  };
  return createList(
    'plain',
    givens.map((given) =>
      createRelation(createSymbol(given.quantity.symbol), '=', displayGiven(given))
    )
  );
}
