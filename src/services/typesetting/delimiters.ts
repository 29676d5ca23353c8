import {
  AXIS_HEIGHT,
  centerOnAxis,
  createRule,
  getHeight,
  groupBoxes,
  RULE_THICKNESS,
  UNITS_PER_EM,
  type Box,
  type Extent,
  type PlacedBox,
} from './box';
import { getScaledGlyph, layoutCharacters } from './characters';
import { DELIMITER_GLYPHS } from './glyphs.generated';

/** A delimiter taller than its largest glyph: `pieces` from top to bottom, joined by a stem. */
interface Assembly {
  readonly pieces: string;
  readonly stemX: number;
  readonly stemWidth: number;
}

const ASSEMBLIES: Readonly<Record<string, Assembly>> = {
  '(': { pieces: '⎛⎝', stemX: 291, stemWidth: 126 },
  ')': { pieces: '⎞⎠', stemX: 457, stemWidth: 126 },
  '[': { pieces: '⎡⎣', stemX: 319, stemWidth: 84 },
  ']': { pieces: '⎤⎦', stemX: 263, stemWidth: 84 },
  '{': { pieces: '⎧⎨⎩', stemX: 384, stemWidth: 120 },
  '}': { pieces: '⎫⎬⎭', stemX: 384, stemWidth: 120 },
  '√': { pieces: ' ⎷', stemX: 702, stemWidth: 40 },
};

/** A stem reaches this far into each piece, so that antialiasing leaves no seam. */
const STEM_OVERLAP = 40;

/** A bracket covers this share of its body, and falls short of it by at most MAX_SHORTFALL. */
const MIN_COVERAGE = 0.85;
const MAX_SHORTFALL = 300;

const BAR_MARGIN = 115;

/** The delimiter `character`, centered on the axis and tall enough for `body`. */
export function layoutDelimiter(character: string, body: Extent, scale: number): Box {
  const axisHeight = AXIS_HEIGHT * scale;
  const bodyHeight = 2 * Math.max(body.ascent - axisHeight, body.descent + axisHeight);
  if (character === '|') return centerOnAxis(layoutBar(bodyHeight, scale), scale);
  const minHeight = Math.max(bodyHeight * MIN_COVERAGE, bodyHeight - MAX_SHORTFALL * scale);
  return centerOnAxis(stretchGlyph(character, minHeight, scale), scale);
}

/** The smallest form of a bracket or of the radical sign that is at least `minHeight` tall. */
export function stretchGlyph(character: string, minHeight: number, scale: number): Box {
  const glyph = DELIMITER_GLYPHS[character].find(
    (candidate) => getHeight(candidate) * scale >= minHeight
  );
  if (glyph) return getScaledGlyph(glyph, scale);
  const assembly = ASSEMBLIES[character];
  const box = assemblePieces(assembly, minHeight, scale);
  // The bar of a root starts at the right edge of the sign, so that edge must be the stem.
  if (character === '√') return { ...box, width: (assembly.stemX + assembly.stemWidth) * scale };
  return box;
}

function layoutBar(bodyHeight: number, scale: number): Box {
  const bar = createRule(RULE_THICKNESS, Math.max(bodyHeight, UNITS_PER_EM * scale));
  return groupBoxes([{ box: bar, x: BAR_MARGIN * scale, y: 0 }], BAR_MARGIN * scale);
}

function assemblePieces(assembly: Assembly, minHeight: number, scale: number): Box {
  const pieces = Array.from(assembly.pieces, (piece) => layoutCharacters(piece, 'upright', scale));
  const piecesHeight = pieces.reduce((total, piece) => total + getHeight(piece), 0);
  const stemHeight = Math.max(0, minHeight - piecesHeight) / (pieces.length - 1);
  const stem = createRule(assembly.stemWidth * scale, stemHeight + 2 * STEM_OVERLAP);

  const children: PlacedBox[] = [];
  let top = 0;
  pieces.forEach((piece, index) => {
    if (index > 0) children.push({ box: stem, x: assembly.stemX * scale, y: top + STEM_OVERLAP });
    children.push({ box: piece, x: 0, y: top + piece.ascent });
    top += getHeight(piece) + stemHeight;
  });
  return groupBoxes(children);
}
