import type { Solver } from '../core';
import { GCD_LCM_SOLVER } from './gcdLcm';
import { PRIME_FACTORIZATION_SOLVER } from './primeFactorization';

export const ALGEBRA_SOLVERS: readonly Solver[] = [GCD_LCM_SOLVER, PRIME_FACTORIZATION_SOLVER];
