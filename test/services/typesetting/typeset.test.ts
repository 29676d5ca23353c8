import {
  createList,
  createMessage,
  createPhrase,
  createSymbol,
  createTable,
  createValue,
  formula,
  parseFormula,
  substituteSymbols,
} from '@/services/math';
import { paintLabel, typesetFormula, typesetLabel } from '@/services/typesetting';
import { listUnits, UNIT_CATEGORIES } from '@/services/units/unitTable';
import { ENGLISH } from '@test/support/printing';

const typesetSource = (source) => typesetFormula(parseFormula(source), ENGLISH);
const measureWidth = (source) => typesetSource(source).width;
const measureHeight = ({ ascent, descent }) => ascent + descent;

/** The origin of each glyph and rule, in painting order. */
function listOrigins({ path }) {
  return Array.from(path.matchAll(/M(-?\d+) (-?\d+)/g), ([, x, y]) => ({ x: +x, y: +y }));
}

describe('spacing', () => {
  // A digit is 500 wide; =, + and − are 778 wide.
  test.each([
    ['a relation has a thick space on each side', '1 = 2', 500 + 278 + 778 + 278 + 500],
    ['a binary sign has a medium space on each side', '1 - 2', 500 + 222 + 778 + 222 + 500],
    ['a prefix sign has no space', '-2', 778 + 500],
    ['a script has no spaces', '2^(1 + 1)', 500 + 0.7 * (500 + 778 + 500) + 50],
  ])('%s', (_, source, expectedWidth) => {
    expect(measureWidth(source)).toBeCloseTo(expectedWidth);
  });
});

describe('fractions', () => {
  test('a short numerator is centered over the denominator', () => {
    const [numerator, , , middleDigit] = listOrigins(typesetSource('1/100'));
    expect(numerator.x).toBe(middleDigit.x);
  });

  test('fractions side by side share the baselines of their parts', () => {
    const [a, , b, , c, , d] = listOrigins(typesetSource('x/2 + 7/y'));
    expect([a.y, b.y]).toEqual([c.y, d.y]);
  });

  test('a fraction inside a fraction is set smaller', () => {
    expect(measureWidth('(12345/7)/2')).toBeLessThan(measureWidth('12345/7'));
  });
});

describe('scripts', () => {
  test('a superscript stands over a subscript', () => {
    const [, superscript, subscript] = listOrigins(typesetSource('x1^2'));
    expect(superscript.x).toBe(subscript.x);
  });

  test('each nested exponent is higher than its base', () => {
    const heights = listOrigins(typesetSource('2^(3^4)')).map((origin) => Math.abs(origin.y));
    expect(heights).toEqual([0, 363, 617]);
  });

  test('a subscript moves under the overhang of a slanted letter', () => {
    const [, subscript] = listOrigins(typesetSource('V1'));
    expect(subscript.x).toBeLessThan(measureWidth('V'));
  });
});

describe('growing signs', () => {
  const createColumn = (rowCount) => createTable('lines', Array(rowCount).fill([1]));

  test.each([1, 2, 3, 8])('a root encloses a radicand of %i rows', (rowCount) => {
    const radicand = typesetFormula(createColumn(rowCount), ENGLISH);
    const root = typesetFormula(formula`sqrt(${createColumn(rowCount)})`, ENGLISH);
    expect(root.ascent).toBeGreaterThan(radicand.ascent);
    expect(root.descent).toBeGreaterThanOrEqual(radicand.descent);
  });

  test('brackets keep their normal size around a power', () => {
    expect(measureWidth('2 (x^2 + 1)') - measureWidth('x^2 + 1')).toBeCloseTo(500 + 2 * 389);
  });

  test('brackets grow around a fraction', () => {
    expect(measureWidth('2 (1/x + 1)') - measureWidth('1/x + 1')).toBeCloseTo(500 + 2 * 736);
  });

  test('a tall brace is assembled from three pieces and two stems', () => {
    const system = typesetFormula(createList('system', [1, 2, 3, 4]), ENGLISH);
    expect(listOrigins(system)).toHaveLength(3 + 2 + 4);
  });
});

describe('tables', () => {
  test('a determinant is centered on the axis of the equals sign', () => {
    const rows = [
      [1, 2],
      [3, 4],
    ];
    const { ascent, descent } = typesetFormula(createTable('determinant', rows), ENGLISH);
    expect((ascent - descent) / 2).toBe(250);
  });

  test('a ladder aligns the last digits of its dividends', () => {
    const ladder = typesetFormula(createTable('ladder', [[10, 2], [5, 5], [1]]), ENGLISH);
    const [, zero, , five, , one] = listOrigins(ladder);
    expect([five.x, one.x]).toEqual([zero.x, zero.x]);
  });
});

describe('characters', () => {
  const letters = 'abcdefghijklmnopqrstuvwxyzαβγδεζηθικλμνξοπρςστυφχψω';

  test('every letter that the reader accepts has an outline', () => {
    const missingLetters = Array.from(`${letters}${letters.toUpperCase()}µϑϕ`).filter(
      (letter) => typesetFormula(createSymbol(letter), ENGLISH).path === ''
    );
    expect(missingLetters).toEqual([]);
  });

  test('every unit symbol is set in the TeX font', () => {
    const fallbackCharacters = UNIT_CATEGORIES.flatMap(listUnits).flatMap(({ symbol }) => {
      const measure = { kind: 'measure', operand: formula`1`, unit: { symbol, power: 3 } };
      return typesetFormula(measure, ENGLISH).words.map((word) => word.text);
    });
    expect(fallbackCharacters).toEqual([]);
  });

  test('a vector arrow adds height above its letters', () => {
    expect(measureHeight(typesetSource('vec(AB)'))).toBeGreaterThan(
      measureHeight(typesetSource('AB'))
    );
  });

  test('words stay text, with their accents', () => {
    const options = { ...ENGLISH, translate: () => 'brak rozwiązań' };
    const { words } = typesetFormula(createPhrase([createMessage('math.or')]), options);
    expect(words.map((word) => word.text)).toEqual(['brak', 'rozwiązań']);
  });
});

describe('tint', () => {
  const substituted = substituteSymbols(formula`2 + r`, { r: createValue(35) });

  test('only the value that was put in is tinted', () => {
    const { tintedPath } = typesetFormula(substituted, ENGLISH);
    expect(listOrigins({ path: tintedPath }).map((origin) => origin.x)).toEqual([1722, 2222]);
  });

  test('a label has its tinted glyphs in the one path', () => {
    expect(
      listOrigins({ path: paintLabel(typesetLabel(substituted, ENGLISH), 0, 0) })
    ).toHaveLength(4);
  });
});
