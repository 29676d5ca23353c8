import { canPreviewGraph } from '@/services/drawing/graph/graphPreview';
import { getSolver } from '@/services/solver/catalog/registry';
import { solve } from '@/services/solver/solve';

test.each([
  ['linear-system', false],
  ['quadratic-inequality', false],
  ['quadratic-vertex-form', false],
  ['intersection-point', false],
  ['two-circles-position', false],
  ['linear-inequality', false],
  ['parabola-from-points', true],
  ['perpendicular-line', true],
  ['vector-addition', true],
])('the graph of %s can be previewed: %s', (solverId, expected) => {
  const { graph } = solve(solverId, null, null, getSolver(solverId).modes[0].example);

  expect(canPreviewGraph(solverId, graph)).toBe(expected);
});
