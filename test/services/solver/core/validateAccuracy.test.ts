import { solve } from '@/services/solver/solve';
import { printMessage } from '@test/support/printing';
import { getAnswerDouble, printBranchAnswers, solveKnowns } from '@test/support/solveKnowns';

// The expected values were computed to 80 digits.
test.each([
  ['spherical-segment a=1e12 b=∛2 h=3', 'R', 1.6666666666666666e23],
  ['parallelogram alpha=89.999999 ha=2 e=11.25', 'a', 11.07079487783568],
  ['annulus r=1e15 w=∛2', 'area', 7916317428905751.0],
  ['spherical-cap R=1e12 h=∛2', 'a', 1587401.0519676995],
  ['parallelogram a=5e13 ha=2 e=14.4', 'beta', 2.2918311805239467e-12],
  ['geometric-progression a1=∛2 n=1000000000 an=∛16', 'sum', 1817681850.6671495],
])('%s keeps the digits of %s', (request, key, expected) => {
  expect(getAnswerDouble(solveKnowns(request), key) / expected).toBeCloseTo(1, 12);
});

test.each([
  ['parallelogram a=8.25 hb=6 f=6', 'b', 'b ≈ 5.6624'],
  ['triangle a=6.427876096865393 b=10 alpha=40', 'c', 'c ≈ 7.6604'],
  ['triangle c=5/7 gamma=3.148515889882617 hc=√33099/14', 'a', 'a ≈ 13.0000'],
  ['rhombus a=∛2 area=∛4', 'alpha', 'α ≈ 90.0000°'],
])('%s gives %s although it is a rounded double root', (request, key, expected) => {
  expect(printBranchAnswers(solveKnowns(request), key)).toBe(expected);
});

test('an extremely thin second solution with eight correct digits is given', () => {
  const solution = solveKnowns(
    'parallelogram hb=0.068014886274857 e=9.499729452932156 perimeter=19'
  );
  expect(solution.branches).toHaveLength(2);
});

test('a root that contradicts a relation only in the 12th digit is dropped', () => {
  expect(solveKnowns('parallelogram beta=149 ha=2 f=1618512539250').branches).toHaveLength(1);
});

test.each(['triangle gamma=2.5e-14 hc=5.5 area=12', 'law-of-sines a=3.7 b=8 alpha=8e-8'])(
  '%s is refused with the limit',
  (request) => {
    expect(printMessage(solveKnowns(request, { angleUnit: 'rad' }))).toContain('15 digits');
  }
);

test('two points of contact that doubles cannot tell apart are refused', () => {
  const inputs = { circle: [-4, '6e103', '5e-103'], P: ['-5/8', 4] };
  expect(printMessage(solve('circle-tangent', null, null, inputs))).toContain('15 digits');
});

test('a tiny constant term that cancels to 0 is refused', () => {
  const inputs = { A: [-2, '∛2'], B: [2, 3], C: ['1e-20', '1e-30'] };
  const solution = solve('parabola-from-points', 'three-points', null, inputs);
  expect(printMessage(solution)).toContain('15 digits');
});
