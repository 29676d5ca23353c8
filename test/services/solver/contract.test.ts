import { evaluateExpr, getChildren } from '@/services/math';
import { approximateExact } from '@/services/math/number/exactApproximation';
import { convertRationalToDouble } from '@/services/math/number/rational';
import { getSolver } from '@/services/solver/catalog/registry';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';
import { printWorking } from '@/services/solver/solutionText';
import { solve } from '@/services/solver/solve';
import { ENGLISH, englishI18n, printSteps } from '@test/support/printing';

const UNTIDY_MATH_PATTERN =
  /NaN|undefined =|Infinity|\{\{|[+−·] ?−|(?<![\d./^_])1[a-z]\b|−0(?![.\d])|\d\.\d{11}/;

/** The example of every mode, worked by every method. */
function solveExamples(solverId, angleUnit = 'deg') {
  const { modes, methods } = getSolver(solverId);
  const methodIds = methods?.map((method) => method.id) ?? [null];
  return modes.flatMap((mode) =>
    methodIds.map((methodId) =>
      solve(solverId, mode.id, methodId, mode.example, { angleUnit, pi: 'exact' })
    )
  );
}

function collectMessages(node) {
  if (typeof node !== 'object' || node === null) return [];
  const isMessage = 'key' in node && 'params' in node;
  return [...(isMessage ? [node] : []), ...Object.values(node).flatMap(collectMessages)];
}

function collectValues(expr) {
  return expr.kind === 'number' ? [expr.value] : getChildren(expr).flatMap(collectValues);
}

function expectRelativelyClose(actual, expected) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(1e-9 * Math.abs(expected));
}

describe.each(SOLVER_IDS)('%s', (solverId) => {
  test('solves every example', () => {
    const failures = solveExamples(solverId).filter((solution) => solution.status !== 'ok');
    expect(failures.map((solution) => solution.message)).toEqual([]);
  });

  test.each(['deg', 'rad'])(
    'the working of each step evaluates to its value in %s',
    (angleUnit) => {
      const steps = solveExamples(solverId, angleUnit).flatMap((solution) => solution.steps);
      expect(steps).not.toHaveLength(0);
      for (const step of steps.filter(({ value }) => value !== null)) {
        for (const link of step.substituted.links.slice(1)) {
          expectRelativelyClose(evaluateExpr(link, {}, angleUnit).double, step.value.double);
        }
      }
    }
  );

  test('the exact form and the double of each answer agree', () => {
    const answers = solveExamples(solverId)
      .flatMap((solution) => solution.branches)
      .flatMap((branch) => branch.answers);
    expect(answers).not.toHaveLength(0);
    const values = answers.flatMap((answer) => answer.lines).flatMap(collectValues);
    for (const { exact, double } of values.filter((value) => value.exact !== null)) {
      expectRelativelyClose(double, convertRationalToDouble(approximateExact(exact)));
    }
  });

  test('every key has a sentence', () => {
    const messages = collectMessages([getSolver(solverId), solveExamples(solverId)]);
    const missing = messages.filter(
      ({ key, params }) => !englishI18n.exists(key, { count: params?.count })
    );
    expect(missing).toEqual([]);
  });

  test('the working is written tidily', () => {
    for (const solution of solveExamples(solverId)) {
      expect(printWorking(solution, ENGLISH)).not.toMatch(UNTIDY_MATH_PATTERN);
    }
  });

  test('no step repeats the one before it', () => {
    for (const steps of solveExamples(solverId).map(printSteps)) {
      expect(steps.filter((step, index) => step === steps[index - 1])).toEqual([]);
    }
  });
});
