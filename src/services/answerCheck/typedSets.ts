import type { PrintOptions } from '@/services/math/printing/notation';
import { createReadError } from '@/services/math/reader/readError';
import {
  complementSet,
  intersectSets,
  isEmptyInterval,
  UNBOUNDED_INTERVAL,
  type TypedInterval,
  type TypedSet,
} from './typedIntervals';
import { readTypedValue, readTypedValues, type TypedValue } from './typedValues';

interface EndText {
  readonly text: string;
  readonly isClosed: boolean;
}

/** The earlier forms in a chain such as "(0, 1/2) = (0, 0.5)". */
const EARLIER_FORMS_PATTERN = /^.*[)\]}] *[=≈](?= *[([{ℝ])/;
/** "L = {x ∈ ℝ | x > 2}", with its condition captured. */
const SET_BUILDER_PATTERN = /^(?:[A-Z] *= *)?\{ *[a-z] *(?:∈ *[ℝR] *)?[|:/](.+)\}$/;
const MEMBERSHIP_PREFIX_PATTERN = /^[^∈]*∈|^ *[a-z] *(?:=|e|ε|in) *(?=[[\]({<⟨∅ℝR])/i;
const EMPTY_SET_PATTERN = /^(?:∅|Ø|\{ *\})$/i;
const REALS_PATTERN = /^[ℝR]$/i;
/** A minus sign is a set difference only after ℝ or before a brace. */
const DIFFERENCE_PATTERN = /^(.+?)(?:[\\∖]|- *(?=\{))(.+)$|^([ℝR]) *-(.+)$/;
const NOT_EQUAL_PATTERN = /^[a-z] *≠(.+)$/i;
/** Reversed square brackets are open, as French books print them; angle brackets are closed. */
const INTERVAL_PATTERN = /^([[\](⟨<])([^;<>]+);([^;<>]+)([[\])⟩>])$/;
/** The unknown beside an inequality sign, which tells "x < 2" from the interval "<1; 2)". */
const CONDITION_PATTERN = /(?:^|[^a-z])[a-zα-ορ-ω] *[<>≤≥≠]|[<>≤≥] *[a-zα-ορ-ω](?![a-z])/i;
/** A list separator before another condition, and not before the 2 of "x ≠ 1, 2". */
const CONDITION_SEPARATOR_PATTERN = /(?:;|, )(?=(?:[^;,]|,\d)*[<>≤≥≠=])/;
const INFINITY_PATTERN = /^ *([-+]?) *(?:∞|inf|infinity|oo) *$/i;
const UNKNOWN_PATTERN = /^ *[a-zα-ορ-ω] *$/i;

/** Reads intervals such as "(−∞, 1) ∪ {3}" and conditions such as "x < 1 ∨ x = 3". */
export function readTypedSet(text: string, options: PrintOptions): TypedSet {
  return text
    .replace(EARLIER_FORMS_PATTERN, '')
    .replace(SET_BUILDER_PATTERN, '$1')
    .split(/[∪∨]/)
    .flatMap((alternative) => readConjunction(alternative, options));
}

export function isEmptySetText(text: string): boolean {
  return EMPTY_SET_PATTERN.test(removeMembershipPrefix(text));
}

function removeMembershipPrefix(text: string): string {
  return text.replace(MEMBERSHIP_PREFIX_PATTERN, '').trim();
}

/** "And" intersects conditions, but only lists values or intervals: "m = 1 and m = 2". */
function readConjunction(text: string, options: PrintOptions): TypedSet {
  const sets = text.split(/[∧∩]/).map((part) => readConditionList(part, options));
  return text.includes('∩') || CONDITION_PATTERN.test(text) ? intersectSets(sets) : sets.flat();
}

/** A comma means "and" in "x > 1, x < 3", and "or" where the conditions exclude each other. */
function readConditionList(text: string, options: PrintOptions): TypedSet {
  if (!CONDITION_PATTERN.test(text)) return readPart(text, options);
  const sets = text.split(CONDITION_SEPARATOR_PATTERN).map((part) => readPart(part, options));
  const intersection = intersectSets(sets);
  return intersection.length > 0 ? intersection : sets.flat();
}

function readPart(prefixedText: string, options: PrintOptions): TypedSet {
  const text = removeMembershipPrefix(prefixedText);
  if (EMPTY_SET_PATTERN.test(text)) return [];
  if (REALS_PATTERN.test(text)) return [UNBOUNDED_INTERVAL];
  const difference = DIFFERENCE_PATTERN.exec(text);
  if (difference) {
    const [whole, excluded] = difference.slice(1).filter(Boolean);
    return intersectSets([readPart(whole, options), complementSet(readPart(excluded, options))]);
  }
  const notEqual = NOT_EQUAL_PATTERN.exec(text);
  if (notEqual) return complementSet(readFiniteSet(notEqual[1], options));
  const interval = INTERVAL_PATTERN.exec(separateEnds(text));
  if (interval) return [readInterval(interval, options)];
  return /[<>≤≥]/.test(text) ? [readInequality(text, options)] : readFiniteSet(text, options);
}

/** Replaces the least ambiguous separator in `text` with a semicolon. */
function separateEnds(text: string): string {
  const separator = [';', '|', ', '].find((candidate) => text.includes(candidate));
  return text.replace(separator ?? ',', ';');
}

function readFiniteSet(text: string, options: PrintOptions): TypedSet {
  return readTypedValues(text.replace(/^\{|\}$/g, ''), 2, options).map((value) => ({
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
  return readEnds(
    { text: lowText, isClosed: '[⟨<'.includes(opening) },
    { text: highText, isClosed: ']⟩>'.includes(closing) },
    options
  );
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
    throw createReadError('check.format.set');
  return readEnds(
    {
      text: tokens[unknownIndex - 2] ?? '-∞',
      isClosed: /[≤≥]/.test(tokens[unknownIndex - 1] ?? ''),
    },
    {
      text: tokens[unknownIndex + 2] ?? '∞',
      isClosed: /[≤≥]/.test(tokens[unknownIndex + 1] ?? ''),
    },
    options
  );
}

function readEnds(low: EndText, high: EndText, options: PrintOptions): TypedInterval {
  const interval = {
    low: readEnd(low, '-', options),
    high: readEnd(high, '+', options),
    isLowClosed: low.isClosed,
    isHighClosed: high.isClosed,
  };
  if (isEmptyInterval(interval)) throw createReadError('check.issue.endOrder');
  return interval;
}

/** Null for an infinite end, which has to be open and to have `infinitySign`. */
function readEnd(end: EndText, infinitySign: '-' | '+', options: PrintOptions): TypedValue | null {
  const infinity = INFINITY_PATTERN.exec(end.text);
  if (!infinity) return readTypedValue(end.text, options);
  if ((infinity[1] || '+') !== infinitySign) throw createReadError('check.issue.endOrder');
  if (end.isClosed) throw createReadError('check.issue.closedInfinity');
  return null;
}
