import type { TFunction } from 'i18next';
import type { Message, MessageParam } from '@/services/math/message';
import type { PrintOptions } from '@/services/math/printing/notation';
import { printText } from '@/services/math/printing/printText';
import { LANGUAGES, type LanguageCode } from './languages';

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

/**
 * Its `translate` writes a Message as plain text, with the formulas among its parameters. Speech
 * translates each node of each formula, which `t` is too slow for, so `t` only
 * selects plural forms.
 */
export function createPrintOptions(
  t: TFunction,
  language: LanguageCode,
  decimals: number
): PrintOptions {
  const { decimalMark, openIntervalBrackets, loadSentences } = LANGUAGES[language];
  const sentences = loadSentences();
  const options: PrintOptions = {
    decimals,
    decimalMark,
    openIntervalBrackets,
    translate: translateMessage,
  };

  function translateMessage({ key, params }: Message): string {
    if (params === undefined) return sentences[key];
    const template =
      sentences[key] ?? t(key, { count: Number(params.count), skipInterpolation: true });
    return template.replace(PLACEHOLDER_PATTERN, (_, name: string) => printParam(params[name]));
  }

  function printParam(param: MessageParam): string {
    if (typeof param !== 'object') return String(param);
    return 'kind' in param ? printText(param, options) : translateMessage(param);
  }

  return options;
}
