import { readNumber } from '@/services/math/reader/readText';
import { solveLinePair } from '@/services/solver/equations/system/solveLinePair';
import { solve } from '@/services/solver/solve';
import { printAnswer, printSteps } from '@test/support/printing';
import { getAnswerData, solveSystem, SYSTEM_METHODS } from './support';

describe.each(SYSTEM_METHODS)('by %s', (method) => {
  test.each([
    ['x+y=3', 'x-y=1', ['x = 2', 'y = 1']],
    ['2y=6', '5x=-5', ['x = −1', 'y = 3']],
    ['x=4', 'x+2y=0', ['x = 4', 'y = −2']],
    ['q+p=5', 'p-q=1', ['p = 3', 'q = 2']],
    ['X+y=3', 'x-Y=1', ['X = 2', 'y = 1']],
    ['y=x/2+1', '3(x-y)=x+1', ['x = 8', 'y = 5']],
  ])('%s and %s give %j', (first, second, expected) => {
    const solution = solveSystem(first, second, method);
    expect([printAnswer(solution, 'x'), printAnswer(solution, 'y')]).toEqual(expected);
  });

  test.each([
    ['0.1x+0.2y=0.3', '0.3x+0.6y=0.9', 'infinite'],
    ['0.1x+0.2y=0.3', '0.3x+0.6y=1', 'noSolution'],
    ['x=1', '2x=2', 'infinite'],
    ['x=1', 'x=2', 'noSolution'],
    ['x+y=y+x', 'x-y=1', 'infinite'],
    ['0x+0y=1', '0x+0y=2', 'noSolution'],
  ])('%s and %s have the status %s', (first, second, status) => {
    expect(solveSystem(first, second, method).status).toBe(status);
  });

  test('rounded values do not cancel', () => {
    const inputs = { a1: '1e-20', b1: 1, c1: '∛2', a2: 1, b2: '∛3', c2: 5 };
    const { value } = getAnswerData(solve('linear-system', 'coefficients', method, inputs), 'x');
    expect(value.double).toBeCloseTo(5 - Math.cbrt(6), 9);
  });
});

test.each([
  ['substitution', '3x+4y=5', '2x-y=7', /^Second equation: .* namely y\./],
  ['substitution', '3x+5y=1', '4x+2y=6', /^Second equation: .* namely y\./],
  ['substitution', 'x+y=4', 'y=x/3', /^Second equation: .* y already stands alone/],
  ['elimination', '4x+7y=1', '6x+5y=7', /first equation by 3 and the second by 2/],
  ['elimination', '5x+2y=1', '3x-4y=11', /first equation by 2, .* of y /],
])('%s starts on %s and %s in the easiest way', (method, first, second, sentence) => {
  expect(printSteps(solveSystem(first, second, method))[0]).toMatch(sentence);
});

test('the graph method calculates a crossing that is off the grid', () => {
  expect(printSteps(solveSystem('y=2x', 'y=1-x', 'graph')).join()).toMatch(
    /between the grid lines/
  );
});

test('the graph has both lines and their crossing', () => {
  const { objects } = solveSystem('x+y=3', 'x-y=1').graph;
  expect(objects).toMatchObject([
    { type: 'line' },
    { type: 'line' },
    { type: 'point', params: [2, 1] },
  ]);
});

test('a rounded value is not put back where the other unknown has a tiny coefficient', () => {
  const lines = [
    ['∛16', '-4e-162', '7'],
    ['1', '-2', '5.3'],
  ].map((line) => line.map((text) => readNumber(text).value));
  const [, y] = solveLinePair(...lines).result.point;
  expect(y.double).toBeCloseTo((5.3 - 7 / Math.cbrt(16)) / 2, 12);
});
