import type { SolverId } from '@/services/solver/catalog/sections';
import type { GraphSpec } from '@/services/solver/core';

/** Their answers, such as roots, intersections and positions, can be read off the given objects. */
const ANSWER_REVEALING_SOLVER_IDS: readonly SolverId[] = [
  'quadratic-equation',
  'quadratic-inequality',
  'quadratic-standard-form',
  'quadratic-vertex-form',
  'quadratic-factored-form',
  'linear-slope-intercept',
  'linear-standard-form',
  'linear-system',
  'circle-standard-form',
  'intersection-point',
  'point-line-position',
  'two-lines-position',
  'three-points-position',
  'two-circles-position',
  'circle-line-position',
  'circle-point-position',
];

/** True if `graph` has given objects that a walk-through can show without revealing the answer. */
export function canPreviewGraph(solverId: SolverId, graph: GraphSpec): boolean {
  return (
    !ANSWER_REVEALING_SOLVER_IDS.includes(solverId) &&
    graph.objects.some(({ role }) => role === 'given')
  );
}
