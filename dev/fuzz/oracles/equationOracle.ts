import { areValuesEqual, collectSymbolNames, getInteger, type Expr } from '@/services/math';
import type { SolverId } from '@/services/solver/catalog/sections';
import type { Answer, Interval, Solution, SolveRequest } from '@/services/solver/core';
import { assertProperty } from '../fault';
import { createBall, evaluateBall, widenBall, type Ball, type BallBindings } from './ball';
import {
  bindAnswers,
  bindComponents,
  convertAnswerToBall,
  evaluateResidual,
  interpolateLine,
  type BoundInputs,
} from './bindings';
import { assertClaims, decideRelation, getFormula, type Claims } from './claims';
import { INTERSECTION_CLAIMS } from './coordinateClaims';

interface Subject extends BoundInputs {
  readonly request: SolveRequest;
  readonly solution: Solution;
}

const FIXED_SAMPLES = [-1000, -7, -1, 0, 1, 2, 3, 1000];

/** The problem that each mode with coefficient fields stands for. ? is the chosen relation. */
const TEMPLATES: Readonly<Record<string, string>> = {
  'linear-equation coefficients': 'a x + b = 0',
  'linear-equation both-sides': 'a x + b = c x + d',
  'linear-inequality coefficients': 'a x + b ? 0',
  'linear-inequality both-sides': 'a x + b ? c x + d',
  'quadratic-equation coefficients': 'a x^2 + b x + c = 0',
  'quadratic-inequality coefficients': 'a x^2 + b x + c ? 0',
  'linear-parameter coefficients': '(a1 m + a0) x + b1 m + b0 = 0',
  'quadratic-parameter coefficients': '(a1 m + a0) x^2 + (b1 m + b0) x + c1 m + c0 = 0',
};

/** What each number of roots implies for a x² + b x + c. */
const ROOT_COUNT_CLAIMS: Claims = {
  none: ['b^2 <= 4 a c', 'c != 0'],
  one: ['a (b^2 - 4 a c) = 0', 'abs(a) + abs(b) > 0'],
  two: ['a != 0', 'b^2 > 4 a c'],
  infinite: ['a = 0', 'b = 0', 'c = 0'],
};

const PARABOLA_CLAIMS = [
  'discriminant = b^2 - 4 a c',
  '2 a vertex_x = -b',
  '4 a vertex_y = -discriminant',
  'yIntercept = c',
];

const GIVEN_PARABOLA_CLAIMS = [
  'p = vertex_x = V_x',
  'q = vertex_y = V_y',
  'b = -a (x1 + x2)',
  'c = a x1 x2',
  ...[...'ABCP'].map((point) => `${point}_y = a ${point}_x^2 + b ${point}_x + c`),
];

/** The relation in x that defines each set of a quadratic function. */
const PARABOLA_SETS: Readonly<Record<string, string>> = {
  positive: 'a x^2 + b x + c > 0',
  negative: 'a x^2 + b x + c < 0',
  increasing: '2 a x + b >= 0',
  decreasing: '2 a x + b <= 0',
  range: '(x - vertex_y) / a >= 0',
};

export const EQUATION_ORACLES: Partial<Record<SolverId, (subject: Subject) => void>> = {
  'linear-equation': verifyEquation,
  'quadratic-equation': verifyEquation,
  'linear-inequality': verifyInequality,
  'quadratic-inequality': verifyInequality,
  'linear-parameter': verifyParameterCases,
  'quadratic-parameter': verifyParameterCases,
  'quadratic-standard-form': verifyParabola,
  'quadratic-vertex-form': verifyParabola,
  'quadratic-factored-form': verifyParabola,
  'parabola-from-points': verifyParabola,
  'linear-system': verifySystem,
};

function verifyEquation(subject: Subject): void {
  const { bindings, solution } = subject;
  const relation = getRelation(subject);
  const [unknown] = listUnknowns(relation, bindings);
  const answers = listAnswers(solution);
  const roots = listRoots(answers);
  for (const root of roots) {
    assertProperty(
      decideRelation(relation, { ...bindings, [unknown]: root }) !== false,
      'Root does not satisfy the equation',
      root
    );
  }
  const coefficients = interpolateQuadratic(relation, unknown, bindings);
  assertRootCount(solution.status === 'infinite' ? 'infinite' : nameRootCount(roots), coefficients);
  if (subject.equations.length === 0)
    assertClaims(PARABOLA_CLAIMS, { ...bindAnswers(answers), ...bindings });
}

function verifyInequality(subject: Subject): void {
  const relation = getRelation(subject);
  const [unknown] = listUnknowns(relation, subject.bindings);
  for (const { data } of listAnswers(subject.solution)) {
    if (data.kind === 'set') assertSolutionSet(data.intervals, relation, unknown, subject.bindings);
  }
}

function verifyParameterCases(subject: Subject): void {
  const relation = getRelation(subject);
  const answers = listAnswers(subject.solution);
  const sets = answers.flatMap(({ key, data }) => (data.kind === 'set' ? [{ key, ...data }] : []));
  const intervals = sets.flatMap((set) => set.intervals);
  for (const sample of [...listSamples(intervals), ...listIsolatedEnds(intervals)]) {
    const matches = sets.filter((set) => containsNumber(set.intervals, sample.center));
    assertProperty(matches.length === 1, 'Parameter cases do not partition the reals', sample);
    const [{ key, variable }] = matches;
    const bindings = { ...subject.bindings, [variable]: sample };
    assertRootCount(key, interpolateQuadratic(relation, 'x', bindings));
  }
}

function verifyParabola({ bindings, equations, solution }: Subject): void {
  if (solution.status !== 'ok') return;
  const answers = listAnswers(solution);
  const found = { ...bindAnswers(answers), ...bindings };
  assertClaims([...PARABOLA_CLAIMS, ...GIVEN_PARABOLA_CLAIMS], found);
  const roots = listRoots(answers);
  assertRootCount(nameRootCount(roots), found);
  for (const x of roots) assertClaims(['a x^2 + b x + c = 0'], { ...found, x });
  for (const { key, data } of answers) {
    if (data.kind === 'set')
      assertSolutionSet(data.intervals, getFormula(PARABOLA_SETS[key]), 'x', found);
  }
  for (const x of equations.length > 0 ? FIXED_SAMPLES.map((sample) => createBall(sample)) : []) {
    const y = evaluateBall(getFormula('a x^2 + b x + c'), { ...found, x });
    assertProperty(
      decideRelation(equations[0], { x, y }) !== false,
      'Parabola differs from the typed one',
      x
    );
  }
}

function verifySystem({ bindings, equations, solution }: Subject): void {
  const [first, second] = [1, 2].map((row) =>
    equations.length > 0
      ? interpolateLine(equations[row - 1])
      : [`a${row}`, `b${row}`, `-c${row}`].map((source) =>
          evaluateBall(getFormula(source), bindings)
        )
  );
  const { x, y } = bindAnswers(listAnswers(solution));
  assertClaims(INTERSECTION_CLAIMS[solution.status] ?? [], {
    ...bindComponents('k', 'abc', first),
    ...bindComponents('l', 'abc', second),
    point_x: x,
    point_y: y,
  });
}

function getRelation({ equations, request: { solverId, mode, inputs } }: Subject): Expr {
  return (
    equations[0] ??
    getFormula(TEMPLATES[`${solverId} ${mode}`].replace('?', String(inputs.relation)))
  );
}

function listUnknowns(relation: Expr, bindings: BallBindings): string[] {
  return collectSymbolNames(relation).filter((name) => bindings[name] === undefined);
}

function listAnswers({ branches }: Solution): readonly Answer[] {
  return branches.flatMap((branch) => branch.answers);
}

function listRoots(answers: readonly Answer[]): Ball[] {
  return answers.flatMap(({ data }) =>
    data.kind === 'roots' ? data.values.map(convertAnswerToBall) : []
  );
}

function nameRootCount(roots: readonly Ball[]): string {
  return ['none', 'one', 'two'][roots.length];
}

function assertRootCount(countName: string, coefficients: BallBindings): void {
  assertClaims(ROOT_COUNT_CLAIMS[countName] ?? [], coefficients);
}

/** a, b and c of an `equation` of degree 2 at most, from its values at −1, 0 and 1. */
function interpolateQuadratic(
  equation: Expr,
  unknown: string,
  bindings: BallBindings
): BallBindings {
  const [left, c, right] = [-1, 0, 1].map((x) =>
    evaluateResidual(equation, { ...bindings, [unknown]: createBall(x) })
  );
  const [a, b] = ['(left + right) / 2 - c', '(right - left) / 2'].map((source) =>
    evaluateBall(getFormula(source), { left, c, right })
  );
  return { a, b, c };
}

function assertSolutionSet(
  intervals: readonly Interval[],
  relation: Expr,
  unknown: string,
  bindings: BallBindings
): void {
  for (const sample of [...listSamples(intervals), ...listIsolatedEnds(intervals)]) {
    const isSolution = decideRelation(relation, { ...bindings, [unknown]: sample });
    assertProperty(
      isSolution !== !containsNumber(intervals, sample.center),
      'Set misclassifies a number',
      sample
    );
  }
}

function listEnds(intervals: readonly Interval[]): NonNullable<Interval['low']>[] {
  return intervals.flatMap(({ low, high }) => [low, high]).filter((end) => end !== null);
}

/** Fixed numbers, and numbers on both sides of each end. */
function listSamples(intervals: readonly Interval[]): Ball[] {
  const ends = listEnds(intervals).map((end) => end.double);
  return [...FIXED_SAMPLES, ...ends.flatMap((end) => [end * (1 - 1e-6), end * (1 + 1e-6)])]
    .filter((sample) => Number.isFinite(sample) && !ends.includes(sample))
    .map((sample) => widenBall(sample, 0, 1e-9));
}

/** The ends that no different end rounds to. An end that is exactly an integer is exact. */
function listIsolatedEnds(intervals: readonly Interval[]): Ball[] {
  const ends = listEnds(intervals);
  return ends
    .filter((end) =>
      ends.every((other) => other.double !== end.double || areValuesEqual(other, end))
    )
    .map((end) => (getInteger(end) === null ? convertAnswerToBall(end) : createBall(end.double)));
}

function containsNumber(intervals: readonly Interval[], number: number): boolean {
  return intervals.some(
    ({ low, high, isLowClosed, isHighClosed }) =>
      (low === null || low.double < number || (isLowClosed && low.double === number)) &&
      (high === null || high.double > number || (isHighClosed && high.double === number))
  );
}
