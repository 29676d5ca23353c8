import { createList, createMessage, type Expr, type Message } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { canonicalizeText } from '@/services/math/reader/canonicalText';
import type { DecimalMark } from '@/services/math/reader/numberSpelling';
import { getReadIssue, type ReadIssue } from '@/services/math/reader/readError';
import { readEquation } from '@/services/math/reader/readText';
import type { SolveRequest } from '@/services/solver/core';
import { detectEquationRequest } from '@/services/solver/equations/detectEquationRequest';
import { TEXT_KEY } from '@/services/solver/equations/input/fields';
import { splitEquations } from '@/services/solver/equations/input/splitEquations';
import { solve } from '@/services/solver/solve';

export interface EquationReading {
  /** Null if no solver takes the query. */
  readonly request: SolveRequest | null;
  /** Why no solver takes the query, where that is known. */
  readonly issue: ReadIssue | null;
  /** False for text that is visibly still being typed, whose `issue` is no mistake yet. */
  readonly isComplete: boolean;
}

/** The operators that occur in no name or keyword, unlike the hyphen and brackets. */
const EQUATION_PATTERN = /[=<>≤≥≠+*/^²√]/;

/** A relation sign, then a side that ends in an operand. */
const COMPLETE_RELATION_PATTERN = /[=<>≤≥≠].*[\w)²³π] *$/;
const OPEN_BRACKET_PATTERN = /\([^)]*$/;

/** True if `query` is all or the start of an equation, rather than words to search for. */
export function isEquationQuery(query: string): boolean {
  return EQUATION_PATTERN.test(query);
}

/** The equation, or the system, of a `request` whose inputs are all readable equations. */
export function readRequestEquations({ inputs }: SolveRequest): Expr {
  const equations = Object.values(inputs).map((text) => readEquation(String(text)));
  return equations.length === 1 ? equations[0] : createList('system', equations);
}

export function readEquationQuery(
  query: string,
  { decimalMark, translate }: PrintOptions
): EquationReading {
  const text = replaceSystemConjunction(query, translate(createMessage('math.and')));
  const request = detectEquationRequest(text, decimalMark);
  return {
    request,
    issue: request ? null : findIssue(text, decimalMark),
    isComplete: splitEquations(text).every(isCompleteRelation),
  };
}

function isCompleteRelation(text: string): boolean {
  return COMPLETE_RELATION_PATTERN.test(text) && !OPEN_BRACKET_PATTERN.test(text);
}

/** Only between two operands and two equals signs, because the Spanish `conjunction` is "y". */
function replaceSystemConjunction(query: string, conjunction: string): string {
  const sides = query.split('=');
  if (sides.length !== 3) return query;
  const pattern = new RegExp(`([\\w)²π])[,;]? +${conjunction} +(?=[\\w(√]|[-−]\\S)`, 'i');
  return [sides[0], sides[1].replace(pattern, '$1;'), sides[2]].join('=');
}

function findIssue(text: string, decimalMark: DecimalMark): ReadIssue | null {
  const equations = splitEquations(text);
  try {
    // Reading the text as typed makes an issue quote and locate the user's own spelling.
    equations.forEach((equation) => readEquation(equation, { decimalMark }));
    const message = findRefusal(
      equations.map((equation) => canonicalizeText(equation, decimalMark))
    );
    return message && { message };
  } catch (error) {
    const issue = getReadIssue(error);
    // The range and the interpretations of an issue refer to one equation, not to a whole system.
    return equations.length === 1 ? issue : { message: issue.message };
  }
}

/** The reason that the linear solver for this kind of problem gives. */
function findRefusal(equations: readonly string[]): Message | null {
  const [first, second] = equations;
  if (equations.length === 2)
    return solve('linear-system', TEXT_KEY, null, { first, second }).message;
  if (equations.length !== 1) return null;
  const solverId = /[<>≤≥≠]|!=/.test(first) ? 'linear-inequality' : 'linear-equation';
  const { message } = solve(solverId, TEXT_KEY, null, { [TEXT_KEY]: first });
  // That sentence speaks of "this solver", but the user has chosen none.
  return message?.key === 'equations.refusal.severalUnknowns'
    ? createMessage('search.severalUnknowns', message.params)
    : message;
}
