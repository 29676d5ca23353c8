import { createBox, expandBox, type Box, type Size } from '@/services/drawing/box';
import { getAnchoredBox } from '@/services/drawing/labels/labelAnchors';
import { createLabelPlacer } from '@/services/drawing/labels/labelPlacer';
import {
  limitDecimals,
  MAX_LABEL_DECIMALS,
  type LabelSettings,
} from '@/services/drawing/labels/labelText';
import { clampNumber, getCentroid } from '@/services/drawing/plane';
import type { Shape } from '@/services/drawing/shapes';
import { convertToScreen, fitViewport } from '@/services/drawing/viewport';
import { getAdjacentAnchors, type SketchView } from './markAnchors';
import type { SketchPlan } from './planSketch';
import { placeSketchLabels, typesetAnnotation, type SketchLabel } from './sketchLabels';
import { drawEqualityTicks, drawSketchShapes } from './sketchShapes';

/** The least dp from the edge of the card to a label, and to the figure. */
const LABEL_MARGIN = 6;
const FIGURE_MARGIN = 13;

/** The dp that the margins and the labels around a figure typically add to its size. */
const LABEL_ALLOWANCE = 84;

/** In dp. A flat figure with many labels needs rows for them above and below it. */
const MIN_HEIGHT_PER_LABEL = 27;

/** A wider card may be taller, within these dp. */
const MAX_ASPECT_RATIO = 0.64;
const MAX_HEIGHT_RANGE = { min: 210, max: 300 };

/** Labels take at most this fraction of the card on each side of the figure. */
const MAX_OVERHANG_RATIO = 0.22;

/** The height in dp that suits the figure of `plan` in a card that is `width` dp wide. */
export function getSketchHeight(plan: SketchPlan, width: number): number {
  const { minX, minY, maxX, maxY } = plan.bounds;
  const figureHeight = ((width - LABEL_ALLOWANCE) * (maxY - minY)) / (maxX - minX);
  const maxHeight = clampNumber(
    MAX_ASPECT_RATIO * width,
    MAX_HEIGHT_RANGE.min,
    MAX_HEIGHT_RANGE.max
  );
  const minHeight = MIN_HEIGHT_PER_LABEL * plan.annotations.length;
  return Math.round(clampNumber(figureHeight + LABEL_ALLOWANCE, minHeight, maxHeight));
}

export function layoutSketch(plan: SketchPlan, size: Size, settings: LabelSettings): Shape[] {
  const labelSettings = limitDecimals(settings, MAX_LABEL_DECIMALS);
  const labels = plan.annotations.map((annotation) => typesetAnnotation(annotation, labelSettings));
  const view = frameFigure(plan, labels, size);
  const placer = createLabelPlacer(drawSketchShapes(plan, view.viewport), view.frame);
  placeSketchLabels(placer, labels, view, labelSettings);
  return [...placer.listShapes(), ...drawEqualityTicks(plan.scene, view.viewport)];
}

/** Fits the figure to the card, then shrinks it by the room that its labels need outside it. */
function frameFigure(
  { scene, bounds }: SketchPlan,
  labels: readonly SketchLabel[],
  size: Size
): SketchView {
  const frame = expandBox(createBox(size), -FIGURE_MARGIN);
  const fullView: SketchView = {
    viewport: fitViewport(bounds, frame, 'equal'),
    frame: expandBox(createBox(size), -LABEL_MARGIN),
    interior: getCentroid(scene.faces[0]),
  };
  const [left, top] = convertToScreen([bounds.minX, bounds.maxY], fullView.viewport);
  const [right, bottom] = convertToScreen([bounds.maxX, bounds.minY], fullView.viewport);
  const reservingLabels = labels.filter(({ annotation }) => annotation.reservesSpace);
  const labelBoxes = reservingLabels
    .filter(({ annotation }) => annotation.mark.kind === 'length')
    .map(({ annotation, text }) => {
      const [preferredAnchor] = getAdjacentAnchors(annotation.mark, text, fullView);
      return getAnchoredBox(preferredAnchor, text);
    });
  const getOverhang = (measure: (box: Box) => number, extent: number): number =>
    clampNumber(Math.max(...labelBoxes.map(measure)), 0, MAX_OVERHANG_RATIO * extent);
  const cornerLabelHeights = reservingLabels
    .filter(({ annotation: { mark } }) => mark.kind === 'region' && !mark.labelPoints)
    .map(({ text }) => text.height + LABEL_MARGIN);
  const topOverhang = getOverhang((box) => top - box.minY, size.height);
  const figureFrame = {
    minX: frame.minX + getOverhang((box) => left - box.minX, size.width),
    maxX: frame.maxX - getOverhang((box) => box.maxX - right, size.width),
    minY: frame.minY + Math.max(topOverhang, ...cornerLabelHeights),
    maxY: frame.maxY - getOverhang((box) => box.maxY - bottom, size.height),
  };
  return { ...fullView, viewport: fitViewport(bounds, figureFrame, 'equal') };
}
