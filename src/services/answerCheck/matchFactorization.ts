import { evaluateExpr, getInteger, unwrapGroup, type Expr } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { readNumber } from '@/services/math/reader/readText';
import type { PrimePower } from '@/services/solver/core';
import type { Match } from './match';
import { removeNamePrefix } from './typedValues';

/** Accepts the primes in any order, as powers or repeated, and x as the multiplication sign. */
export function matchFactorization(
  text: string,
  primePowers: readonly PrimePower[],
  options: PrintOptions
): Match {
  const { expr, value } = readNumber(removeNamePrefix(text).replace(/x/gi, '*'), options);
  const expectedProduct = primePowers.reduce(
    (product, [prime, exponent]) => product * BigInt(prime) ** BigInt(exponent),
    1n
  );
  if (getInteger(value) !== expectedProduct) return 'wrong';
  const primes = primePowers.map(([prime]) => prime);
  return listBases(expr).every((base) => primes.includes(base)) ? 'exact' : 'notPrime';
}

function listBases(expr: Expr): number[] {
  const factor = unwrapGroup(expr);
  if (factor.kind === 'product') return factor.factors.flatMap(listBases);
  return factor.kind === 'power' ? listBases(factor.base) : [evaluateExpr(factor).double];
}
