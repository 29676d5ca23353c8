import fc from 'fast-check';
import { convertInputToText, convertTextToInput } from '@/services/input/cellConversion';
import { findAmbiguity, readCellText } from '@/services/input/cellReading';
import { areValuesEqual } from '@/services/math';
import { readNumber } from '@/services/math/reader/readText';
import { COMMA_DEGREES, COMMA_RADIANS, DOT_DEGREES, DOT_RADIANS } from '@test/support/forms';

function restoreText(text, syntax, typedUnder, restoredUnder) {
  return convertInputToText(convertTextToInput(text, syntax, typedUnder), syntax, restoredUnder);
}

describe('convertTextToInput', () => {
  it.each([
    ['3', 3],
    [' −2,5 ', -2.5],
    ['1 250,5', 1250.5],
    ['1,234.5', 1234.5],
    ['37.70', '37.70'],
    ['3√2', '3√2'],
    ['2·10^−3', '2*10^-3'],
    ['1 1/2', '1 1/2'],
    ['12345678901234567890', '12345678901234567890'],
    ['Infinity', 'Infinity'],
  ])('stores the number "%s" as %p', (text, expected) => {
    expect(convertTextToInput(text, 'number', DOT_DEGREES)).toBe(expected);
  });

  it('reads "3,125" as a decimal where the comma is the decimal mark', () => {
    expect(convertTextToInput('3,125', 'number', COMMA_DEGREES)).toBe(3.125);
  });

  it('keeps an equation as text', () => {
    expect(convertTextToInput('0,5x − 1 = 2', 'equation', COMMA_DEGREES)).toBe('0.5x - 1 = 2');
  });

  it.each([
    ['π/3', 60],
    ['2pi/3', 120],
    ['−π/4', -45],
    ['π/8', 22.5],
    ['0', 0],
    ['1', '180/π'],
    ['30°', 30],
    ['∛2', '(∛2)*180/π'],
    ['', ''],
  ])('stores the angle "%s" under radians as %p degrees', (text, expected) => {
    expect(convertTextToInput(text, 'angle', DOT_RADIANS)).toBe(expected);
  });

  it('drops the degree sign under degrees', () => {
    expect(convertTextToInput('30 °', 'angle', DOT_DEGREES)).toBe(30);
  });

  it('truncates an overlong text to one that is still refused', () => {
    const stored = convertTextToInput('1+'.repeat(50_000), 'number', DOT_DEGREES);
    expect(stored).toHaveLength(501);
    expect(readCellText(stored, 'number', DOT_DEGREES).issue.message.key).toBe('reader.tooLong');
  });
});

describe('convertInputToText', () => {
  it.each([
    [-2.5, '−2,5'],
    ['1.5*10^3', '1,5·10^3'],
    ['2**3', '2^3'],
  ])('shows %p as "%s" where the comma is the decimal mark', (input, expected) => {
    expect(convertInputToText(input, 'number', COMMA_DEGREES)).toBe(expected);
  });

  it.each([
    [30, 'π/6'],
    ['30°', 'π/6'],
    [37, '37π/180'],
    ['180/π', '1'],
    [37.123, '37.123°'],
  ])('shows %p degrees as "%s" under radians', (input, expected) => {
    expect(convertInputToText(input, 'angle', DOT_RADIANS)).toBe(expected);
  });
});

describe('storing and restoring', () => {
  it.each(['π/7', '1.2', '0.5236', '1.0471975', '1/3', '√2', '∛2', 'π/', '(1'])(
    'gives back "%s" radians as typed',
    (text) => expect(restoreText(text, 'angle', DOT_RADIANS, DOT_RADIANS)).toBe(text)
  );

  it.each(['3/', '√(2,5', '−', '1,2,3', '3.000'])('gives back the unreadable "%s"', (text) => {
    expect(restoreText(text, 'number', COMMA_DEGREES, COMMA_DEGREES)).toBe(text);
  });

  it.each([
    ['3,000', DOT_DEGREES, COMMA_DEGREES],
    ['3.000', COMMA_DEGREES, DOT_DEGREES],
  ])('keeps "%s" ambiguous after the language changes', (text, before, after) => {
    const restored = restoreText(text, 'number', before, after);
    expect(findAmbiguity(restored, after.decimalMark)).not.toBeNull();
  });

  it('keeps the value of any number or angle under any change of settings', () => {
    const conventions = fc.constantFrom(DOT_DEGREES, DOT_RADIANS, COMMA_DEGREES, COMMA_RADIANS);
    const texts = fc
      .tuple(
        fc.integer({ min: -999_999, max: 999_999 }),
        fc.constantFrom('', 'π', '/7', '√3', '+π')
      )
      .map(([thousandths, suffix]) => `${thousandths / 1000}${suffix}`);
    const syntaxes = fc.constantFrom('number', 'angle');
    fc.assert(
      fc.property(texts, syntaxes, conventions, conventions, (text, syntax, before, after) => {
        const stored = convertTextToInput(text.replace('.', before.decimalMark), syntax, before);
        const storedAgain = convertTextToInput(
          convertInputToText(stored, syntax, after),
          syntax,
          after
        );
        return areValuesEqual(readNumber(`${stored}`).value, readNumber(`${storedAgain}`).value);
      })
    );
  });
});
