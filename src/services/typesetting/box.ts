/** Every length in the typesetter is in these font units. The y axis points down. */
export const UNITS_PER_EM = 1000;

/** The height above the baseline of a minus sign and a fraction bar. */
export const AXIS_HEIGHT = 250;

/** TeX has 40, which is under one pixel on a screen of low density. */
export const RULE_THICKNESS = 50;

export interface Extent {
  readonly width: number;
  readonly ascent: number;
  readonly descent: number;
}

/** A rectangle whose origin is the left end of its baseline. */
export interface Box extends Extent {
  /** The part of `width` by which a slanted letter overhangs. A subscript moves under it. */
  readonly italicCorrection?: number;
  /** A relative SVG path that starts at the origin. */
  readonly outline?: string;
  /** Text in the interface font. */
  readonly word?: { readonly text: string; readonly fontSize: number };
  readonly children?: readonly PlacedBox[];
  /** Applies to all descendants. */
  readonly isTinted?: boolean;
}

export interface Glyph extends Box {
  readonly italicCorrection: number;
  readonly outline: string;
}

/** `x` and `y` lead from the parent's origin to the origin of `box`. */
export interface PlacedBox {
  readonly box: Box;
  readonly x: number;
  readonly y: number;
}

export function getHeight({ ascent, descent }: Extent): number {
  return ascent + descent;
}

/** The smallest box around `children` and the origin, with `trailingSpace` at its right. */
export function groupBoxes(children: readonly PlacedBox[], trailingSpace: number = 0): Box {
  let width = 0;
  let ascent = 0;
  let descent = 0;
  for (let index = 0; index < children.length; index += 1) {
    const { box, x, y } = children[index];
    if (x + box.width > width) width = x + box.width;
    if (box.ascent - y > ascent) ascent = box.ascent - y;
    if (box.descent + y > descent) descent = box.descent + y;
  }
  return { width: width + trailingSpace, ascent, descent, children };
}

/** Places `boxes` side by side on one baseline. */
export function joinBoxes(boxes: readonly Box[]): Box {
  if (boxes.length === 1) return boxes[0];
  const children: PlacedBox[] = [];
  let x = 0;
  for (const box of boxes) {
    children.push({ box, x, y: 0 });
    x += box.width;
  }
  return groupBoxes(children);
}

const MIN_BASELINE_DISTANCE = 1450;
const MIN_LINE_GAP = 550;

/** Places `lines` under each other. The result has the baseline of the first. */
export function stackBoxes(lines: readonly Box[]): Box {
  if (lines.length === 1) return lines[0];
  const children: PlacedBox[] = [];
  let y = 0;
  lines.forEach((box, index) => {
    if (index > 0) {
      y += Math.max(MIN_BASELINE_DISTANCE, lines[index - 1].descent + MIN_LINE_GAP + box.ascent);
    }
    children.push({ box, x: 0, y });
  });
  return groupBoxes(children);
}

export function centerOnAxis(box: Box, scale: number): Box {
  return groupBoxes([{ box, x: 0, y: (box.ascent - box.descent) / 2 - AXIS_HEIGHT * scale }]);
}

export function tintBox(box: Box): Box {
  const { width, ascent, descent, italicCorrection } = box;
  const children = [{ box, x: 0, y: 0 }];
  return { width, ascent, descent, italicCorrection, children, isTinted: true };
}

/** A filled rectangle on the baseline. It winds like the glyphs, so that overlaps stay filled. */
export function createRule(width: number, height: number): Glyph {
  const dx = Math.round(width);
  const outline = `h${dx}v${-Math.round(height)}h${-dx}z`;
  return { width, ascent: height, descent: 0, italicCorrection: 0, outline };
}
