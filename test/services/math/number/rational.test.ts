import fc from 'fast-check';
import { convertRationalToDouble, createRational, parseDecimal } from '@/services/math';
import {
  addRationals,
  invertRational,
  multiplyRationals,
  negateRational,
} from '@/services/math/number/rationalArithmetic';

/** Powers of small primes give long operands common factors. */
const positiveInteger = fc
  .tuple(fc.bigInt({ min: 1n, max: 10n ** 30n }), fc.constantFrom(2n, 6n, 10n), fc.bigInt(0n, 40n))
  .map(([factor, base, exponent]) => factor * base ** exponent);
const rational = fc
  .tuple(fc.constantFrom(-1n, 0n, 1n), positiveInteger, positiveInteger)
  .map(([sign, numerator, denominator]) => createRational(sign * numerator, denominator));

test.each([
  ['sum', addRationals, (left, right) => left.add(right)],
  ['product', multiplyRationals, (left, right) => left.mul(right)],
  ['square', (base) => multiplyRationals(base, base), (base) => base.mul(base)],
  ['negation', negateRational, (operand) => operand.neg()],
  ['sum of opposites', (term) => addRationals(term, term.neg()), () => createRational(0n)],
])('the %s equals that of fraction.js', (_, computeActual, computeExpected) => {
  fc.assert(
    fc.property(rational, rational, (left, right) => {
      expect(computeActual(left, right)).toEqual(computeExpected(left, right));
    })
  );
});

test('the inverse keeps the sign', () => {
  expect(invertRational(createRational(-2n, 3n)).toFraction()).toBe('-3/2');
});

test.each(['0.1234567890123456789012', '-98765432109876543210.5', '3e-308', '1e-320', '1e-390'])(
  '%s converts to the nearest double',
  (text) => {
    expect(convertRationalToDouble(parseDecimal(text))).toBe(Number(text));
  }
);
