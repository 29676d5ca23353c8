/** Every length in the typesetter is in these font units. The y axis points down. */
export const UNITS_PER_EM = 1000;

/** The height above the baseline of a minus sign and a fraction bar. */
export const AXIS_HEIGHT = 250;

/** TeX has 40, which is under one pixel on a screen of low density. */
export const RULE_THICKNESS = 50;

/** `outline` is a relative SVG path that starts at the glyph's origin. */
export type Glyph = readonly [
  width: number,
  ascent: number,
  descent: number,
  italicCorrection: number,
  outline: string,
];

export interface Extent {
  readonly width: number;
  readonly ascent: number;
  readonly descent: number;
}

/** A rectangle whose origin is the left end of its baseline. */
export interface Box extends Extent {
  /** The part of `width` by which a slanted letter overhangs. A subscript moves under it. */
  readonly italicCorrection?: number;
  readonly outline?: string;
  /** Text in the interface font. */
  readonly word?: { readonly text: string; readonly fontSize: number };
  readonly children?: readonly PlacedBox[];
  /** Applies to the children too. */
  readonly isTinted?: boolean;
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
  for (const { box, x, y } of children) {
    width = Math.max(width, x + box.width);
    ascent = Math.max(ascent, box.ascent - y);
    descent = Math.max(descent, box.descent + y);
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

/** A filled rectangle on the baseline. It winds like the glyphs, so that overlaps stay filled. */
export function createRule(width: number, height: number): Box {
  const [dx, dy] = [Math.round(width), Math.round(height)];
  return { width, ascent: height, descent: 0, outline: `h${dx}v${-dy}h${-dx}z` };
}
