import {
  createNegation,
  createProduct,
  createSum,
  evaluateExpr,
  formula,
  getSign,
  type Bindings,
  type Expr,
  type FunctionName,
} from '@/services/math';
import { memoizeByObject } from '../memoize';
import { createConstantAngle, type Model, type Relation } from '../model/model';
import { containsSymbol, countOccurrences, listNodes } from './searchExpr';
import { tidyExpr } from './tidyExpr';

interface Goal {
  readonly symbol: string;
  readonly model: Model;
  /** The values that decide how a power with a symbolic exponent is inverted. */
  readonly values: Bindings;
}

/** By symbol, the formulas that a relation has been solved for. */
const getRearrangements = memoizeByObject((): Record<string, readonly Expr[]> => ({}));

/**
 * The expressions that `symbol` can equal by `relation`: two after an even root or an inverse
 * trigonometric function, the principal one first. None unless `symbol` occurs exactly once.
 */
export function isolateSymbol(relation: Relation, goal: Goal): readonly Expr[] {
  if (relation.hasVariableExponent) return rearrangeRelation(relation, goal);
  return (getRearrangements(relation)[goal.symbol] ??= rearrangeRelation(relation, goal));
}

function rearrangeRelation({ expr }: Relation, goal: Goal): Expr[] {
  if (countOccurrences(expr, goal.symbol) !== 1) return [];
  const [left, right] = expr.operands;
  const [side, other] = containsSymbol(left, goal.symbol) ? [left, right] : [right, left];
  return side.kind === 'symbol' ? [other] : invertSide(side, other, goal).map(tidyExpr);
}

/** Undoes the outermost operation of `side` in `side = other` until the symbol stands alone. */
function invertSide(side: Expr, other: Expr, goal: Goal): Expr[] {
  const hasSymbol = (expr: Expr): boolean => containsSymbol(expr, goal.symbol);
  const splitOperands = (operands: readonly Expr[]): [Expr, Expr[]] => [
    operands.filter(hasSymbol)[0],
    operands.filter((operand) => !hasSymbol(operand)),
  ];
  switch (side.kind) {
    case 'symbol':
      return [other];
    case 'sum': {
      const [term, rest] = splitOperands(side.terms);
      return term.kind === 'negation'
        ? invertSide(term.operand, createSum([...rest, createNegation(other)]), goal)
        : invertSide(term, createSum([other, ...rest.map(createNegation)]), goal);
    }
    case 'product': {
      const [factor, rest] = splitOperands(side.factors);
      return invertSide(factor, formula`${other} / ${createProduct(rest)}`, goal);
    }
    case 'quotient':
      return hasSymbol(side.numerator)
        ? invertSide(side.numerator, formula`${other} ${side.denominator}`, goal)
        : invertSide(side.denominator, formula`${side.numerator} / ${other}`, goal);
    case 'root':
      return invertSide(side.radicand, formula`${other}^${side.degree ?? 2}`, goal);
    case 'power':
      if (hasSymbol(side.exponent)) {
        return invertSide(side.exponent, createLogarithm(other, side.base, goal), goal);
      }
      return listRootFormulas(other, side.exponent, canBeNegative(side.base, goal), goal).flatMap(
        (root) => invertSide(side.base, root, goal)
      );
    case 'call':
      return listAngles(side.name, other, goal).flatMap((angle) =>
        invertSide(side.operand, angle, goal)
      );
    default:
      throw new Error(`Operation has no inverse: kind=${side.kind}, symbol=${goal.symbol}`);
  }
}

function canBeNegative(expr: Expr, { model }: Goal): boolean {
  return listNodes(expr).some(
    (node) =>
      node.kind === 'negation' ||
      (node.kind === 'symbol' && model.quantities[node.name]?.domain === 'real')
  );
}

/** A degree below 1 gives no root, so a relation with a positive exponent is used instead. */
function listRootFormulas(
  radicand: Expr,
  degree: Expr,
  isSigned: boolean,
  { values }: Goal
): Expr[] {
  const { double: degreeValue } = evaluateExpr(degree, values);
  if (degreeValue <= 1) return degreeValue === 1 ? [radicand] : [];
  const root: Expr = { kind: 'root', radicand, degree: degreeValue === 2 ? undefined : degree };
  return isSigned && degreeValue % 2 === 0 ? [root, createNegation(root)] : [root];
}

/** For a negative base the sign of the power is ignored, so the caller must check the exponent. */
function createLogarithm(power: Expr, base: Expr, { values }: Goal): Expr {
  return getSign(evaluateExpr(base, values)) < 0
    ? formula`log(abs(${power})) / log(abs(${base}))`
    : formula`log(${power}) / log(${base})`;
}

/** The candidates for an angle between 0° and 180° at which the function `name` equals `ratio`. */
function listAngles(name: FunctionName, ratio: Expr, { model: { angleUnit } }: Goal): Expr[] {
  const halfTurn = createConstantAngle(180, angleUnit);
  switch (name) {
    case 'sin':
      return [formula`arcsin(${ratio})`, formula`${halfTurn} - arcsin(${ratio})`];
    case 'cos':
      return [formula`arccos(${ratio})`];
    case 'tan':
      return [formula`arctan(${ratio})`, formula`${halfTurn} + arctan(${ratio})`];
    default:
      throw new Error(`Function has no inverse: name=${name}`);
  }
}
