import { ticks } from 'd3-array';
import { createInexactValue, createNegation, createPower, type Expr } from '@/services/math';
import { createLabelText, type LabelSettings } from '../labelText';
import type { LabelText } from '../shapes';
import { convertToScreen, getModelBounds } from '../viewport';
import type { GraphView } from './graphView';

export interface Tick {
  readonly value: number;
  /** The screen coordinate along its axis. */
  readonly position: number;
}

const FONT_SIZE = 12.5;

/** In dp. d3 rounds the step, which can shrink the spacing to MIN_SPACING_RATIO of this. */
const TARGET_SPACING = 42;
const MIN_SPACING_RATIO = 0.63;
const MIN_LABEL_GAP = 8;

/** A label with more characters than this is written as a · 10ⁿ if that is shorter. */
const MAX_POSITIONAL_LENGTH = 7;

/** Round values across the canvas. With `hasSquareGrid`, both axes have the same spacing. */
export function getTicks(
  view: GraphView,
  hasSquareGrid: boolean,
  settings: LabelSettings
): { xTicks: Tick[]; yTicks: Tick[] } {
  const { viewport, canvas } = view;
  const bounds = getModelBounds(canvas, viewport);
  const xSpacing = getHorizontalSpacing(view, settings);
  const ySpacing = hasSquareGrid ? xSpacing : TARGET_SPACING;
  const xValues = getRoundValues(bounds.minX, bounds.maxX, (canvas.maxX - canvas.minX) / xSpacing);
  const yValues = getRoundValues(bounds.minY, bounds.maxY, (canvas.maxY - canvas.minY) / ySpacing);
  return {
    xTicks: xValues.map((value) => ({ value, position: convertToScreen([value, 0], viewport)[0] })),
    yTicks: yValues.map((value) => ({ value, position: convertToScreen([0, value], viewport)[1] })),
  };
}

export function typesetTick(value: number, settings: LabelSettings): LabelText {
  return createLabelText(createTickExpr(value), FONT_SIZE, settings);
}

/** `value` with all of its digits, whatever the setting for decimal places. */
export function createTickExpr(value: number): Expr {
  if (value < 0) return createNegation(createTickExpr(-value));
  // Far from 1, the multiples of a power of ten that d3 computes are off in their last digit.
  const rounded = Number(value.toPrecision(15));
  const positional = String(rounded);
  const scientific = rounded.toExponential();
  const isPositional =
    positional !== scientific &&
    positional.length <= Math.max(MAX_POSITIONAL_LENGTH, scientific.length);
  if (isPositional) return createLiteral(positional);
  const [significand, exponent] = scientific.split('e');
  const factors = [createLiteral(significand), createPower(10, Number(exponent))];
  return { kind: 'product', factors, hasDots: true };
}

/** None if the view is zoomed out beyond the range of a double. */
function getRoundValues(min: number, max: number, count: number): number[] {
  return Number.isFinite(max - min) ? ticks(min, max, count) : [];
}

function createLiteral(digits: string): Expr {
  return { kind: 'number', value: createInexactValue(Number(digits)), literal: digits };
}

/** Wide enough for the longest label, which is among the first two or the last two in view. */
function getHorizontalSpacing({ viewport, frame }: GraphView, settings: LabelSettings): number {
  const { minX, maxX } = getModelBounds(frame, viewport);
  const values = getRoundValues(minX, maxX, (frame.maxX - frame.minX) / TARGET_SPACING);
  const labelWidths = [...values.slice(0, 2), ...values.slice(-2)].map(
    (value) => typesetTick(value, settings).width
  );
  return Math.max(TARGET_SPACING, (Math.max(...labelWidths) + MIN_LABEL_GAP) / MIN_SPACING_RATIO);
}
