import type { TFunction } from 'i18next';
import type { Message, MessageKey, MessageParam } from '@/services/math/message';
import type { PrintOptions } from '@/services/math/printing/notation';
import { printText } from '@/services/math/printing/printText';
import { LANGUAGES, type LanguageCode } from './languages';

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/;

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
  const splitTemplates = new Map<string, readonly string[]>();
  const options: PrintOptions = {
    decimals,
    decimalMark,
    openIntervalBrackets,
    translate: translateMessage,
  };

  function translateMessage({ key, params }: Message): string {
    if (params === undefined) return sentences[key];
    const parts = splitTemplate(key, params.count);
    let text = parts[0];
    for (let index = 1; index < parts.length; index += 2) {
      text += printParam(params[parts[index]]) + parts[index + 1];
    }
    return text;
  }

  /** The text of a sentence at the even indexes, and its parameter names at the odd ones. */
  function splitTemplate(key: MessageKey, count?: MessageParam): readonly string[] {
    const templateId = count === undefined ? key : `${key}:${Number(count)}`;
    let parts = splitTemplates.get(templateId);
    if (parts === undefined) {
      const template = sentences[key] ?? t(key, { count: Number(count), skipInterpolation: true });
      parts = template.split(PLACEHOLDER_PATTERN);
      splitTemplates.set(templateId, parts);
    }
    return parts;
  }

  function printParam(param: MessageParam): string {
    if (typeof param !== 'object') return String(param);
    return 'kind' in param ? printText(param, options) : translateMessage(param);
  }

  return options;
}
