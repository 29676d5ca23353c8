import type { Expr } from '@/services/math';

/** A walk-through hides what is `found` or a `construction`. A construction is dashed. */
export type GraphRole = 'given' | 'found' | 'construction';

type GraphShape =
  | { readonly type: 'point'; readonly params: readonly [x: number, y: number] }
  /** Ax + By + C = 0. */
  | { readonly type: 'line'; readonly params: readonly [a: number, b: number, c: number] }
  /** y = ax² + bx + c. */
  | { readonly type: 'parabola'; readonly params: readonly [a: number, b: number, c: number] }
  | { readonly type: 'circle'; readonly params: readonly [x: number, y: number, radius: number] }
  | {
      readonly type: 'segment' | 'arrow';
      readonly params: readonly [x1: number, y1: number, x2: number, y2: number];
    }
  /** An arc at the vertex (x, y), counterclockwise and in degrees. A sweep of 90 is a square mark. */
  | {
      readonly type: 'angle';
      readonly params: readonly [x: number, y: number, start: number, sweep: number];
    }
  /** A part of the x-axis. A null end is infinite, and a closed end is flagged with 1. */
  | {
      readonly type: 'interval';
      readonly params: readonly [
        low: number | null,
        high: number | null,
        isLowClosed: number,
        isHighClosed: number,
      ];
    };

export type GraphObject = GraphShape & {
  readonly role: GraphRole;
  /** A short name, such as A or k. */
  readonly name?: Expr;
  /** The coordinates of a point, the size of an angle, or the equation of a curve. */
  readonly caption?: Expr;
};

export type Domain = readonly [min: number, max: number];

/** `equal` keeps angles and circles true, `free` scales each axis, `numberLine` has no y-axis. */
export type GraphAxes = 'equal' | 'free' | 'numberLine';

export interface GraphSpec {
  readonly objects: readonly GraphObject[];
  readonly axes: GraphAxes;
  readonly xDomain: Domain;
  readonly yDomain: Domain;
  /** The letters of the horizontal and the vertical axis, where they are not x and y. */
  readonly axisSymbols?: readonly [horizontal: Expr, vertical?: Expr];
}
