import type { Solver } from '../core';

export const GEOMETRY_SOLVERS: readonly Solver[] = [];
