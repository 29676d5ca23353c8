import fc from 'fast-check';
import { createInexactValue, createValue, evaluateExpr } from '@/services/math';
import { getSolver } from '@/services/solver/catalog/registry';
import { listInputKeys } from '@/services/solver/geometry/figureModes';
import { FIGURES } from '@/services/solver/geometry/figures';
import { getModels, getSymbolName } from '@/services/solver/planner';
import { solve } from '@/services/solver/solve';
import { printExpr } from '@test/support/printing';

const RUNS_PER_KNOWN = 3;

const COMPARISONS = {
  '=': (left, right) => left === right,
  '<': (left, right) => left < right,
  '≥': (left, right) => left >= right,
};

function isClose(actual, expected) {
  return Math.abs(actual - expected) <= 1e-6 * Math.max(Math.abs(expected), 1e-3);
}

function getSizes(branch) {
  return Object.fromEntries(Object.entries(branch.figure).map(([key, { size }]) => [key, size]));
}

/** The values of one branch by symbol. Auxiliary quantities are read from its steps. */
function collectBindings(solution, branchIndex) {
  const stepEntries = solution.steps
    .filter((step) => (step.branchIndex ?? branchIndex) === branchIndex && step.substituted)
    .map(({ substituted: { links } }) => [links[0].name, links[links.length - 1].value]);
  const figureEntries = Object.entries(getSizes(solution.branches[branchIndex])).map(
    ([key, size]) => [
      getSymbolName(key),
      key === 'n' ? createValue(size) : createInexactValue(size),
    ]
  );
  return Object.fromEntries([...stepEntries, ...figureEntries]);
}

function listBrokenRelations(figure, solution) {
  const models = getModels(figure, 'deg', figure.methods?.[0].id ?? null);
  return solution.branches.flatMap((_, branchIndex) => {
    const bindings = collectBindings(solution, branchIndex);
    const isBound = ({ symbols }) => symbols.every((symbol) => symbol in bindings);
    const evaluateSides = ({ expr }) =>
      expr.operands.map((side) => evaluateExpr(side, bindings).double);
    const isMet = (condition) =>
      !condition ||
      (isBound(condition) && COMPARISONS[condition.expr.operators[0]](...evaluateSides(condition)));
    return models
      .find(({ assumption }) => isMet(assumption))
      .relations.filter(
        (relation) => !relation.compute && isBound(relation) && isMet(relation.condition)
      )
      .filter((relation) => !isClose(...evaluateSides(relation)))
      .map(({ expr }) => printExpr(expr));
  });
}

/** The sizes that identify a figure, whichever way its interchangeable parts are named. */
function listIdentifyingSizes(figure, sizes) {
  const groups = figure.symmetries ?? Object.keys(figure.modes[0]).map((key) => [key]);
  return groups.flatMap((keys) =>
    keys.map((key) => sizes[key]).sort((left, right) => left - right)
  );
}

/** The sizes of a random figure, and a random selection of them that fixes it. */
function createRoundTripArbitrary(figure) {
  const definingKeys = Object.keys(figure.modes[0]);
  const createSizeArbitrary = ({ maxDegrees = 20 }) =>
    fc
      .noBias(fc.integer({ min: 5_000, max: 95_000 }))
      .map((share) => (share * maxDegrees) / 100_000);
  const originals = fc
    .record(
      Object.fromEntries(
        definingKeys.map((key) => [
          key,
          key === 'n'
            ? fc.integer({ min: 3, max: 40 })
            : createSizeArbitrary(figure.quantities[key]),
        ])
      )
    )
    .map((inputs) => solve(figure.id, null, null, inputs))
    .filter(({ status }) => status === 'ok')
    .map(({ branches }) => getSizes(branches[0]));
  // Rounded lengths give no whole number of sides, so n is always among the knowns.
  const keySets = fc
    .subarray(listInputKeys(figure), {
      minLength: definingKeys.length,
      maxLength: definingKeys.length,
    })
    .filter((keys) => keys.includes('n') === definingKeys.includes('n'))
    .filter((keys) => getSolver(figure.id).analyzeKnowns(keys).isComplete);
  return fc.tuple(originals, keySets).map(([sizes, keys]) => ({
    sizes,
    inputs: Object.fromEntries(keys.map((key) => [key, sizes[key]])),
  }));
}

describe.each(FIGURES)('$id', (figure) => {
  test('the example of every mode satisfies every relation', () => {
    const solutions = getSolver(figure.id).modes.map(({ id, example }) =>
      solve(figure.id, id, null, example)
    );
    expect(solutions.flatMap((solution) => listBrokenRelations(figure, solution))).toEqual([]);
  });
});

describe.each(FIGURES.filter(({ anyExample }) => anyExample))('$id from other knowns', (figure) => {
  const checkRoundTrips = (assertion) =>
    fc.assert(
      fc.property(createRoundTripArbitrary(figure), ({ sizes, inputs }) =>
        assertion(solve(figure.id, 'any', null, inputs), sizes)
      ),
      { numRuns: RUNS_PER_KNOWN * Object.keys(figure.modes[0]).length }
    );

  test('has the original figure among its branches', () => {
    checkRoundTrips((solution, sizes) => {
      const expected = listIdentifyingSizes(figure, sizes);
      const candidates = solution.branches.map((branch) =>
        listIdentifyingSizes(figure, getSizes(branch))
      );
      expect(candidates).toContainEqual(expected.map((size) => expect.closeTo(size, 4)));
    });
  });

  test('satisfies every relation in every branch', () => {
    checkRoundTrips((solution) => {
      expect(listBrokenRelations(figure, solution)).toEqual([]);
    });
  });
});
