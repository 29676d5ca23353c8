import { createMessage, type Message } from '@/services/math';
import {
  getEquationInput,
  InputError,
  type Inputs,
  type Problem,
  type SolveRequest,
} from '../../core';
import { findFittingSolver, type TextSolverId } from './classification';
import { TEXT_KEY } from './fields';

/** Refuses typed text with a redirect to the solver that fits it, or else with `reason`. */
export function createMismatchError(problem: Problem, reason: Message): InputError {
  const solverId = findFittingSolver(getEquationInput(problem, TEXT_KEY));
  if (solverId === null) return new InputError({ message: reason, fieldKey: TEXT_KEY });
  const inputs = { [TEXT_KEY]: problem.inputs[TEXT_KEY] };
  return createRedirectError(TEXT_KEY, solverId, TEXT_KEY, inputs);
}

export function createDegreeError(problem: Problem, degree: number): InputError {
  return createMismatchError(problem, createMessage('equations.refusal.degree', { degree }));
}

export function createRedirectError(
  fieldKey: string,
  solverId: TextSolverId | 'linear-slope-intercept',
  mode: string,
  inputs: Inputs
): InputError {
  const redirect: SolveRequest = { solverId, mode, method: null, inputs };
  const message = createMessage(`equations.redirect.${solverId}`);
  return new InputError({ message, fieldKey }, redirect);
}
