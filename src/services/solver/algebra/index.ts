import type { Solver } from '../core';

export const ALGEBRA_SOLVERS: readonly Solver[] = [];
