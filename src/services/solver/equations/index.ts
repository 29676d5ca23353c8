import type { Solver } from '../core';
import { LINE_POINT_SLOPE, LINEAR_SLOPE_INTERCEPT, LINEAR_STANDARD_FORM } from './line/lineSolvers';
import { LINEAR_EQUATION } from './linear/linearEquation';
import { LINEAR_INEQUALITY } from './linear/linearInequality';
import {
  QUADRATIC_FACTORED_FORM,
  QUADRATIC_STANDARD_FORM,
  QUADRATIC_VERTEX_FORM,
} from './parabola/parabolaFromForm';
import { PARABOLA_FROM_POINTS } from './parabola/parabolaFromPoints';
import { LINEAR_PARAMETER } from './parameter/linearParameter';
import { QUADRATIC_PARAMETER } from './parameter/quadraticParameter';
import { QUADRATIC_EQUATION } from './quadratic/quadraticEquation';
import { QUADRATIC_INEQUALITY } from './quadratic/quadraticInequality';
import { LINEAR_SYSTEM } from './system/linearSystem';

export const EQUATION_SOLVERS: readonly Solver[] = [
  LINEAR_EQUATION,
  LINEAR_INEQUALITY,
  QUADRATIC_EQUATION,
  QUADRATIC_INEQUALITY,
  LINEAR_PARAMETER,
  QUADRATIC_PARAMETER,
  QUADRATIC_STANDARD_FORM,
  QUADRATIC_VERTEX_FORM,
  QUADRATIC_FACTORED_FORM,
  PARABOLA_FROM_POINTS,
  LINEAR_SLOPE_INTERCEPT,
  LINEAR_STANDARD_FORM,
  LINE_POINT_SLOPE,
  LINEAR_SYSTEM,
];
