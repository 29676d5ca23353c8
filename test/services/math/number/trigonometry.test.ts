import fc from 'fast-check';
import { compute, createNumber, evaluateExpr, MathError, parseFormula } from '@/services/math';
import { printExpr } from '@test/support/printing';

test.each([
  ['sin(30)', 'deg', '0.5'],
  ['sin(15)', 'deg', '(√6 − √2)/4'],
  ['cos(-585)', 'deg', '−√2/2'],
  ['tan(105)', 'deg', '−2 − √3'],
  ['cot(270)', 'deg', '0'],
  ['cos(36)', 'deg', '(1 + √5)/4'],
  ['sin(36 * 10^20 + 60)', 'deg', '√3/2'],
  ['arccos(-1/2)', 'deg', '120'],
  ['arctan(-sqrt(3))', 'deg', '−60'],
  ['sin(pi/3)', 'rad', '√3/2'],
  ['arcsin(1/2)', 'rad', 'π/6'],
])('%s in %s is exactly %s', (source, angleUnit, expected) => {
  expect(printExpr(createNumber(evaluateExpr(parseFormula(source), {}, angleUnit)))).toBe(expected);
});

test.each(['tan(90)', 'cot(180)', 'arcsin(1.01)', 'arccos(-2)'])('%s has no value', (source) => {
  expect(() => evaluateExpr(parseFormula(source))).toThrow(MathError);
});

test('the sine agrees with Math.sin at any angle', () => {
  fc.assert(
    fc.property(fc.integer({ min: -7200, max: 7200 }), (tenths) => {
      expect(compute`sin(${tenths} / 10)`.double).toBeCloseTo(
        Math.sin((tenths * Math.PI) / 1800),
        12
      );
    })
  );
});

test('the arccosine is accurate next to 1', () => {
  const expectedDegrees = (Math.SQRT2 * 1e-10 * 180) / Math.PI;
  expect(compute`arccos(1 - 10^-20)`.double / expectedDegrees).toBeCloseTo(1, 12);
});
