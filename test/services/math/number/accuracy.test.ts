import { countCorrectPlaces, hasEnoughCorrectDigits } from '@/services/math';
import { readNumber } from '@/services/math/reader/readText';

const readValue = (text) => readNumber(text).value;

test.each([
  ['∛2-1.25992', 1.0498948731647672e-6],
  ['1/(∛2-1.25992)', 952476.3150672736],
  ['√(∛2-1.25992104)', 9.94729770579287e-5],
  ['(10^6+∛2)^2-10^12', 2519843.687190798],
  ['(∛2)^3000', 2 ** 1000],
  ['∛(2*10^300)', 1.259921049894873e100],
])('the correct places of %s agree with %d', (text, expected) => {
  const value = readValue(text);
  expect(value.double).toBeCloseTo(expected, countCorrectPlaces(value));
});

test('a subtraction recovers what a sum has rounded away', () => {
  expect(readValue('(10^15+∛2)-10^15').double).toBeCloseTo(Math.cbrt(2), 14);
});

test.each([
  ['∛2*10^300', true],
  ['∛2*10^-300', true],
  ['∛2*10^6-1259921', true],
  ['∛2*10^12-1259921049894', false],
])('whether %s has enough correct digits is %s', (text, expected) => {
  expect(hasEnoughCorrectDigits(readValue(text))).toBe(expected);
});
