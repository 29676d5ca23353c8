import type { Solver } from '../core';

export const EQUATION_SOLVERS: readonly Solver[] = [];
