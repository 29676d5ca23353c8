import { readNumber } from '@/services/math/reader/readText';
import { printAmountParts } from '@/services/units/amountText';
import { roundAmount } from '@/services/units/roundedAmount';

function printAmount(text, decimals, decimalMark = '.') {
  const amount = roundAmount(readNumber(text).value, decimals);
  const { base, exponent } = printAmountParts(amount, decimalMark);
  return (exponent ? `${base}^${exponent}` : base).replace('\u00a0', ' ');
}

test.each([
  ['0', 4, '0'],
  ['212', 4, '212'],
  ['0.001', 4, '0.001'],
  ['-340/9', 4, '≈ −37.7778'],
  ['1.005', 2, '≈ 1.01'],
  ['2.26796', 4, '≈ 2.2680'],
  ['0.012345', 4, '≈ 0.0123'],
  ['0.0012345', 4, '1.2345 × 10^−3'],
  ['0.000001', 4, '1 × 10^−6'],
  ['1.602176634e-19', 4, '≈ 1.6022 × 10^−19'],
  ['1.602176634e-19', 0, '≈ 1.60 × 10^−19'],
  ['1.609344', 0, '≈ 1.61'],
  ['160.9344', 0, '≈ 161'],
  ['π·10^-20', 2, '≈ 3.14 × 10^−20'],
  ['∛2·10^-20', 2, '≈ 1.26 × 10^−20'],
  ['1152921504606846976', 4, '1152921504606846976'],
  ['1e18', 4, '1 × 10^18'],
  ['10^19/3', 4, '≈ 3.3333 × 10^18'],
  ['2^100', 4, '≈ 1.2677 × 10^30'],
])('%s at %i decimal places is shown as %s', (text, decimals, expectedText) => {
  expect(printAmount(text, decimals)).toBe(expectedText);
});

test('an amount uses the decimal mark of the language', () => {
  expect(printAmount('2.5e-9', 4, ',')).toBe('2,5 × 10^−9');
});
