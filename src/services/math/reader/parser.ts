import {
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createSum,
  convertToExpr,
} from '../expression/builders';
import { unwrapGroup } from '../expression/traversal';
import type { Expr, FunctionName, RelationOperator } from '../expression/types';
import { createMessage } from '../message';
import { createTokenError, ReadError } from './readError';
import type { Token } from './token';

export const MAX_NESTING_DEPTH = 30;

const RELATION_OPERATORS: readonly RelationOperator[] = [
  '=',
  '<',
  '≤',
  '>',
  '≥',
  '≠',
  '≈',
  '∈',
  '∉',
  '∥',
  '⊥',
  '⇒',
  ':',
];
const FUNCTION_NAMES: readonly FunctionName[] = [
  'sin',
  'cos',
  'tan',
  'cot',
  'arcsin',
  'arccos',
  'arctan',
  'log',
];
const TERM_SIGNS = ['+', '-', '±'] as const;
const DIVISION_SIGNS = ['/', '÷'] as const;
const OPENING_BRACKETS: readonly string[] = ['(', '[', '{'];
const CLOSING_BRACKETS: readonly string[] = [')', ']', '}'];
const PREFIX_SIGNS = ['√', '∛', 'abs', 'vec', ...FUNCTION_NAMES] as const;
const FACTOR_START_SIGNS: readonly string[] = [...OPENING_BRACKETS, ...PREFIX_SIGNS];

/** Throws ReadError if `tokens`, which must not be empty, do not form a relation or an expression. */
export function parseTokens(tokens: readonly Token[]): Expr {
  return new Parser(tokens).parseAll();
}

/**
 * Recursive descent over this grammar:
 *
 *     relation = sum (RELATION sum)*
 *     sum      = term (("+" | "-" | "±") term)*
 *     term     = SIGN* run ("*" SIGN* run)*
 *     run      = power (power | "/" SIGN* power | "÷" SIGN* fraction)*
 *     fraction = power ("/" SIGN* power)*
 *     power    = atom ("^" SIGN* power)?
 *     atom     = OPERAND | "(" sum ")" | PREFIX SIGN* atom
 *
 * A run associates to the left, so 1/2x is (1/2)x, and 1/2 ÷ 3/4 divides two fractions.
 */
class Parser {
  private readonly tokens: readonly Token[];
  /** The sign at each index. It is null for an operand, and at the end of the text. */
  private readonly signs: (string | null)[];
  private index = 0;
  private depth = 0;

  constructor(tokens: readonly Token[]) {
    this.tokens = tokens;
    this.signs = tokens.map((token) => (token.kind === 'sign' ? token.sign : null));
    this.signs.push(null);
  }

  parseAll(): Expr {
    const operands = [this.parseSum()];
    const operators: RelationOperator[] = [];
    for (
      let sign = this.takeAnySign(RELATION_OPERATORS);
      sign;
      sign = this.takeAnySign(RELATION_OPERATORS)
    ) {
      operators.push(sign);
      operands.push(this.parseSum());
    }
    if (this.index < this.tokens.length) {
      throw createTokenError('reader.unopenedBracket', this.tokens[this.index]);
    }
    return operators.length === 0 ? operands[0] : { kind: 'relation', operands, operators };
  }

  private parseSum(): Expr {
    const terms = [this.parseTerm()];
    for (let sign = this.takeAnySign(TERM_SIGNS); sign; sign = this.takeAnySign(TERM_SIGNS)) {
      terms.push(applySign(sign, this.parseTerm()));
    }
    return createSum(terms);
  }

  private parseTerm(): Expr {
    const sign = this.takeAnySign(TERM_SIGNS);
    if (sign) return applySign(sign, this.parseTerm());
    const factors = [this.parseRun()];
    while (this.takeSign('*')) factors.push(this.parseSigned(() => this.parseRun()));
    return factors.length === 1 ? factors[0] : { kind: 'product', factors, hasDots: true };
  }

  private parseRun(): Expr {
    let factors = [this.parsePower()];
    for (;;) {
      const sign = this.takeAnySign(DIVISION_SIGNS);
      if (sign) {
        const divisor = this.parseSigned(() =>
          sign === '/' ? this.parsePower() : this.parseFraction()
        );
        factors = [createQuotient(unwrapGroup(createProduct(factors)), unwrapGroup(divisor))];
      } else if (this.isAtFactorStart()) {
        factors.push(this.parsePower());
      } else {
        return createProduct(factors);
      }
    }
  }

  private parseFraction(): Expr {
    let fraction = this.parsePower();
    while (this.takeSign('/')) {
      const denominator = this.parseSigned(() => this.parsePower());
      fraction = createQuotient(unwrapGroup(fraction), unwrapGroup(denominator));
    }
    return fraction;
  }

  private parsePower(): Expr {
    const base = this.parseAtom();
    if (!this.takeSign('^')) return base;
    return createPower(base, unwrapGroup(this.parseSigned(() => this.parsePower())));
  }

  private parseAtom(): Expr {
    if (this.index === this.tokens.length) {
      throw createTokenError('reader.missingAfter', this.tokens[this.index - 1]);
    }
    const token = this.tokens[this.index];
    if (token.kind === 'operand') {
      this.index += 1;
      return token.expr;
    }
    if (this.takeAnySign(OPENING_BRACKETS)) return this.parseGroup(token, token.sign);
    const prefix = this.takeAnySign(PREFIX_SIGNS);
    if (!prefix) throw createTokenError('reader.missingBefore', token);
    return applyPrefix(prefix, unwrapGroup(this.parseSigned(() => this.parseAtom())));
  }

  private parseGroup(openingToken: Token, bracket: string): Expr {
    this.depth += 1;
    if (this.depth > MAX_NESTING_DEPTH) {
      const message = createMessage('reader.tooDeep', { limit: MAX_NESTING_DEPTH });
      throw new ReadError({ message, range: openingToken.range });
    }
    const operand = this.parseSum();
    if (!this.takeSign(CLOSING_BRACKETS[OPENING_BRACKETS.indexOf(bracket)])) {
      throw createTokenError('reader.unclosedBracket', openingToken);
    }
    this.depth -= 1;
    return { kind: 'group', operand, isSquare: bracket === '[' };
  }

  private parseSigned(parseOperand: () => Expr): Expr {
    const sign = this.takeAnySign(TERM_SIGNS);
    return sign ? applySign(sign, this.parseSigned(parseOperand)) : parseOperand();
  }

  private isAtFactorStart(): boolean {
    const sign = this.signs[this.index];
    return sign === null ? this.index < this.tokens.length : FACTOR_START_SIGNS.includes(sign);
  }

  /** Consumes the next token if it is `sign`. */
  private takeSign(sign: string): boolean {
    if (this.signs[this.index] !== sign) return false;
    this.index += 1;
    return true;
  }

  /** Consumes and returns the next token if it is one of `candidates`. */
  private takeAnySign<Sign extends string>(candidates: readonly Sign[]): Sign | null {
    const sign = this.signs[this.index] as Sign | null;
    if (sign === null || !candidates.includes(sign)) return null;
    this.index += 1;
    return sign;
  }
}

function applySign(sign: (typeof TERM_SIGNS)[number], operand: Expr): Expr {
  if (sign === '+') return operand;
  return sign === '-' ? createNegation(operand) : { kind: 'plusMinus', operand };
}

function applyPrefix(prefix: (typeof PREFIX_SIGNS)[number], operand: Expr): Expr {
  switch (prefix) {
    case '√':
      return { kind: 'root', radicand: operand };
    case '∛':
      return { kind: 'root', radicand: operand, degree: convertToExpr(3) };
    case 'abs':
      return { kind: 'absolute', operand };
    case 'vec':
      return { kind: 'arrow', operand };
    default:
      return { kind: 'call', name: prefix, operand };
  }
}
