import { evaluateTypedExpr } from '../expression/evaluate';
import type { Expr } from '../expression/types';
import { validateNoUnderflow, type NumberStyle, type Value } from '../number/value';
import { prepareText } from './characters';
import type { DecimalMark } from './numberSpelling';
import { parseTokens } from './parser';
import { createReadError } from './readError';
import type { TokenizerOptions } from './token';
import { tokenizeText } from './tokenizer';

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

function parseText(text: string, syntax: TokenizerOptions['syntax'], options: ReadOptions): Expr {
  const { decimalMark = '.', integerStyle = 'fraction' } = options;
  const tokens = tokenizeText(prepareText(text), { syntax, decimalMark, integerStyle });
  if (tokens.length === 0) throw createReadError('reader.empty');
  return parseTokens(tokens);
}
