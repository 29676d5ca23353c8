import type { GraphRole, GraphSpec } from '@/services/solver/core';
import type { Size } from '../box';
import { getCentroid, type Segment } from '../plane';
import { drawDots, strokeLines, type Shape } from '../shapes';
import { groupObjectsByRole } from './objects';
import { ROLE_DOTS, ROLE_STROKES } from './roleStyles';

export const LEGEND_SAMPLE_SIZE: Size = { width: 16, height: 14 };

const SAMPLE_LINE: Segment = [
  [2, 7],
  [14, 7],
];

/** A sample for each role in view: a dot if the role has only points, and a line otherwise. */
export function getLegendEntries(
  graph: GraphSpec,
  hidesFound: boolean
): { role: GraphRole; sample: Shape[] }[] {
  const groups = groupObjectsByRole(graph, hidesFound);
  // A legend only distinguishes roles, so a single role needs none.
  if (groups.length < 2) return [];
  return groups.map(({ role, objects }) => ({
    role,
    sample: objects.every(({ type }) => type === 'point')
      ? drawDots([getCentroid(SAMPLE_LINE)], ROLE_DOTS[role])
      : strokeLines([SAMPLE_LINE], ROLE_STROKES[role]),
  }));
}
