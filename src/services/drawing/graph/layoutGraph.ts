import type { GraphObject, GraphSpec } from '@/services/solver/core';
import { isPointInBox, type Box } from '../box';
import { placeLabels, type LabelRequest, type LabelVariant } from '../labelPlacer';
import {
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

const FONT_SIZE = 14.5;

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
  const axes = drawAxes(graph.axes, view, settings);
  const drawings = getVisibleObjects(graph, options.hidesFound ?? false).map((object) => ({
    object,
    drawing: drawObject(object, view),
  }));
  const objectShapes = drawings.flatMap(({ drawing }) => drawing.shapes);
  // Larger dots come last, so that the hollow end of an interval covers a point at that end.
  const dots = objectShapes
    .filter((shape) => shape.kind === 'dot')
    .sort((left, right) => left.radius - right.radius);
  const shapes = [...axes.shapes, ...objectShapes.filter((shape) => shape.kind !== 'dot'), ...dots];
  const objectLabels = LABEL_PRIORITY.flatMap((type) =>
    drawings
      .filter(({ object }) => object.type === type)
      .map(({ object, drawing }) => createLabelRequest(object, drawing, view.frame, settings))
  );
  const requests = [...objectLabels, ...axes.labels];
  return [
    ...axes.grid,
    ...shapes,
    ...placeLabels(requests, view.frame, shapes, options.reservedBoxes),
  ];
}

/** More places for a smaller graph, so that its rounded coordinates stay distinct. */
function getUsefulDecimals({ xDomain, yDomain }: GraphSpec): number {
  const span = Math.min(xDomain[1] - xDomain[0], yDomain[1] - yDomain[0]);
  return MAX_LABEL_DECIMALS + Math.max(0, -Math.floor(Math.log10(span)));
}

function createLabelRequest(
  object: GraphObject,
  { getAnchors }: ObjectDrawing,
  frame: Box,
  settings: LabelSettings
): LabelRequest {
  const fullLabel = getFullLabel(object);
  const wordings = fullLabel === object.name ? [fullLabel] : [fullLabel, object.name];
  const variants = wordings
    .filter((expr) => expr !== undefined)
    .map((expr): LabelVariant => {
      const text = createLabelText(expr, FONT_SIZE, settings);
      return {
        text,
        anchors: getAnchors(text).filter((anchor) => isPointInBox(anchor.point, frame)),
        // The equation of a curve is also in the problem or the answers, so it can be left out.
        allowsLeader: expr === object.name || !isCurve(object),
      };
    });
  return { variants, color: ROLE_STROKES[object.role].color };
}
