import { createBox, expandBox, type Box, type Size } from '@/services/drawing/box';
import { getPreferredBox, placeLabels } from '@/services/drawing/labelPlacer';
import type { LabelSettings } from '@/services/drawing/labelText';
import { clampNumber } from '@/services/drawing/plane';
import type { Shape } from '@/services/drawing/shapes';
import { convertToScreen, fitViewport, type Viewport } from '@/services/drawing/viewport';
import type { SketchPlan } from './planSketch';
import type { Scene } from './scene';
import { getSceneBounds } from './screenGeometry';
import { createLabelRequest, typesetAnnotations, type TypesetAnnotation } from './sketchLabels';
import { drawEqualityTicks, drawSketchShapes } from './sketchShapes';

/** The least dp from the edge of the card to a label, and to the figure. */
const LABEL_MARGIN = 6;
const FIGURE_MARGIN = 12;

/** Labels take at most this fraction of the card on each side of the figure. */
const MAX_OVERHANG_RATIO = 0.22;

export function layoutSketch(plan: SketchPlan, size: Size, settings: LabelSettings): Shape[] {
  const frame = expandBox(createBox(size), -LABEL_MARGIN);
  const annotations = typesetAnnotations(plan.annotations, settings);
  const viewport = fitFigure(plan.scene, annotations, size);
  const shapes = drawSketchShapes(plan, viewport);
  const requests = annotations.map((annotation) =>
    createLabelRequest(annotation, plan.scene, viewport, frame)
  );
  return [...placeLabels(requests, frame, shapes), ...drawEqualityTicks(plan.scene, viewport)];
}

/** Fits the figure to the card, then shrinks it by how far the labels of its lengths stick out. */
function fitFigure(scene: Scene, annotations: readonly TypesetAnnotation[], size: Size): Viewport {
  const bounds = getSceneBounds(
    scene,
    annotations.map(({ mark }) => mark)
  );
  const frame = expandBox(createBox(size), -FIGURE_MARGIN);
  const fullViewport = fitViewport(bounds, frame, 'equal');
  const [left, top] = convertToScreen([bounds.minX, bounds.maxY], fullViewport);
  const [right, bottom] = convertToScreen([bounds.maxX, bounds.minY], fullViewport);
  const labelBoxes = annotations
    .filter(({ mark, reservesSpace }) => reservesSpace && mark.kind === 'length')
    .map((annotation) => createLabelRequest(annotation, scene, fullViewport, frame))
    .map(getPreferredBox);
  const getOverhang = (measure: (box: Box) => number, extent: number): number =>
    clampNumber(Math.max(...labelBoxes.map(measure)), 0, MAX_OVERHANG_RATIO * extent);
  const figureFrame = {
    minX: frame.minX + getOverhang((box) => left - box.minX, size.width),
    maxX: frame.maxX - getOverhang((box) => box.maxX - right, size.width),
    minY: frame.minY + getOverhang((box) => top - box.minY, size.height),
    maxY: frame.maxY - getOverhang((box) => box.maxY - bottom, size.height),
  };
  return fitViewport(bounds, figureFrame, 'equal');
}
