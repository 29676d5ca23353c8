import { solve } from '@/services/solver/solve';
import { printAnswer, printExpr } from '@test/support/printing';
import { printFormulas, solveText } from './support';

test.each([
  ['7-2n=n+1', 'n = 2'],
  ['0.1x+0.2=0.3', 'x = 1'],
  ['(√2+1)x=3+2√2', 'x = 1 + √2 ≈ 2.4142'],
  ['(x+2)^2=x^2', 'x = −1'],
  ['x+1=x+2', 'x ∈ ∅'],
])('%s gives %s', (text, expected) => {
  expect(printAnswer(solveText('linear-equation', text), 'roots')).toBe(expected);
});

test.each([
  ['linear-equation', '2(x+1)=2x+2', 'infinite'],
  ['linear-equation', '2(x+1)=2x', 'noSolution'],
  ['linear-inequality', 'x<=x', 'infinite'],
  ['linear-inequality', 'x<x', 'noSolution'],
  ['linear-inequality', '3<x<2', 'noSolution'],
])('%s %s has the status %s', (solverId, text, status) => {
  expect(solveText(solverId, text).status).toBe(status);
});

test.each([
  ['x-(-2)=5', 'x + 2 = 5'],
  ['3·x=6', 'x = 2'],
  ['x+1/3=1/2', 'x = 1/2 − 1/3 | x = 1/6'],
  ['2(x/3+1)=4', '(2/3)x + 2 = 4'],
  ['12=4x', '4x = 12'],
])('the first move on %s gives %s', (text, expected) => {
  expect(printFormulas(solveText('linear-equation', text))[0]).toBe(expected);
});

test.each([
  ['6>=-2t', 't ∈ [−3, ∞)'],
  ['3x<1', 'x ∈ (−∞, 1/3) ≈ (−∞, 0.3333)'],
  ['5>x+1>=2', 'x ∈ [1, 4)'],
  ['x-1<2x+3<=9-x', 'x ∈ (−4, 2]'],
  ['2<=x<=2', 'x ∈ {2}'],
  ['1<x>4', 'x ∈ (4, ∞)'],
])('%s gives %s', (text, expected) => {
  expect(printAnswer(solveText('linear-inequality', text), 'set')).toBe(expected);
});

test('brackets more than four deep are simplified apart from the equation', () => {
  const solution = solveText('linear-equation', '2(2(2(2(2(2(x+1)+1)+1)+1)+1)+1)=190');
  expect(printFormulas(solution).slice(0, 3)).toEqual([
    '2(x + 1) + 1 = 2x + 3',
    '2(2x + 3) + 1 = 4x + 7',
    '2[2[2[2(4x + 7) + 1] + 1] + 1] = 190',
  ]);
});

test.each([4, 5, 30])('solves brackets %d deep', (depth) => {
  const text = `${'2('.repeat(depth)}x${'-1)'.repeat(depth)}=2`;
  expect(printAnswer(solveText('linear-equation', text), 'roots')).toBe('x = 2');
});

test('the number line tells a closed end from an open one', () => {
  const { graph } = solveText('linear-inequality', '1<=x<4');
  expect(graph.objects.find(({ type }) => type === 'interval').params).toEqual([1, 4, 1, 0]);
});

test('a zero coefficient keeps x in the statement', () => {
  const { statement } = solve('linear-equation', 'coefficients', null, { a: 0, b: 5 });
  expect(printExpr(statement)).toBe('0x + 5 = 0');
});
