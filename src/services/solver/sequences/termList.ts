import {
  areValuesEqual,
  createChain,
  createMessage,
  createNumber,
  createRelation,
  createSymbol,
  evaluateExpr,
  type Expr,
  type Value,
} from '@/services/math';
import {
  createStep,
  getNumbersInput,
  InputError,
  type Problem,
  type Step,
  type Working,
} from '../core';
import {
  listQuantities,
  readGivens,
  solveSystem,
  type SystemDeclaration,
  type SystemResult,
} from '../planner';
import type { ProgressionKind } from './progressionKinds';

/** Solves `system` from the first two of the listed terms. Throws InputError if another deviates. */
export function solveFromTerms(
  system: SystemDeclaration,
  kind: ProgressionKind,
  problem: Problem
): SystemResult {
  const terms = getNumbersInput(problem, 'terms');
  const quantities = listQuantities(system);
  const termGivens = terms.slice(0, 2).flatMap((value, index) =>
    quantities
      .filter(({ key }) => key === `a${index + 1}`)
      .map((quantity) => ({
        // An issue with this value is shown at the list.
        quantity: { ...quantity, key: 'terms' },
        value,
        typed: { expr: createNumber(value), value },
      }))
  );
  const result = solveSystem(system, problem, [...termGivens, ...readGivens(problem, quantities)]);
  if (terms.length === 2) return result;
  return { ...result, working: prependStep(checkTerms(kind, terms), result.working) };
}

function checkTerms(kind: ProgressionKind, terms: readonly Value[]): Step {
  const numbers = terms.map((value): Expr => ({ ...createNumber(value), isSubstituted: true }));
  const changes = numbers.slice(1).map((term, index) => kind.createChange(term, numbers[index]));
  const change = evaluateExpr(changes[0]);
  for (let index = 2; index < terms.length; index += 1) {
    const expected = evaluateExpr(kind.createNextTerm(terms[index - 1], change));
    if (areValuesEqual(terms[index], expected)) continue;
    const term = createRelation(createSymbol(`a${index + 1}`), '=', expected);
    throw new InputError({ message: createMessage(kind.mismatchKey, { term }), fieldKey: 'terms' });
  }
  return createStep(createMessage(kind.checkKey), null, createChain([...changes, change]));
}

function prependStep(step: Step, working: Working): Working {
  return {
    ...working,
    steps: [step, ...working.steps],
    branches: working.branches.map(({ answers }) => ({
      answers: answers.map((answer) => ({
        ...answer,
        stepIndexes: answer.stepIndexes && [0, ...answer.stepIndexes.map((index) => index + 1)],
      })),
    })),
  };
}
