import { createInexactValue, createNegation, createPower, type Expr } from '@/services/math';
import type { GraphAxes } from '@/services/solver/core';
import { expandBox, type Box } from '../box';
import { createLabelText, type LabelSettings, type LabelText } from '../labels/labelText';
import { convertToScreen, getModelBounds, type Viewport } from '../viewport';
import type { GraphView } from './graphView';

interface Tick {
  readonly value: number;
  /** The screen coordinate along its axis. */
  readonly position: number;
  readonly text: LabelText;
}

export interface Ticks {
  readonly xTicks: readonly Tick[];
  readonly yTicks: readonly Tick[];
}

type TickTypesetter = (value: number) => LabelText;

const FONT_SIZE = 12.5;

/** In dp. Rounding the step can shrink the spacing to MIN_SPACING_RATIO of this. */
const TARGET_SPACING = 42;
const MIN_SPACING_RATIO = 0.63;
const MIN_LABEL_GAP = 8;

/** The dp at each end of a number line that are kept free for arrowheads. */
const NUMBER_LINE_MARGIN = 18;

/** A label with more characters than this is written as a · 10ⁿ if that is shorter. */
const MAX_POSITIONAL_LENGTH = 7;

/** A step is the nearest of these times a power of ten, on a logarithmic scale. */
const STEP_FACTORS = [1, 2, 5, 10];

/** Round values across the canvas. `equal` axes have the same step, and a number line no y ticks. */
export function getTicks(
  { viewport, frame, canvas }: GraphView,
  axes: GraphAxes,
  settings: LabelSettings
): Ticks {
  const typesetTick = createTickTypesetter(settings);
  const tickArea = axes === 'numberLine' ? expandBox(canvas, -NUMBER_LINE_MARGIN) : canvas;
  const { minX, maxX, minY, maxY } = getModelBounds(tickArea, viewport);
  const xSpacing = getHorizontalSpacing(frame, viewport, typesetTick);
  const ySpacing = axes === 'equal' ? xSpacing : TARGET_SPACING;
  const xValues = getRoundValues(minX, maxX, xSpacing / viewport.xScale);
  const yValues =
    axes === 'numberLine' ? [] : getRoundValues(minY, maxY, ySpacing / viewport.yScale);
  const createTick = (value: number, axisIndex: 0 | 1): Tick => ({
    value,
    position: convertToScreen([value, value], viewport)[axisIndex],
    text: typesetTick(value),
  });
  return {
    xTicks: xValues.map((value) => createTick(value, 0)),
    yTicks: yValues.map((value) => createTick(value, 1)),
  };
}

/** `value` with all of its digits, whatever the setting for decimal places. */
export function createTickExpr(value: number): Expr {
  if (value < 0) return createNegation(createTickExpr(-value));
  const positional = String(value);
  const scientific = value.toExponential();
  const isPositional =
    positional !== scientific &&
    positional.length <= Math.max(MAX_POSITIONAL_LENGTH, scientific.length);
  if (isPositional) return createDigitsExpr(positional);
  const [significand, exponent] = scientific.split('e');
  const factors = [createDigitsExpr(significand), createPower(10, Number(exponent))];
  return { kind: 'product', factors, hasDots: true };
}

/** Typesets each value once, although both axes and the choice of the spacing ask for it. */
function createTickTypesetter(settings: LabelSettings): TickTypesetter {
  const texts = new Map<number, LabelText>();
  return (value) => {
    const text = texts.get(value) ?? createLabelText(createTickExpr(value), FONT_SIZE, settings);
    texts.set(value, text);
    return text;
  };
}

/** None if the view is zoomed out beyond the range of a double. */
function getRoundValues(min: number, max: number, targetStep: number): number[] {
  if (!Number.isFinite(max - min)) return [];
  const exponent = Math.floor(Math.log10(targetStep));
  const significand = targetStep / 10 ** exponent;
  const factor = STEP_FACTORS.reduce((lower, upper) =>
    significand ** 2 >= lower * upper ? upper : lower
  );
  const step = factor * 10 ** exponent;
  const firstMultiple = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstMultiple + 1;
  // Parsing gives the double nearest to the decimal, which a product such as 3 · 0.1 does not.
  return Array.from({ length }, (_, index) =>
    Number(`${(firstMultiple + index) * factor}e${exponent}`)
  );
}

function createDigitsExpr(digits: string): Expr {
  return { kind: 'number', value: createInexactValue(Number(digits)), literal: digits };
}

/** Wide enough for the longest label, which is among the first two or the last two in view. */
function getHorizontalSpacing(frame: Box, viewport: Viewport, typesetTick: TickTypesetter): number {
  const { minX, maxX } = getModelBounds(frame, viewport);
  const values = getRoundValues(minX, maxX, TARGET_SPACING / viewport.xScale);
  const labelWidths = [...values.slice(0, 2), ...values.slice(-2)].map(
    (value) => typesetTick(value).width
  );
  return Math.max(TARGET_SPACING, (Math.max(...labelWidths) + MIN_LABEL_GAP) / MIN_SPACING_RATIO);
}
