import fc from 'fast-check';
import {
  addValues,
  compareValues,
  compute,
  createNumber,
  divideValues,
  isZero,
  multiplyValues,
} from '@/services/math';
import { readNumber } from '@/services/math/reader/readText';
import { printExpr } from '@test/support/printing';

const readValue = (text) => readNumber(text).value;

const smallInteger = fc.integer({ min: -20, max: 20 });
const radicand = fc.integer({ min: 1, max: 30 });
const radicalSum = fc
  .tuple(smallInteger, smallInteger, radicand, radicand)
  .map(([a, b, m, n]) => compute`${a} + ${b} sqrt(${m}) + sqrt(${n})`);

test.each([
  ['0.1+0.2', '0.3'],
  ['√72', '6√2'],
  ['6/√3', '2√3'],
  ['√(3/8)', '√6/4'],
  ['√6√10', '2√15'],
  ['4/(√5-1)', '1 + √5'],
  ['1/(1+√2+√3)', '(2 + √2 − √6)/4'],
  ['√(7-4√3)', '2 − √3'],
  ['√(4π²)', '2π'],
  ['(6+3π)/(2+π)', '3'],
  ['5/(2π)', '5/(2π)'],
  ['∛(54√2)', '3√2'],
  ['(-8)^(2/3)', '4'],
  ['√(99991^2*3)', '99991√3'],
  ['(-1)^1000000001', '−1'],
])('%s has the exact form %s', (text, expected) => {
  expect(printExpr(createNumber(readValue(text)))).toBe(expected);
});

test.each(['√π', '1/(1+π)', '√(1+√2)', '∛2', '1.001^1000'])('%s has no exact form', (text) => {
  expect(readValue(text).exact).toBeNull();
});

test.each([
  ['0.1+0.2', '0.3', 0],
  ['1+1e-30', '1', 1],
  ['π', '3.14159265358979323847', -1],
  ['(∛2)^3', '2', 0],
  ['(∛2)^3', '1.9999999999999', 1],
  ['2^(1/10^13)', '1', 1],
  ['(∛2)^(1/10^15)', '1', 1],
  ['∛2*1e-20', '∛3*1e-20', -1],
])('compares %s with %s as %d', (left, right, expected) => {
  expect(compareValues(readValue(left), readValue(right))).toBe(expected);
});

test('the double is accurate where exact terms almost cancel', () => {
  expect(readValue('100000-√9999999999').double / 5.000000000125e-6).toBeCloseTo(1, 14);
});

test.each([110, 220, 800])(
  'the double of (√2 − 1)^%d is accurate although its terms cancel',
  (exponent) => {
    expect(readValue(`(√2-1)^${exponent}`).double / (Math.SQRT2 - 1) ** exponent).toBeCloseTo(
      1,
      10
    );
  }
);

test('a large power of a base near 1 is accurate', () => {
  expect(readValue('1.000000001^1000000000').double).toBeCloseTo(2.718281827099904, 13);
});

test('a root near 1 keeps its digits when 1 is subtracted', () => {
  expect(readValue('2^(1/1000000000)-1').double / 6.931471808001718e-10).toBeCloseTo(1, 12);
});

test('dividing by a sum of roots and multiplying again is exact', () => {
  fc.assert(
    fc.property(radicalSum, (divisor) => {
      fc.pre(!isZero(divisor));
      const product = multiplyValues(divideValues(readValue('7'), divisor), divisor);
      expect(printExpr(createNumber(product))).toBe('7');
    })
  );
});

test('the double of an exact sum agrees with the sum of the doubles', () => {
  fc.assert(
    fc.property(radicalSum, radicalSum, (left, right) => {
      expect(addValues(left, right).double).toBeCloseTo(left.double + right.double, 10);
    })
  );
});
