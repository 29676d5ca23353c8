import {
  compute,
  createMessage,
  createNumber,
  createSymbol,
  hasShortExactForm,
  isZero,
  substituteSymbols,
  unwrapGroup,
  type Expr,
  type RelationExpr,
  type Value,
} from '@/services/math';
import { createStep, type Derivation } from '../../core';
import { convertEquationToLine } from '../line/lineForms';
import {
  containsUnknown,
  getRightConstant,
  isolateUnknown,
  solveForUnknown,
} from '../moves/isolation';
import { convertRelationToExpr, type Relation } from '../moves/relation';
import { createRewriting, prependSteps, type Rewriting } from '../moves/rewriting';
import { simplifyRelation } from '../moves/simplification';
import { startRewriting } from '../moves/termArithmetic';
import type { Axes } from '../shared/axes';
import {
  concludeFromStatement,
  createUniqueOutcome,
  getOtherLetter,
  labelEquationSteps,
  type SystemOutcome,
} from './system';

/** The easier equation is used unless its result has this many times the error of the other's. */
const MAX_ERROR_RATIO = 1000;

interface Replacement {
  readonly letter: string;
  readonly expr: Expr;
}

/** Puts `replacement` into the equation at `equationIndex`, and solves that for `unknown`. */
export function substituteAndSolve(
  equation: Relation,
  equationIndex: number,
  { letter, expr }: Replacement,
  unknown: string
): Rewriting {
  if (!containsUnknown(equation, letter)) {
    return solveOneEquation(createRewriting(equation), equationIndex, unknown);
  }
  const { operands, operators } = convertRelationToExpr(equation);
  const substituted: RelationExpr = {
    kind: 'relation',
    operands: operands.map((side) => unwrapGroup(substituteSymbols(side, { [letter]: expr }))),
    operators,
  };
  const explanation = createMessage(
    equationIndex === 0 ? 'equations.system.putIntoFirst' : 'equations.system.putIntoSecond',
    { value: unwrapGroup(expr), letter: createSymbol(letter), unknown: createSymbol(unknown) }
  );
  return prependSteps(
    [createStep(explanation, substituted)],
    isolateUnknown(simplifyRelation(startRewriting(substituted)), unknown)
  );
}

/** Solves the equation at `equationIndex` for `unknown`. */
export function solveOneEquation(
  equation: Rewriting,
  equationIndex: number,
  unknown: string
): Rewriting {
  const { result, steps } = solveForUnknown(equation, unknown);
  return { result, steps: labelEquationSteps(steps, equationIndex) };
}

/** `solved` gives the value of `letter`, which is put into the row at `rowIndex`. */
export function findSecondUnknown(
  solved: Rewriting,
  letter: string,
  rows: readonly Relation[],
  rowIndex: number,
  axes: Axes
): Derivation<SystemOutcome> {
  const value = getRightConstant(solved.result);
  const unknown = getOtherLetter(axes, letter);
  const replacement = { letter, expr: createNumber(value) };
  const other = substituteAndSolve(rows[rowIndex], rowIndex, replacement, unknown);
  const steps = [...solved.steps, ...other.steps];
  if (!containsUnknown(other.result, unknown)) {
    return prependSteps(steps, concludeFromStatement(other.result));
  }
  const valuesByLetter = { [letter]: value, [unknown]: getRightConstant(other.result) };
  return { result: createUniqueOutcome(axes, valuesByLetter), steps };
}

/**
 * The index of the equation to put `value` of the first of `letters` into. A tiny coefficient of the
 * second letter magnifies the rounding error of `value`, so such an equation is avoided.
 */
export function selectStableEquation(
  equations: readonly Relation[],
  easierIndex: number,
  letters: Axes,
  value: Value
): number {
  // A long exact value can pass the size cap in the next product, and is then rounded too.
  if (hasShortExactForm(value)) return easierIndex;
  const errors = equations.map((equation) => {
    const [a, b, c] = convertEquationToLine(equation, letters);
    return isZero(b) ? Infinity : compute`${a} ${value} + ${c}`.error / Math.abs(b.double);
  });
  const otherIndex = 1 - easierIndex;
  return errors[easierIndex] > MAX_ERROR_RATIO * errors[otherIndex] ? otherIndex : easierIndex;
}
