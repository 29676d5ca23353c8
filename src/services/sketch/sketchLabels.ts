import type { Box, Size } from '@/services/drawing/box';
import {
  createAnchorsAlong,
  createAngleAnchors,
  createCenteredAnchor,
  type LabelAnchor,
} from '@/services/drawing/labelAnchors';
import type { LabelRequest, LabelVariant } from '@/services/drawing/labelPlacer';
import {
  createLabelText,
  limitDecimals,
  MAX_LABEL_DECIMALS,
  type LabelSettings,
} from '@/services/drawing/labelText';
import { getCentroid, getDirection, type Point } from '@/services/drawing/plane';
import type { LabelText } from '@/services/drawing/shapes';
import { convertToScreen, type Viewport } from '@/services/drawing/viewport';
import type { Annotation, Emphasis } from './planSketch';
import type { Mark, Scene } from './scene';
import { convertLineToScreen, getScreenAngle } from './screenGeometry';

export interface TypesetAnnotation extends Annotation {
  /** The label, then its short form if it has one. */
  readonly texts: readonly LabelText[];
}

const FONT_SIZE = 15;

/** A lone letter is set larger, because it would be easy to miss. */
const SYMBOL_FONT_SIZE = 18;

/** From the preferred position of a label, as fractions of its line. */
const LABEL_POSITION_OFFSETS = [0, -0.06, 0.06, -0.12, 0.12, -0.18, 0.18, -0.24, 0.24];

const CORNER_INSET = 5;

const LABEL_COLORS: Readonly<Record<Emphasis, Pick<LabelRequest, 'color' | 'badgeColor'>>> = {
  plain: { color: 'text' },
  given: { color: 'primary' },
  active: { color: 'onPrimary', badgeColor: 'primary' },
};

export function typesetAnnotations(
  annotations: readonly Annotation[],
  settings: LabelSettings
): TypesetAnnotation[] {
  const labelSettings = limitDecimals(settings, MAX_LABEL_DECIMALS);
  return annotations.map((annotation) => {
    const { label, shortLabel } = annotation;
    const fontSize = label.kind === 'symbol' ? SYMBOL_FONT_SIZE : FONT_SIZE;
    const wordings = shortLabel ? [label, shortLabel] : [label];
    const texts = wordings.map((expr) => createLabelText(expr, fontSize, labelSettings));
    return { ...annotation, texts };
  });
}

export function createLabelRequest(
  { mark, texts, emphasis }: TypesetAnnotation,
  scene: Scene,
  viewport: Viewport,
  frame: Box
): LabelRequest {
  const interior = convertToScreen(getCentroid(scene.faces[0]), viewport);
  const variants = texts.flatMap((text): LabelVariant[] => {
    const anchors = getMarkAnchors(mark, text, viewport, interior);
    const lastResort =
      mark.kind === 'region'
        ? { text, anchors: createCornerAnchors(text, frame) }
        : { text, anchors: anchors.slice(0, 1), maxLeaderLength: Infinity };
    return [
      { text, anchors },
      { text, anchors, interruptsLines: true },
      { text, anchors: getEndAnchors(mark, viewport), interruptsLines: true },
      lastResort,
    ];
  });
  return { variants, ...LABEL_COLORS[emphasis] };
}

function getMarkAnchors(
  mark: Mark,
  size: Size,
  viewport: Viewport,
  interior: Point
): LabelAnchor[] {
  switch (mark.kind) {
    case 'length':
      return createAnchorsAlong(
        convertLineToScreen(mark.line, viewport),
        LABEL_POSITION_OFFSETS.map((offset) => (mark.labelPosition ?? 0.5) + offset),
        interior
      );
    case 'angle':
      return createAngleAnchors(getScreenAngle(mark, viewport), size);
    case 'region':
      return convertLineToScreen(mark.labelPoints ?? [], viewport).map(createCenteredAnchor);
  }
}

function getEndAnchors(mark: Mark, viewport: Viewport): LabelAnchor[] {
  if (mark.kind !== 'length' || !mark.allowsLabelAtEnd) return [];
  const [from, to] = convertLineToScreen(mark.line, viewport);
  return [{ point: to, direction: getDirection(from, to) }];
}

/** Rows down from the top left corner of `frame`, then down from the top right one. */
function createCornerAnchors({ width, height }: Size, frame: Box): LabelAnchor[] {
  const xInset = CORNER_INSET + width / 2;
  const rowHeight = height + 2 * CORNER_INSET;
  const rowCount = Math.floor((frame.maxY - frame.minY) / rowHeight);
  return [frame.minX + xInset, frame.maxX - xInset].flatMap((x) =>
    Array.from({ length: rowCount }, (_, row) =>
      createCenteredAnchor([x, frame.minY + (row + 0.5) * rowHeight])
    )
  );
}
