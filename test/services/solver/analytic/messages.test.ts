import { solve } from '@/services/solver/solve';
import { printMessage } from '@test/support/printing';

const P = [1, 2];

// prettier-ignore
test.each([
  ['line-through-points', null, { A: P, B: ['2/2', 2] }, 'B', 'The two points are the same, so they do not fix a line.'],
  ['parallel-line', 'points', { k: [1, 2, 1, 2], P }, 'k', 'The two points are the same, so they do not fix a line.'],
  ['perpendicular-bisector', null, { A: P, B: P }, 'B', 'A and B are the same point. Enter different points.'],
  ['circle-three-points', null, { A: P, B: [0, 0], C: P }, 'C', 'A and C are the same point. Enter different points.'],
  ['circle-radius-two-points', null, { A: P, B: P, r: 1 }, 'B', 'A and B are the same point. Enter different points.'],
  ['angle-bisector', null, { A: [0, 0], B: P, C: P }, 'C', 'This point is the same as the vertex, so there is no angle.'],
  ['circle-center-point', null, { S: P, P }, 'P', 'This point is the same as the center, so the radius would be 0.'],
  ['intersection-point', null, { k: [1, 1, 1], l: [0, 0, 1] }, 'l', 'A and B cannot both be 0, because a line needs x or y.'],
  ['parallel-line', 'text', { k: 'y=x^2', P }, 'k', 'This is not a line, because it has a power or a product of the unknowns.'],
  ['parallel-line', 'text', { k: 'xy=1', P }, 'k', 'This is not a line, because it has a power or a product of the unknowns.'],
  ['parallel-line', 'text', { k: 'x=x+1', P }, 'k', 'This is not a line, because neither x nor y is left in it.'],
  ['parallel-line', 'text', { k: 'y=y', P }, 'k', 'This is not a line, because neither x nor y is left in it.'],
  ['circle-center-radius', null, { S: P, r: 0 }, 'r', 'The radius must be greater than zero.'],
  ['two-circles-position', null, { first: [0, 0, 1], second: [0, 0, -1] }, 'second', 'The radius must be greater than zero.'],
  ['circle-tangent', null, { circle: 'y=x^2', P }, 'circle', 'This is not a circle. A circle needs both x² and y², and no higher power.'],
  ['circle-tangent', null, { circle: 'x^2+y^2=x^3', P }, 'circle', 'This is not a circle. A circle needs both x² and y², and no higher power.'],
  ['circle-tangent', null, { circle: 'x^2+xy+y^2=1', P }, 'circle', 'This is not a circle, because it has a term with xy.'],
  ['circle-general-form', 'text', { text: 'x^2-y^2=1' }, 'text', 'This is not a circle, because x² and y² have different coefficients.'],
  ['circle-tangent', null, { circle: 'x^2+y^2=0', P }, 'circle', 'This is a single point, not a circle: its radius would be 0.'],
  ['circle-tangent', null, { circle: 'x^2+y^2=-1', P }, 'circle', 'This is not a circle: no point satisfies it, because r² would be negative.'],
])('%s in the mode %s refuses %j at %s', (solverId, mode, inputs, fieldKey, message) => {
  const solution = solve(solverId, mode, null, inputs);
  expect([solution.issues[0].fieldKey, printMessage(solution)]).toEqual([fieldKey, message]);
});

test('the radius of a circle field is the item at fault', () => {
  const { issues } = solve('circle-standard-form', null, null, { circle: [1, 2, 0] });
  expect(issues[0].itemIndex).toBe(2);
});

// prettier-ignore
test.each([
  ['intersection-point', { k: 'y=2x', l: 'y=2x+1' }, 'noSolution', 'The lines are parallel, so they never meet.'],
  ['intersection-point', { k: 'x=1', l: 'x=2' }, 'noSolution', 'The lines are parallel, so they never meet.'],
  ['intersection-point', { k: 'y=2x', l: [4, -2, 0] }, 'infinite', 'Both equations describe the same line, so all its points are common.'],
  ['line-angle-bisectors', { k: 'x=1', l: 'x=2' }, 'noSolution', 'The lines have the same direction, so there is no angle to bisect.'],
  ['circle-three-points', { A: [0, 1], B: [1, 3], C: [2, 5] }, 'noSolution', 'Points are collinear; no circle exists.'],
  ['circle-radius-two-points', { A: [0, 0], B: [6, 8], r: 4 }, 'noSolution', 'The points are more than a diameter apart; no such circle exists.'],
  ['circle-tangent', { circle: [0, 0, 5], P }, 'noSolution', 'The point lies inside the circle, so no tangent passes through it.'],
  ['circle-general-form', { D: 2, E: 0, F: 1 }, 'noSolution', 'This is a single point, not a circle: its radius would be 0.'],
])('%s %j has the status %s', (solverId, inputs, status, message) => {
  const solution = solve(solverId, null, null, inputs);
  expect([solution.status, printMessage(solution)]).toEqual([status, message]);
});
