import type { TFunction } from 'i18next';
import type { Message, MessageParam } from '@/services/math/message';
import type { PrintOptions } from '@/services/math/printing/notation';
import { printText } from '@/services/math/printing/printText';
import { LANGUAGES, type LanguageCode } from './languages';

/** Its `translate` writes a Message as plain text, with the formulas among its parameters. */
export function createPrintOptions(
  t: TFunction,
  language: LanguageCode,
  decimals: number
): PrintOptions {
  const options: PrintOptions = {
    decimals,
    decimalMark: LANGUAGES[language].decimalMark,
    translate: translateMessage,
  };

  function translateMessage({ key, params }: Message): string {
    if (params === undefined) return t(key);
    const replace: Record<string, string> = {};
    for (const [name, param] of Object.entries(params)) replace[name] = printParam(param);
    return t(key, { replace, count: typeof params.count === 'number' ? params.count : undefined });
  }

  function printParam(param: MessageParam): string {
    if (typeof param !== 'object') return String(param);
    return 'kind' in param ? printText(param, options) : translateMessage(param);
  }

  return options;
}
