import { getStepLines } from '@/services/solver/core';
import { printExpr, printSteps } from '@test/support/printing';
import { solveKnowns } from '@test/support/solveKnowns';

/** What each step starts with, such as "sin β". */
function listSubjects(steps) {
  return steps.flatMap(getStepLines).map((line) => printExpr(line).split(/ [=≈] /)[0]);
}

test.each([
  ['cone r=3 volume=12π', 'h = 3V/(πr²)'],
  ['sphere volume=36π', 'r = ∛(3V/(4π))'],
  ['rectangle a=2 perimeter=10', 'b = P/2 − a'],
  ['pythagorean-theorem a=3 c=5', 'b = √(c² − a²)'],
  ['thales-theorem a=2 b=5 c=3', 'd = bc/a'],
  ['law-of-cosines a=7 b=8 c=5', 'cos α = (b² + c² − a²)/(2bc)'],
  ['circle-sector r=3 arc=π', 'α = 360°·l/(2πr)'],
])('%s starts from the rearranged formula %s', (request, expected) => {
  expect(printExpr(solveKnowns(request).steps[0].formula)).toBe(expected);
});

test.each([
  ['circle-sector r=3 alpha=60', 'l = rα'],
  ['spherical-wedge R=3 alpha=60', 'V = 2R³α/3'],
  ['triangle alpha=30 beta=45', 'γ = π − α − β'],
])('in radians, %s starts from %s', (request, expected) => {
  expect(printExpr(solveKnowns(request, { angleUnit: 'rad' }).steps[0].formula)).toBe(expected);
});

test.each([
  ['cone r=3 h=4', 'l, V, B, L, S, d, tan α, α'],
  ['law-of-sines a=6 alpha=40 beta=65', 'γ, b, c'],
  ['law-of-cosines a=8 b=5 gamma=50', 'c, cos α, α, β'],
  ['square-pyramid a=6 h=4', 'B, V, r, l, L, S, R, e'],
  ['trigonometry alpha=75', 'sin 75°, cos 75°, tan α, cot α'],
  ['kite a=13 b=20 e=21', 'x, f, A, P, sin (α/2), α, sin (γ/2), γ, β'],
])('%s takes the route %s', (request, expected) => {
  expect(listSubjects(solveKnowns(request).steps).join(', ')).toBe(expected);
});

test('a rearranged formula is shown before and after', () => {
  expect(printSteps(solveKnowns('cone r=3 volume=12π'))[0]).toBe(
    'A cone fills a third of the cylinder around it. | V = πr²h/3 | Solve that for h. | h = 3V/(πr²) = 3·12π/(π·3²) = 36π/(9π) = 4'
  );
});

test('one relation is put into another to give a linear equation', () => {
  expect(printSteps(solveKnowns('annulus w=2 perimeter=24π')).slice(0, 3)).toEqual([
    'The width is the difference of the two radii. | w = R − r | Solve that for r. | r = R − w = R − 2',
    'The outer and the inner circle both bound the ring. | P = 2π(R + r) | Put in what you have so far, so that only R is left to find. | 24π = 2π(2R − 2)',
    'Simplify the equation until R stands alone. | 4πR = 28π | R = 28π/(4π) = 7',
  ]);
});

test('a quadratic equation keeps the root that names the longer side a', () => {
  expect(printSteps(solveKnowns('rectangle perimeter=14 area=12')).slice(2, 6)).toEqual([
    'Clear any brackets and fractions, and collect all terms on one side. | a² − 7a + 12 = 0',
    'This is a quadratic equation in a. Find its discriminant. | Δ = (−7)² − 4·1·12 = 49 − 48 = 1',
    'Use the quadratic formula with the plus sign. | a = (7 + √1)/(2·1) = (7 + 1)/2 = 8/2 = 4',
    'The other value, a = 3, gives the same figure with its names swapped.',
  ]);
});

test('an auxiliary length is defined once, before its first use', () => {
  const definition = 'Let R be the distance from the center of the base to a corner.';
  expect(printSteps(solveKnowns('square-pyramid a=6 e=5')).lastIndexOf(definition)).toBe(1);
});

test('an obtuse angle gets the negative cosine for its sine', () => {
  expect(printSteps(solveKnowns('triangle a=7 b=8 alpha=60'))).toContainEqual(
    expect.stringContaining('cos β = −√(1 − sin²β)')
  );
});

test('a numeric solution says that it is one', () => {
  expect(printSteps(solveKnowns('cone l=5 volume=12π'))).toContain(
    'The usual formulas do not solve this equation, so solve it numerically: narrow down the value until both sides agree. | r ≈ 4.7352'
  );
});

test('a dropped value comes with the rule that it breaks', () => {
  expect(printSteps(solveKnowns('law-of-sines a=√2 b=1 alpha=45'))[2]).toBe(
    'Drop the other value, β = 150°. Two angles of a triangle must add up to less than a straight angle.'
  );
});

test('the working shows why two sides and an angle make no triangle', () => {
  expect(printSteps(solveKnowns('triangle a=2 b=8 alpha=30')).slice(1)).toEqual([
    'These values give sin β = 2, but no angle has a sine or cosine above 1 or below −1.',
  ]);
});

test('the steps before a fork belong to all branches', () => {
  const { steps } = solveKnowns('law-of-sines a=6 b=8 alpha=30');
  expect(steps.map(({ branchIndex }) => branchIndex)).toEqual([undefined, 0, 0, 0, 1, 1, 1]);
});

test.each([
  ['cone r=3 h=4', 0, 'volume', [1]],
  ['cone r=3 h=4', 0, 'surface', [0, 2, 3, 4]],
  ['law-of-sines a=6 b=8 alpha=30', 1, 'gamma', [0, 4, 5]],
])('in %s, branch %i reaches %s by the steps %j', (request, branchIndex, key, expected) => {
  const { answers } = solveKnowns(request).branches[branchIndex];
  expect(answers.find((answer) => answer.key === key).stepIndexes).toEqual(expected);
});
