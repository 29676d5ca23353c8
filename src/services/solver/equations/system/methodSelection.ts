import {
  compute,
  createMessage,
  divideValues,
  formula,
  hasEnoughCorrectDigits,
  isZero,
  negateValue,
  type Value,
} from '@/services/math';
import { createStep, type Derivation, type LineCoefficients } from '../../core';
import { prependSteps } from '../moves/rewriting';
import { solveByDeterminants } from './determinantMethod';
import { solveByElimination } from './eliminationMethod';
import { solveByGraph } from './graphMethod';
import { solveBySubstitution } from './substitutionMethod';
import { concludeSystem, deriveRows, type System, type SystemOutcome } from './system';

/** A method that is further than this from Cramer's rule has lost digits to cancellation. */
const MAX_RELATIVE_ERROR = 1e-10;

/** `rows` are the coefficients of the equations of `system`. */
export function solveByMethod(
  system: System,
  rows: readonly LineCoefficients[],
  method: string | null
): Derivation<SystemOutcome> {
  if (!rows.every(hasUnknown)) return solveDegenerateSystem(system, rows);
  if (method === 'determinants') return solveByDeterminants(system);
  const derivation = applySystemMethod(method, system);
  // Substituting a rounded value back can cancel all its digits. Cramer's rule substitutes nothing.
  if (agreesWithCramersRule(derivation.result, rows)) return derivation;
  const notice = createStep(createMessage('equations.system.unstable'));
  return prependSteps([notice], solveByDeterminants(system));
}

export function hasUnknown([a, b]: LineCoefficients): boolean {
  return !isZero(a) || !isZero(b);
}

function applySystemMethod(method: string | null, system: System): Derivation<SystemOutcome> {
  if (method === 'elimination') return solveByElimination(system);
  if (method === 'graph') return solveByGraph(system);
  return solveBySubstitution(system);
}

/** An equation without unknowns decides the system before any method starts. */
function solveDegenerateSystem(
  system: System,
  rows: readonly LineCoefficients[]
): Derivation<SystemOutcome> {
  const falseRow = rows.find((row) => !hasUnknown(row) && !isZero(row[2]));
  const conclusion = falseRow
    ? concludeSystem(
        'none',
        'equations.system.falseEquation',
        formula`0 != ${negateValue(falseRow[2])}`
      )
    : concludeSystem('infinite', 'equations.system.trueEquation', formula`0 = 0`);
  return prependSteps(deriveRows(system).steps, conclusion);
}

function agreesWithCramersRule(
  outcome: SystemOutcome,
  [first, second]: readonly LineCoefficients[]
): boolean {
  const computeMinor = (left: number, right: number): Value =>
    compute`${first[left]} ${second[right]} - ${second[left]} ${first[right]}`;
  const main = computeMinor(0, 1);
  const replaced = [computeMinor(1, 2), computeMinor(2, 0)];
  if (isZero(main)) return outcome.kind === (replaced.every(isZero) ? 'infinite' : 'none');
  if (outcome.kind !== 'unique') return false;
  return replaced.every((determinant, index) => {
    const expected = divideValues(determinant, main);
    const deviation = Math.abs(outcome.point[index].double - expected.double);
    return (
      hasEnoughCorrectDigits(expected) &&
      deviation <= MAX_RELATIVE_ERROR * Math.abs(expected.double)
    );
  });
}
