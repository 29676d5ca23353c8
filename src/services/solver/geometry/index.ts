import type { Solver } from '../core';
import { FIGURES } from './figures';
import { createFigureSolver } from './figureSolver';
import { TRIGONOMETRY_SOLVER } from './trigonometry/trigonometrySolver';

export const GEOMETRY_SOLVERS: readonly Solver[] = [
  ...FIGURES.map(createFigureSolver),
  TRIGONOMETRY_SOLVER,
];
