import type { Expr } from '@/services/math';
import { convertToNotation } from '@/services/math/printing/convertToNotation';
import type { PrintOptions } from '@/services/math/printing/notation';
import { speakNotation } from '@/services/math/printing/speech';
import type { Box } from './box';
import { layoutBox, layoutParagraph, type Alignment } from './layout';
import { paintBox, type TypesetFormula } from './painting';
import { createStyle } from './style';

/** A displayed formula, wrapped at `maxWidth` font units. Only what cannot break is wider. */
export function typesetFormula(
  expr: Expr,
  options: PrintOptions,
  maxWidth: number = Infinity,
  align: Alignment = 'left'
): TypesetFormula & { readonly speech: string } {
  const notation = convertToNotation(expr, options);
  const box = layoutParagraph(notation, createStyle('display', maxWidth), align);
  return Object.assign(paintBox(box), { speech: speakNotation(notation, options) });
}

/** One line with small fractions, for a drawing. `expr` must contain no words. */
export function typesetLabel(expr: Expr, options: PrintOptions): Box {
  return layoutBox(convertToNotation(expr, options), createStyle('text'));
}

/** The SVG path of `label`, with the left end of its baseline at `x` and `y` font units. */
export function paintLabel(label: Box, x: number, y: number): string {
  const { path, tintedPath } = paintBox(label, x, y);
  return path + tintedPath;
}
