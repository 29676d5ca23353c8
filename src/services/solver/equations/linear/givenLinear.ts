import { createMessage, type Expr } from '@/services/math';
import { createPolynomial, createTerm, getDegree } from '@/services/math/polynomial';
import type { Field, Inputs, Mode, Problem } from '../../core';
import { createCoefficientsMode, isTextMode, listNumberInputs } from '../input/fields';
import {
  createGivenRelation,
  readTypedRelation,
  type GivenRelation,
  type RelationKind,
} from '../input/givenRelation';

export function createBothSidesMode(
  template: Expr,
  fields: readonly Field[],
  example: Inputs
): Mode {
  const label = createMessage('equations.mode.bothSides');
  return { ...createCoefficientsMode(template, fields, example), id: 'both-sides', label };
}

export function readGivenLinear(problem: Problem, kind: RelationKind): GivenRelation {
  if (isTextMode(problem)) return readTypedRelation(problem, kind, 1);
  const [a, b, ...rightCoefficients] = listNumberInputs(problem);
  const left = createPolynomial('x', [a, b]);
  const right = createPolynomial('x', rightCoefficients);
  // 0x is written out if the statement would otherwise have no unknown.
  const zeroTerms = getDegree([...left, ...right]) === 0 ? [createTerm(a, 'x')] : [];
  return createGivenRelation(problem, kind, [[...zeroTerms, ...left], right]);
}
