import { createI18n } from '@/i18n/createI18n';
import { createPrintOptions } from '@/i18n/printOptions';
import { createQuestion, getFeedback } from './questions';

function createOptions(language) {
  return createPrintOptions(createI18n(language).t, language, 4);
}

test.each([
  ['en', 'x^2-3x+2=0', 'x=1 x=2'],
  ['en', 'x^2-3x+2=0', 'x1 = 1,x2 = 2'],
  ['en', 'x^2-3x+2=0', 'x = 1, or x = 2'],
  ['en', 'x^2-3x+2=0', '1 and 2'],
  ['en', 'x^2-3x+2=0', 'x∈{1,2}'],
  ['en', 'x^2-3x+2=0', 'x = 1, 2'],
  ['en', 'm^2-3m+2=0', 'm=1 m=2'],
  ['en', 'x^2=4', '2 or -2'],
  ['en', 'x^2=4', '2 -2'],
  ['en', 'x^2-2x-1=0', '1+-√2'],
  ['en', 'x^2-2x-1=0', '1 +/- sqrt(2)'],
  ['en', 'x^2-x-1=0', 'x=(1+√5)/2, x=(1-√5)/2'],
  ['en', '(2x-5)^2=0', '5/2=x'],
  ['en', '(2x-5)^2=0', 'x1 = x2 = 2 1/2'],
  ['de', 'x^2-2x-1=0', 'x1,2 = 1 ± √2'],
  ['de', 'x^2-3x+2=0', 'L = {1; 2}'],
  ['de', '(2x-5)^2=0', 'L={2,5}'],
  ['de', 'x^2=-1', 'L = { }'],
  ['pl', '4x^2=1', 'x=0,5 v x=-0,5'],
  ['es', 'y^2=4', 'y = 2 y y = -2'],
])('in %s, reads the roots of %s from %j', (language, equation, text) => {
  const question = createQuestion('quadratic-equation', 'text', { text: equation }, 'roots');
  expect(getFeedback(question, text, createOptions(language))).toBe('exact');
});

test.each([
  ['en', 'x^2>4', '(-∞,-2)U(2,∞)'],
  ['en', 'x^2>4', '(-inf, -2) u (2, inf)'],
  ['en', 'x^2>4', 'R\\[-2,2]'],
  ['en', 'x^2>4', 'x<-2 x>2'],
  ['en', 'x^2>4', 'x<-2,x>2'],
  ['en', 'x^2>4', '-∞<x<-2 or 2<x<∞'],
  ['en', 'x^2>=4', 'x=<-2 OR x=>2'],
  ['en', 'x^2>0', 'R-{0}'],
  ['en', 'x^2>0', 'x!=0'],
  ['en', 'x^2<4', 'x=(-2,2)'],
  ['pl', 'x^2>=4', 'x∈(-∞;-2>∪<2;∞)'],
  ['pl', 'x^2>=4', '(-∞,-2> lub <2,+∞)'],
  ['pl', 'x^2>4', 'x∈R-<-2;2>'],
  ['pl', '4x^2<=1', '<-0,5;0,5>'],
  ['de', 'x^2<4', 'L = {x ∈ ℝ | -2 < x < 2}'],
  ['de', '4x^2<1', 'x > -0,5 und x < 0,5'],
  ['fr', 'x^2>4', 'S = ]-∞;-2[U]2;+∞['],
  ['es', 'y^2<4', '2 > y > -2'],
  ['es', 'y^2<4', 'y > -2 y y < 2'],
  ['pt', 'x^2<4', 'S = {x ∈ R / x > -2 e x < 2}'],
])('in %s, reads the solution of %s from %j', (language, inequality, text) => {
  const question = createQuestion('quadratic-inequality', 'text', { text: inequality }, 'set');
  expect(getFeedback(question, text, createOptions(language))).toBe('exact');
});

test.each([
  ['two', 'm<2, m≠1'],
  ['two', 'm∈(-∞,2) and m≠1'],
  ['two', '(-∞,2)\\{1}'],
  ['one', 'm=1 and m=2'],
  ['one', 'm=1, m=2'],
])('reads the parameter set %s from %j', (answerKey, text) => {
  const inputs = { text: '(m-1)x^2+2mx+m+2=0' };
  expect(getFeedback(createQuestion('quadratic-parameter', 'text', inputs, answerKey), text)).toBe(
    'exact'
  );
});

test.each([
  ['en', '1,3'],
  ['en', 'x=1 y=3'],
  ['de', '(1|3)'],
  ['de', 'S₁(1 | 3)'],
  ['de', 'M(1/3)'],
  ['de', 'M = (2/2; 6/2) = (1; 3)'],
  ['pl', 'S=(1,3)'],
  ['es', 'x = 1, y = 3'],
])('in %s, reads a point from %j', (language, text) => {
  const question = createQuestion('midpoint', 'coordinates', { A: [0, 0], B: [2, 6] }, 'midpoint');
  expect(getFeedback(question, text, createOptions(language))).toBe('exact');
});

test.each(['gcd(48, 180) = 12', 'ggT(48;180)=12', '~12'])('reads a number from %j', (text) => {
  const question = createQuestion('gcd-lcm', 'numbers', { numbers: [48, 180] }, 'gcd');
  expect(getFeedback(question, text)).toBe('exact');
});

test.each(['(3,±4)', '{(3,4),(3,-4)}', '(3|4) and (3|-4)'])('reads two points from %j', (text) => {
  const inputs = { circle: [0, 0, 5], k: [1, 0, -3] };
  const question = createQuestion('circle-line-position', 'general', inputs, 'points');
  expect(getFeedback(question, text)).toBe('exact');
});
