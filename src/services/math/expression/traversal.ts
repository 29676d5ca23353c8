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
  if (expr.kind === 'number' || expr.kind === 'symbol') return [];
  if (expr.kind === 'sum') return expr.terms;
  if (expr.kind === 'product') return expr.factors;
  const children: Expr[] = [];
  mapChildren(expr, (child) => {
    children.push(child);
    return child;
  });
  return children;
}

/** The distinct symbol names in reading order, without `pi`. */
export function collectSymbolNames(expr: Expr): string[] {
  const names = new Set<string>();
  const visitNode = (node: Expr): void => {
    if (node.kind !== 'symbol') getChildren(node).forEach(visitNode);
    else if (node.name !== 'pi') names.add(node.name);
  };
  visitNode(expr);
  return [...names];
}

/** The most decimal places of any number typed in `expr`. */
export function countTypedPlaces(expr: Expr): number {
  if (expr.kind === 'number') return expr.literal?.split('.')[1]?.length ?? 0;
  return Math.max(0, ...getChildren(expr).map(countTypedPlaces));
}

/** Replaces symbols. A number that is put in is marked `isSubstituted`. */
export function substituteSymbols(expr: Expr, substitutions: Substitutions): Expr {
  if (expr.kind !== 'symbol') {
    return mapChildren(expr, (child) => substituteSymbols(child, substitutions));
  }
  const substitution = substitutions[expr.name];
  if (substitution === undefined) return expr;
  const replacement = convertToExpr(substitution);
  return replacement.kind === 'number' ? { ...replacement, isSubstituted: true } : replacement;
}

/** `expr` without the brackets around it. */
export function unwrapGroup(expr: Expr): Expr {
  return expr.kind === 'group' ? unwrapGroup(expr.operand) : expr;
}
