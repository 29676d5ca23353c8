import bigInt from 'big-integer';
import fc from 'fast-check';
import { factorizeInteger } from '@/services/solver/algebra/factorize';

const integerArbitrary = fc.integer({ min: 1, max: 1e12 });

test.each([
  [1, []],
  [2, [[2, 1]]],
  [
    360,
    [
      [2, 3],
      [3, 2],
      [5, 1],
    ],
  ],
  [
    1e12,
    [
      [2, 12],
      [5, 12],
    ],
  ],
  [999999999989, [[999999999989, 1]]],
  [
    999983 * 999979,
    [
      [999979, 1],
      [999983, 1],
    ],
  ],
  [999983 ** 2, [[999983, 2]]],
  [1009 ** 2, [[1009, 2]]],
  [9973 ** 3, [[9973, 3]]],
  [
    1009 * 1013 * 1019,
    [
      [1009, 1],
      [1013, 1],
      [1019, 1],
    ],
  ],
])('factorizes %d', (integer, expected) => {
  expect(factorizeInteger(integer)).toEqual(expected);
});

test('the prime powers multiply to the integer', () => {
  fc.assert(
    fc.property(integerArbitrary, (integer) => {
      const product = factorizeInteger(integer).reduce(
        (result, [prime, exponent]) => result * prime ** exponent,
        1
      );
      expect(product).toBe(integer);
    })
  );
});

test('every base is prime', () => {
  fc.assert(
    fc.property(integerArbitrary, (integer) => {
      expect(factorizeInteger(integer).filter(([prime]) => !bigInt(prime).isPrime())).toEqual([]);
    })
  );
});
