import { solve } from '@/services/solver/solve';
import { printMessage } from '@test/support/printing';

const solveEquation = (text) => solve('linear-equation', 'text', null, { text });
const solveLongText = (length) => solveEquation('x=1'.padStart(length, ' x+ '));
const solveNestedText = (depth) => solveEquation(`${'('.repeat(depth)}x${')'.repeat(depth)}=1`);
const solveWithConstant = (b) => solve('linear-equation', 'coefficients', null, { a: 1, b });
const solveGcd = (numbers) => solve('gcd-lcm', null, null, { numbers });
const solveGcdOfCount = (count) => solveGcd(new Array(count).fill(6));
const solveGcdOfSize = (size) => solveGcd([size, 6]);
const solveAngle = (alpha) => solve('trigonometry', 'alpha', null, { alpha });
const solveCube = (a) => solve('cube', 'a', null, { a });
const solveQuadratic = (b) => solve('quadratic-equation', null, null, { a: 1, b, c: 0 });

describe.each([
  ['text length', solveLongText, 500, [501, 5e6], '500'],
  ['bracket depth', solveNestedText, 30, [31, 248], '30'],
  ['largest typed number', solveWithConstant, '1e307', ['2e308', '9e999999999', '9^9^9'], '10^308'],
  ['smallest typed number', solveWithConstant, '3e-308', ['2e-308', '9e-999999999'], '10^−308'],
  ['smallest typed power', solveEquation, '10^-300x=1', ['10^-500x=1', '0.1^9^9x=1'], '10^−308'],
  ['largest result', solveCube, '5e102', ['6e102', '1e308'], '10^308'],
  ['smallest intermediate result', solveQuadratic, '1e-150', ['1e-200', '1e-300∛2'], '10^−308'],
  ['irrational angle', solveAngle, '7e6√2', ['8e6√2', '1e300√2', '1e30∛2'], '10000000'],
  ['count of integers', solveGcdOfCount, 10, [11, 1e5], '10'],
  ['size of an integer', solveGcdOfSize, 1e12, [1e12 + 1, '1e300'], '10¹²'],
])('%s', (_, solveInput, acceptedInput, refusedInputs, limit) => {
  test(`accepts ${acceptedInput}`, () => {
    expect(solveInput(acceptedInput).status).toBe('ok');
  });

  test.each(refusedInputs)('refuses %s and names the limit', (input) => {
    expect(printMessage(solveInput(input))).toContain(limit);
  });
});

test('a late term of a decaying progression may underflow to 0', () => {
  const { branches } = solve('geometric-progression', null, null, { a1: 3, q: 0.25, n: 50000 });
  expect(branches[0].answers.find(({ key }) => key === 'sum').data.value.double).toBe(4);
});
