import { createI18n } from '@/i18n/createI18n';
import { createPrintOptions } from '@/i18n/printOptions';
import { printText } from '@/services/math/printing/printText';
import { printStep } from '@/services/solver/solutionText';

export const englishI18n = createI18n('en');
export const ENGLISH = createPrintOptions(englishI18n.t, 'en', 4);

export function printExpr(expr, overrides = {}) {
  return printText(expr, { ...ENGLISH, ...overrides });
}

/** One line for each step: its sentences and formulas, separated by " | ". */
export function printSteps(solution) {
  return solution.steps.map((step) => printStep(step, ENGLISH).replace(/\n +/g, ' | '));
}

export function printMessage(solution) {
  return ENGLISH.translate(solution.message);
}

/** The displayed lines of the answer `key`, separated by "; ". */
export function printAnswer(solution, key, branchIndex = 0) {
  const answer = solution.branches[branchIndex].answers.find((candidate) => candidate.key === key);
  return answer.lines.map((line) => printExpr(line)).join('; ');
}
