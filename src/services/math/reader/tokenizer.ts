import { createSymbol } from '../expression/builders';
import { createShortLiteral } from './numberLiteral';
import { createTokenError } from './readError';
import type { TextSpan, Token, TokenizerOptions } from './token';
import { matchRule } from './tokenRules';

/** A number that no character after it can turn into a longer or an ambiguous one. */
const SHORT_NUMBER_PATTERN = /(?:0|[1-9]\d{0,11})(?:\.\d\d?)?(?= ?[-+*/()=<>^xyz]|$)/y;

/** Splits text from `prepareText` into tokens. Throws ReadError where no rule matches. */
export function tokenizeText(text: string, options: TokenizerOptions): Token[] {
  const tokens: Token[] = [];
  let index = 0;
  while (index < text.length) {
    const token = readCommonToken(text, index, options);
    if (token !== null) {
      validateOperatorBefore(token, tokens);
      tokens.push(token);
      index = token.range.end;
    } else {
      const { rule, lexeme } = matchRule(text, index, options);
      validateOperatorBefore(lexeme, tokens);
      tokens.push(...rule.createTokens(lexeme, options));
      index = lexeme.range.end;
    }
  }
  return tokens;
}

/** The fast path for most tokens, which the rules would read the same. Null for any other. */
function readCommonToken(source: string, start: number, options: TokenizerOptions): Token | null {
  const text = source[start];
  if (text >= '0' && text <= '9') return readShortNumber(source, start, options);
  const range = { start, end: start + 1 };
  if ('+-/()^'.includes(text)) return { kind: 'sign', sign: text, text, range };
  if (options.syntax !== 'equation') return null;
  if (text === '=' && !'=<>'.includes(source.charAt(range.end))) {
    return { kind: 'sign', sign: text, text, range };
  }
  const isUnknown = 'xyz'.includes(text) && !/[XYZ]/.test(source);
  return isUnknown ? { kind: 'operand', expr: createSymbol(text), text, range } : null;
}

function readShortNumber(source: string, start: number, options: TokenizerOptions): Token | null {
  SHORT_NUMBER_PATTERN.lastIndex = start;
  if (!SHORT_NUMBER_PATTERN.test(source)) return null;
  const range = { start, end: SHORT_NUMBER_PATTERN.lastIndex };
  const text = source.slice(start, range.end);
  return { kind: 'operand', expr: createShortLiteral(text, options.integerStyle), text, range };
}

/** "9 9", "x2" and "(x + 1)2" are not read as products: they may be 99, x² and (x + 1)². */
function validateOperatorBefore(span: TextSpan, previousTokens: readonly Token[]): void {
  if (previousTokens.length === 0 || !'0123456789.,'.includes(span.text[0])) return;
  const previous = previousTokens[previousTokens.length - 1];
  const isMissing =
    previous.kind === 'operand' ? !/^(pi|π)$/i.test(previous.text) : ')]}'.includes(previous.sign);
  if (isMissing) throw createTokenError('reader.missingOperator', span);
}
