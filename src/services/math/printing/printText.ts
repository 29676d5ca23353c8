import type { Expr } from '../expression/types';
import { convertToNotation } from './convertToNotation';
import type { PrintOptions } from './notation';
import { printNotationAsText } from './plainText';

export function printText(expr: Expr, options: PrintOptions): string {
  return printNotationAsText(convertToNotation(expr, options));
}
