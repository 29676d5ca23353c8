import { readNumber } from '@/services/math/reader/readText';
import { createLineAnswer } from '@/services/solver/equations/line/lineAnswers';
import { solve } from '@/services/solver/solve';
import { printAnswer, printExpr } from '@test/support/printing';
import { getAnswerData, solveText } from './support';

test.each([
  ['linear-slope-intercept', 'coefficients', { m: '-2/3', b: 2 }],
  ['linear-standard-form', 'coefficients', { A: -4, B: -6, C: -12 }],
  ['linear-standard-form', 'text', { text: 'x/3+y/2=1' }],
  ['linear-standard-form', 'text', { text: 'f(x)=2-2x/3' }],
  ['line-point-slope', 'point-slope', { P: [6, -2], m: '-2/3' }],
])('%s, %s %j gives both forms', (solverId, mode, inputs) => {
  expect(printAnswer(solve(solverId, mode, null, inputs), 'line')).toBe(
    'y = −(2/3)x + 2; 2x + 3y = 6'
  );
});

test.each([
  ['y=2x-6', 'xIntercept', '3'],
  ['y=2x-6', 'yIntercept', '−6'],
  ['y=2x-6', 'monotonicity', 'Increasing'],
  ['x+y=0', 'monotonicity', 'Decreasing'],
  ['y=5', 'monotonicity', 'Constant'],
  ['2x=8', 'line', 'x = 4'],
])('%s has the %s %s', (text, key, expected) => {
  expect(printAnswer(solveText('linear-standard-form', text), key)).toBe(expected);
});

test.each([
  ['x=4', 'slope'],
  ['x=4', 'yIntercept'],
  ['x=4', 'monotonicity'],
  ['y=5', 'xIntercept'],
])('%s has no %s', (text, key) => {
  expect(getAnswerData(solveText('linear-standard-form', text), key).kind).toBe('undefined');
});

test.each([
  [
    ['-1/2', '1/3', '1'],
    ['y = (3/2)x − 3', '3x − 2y − 6 = 0'],
  ],
  [
    ['2', '0', '-3'],
    ['x = 3/2', '2x − 3 = 0'],
  ],
  [['0', '5', '0'], ['y = 0']],
  [
    ['√2', '√2', '0'],
    ['y = −x', 'x + y = 0'],
  ],
  [
    ['√3', '-1', '2'],
    ['y = √3x + 2', '√3x − y + 2 = 0', 'y ≈ 1.7321x + 2'],
  ],
])('the line with the coefficients %j is shown as %j', (texts, expected) => {
  const line = texts.map((text) => readNumber(text).value);
  expect(createLineAnswer({ key: 'line' }, line).lines.map((form) => printExpr(form))).toEqual(
    expected
  );
});

test.each([
  ['y=2x+5', 'equal'],
  ['y=5', 'equal'],
  ['y=100x+5', 'free'],
  ['y=x/100', 'free'],
])('the graph of %s has %s axes', (text, axes) => {
  expect(solveText('linear-standard-form', text).graph.axes).toBe(axes);
});
