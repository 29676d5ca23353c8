import { createMessage, negateValue } from '@/services/math';
import { createStep, type Derivation, type LineCoefficients } from '../../core';
import { createStandardEquation } from '../line/lineForms';
import { createRewriting, prependSteps } from '../moves/rewriting';
import { DEFAULT_AXES } from '../shared/axes';
import { solveByElimination } from './eliminationMethod';
import { createSystemExpr, type SystemOutcome } from './system';

/** Writes two lines as a system, and solves it by elimination. */
export function solveLinePair(
  first: LineCoefficients,
  second: LineCoefficients
): Derivation<SystemOutcome> {
  const rows = [first, second].map(([a, b, c]) => createStandardEquation(a, b, negateValue(c)));
  return prependSteps(
    [createStep(createMessage('equations.system.fromLines'), createSystemExpr(rows))],
    solveByElimination({ equations: rows.map(createRewriting), axes: DEFAULT_AXES })
  );
}
