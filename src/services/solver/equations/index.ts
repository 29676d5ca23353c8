import type { Solver } from '../core';
import { QUADRATIC_EQUATION } from './quadratic/quadraticEquation';

export const EQUATION_SOLVERS: readonly Solver[] = [QUADRATIC_EQUATION];
