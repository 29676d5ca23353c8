import { createMessage, formula, isZero, negateValue } from '@/services/math';
import { createStep, type Derivation, type LineCoefficients } from '../../core';
import { prependSteps } from '../moves/rewriting';
import { solveByDeterminants } from './determinantMethod';
import { solveByElimination } from './eliminationMethod';
import { solveByGraph } from './graphMethod';
import { solveBySubstitution } from './substitutionMethod';
import { createConclusion, deriveRows, type System, type SystemOutcome } from './system';

/** A method that is further than this from Cramer's rule has lost digits to cancellation. */
const MAX_RELATIVE_ERROR = 1e-10;

/** `rows` are the coefficients of the equations of `system`. */
export function solveSystem(
  system: System,
  rows: readonly LineCoefficients[],
  method: string | null
): Derivation<SystemOutcome> {
  if (!rows.every(hasUnknown)) return solveDegenerateSystem(system, rows);
  const derivation = applyMethod(method, system);
  // Substituting a rounded value back can cancel all its digits. Cramer's rule substitutes nothing.
  const reference = solveByDeterminants(system);
  if (matchesReference(derivation.result, reference.result)) return derivation;
  return prependSteps([createStep(createMessage('equations.system.unstable'))], reference);
}

export function hasUnknown([a, b]: LineCoefficients): boolean {
  return !isZero(a) || !isZero(b);
}

function applyMethod(method: string | null, system: System): Derivation<SystemOutcome> {
  if (method === 'elimination') return solveByElimination(system);
  if (method === 'graph') return solveByGraph(system);
  if (method === 'determinants') return solveByDeterminants(system);
  return solveBySubstitution(system);
}

/** An equation without unknowns decides the system before any method starts. */
function solveDegenerateSystem(
  system: System,
  rows: readonly LineCoefficients[]
): Derivation<SystemOutcome> {
  const falseRow = rows.find((row) => !hasUnknown(row) && !isZero(row[2]));
  const conclusion = falseRow
    ? createConclusion(
        'none',
        'equations.system.falseEquation',
        formula`0 != ${negateValue(falseRow[2])}`
      )
    : createConclusion('infinite', 'equations.system.trueEquation', formula`0 = 0`);
  return prependSteps(deriveRows(system).steps, conclusion);
}

function matchesReference(outcome: SystemOutcome, reference: SystemOutcome): boolean {
  if (outcome.kind !== 'unique' || reference.kind !== 'unique')
    return outcome.kind === reference.kind;
  return reference.point.every(
    ({ double }, index) =>
      Math.abs(outcome.point[index].double - double) <= MAX_RELATIVE_ERROR * Math.abs(double)
  );
}
