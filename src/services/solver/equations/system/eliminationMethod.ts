import {
  areValuesEqual,
  createMessage,
  createNumber,
  createSymbol,
  getAbsoluteValue,
  getSign,
  multiplyValues,
  ONE,
  type Message,
  type Value,
} from '@/services/math';
import {
  createBracketTerm,
  expandTerms,
  findWholeNumberScale,
  negateTerms,
  scaleTerms,
  type Sum,
} from '@/services/math/polynomial';
import { createStep, type Derivation } from '../../core';
import { containsUnknown, getRightConstant, isolateUnknown } from '../moves/isolation';
import { convertRelationToExpr, createEquation, mapSides, type Relation } from '../moves/relation';
import { appendMove, createRewriting, prependSteps, type Rewriting } from '../moves/rewriting';
import type { Axes } from '../shared/axes';
import { findSecondUnknown, selectStableEquation, solveOneEquation } from './backSubstitution';
import {
  concludeFromStatement,
  createSystemExpr,
  deriveRows,
  getOtherLetter,
  listColumn,
  type System,
  type SystemOutcome,
} from './system';

/** The positive factors that give `letter` coefficients of the same size in both rows. */
interface Elimination {
  readonly letter: string;
  readonly multipliers: readonly Value[];
}

export function solveByElimination(system: System): Derivation<SystemOutcome> {
  const { result: rows, steps } = deriveRows(system);
  return prependSteps(steps, solveRows(rows, system.axes));
}

function solveRows(rows: readonly Relation[], axes: Axes): Derivation<SystemOutcome> {
  const shortIndex = rows.findIndex(({ sides }) => sides[0].length === 1);
  if (shortIndex >= 0) {
    const [{ letters: unknown }] = rows[shortIndex].sides[0];
    const solved = solveOneEquation(createRewriting(rows[shortIndex]), shortIndex, unknown);
    const notice = createStep(createMessage('equations.elimination.notNeeded'));
    return prependSteps([notice], findSecondUnknown(solved, unknown, rows, 1 - shortIndex, axes));
  }

  const [first, second] = axes.map((letter) => planElimination(rows, letter));
  const elimination = getEffort(rows, second) < getEffort(rows, first) ? second : first;
  const unknown = getOtherLetter(axes, elimination.letter);
  const solved = isolateUnknown(eliminateLetter(rows, elimination), unknown);
  if (!containsUnknown(solved.result, unknown)) {
    return prependSteps(solved.steps, concludeFromStatement(solved.result));
  }
  // The row with the larger multiplier has the smaller coefficient to divide by.
  const [firstMultiplier, secondMultiplier] = elimination.multipliers;
  const easierIndex = firstMultiplier.double >= secondMultiplier.double ? 0 : 1;
  const rowIndex = selectStableEquation(
    rows,
    easierIndex,
    [unknown, elimination.letter],
    getRightConstant(solved.result)
  );
  return findSecondUnknown(solved, unknown, rows, rowIndex, axes);
}

function planElimination(rows: readonly Relation[], letter: string): Elimination {
  const [first, second] = listColumn(rows, letter).map(getAbsoluteValue);
  if (areValuesEqual(first, second)) return { letter, multipliers: [ONE, ONE] };
  const scale = findWholeNumberScale([first, second]);
  return { letter, multipliers: [multiplyValues(second, scale), multiplyValues(first, scale)] };
}

/** Smaller multipliers are easier. Between equal ones, adding is easier than subtracting. */
function getEffort(rows: readonly Relation[], { letter, multipliers }: Elimination): number {
  return multipliers[0].double * multipliers[1].double + (haveSameSign(rows, letter) ? 0.5 : 0);
}

function eliminateLetter(rows: readonly Relation[], elimination: Elimination): Rewriting {
  const { letter, multipliers } = elimination;
  const scaledRows = rows.map((row, index) =>
    mapSides(row, (side) => scaleTerms(side, multipliers[index]))
  );
  const scaling = explainScaling(elimination);
  const steps = scaling ? [createStep(scaling, createSystemExpr(scaledRows))] : [];

  const isSubtraction = haveSameSign(rows, letter);
  const combineSides = (first: Sum, second: Sum): Sum =>
    first.concat(isSubtraction ? negateTerms(second) : second);
  const [[firstLeft, firstRight], [secondLeft, secondRight]] = scaledRows.map((row) => row.sides);
  const combined = createEquation(
    combineSides([createBracketTerm(firstLeft)], [createBracketTerm(secondLeft)]),
    combineSides(firstRight, secondRight)
  );
  const explanation = createMessage(
    isSubtraction ? 'equations.elimination.subtract' : 'equations.elimination.add',
    { letter: createSymbol(letter) }
  );
  return appendMove(
    { result: combined, steps },
    explanation,
    mapSides(combined, expandTerms),
    convertRelationToExpr(combined)
  );
}

function explainScaling({ letter, multipliers }: Elimination): Message | null {
  const [first, second] = multipliers.map(createNumber);
  const params = { first, second, letter: createSymbol(letter) };
  const [keepsFirst, keepsSecond] = multipliers.map((factor) => areValuesEqual(factor, ONE));
  if (keepsFirst && keepsSecond) return null;
  if (keepsFirst) return createMessage('equations.elimination.scaleSecond', params);
  if (keepsSecond) return createMessage('equations.elimination.scaleFirst', params);
  return createMessage('equations.elimination.scaleBoth', params);
}

function haveSameSign(rows: readonly Relation[], letter: string): boolean {
  const [first, second] = listColumn(rows, letter).map(getSign);
  return first === second;
}
