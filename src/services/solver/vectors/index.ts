import type { Solver } from '../core';

export const VECTOR_SOLVERS: readonly Solver[] = [];
