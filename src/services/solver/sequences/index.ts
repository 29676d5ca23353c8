import type { Solver } from '../core';

export const SEQUENCE_SOLVERS: readonly Solver[] = [];
