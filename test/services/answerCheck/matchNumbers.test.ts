import { matchNumber } from '@/services/answerCheck/matchNumbers';
import { createInexactValue, createValue } from '@/services/math';

test.each([
  [86.2466845013, 10, 86.24668450134919, 'rounded'],
  [1.01, 2, 1.005, 'rounded'],
  [1.0, 2, 1.005, 'roundingError'],
])('%d to %d places, for %d within 1e-12, is judged %s', (typed, placeCount, double, expected) => {
  const typedValue = { value: createValue(typed), placeCount };
  expect(matchNumber(typedValue, createInexactValue(double, 1e-12))).toBe(expected);
});
