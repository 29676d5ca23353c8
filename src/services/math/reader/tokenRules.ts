import { createNegation, createSymbol } from '../expression/builders';
import type { Expr } from '../expression/types';
import {
  MIXED_NUMBER_SOURCE,
  readMixedNumber,
  splitFraction,
  VULGAR_FRACTION_SOURCE,
} from './mixedNumber';
import { createFractionLiteral, createLiteral, createScientificLiteral } from './numberLiteral';
import { NUMBER_SPELLING_SOURCE, readNumberSpelling } from './numberSpelling';
import { createTokenError } from './readError';
import { convertRepeatingDecimal, REPEATING_DECIMAL_SOURCE } from './repeatingDecimal';
import type { TextSpan, Token, TokenizerOptions } from './token';

/** The text that a rule's pattern matched. */
interface Lexeme extends TextSpan {
  readonly match: RegExpExecArray;
}

interface Rule {
  readonly pattern: RegExp;
  /** Absent if the rule applies in both syntaxes. */
  readonly syntax?: TokenizerOptions['syntax'];
  readonly createTokens: (lexeme: Lexeme, options: TokenizerOptions) => Token[];
}

const CANONICAL_SIGNS: Readonly<Record<string, string | undefined>> = {
  '**': '^',
  ':': '÷',
  '<=': '≤',
  '=<': '≤',
  '>=': '≥',
  '=>': '≥',
  '==': '=',
  sqrt: '√',
  cbrt: '∛',
};

/** The first rule that matches at an index wins. */
const RULES: readonly Rule[] = [
  { pattern: / +/y, createTokens: () => [] },
  // LaTeX writes the degree of a root in square brackets.
  { pattern: /(?:sqrt|√)\[\d+\](?= *[\d({])/iy, createTokens: rejectFunction },
  { pattern: /\*\*|[-+*/÷:^()[\]{}√∛]|sqrt|cbrt/iy, createTokens: createSignTokens },
  { pattern: /[<>=]=|=[<>]|[=<>≤≥]/y, syntax: 'equation', createTokens: createSignTokens },
  { pattern: new RegExp(MIXED_NUMBER_SOURCE, 'y'), createTokens: createMixedNumberTokens },
  { pattern: new RegExp(VULGAR_FRACTION_SOURCE, 'y'), createTokens: createVulgarFractionTokens },
  {
    pattern: new RegExp(REPEATING_DECIMAL_SOURCE, 'y'),
    createTokens: createRepeatingDecimalTokens,
  },
  {
    pattern: new RegExp(`(${NUMBER_SPELLING_SOURCE})e([-+]?\\d+)`, 'iy'),
    syntax: 'number',
    createTokens: createScientificTokens,
  },
  { pattern: new RegExp(NUMBER_SPELLING_SOURCE, 'y'), createTokens: createNumberTokens },
  { pattern: /(⁻?)([⁰¹²³⁴-⁹]+)/y, createTokens: createSuperscriptTokens },
  { pattern: /pi|π/iy, createTokens: (lexeme) => [createOperandToken(lexeme, createSymbol('pi'))] },
  {
    pattern: /(?:arc)?(?:sin|sen|cos|tan|cot|ctg|tg)|log|ln|exp|abs/iy,
    createTokens: rejectFunction,
  },
  { pattern: /[a-zα-ω]/iy, syntax: 'equation', createTokens: createLetterTokens },
];

/** Throws ReadError if no rule matches at `start`. */
export function matchRule(
  text: string,
  start: number,
  { syntax }: TokenizerOptions
): { rule: Rule; lexeme: Lexeme } {
  for (const rule of RULES) {
    if (rule.syntax !== undefined && rule.syntax !== syntax) continue;
    rule.pattern.lastIndex = start;
    const match = rule.pattern.exec(text);
    if (!match) continue;
    const range = { start, end: rule.pattern.lastIndex };
    return { rule, lexeme: { text: match[0], range, match } };
  }
  const remainder = text.slice(start);
  const word = /^[a-z]+/i.exec(remainder)?.[0];
  const unknown = word ?? [...remainder][0];
  const lexeme = { text: unknown, range: { start, end: start + unknown.length } };
  if (unknown === '|') throw createTokenError('reader.absoluteValue', lexeme);
  throw createTokenError(word ? 'reader.lettersInNumber' : 'reader.unknownCharacter', lexeme);
}

function createOperandToken({ text, range }: Lexeme, expr: Expr): Token {
  return { kind: 'operand', expr, text, range };
}

function createSignTokens({ text, range }: Lexeme): Token[] {
  return [{ kind: 'sign', sign: CANONICAL_SIGNS[text.toLowerCase()] ?? text, text, range }];
}

function createNumberTokens(lexeme: Lexeme, options: TokenizerOptions): Token[] {
  const literal = readNumberSpelling(lexeme.match.input, lexeme.range, options.decimalMark);
  return [createOperandToken(lexeme, createLiteral(literal, options.integerStyle))];
}

function createScientificTokens(lexeme: Lexeme, options: TokenizerOptions): Token[] {
  const [, spelling, exponent] = lexeme.match;
  const range = { start: lexeme.range.start, end: lexeme.range.start + spelling.length };
  const significand = readNumberSpelling(lexeme.match.input, range, options.decimalMark);
  return [createOperandToken(lexeme, createScientificLiteral(significand, exponent))];
}

function createMixedNumberTokens(lexeme: Lexeme, options: TokenizerOptions): Token[] {
  return [createOperandToken(lexeme, readMixedNumber(lexeme.match, options.decimalMark))];
}

function createVulgarFractionTokens(lexeme: Lexeme): Token[] {
  return [createOperandToken(lexeme, createFractionLiteral('', ...splitFraction(lexeme.text)))];
}

function createRepeatingDecimalTokens(lexeme: Lexeme): Token[] {
  return [
    createOperandToken(lexeme, createFractionLiteral('', ...convertRepeatingDecimal(lexeme.text))),
  ];
}

function createSuperscriptTokens(lexeme: Lexeme, options: TokenizerOptions): Token[] {
  const [, minus, digits] = lexeme.match;
  const magnitude = createLiteral(digits.normalize('NFKC'), options.integerStyle);
  return [
    { kind: 'sign', sign: '^', text: lexeme.text, range: lexeme.range },
    createOperandToken(lexeme, minus ? createNegation(magnitude) : magnitude),
  ];
}

/** X and x are the same unknown, spelled as it first appears outside a keyword. */
function createLetterTokens(lexeme: Lexeme): Token[] {
  const letters = lexeme.match.input.slice(0, lexeme.range.end).replace(/sqrt|cbrt|pi/gi, '');
  const firstIndex = letters.toUpperCase().indexOf(lexeme.text.toUpperCase());
  return [createOperandToken(lexeme, createSymbol(letters[firstIndex]))];
}

function rejectFunction(lexeme: Lexeme): never {
  throw createTokenError('reader.unsupportedFunction', lexeme);
}
