import { solve } from '@/services/solver/solve';
import { printAnswer, printMessage, printSteps } from '@test/support/printing';

function solveGcdLcm(numbers) {
  return solve('gcd-lcm', 'numbers', null, { numbers });
}

test.each([
  [[48, 180], '12', '720'],
  [[-20, 50], '10', '100'],
  [[0, -14], '14', '0'],
  [[0, 0, 6, 4], '2', '0'],
  [[1, 1], '1', '1'],
  [[7, 7], '7', '7'],
  [[6, 10, 15], '1', '30'],
  [['1 000', '', '2^4'], '8', '2000'],
])('%j has GCD %s and LCM %s', (numbers, gcd, lcm) => {
  const solution = solveGcdLcm(numbers);
  expect([printAnswer(solution, 'gcd'), printAnswer(solution, 'lcm')]).toEqual([gcd, lcm]);
});

test('prints every digit of the LCM of ten large primes', () => {
  const primes = [11, 39, 41, 63, 101, 123, 137, 143, 153, 233].map((offset) => 1e12 - offset);
  const expected = primes.reduce((product, prime) => product * BigInt(prime), 1n);
  expect(printAnswer(solveGcdLcm(primes), 'lcm')).toBe(String(expected));
});

test('shows the factorizations, the chosen powers and the Euclidean algorithm', () => {
  const formulas = printSteps(solveGcdLcm([48, 180])).map((step) => step.replace(/^.*?\| /, ''));
  expect(formulas).toEqual([
    '48 = 2⁴·3',
    '180 = 2²·3²·5',
    'GCD = 2²·3 = 12',
    'LCM = 2⁴·3²·5 = 720',
    '180 = 3·48 + 36; 48 = 1·36 + 12; 36 = 3·12 | GCD = 12',
  ]);
});

test.each([
  [[5], 'Enter from 2 to 10 numbers.'],
  [Array(11).fill(4), 'Enter from 2 to 10 numbers.'],
  [[0, 0], 'At least one of the numbers must be different from 0.'],
  [[2.5, 4], 'Enter a whole number.'],
  [[-1e12 - 1, 4], 'A number can be at most 10¹² in size.'],
])('refuses %j', (numbers, expected) => {
  expect(printMessage(solveGcdLcm(numbers))).toBe(expected);
});
