import { createNumber, multiplyValues } from '@/services/math';
import {
  convertExprToTerms,
  convertTermsToExpr,
  expandTerms,
  findWholeNumberScale,
} from '@/services/math/polynomial';
import { readEquation, readNumber } from '@/services/math/reader/readText';
import { printExpr } from '@test/support/printing';

test.each([
  ['(x+1)^3-x^3', '3x² + 3x + 1'],
  ['(y+x)(x-y)', 'x² − y²'],
  ['2[x-(1-x)]/4', 'x − 1/2'],
  ['(√2x+1)^2', '2x² + 2√2x + 1'],
  ['0.1x+0.2x-0.3x', '0'],
])('%s expands to %s', (text, expected) => {
  expect(printExpr(convertTermsToExpr(expandTerms(convertExprToTerms(readEquation(text)))))).toBe(
    expected
  );
});

test.each([
  ['2*3x(x-1)', '6x(x − 1)'],
  ['x(m-2)', '(m − 2)x'],
  ['(2x)^2+0x', '4x²'],
  ['(1-√3)x', '(1 − √3)x'],
  ['x+(√17-5)/2', 'x − (5 − √17)/2'],
])('the terms of %s are written %s', (text, expected) => {
  expect(printExpr(convertTermsToExpr(convertExprToTerms(readEquation(text))))).toBe(expected);
});

test.each([
  ['1/x', 'unknownInDenominator'],
  ['x^-1', 'unknownInDenominator'],
  ['√(x+1)', 'unknownUnderRoot'],
  ['x^0.5', 'unknownUnderRoot'],
  ['2^x', 'unknownInExponent'],
  ['x^0', 'zeroExponent'],
  ['(x+2)^123456789', 'degreeTooHigh'],
  ['((x^2)^2)^2', 'degreeTooHigh'],
  ['(a+b+c+d+f)^6', 'tooManyTerms'],
])('%s is refused as %s', (text, reason) => {
  expect(() => expandTerms(convertExprToTerms(readEquation(text)))).toThrow(`polynomial.${reason}`);
});

test.each([
  [
    ['1/2', '-1/3', '0'],
    ['3', '−2', '0'],
  ],
  [
    ['0', '-4', '6'],
    ['0', '2', '−3'],
  ],
  [
    ['0.25', '1.5'],
    ['1', '6'],
  ],
  [
    ['√2', '√8'],
    ['1', '2'],
  ],
  [
    ['√3/3', '-1'],
    ['√3', '−3'],
  ],
  [
    ['-∛2', '1/2'],
    ['1.2599', '−1/2'],
  ],
])('%j is scaled to %j', (texts, expected) => {
  const values = texts.map((text) => readNumber(text).value);
  const scale = findWholeNumberScale(values);
  expect(values.map((value) => printExpr(createNumber(multiplyValues(value, scale))))).toEqual(
    expected
  );
});
