import { createBox, expandBox, type Box, type Size } from '@/services/drawing/box';
import { getPreferredBox, placeLabels } from '@/services/drawing/labelPlacer';
import type { LabelSettings } from '@/services/drawing/labelText';
import { clampNumber } from '@/services/drawing/plane';
import type { Shape } from '@/services/drawing/shapes';
import { convertToScreen, fitViewport, type Viewport } from '@/services/drawing/viewport';
import type { SketchPlan } from './planSketch';
import { getSceneBounds } from './screenGeometry';
import { createLabelRequest, typesetAnnotations, type TypesetAnnotation } from './sketchLabels';
import { drawEqualityTicks, drawSketchShapes } from './sketchShapes';

/** The least dp from the edge of the card to a label, and to the figure. */
const LABEL_MARGIN = 6;
const FIGURE_MARGIN = 13;

/** The dp that the margins and the labels around a figure typically add to its size. */
const LABEL_ALLOWANCE = 84;

/** A wider card may be taller, within these dp. */
const MAX_ASPECT_RATIO = 0.64;
const MAX_HEIGHT_RANGE = { min: 210, max: 300 };

/** Labels take at most this fraction of the card on each side of the figure. */
const MAX_OVERHANG_RATIO = 0.22;

/** The height in dp that suits the figure of `plan` in a card that is `width` dp wide. */
export function getSketchHeight(plan: SketchPlan, width: number): number {
  const { minX, minY, maxX, maxY } = getFigureBounds(plan);
  const figureHeight = ((width - LABEL_ALLOWANCE) * (maxY - minY)) / (maxX - minX);
  const maxHeight = clampNumber(
    MAX_ASPECT_RATIO * width,
    MAX_HEIGHT_RANGE.min,
    MAX_HEIGHT_RANGE.max
  );
  return Math.round(Math.min(figureHeight + LABEL_ALLOWANCE, maxHeight));
}

export function layoutSketch(plan: SketchPlan, size: Size, settings: LabelSettings): Shape[] {
  const frame = expandBox(createBox(size), -LABEL_MARGIN);
  const annotations = typesetAnnotations(plan.annotations, settings);
  const viewport = fitFigure(plan, annotations, size);
  const shapes = drawSketchShapes(plan, viewport);
  const requests = annotations.map((annotation) =>
    createLabelRequest(annotation, plan.scene, viewport, frame)
  );
  return [...placeLabels(requests, frame, shapes), ...drawEqualityTicks(plan.scene, viewport)];
}

function getFigureBounds({ scene, annotations }: SketchPlan): Box {
  const marks = annotations.map(({ mark }) => mark);
  return getSceneBounds(scene, marks);
}

/** Fits the figure to the card, then shrinks it by the room that its labels need outside it. */
function fitFigure(
  plan: SketchPlan,
  annotations: readonly TypesetAnnotation[],
  size: Size
): Viewport {
  const bounds = getFigureBounds(plan);
  const frame = expandBox(createBox(size), -FIGURE_MARGIN);
  const fullViewport = fitViewport(bounds, frame, 'equal');
  const [left, top] = convertToScreen([bounds.minX, bounds.maxY], fullViewport);
  const [right, bottom] = convertToScreen([bounds.maxX, bounds.minY], fullViewport);
  const labelBoxes = annotations
    .filter(({ mark, reservesSpace }) => reservesSpace && mark.kind === 'length')
    .map((annotation) => createLabelRequest(annotation, plan.scene, fullViewport, frame))
    .map(getPreferredBox);
  const getOverhang = (measure: (box: Box) => number, extent: number): number =>
    clampNumber(Math.max(...labelBoxes.map(measure)), 0, MAX_OVERHANG_RATIO * extent);
  const cornerLabelHeights = annotations
    .filter(
      ({ mark, reservesSpace }) => reservesSpace && mark.kind === 'region' && !mark.labelPoints
    )
    .map(({ text }) => text.height + LABEL_MARGIN);
  const topOverhang = getOverhang((box) => top - box.minY, size.height);
  const figureFrame = {
    minX: frame.minX + getOverhang((box) => left - box.minX, size.width),
    maxX: frame.maxX - getOverhang((box) => box.maxX - right, size.width),
    minY: frame.minY + Math.max(topOverhang, ...cornerLabelHeights),
    maxY: frame.maxY - getOverhang((box) => box.maxY - bottom, size.height),
  };
  return fitViewport(bounds, figureFrame, 'equal');
}
