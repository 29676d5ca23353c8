import { createSymbol, type Expr } from '@/services/math';
import type { GraphSpec } from '@/services/solver/core';
import { isPointInBox } from '../box';
import type { LabelAnchor } from '../labels/labelAnchors';
import type { LabelPlacer } from '../labels/labelPlacer';
import { createLabelText, type LabelSettings } from '../labels/labelText';
import { movePoint, ORIGIN, reverseVector, type Point } from '../plane';
import { convertToScreen } from '../viewport';
import type { GraphView } from './graphView';

/** The positive end of an axis, in screen coordinates. */
interface AxisEnd {
  /** Where the axis leaves the frame. */
  readonly tip: Point;
  readonly direction: Point;
  /** The direction from the axis in which its letter preferably stands. */
  readonly side: Point;
}

const FONT_SIZE = 16;

/** In dp back from the tip, in order of preference. */
const TIP_DISTANCES = [10, 18, 28, 40, 54];

/** The dp from the axis that clear an arrowhead. */
const AXIS_OFFSET = 1.5;

/** Names each axis that is in view, on the side that the numbers of a plane leave free. */
export function placeAxisLetters(
  placer: LabelPlacer,
  graph: GraphSpec,
  { viewport, frame }: GraphView,
  settings: LabelSettings
): void {
  const [originX, originY] = convertToScreen(ORIGIN, viewport);
  const ends: AxisEnd[] = [
    { tip: [frame.maxX, originY], direction: [1, 0], side: [0, -1] },
    { tip: [originX, frame.minY], direction: [0, -1], side: [1, 0] },
  ];
  getAxisSymbols(graph).forEach((symbol, index) => {
    if (!isPointInBox(ends[index].tip, frame)) return;
    placer.placeLabel({
      text: createLabelText(symbol, FONT_SIZE, settings),
      style: { color: 'text' },
      anchors: generateLetterAnchors(ends[index]),
    });
  });
}

/** The vertical axis has no letter on a number line, or if the horizontal one has taken y. */
function getAxisSymbols({ axes, axisSymbols }: GraphSpec): Expr[] {
  const [horizontal, vertical] = axisSymbols ?? [createSymbol('x')];
  if (vertical) return [horizontal, vertical];
  const isYTaken = horizontal.kind === 'symbol' && horizontal.name.toLowerCase() === 'y';
  return axes === 'numberLine' || isYTaken ? [horizontal] : [horizontal, createSymbol('y')];
}

function* generateLetterAnchors({ tip, direction, side }: AxisEnd): Generator<LabelAnchor> {
  for (const distance of TIP_DISTANCES) {
    const axisPoint = movePoint(tip, direction, -distance);
    for (const normal of [side, reverseVector(side)]) {
      yield { point: movePoint(axisPoint, normal, AXIS_OFFSET), direction: normal };
    }
  }
}
