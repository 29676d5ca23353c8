import { solve } from '@/services/solver/solve';
import { printAnswer, printSteps } from '@test/support/printing';
import { getRoots, printFormulas, QUADRATIC_METHODS, solveText } from './support';

function solveCoefficients(a, b, c, method = null) {
  return solve('quadratic-equation', 'coefficients', method, { a, b, c });
}

test.each([
  ['completing-square', 'x^2=9', 'x = ±√9 | x = −3 or x = 3'],
  ['completing-square', '(x-3)^2=5', 'x − 3 = ±√5 | x − 3 = −√5 or x − 3 = √5'],
  ['completing-square', '4x^2+4x+1=7', '(2x + 1)² = 7'],
  ['factoring', '(x-2)(x+3)=0', 'x − 2 = 0 or x + 3 = 0'],
  ['factoring', '(x+1)(x+1)=0', 'x + 1 = 0'],
  ['factoring', '2x^2+5x=0', 'x(2x + 5) = 0'],
  ['factoring', '9x^2-4=0', '(3x + 2)(3x − 2) = 0'],
  ['factoring', 'x^2-8x+16=0', '(x − 4)² = 0'],
  ['factoring', 'x^2+x-20=0', '(x + 5)(x − 4) = 0'],
])('%s takes %s straight to %s', (method, text, expected) => {
  expect(printFormulas(solveText('quadratic-equation', text, method))[0]).toBe(expected);
});

test('factoring says so when there are no rational factors', () => {
  expect(printSteps(solveCoefficients(1, 1, -1, 'factoring'))[0]).toMatch(
    /go on with the discriminant/
  );
});

describe.each(QUADRATIC_METHODS)('by %s', (method) => {
  test('a decimal square has one root', () => {
    expect(getRoots(solveCoefficients(1, 86.6, 1874.89, method))).toEqual([-43.3]);
  });

  test.each([1, '1+π'])('a root near zero keeps its digits for a = %s', (a) => {
    expect(getRoots(solveCoefficients(a, -1e8, 1, method))[0] * 1e8).toBeCloseTo(1, 12);
  });

  test('two tiny roots stay apart', () => {
    expect(getRoots(solveCoefficients('1e150', 1, 0, method))).toHaveLength(2);
  });

  test('a root whose square underflows is refused', () => {
    expect(solveCoefficients('1e300', 1, 0, method).message.key).toBe('reader.tooSmall');
  });

  test('an equation without real roots still has its vertex', () => {
    expect(printAnswer(solveCoefficients(1, -2, 5, method), 'vertex')).toBe('(1, 4)');
  });

  test('an equation without real roots ends with the complex pair', () => {
    expect(printFormulas(solveCoefficients(1, -2, 5, method)).pop()).toBe('x = 1 ± 2i');
  });

  test('entered fractions keep their discriminant', () => {
    expect(printAnswer(solveCoefficients('1/2', 1, -4, method), 'discriminant')).toBe('Δ = 9');
  });
});

test('the coefficients are capitalized if the unknown is one of their letters', () => {
  expect(printFormulas(solveText('quadratic-equation', 'b^2-3b+2=0'))[0]).toBe(
    'A = 1, B = −3, C = 2'
  );
});

test.each([
  ['x^2>4', 'x ∈ (−∞, −2) ∪ (2, ∞)'],
  ['4>=x^2', 'x ∈ [−2, 2]'],
  ['-2x(x-3)>0', 'x ∈ (0, 3)'],
  ['(x+1)^2<=0', 'x ∈ {−1}'],
  ['(x+1)^2>0', 'x ∈ (−∞, −1) ∪ (−1, ∞)'],
  ['(x+1)^2>=0', 'x ∈ ℝ'],
  ['x^2+1<0', 'x ∈ ∅'],
])('%s gives %s', (text, expected) => {
  expect(printAnswer(solveText('quadratic-inequality', text), 'set')).toBe(expected);
});

test('a product on the right of an inequality is not multiplied out', () => {
  expect(printFormulas(solveText('quadratic-inequality', '0<(x-1)(x-2)'))[0]).toBe(
    '(x − 1)(x − 2) > 0'
  );
});

test.each(QUADRATIC_METHODS)('%s finds a double root that has no exact form', (method) => {
  const solution = solveText('quadratic-equation', 'x^2-2∛2x+∛4=0', method);
  expect(getRoots(solution)).toEqual([expect.closeTo(Math.cbrt(2), 12)]);
});
