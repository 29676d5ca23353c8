import {
  collectSymbolNames,
  createRelation,
  createSymbol,
  unwrapGroup,
  type Expr,
  type RelationExpr,
} from '@/services/math';
import { expandDifference, type Polynomial } from '@/services/math/polynomial';
import { getEquationInput, InputError, type Problem } from '../../core';
import { isEquation, substituteInRelation } from '../moves/relation';
import { DEFAULT_AXES, type Axes } from '../shared/axes';
import { createLettersMessage, requireEquation, startFieldRewriting } from './fieldErrors';

/** The equation of a curve, with the letters of its coordinates. */
export interface PlaneEquation {
  readonly equation: RelationExpr;
  readonly axes: Axes;
}

export function expandPlaneEquation(problem: Problem, fieldKey: string): Polynomial {
  return expandTypedEquation(getEquationInput(problem, fieldKey), fieldKey);
}

/** `left − right` of an equation typed in x and y. Throws InputError for anything else. */
export function expandTypedEquation(expr: Expr, fieldKey?: string): Polynomial {
  const typed = requireEquation(expr, fieldKey);
  const equation = respellLetters(replaceFunctionName(typed), DEFAULT_AXES);
  const otherLetters = collectSymbolNames(equation).filter((name) => !DEFAULT_AXES.includes(name));
  if (otherLetters.length > 0) {
    const message = createLettersMessage('equations.refusal.notInXAndY', otherLetters);
    throw new InputError({ message, fieldKey });
  }
  const [left, right] = startFieldRewriting(equation, fieldKey).result.sides;
  return expandDifference(left, right);
}

/** Reads "y = …", "f(x) = …", a bare expression, or an equation in two letters. Otherwise null. */
export function findPlaneEquation(expr: Expr): PlaneEquation | null {
  const typed = expr.kind === 'relation' ? expr : createFunctionEquation(expr);
  if (!isEquation(typed)) return null;
  const equation = respellLetters(replaceFunctionName(typed), DEFAULT_AXES);
  const axes = findAxes(equation);
  return axes && { equation, axes };
}

/** Writes each of `letters` in the given case wherever it occurs in the other. */
export function respellLetters(equation: RelationExpr, letters: readonly string[]): RelationExpr {
  const spellings = Object.fromEntries(
    letters.flatMap((letter) => [
      [letter.toLowerCase(), createSymbol(letter)],
      [letter.toUpperCase(), createSymbol(letter)],
    ])
  );
  return substituteInRelation(equation, spellings);
}

export function sortLetters(letters: readonly string[]): string[] {
  return [...letters].sort((left, right) => (left.toLowerCase() < right.toLowerCase() ? -1 : 1));
}

/** y = `rule`, or f = `rule` if that contains y. */
function createFunctionEquation(rule: Expr): RelationExpr {
  const containsY = collectSymbolNames(rule).some((name) => name.toLowerCase() === 'y');
  return createRelation(createSymbol(containsY ? 'f' : 'y'), '=', rule);
}

/** The reader takes the left side of f(x) = … for the product of f and (x). */
function replaceFunctionName(equation: RelationExpr): RelationExpr {
  const [left, rule] = equation.operands;
  if (left.kind !== 'product' || left.factors.length !== 2) return equation;
  const [name, bracket] = left.factors;
  const argument = unwrapGroup(bracket);
  const isFunction =
    name.kind === 'symbol' &&
    bracket.kind === 'group' &&
    argument.kind === 'symbol' &&
    collectSymbolNames(left).length === 2 &&
    collectSymbolNames(rule).every((letter) => letter === argument.name);
  return isFunction ? createFunctionEquation(rule) : equation;
}

/** x is horizontal. Of other letters, one that stands alone on the left is vertical. */
function findAxes(equation: RelationExpr): Axes | null {
  const letters = collectSymbolNames(equation);
  if (letters.every((letter) => DEFAULT_AXES.includes(letter))) return DEFAULT_AXES;
  if (letters.length !== 2) return null;
  const [first, second] = sortLetters(letters);
  const [left] = equation.operands;
  const isFirstVertical =
    second === 'x' || (first !== 'x' && left.kind === 'symbol' && left.name === first);
  return isFirstVertical ? [second, first] : [first, second];
}
