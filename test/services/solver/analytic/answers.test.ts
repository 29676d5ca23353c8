import { solve } from '@/services/solver/solve';
import { getAnswer } from '@test/support/coordinates';
import { printAnswer, printExpr } from '@test/support/printing';

// prettier-ignore
test.each([
  ['segment-length', { A: [-2, 1], B: [4, 4] }, 'length', '|AB| = 3√5 ≈ 6.7082'],
  ['segment-length', { A: [100000, 0.001], B: [100000.003, 0.005] }, 'length', '|AB| = 0.005'],
  ['segment-length', { A: [3, 3], B: [3, 3] }, 'length', '|AB| = 0'],
  ['midpoint', { A: ['√2', '1/2'], B: ['-√2', '3/2'] }, 'midpoint', 'M = (0, 1)'],
  ['line-through-points', { A: [0.5, 1], B: [1.5, 1.25] }, 'line', 'y = 0.25x + 0.875; 2x − 8y + 7 = 0'],
  ['line-through-points', { A: [0, 1], B: [0, 5] }, 'line', 'x = 0'],
  ['intersection-point', { k: 'x=4', l: [2, -1, 1] }, 'point', 'P = (4, 9)'],
  ['intersection-point', { k: 'x=4', l: 'y=-1' }, 'point', 'P = (4, −1)'],
  ['point-line-distance', { k: 'y=x', P: [1, 0] }, 'distance', 'd = √2/2 ≈ 0.7071'],
  ['point-line-distance', { k: 'y=x', P: [2, 2] }, 'foot', 'H = (2, 2)'],
  ['parallel-line', { k: '2x=6', P: [1, 2] }, 'line', 'x = 1; x − 1 = 0'],
  ['parallel-line', { k: 'f(x)=2(x-1)', P: [0, 5] }, 'line', 'y = 2x + 5; 2x − y + 5 = 0'],
  ['perpendicular-line', { k: 'X=7', P: [1, 2] }, 'line', 'y = 2; y − 2 = 0'],
  ['perpendicular-line', { k: 'y=7', P: [1, 2] }, 'line', 'x = 1; x − 1 = 0'],
  ['axial-symmetry', { k: 'x=1', P: [4, 2] }, 'image', 'P′ = (−2, 2)'],
  ['translation', { P: [0.1, 1], v: [0.2, -1] }, 'image', 'P′ = (0.3, 0)'],
  ['angle-between-lines', { k: 'x=1', l: 'y=√3x' }, 'angle', 'φ = 30°'],
  ['angle-between-lines', { k: 'y=2x', l: 'y=2x+1' }, 'angle', 'φ = 0°'],
  ['angle-three-points', { A: [1, 0], B: [0, 0], C: [-1, '√3'] }, 'angle', 'φ = 120°'],
  ['angle-bisector', { A: [0, 3], B: [1, 2], C: [4, 5] }, 'line', 'x = 1; x − 1 = 0'],
  ['angle-bisector', { A: [1, 1], B: [0, 0], C: [-3, -3] }, 'line', 'y = −x; x + y = 0'],
  ['angle-bisector', { A: [1, 1], B: [0, 0], C: [3, 3] }, 'line', 'y = x; x − y = 0'],
  ['two-lines-position', { k: 'x=1', l: '2x=8' }, 'distance', 'd = 3'],
  ['three-points-position', { A: [0, 0], B: [0, 3], C: [4, 0] }, 'area', 'S = 6'],
  ['circle-point-position', { circle: [0, 0, 6], P: [3, 4] }, 'position', 'The point lies inside the circle.; d < r; 5 < 6'],
  ['circle-line-position', { circle: [1, 1, 5], k: 'x=4' }, 'points', 'P₁ = (4, −3); P₂ = (4, 5)'],
  ['circle-line-position', { circle: [1, 1, 5], k: 'y=9' }, 'points', 'None'],
  ['two-circles-position', { first: [0, 0, 0.1], second: [0.3, 0, 0.2] }, 'points', 'P = (0.1, 0)'],
  ['two-circles-position', { first: [0, 0, 1], second: 'x^2+y^2=1' }, 'points', 'Every point of the circle'],
  ['circle-line-reflection', { circle: 'x^2+y^2-4x=0', k: 'y=x' }, 'circle', 'x² + (y − 2)² = 4'],
  ['circle-center-point', { S: [0, 0], P: ['1+√2', 1] }, 'circle', 'x² + y² = 4 + 2√2'],
  ['circle-center-radius', { S: [1, -2], r: '√5' }, 'general', 'x² + y² − 2x + 4y = 0'],
])('%s %j has the %s %s', (solverId, inputs, key, expected) => {
  expect(printAnswer(solve(solverId, null, null, inputs), key)).toBe(expected);
});

// prettier-ignore
test.each([
  ['point-line-position', { k: 'y=0.1x+0.2', P: [1, 0.3] }, 'on'],
  ['point-line-position', { k: [1, -1, 0], P: [0, 1] }, 'above'],
  ['point-line-position', { k: [-1, 1, 0], P: [1, 0] }, 'below'],
  ['point-line-position', { k: [-2, 0, 4], P: [1, 9] }, 'left'],
  ['point-line-position', { k: 'x=2', P: [3, 9] }, 'right'],
  ['two-lines-position', { k: 'x=1', l: 'y=x' }, 'intersecting'],
  ['two-lines-position', { k: 'x=1', l: 'y=2' }, 'perpendicular'],
  ['two-lines-position', { k: 'y=√2x', l: 'y=-x/√2' }, 'perpendicular'],
  ['two-lines-position', { k: [0.1, 0.3, 1], l: [0.3, 0.9, 1] }, 'parallel'],
  ['two-lines-position', { k: [0.1, 0.3, 1], l: [0.3, 0.9, 3] }, 'identical'],
  ['three-points-position', { A: [0.1, 0.3], B: [0.2, 0.6], C: [0.7, 2.1] }, 'collinear'],
  ['three-points-position', { A: [0, 0], B: [100000, 100000], C: [0.001, 0.0010001] }, 'triangle'],
  ['two-circles-position', { first: [0, 0, 0.1], second: [0.3000000000001, 0, 0.2] }, 'disjoint'],
  ['two-circles-position', { first: [0, 0, 0.1], second: [0.3, 0, 0.2] }, 'externalTangent'],
  ['two-circles-position', { first: [0, 0, '√2'], second: [3, 3, '2√2'] }, 'externalTangent'],
  ['two-circles-position', { first: [0, 0, 0.1], second: [0.2999999999999, 0, 0.2] }, 'intersecting'],
  ['two-circles-position', { first: [0, 0, 0.1], second: [0, 0.2, 0.3] }, 'internalTangent'],
  ['two-circles-position', { first: [0, 0, 5], second: [1, 1, 1] }, 'contained'],
  ['two-circles-position', { first: [1, 1, 5], second: [1, 1, 1] }, 'concentric'],
  ['two-circles-position', { first: [0, 0, '√2'], second: '3x^2+3y^2=6' }, 'identical'],
  ['circle-line-position', { circle: [0, 0, 1], k: 'x+y=2' }, 'disjoint'],
  ['circle-line-position', { circle: [0, 0, 1], k: 'x+y=√2' }, 'tangent'],
  ['circle-line-position', { circle: [100000, 0, 0.001], k: 'x=100000.001' }, 'tangent'],
  ['circle-line-position', { circle: [0, 0, 1], k: 'x+y=1.41421356237309' }, 'secant'],
  ['circle-point-position', { circle: [0, 0, 1], P: [0, 0] }, 'inside'],
  ['circle-point-position', { circle: [0, 0, 0.5], P: [0.3, 0.4] }, 'on'],
  ['circle-point-position', { circle: [0, 0, 100000], P: [100000, 0.001] }, 'outside'],
])('%s %j is %s', (solverId, inputs, expected) => {
  expect(getAnswer(solve(solverId, null, null, inputs), 'position')).toBe(expected);
});

test.each([
  ['general', [4, -2, 2], 'k: 4x − 2y + 2 = 0'],
  ['text', 'y-1=2x', 'k: y − 1 = 2x'],
  ['slope', [2, 1], 'k: y = 2x + 1'],
  ['points', [0, 1, 1, 3], 'k: K₁ = (0, 1), K₂ = (1, 3)'],
  ['points', 'y=2x+1', 'k: y = 2x + 1'],
])('in the mode %s the line %j is stated as %s', (mode, k, expected) => {
  const { statement } = solve('parallel-line', mode, null, { k, P: [5, 1] });
  expect(printExpr(statement)).toBe(`${expected}, P = (5, 1)`);
});

test.each([
  ['general', [4, -2, 2]],
  ['text', 'y-1=2x'],
  ['slope', [2, 1]],
  ['points', [0, 1, 1, 3]],
])('the mode %s gives the same image', (mode, k) => {
  expect(getAnswer(solve('axial-symmetry', mode, null, { k, P: [5, 1] }), 'image')).toEqual([
    -3, 5,
  ]);
});

test('a circle is stated as its equation', () => {
  const { statement } = solve('circle-standard-form', null, null, { circle: [2, -3, 4] });
  expect(printExpr(statement)).toBe('(x − 2)² + (y + 3)² = 16');
});

test('one of two tangents can be vertical', () => {
  const solution = solve('circle-tangent', null, null, { circle: [0, 0, 1], P: [1, 2] });
  expect([getAnswer(solution, 'line', 0), getAnswer(solution, 'line', 1)]).toEqual([
    [3, -4, 5],
    [1, 0, -1],
  ]);
});

test.each([
  ['angle-between-lines', { k: 'y=x', l: 'y=0' }, 'φ = π/4 ≈ 0.7854 rad'],
  ['angle-between-lines', { k: 'y=x', l: 'y=-x' }, 'φ = π/2 ≈ 1.5708 rad'],
  ['angle-three-points', { A: [1, 0], B: [0, 0], C: [-1, 1] }, 'φ = 3π/4 ≈ 2.3562 rad'],
])('%s %j follows the radian setting', (solverId, inputs, expected) => {
  const solution = solve(solverId, null, null, inputs, { angleUnit: 'rad', pi: 'exact' });
  expect(printAnswer(solution, 'angle')).toBe(expected);
});
