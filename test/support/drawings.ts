import { createBox, doBoxesOverlap, isBoxInBox } from '@/services/drawing/box';
import { doesLineCrossBox } from '@/services/drawing/clipping';
import { paintLabel, typesetLabel } from '@/services/typesetting';
import { ENGLISH } from './printing';

export const LABEL_SETTINGS = { printOptions: ENGLISH, fontScale: 1 };

export function filterShapes(shapes, kind) {
  return shapes.filter((shape) => shape.kind === kind);
}

/** The glyph path of each label, which identifies its text. */
export function listLabelPaths(shapes) {
  return filterShapes(shapes, 'label').map(({ text }) => paintLabel(text.formula, 0, 0));
}

export function paintExpr(expr) {
  return paintLabel(typesetLabel(expr, ENGLISH), 0, 0);
}

/** Every point of the strokes, fills and dots among `shapes`. */
export function getShapePoints(shapes) {
  return shapes.flatMap((shape) =>
    shape.kind === 'dot' ? [shape.center] : (shape.lines ?? shape.polygons ?? []).flat()
  );
}

/** A sentence for each label that leaves a card of `size`, overlaps another or lies on a line. */
export function findLabelDefects(shapes, size) {
  const boxes = filterShapes(shapes, 'label').map((label) => label.box);
  // Labels may cover the grid of a graph.
  const lines = filterShapes(shapes, 'stroke')
    .filter(({ color }) => color !== 'divider')
    .flatMap(({ lines }) => lines);
  return boxes.flatMap((box, index) =>
    [
      !isBoxInBox(box, createBox(size)) && `label ${index} leaves the card`,
      boxes.slice(0, index).some((other) => doBoxesOverlap(box, other)) &&
        `label ${index} overlaps another`,
      lines.some((line) => doesLineCrossBox(line, box)) && `label ${index} lies on a line`,
    ].filter(Boolean)
  );
}
