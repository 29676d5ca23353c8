import { solve } from '@/services/solver/solve';
import { printSteps } from '@test/support/printing';

export const QUADRATIC_METHODS = ['discriminant', 'completing-square', 'factoring'];
export const SYSTEM_METHODS = ['substitution', 'elimination', 'graph', 'determinants'];

export function solveText(solverId, text, method = null) {
  return solve(solverId, 'text', method, { text });
}

export function solveSystem(first, second, method = null) {
  return solve('linear-system', 'text', method, { first, second });
}

export function getAnswerData(solution, key) {
  return solution.branches[0]?.answers.find((answer) => answer.key === key)?.data;
}

export function getRoots(solution) {
  return getAnswerData(solution, 'roots').values.map((root) => root.double);
}

/** The formulas of each step, without its sentence. */
export function printFormulas(solution) {
  return printSteps(solution).map((step) => step.split(' | ').slice(1).join(' | '));
}
