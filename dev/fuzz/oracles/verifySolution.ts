import { getSign } from '@/services/math';
import { getHomeSection, type SolverId } from '@/services/solver/catalog/sections';
import type { Branch, MathSettings, Mode, Solution, SolveRequest } from '@/services/solver/core';
import { assertProperty } from '../fault';
import { createBall, type BallBindings } from './ball';
import { bindAnswers, bindComponents, bindInputs, convertAnswerToBall } from './bindings';
import { assertClaims, type Claims } from './claims';
import { COORDINATE_CLAIMS } from './coordinateClaims';
import { EQUATION_ORACLES } from './equationOracle';
import { FIGURE_CLAIMS } from './figureClaims';
import { verifyIntegerAnswer } from './integerOracle';
import { verifySteps } from './verifySteps';

/** An ellipse may be a circle, a cap or a sector the whole sphere, and a segment may underflow. */
const KEYS_THAT_MAY_BE_ZERO: Partial<Record<SolverId, readonly string[]>> = {
  'circle-sector': ['segmentArea'],
  ellipse: ['c', 'eccentricity'],
  'spherical-cap': ['a', 'base'],
  'spherical-sector': ['a'],
};

/** Throws Fault if `solution` is certainly wrong. The oracles use none of the solver's working. */
export function verifySolution(
  request: SolveRequest,
  mode: Mode,
  settings: MathSettings,
  solution: Solution
): void {
  // A redundant input has to agree only to the places typed, so the claims hold only as closely.
  if (solution.notes.some(({ key }) => key === 'figure.note.agrees')) return;
  const { solverId } = request;
  const isFigure = getHomeSection(solverId).id === 'geometry' && solverId !== 'trigonometry';
  const boundInputs = bindInputs(mode, request, isFigure ? settings : { ...settings, pi: 'exact' });
  verifySteps(solution.steps);
  const claims = COORDINATE_CLAIMS[solverId] ?? { ok: FIGURE_CLAIMS[solverId] };
  const bindings = { ...boundInputs.bindings, branchCount: createBall(solution.branches.length) };
  for (const branch of solution.branches.length > 0 ? solution.branches : [{ answers: [] }]) {
    verifyBranch(branch, listApplicableClaims(claims, solution, branch), bindings);
    branch.answers.forEach((answer) => verifyIntegerAnswer(answer, request.inputs));
    if (isFigure) assertPositiveAnswers(branch, KEYS_THAT_MAY_BE_ZERO[solverId] ?? []);
  }
  if (solution.status !== 'invalid')
    EQUATION_ORACLES[solverId]?.({ ...boundInputs, request, solution });
}

function listApplicableClaims(
  claims: Claims,
  { status, message }: Solution,
  { answers }: Branch
): string[] {
  const choiceIds = answers.flatMap(({ data }) => (data.kind === 'choice' ? [data.id] : []));
  return [status, message?.key ?? '', ...choiceIds].flatMap((outcome) => claims[outcome] ?? []);
}

/** Each of an answer's several points is bound as `point` in turn. */
function verifyBranch(
  { answers }: Branch,
  claims: readonly string[],
  inputBindings: BallBindings
): void {
  const points = answers.flatMap(({ data }) => (data.kind === 'points' ? data.points : []));
  const bindings = {
    ...bindAnswers(answers),
    ...inputBindings,
    pointCount: createBall(points.length),
  };
  assertClaims(claims, bindings);
  for (const point of points) {
    assertClaims(claims, {
      ...bindings,
      ...bindComponents('point', 'xy', point.map(convertAnswerToBall)),
    });
  }
}

function assertPositiveAnswers({ answers }: Branch, exemptKeys: readonly string[]): void {
  for (const { key, data } of answers) {
    if (!('value' in data) || exemptKeys.includes(key)) continue;
    assertProperty(getSign(data.value) > 0, `Quantity is not positive: ${key}`);
  }
}
