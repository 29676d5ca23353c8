import {
  createAngle,
  createChain,
  createList,
  createMessage,
  createPhrase,
  createTable,
  createValue,
  evaluateExpr,
  formula,
  parseFormula,
} from '@/services/math';
import { speakExpr, speakMessage } from '@/services/math/printing/speech';
import { ENGLISH } from '@test/support/printing';

test.each([
  ['2 x - 3 = 7', '2 x minus 3 equals 7'],
  ['x <= -2', 'x is less than or equal to minus 2'],
  ['x^2 + y^3', 'x squared plus y cubed'],
  ['2^n + 1', '2 to the power n plus 1'],
  ['2^(n + 1)', '2 to the power n plus 1, end of power'],
  ['x/2 + 1', 'x over 2 plus 1'],
  ['x/(2 + y)', 'the fraction x over 2 plus y, end of fraction'],
  ['sqrt(2) + 1', 'the square root of 2 plus 1'],
  ['sqrt(2 + x)', 'the square root of 2 plus x, end of root'],
  ['cbrt(V)', 'the cube root of V'],
  ['3 (x - 1)', '3 times open bracket x minus 1 close bracket'],
  ['2 sqrt(3)', '2 times the square root of 3'],
  ['abs(x - 1)', 'the absolute value of x minus 1, end of absolute value'],
  ['x1 * x_A', 'x sub 1 times x sub A'],
  ['sin(alpha)^2', 'sine squared alpha'],
  ['Delta != 2 pi', 'delta is not equal to 2 pi'],
  ["P'", 'P prime'],
  ['vec(AB)', 'vector A B'],
])('%s is spoken as "%s"', (source, expectedSpeech) => {
  expect(speakExpr(parseFormula(source), ENGLISH)).toBe(expectedSpeech);
});

const SQUARE_ROWS = [
  [1, 2],
  [3, 4],
];

test.each([
  ['2 and 1 over 3', { kind: 'mixedNumber', whole: formula`2`, fraction: formula`1/3` }],
  ['1 degree', createAngle(createValue(1), 'deg')],
  ['30 degrees', createAngle(createValue(30), 'deg')],
  ['5 square cm', createChain([5], { symbol: 'cm', power: 2 })],
  ['the point 1, minus 2', createList('point', [1, -2])],
  ['the set of 1, 2', createList('set', [1, 2])],
  ['the system x equals 1; y equals 2', createList('system', [formula`x = 1`, formula`y = 2`])],
  ['x or y', createPhrase([formula`x`, createMessage('math.or'), formula`y`])],
  ['6 divided by 2; 3 divided by 3; 1', createTable('ladder', [[6, 2], [3, 3], [1]])],
  [
    'the determinant with row 1: 1, 2; row 2: 3, 4, end of determinant',
    createTable('determinant', SQUARE_ROWS),
  ],
])('speaks "%s"', (expectedSpeech, expr) => {
  expect(speakExpr(expr, ENGLISH)).toBe(expectedSpeech);
});

test.each([
  [false, false, 'the open interval from minus 1 to 3'],
  [true, true, 'the closed interval from minus 1 to 3'],
  [false, true, 'the interval from minus 1, excluded, to 3, included'],
  [true, false, 'the interval from minus 1, included, to 3, excluded'],
])('an interval with closed ends %s and %s is "%s"', (isLowClosed, isHighClosed, expected) => {
  const ends = { low: formula`-1`, high: formula`3`, isLowClosed, isHighClosed };
  expect(speakExpr({ kind: 'interval', ...ends }, ENGLISH)).toBe(expected);
});

test('a number is spoken with the places and the decimal mark that are shown', () => {
  const result = createChain([evaluateExpr(formula`12 pi`)]);
  expect(speakExpr(result, { ...ENGLISH, decimals: 2, decimalMark: ',' })).toBe(
    '12 pi is approximately 37,70'
  );
});

test('every spoken word comes from the language in use', () => {
  const translate = ({ params = {} }) => `<${Object.values(params).join(' ')}>`;
  const speech = speakExpr(formula`sqrt(1 + pi)/2 >= sin(alpha)^2`, { ...ENGLISH, translate });
  expect(speech).not.toMatch(/[a-z]/);
});

test('a message speaks the formulas among its parameters', () => {
  const message = createMessage('solve.branchHeading', { number: formula`x^2` });
  expect(speakMessage(message, ENGLISH)).toBe('Solution x squared');
});
