import { printAnswer } from '@test/support/printing';
import { solveText } from './support';

test.each([
  ['a(x-1)=2x', 'one', 'a ∈ (−∞, 2) ∪ (2, ∞)'],
  ['(m^2-4)x=m+2', 'x', 'm ≠ −2 and m ≠ 2 ⇒ x = 1/(m − 2)'],
  ['(m^2+1)X=m', 'x', 'x = m/(m² + 1)'],
  ['(m^3-m)x=m-1', 'none', 'm ∈ {−1, 0}; x ∈ ∅'],
  ['(m^3-7m+6)x=0', 'infinite', 'm ∈ {−3, 1, 2}; x ∈ ℝ'],
  ['x+m=x+1', 'infinite', 'm ∈ {1}; x ∈ ℝ'],
])('for the linear %s, the answer "%s" is %s', (text, key, expected) => {
  expect(printAnswer(solveText('linear-parameter', text), key)).toBe(expected);
});

test.each([
  ['x^2=k', 'two', 'k ∈ (0, ∞); x = ±√k'],
  ['x^2-(m+1)x+m=0', 'two', 'm ∈ (−∞, 1) ∪ (1, ∞); x₁ = 1; x₂ = m'],
  ['x^2+2mx+m^2=0', 'one', 'm ∈ ℝ; x = −m'],
  ['mx^2+2x+1=0', 'one', 'm ∈ {0, 1}; m = 1 ⇒ x = −1; m = 0 ⇒ x = −1/2'],
  ['mx^2+mx+m=0', 'infinite', 'm ∈ {0}; x ∈ ℝ'],
  ['mx^2+mx+1=0', 'none', 'm ∈ [0, 4); x ∈ ∅'],
  ['x^2+m^2x+4=0', 'none', 'm ∈ (−2, 2); x ∈ ∅'],
])('for the quadratic %s, the case "%s" is %s', (text, key, expected) => {
  expect(printAnswer(solveText('quadratic-parameter', text), key)).toBe(expected);
});

test('refuses two boundaries that doubles cannot tell apart', () => {
  const { message } = solveText('quadratic-parameter', '(2^π)x^2-(m-236785750170)x=x-49');
  expect(message.key).toBe('math.error.cancellation');
});
