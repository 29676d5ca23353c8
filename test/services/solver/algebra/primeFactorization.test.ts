import { solve } from '@/services/solver/solve';
import { printAnswer, printMessage, printSteps } from '@test/support/printing';

function solveFactorization(n) {
  return solve('prime-factorization', 'n', null, { n });
}

test.each([
  [360, '2³·3²·5', '24'],
  [97, '97', '2'],
  [1024, '2¹⁰', '11'],
])('%d is %s with %s divisors', (n, factors, divisorCount) => {
  const solution = solveFactorization(n);
  expect([printAnswer(solution, 'factors'), printAnswer(solution, 'divisorCount')]).toEqual([
    factors,
    divisorCount,
  ]);
});

test('shows the division ladder down to 1', () => {
  expect(printSteps(solveFactorization(60))[0]).toContain('60 | 2; 30 | 2; 15 | 3; 5 | 5; 1');
});

test.each([1, 0, -12])('refuses %d', (n) => {
  expect(printMessage(solveFactorization(n))).toBe(
    'Only whole numbers from 2 up have prime factors.'
  );
});
