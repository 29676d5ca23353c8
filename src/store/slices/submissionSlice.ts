import type { MathSettings, Solution, SolveRequest } from '@/services/solver/core';
import { solveRequest } from '@/services/solver/solve';
import type { SliceContext } from '../types';

interface Submission {
  readonly request: SolveRequest;
  readonly settings: MathSettings;
  readonly solution: Solution;
}

/**
 * Passes a Solution from the screen that validates a request to the screen that shows it, since
 * route params must be serializable. It is not stored, and every submission is solved anew.
 */
export interface SubmissionSlice {
  submission: Submission | null;
  submitRequest: (request: SolveRequest) => Solution;
}

export function createSubmissionSlice({ set, get }: SliceContext): SubmissionSlice {
  return {
    submission: null,
    submitRequest: (request) => {
      const { settings } = get();
      const solution = solveRequest(request, settings);
      set({ submission: { request, settings, solution } });
      return solution;
    },
  };
}
