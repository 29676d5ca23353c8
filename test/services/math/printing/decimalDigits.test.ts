import { roundMagnitude } from '@/services/math/printing/decimalDigits';
import { readNumber } from '@/services/math/reader/readText';

const roundText = (text, decimals) => roundMagnitude(readNumber(text).value, decimals).digits;

test.each([
  ['1.005', 2, '1.01'],
  ['-1.005', 2, '1.01'],
  ['1.005∛2/∛2', 2, '1.01'],
  ['π√(1.005/π)^2', 2, '1.01'],
  ['∛2^3/16', 2, '0.13'],
  ['1.005+√2/10^30', 2, '1.01'],
])('rounds the half or more in %s to %d places up to %s', (text, decimals, expected) => {
  expect(roundText(text, decimals)).toBe(expected);
});

test.each([
  ['14.28191076384996∛2/∛2', 10, '14.2819107638'],
  ['1.00499999999999999999', 2, '1.00'],
  ['1.005-√2/10^30', 2, '1.00'],
  ['2.5-π/10^20', 0, '2'],
  ['(1.005-√2/10^30)/10^8', 2, '1.00'],
  ['(1.005-√2/10^30)*10^20', 2, '1.00'],
])('rounds just under a half in %s to %d places down to %s', (text, decimals, expected) => {
  expect(roundText(text, decimals)).toBe(expected);
});

test.each([
  ['∛2*10^12-1259921049894', { digits: '0.873', exponent: 0 }],
  ['(10^9+∛2)^2-10^18', { digits: '2.5198', exponent: 9 }],
])('gives only the correct digits of %s', (text, expected) => {
  expect(roundMagnitude(readNumber(text).value, 4)).toMatchObject(expected);
});
