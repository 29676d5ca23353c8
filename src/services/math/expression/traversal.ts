import type { Value } from '../number/value';
import { convertToExpr } from './builders';
import type { Expr } from './types';

/** What to put in for each symbol name. */
export type Substitutions = Readonly<Record<string, Expr | Value | undefined>>;

/** A copy of `expr` with `transform` applied to each direct child. */
export function mapChildren(expr: Expr, transform: (child: Expr) => Expr): Expr {
  switch (expr.kind) {
    case 'number':
    case 'symbol':
    case 'words':
      return expr;
    case 'sum':
      return { kind: 'sum', terms: expr.terms.map(transform) };
    case 'product':
      return { kind: 'product', factors: expr.factors.map(transform), hasDots: expr.hasDots };
    case 'quotient':
      return {
        kind: 'quotient',
        numerator: transform(expr.numerator),
        denominator: transform(expr.denominator),
      };
    case 'mixedNumber':
      return { ...expr, whole: transform(expr.whole), fraction: transform(expr.fraction) };
    case 'power':
      return { kind: 'power', base: transform(expr.base), exponent: transform(expr.exponent) };
    case 'root':
      return {
        kind: 'root',
        radicand: transform(expr.radicand),
        degree: expr.degree && transform(expr.degree),
      };
    case 'negation':
      return { kind: 'negation', operand: transform(expr.operand) };
    case 'group':
      return { kind: 'group', operand: transform(expr.operand), isSquare: expr.isSquare };
    case 'relation':
      return { ...expr, operands: expr.operands.map(transform) };
    case 'chain':
      return { ...expr, links: expr.links.map(transform) };
    case 'list':
    case 'phrase':
      return { ...expr, items: expr.items.map(transform) };
    case 'table':
      return { ...expr, rows: expr.rows.map((row) => row.map(transform)) };
    case 'interval':
      return { ...expr, low: transform(expr.low), high: transform(expr.high) };
    default:
      return { ...expr, operand: transform(expr.operand) };
  }
}

export function getChildren(expr: Expr): readonly Expr[] {
  switch (expr.kind) {
    case 'number':
    case 'symbol':
    case 'words':
      return [];
    case 'sum':
      return expr.terms;
    case 'product':
      return expr.factors;
    case 'quotient':
      return [expr.numerator, expr.denominator];
    case 'mixedNumber':
      return [expr.whole, expr.fraction];
    case 'power':
      return [expr.base, expr.exponent];
    case 'root':
      return expr.degree ? [expr.radicand, expr.degree] : [expr.radicand];
    case 'relation':
      return expr.operands;
    case 'chain':
      return expr.links;
    case 'list':
    case 'phrase':
      return expr.items;
    case 'table':
      return expr.rows.flat();
    case 'interval':
      return [expr.low, expr.high];
    default:
      return [expr.operand];
  }
}

/** The distinct symbol names in reading order, without `pi`. */
export function collectSymbolNames(expr: Expr): string[] {
  const names: string[] = [];
  const visitNode = (node: Expr): void => {
    if (node.kind === 'number') return;
    if (node.kind !== 'symbol') getChildren(node).forEach(visitNode);
    else if (node.name !== 'pi' && !names.includes(node.name)) names.push(node.name);
  };
  visitNode(expr);
  return names;
}

/** The numbers of `expr` in reading order. */
export function collectValues(expr: Expr): Value[] {
  const values: Value[] = [];
  const visitNode = (node: Expr): void => {
    if (node.kind === 'number') values.push(node.value);
    else getChildren(node).forEach(visitNode);
  };
  visitNode(expr);
  return values;
}

/** The most decimal places of any number typed in `expr`. */
export function countTypedPlaces(expr: Expr): number {
  if (expr.kind === 'number') return expr.literal?.split('.')[1]?.length ?? 0;
  return Math.max(0, ...getChildren(expr).map(countTypedPlaces));
}

/** Replaces symbols. A number that is put in is marked `isSubstituted`. */
export function substituteSymbols(expr: Expr, substitutions: Substitutions): Expr {
  const substituteNode = (node: Expr): Expr => {
    if (node.kind !== 'symbol') return mapChildren(node, substituteNode);
    const substitution = substitutions[node.name];
    if (substitution === undefined) return node;
    const replacement = convertToExpr(substitution);
    if (replacement.kind !== 'number') return replacement;
    const { value, literal, hasDegreeSign } = replacement;
    return { kind: 'number', value, literal, hasDegreeSign, isSubstituted: true };
  };
  return substituteNode(expr);
}

/** `expr` without the brackets around it. */
export function unwrapGroup(expr: Expr): Expr {
  return expr.kind === 'group' ? unwrapGroup(expr.operand) : expr;
}
