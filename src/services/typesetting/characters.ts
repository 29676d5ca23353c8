import { joinBoxes, UNITS_PER_EM, type Box, type Glyph } from './box';
import { ITALIC_GLYPHS, UPRIGHT_GLYPHS, WORD_ADVANCES } from './glyphs.generated';

/** Lexend has a larger x-height than the TeX font, so words are set smaller to match. */
const WORD_SCALE = 0.84;

/** The advance assumed for a character outside WORD_ADVANCES. */
const DEFAULT_WORD_ADVANCE = 700;

/** These Greek capitals have the shape of the Latin capital at the same index. */
const GREEK_LOOKALIKES = 'ΑΒΕΖΗΙΚΜΝΟΡΤΧ';
const LATIN_LOOKALIKES = 'ABEZHIKMNOPTX';

/** The glyphs that have been used in scripts, by scale and full-size glyph. */
const scaledGlyphs = new Map<number, Map<Glyph, Glyph>>();

type Slant = 'upright' | 'italic';

export function layoutCharacters(text: string, slant: Slant, scale: number): Box {
  if (text.length === 1) return layoutCharacter(text, slant, scale);
  const boxes: Box[] = [];
  for (const character of text) boxes.push(layoutCharacter(character, slant, scale));
  return joinBoxes(boxes);
}

export function getScaledGlyph(glyph: Glyph, scale: number): Glyph {
  if (scale === 1) return glyph;
  const glyphs = scaledGlyphs.get(scale) ?? new Map<Glyph, Glyph>();
  let scaled = glyphs.get(glyph);
  if (scaled === undefined) {
    scaled = scaleGlyph(glyph, scale);
    scaledGlyphs.set(scale, glyphs.set(glyph, scaled));
  }
  return scaled;
}

export function layoutWord(text: string, scale: number): Box {
  let advance = 0;
  for (const character of text) advance += WORD_ADVANCES[character] ?? DEFAULT_WORD_ADVANCE;
  return {
    width: advance * WORD_SCALE * scale,
    ascent: 750 * scale,
    descent: 250 * scale,
    word: { text, fontSize: UNITS_PER_EM * WORD_SCALE * scale },
  };
}

/** A character that exists in one slant only, such as Δ or π, is set in that one. */
function layoutCharacter(character: string, slant: Slant, scale: number): Box {
  const preferredGlyphs = slant === 'italic' ? ITALIC_GLYPHS : UPRIGHT_GLYPHS;
  const glyph = preferredGlyphs[character] ?? findSubstituteGlyph(character);
  return glyph ? getScaledGlyph(glyph, scale) : layoutWord(character, scale);
}

function findSubstituteGlyph(character: string): Glyph | undefined {
  // NFKC maps the micro sign and variants such as ϑ to their Greek letter.
  return (
    UPRIGHT_GLYPHS[LATIN_LOOKALIKES[GREEK_LOOKALIKES.indexOf(character)] ?? character] ??
    ITALIC_GLYPHS[character.normalize('NFKC')]
  );
}

/** `scale` has one decimal place, so the products are exact and the relative path does not drift. */
function scaleGlyph(glyph: Glyph, scale: number): Glyph {
  const tenths = Math.round(scale * 10);
  return {
    width: glyph.width * scale,
    ascent: glyph.ascent * scale,
    descent: glyph.descent * scale,
    italicCorrection: glyph.italicCorrection * scale,
    outline: glyph.outline.replace(/\d+/g, (digits) => String((Number(digits) * tenths) / 10)),
  };
}
