import fc from 'fast-check';
import {
  createList,
  createMessage,
  createPhrase,
  createValue,
  formula,
  parseFormula,
} from '@/services/math';
import { typesetFormula, UNITS_PER_EM } from '@/services/typesetting';
import {
  DELIMITER_GLYPHS,
  ITALIC_GLYPHS,
  UPRIGHT_GLYPHS,
} from '@/services/typesetting/glyphs.generated';
import { ENGLISH } from '@test/support/printing';

const CHARACTERS_BY_OUTLINE = new Map(
  [
    ...Object.entries(UPRIGHT_GLYPHS),
    ...Object.entries(ITALIC_GLYPHS),
    ...Object.entries(DELIMITER_GLYPHS).map(([character, sizes]) => [character, sizes[0]]),
  ].map(([character, glyph]) => [glyph.outline, character])
);

/** Reads the glyphs of full size back from the path of `expr`, wrapped at `emCount`. */
function readGlyphs(expr, emCount, align = 'left') {
  const { path } = typesetFormula(expr, ENGLISH, emCount * UNITS_PER_EM, align);
  return Array.from(path.matchAll(/M(-?\d+) (-?\d+)([^M]+)/g), ([, x, y, outline]) => ({
    character: CHARACTERS_BY_OUTLINE.get(outline),
    x: +x,
    y: +y,
  })).filter((glyph) => glyph.character !== undefined);
}

/** The characters on each baseline. */
function readLines(expr, emCount) {
  const lines = new Map();
  for (const { character, y } of readGlyphs(expr, emCount)) {
    lines.set(y, (lines.get(y) ?? '') + character);
  }
  return [...lines.values()];
}

const createLiteral = (literal) => ({ kind: 'number', value: createValue(1), literal });

test.each([
  ['stays on one line where it fits', 'y = 1 + 2 = 3', 10, ['y=1+2=3']],
  ['breaks at a relation before a sum', 'y = 11 + 22 = 30 + 3', 8, ['y=11+22', '=30+3']],
  ['fills a line with whole sides', 'y = 11 + 22 = 3 + 3 = 6', 7, ['y=11+22', '=3+3=6']],
  ['keeps its last two sides together', 'y = 1 + 2 = 3 = 3', 7, ['y=1+2', '=3=3']],
  ['breaks a long side at + and −', 'y = 111 + 222 - 333 + 444', 7.5, ['y=111+222', '−333+444']],
  ['breaks a long product at a dot', 'n = 1111 * 2222 * 3333', 7, ['n=1111·2222', '·3333']],
  ['adds a dot where brackets part', '(x + 1111) (x + 2222)', 7, ['(x+1111)', '·(x+2222)']],
  ['keeps a bracket whole', '1111 + 2 (x + 3333)', 8, ['1111', '+2(x+3333)']],
  ['breaks inside a bracket that is too long', '2 (1111 + 2222 + x)', 7, ['2(1111+2222', '+x)']],
])('a formula %s', (_, source, emCount, expectedLines) => {
  expect(readLines(parseFormula(source), emCount)).toEqual(expectedLines);
});

test('continuation lines start under the first equals sign', () => {
  const glyphs = readGlyphs(formula`y = 111 + 222 = 300 + 33 = 330 + 3`, 7);
  const positions = glyphs.filter((glyph) => glyph.character === '=').map((glyph) => glyph.x);
  expect(positions).toEqual([positions[0], positions[0], positions[0]]);
});

test('a list of equations breaks between them', () => {
  const statement = createList('plain', ['a = 3', 'b = 4', 'c = 5'].map(parseFormula));
  expect(readLines(statement, 8)).toEqual(['a=3,b=4,', 'c=5']);
});

test('alternatives break at the word between them', () => {
  const phrase = createPhrase([formula`x = 111`, createMessage('math.or'), formula`x = 222`]);
  expect(readLines(phrase, 7)).toEqual(['x=111', 'x=222']);
});

test('a long vector breaks after a separator', () => {
  const vector = createList('vector', ['11 + 22', '33 + 44', '55 + 66'].map(parseFormula));
  expect(readLines(formula`u = ${vector}`, 11)).toEqual(['u=(11+22,33+44,', '55+66)']);
});

test('an integer of 120 digits wraps between groups of three', () => {
  const lines = readLines(createLiteral('123456789012'.repeat(10)), 14);
  expect(lines).toEqual(Array(5).fill('123456789012'.repeat(2)));
});

test('the rows of a system wrap beside the brace', () => {
  const system = createList('system', [formula`111 x + 222 y - 333 = 444 x + 555`, formula`y = 1`]);
  expect(typesetFormula(system, ENGLISH, 10000).width).toBeLessThanOrEqual(10000);
});

test('a centered formula centers each line', () => {
  const glyphs = readGlyphs(createList('plain', [11111111, 2222]), 5, 'center');
  expect(glyphs.find((glyph) => glyph.character === '2').x).toBe((8 * 500 + 278 - 4 * 500) / 2);
});

test.each([
  ['radicand wraps under its root', 'sqrt(1111 + 2222 + 3333 + 4444)', []],
  ['numerator wraps over its bar', '(1111 + 2222 + 3333 + 4444)/x', ['x']],
])('a very long %s', (_, source, linesBelow) => {
  expect(readLines(parseFormula(source), 11)).toEqual(['1111+2222', '+3333+4444', ...linesBelow]);
});

test('a fraction that cannot break keeps its width', () => {
  const fraction = formula`111122223333/x`;
  expect(typesetFormula(fraction, ENGLISH, 4000)).toEqual(typesetFormula(fraction, ENGLISH));
});

describe('any chain of sums', () => {
  const sums = fc.array(fc.nat(9999), { minLength: 1 }).map((terms) => terms.join(' + '));
  const chains = fc.array(sums, { minLength: 1 }).map((sides) => parseFormula(sides.join(' = ')));
  const emCounts = fc.integer({ min: 4, max: 30 });

  test('fits the width', () => {
    fc.assert(
      fc.property(chains, emCounts, (chain, emCount) => {
        const maxWidth = emCount * UNITS_PER_EM;
        expect(typesetFormula(chain, ENGLISH, maxWidth).width).toBeLessThanOrEqual(maxWidth);
      })
    );
  });

  test('keeps every character in order', () => {
    fc.assert(
      fc.property(chains, emCounts, (chain, emCount) => {
        expect([readLines(chain, emCount).join('')]).toEqual(readLines(chain, Infinity));
      })
    );
  });
});
