import { createSymbol, substituteSymbols, type Expr } from '@/services/math';

const NAME_GROUPS = [
  ['a', 'b', 'c'],
  ['p', 'q'],
];

/** Capitalizes a, b and c, or p and q, in the formula `expr` if `letter` is one of them. */
export function avoidLetter(expr: Expr, letter: string): Expr {
  const names = NAME_GROUPS.find((group) => group.includes(letter));
  if (names === undefined) return expr;
  const capitals = names.map((name) => [name, createSymbol(name.toUpperCase())]);
  return substituteSymbols(expr, Object.fromEntries(capitals));
}
