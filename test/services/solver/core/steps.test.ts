import { createAngle, createMessage, createValue, formula, parseFormula } from '@/services/math';
import { readNumber } from '@/services/math/reader/readText';
import { computeStep, getStepLines } from '@/services/solver/core';
import { printExpr } from '@test/support/printing';

const EXPLANATION = createMessage('math.or');

function printLines(step) {
  return getStepLines(step).map((line) => printExpr(line));
}

test.each([
  [
    'l = sqrt(a^2 + b^2)',
    '6',
    '6',
    'l = √(a² + b²) = √(6² + 6²) = √(36 + 36) = √72 = 6√2 ≈ 8.4853',
  ],
  ['h = 3 a / (pi b^2)', '12π', '3', 'h = 3a/(πb²) = 3·12π/(π·3²) = 36π/(9π) = 4'],
  ['x = a / b', '6', '√3', 'x = a/b = 6/√3 = 6√3/3 = 2√3 ≈ 3.4641'],
  ['x = a / b', '4', '1+√3', 'x = a/b = 4/(1 + √3) = (−4 + 4√3)/2 = −2 + 2√3 ≈ 1.4641'],
  ['x = a^2 - 4 b', '-2', '-1', 'x = a² − 4b = (−2)² − 4·(−1) = 4 + 4 = 8'],
  ['x = a^2 - 4 b', '3', '0', 'x = a² − 4b = 3² − 4·0 = 9'],
])('works %s with a = %s and b = %s', (source, a, b, expected) => {
  const step = computeStep(EXPLANATION, parseFormula(source), {
    a: readNumber(a).value,
    b: readNumber(b).value,
  });
  expect(printLines(step)).toEqual([expected]);
});

test('keeps the degree sign through the working of an angle', () => {
  const substitutions = {
    alpha: createAngle(createValue(100), 'deg'),
    beta: createAngle(createValue(30), 'deg'),
  };
  const step = computeStep(EXPLANATION, formula`gamma = (alpha - beta) / 2`, substitutions, {
    isAngle: true,
  });
  expect(printLines(step)).toEqual(['γ = (α − β)/2 = (100° − 30°)/2 = 70°/2 = 35°']);
});
