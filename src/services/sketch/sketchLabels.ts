import type { LabelPlacer, LabelRequest, LabelStyle } from '@/services/drawing/labels/labelPlacer';
import {
  createDecimalForm,
  createLabelText,
  type LabelSettings,
  type LabelText,
} from '@/services/drawing/labels/labelText';
import type { Expr } from '@/services/math';
import {
  generateMarginAnchors,
  generateOuterAnchors,
  getAdjacentAnchors,
  type SketchView,
} from './markAnchors';
import type { Annotation, Emphasis } from './planSketch';
import type { Mark } from './scene';

/** An annotation with its full label typeset. */
export interface SketchLabel {
  readonly annotation: Annotation;
  readonly text: LabelText;
}

const FONT_SIZE = 15;
const MIN_FONT_SIZE = 13;

/** A lone letter is set larger, because it would be easy to miss. */
const SYMBOL_FONT_SIZE = 18;

const LABEL_STYLES: Readonly<Record<Emphasis, LabelStyle>> = {
  plain: { color: 'text' },
  given: { color: 'primary' },
  active: { color: 'onPrimary', badgeColor: 'primary' },
};

export function typesetAnnotation(annotation: Annotation, settings: LabelSettings): SketchLabel {
  return { annotation, text: typesetSketchText(annotation.label, settings) };
}

/** A value with no room near its mark leaves its symbol there, and moves to the card's margin. */
export function placeSketchLabels(
  placer: LabelPlacer,
  labels: readonly SketchLabel[],
  view: SketchView,
  settings: LabelSettings
): void {
  const displacedLabels: SketchLabel[] = [];
  for (const label of labels) {
    const { mark, emphasis, parts } = label.annotation;
    const placeAtMark = (texts: Iterable<LabelText>): boolean =>
      placeFirst(placer, generateMarkRequests(mark, texts, LABEL_STYLES[emphasis], view));
    if (placeAtMark(generateWordings(label, settings)) || parts === undefined) continue;
    if (mark.kind !== 'region') placeAtMark([typesetSketchText(parts.symbol, settings)]);
    displacedLabels.push(label);
  }
  for (const label of displacedLabels)
    placeFirst(placer, generateMarginRequests(label, view, settings));
}

function placeFirst(placer: LabelPlacer, requests: Iterable<LabelRequest>): boolean {
  for (const request of requests) {
    if (placer.placeLabel(request)) return true;
  }
  return false;
}

/** Any of `texts` beside the mark is best, then one farther off, and last one with a leader. */
function* generateMarkRequests(
  mark: Mark,
  texts: Iterable<LabelText>,
  style: LabelStyle,
  view: SketchView
): Generator<LabelRequest> {
  const interrupts = 'minorLines';
  const triedTexts: LabelText[] = [];
  for (const text of texts) {
    yield { text, style, interrupts, anchors: getAdjacentAnchors(mark, text, view) };
    triedTexts.push(text);
  }
  for (const text of triedTexts) {
    yield { text, style, interrupts, anchors: generateOuterAnchors(mark, text, view) };
  }
  if (mark.kind === 'region') return;
  for (const text of triedTexts) {
    const [target] = getAdjacentAnchors(mark, text, view);
    yield { text, style, interrupts, anchors: [target], maxLeaderLength: Infinity };
  }
}

/** In a full card, small text or a gap in the figure is better than a missing value. */
function* generateMarginRequests(
  { annotation, text }: SketchLabel,
  { frame }: SketchView,
  settings: LabelSettings
): Generator<LabelRequest> {
  const { label, emphasis } = annotation;
  const style = LABEL_STYLES[emphasis];
  yield { text, style, interrupts: 'minorLines', anchors: generateMarginAnchors(text, frame) };
  const smallText = createLabelText(createDecimalForm(label) ?? label, MIN_FONT_SIZE, {
    ...settings,
    fontScale: 1,
  });
  for (const interrupts of ['minorLines', 'allLines'] as const) {
    yield { text: smallText, style, interrupts, anchors: generateMarginAnchors(smallText, frame) };
  }
}

/** The full label, then a narrower one that still gives the value, if there is one. */
function* generateWordings(
  { annotation, text }: SketchLabel,
  settings: LabelSettings
): Generator<LabelText> {
  yield text;
  const compactLabel = createCompactLabel(annotation);
  if (compactLabel) yield typesetSketchText(compactLabel, settings);
}

/** Such as r ≈ 4.24, or an angle without its symbol. */
function createCompactLabel({ mark, label, parts }: Annotation): Expr | undefined {
  const value = parts?.value;
  // A rounded angle keeps its symbol, because the ≈ goes with it.
  const isExactAngle =
    mark.kind === 'angle' && value?.kind === 'number' && value.value.exact !== null;
  return isExactAngle ? value : createDecimalForm(label);
}

function typesetSketchText(expr: Expr, settings: LabelSettings): LabelText {
  return createLabelText(expr, expr.kind === 'symbol' ? SYMBOL_FONT_SIZE : FONT_SIZE, settings);
}
