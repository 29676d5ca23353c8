import { createMessage, createPower, createProduct, createValue, type Expr } from '@/services/math';
import type { PrimePower } from '../core';

export const GCD_SYMBOL: Expr = { kind: 'words', message: createMessage('algebra.gcd.symbol') };
export const LCM_SYMBOL: Expr = { kind: 'words', message: createMessage('algebra.lcm.symbol') };

/** Printed with every digit, however many there are. */
export function createIntegerLiteral(digits: string): Expr {
  return { kind: 'number', value: createValue(BigInt(digits)), literal: digits };
}

/** 2⁴ · 3. `primePowers` must not be empty. */
export function createPrimeProduct(primePowers: readonly PrimePower[]): Expr {
  return createProduct(
    primePowers.map(([prime, exponent]) => (exponent === 1 ? prime : createPower(prime, exponent)))
  );
}

export function isSinglePrime(primePowers: readonly PrimePower[]): boolean {
  return primePowers.length === 1 && primePowers[0][1] === 1;
}
