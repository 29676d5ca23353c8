import type { Solver } from '../core';
import { SEGMENT_SOLVERS } from './solvers/segments';

export const ANALYTIC_SOLVERS: readonly Solver[] = [...SEGMENT_SOLVERS];
