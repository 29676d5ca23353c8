import type { Box, Size } from '@/services/drawing/box';
import {
  createAnchorsAlong,
  createAnchorsAround,
  createAnchorsInsideAngle,
  createAnchorsOutsideAngle,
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
import type { Expr } from '@/services/math';
import type { Annotation, Emphasis } from './planSketch';
import type { Mark, Scene } from './scene';
import { convertLineToScreen, getScreenAngle } from './screenGeometry';

export interface TypesetAnnotation extends Annotation {
  readonly text: LabelText;
  readonly compactText?: LabelText;
  readonly minimalText?: LabelText;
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
  const typesetExpr = (expr: Expr): LabelText =>
    createLabelText(expr, expr.kind === 'symbol' ? SYMBOL_FONT_SIZE : FONT_SIZE, labelSettings);
  return annotations.map((annotation) => ({
    ...annotation,
    text: typesetExpr(annotation.label),
    compactText: annotation.compactLabel && typesetExpr(annotation.compactLabel),
    minimalText: annotation.minimalLabel && typesetExpr(annotation.minimalLabel),
  }));
}

/** A value beside its mark is best, then one farther off, and last the symbol alone. */
export function createLabelRequest(
  { mark, emphasis, text: fullText, compactText, minimalText }: TypesetAnnotation,
  scene: Scene,
  viewport: Viewport,
  frame: Box
): LabelRequest {
  const interior = convertToScreen(getCentroid(scene.faces[0]), viewport);
  const createVariants = (texts: readonly (LabelText | undefined)[]): LabelVariant[] => {
    const adjacent = texts
      .filter((text) => text !== undefined)
      .map((text) => ({ text, anchors: getAdjacentAnchors(mark, text, viewport, interior) }));
    const maxLeaderLength = mark.kind === 'region' ? 0 : Infinity;
    return [
      ...adjacent.flatMap((variant) => [variant, { ...variant, interruptsLines: true }]),
      ...adjacent.map(({ text }) => ({
        text,
        anchors: getOuterAnchors(mark, text, viewport, frame),
        interruptsLines: true,
      })),
      ...adjacent.map(({ text, anchors }) => ({
        text,
        anchors: anchors.slice(0, 1),
        maxLeaderLength,
        interruptsLines: true,
      })),
    ];
  };
  const variants = [...createVariants([fullText, compactText]), ...createVariants([minimalText])];
  return { variants, ...LABEL_COLORS[emphasis] };
}

function getAdjacentAnchors(
  mark: Mark,
  size: Size,
  viewport: Viewport,
  interior: Point
): LabelAnchor[] {
  switch (mark.kind) {
    case 'length': {
      const fractions = LABEL_POSITION_OFFSETS.map(
        (offset) => (mark.labelPosition ?? 0.5) + offset
      );
      return createAnchorsAlong(convertLineToScreen(mark.line, viewport), fractions, interior);
    }
    case 'angle': {
      const angle = getScreenAngle(mark, viewport);
      return mark.isLabeledOutside
        ? createAnchorsOutsideAngle(angle)
        : createAnchorsInsideAngle(angle, size);
    }
    case 'region':
      return convertLineToScreen(mark.labelPoints ?? [], viewport).map(createCenteredAnchor);
  }
}

function getOuterAnchors(mark: Mark, size: Size, viewport: Viewport, frame: Box): LabelAnchor[] {
  switch (mark.kind) {
    case 'length': {
      if (!mark.allowsLabelAtEnd) return [];
      const [from, to] = convertLineToScreen(mark.line, viewport);
      return [{ point: to, direction: getDirection(from, to) }, ...createAnchorsAround(to, 0)];
    }
    case 'angle':
      return createAnchorsOutsideAngle(getScreenAngle(mark, viewport));
    case 'region':
      return createCornerAnchors(size, frame);
  }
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
