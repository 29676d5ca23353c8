import { printText } from '@/services/math/printing/printText';
import { speakExpr } from '@/services/math/printing/speech';
import { getSolver } from '@/services/solver/catalog/registry';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';
import { getStepLines } from '@/services/solver/core';
import { solve } from '@/services/solver/solve';
import { typesetFormula } from '@/services/typesetting';
import { ENGLISH } from '@test/support/printing';

/** Every formula that is displayed for a solver's first example, by any method. */
function listDisplayedFormulas(solverId) {
  const { modes, methods = [{ id: null }] } = getSolver(solverId);
  return methods
    .map((method) => solve(solverId, modes[0].id, method.id, modes[0].example))
    .flatMap(({ statement, steps, branches }) => [
      statement,
      ...steps.flatMap((step) => [step.premise, ...getStepLines(step)]),
      ...branches.flatMap((branch) => branch.answers.flatMap((answer) => answer.lines)),
    ])
    .filter(Boolean);
}

const FORMULAS = SOLVER_IDS.flatMap(listDisplayedFormulas);

test('every formula of every example has a finite layout', () => {
  const brokenFormulas = FORMULAS.filter((expr) => {
    const { path, tintedPath, width } = typesetFormula(expr, ENGLISH, 12000);
    return /NaN|Infinity/.test(path + tintedPath + width);
  });
  expect(brokenFormulas.map((expr) => printText(expr, ENGLISH))).toEqual([]);
});

test('every sign of every example has an outline', () => {
  const options = { ...ENGLISH, translate: () => 'word' };
  const texts = FORMULAS.flatMap((expr) => typesetFormula(expr, options).words).map(
    (word) => word.text
  );
  expect(new Set(texts)).toEqual(new Set(['word']));
});

test('every sign of every example is spoken as a word', () => {
  const speech = FORMULAS.map((expr) => speakExpr(expr, ENGLISH)).join(' ');
  expect(new Set(speech.match(/[^\w\s.,;:()’'-]/g))).toEqual(new Set());
});
