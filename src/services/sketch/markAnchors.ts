import {
  generateAnchorsInsideAngle,
  generateAnchorsOutsideAngle,
} from '@/services/drawing/labels/angleAnchors';
import { getBoxCenter, type Box, type Size } from '@/services/drawing/box';
import {
  createCenteredAnchor,
  generateAnchorsAlong,
  generateAnchorsAround,
  type LabelAnchor,
} from '@/services/drawing/labels/labelAnchors';
import { getUnitVector, type Point } from '@/services/drawing/plane';
import { convertLineToScreen, convertToScreen, type Viewport } from '@/services/drawing/viewport';
import { getScreenAngle } from './angleMarkers';
import type { Mark } from './scene';

export interface SketchView {
  readonly viewport: Viewport;
  /** The area for labels, in screen coordinates. */
  readonly frame: Box;
  /** A point inside the figure, in model coordinates. Labels prefer to face away from it. */
  readonly interior: Point;
}

/** From the preferred position of a label, as fractions of its line. */
const LABEL_POSITION_OFFSETS = [0, -0.06, 0.06, -0.12, 0.12, -0.18, 0.18, -0.24, 0.24];

const CORNER_INSET = 5;
const MARGIN_STEP = 11;

/** Where a label of `size` stands directly beside `mark`. */
export function getAdjacentAnchors(
  mark: Mark,
  size: Size,
  { viewport, interior }: SketchView
): Iterable<LabelAnchor> {
  switch (mark.kind) {
    case 'length':
      return generateAnchorsAlong(
        convertLineToScreen(mark.line, viewport),
        LABEL_POSITION_OFFSETS.map((offset) => (mark.labelPosition ?? 0.5) + offset),
        convertToScreen(interior, viewport)
      );
    case 'angle': {
      const angle = getScreenAngle(mark, viewport);
      return mark.isLabeledOutside
        ? generateAnchorsOutsideAngle(angle)
        : generateAnchorsInsideAngle(angle, size);
    }
    case 'region':
      return convertLineToScreen(mark.labelPoints ?? [], viewport).map(createCenteredAnchor);
  }
}

/** Where a label of `size` stands farther from `mark`, and still needs no leader. */
export function* generateOuterAnchors(
  mark: Mark,
  size: Size,
  { viewport, frame }: SketchView
): Generator<LabelAnchor> {
  if (mark.kind === 'region') {
    yield* generateMarginAnchors(size, frame);
  } else if (mark.kind === 'angle') {
    yield* generateAnchorsOutsideAngle(getScreenAngle(mark, viewport));
  } else if (mark.allowsLabelAtEnd) {
    const [from, to] = convertLineToScreen(mark.line, viewport);
    yield { point: to, direction: getUnitVector(from, to) };
    yield* generateAnchorsAround(to, [0]);
  }
}

/** Down the left side of `frame` from its top corner, then down the right side and the middle. */
export function* generateMarginAnchors(
  { width, height }: Size,
  frame: Box
): Generator<LabelAnchor> {
  const xInset = CORNER_INSET + width / 2;
  for (const x of [frame.minX + xInset, frame.maxX - xInset, getBoxCenter(frame)[0]]) {
    for (let top = frame.minY + CORNER_INSET; top + height <= frame.maxY; top += MARGIN_STEP) {
      yield createCenteredAnchor([x, top + height / 2]);
    }
  }
}
