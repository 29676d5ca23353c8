import type { Value } from '@/services/math';

export type Point = readonly [x: Value, y: Value];

/** The letters of the two coordinates. */
export type Axes = readonly [horizontal: string, vertical: string];

export const DEFAULT_AXES: Axes = ['x', 'y'];
