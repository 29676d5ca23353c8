import { joinBoxes, UNITS_PER_EM, type Box, type Glyph } from './box';
import { ITALIC_GLYPHS, UPRIGHT_GLYPHS, WORD_ADVANCES } from './glyphs.generated';

/** Lexend has a larger x-height than the TeX font, so words are set smaller to match. */
const WORD_SCALE = 0.84;

/** The advance assumed for a character outside WORD_ADVANCES. */
const DEFAULT_WORD_ADVANCE = 700;

/** The outlines that have been used in scripts, by scale and glyph. */
const scaledOutlines = new Map<number, Map<Glyph, string>>();

/** A character that exists in one slant only, such as Δ or µ, is set in that one. */
export function layoutCharacters(text: string, slant: 'upright' | 'italic', scale: number): Box {
  const preferredGlyphs = slant === 'italic' ? ITALIC_GLYPHS : UPRIGHT_GLYPHS;
  return joinBoxes(
    Array.from(text, (character) => {
      const glyph =
        preferredGlyphs[character] ?? UPRIGHT_GLYPHS[character] ?? ITALIC_GLYPHS[character];
      return glyph ? layoutGlyph(glyph, scale) : layoutWord(character, scale);
    })
  );
}

export function layoutGlyph(glyph: Glyph, scale: number): Box {
  const [width, ascent, descent, italicCorrection, outline] = glyph;
  return {
    width: (width + italicCorrection) * scale,
    ascent: ascent * scale,
    descent: descent * scale,
    italicCorrection: italicCorrection * scale,
    outline: scale === 1 ? outline : getScaledOutline(glyph, scale),
  };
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

/** `scale` has one decimal place, so the products are exact and the relative path does not drift. */
function getScaledOutline(glyph: Glyph, scale: number): string {
  const outlines = scaledOutlines.get(scale) ?? new Map<Glyph, string>();
  let scaled = outlines.get(glyph);
  if (scaled === undefined) {
    const [, , , , outline] = glyph;
    scaled = outline.replace(/\d+/g, (digits) => (Number(digits) * scale).toFixed(1));
    scaledOutlines.set(scale, outlines.set(glyph, scaled));
  }
  return scaled;
}
