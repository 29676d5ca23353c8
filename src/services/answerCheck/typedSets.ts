import { createMessage } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { ReadError } from '@/services/math/reader/readError';
import {
  readTypedValue,
  readTypedValues,
  replaceConjunctions,
  type TypedValue,
} from './typedValues';

/** A null end is infinite. */
export interface TypedInterval {
  readonly low: TypedValue | null;
  readonly high: TypedValue | null;
  readonly isLowClosed: boolean;
  readonly isHighClosed: boolean;
}

const ALL_REALS: TypedInterval = { low: null, high: null, isLowClosed: false, isHighClosed: false };

/** The earlier forms in a chain such as "(0, 1/2) = (0, 0.5)". */
const EARLIER_FORMS_PATTERN = /^.*[)\]}] *[=≈](?= *[([{ℝ])/;
const MEMBERSHIP_PREFIX_PATTERN = /^[^∈]*∈|^ *[A-Z] *= *(?=[[\]({∅ℝ])/;
const EMPTY_SET_PATTERN = /^(?:∅|Ø|\{ *\})$/;
const REALS_PATTERN = /^[ℝR]$/i;
const EXCLUDED_VALUES_PATTERN = /^(?:[ℝR] *[\\∖-] *\{(.+)\}|[a-z] *(?:≠|!=)(.+))$/i;

/** Reversed square brackets are open, as French books print them; angle brackets are closed. */
const INTERVAL_PATTERN = /^([[\](⟨])(.+?);(.+)([[\])⟩])$/;
const INFINITY_PATTERN = /^ *[-+]? *(?:∞|inf|infinity|oo) *$/i;
const UNKNOWN_PATTERN = /^ *[a-zα-ορ-ω] *$/i;

/** Reads intervals such as "(−∞, 1) ∪ {3}" and inequalities such as "x < 1 or x = 3". */
export function readTypedSet(text: string, options: PrintOptions): TypedInterval[] {
  const parts = replaceConjunctions(text.replace(EARLIER_FORMS_PATTERN, ''), '∪', options)
    .replace(/<=/g, '≤')
    .replace(/>=/g, '≥')
    .split('∪');
  return parts.flatMap((part) =>
    readPart(part.replace(MEMBERSHIP_PREFIX_PATTERN, '').trim(), options)
  );
}

function readPart(text: string, options: PrintOptions): TypedInterval[] {
  if (EMPTY_SET_PATTERN.test(text)) return [];
  if (REALS_PATTERN.test(text)) return [ALL_REALS];
  const exclusion = EXCLUDED_VALUES_PATTERN.exec(text);
  if (exclusion) return excludeValues(readTypedValues(exclusion[1] ?? exclusion[2], 2, options));
  const interval = INTERVAL_PATTERN.exec(
    text.includes(';') ? text : text.replace(/, /.test(text) ? ', ' : ',', ';')
  );
  if (interval) return [readInterval(interval, options)];
  if (/[<>≤≥]/.test(text))
    return text.split(/;|, /).map((inequality) => readInequality(inequality, options));
  const values = readTypedValues(text.replace(/^\{|\}$/g, ''), 2, options);
  return values.map((value) => ({
    low: value,
    high: value,
    isLowClosed: true,
    isHighClosed: true,
  }));
}

function readInterval(
  [, opening, lowText, highText, closing]: RegExpExecArray,
  options: PrintOptions
): TypedInterval {
  const readEnd = (text: string): TypedValue | null =>
    INFINITY_PATTERN.test(text) ? null : readTypedValue(text, options);
  return {
    low: readEnd(lowText),
    high: readEnd(highText),
    isLowClosed: '[⟨'.includes(opening),
    isHighClosed: ']⟩'.includes(closing),
  };
}

/** Reads "x < 3", "3 > x" and "1 ≤ x < 3". */
function readInequality(text: string, options: PrintOptions): TypedInterval {
  const tokens = text.split(/([<>≤≥])/);
  const isDescending = /[>≥]/.test(text);
  if (isDescending) tokens.reverse();
  const unknownIndex = tokens.findIndex((token) => UNKNOWN_PATTERN.test(token));
  const isWellFormed =
    unknownIndex >= 0 && (tokens.length === 3 || (tokens.length === 5 && unknownIndex === 2));
  if (!isWellFormed || (isDescending && /[<≤]/.test(text)))
    throw new ReadError({ message: createMessage('check.format.set') });
  const readEnd = (index: number): TypedValue | null =>
    index in tokens ? readTypedValue(tokens[index], options) : null;
  const isClosed = (index: number): boolean => tokens[index] === '≤' || tokens[index] === '≥';
  return {
    low: readEnd(unknownIndex - 2),
    high: readEnd(unknownIndex + 2),
    isLowClosed: isClosed(unknownIndex - 1),
    isHighClosed: isClosed(unknownIndex + 1),
  };
}

function excludeValues(values: readonly TypedValue[]): TypedInterval[] {
  const ascending = [...values].sort((left, right) => left.value.double - right.value.double);
  return [null, ...ascending].map((low, index) => ({
    ...ALL_REALS,
    low,
    high: ascending[index] ?? null,
  }));
}
