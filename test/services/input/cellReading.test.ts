import { findAmbiguity, readCellText } from '@/services/input/cellReading';
import { DOT_DEGREES, DOT_RADIANS } from '@test/support/forms';
import { printExpr } from '@test/support/printing';

describe('readCellText', () => {
  it.each([
    ['12', 'number'],
    ['−2,5', 'number'],
    ['30°', 'angle'],
  ])('has no preview for the plain "%s"', (text, syntax) => {
    expect(readCellText(text, syntax, DOT_DEGREES)).toEqual({ preview: null, issue: null });
  });

  it.each([
    ['3sqrt2', 'number', DOT_DEGREES, '3√2'],
    ['48 180', 'number', DOT_DEGREES, '48180'],
    ['1/2x=3', 'equation', DOT_DEGREES, '(1/2)x = 3'],
    ['π/3', 'angle', DOT_RADIANS, 'π/3 = 60°'],
    ['π/3', 'angle', DOT_DEGREES, '(π/3)° ≈ 1.0472°'],
  ])('previews the text "%s" of a %s', (text, syntax, conventions, expected) => {
    expect(printExpr(readCellText(text, syntax, conventions).preview)).toBe(expected);
  });
});

describe('findAmbiguity', () => {
  it('offers both meanings inside an unfinished equation', () => {
    const texts = findAmbiguity('2x+3,000=', '.').interpretations.map(({ text }) => text);
    expect(texts).toEqual(['2x+3000=', '2x+3=']);
  });

  it.each(['3.000', '0,125', '3,0005', '1,2,3', ''])('finds none in "%s"', (text) => {
    expect(findAmbiguity(text, '.')).toBeNull();
  });
});

test('an improper fraction that may be a group of thousands offers both readings', () => {
  const { interpretations } = findAmbiguity('2*12 500/125', '.');
  expect(interpretations.map(({ text }) => text)).toEqual(['2*12500/125', '2*(12+500/125)']);
});
