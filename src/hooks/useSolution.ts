import { useMemo } from 'react';
import type { Solution, SolveRequest } from '@/services/solver/core';
import { solve } from '@/services/solver/solve';
import { useSettings } from './useSettings';

/** The Solution of a request. It is solved again when a setting changes the mathematics. */
export function useSolution({ solverId, mode, method, inputs }: SolveRequest): Solution {
  const { angleUnit, pi } = useSettings();
  return useMemo(
    () => solve(solverId, mode, method, inputs, { angleUnit, pi }),
    [solverId, mode, method, inputs, angleUnit, pi]
  );
}
