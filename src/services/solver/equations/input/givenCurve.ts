import { createMessage, type Expr, type MessageKey } from '@/services/math';
import { expandDifference, type Polynomial } from '@/services/math/polynomial';
import { getEquationInput, type Problem } from '../../core';
import { convertRelationToExpr, type Relation } from '../moves/relation';
import { createRewriting, type Rewriting } from '../moves/rewriting';
import { DEFAULT_AXES, type Axes } from '../shared/axes';
import { startFieldRewriting } from './fieldErrors';
import { TEXT_KEY } from './fields';
import { findPlaneEquation } from './planeEquation';
import { createMismatchError } from './redirects';

/** The equation of a line or a parabola, as the user gave it. */
export interface GivenCurve {
  readonly statement: Expr;
  readonly axes: Axes;
  readonly rewriting: Rewriting;
}

/** Throws InputError unless `hasShape` accepts the left side minus the right side of the text. */
export function readTypedCurve(
  problem: Problem,
  hasShape: (polynomial: Polynomial, axes: Axes) => boolean,
  refusalKey: MessageKey
): GivenCurve {
  const typed = getEquationInput(problem, TEXT_KEY);
  const planeEquation = findPlaneEquation(typed);
  if (planeEquation === null) throw createMismatchError(problem, createMessage(refusalKey));
  const { equation, axes } = planeEquation;
  const rewriting = startFieldRewriting(equation, TEXT_KEY);
  const [left, right] = rewriting.result.sides;
  if (!hasShape(expandDifference(left, right), axes)) {
    throw createMismatchError(problem, createMessage(refusalKey));
  }
  return { statement: typed.kind === 'relation' ? typed : equation, axes, rewriting };
}

/** For an equation in x and y that is built from coefficient fields. */
export function createGivenCurve(equation: Relation): GivenCurve {
  const statement = convertRelationToExpr(equation);
  return { statement, axes: DEFAULT_AXES, rewriting: createRewriting(equation) };
}
