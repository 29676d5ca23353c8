import { createMessage, MathError } from '@/services/math';
import { ReadError } from '@/services/math/reader/readError';
import { getSolver } from './catalog/registry';
import { isSolverId } from './catalog/sections';
import { InputError, type InputIssue } from './core/inputError';
import type { Problem } from './core/problem';
import { getInputIssue, readFields } from './core/readFields';
import type { Solution } from './core/solutionTypes';
import type { Inputs, MathSettings, Solver, SolveRequest } from './core/solverTypes';
import { createDefaultStatement } from './core/statement';
import { validateAccuracy } from './core/validateAccuracy';

export const DEFAULT_MATH_SETTINGS: MathSettings = { angleUnit: 'deg', pi: 'exact' };

/**
 * Works one problem. It is pure and never throws: a problem that cannot be worked has the status
 * `invalid`. A null `mode` or `method` selects the solver's first.
 */
export function solve(
  solverId: string,
  mode: string | null,
  method: string | null,
  inputs: Inputs,
  settings: MathSettings = DEFAULT_MATH_SETTINGS
): Solution {
  if (!isSolverId(solverId))
    return createRefusal([{ message: createMessage('solve.unknownRequest') }]);
  try {
    return runSolver(getSolver(solverId), mode, method, inputs, settings);
  } catch (error) {
    if (error instanceof InputError) return createRefusal([error.issue], error.redirect);
    if (error instanceof ReadError || error instanceof MathError)
      return createRefusal([getInputIssue(error)]);
    // No sentence shows `cause`. It lets a test or `npm run solve` report the defect.
    const cause = error instanceof Error ? String(error.stack) : String(error);
    return createRefusal([{ message: createMessage('solve.internalError', { cause }) }]);
  }
}

export function solveRequest(
  { solverId, mode, method, inputs }: SolveRequest,
  settings: MathSettings
): Solution {
  return solve(solverId, mode, method, inputs, settings);
}

function runSolver(
  solver: Solver,
  modeId: string | null,
  methodId: string | null,
  inputs: Inputs,
  settings: MathSettings
): Solution {
  const mode = findOrFirst(solver.modes, modeId);
  const method = solver.methods ? findOrFirst(solver.methods, methodId)?.id : null;
  if (mode === undefined || method === undefined) {
    return createRefusal([{ message: createMessage('solve.unknownRequest') }]);
  }
  const integerStyle = solver.prefersDecimals ? 'auto' : 'fraction';
  const { entries, issues } = readFields(mode.fields, inputs, { integerStyle });
  if (issues.length > 0) return createRefusal(issues);

  const problem: Problem = { mode, method, settings, inputs, entries };
  const working = solver.solveProblem(problem);
  validateAccuracy(working);
  return {
    status: working.status ?? 'ok',
    message: working.message ?? null,
    issues: [],
    redirect: null,
    statement: working.statement ?? createDefaultStatement(problem),
    steps: working.steps,
    branches: working.branches,
    graph: working.graph ?? null,
    notes: working.notes ?? [],
  };
}

function findOrFirst<Item extends { id: string }>(
  items: readonly Item[],
  id: string | null
): Item | undefined {
  return id ? items.find((item) => item.id === id) : items[0];
}

function createRefusal(
  issues: readonly InputIssue[],
  redirect: SolveRequest | null = null
): Solution {
  return {
    status: 'invalid',
    message: issues[0].message,
    issues,
    redirect,
    statement: null,
    steps: [],
    branches: [],
    graph: null,
    notes: [],
  };
}
