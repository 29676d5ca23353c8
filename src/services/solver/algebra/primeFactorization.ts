import {
  createChain,
  createMessage,
  createProduct,
  createTable,
  createValue,
  formula,
  type Expr,
} from '@/services/math';
import {
  createNumberAnswer,
  createStep,
  getNumberInput,
  InputError,
  type Answer,
  type PrimePower,
  type Problem,
  type Solver,
  type Step,
  type Working,
} from '../core';
import { factorizeInteger } from './factorize';
import { createPrimeProduct, isSinglePrime } from './integerExpressions';
import { validateIntegerLimit } from './integerLimit';

export const PRIME_FACTORIZATION_SOLVER: Solver = {
  id: 'prime-factorization',
  modes: [
    {
      id: 'n',
      label: createMessage('algebra.field.number'),
      fields: [
        {
          kind: 'integer',
          key: 'n',
          label: createMessage('algebra.field.number'),
          symbol: formula`n`,
        },
      ],
      template: formula`n = p1^k1 * p2^k2 * ellipsis`,
      example: { n: 360 },
    },
  ],
  solveProblem: solvePrimeFactorization,
};

function solvePrimeFactorization(problem: Problem): Working {
  const integer = validateIntegerLimit(getNumberInput(problem, 'n'), 'n');
  if (integer < 2)
    throw new InputError({ message: createMessage('algebra.error.belowTwo'), fieldKey: 'n' });

  const primePowers = factorizeInteger(integer);
  const choiceCounts = primePowers.map(([, exponent]) => exponent + 1);
  const divisorCount = choiceCounts.reduce((product, count) => product * count);
  const divisorWorking = createChain([
    createProduct(primePowers.map(([, exponent]) => formula`${exponent} + 1`)),
    createProduct(choiceCounts),
    divisorCount,
  ]);
  const factorsAnswer: Answer = {
    key: 'factors',
    label: createMessage('algebra.answer.factors'),
    data: { kind: 'factors', primePowers },
    lines: [createPrimeProduct(primePowers)],
  };
  const countHeading = { key: 'divisorCount', label: createMessage('algebra.answer.divisorCount') };
  return {
    steps: [
      ...createFactoringSteps(integer, primePowers),
      createStep(createMessage('algebra.factor.countDivisors'), divisorWorking),
    ],
    branches: [
      { answers: [factorsAnswer, createNumberAnswer(countHeading, createValue(divisorCount))] },
    ],
  };
}

function createFactoringSteps(integer: number, primePowers: readonly PrimePower[]): Step[] {
  const ladder = createDivisionLadder(integer, primePowers);
  if (isSinglePrime(primePowers))
    return [createStep(createMessage('algebra.factor.prime', { integer }), ladder)];
  return [
    createStep(createMessage('algebra.factor.ladder'), ladder),
    createStep(
      createMessage('algebra.factor.collect'),
      formula`${integer} = ${createPrimeProduct(primePowers)}`
    ),
  ];
}

/** Each quotient beside the prime that divides it next. The last row holds only the 1. */
function createDivisionLadder(integer: number, primePowers: readonly PrimePower[]): Expr {
  const rows: number[][] = [];
  let quotient = integer;
  for (const [prime] of primePowers) {
    for (; quotient % prime === 0; quotient /= prime) rows.push([quotient, prime]);
  }
  return createTable('ladder', [...rows, [1]]);
}
