import { getStepLines } from '@/services/solver/core';
import { solve } from '@/services/solver/solve';
import { printExpr, printSteps } from '@test/support/printing';

function printFormulas(solution) {
  return solution.steps.flatMap(getStepLines).map((line) => printExpr(line));
}

test('a line through two points goes from the slope to both forms', () => {
  expect(printSteps(solve('line-through-points', null, null, { A: [2, 1], B: [4, 4] }))).toEqual([
    'The slope is the rise divided by the run from A to B. | m = (y_B − y_A)/(x_B − x_A) = (4 − 1)/(4 − 2) = 3/2 = 1.5',
    'The line k has this slope and passes through A, so use the point-slope form. | y − y_A = m(x − x_A) | y − 1 = 3/2·(x − 2)',
    'Multiply out the bracket and solve for y to get the slope form. | y = (3/2)x − 3 + 1 | y = (3/2)x − 2',
    'Multiply both sides by 2, then move every term to one side to get the general form of k. | 2y = 3x − 4 | 3x − 2y − 4 = 0',
  ]);
});

test('a vertical line is found without a slope', () => {
  expect(printSteps(solve('line-through-points', null, null, { A: [2, 1], B: [2, 4] }))).toEqual([
    'A and B have the same x-coordinate, so the line through them is vertical and has no slope. | x_A = x_B = 2',
    'On the vertical line k, every point has the x-coordinate of A. | x = 2',
    'Move every term to one side to get the general form of k. | x − 2 = 0',
  ]);
});

// prettier-ignore
test.each([
  ['y=2x+1', ['m_k = 2']],
  ['y=2(x+1)', ['y = 2x + 2', 'm_k = 2']],
  ['2x-3y=6', ['3y = 2x − 6', 'y = (2/3)x − 2', 'm_k = 2/3']],
])('the slope of %s is found by %j', (k, expected) => {
  const formulas = printFormulas(solve('parallel-line', 'text', null, { k, P: [0, 9] }));
  expect(formulas.slice(0, expected.length)).toEqual(expected);
});

// prettier-ignore
test.each([
  ['4x-2y+6=0', ['4x − 2y + 6 = 0', 'A = 4, B = −2, C = 6']],
  ['3y=6+2x', ['2x − 3y + 6 = 0', 'A = 2, B = −3, C = 6']],
  ['y=x/2+1', ['2y = x + 2', 'x − 2y + 2 = 0', 'A = 1, B = −2, C = 2']],
])('the coefficients of %s are found by %j', (k, expected) => {
  const formulas = printFormulas(solve('point-line-distance', 'text', null, { k, P: [0, 9] }));
  expect(formulas.slice(0, expected.length)).toEqual(expected);
});

// prettier-ignore
test.each([
  ['(x-1)^2+y^2=4', []],
  ['x^2-2x+y^2=3', ['x² − 2x + 1 + y² = 3 + 1', '(x − 1)² + y² = 4']],
  ['x^2+y^2-2x-3=0', ['x² − 2x + y² = 3', 'x² − 2x + 1 + y² = 3 + 1', '(x − 1)² + y² = 4']],
  ['2x^2-4x+2y^2=6', ['x² − 2x + y² = 3', 'x² − 2x + 1 + y² = 3 + 1', '(x − 1)² + y² = 4']],
  ['x(x-2)+y^2=3', ['x² + y² − 2x − 3 = 0', 'x² − 2x + y² = 3', 'x² − 2x + 1 + y² = 3 + 1', '(x − 1)² + y² = 4']],
])('%s reaches its standard form by %j', (text, expected) => {
  const formulas = printFormulas(solve('circle-general-form', 'text', null, { text }));
  expect(formulas).toEqual([...expected, 'S = (1, 0)', 'r = √4 = 2']);
});

// prettier-ignore
test.each([
  ['segment-length', { A: [1, 1], B: [4, 5] }, '|AB| = √((x_B − x_A)² + (y_B − y_A)²) = √((4 − 1)² + (5 − 1)²) = √(3² + 4²) = √(9 + 16) = √25 = 5'],
  ['midpoint', { A: [1, 1], B: [3, 5] }, 'M = ((x_A + x_B)/2, (y_A + y_B)/2) = ((1 + 3)/2, (1 + 5)/2) = (4/2, 6/2) = (2, 3)'],
  ['central-symmetry', { P: [1, 1], S: [3, 5] }, 'P′ = (2x_S − x_P, 2y_S − y_P) = (2·3 − 1, 2·5 − 1) = (6 − 1, 10 − 1) = (5, 9)'],
  ['intersection-point', { k: 'y=2x+1', l: 'y=x+4' }, '{y = 2x + 1; y = x + 4}'],
  ['line-angle-bisectors', { k: [3, 4, 0], l: [5, 12, 1] }, '13(3x + 4y) = −5(5x + 12y + 1)'],
  ['circle-line-position', { circle: [3, 2, 5], k: 'y=2x+1' }, '(x − 3)² + (2x + 1 − 2)² = 25'],
  ['circle-line-position', { circle: [1, 1, 5], k: 'x=4' }, 'y − 1 = ±4'],
  ['circle-standard-form', { circle: [2, -3, 4] }, 'x² − 4x + 4 + y² + 6y + 9 = 16'],
])('%s %j shows %s', (solverId, inputs, expected) => {
  expect(printFormulas(solve(solverId, null, null, inputs))).toContain(expected);
});

// prettier-ignore
test.each([
  ['point-line-position', { k: 'y=2x+1', P: [3, 2] }, 'The point has a smaller y-coordinate, so it lies below the line. | y_P < y_k | 2 < 7'],
  ['two-lines-position', { k: 'y=x', l: 'y=-x' }, 'The product of the slopes is −1, so the lines cross at a right angle. | m_k·m_l = −1 | 1·(−1) = −1'],
  ['two-lines-position', { k: 'y=x', l: 'y=x+3' }, 'The lines have the same direction but different intercepts, so they are parallel. | m_k = m_l, b_k ≠ b_l | 1 = 1, 0 ≠ 3'],
  ['two-circles-position', { first: [0, 0, 4], second: [5, 0, 3] }, 'The distance of the centers lies between the difference and the sum of the radii, so the circles cross at two points. | |r₁ − r₂| < d < r₁ + r₂ | 1 < 5 < 7'],
  ['circle-line-position', { circle: [0, 0, 2], k: 'x=3' }, 'The distance is greater than the radius, so the line misses the circle. | d > r | 3 > 2'],
])('%s %j is proved by a comparison', (solverId, inputs, expected) => {
  expect(printSteps(solve(solverId, null, null, inputs))).toContain(expected);
});

test('an answer lists only the steps that lead to it', () => {
  const { branches } = solve('point-line-distance', null, null, { k: [2, -1, 1], P: [5, 1] });
  expect(branches[0].answers.find(({ key }) => key === 'distance').stepIndexes).toEqual([0, 1]);
});

test('working that two answers share is shown once', () => {
  const steps = printSteps(
    solve('point-line-distance', 'points', null, { k: [1, 3, 2, 5], P: [5, 1] })
  );
  expect(new Set(steps).size).toBe(steps.length);
});

test('an intersection divides its quadratic by the common factor', () => {
  const solution = solve('circle-tangent', null, null, { circle: [0, 0, 5], P: [5, 10] });
  expect(printFormulas(solution)).toContain('x² − 2x − 15 = 0');
});

test('the foot of a perpendicular does not restate the slope form', () => {
  const solution = solve('point-line-distance', null, null, { k: [2, -1, 1], P: [5, 1] });
  expect(printSteps(solution).join()).not.toContain('already stands alone');
});
