import { useMemo } from 'react';
import { useSettings } from '@/hooks/useSettings';
import type { Solution, SolveRequest } from '@/services/solver/core';
import { solve } from '@/services/solver/solve';
import { useStoreSelector } from '@/store/StoreProvider';

/** The Solution of a request. It is solved again when a setting changes the mathematics. */
export function useSolution({ solverId, mode, method, inputs }: SolveRequest): Solution {
  const { angleUnit, pi } = useSettings();
  // Each submission creates its own `inputs` object. Only the method can change while it is kept.
  const submittedSolution = useStoreSelector(({ submission, settings }) => {
    const isSubmitted =
      submission?.request.inputs === inputs &&
      submission.request.method === method &&
      submission.settings === settings;
    return isSubmitted ? submission.solution : null;
  });
  return useMemo(
    () => submittedSolution ?? solve(solverId, mode, method, inputs, { angleUnit, pi }),
    [submittedSolution, solverId, mode, method, inputs, angleUnit, pi]
  );
}
