import { isZero } from '@/services/math';
import { createPolynomial } from '@/services/math/polynomial';
import type { Problem } from '../../core';
import { isTextMode, listNumberInputs } from '../input/fields';
import {
  createGivenRelation,
  readTypedRelation,
  type GivenRelation,
  type RelationKind,
} from '../input/givenRelation';
import { createRedirectError } from '../input/redirects';
import type { Rewriting } from '../moves/rewriting';
import { simplifyRelation } from '../moves/simplification';
import { createQuadratic, type Quadratic } from './quadratic';
import { moveToStandardForm } from './standardForm';

export interface GivenQuadratic extends GivenRelation {
  /** Continues `rewriting` until each side is a polynomial. */
  readonly simplified: Rewriting;
  /** Continues `simplified` until the right side is 0. */
  readonly standardForm: Rewriting;
  /** The left side of `standardForm`. Every method reports its discriminant and its vertex. */
  readonly quadratic: Quadratic;
}

export function readGivenQuadratic(problem: Problem, kind: RelationKind): GivenQuadratic {
  const isTyped = isTextMode(problem);
  const given = isTyped
    ? readTypedRelation(problem, kind, 2)
    : readQuadraticCoefficients(problem, kind);
  // Clearing the fractions of entered coefficients would change their discriminant.
  const simplified = isTyped ? simplifyRelation(given.rewriting) : given.rewriting;
  const standardForm = moveToStandardForm(simplified);
  const quadratic = createQuadratic(standardForm.result.sides[0], given.unknown);
  return { ...given, simplified, standardForm, quadratic };
}

function readQuadraticCoefficients(problem: Problem, kind: RelationKind): GivenRelation {
  const coefficients = listNumberInputs(problem);
  if (isZero(coefficients[0])) {
    const { b, c, ...otherInputs } = problem.inputs;
    throw createRedirectError('a', `linear-${kind}`, 'coefficients', {
      ...otherInputs,
      a: b,
      b: c,
    });
  }
  return createGivenRelation(problem, kind, [createPolynomial('x', coefficients), []]);
}
