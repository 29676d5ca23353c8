import { createMessage, formula, type Expr } from '@/services/math';
import type { Field, Inputs, Mode, Problem, Solver } from '../core';
import {
  createFields,
  createKnownsMode,
  listQuantities,
  readGivens,
  solveSystem,
  type Sample,
  type SystemDeclaration,
  type SystemResult,
} from '../planner';
import { describeProgression } from './describeProgression';
import { ARITHMETIC, GEOMETRIC, type ProgressionKind } from './progressionKinds';
import { ARITHMETIC_PROGRESSION, GEOMETRIC_PROGRESSION, GEOMETRIC_SERIES } from './systems';
import { solveFromTerms } from './termList';

const TERMS_FIELD: Field = {
  key: 'terms',
  kind: 'list',
  label: createMessage('sequences.firstTerms'),
  itemKind: 'number',
  minCount: 2,
  maxCount: 20,
};

/** A mode for each of `examples`, and the `terms` mode. A system with a position k offers it in all. */
function createModes(
  system: SystemDeclaration,
  template: Expr,
  examples: readonly Sample[],
  termsExample: Inputs
): Mode[] {
  const optionalFields = createFields(system, 'k' in system.quantities ? ['k'] : []).map(
    (field) => ({ ...field, isOptional: true })
  );
  const otherKeys = Object.keys(termsExample).filter((key) => key !== TERMS_FIELD.key);
  const termsMode: Mode = {
    id: 'terms',
    label: TERMS_FIELD.label,
    fields: [TERMS_FIELD, ...createFields(system, otherKeys), ...optionalFields],
    example: termsExample,
  };
  const modes = examples.map((example) => createKnownsMode(system, example, optionalFields));
  return [...modes, termsMode].map((mode) => ({ ...mode, template }));
}

function solveSequence(
  system: SystemDeclaration,
  kind: ProgressionKind,
  problem: Problem
): SystemResult {
  return problem.mode.id === 'terms'
    ? solveFromTerms(system, kind, problem)
    : solveSystem(system, problem, readGivens(problem, listQuantities(system)));
}

export const SEQUENCE_SOLVERS: readonly Solver[] = [
  {
    id: 'arithmetic-progression',
    modes: createModes(
      ARITHMETIC_PROGRESSION,
      formula`a_n = ${ARITHMETIC.getTermFormula()}`,
      [
        { a1: 3, d: 4, n: 10 },
        { a1: 5, n: 8, an: 26 },
        { a1: 2, d: 3, an: 50 },
        { d: -2, n: 12, an: 8 },
        { m: 3, am: 11, n: 8, an: 31 },
        { m: 4, am: 17, d: 5, n: 15 },
        { a1: 1, n: 20, sum: 400 },
      ],
      { terms: [7, 11, 15], n: 20 }
    ),
    solveProblem: (problem) =>
      describeProgression(ARITHMETIC, solveSequence(ARITHMETIC_PROGRESSION, ARITHMETIC, problem)),
  },
  {
    id: 'geometric-progression',
    modes: createModes(
      GEOMETRIC_PROGRESSION,
      formula`a_n = ${GEOMETRIC.getTermFormula()}`,
      [
        { a1: 3, q: 2, n: 6 },
        { a1: 2, n: 5, an: 162 },
        { a1: 5, q: 2, an: 320 },
        { q: 3, n: 4, an: 54 },
        { m: 2, am: 6, n: 5, an: 48 },
        { m: 3, am: 16, q: '1/2', n: 7 },
        { q: 2, n: 5, sum: 93 },
      ],
      { terms: [2, 6, 18], n: 6 }
    ),
    solveProblem: (problem) =>
      describeProgression(GEOMETRIC, solveSequence(GEOMETRIC_PROGRESSION, GEOMETRIC, problem)),
  },
  {
    id: 'geometric-series',
    modes: createModes(
      GEOMETRIC_SERIES,
      formula`S = a1 + a1 q + a1 q^2 + ellipsis`,
      [
        { a1: 6, q: '1/3' },
        { a1: 4, sum: 16 },
        { q: '-1/2', sum: 8 },
      ],
      { terms: [8, 4, 2] }
    ),
    solveProblem: (problem) => solveSequence(GEOMETRIC_SERIES, GEOMETRIC, problem).working,
  },
];
