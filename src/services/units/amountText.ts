import { createMessage } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { speakExpr } from '@/services/math/printing/speech';
import type { DecimalMark } from '@/services/math/reader/numberSpelling';
import { createAmountExpr, type RoundedAmount } from './roundedAmount';

/** `amount` as "≈ 1.49 × 10" and "−7". `exponent` is empty in positional notation. */
export function printAmountParts(
  { digits, exponent, isNegative, isRounded }: RoundedAmount,
  decimalMark: DecimalMark
): { base: string; exponent: string } {
  const number = `${isRounded ? '≈\u00a0' : ''}${isNegative ? '−' : ''}${digits.replace('.', decimalMark)}`;
  if (exponent === 0) return { base: number, exponent: '' };
  return { base: `${number} × 10`, exponent: String(exponent).replace('-', '−') };
}

/** `amount` in words, for a screen reader. */
export function speakAmount(amount: RoundedAmount, options: PrintOptions): string {
  const number = speakExpr(createAmountExpr(amount), options);
  return amount.isRounded ? options.translate(createMessage('units.about', { number })) : number;
}
