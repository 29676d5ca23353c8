import fc from 'fast-check';
import { getSolver } from '@/services/solver/catalog/registry';
import type { MathSettings, Solution, SolveRequest } from '@/services/solver/core';
import { solveRequest } from '@/services/solver/solve';
import { assertProperty } from '../fault';
import { PROBLEM } from '../generators/problems';
import { verifyRendering, verifyText } from '../oracles/verifyDisplay';
import { verifyDrawings } from '../oracles/verifyDrawings';
import { verifySolution } from '../oracles/verifySolution';
import { createEnglishOptions, NUMBER_FORMAT } from '../printOptions';
import { createTrials } from '../trial';

/** Speech, typesetting and drawing cost several times as much as solving, so they are sampled. */
const IS_RENDERED = fc.nat(3).map((draw) => draw === 0);

export const SOLVER_TRIALS = createTrials(
  fc.record({ problem: PROBLEM, format: NUMBER_FORMAT, isRendered: IS_RENDERED }),
  ({ problem: { request, settings, isMutated }, format, isRendered }) => {
    const solution = solveAndVerify(request, settings);
    const options = createEnglishOptions(format);
    // With no decimal places, 0.7x is rightly shown as 1x.
    verifyText(solution, options, !isMutated && format.decimals > 0);
    if (solution.redirect) solveAndVerify(solution.redirect, settings);
    if (!isRendered) return;
    verifyRendering(solution, options);
    verifyDrawings(request.solverId, solution, options);
  }
);

export function solveAndVerify(request: SolveRequest, settings: MathSettings): Solution {
  const solution = solveRequest(request, settings);
  const { status, message, steps } = solution;
  assertProperty(message?.key !== 'solve.internalError', 'Internal error', message?.params);
  assertProperty(status === 'ok' || message !== null, 'Message is missing');
  assertProperty(status === 'invalid' || steps.length > 0, 'Steps are missing');
  const mode = getSolver(request.solverId).modes.find(({ id }) => id === request.mode);
  if (mode) verifySolution(request, mode, settings, solution);
  return solution;
}
