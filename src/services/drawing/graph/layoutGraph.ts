import type { Expr } from '@/services/math';
import type { GraphObject, GraphSpec } from '@/services/solver/core';
import { doBoxesOverlap, expandBox, isBoxInBox, isPointInBox, type Box } from '../box';
import { getPreferredBox, placeLabels, type LabelRequest, type LabelVariant } from '../labelPlacer';
import {
  createDecimalForm,
  createLabelText,
  limitDecimals,
  MAX_LABEL_DECIMALS,
  type LabelSettings,
} from '../labelText';
import type { Shape } from '../shapes';
import { drawAxes } from './axes';
import type { GraphView } from './graphView';
import { getFullLabel, getVisibleObjects, isCurve } from './objects';
import { drawObject, type ObjectDrawing } from './objectShapes';
import { ROLE_STROKES } from './roleStyles';

interface GraphOptions extends LabelSettings {
  readonly hidesFound?: boolean;
  /** Areas of the frame that controls cover. */
  readonly reservedBoxes?: readonly Box[];
}

interface DrawnObject {
  readonly object: GraphObject;
  readonly drawing: ObjectDrawing;
}

const FONT_SIZE = 14.5;
const LABEL_MARGIN = 2;
const MAX_CAPTION_LEADER_LENGTH = 52;

/** Labels are placed in this order, so those with the fewest possible positions choose first. */
const LABEL_PRIORITY: readonly GraphObject['type'][] = [
  'angle',
  'point',
  'segment',
  'arrow',
  'interval',
  'line',
  'parabola',
  'circle',
];

export function layoutGraph(graph: GraphSpec, view: GraphView, options: GraphOptions): Shape[] {
  const settings = limitDecimals(options, getUsefulDecimals(graph));
  const axes = drawAxes(graph, view, settings);
  const drawings = getVisibleObjects(graph, options.hidesFound ?? false).map((object) => ({
    object,
    drawing: drawObject(object, graph.axes, view),
  }));
  const objectShapes = drawings.flatMap(({ drawing }) => drawing.shapes);
  // Larger dots come last, so that the hollow end of an interval covers a point at that end.
  const dots = objectShapes
    .filter((shape) => shape.kind === 'dot')
    .sort((left, right) => left.radius - right.radius);
  const shapes = [...axes.shapes, ...objectShapes.filter((shape) => shape.kind !== 'dot'), ...dots];
  const labelFrame = expandBox(view.frame, -LABEL_MARGIN);
  // A tick label that the edge of the frame cuts would read as another number.
  const isUncut = (box: Box): boolean =>
    isBoxInBox(box, labelFrame) || !doBoxesOverlap(box, view.frame);
  const tickLabels = axes.labels
    .filter((request) => isUncut(getPreferredBox(request)))
    .map((request) => ({ ...request, frame: view.canvas }));
  const tickBoxes = tickLabels.map(getPreferredBox);
  const objectLabels = LABEL_PRIORITY.flatMap((type) =>
    drawings
      .filter(({ object }) => object.type === type)
      .map((drawn) => createLabelRequest(drawn, view.frame, tickBoxes, settings))
  );
  const requests = [...objectLabels, ...tickLabels];
  return [...axes.grid, ...placeLabels(requests, labelFrame, shapes, options.reservedBoxes)];
}

/** More places for a smaller graph, so that its rounded coordinates stay distinct. */
function getUsefulDecimals({ xDomain, yDomain }: GraphSpec): number {
  const span = Math.min(xDomain[1] - xDomain[0], yDomain[1] - yDomain[0]);
  return MAX_LABEL_DECIMALS + Math.max(0, -Math.floor(Math.log10(span)));
}

/** Tries the full label, its decimal form and the name, each first where it displaces no tick. */
function createLabelRequest(
  { object, drawing }: DrawnObject,
  frame: Box,
  tickBoxes: readonly Box[],
  settings: LabelSettings
): LabelRequest {
  const createVariants = (expr: Expr | undefined, maxLeaderLength: number): LabelVariant[] => {
    if (expr === undefined) return [];
    const text = createLabelText(expr, FONT_SIZE, settings);
    const anchors = drawing.getAnchors(text).filter(({ point }) => isPointInBox(point, frame));
    return [
      { text, anchors, avoidedBoxes: tickBoxes },
      { text, anchors, maxLeaderLength },
      // The coordinates of a point matter more than an unbroken axis or construction line.
      ...(object.type === 'point'
        ? [{ text, anchors, maxLeaderLength, interruptsLines: true }]
        : []),
    ];
  };
  const fullLabel = object.caption && getFullLabel(object);
  // The equation of a curve is also in the problem or the answers, so it is not worth a leader.
  const captionLeaderLength = isCurve(object) ? 0 : MAX_CAPTION_LEADER_LENGTH;
  return {
    variants: [
      ...createVariants(fullLabel, captionLeaderLength),
      ...createVariants(fullLabel && createDecimalForm(fullLabel), captionLeaderLength),
      ...createVariants(object.name, Infinity),
    ],
    color: ROLE_STROKES[object.role].color,
  };
}
