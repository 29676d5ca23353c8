import { createSymbol, type Expr, type Value } from '@/services/math';

export type Point = readonly [x: Value, y: Value];

/** The letters of the two coordinates. */
export type Axes = readonly [horizontal: string, vertical: string];

export const DEFAULT_AXES: Axes = ['x', 'y'];

export function createAxisSymbols([x, y]: Axes): [horizontal: Expr, vertical: Expr] {
  return [createSymbol(x), createSymbol(y)];
}
