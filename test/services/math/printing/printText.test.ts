import fc from 'fast-check';
import {
  compareValues,
  createChain,
  createLinearCombination,
  createList,
  createNegation,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  createSum,
  createSymbol,
  createValue,
  evaluateExpr,
  formula,
  substituteSymbols,
} from '@/services/math';
import { readEquation, readNumber } from '@/services/math/reader/readText';
import { printExpr } from '@test/support/printing';

const readValue = (text) => readNumber(text).value;

test.each([
  ['5', 4, '5'],
  ['0.25', 4, '0.25'],
  ['1/4', 4, '1/4 = 0.25'],
  ['1/3', 4, '1/3 ≈ 0.3333'],
  ['12π', 2, '12π ≈ 37.70'],
  ['1/π', 2, '1/π ≈ 0.32'],
  ['0.000001', 6, '0.000001'],
  ['0.0000001', 8, '0.0000001'],
  ['123456789012.123456', 6, '123456789012.123456'],
  ['∛2', 3, '≈ 1.260'],
  ['1.005', 2, '1.005 ≈ 1.01'],
  ['-2.5', 0, '−2.5 ≈ −3'],
  ['-0.3', 0, '−0.3'],
  ['3e-14', 4, '3·10^(−14)'],
  ['∛2*1e-14', 4, '≈ 1.2599·10^(−14) ≈ 0'],
  ['-∛2*1e-7', 2, '≈ −1.26·10^(−7)'],
  ['9.99999e30', 2, '≈ 1.00·10³¹'],
  ['10^8√2', 10, '100000000√2 ≈ 141421356.2373095049'],
])('the result %s to %d places is %s', (text, decimals, expected) => {
  expect(printExpr(createChain([readValue(text)]), { decimals })).toBe(expected);
});

test.each([
  [formula`b^2 - 4 a b`, '(−2)² − 4·3·(−2)'],
  [formula`a + b`, '3 + (−2)'],
  [formula`-b`, '−(−2)'],
  [formula`2 c`, '2·(1 + √2)'],
  [formula`a - c`, '3 − (1 + √2)'],
])('puts substituted values in brackets where needed: %#', (expr, expected) => {
  const substitutions = { a: readValue('3'), b: readValue('-2'), c: readValue('1+√2') };
  expect(printExpr(substituteSymbols(expr, substitutions))).toBe(expected);
});

test.each([
  [[1, -1, 0], 'x − y'],
  [[-1, 0, -2], '−x − 2'],
  [[0, 0, 0], '0'],
])('writes the coefficients %j as %s', (coefficients, expected) => {
  const factors = [createSymbol('x'), createSymbol('y'), undefined];
  const terms = coefficients.map((coefficient, index) => [
    createValue(coefficient),
    factors[index],
  ]);
  expect(printExpr(createLinearCombination(terms))).toBe(expected);
});

test.each([
  [formula`-x + 2`, '0 + 2'],
  [formula`-x^2`, '0²'],
  [formula`2 - x`, '2 − 0'],
])('never writes −0: %#', (expr, expected) => {
  expect(printExpr(substituteSymbols(expr, { x: readValue('0') }))).toBe(expected);
});

test('turns the bracket of an open end outward where the language does', () => {
  const interval = {
    kind: 'interval',
    low: formula`1`,
    high: formula`2`,
    isLowClosed: false,
    isHighClosed: true,
  };
  expect(printExpr(interval, { decimalMark: ',', openIntervalBrackets: '][' })).toBe(']1; 2]');
});

test('brackets a function in a numerator', () => {
  expect(printExpr(formula`a tan(alpha) / 2`)).toBe('(a tan α)/2');
});

test('keeps four places in the working when the result has fewer', () => {
  const chain = createChain([formula`10 * ${readValue('∛2')}`, readValue('10∛2')]);
  expect(printExpr(chain, { decimals: 0 })).toBe('≈ 10·1.2599 ≈ 13');
});

test('separates coordinates with a semicolon where the decimal mark is a comma', () => {
  expect(printExpr(createList('point', [1.5, 2]), { decimalMark: ',' })).toBe('(1,5; 2)');
});

test('printing an expression and reading it back keeps its value', () => {
  const createNumberArbitrary = (...texts) =>
    fc.constantFrom(...texts).map((text) => createNumber(readValue(text)));
  const nonZeroNumber = createNumberArbitrary('2', '-3', '0.5', '2/3', '-1/4', '√2', '1-√3', '2π');
  const { expr } = fc.letrec((tie) => ({
    expr: fc.oneof(
      { maxDepth: 4 },
      nonZeroNumber,
      fc.constant(createSymbol('x')),
      fc.array(tie('expr'), { minLength: 2, maxLength: 3 }).map(createSum),
      fc.array(tie('expr'), { minLength: 2, maxLength: 3 }).map(createProduct),
      tie('expr').map(createNegation),
      tie('expr').map((base) => createPower(base, 2)),
      fc
        .tuple(tie('expr'), nonZeroNumber)
        .map(([numerator, denominator]) => createQuotient(numerator, denominator))
    ),
  }));
  const bindings = { x: readValue('7/5') };
  fc.assert(
    fc.property(expr, (original) => {
      const reread = readEquation(printExpr(original));
      expect(compareValues(evaluateExpr(reread, bindings), evaluateExpr(original, bindings))).toBe(
        0
      );
    }),
    { numRuns: 1000 }
  );
});
