import { ANALYTIC_SOLVERS } from '@/services/solver/analytic';
import { solve } from '@/services/solver/solve';
import { expectClose, listGraphObjects } from '@test/support/coordinates';

const EXAMPLES = ANALYTIC_SOLVERS.flatMap(({ id, modes }) =>
  modes.map((mode) => [id, mode.id, mode.example])
);

function findObject(solution, type) {
  return solution.graph.objects.find((object) => object.type === type);
}

test.each(EXAMPLES)('%s in the mode %s has a graph', (solverId, mode, inputs) => {
  expect(solve(solverId, mode, null, inputs).graph.objects.length).toBeGreaterThan(1);
});

test('a reflection shows its perpendicular as a construction', () => {
  const solution = solve('axial-symmetry', null, null, { k: [2, -1, 1], P: [5, 1] });
  expect(listGraphObjects(solution)).toEqual([
    'construction angle',
    'construction segment',
    'given line',
    'construction point',
    'given point',
    'found point',
  ]);
});

test.each([
  ['angle-three-points', { A: [3, 1], B: [1, 1], C: [2, 2] }, [1, 1, 0, 45]],
  ['angle-three-points', { A: [2, 2], B: [1, 1], C: [3, 1] }, [1, 1, 0, 45]],
  ['angle-between-lines', { k: [0, 1, -1], l: [1, -1, 0] }, [1, 1, 0, 45]],
])('%s %j marks the angle %j', (solverId, inputs, expected) => {
  expectClose(findObject(solve(solverId, null, null, inputs), 'angle').params, expected);
});

test('a right angle has a sweep of exactly 90', () => {
  const solution = solve('point-line-distance', null, null, { k: [0.3, 0.7, 1], P: [0.1, 5] });
  expect(findObject(solution, 'angle').params[3]).toBe(90);
});

test('parallel lines are drawn although they have no intersection', () => {
  const solution = solve('intersection-point', null, null, { k: 'y=x', l: 'y=x+1' });
  expect(listGraphObjects(solution)).toEqual(['given line', 'given line']);
});
