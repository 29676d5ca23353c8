/** Writes the typesetter's outlines and metrics. Run it with `npm run generate:glyphs`. */
import { readFileSync, writeFileSync } from 'node:fs';
import { largeop } from '@mathjax/mathjax-tex-font/cjs/svg/largeop.js';
import { normal } from '@mathjax/mathjax-tex-font/cjs/svg/normal.js';
import { size3 } from '@mathjax/mathjax-tex-font/cjs/svg/size3.js';
import { size4 } from '@mathjax/mathjax-tex-font/cjs/svg/size4.js';
import { smallop } from '@mathjax/mathjax-tex-font/cjs/svg/smallop.js';
import svgpath from 'svgpath';
import type { Glyph } from '@/services/typesetting/box';
import { readAdvanceWidths } from './glyphs/advanceWidths';
import { simplifyPath } from './paths/simplifyPath';

/** Lengths are in em. `p` is a path in thousandths of an em, y up, without its leading M. */
type SourceGlyph = [height: number, depth: number, width: number, data: { p: string; ic?: number }];
type SourceFont = Record<number, SourceGlyph | undefined>;
type GlyphEntry = [character: string, glyph: Glyph];

interface Placement {
  scale?: number;
  x?: number;
  rise?: number;
}

const OUTPUT_PATH = 'src/services/typesetting/glyphs.generated.ts';
const LEXEND_PATH = 'node_modules/@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf';

const LATIN = listCharacters('A', 'Z') + listCharacters('a', 'z');
const GREEK_CAPITALS = 'ΓΔΘΛΞΠΣΥΦΨΩ';

/** Those of unit symbols, and those that stand in for a Greek capital. */
const UPRIGHT_LATIN = `ABCEFGHIJKLMNOPRSTUVWXZ${listCharacters('a', 'z')}`;
const UPRIGHT_CHARACTERS = `${UPRIGHT_LATIN}${GREEK_CAPITALS}0123456789.,;:/+−±×=<>≤≥≠≈∈∉∥⊥⇒∪∞ℝ∅…∠`;
const ITALIC_CHARACTERS = LATIN + listCharacters('α', 'ω');
const WORD_CHARACTERS = `${listCharacters('!', '~')}${listCharacters('À', 'ÿ')}ĄąĆćĘęŁłŃńŒœŚśŹźŻż¡¿«»„“”’–−°…\u00a0`;

/** Unicode's mathematical italic alphabets. Their h is the Planck constant. */
const MATH_ITALICS = Array.from(`${listCharacters('𝐴', '𝑧')}ℎ${listCharacters('𝛼', '𝜔')}`);

/** In thousandths of an em: under half a pixel for a formula beside 32 dp text at 3× density. */
const OUTLINE_TOLERANCE = 4;

const SUPERSCRIPT: Placement = { scale: 0.7, rise: 363 };

function listCharacters(first: string, last: string): string {
  const start = getCodePoint(first);
  const length = getCodePoint(last) - start + 1;
  return String.fromCodePoint(...Array.from({ length }, (_, index) => start + index));
}

function getCodePoint(character: string): number {
  return character.codePointAt(0) ?? 0;
}

function convertGlyph(
  font: SourceFont,
  character: string,
  { scale = 1, x = 0, rise = 0 }: Placement = {}
): Glyph {
  const source = font[getCodePoint(character)];
  if (!source) throw new Error(`Font has no glyph: character=${character}`);
  const [height, depth, width, { p, ic = 0 }] = source;
  const convertLength = (length: number): number => Math.round(1000 * scale * length);
  const path = svgpath(`M${p}Z`).scale(scale, -scale).translate(x, -rise);
  return {
    width: convertLength(width) + convertLength(ic),
    ascent: convertLength(height) + rise,
    descent: convertLength(depth) - rise,
    italicCorrection: convertLength(ic),
    outline: path.toString(),
  };
}

function convertItalic(character: string): Glyph {
  const letter = character.normalize('NFKC');
  const italic = MATH_ITALICS.find((candidate) => candidate.normalize('NFKC') === letter);
  if (!italic) throw new Error(`Letter has no italic form: character=${character}`);
  return convertGlyph(normal, italic);
}

function addAccent(letter: string, accent: string, placement: Placement): Glyph {
  const glyph = convertGlyph(normal, letter);
  const { ascent, outline } = convertGlyph(normal, accent, placement);
  return { ...glyph, ascent, outline: glyph.outline + outline };
}

/** Makes each outline short and relative as it is written. */
function replaceOutline(key: string, value: unknown): unknown {
  return key === 'outline' ? simplifyPath(String(value), OUTLINE_TOLERANCE) : value;
}

function convertCharacters(characters: string, convert: (text: string) => Glyph): GlyphEntry[] {
  return Array.from(characters, (character) => [character, convert(character)]);
}

function printTable(name: string, valueType: string, entries: [string, unknown][]): string {
  const rows = entries.map(
    ([key, value]) => `  ${JSON.stringify(key)}: ${JSON.stringify(value, replaceOutline)},`
  );
  return [
    '// prettier-ignore',
    `export const ${name}: Readonly<Record<string, ${valueType}>> = {`,
    ...rows,
    '};\n',
  ].join('\n');
}

const uprightGlyphs: GlyphEntry[] = [
  ...convertCharacters(UPRIGHT_CHARACTERS, (character) => convertGlyph(normal, character)),
  ...convertCharacters('⎛⎝⎞⎠⎡⎣⎤⎦⎧⎨⎩⎫⎬⎭⎷', (character) => convertGlyph(size4, character)),
  ['·', convertGlyph(normal, '⋅')],
  ['→', convertGlyph(normal, '\u20d7')],
  ['°', convertGlyph(normal, '∘', SUPERSCRIPT)],
  ['′', convertGlyph(normal, '′', SUPERSCRIPT)],
  ['²', convertGlyph(normal, '2', SUPERSCRIPT)],
  ['³', convertGlyph(normal, '3', SUPERSCRIPT)],
  ['Å', addAccent('A', '˚', { x: 125, rise: 180 })],
  ['é', addAccent('e', 'ˊ', { x: -28 })],
  [' ', { width: 250, ascent: 0, descent: 0, italicCorrection: 0, outline: '' }],
];

const delimiterGlyphs = Array.from('()[]{}√', (character): [string, Glyph[]] => [
  character,
  [normal, smallop, largeop, size3, size4].map((font) => convertGlyph(font, character)),
]);

const wordAdvances = readAdvanceWidths(readFileSync(LEXEND_PATH), WORD_CHARACTERS);

const HEADER = `// Generated by dev/generateGlyphs.ts. Do not edit.
// The outlines are a rescaled subset of the MathJax TeX font (@mathjax/mathjax-tex-font),
// copyright The MathJax Consortium, under the Apache License 2.0.
// The advance widths are those of Lexend Regular, under the SIL Open Font License 1.1.
import type { Glyph } from './box';
`;

writeFileSync(
  OUTPUT_PATH,
  [
    HEADER,
    printTable('UPRIGHT_GLYPHS', 'Glyph | undefined', uprightGlyphs),
    printTable(
      'ITALIC_GLYPHS',
      'Glyph | undefined',
      convertCharacters(ITALIC_CHARACTERS, convertItalic)
    ),
    printTable('DELIMITER_GLYPHS', 'readonly Glyph[]', delimiterGlyphs),
    printTable('WORD_ADVANCES', 'number | undefined', Object.entries(wordAdvances)),
  ].join('\n')
);
