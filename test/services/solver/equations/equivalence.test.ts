import fc from 'fast-check';
import {
  addValues,
  collectSymbolNames,
  compareValues,
  createValue,
  evaluateExpr,
  getRational,
  satisfiesOperator,
} from '@/services/math';
import { printExpr } from '@test/support/printing';
import { createLinearText, createQuadraticText, inequalitySign, joinTexts } from './arbitraries';
import {
  getAnswerData,
  getRoots,
  QUADRATIC_METHODS,
  solveSystem,
  solveText,
  SYSTEM_METHODS,
} from './support';

const linearSide = createLinearText(['x']);
const quadraticSide = createQuadraticText(['x']);
const planeSide = createLinearText(['x', 'y'], 1);
const quadraticEquation = joinTexts(quadraticSide, '=', quadraticSide);
const systemEquation = joinTexts(planeSide, '=', planeSide);

const PROBLEM_KINDS = [
  ['linear-equation', null, joinTexts(linearSide, '=', linearSide)],
  ['linear-inequality', null, joinTexts(linearSide, inequalitySign, linearSide)],
  [
    'linear-inequality',
    null,
    joinTexts('-3', inequalitySign, linearSide, '+x', inequalitySign, '7/2'),
  ],
  ['quadratic-inequality', null, joinTexts(quadraticSide, inequalitySign, quadraticSide)],
  ...QUADRATIC_METHODS.map((method) => ['quadratic-equation', method, quadraticEquation]),
];

const SAMPLE_OFFSETS = [-50, -0.001, 0, 0.001, 50].map(createValue);

/** `line` is a relation, or several joined by "or" or "and". */
function isSatisfied(line, bindings) {
  if (line.kind === 'phrase') {
    const [first, word, second] = line.items;
    const truths = [first, second].map((relation) => isSatisfied(relation, bindings));
    return word.message.key === 'math.or' ? truths.includes(true) : !truths.includes(false);
  }
  const values = line.operands.map((operand) => evaluateExpr(operand, bindings));
  return line.operators.every((operator, index) =>
    satisfiesOperator(compareValues(values[index], values[index + 1]), operator)
  );
}

/** The lines that restate the problem: they have its letters, and its kind of sign. */
function listRestatements({ statement, steps }, letters) {
  const isEquation = statement.kind === 'list' || statement.operators[0] === '=';
  const isRestatement = (line) =>
    line?.kind === 'phrase'
      ? isRestatement(line.items[0])
      : line?.kind === 'relation' &&
        (isEquation ? line.operators[0] === '=' : '<≤>≥'.includes(line.operators[0])) &&
        !printExpr(line).includes('±') &&
        collectSymbolNames(line).length > 0 &&
        collectSymbolNames(line).every((name) => letters.includes(name));
  return steps
    .filter((step) => !step.explanation.key.startsWith('equations.double.in'))
    .flatMap((step) => [step.formula, step.substituted])
    .filter(isRestatement);
}

function listSolutionIntervals(solution) {
  const createPoint = (root) => ({ low: root, high: root, isLowClosed: true, isHighClosed: true });
  return (
    getAnswerData(solution, 'set')?.intervals ??
    getAnswerData(solution, 'roots').values.map(createPoint)
  );
}

function isInIntervals(intervals, value) {
  return intervals.some(
    ({ low, high, isLowClosed, isHighClosed }) =>
      (low === null || compareValues(value, low) >= (isLowClosed ? 0 : 1)) &&
      (high === null || compareValues(high, value) >= (isHighClosed ? 0 : 1))
  );
}

/** Zero and every end of `intervals`, each with values just beside it and far from it. */
function listSamples(intervals) {
  const ends = intervals.flatMap(({ low, high }) => [low, high]).filter((end) => end !== null);
  return [createValue(0), ...new Set(ends)].flatMap((end) =>
    SAMPLE_OFFSETS.map((offset) => addValues(end, offset))
  );
}

/** Runs `assertSolution` on random problems that the solver accepts. */
function assertForSolutions(solverId, method, textArbitrary, assertSolution) {
  const property = fc.property(textArbitrary, (text) => {
    const solution = solveText(solverId, text, method);
    expect(solution.message?.params?.cause).toBeUndefined();
    fc.pre(solution.status !== 'invalid');
    const intervals = listSolutionIntervals(solution);
    const samples = listSamples(intervals).filter((sample) => sample.exact !== null);
    assertSolution(solution, intervals, samples);
  });
  fc.assert(property, { numRuns: 50 });
}

describe.each(PROBLEM_KINDS)('%s, method %s (%#)', (solverId, method, textArbitrary) => {
  test('the answer holds exactly the solutions of the problem', () => {
    assertForSolutions(solverId, method, textArbitrary, ({ statement }, intervals, samples) => {
      expect(samples.map((x) => isInIntervals(intervals, x))).toEqual(
        samples.map((x) => isSatisfied(statement, { x }))
      );
    });
  });

  test('each step has the same solutions as the one before', () => {
    assertForSolutions(solverId, method, textArbitrary, (solution, _, samples) => {
      const lines = [solution.statement, ...listRestatements(solution, ['x'])];
      const truthTables = lines.map((line) => samples.map((x) => isSatisfied(line, { x })));
      expect(truthTables.slice(1)).toEqual(truthTables.slice(0, -1));
    });
  });

  test('each move changes the line before it', () => {
    assertForSolutions(solverId, method, textArbitrary, (solution) => {
      fc.pre(solution.steps[0].explanation.key !== 'equations.move.alreadySolved');
      const texts = [solution.statement, ...listRestatements(solution, ['x'])].map((line) =>
        printExpr(line)
      );
      expect(texts.filter((text, index) => text === texts[index - 1])).toEqual([]);
    });
  });
});

test('all methods find the same roots of a quadratic equation', () => {
  const property = fc.property(quadraticEquation, (text) => {
    const [first, ...others] = QUADRATIC_METHODS.map((method) =>
      solveText('quadratic-equation', text, method)
    );
    fc.pre(first.status !== 'invalid');
    const expectedRoots = getRoots(first).map((root) => expect.closeTo(root, 8));
    expect(others.map(getRoots)).toEqual([expectedRoots, expectedRoots]);
  });
  fc.assert(property);
});

test('all methods give the same answer to a system', () => {
  const property = fc.property(systemEquation, systemEquation, (first, second) => {
    const outcomes = SYSTEM_METHODS.map((method) => {
      const solution = solveSystem(first, second, method);
      const point = ['x', 'y'].map((key) => getAnswerData(solution, key)?.value.double);
      return { message: solution.message?.key, point };
    });
    expect(outcomes.slice(1)).toEqual(outcomes.slice(0, -1));
  });
  fc.assert(property);
});

test.each(SYSTEM_METHODS)('the solution of a system satisfies every line by %s', (method) => {
  const property = fc.property(systemEquation, systemEquation, (first, second) => {
    const solution = solveSystem(first, second, method);
    fc.pre(solution.status === 'ok');
    const [x, y] = ['x', 'y'].map((key) => getAnswerData(solution, key).value);
    const lines = [...solution.statement.items, ...listRestatements(solution, ['x', 'y'])];
    expect(
      lines.filter((line) => !isSatisfied(line, { x, y })).map((line) => printExpr(line))
    ).toEqual([]);
  });
  fc.assert(property);
});

/** The case that `text` belongs to, found by solving it as an equation without a parameter. */
function countSolutions(text) {
  const quadratic = solveText('quadratic-equation', text);
  const solution = quadratic.redirect ? solveText('linear-equation', text) : quadratic;
  return solution.status === 'infinite'
    ? 'infinite'
    : ['none', 'one', 'two'][getRoots(solution).length];
}

const parameterSum = createLinearText(['m'], 0);

test.each([
  ['linear-parameter', joinTexts('(', parameterSum, ')(', parameterSum, ')x=', parameterSum)],
  [
    'quadratic-parameter',
    joinTexts('(', parameterSum, ')x^2+(', parameterSum, ')(x-1)=', parameterSum),
  ],
])('each case of %s holds when its parameter is given a value', (solverId, textArbitrary) => {
  const property = fc.property(textArbitrary, (text) => {
    const solution = solveText(solverId, text);
    expect(solution.message?.params?.cause).toBeUndefined();
    fc.pre(solution.status === 'ok');
    const cases = solution.branches[0].answers.filter(({ data }) => data.kind === 'set');
    const ends = cases.flatMap(({ data }) =>
      data.intervals.flatMap(({ low, high }) => [low, high])
    );
    const rationals = [...ends, ...SAMPLE_OFFSETS].filter(
      (value) => value !== null && getRational(value) !== null
    );
    for (const value of new Set(rationals)) {
      const keys = cases
        .filter(({ data }) => isInIntervals(data.intervals, value))
        .map(({ key }) => key);
      expect(keys).toEqual([
        countSolutions(text.replace(/m/g, `(${getRational(value).toFraction()})`)),
      ]);
    }
  });
  fc.assert(property);
});
