import type { Solver } from '../core';
import { FIGURES } from './figures';
import { createFigureSolver } from './figureSolver';

export const GEOMETRY_SOLVERS: readonly Solver[] = FIGURES.map(createFigureSolver);
