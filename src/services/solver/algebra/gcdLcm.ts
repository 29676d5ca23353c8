import bigInt from 'big-integer';
import {
  createList,
  createMessage,
  createProduct,
  createSymbol,
  formula,
  type Expr,
} from '@/services/math';
import {
  createStep,
  getNumbersInput,
  InputError,
  type Answer,
  type PrimePower,
  type Problem,
  type Solver,
  type Step,
  type Working,
} from '../core';
import { createEuclideanSteps } from './euclideanAlgorithm';
import { factorizeInteger } from './factorize';
import {
  createIntegerLiteral,
  createPrimeProduct,
  GCD_SYMBOL,
  isSinglePrime,
  LCM_SYMBOL,
} from './integerExpressions';
import { validateIntegerLimit } from './integerLimit';

type Factorization = readonly PrimePower[];

const TEMPLATE_ARGUMENTS: Expr = {
  kind: 'group',
  operand: createList('plain', ['a', 'b', 'ellipsis'].map(createSymbol)),
};

export const GCD_LCM_SOLVER: Solver = {
  id: 'gcd-lcm',
  modes: [
    {
      id: 'numbers',
      label: createMessage('algebra.field.numbers'),
      fields: [
        {
          kind: 'list',
          key: 'numbers',
          label: createMessage('algebra.field.numbers'),
          itemKind: 'integer',
          minCount: 2,
          maxCount: 10,
        },
      ],
      template: createList(
        'plain',
        [GCD_SYMBOL, LCM_SYMBOL].map((symbol) => createProduct([symbol, TEMPLATE_ARGUMENTS]))
      ),
      example: { numbers: [48, 180] },
    },
  ],
  solveProblem: solveGcdAndLcm,
};

function solveGcdAndLcm(problem: Problem): Working {
  const integers = getNumbersInput(problem, 'numbers').map((value) =>
    validateIntegerLimit(value, 'numbers')
  );
  const magnitudes = integers.filter((integer) => integer !== 0).map(Math.abs);
  if (magnitudes.length === 0) {
    throw new InputError({ message: createMessage('algebra.error.allZero'), fieldKey: 'numbers' });
  }
  const hasZero = magnitudes.length < integers.length;
  const bigIntegers = magnitudes.map((magnitude) => bigInt(magnitude));
  const gcd = bigIntegers.reduce(bigInt.gcd).toString();
  const lcm = hasZero ? '0' : bigIntegers.reduce(bigInt.lcm).toString();

  const distinctMagnitudes = [...new Set(magnitudes)];
  const factorizations = distinctMagnitudes.map(factorizeInteger);
  const steps = [
    ...createSignSteps(integers),
    ...(hasZero
      ? [createStep(createMessage('algebra.gcd.skipZero'), createList('plain', magnitudes))]
      : []),
    ...distinctMagnitudes.map((integer, index) =>
      createFactorizationStep(integer, factorizations[index])
    ),
    createGcdStep(factorizations, gcd),
    createLcmStep(factorizations, lcm),
    ...createEuclideanSteps(distinctMagnitudes),
  ];
  return {
    steps,
    branches: [{ answers: [createIntegerAnswer('gcd', gcd), createIntegerAnswer('lcm', lcm)] }],
  };
}

function createSignSteps(integers: readonly number[]): Step[] {
  const equalities = [...new Set(integers)]
    .filter((integer) => integer < 0)
    .map((integer) => formula`abs(${integer}) = ${-integer}`);
  return equalities.length === 0
    ? []
    : [createStep(createMessage('algebra.gcd.dropSigns'), createList('plain', equalities))];
}

function createFactorizationStep(integer: number, factorization: Factorization): Step {
  if (integer === 1) return createStep(createMessage('algebra.factor.one'));
  if (isSinglePrime(factorization))
    return createStep(createMessage('algebra.factor.prime', { integer }));
  return createStep(
    createMessage('algebra.factor.product', { integer }),
    formula`${integer} = ${createPrimeProduct(factorization)}`
  );
}

function createGcdStep(factorizations: readonly Factorization[], gcd: string): Step {
  if (gcd === '1')
    return createStep(createMessage('algebra.gcd.coprime'), formula`${GCD_SYMBOL} = 1`);
  const lowestPowers = selectPowers(factorizations, Math.min);
  return createStep(
    createMessage('algebra.gcd.lowestPowers'),
    createResultEquality(GCD_SYMBOL, lowestPowers, gcd)
  );
}

function createLcmStep(factorizations: readonly Factorization[], lcm: string): Step {
  if (lcm === '0') return createStep(createMessage('algebra.lcm.zero'), formula`${LCM_SYMBOL} = 0`);
  if (lcm === '1') return createStep(createMessage('algebra.lcm.one'), formula`${LCM_SYMBOL} = 1`);
  const highestPowers = selectPowers(factorizations, Math.max);
  return createStep(
    createMessage('algebra.lcm.highestPowers'),
    createResultEquality(LCM_SYMBOL, highestPowers, lcm)
  );
}

/** Each prime with the exponent that `selectExponent` picks. A missing prime has the exponent 0. */
function selectPowers(
  factorizations: readonly Factorization[],
  selectExponent: (...exponents: number[]) => number
): Factorization {
  const exponentMaps = factorizations.map((factorization) => new Map(factorization));
  const primes = [...new Set(factorizations.flat().map(([prime]) => prime))].sort(
    (left, right) => left - right
  );
  return primes
    .map((prime): PrimePower => [
      prime,
      selectExponent(...exponentMaps.map((exponents) => exponents.get(prime) ?? 0)),
    ])
    .filter(([, exponent]) => exponent > 0);
}

function createResultEquality(symbol: Expr, factorization: Factorization, digits: string): Expr {
  const result = createIntegerLiteral(digits);
  if (isSinglePrime(factorization)) return formula`${symbol} = ${result}`;
  return formula`${symbol} = ${createPrimeProduct(factorization)} = ${result}`;
}

function createIntegerAnswer(key: 'gcd' | 'lcm', digits: string): Answer {
  return {
    key,
    label: createMessage(`algebra.answer.${key}`),
    data: { kind: 'integer', digits },
    lines: [createIntegerLiteral(digits)],
  };
}
