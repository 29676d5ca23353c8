import { getSolver } from '@/services/solver/catalog/registry';
import { DEFAULT_MATH_SETTINGS, solve } from '@/services/solver/solve';
import { ENGLISH, printAnswer } from './printing';

/**
 * Solves a request such as 'cone r=3 h=4' in the mode with the fewest fields that fits its keys.
 * The items of a list are separated by semicolons.
 */
export function solveKnowns(request, settings = {}, method = null) {
  const [solverId, ...assignments] = request.split(' ');
  const inputs = Object.fromEntries(
    assignments
      .map((assignment) => assignment.split('='))
      .map(([key, text]) => [key, text.includes(';') ? text.split(';') : text])
  );
  const [mode] = getSolver(solverId)
    .modes.filter(({ fields }) =>
      fields.every(({ key, isOptional }) => isOptional || key in inputs)
    )
    .filter(({ fields }) =>
      Object.keys(inputs).every((key) => fields.some((field) => field.key === key))
    )
    .sort((left, right) => left.fields.length - right.fields.length);
  return solve(solverId, mode.id, method, inputs, { ...DEFAULT_MATH_SETTINGS, ...settings });
}

/** The answer `key` of every branch, separated by " or ". */
export function printBranchAnswers(solution, key) {
  return solution.branches.map((_, index) => printAnswer(solution, key, index)).join(' or ');
}

export function getAnswerDouble(solution, key) {
  return solution.branches[0].answers.find((answer) => answer.key === key).data.value.double;
}

export function printNotes(solution) {
  return solution.notes.map((note) => ENGLISH.translate(note));
}
