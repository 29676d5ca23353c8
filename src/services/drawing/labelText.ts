import { createInexactValue, getRational, mapChildren, type Expr } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { typesetLabel, UNITS_PER_EM, type TypesetLabel } from '@/services/typesetting';
import type { LabelText } from './shapes';

/** The language, the decimal places and the system font size that labels follow. */
export interface LabelSettings {
  readonly printOptions: PrintOptions;
  readonly fontScale: number;
}

/** A label gives an idea of a size. The answers give it to the places that the user chose. */
export const MAX_LABEL_DECIMALS = 2;

/** Larger labels would leave no room for the figure. Their values are also in the answers. */
const MAX_FONT_SCALE = 1.3;

/** An exact form is replaced by a decimal one that covers less than this fraction of its area. */
const DECIMAL_AREA_RATIO = 0.55;

/** In square font units. A smaller label always keeps its exact form. */
const COMPACT_AREA = 6 * UNITS_PER_EM ** 2;

export function limitDecimals(settings: LabelSettings, maxDecimals: number): LabelSettings {
  const decimals = Math.min(settings.printOptions.decimals, maxDecimals);
  return { ...settings, printOptions: { ...settings.printOptions, decimals } };
}

/** `fontSize` is in dp at the default system font size. */
export function createLabelText(expr: Expr, fontSize: number, settings: LabelSettings): LabelText {
  const { path, width, ascent, descent } = typesetCompactly(expr, settings.printOptions);
  const pathScale = (fontSize * Math.min(settings.fontScale, MAX_FONT_SCALE)) / UNITS_PER_EM;
  return {
    path,
    pathScale,
    width: width * pathScale,
    height: (ascent + descent) * pathScale,
    ascent: ascent * pathScale,
  };
}

function typesetCompactly(expr: Expr, options: PrintOptions): TypesetLabel {
  const exact = typesetLabel(expr, options);
  if (getArea(exact) <= COMPACT_AREA) return exact;
  const decimal = typesetLabel(dropIrrationalForms(expr), options);
  return getArea(decimal) < DECIMAL_AREA_RATIO * getArea(exact) ? decimal : exact;
}

function getArea({ width, ascent, descent }: TypesetLabel): number {
  return width * (ascent + descent);
}

function dropIrrationalForms(expr: Expr): Expr {
  if (expr.kind !== 'number') return mapChildren(expr, dropIrrationalForms);
  return getRational(expr.value) ? expr : { ...expr, value: createInexactValue(expr.value.double) };
}
