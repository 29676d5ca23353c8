import { createInexactValue, getRational, mapChildren, type Expr } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { typesetLabel, UNITS_PER_EM, type TypesetLabel } from '@/services/typesetting';
import type { Size } from '../box';

/** The language, the decimal places and the system font size that labels follow. */
export interface LabelSettings {
  readonly printOptions: PrintOptions;
  readonly fontScale: number;
}

/** A typeset formula, with its size in dp. */
export interface LabelText extends Size {
  readonly formula: TypesetLabel;
  /** In dp for each font unit. */
  readonly scale: number;
}

/** A label gives an idea of a size. The answers give it to the places that the user chose. */
export const MAX_LABEL_DECIMALS = 2;

/** Larger labels would leave no room for the figure. Their values are also in the answers. */
const MAX_FONT_SCALE = 1.3;

export function limitDecimals(settings: LabelSettings, maxDecimals: number): LabelSettings {
  const decimals = Math.min(settings.printOptions.decimals, maxDecimals);
  return { ...settings, printOptions: { ...settings.printOptions, decimals } };
}

/** `fontSize` is in dp at the default system font size. */
export function createLabelText(expr: Expr, fontSize: number, settings: LabelSettings): LabelText {
  const formula = typesetLabel(expr, settings.printOptions);
  const scale = (fontSize * Math.min(settings.fontScale, MAX_FONT_SCALE)) / UNITS_PER_EM;
  const height = (formula.ascent + formula.descent) * scale;
  return { formula, scale, width: formula.width * scale, height };
}

/** `expr` with decimals in place of its irrational numbers, or undefined if it has none. */
export function createDecimalForm(expr: Expr): Expr | undefined {
  let hasChanged = false;
  function convertNode(node: Expr): Expr {
    if (node.kind !== 'number') return mapChildren(node, convertNode);
    if (node.value.exact === null || getRational(node.value) !== null) return node;
    hasChanged = true;
    return { ...node, value: createInexactValue(node.value.double) };
  }
  const decimalForm = convertNode(expr);
  return hasChanged ? decimalForm : undefined;
}
