import type { ReadIssue } from '@/services/math/reader/readError';
import type { SolveRequest } from './solverTypes';

export interface InputIssue extends ReadIssue {
  /** The field at fault. Absent if the inputs are wrong only together. */
  readonly fieldKey?: string;
  /** The scalar at fault within a tuple or a list. */
  readonly itemIndex?: number;
}

/** Thrown by a solver to refuse a problem. `solve` returns it as the status `invalid`. */
export class InputError extends Error {
  readonly issue: InputIssue;
  readonly redirect: SolveRequest | null;

  constructor(issue: InputIssue, redirect: SolveRequest | null = null) {
    super(`Input is invalid: key=${issue.message.key}, fieldKey=${issue.fieldKey}`);
    this.issue = issue;
    this.redirect = redirect;
  }
}
