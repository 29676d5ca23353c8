import { collectSymbolNames, createMessage, type RelationExpr } from '@/services/math';
import {
  createPolynomial,
  expandDifference,
  getDegree,
  type Sum,
} from '@/services/math/polynomial';
import { getEquationInput, type Problem } from '../../core';
import { requireEquation, startFieldRewriting } from '../input/fieldErrors';
import { isTextMode, listNumberInputs, TEXT_KEY } from '../input/fields';
import { respellLetters } from '../input/planeEquation';
import { createDegreeError, createMismatchError, createRedirectError } from '../input/redirects';
import { combineLikeTerms } from '../moves/likeTerms';
import { convertRelationToExpr, createEquation } from '../moves/relation';
import { createRewriting, type Rewriting } from '../moves/rewriting';
import { clearFractions, simplifyRelation } from '../moves/simplification';
import { joinPowersOfX } from './powersOfX';

/** An equation in x and one parameter. In `rewriting`, no bracket contains x. */
interface GivenParameterEquation {
  readonly statement: RelationExpr;
  readonly parameter: string;
  readonly rewriting: Rewriting;
}

/** `degree` is that in x. Degree 0 counts as linear. */
export function readParameterEquation(problem: Problem, degree: 1 | 2): GivenParameterEquation {
  return isTextMode(problem)
    ? readTypedParameterEquation(problem, degree)
    : readParameterCoefficients(problem, degree);
}

function readTypedParameterEquation(problem: Problem, degree: 1 | 2): GivenParameterEquation {
  const typed = requireEquation(getEquationInput(problem, TEXT_KEY), TEXT_KEY);
  const statement = respellLetters(typed, ['x']);
  const rewriting = startFieldRewriting(statement, TEXT_KEY);
  const letters = collectSymbolNames(statement);
  if (letters.length !== 2 || !letters.includes('x')) {
    throw createMismatchError(problem, createMessage('equations.refusal.parameterLetters'));
  }
  const [left, right] = rewriting.result.sides;
  const actualDegree = Math.max(getDegree(expandDifference(left, right), 'x'), 1);
  if (actualDegree !== degree) throw createDegreeError(problem, actualDegree);

  // A coefficient such as (m − 2) stays in its bracket, unless higher powers of x must cancel.
  const terms = [...left, ...right];
  const needsExpansion = hasXInBracket(terms) || getDegree(terms, 'x') > degree;
  return {
    statement,
    parameter: letters[0] === 'x' ? letters[1] : letters[0],
    rewriting: needsExpansion
      ? simplifyRelation(rewriting)
      : combineLikeTerms(clearFractions(rewriting)),
  };
}

function readParameterCoefficients(problem: Problem, degree: 1 | 2): GivenParameterEquation {
  const values = listNumberInputs(problem);
  const coefficients = Array.from({ length: degree + 1 }, (_, index) =>
    createPolynomial('m', values.slice(2 * index, 2 * index + 2))
  );
  if (degree === 2 && coefficients[0].length === 0) {
    const { b1, b0, c1, c0 } = problem.inputs;
    throw createRedirectError('a0', 'linear-parameter', 'coefficients', {
      a1: b1,
      a0: b0,
      b1: c1,
      b0: c0,
    });
  }
  const equation = createEquation(joinPowersOfX(coefficients), []);
  return {
    statement: convertRelationToExpr(equation),
    parameter: 'm',
    rewriting: createRewriting(equation),
  };
}

function hasXInBracket(terms: Sum): boolean {
  return terms.some(({ brackets }) =>
    brackets.some((bracket) => getDegree(bracket.terms, 'x') > 0)
  );
}
