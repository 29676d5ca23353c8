import { ALGEBRA_SOLVERS } from '../algebra';
import { ANALYTIC_SOLVERS } from '../analytic';
import type { Solver } from '../core';
import { EQUATION_SOLVERS } from '../equations';
import { GEOMETRY_SOLVERS } from '../geometry';
import { SEQUENCE_SOLVERS } from '../sequences';
import { VECTOR_SOLVERS } from '../vectors';
import { getHomeSection, type SectionId, type SolverId } from './sections';

/** Functions, so that with inline requires a topic's modules are evaluated on first use. */
const SOLVER_LOADERS: Readonly<Record<SectionId, () => readonly Solver[]>> = {
  geometry: () => GEOMETRY_SOLVERS,
  equations: () => EQUATION_SOLVERS,
  'analytic-geometry': () => ANALYTIC_SOLVERS,
  'quadratic-function': () => EQUATION_SOLVERS,
  'linear-function': () => EQUATION_SOLVERS,
  'linear-system': () => EQUATION_SOLVERS,
  'circle-equation': () => ANALYTIC_SOLVERS,
  sequences: () => SEQUENCE_SOLVERS,
  algebra: () => ALGEBRA_SOLVERS,
  vectors: () => VECTOR_SOLVERS,
};

export function getSolver(solverId: SolverId): Solver {
  const solvers = SOLVER_LOADERS[getHomeSection(solverId).id]();
  const solver = solvers.find((candidate) => candidate.id === solverId);
  if (!solver) throw new Error(`Solver is listed but not registered: solverId=${solverId}`);
  return solver;
}
