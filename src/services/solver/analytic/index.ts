import type { Solver } from '../core';

export const ANALYTIC_SOLVERS: readonly Solver[] = [];
