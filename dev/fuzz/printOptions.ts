import fc from 'fast-check';
import { createI18n } from '@/i18n/createI18n';
import { createPrintOptions } from '@/i18n/printOptions';
import type { PrintOptions } from '@/services/math/printing/notation';

export type NumberFormat = Pick<PrintOptions, 'decimals' | 'decimalMark'>;

const { t } = createI18n('en');

export const NUMBER_FORMAT: fc.Arbitrary<NumberFormat> = fc.record({
  decimals: fc.constantFrom(0, 2, 4, 4, 10),
  decimalMark: fc.constantFrom('.', ','),
});

/** English sentences, with formulas in `format`. */
export function createEnglishOptions(format: NumberFormat): PrintOptions {
  return { ...createPrintOptions(t, 'en', format.decimals), ...format };
}
