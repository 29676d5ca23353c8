import { convertToExpr } from '../expression/builders';
import { evaluateTypedExpr } from '../expression/evaluate';
import type { Expr } from '../expression/types';
import { createMessage, type Message } from '../message';
import { MathError } from '../number/mathError';
import { MAX_IRRATIONAL_DEGREES } from '../number/trigonometry';
import { validateNoUnderflow, type NumberStyle, type Value } from '../number/value';
import { normalizeCharacters } from './characters';
import { NUMBER_SPELLING_SOURCE, readNumberSpelling, type DecimalMark } from './numberSpelling';
import { parseTokens } from './parser';
import { ReadError, type ReadIssue } from './readError';
import { convertRepeatingDecimal, REPEATING_DECIMAL_SOURCE } from './repeatingDecimal';
import type { TokenizerOptions } from './token';
import { tokenizeText } from './tokenizer';

export const MAX_TEXT_LENGTH = 500;

const NUMBER_SPELLING_PATTERN = new RegExp(
  `${REPEATING_DECIMAL_SOURCE}|${NUMBER_SPELLING_SOURCE}`,
  'g'
);

export interface ReadOptions {
  /** The mark of the user's language. Canonical text, which `solve` takes, uses the default dot. */
  readonly decimalMark?: DecimalMark;
  /** The style that results inherit from typed integers. The default is `fraction`. */
  readonly integerStyle?: NumberStyle;
}

export interface TypedNumber {
  /** The text as it was read, for display. */
  readonly expr: Expr;
  readonly value: Value;
}

/** Reads "3√2", "1 1/2" or "2,5e3". Throws ReadError or MathError; see `getReadIssue`. */
export function readNumber(text: string, options: ReadOptions = {}): TypedNumber {
  const integerStyle = text.includes('/') ? 'fraction' : options.integerStyle;
  const expr = parseText(text, 'number', { ...options, integerStyle });
  const value = evaluateTypedExpr(expr);
  if (value.exact?.length !== 0) validateNoUnderflow(value.double);
  return { expr, value };
}

/**
 * Reads text with single-letter unknowns: a relation, or a bare expression if it has no relation
 * sign. Typed brackets are kept as groups, and nothing is evaluated. Throws ReadError.
 */
export function readEquation(text: string, options: ReadOptions = {}): Expr {
  return parseText(text, 'equation', options);
}

/** The issue behind an error from reading or evaluating. Any other error is rethrown. */
export function getReadIssue(error: unknown): ReadIssue {
  if (error instanceof ReadError) return error.issue;
  if (error instanceof MathError) return { message: describeMathError(error) };
  throw error;
}

function describeMathError({ reason }: MathError): Message {
  if (reason === 'underflow') return createMessage('reader.tooSmall');
  if (reason !== 'impreciseAngle') return createMessage(`math.error.${reason}`);
  return createMessage('algebra.error.tooLarge', { limit: convertToExpr(MAX_IRRATIONAL_DEGREES) });
}

/**
 * The spelling that is solved and stored: dots as decimal marks and no grouping, so it means the
 * same in every language. Throws ReadError for a malformed or ambiguous number.
 */
export function canonicalizeText(text: string, decimalMark: DecimalMark): string {
  const normalized = prepareText(text);
  return normalized
    .replace(NUMBER_SPELLING_PATTERN, (spelling: string, start: number) =>
      spelling.includes('(')
        ? `(${convertRepeatingDecimal(spelling).join('/')})`
        : readNumberSpelling(normalized, { start, end: start + spelling.length }, decimalMark)
    )
    .replace(/ +/g, ' ')
    .trim();
}

/** Canonical text as a field shows it in a language with `decimalMark`. */
export function localizeText(canonicalText: string, decimalMark: DecimalMark): string {
  if (decimalMark === '.') return canonicalText;
  // With a comma, the product 0.25(20) would be read as a repeating decimal.
  return canonicalText.replace(/\.\d+(?=\(\d+\))/g, '$&*').replace(/\./g, decimalMark);
}

function parseText(text: string, syntax: TokenizerOptions['syntax'], options: ReadOptions): Expr {
  const { decimalMark = '.', integerStyle = 'fraction' } = options;
  const tokens = tokenizeText(prepareText(text), { syntax, decimalMark, integerStyle });
  if (tokens.length === 0) throw new ReadError({ message: createMessage('reader.empty') });
  return parseTokens(tokens);
}

/** Enforces the length limit, and drops the punctuation that ends a pasted exercise. */
export function prepareText(text: string): string {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new ReadError({ message: createMessage('reader.tooLong', { limit: MAX_TEXT_LENGTH }) });
  }
  return normalizeCharacters(text).replace(/([^ .,;]) *[.,;] *$/, '$1');
}
