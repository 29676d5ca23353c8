import type { Solver } from '../core';
import { CHORD_CIRCLE_SOLVER } from './solvers/chordCircles';
import { CIRCLE_EQUATION_SOLVERS } from './solvers/circleEquations';
import { CIRCLE_POSITION_SOLVERS } from './solvers/circlePositions';
import { CIRCLE_TANGENT_SOLVER } from './solvers/circleTangent';
import { CIRCLE_FINDING_SOLVERS } from './solvers/findingCircles';
import { LINE_ANGLE_SOLVERS } from './solvers/lineAngles';
import { LINE_PAIR_SOLVERS } from './solvers/linePairs';
import { LINE_SOLVERS } from './solvers/lines';
import { POINT_POSITION_SOLVERS } from './solvers/pointPositions';
import { SEGMENT_SOLVERS } from './solvers/segments';
import { TRANSFORMATION_SOLVERS } from './solvers/transformations';
import { TWO_CIRCLES_SOLVER } from './solvers/twoCircles';
import { VERTEX_ANGLE_SOLVERS } from './solvers/vertexAngles';

export const ANALYTIC_SOLVERS: readonly Solver[] = [
  ...SEGMENT_SOLVERS,
  ...LINE_SOLVERS,
  ...LINE_PAIR_SOLVERS,
  ...LINE_ANGLE_SOLVERS,
  ...VERTEX_ANGLE_SOLVERS,
  ...TRANSFORMATION_SOLVERS,
  ...POINT_POSITION_SOLVERS,
  ...CIRCLE_POSITION_SOLVERS,
  TWO_CIRCLES_SOLVER,
  ...CIRCLE_FINDING_SOLVERS,
  CHORD_CIRCLE_SOLVER,
  ...CIRCLE_EQUATION_SOLVERS,
  CIRCLE_TANGENT_SOLVER,
];
