import type { Message } from '../message';
import { validateCancelledTerms } from '../number/accuracy';
import { negateValue } from '../number/arithmetic';
import { areValuesEqual, getSign, isZero } from '../number/comparison';
import type { AngleUnit } from '../number/trigonometry';
import { createValue, ONE, setNumberStyle, ZERO, type Value } from '../number/value';
import type {
  ChainExpr,
  Expr,
  ListStyle,
  NumberExpr,
  Operand,
  RelationExpr,
  RelationOperator,
  SymbolExpr,
  TableStyle,
  UnitLabel,
} from './types';

/** A coefficient and what it multiplies. A constant term has no second element. */
export type WeightedTerm = readonly [coefficient: Value, factor?: Expr];

export const RADIAN_LABEL: UnitLabel = { symbol: 'rad', power: 1 };

export function convertToExpr(operand: Operand): Expr {
  if (typeof operand === 'number') return createNumber(createValue(operand));
  return 'kind' in operand ? operand : createNumber(operand);
}

export function createNumber(value: Value): NumberExpr {
  return { kind: 'number', value };
}

/** `angle` is already in `unit`. */
export function createAngle(angle: Value, unit: AngleUnit): NumberExpr {
  return { kind: 'number', value: setNumberStyle(angle, 'auto'), hasDegreeSign: unit === 'deg' };
}

/** An angle that stands alone, as in the statement of a problem: 30° or 0.5 rad. */
export function createAngleWithUnit(angle: Value, unit: AngleUnit): Expr {
  const operand = createAngle(angle, unit);
  return unit === 'deg' ? operand : { kind: 'measure', operand, unit: RADIAN_LABEL };
}

export function createSymbol(name: string): SymbolExpr {
  return { kind: 'symbol', name };
}

/** No terms give 0, and one term gives itself. */
export function createSum(terms: readonly Operand[]): Expr {
  if (terms.length === 0) return createNumber(ZERO);
  return terms.length === 1
    ? convertToExpr(terms[0])
    : { kind: 'sum', terms: terms.map(convertToExpr) };
}

/** No factors give 1, and one factor gives itself. */
export function createProduct(factors: readonly Operand[]): Expr {
  if (factors.length === 0) return createNumber(ONE);
  if (factors.length === 1) return convertToExpr(factors[0]);
  return { kind: 'product', factors: factors.map(convertToExpr) };
}

export function createNegation(operand: Operand): Expr {
  return { kind: 'negation', operand: convertToExpr(operand) };
}

export function createQuotient(numerator: Operand, denominator: Operand): Expr {
  return {
    kind: 'quotient',
    numerator: convertToExpr(numerator),
    denominator: convertToExpr(denominator),
  };
}

export function createPower(base: Operand, exponent: Operand): Expr {
  return { kind: 'power', base: convertToExpr(base), exponent: convertToExpr(exponent) };
}

export function createRelation(
  left: Operand,
  operator: RelationOperator,
  right: Operand
): RelationExpr {
  return {
    kind: 'relation',
    operands: [convertToExpr(left), convertToExpr(right)],
    operators: [operator],
  };
}

export function createChain(links: readonly Operand[], unit?: UnitLabel): ChainExpr {
  return { kind: 'chain', links: links.map(convertToExpr), unit };
}

export function createList(style: ListStyle, items: readonly Operand[]): Expr {
  return { kind: 'list', style, items: items.map(convertToExpr) };
}

export function createTable(style: TableStyle, rows: readonly (readonly Operand[])[]): Expr {
  return { kind: 'table', style, rows: rows.map((row) => row.map(convertToExpr)) };
}

export function createPhrase(items: readonly (Expr | Message)[]): Expr {
  return {
    kind: 'phrase',
    items: items.map((item) => ('kind' in item ? item : { kind: 'words', message: item })),
  };
}

/** A sum as a textbook writes it: no zero term, no coefficient 1, and − for a negative one. */
export function createLinearCombination(terms: readonly WeightedTerm[]): Expr {
  return createSum(
    removeZeroAddends(terms, ([coefficient]) => coefficient).map(createWeightedTerm)
  );
}

/** Throws MathError if an inexact 0 among `addends` could be as large as one that is left. */
export function removeZeroAddends<Addend>(
  addends: readonly Addend[],
  getCoefficient: (addend: Addend) => Value
): Addend[] {
  const remaining = addends.filter((addend) => !isZero(getCoefficient(addend)));
  if (remaining.length < addends.length) validateCancelledTerms(addends.map(getCoefficient));
  return remaining;
}

export function createWeightedTerm([coefficient, factor]: WeightedTerm): Expr {
  return factor === undefined ? createNumber(coefficient) : applyCoefficient(coefficient, factor);
}

/** `coefficient` times `factor`: −2x is the negation of 2x, and a 1 is left out. */
export function applyCoefficient(coefficient: Value, factor: Expr): Expr {
  if (getSign(coefficient) < 0) {
    return { kind: 'negation', operand: applyCoefficient(negateValue(coefficient), factor) };
  }
  if (areValuesEqual(coefficient, ONE)) return factor;
  return { kind: 'product', factors: [createNumber(coefficient), factor] };
}
