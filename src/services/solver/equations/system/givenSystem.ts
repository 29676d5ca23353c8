import { createMessage, type RelationExpr } from '@/services/math';
import { getEquationInput, InputError, type Problem } from '../../core';
import { getRelationDegree } from '../input/classification';
import { createLettersMessage, requireEquation, startFieldRewriting } from '../input/fieldErrors';
import { isTextMode, listNumberInputs } from '../input/fields';
import { respellLetters } from '../input/planeEquation';
import { createStandardEquation } from '../line/lineForms';
import { convertRelationToExpr } from '../moves/relation';
import { createRewriting, type Rewriting } from '../moves/rewriting';
import { DEFAULT_AXES } from '../shared/axes';
import type { System } from './system';
import { findSystemAxes, listSystemLetters } from './systemAxes';

export interface GivenSystem extends System {
  /** The two equations as the user gave them. */
  readonly statements: readonly RelationExpr[];
}

export function readGivenSystem(problem: Problem): GivenSystem {
  if (isTextMode(problem)) return readTypedSystem(problem);
  const [a1, b1, c1, a2, b2, c2] = listNumberInputs(problem);
  const rows = [createStandardEquation(a1, b1, c1), createStandardEquation(a2, b2, c2)];
  return {
    statements: rows.map(convertRelationToExpr),
    equations: rows.map(createRewriting),
    axes: DEFAULT_AXES,
  };
}

function readTypedSystem(problem: Problem): GivenSystem {
  const keys = problem.mode.fields.map((field) => field.key);
  const typed = keys.map((key) => requireEquation(getEquationInput(problem, key), key));
  const axes = findSystemAxes(typed);
  if (axes === null) {
    const letters = listSystemLetters(typed);
    const message =
      letters.length > 2
        ? createLettersMessage('equations.refusal.tooManyInSystem', letters)
        : createMessage('equations.refusal.tooFewInSystem');
    throw new InputError({ message });
  }
  const statements = typed.map((equation) => respellLetters(equation, axes));
  const equations = statements.map((statement, index) =>
    startLinearEquation(statement, keys[index])
  );
  return { statements, equations, axes };
}

function startLinearEquation(statement: RelationExpr, fieldKey: string): Rewriting {
  const rewriting = startFieldRewriting(statement, fieldKey);
  if (getRelationDegree(rewriting.result.sides) > 1) {
    throw new InputError({ message: createMessage('equations.refusal.notLinear'), fieldKey });
  }
  return rewriting;
}
