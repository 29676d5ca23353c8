import {
  compute,
  createChain,
  createList,
  createMessage,
  createValue,
  getInteger,
  getRational,
  ONE,
  ZERO,
} from '@/services/math';
import { createStep, type Derivation, type LineCoefficients, type Step } from '../../core';
import { moveToSlopeForm } from '../line/formConversion';
import { convertEquationToLine, getSlope } from '../line/lineForms';
import { createRewriting, prependSteps } from '../moves/rewriting';
import type { Point } from '../shared/axes';
import { solveBySubstitution } from './substitutionMethod';
import {
  concludeSystem,
  CROSSING_SYMBOL,
  labelEquationSteps,
  type System,
  type SystemOutcome,
} from './system';

/** A slope with a larger denominator is plotted over a run of 1. */
const MAX_RUN = 10;

export function solveByGraph({ equations, axes }: System): Derivation<SystemOutcome> {
  const slopeForms = equations.map((equation) => moveToSlopeForm(equation, axes));
  const drawingSteps = slopeForms.flatMap(({ result, steps }, index) =>
    labelEquationSteps([...steps, createPlotStep(convertEquationToLine(result, axes))], index)
  );
  const calculation = solveBySubstitution(
    {
      equations: slopeForms.map(({ result }) => createRewriting(result)),
      axes,
    },
    { omitsAlreadySolvedStep: true }
  );
  return prependSteps(drawingSteps, readCrossing(calculation));
}

/** Two points near the vertical axis, with whole coordinates where the line has such. */
export function listPlotPoints(line: LineCoefficients): Point[] {
  const [a, b, c] = line;
  const slope = getSlope(line);
  if (slope === null) return [ZERO, ONE].map((y) => [compute`-${c} / ${a}`, y]);
  const createPoint = (x: number): Point => [createValue(x), compute`${slope} ${x} - ${c} / ${b}`];
  const denominator = Number(getRational(slope)?.d ?? 1n);
  const run = denominator <= MAX_RUN ? denominator : 1;
  const candidates = Array.from({ length: run }, (_, x) => x);
  const start = candidates.find((x) => getInteger(createPoint(x)[1]) !== null) ?? 0;
  return [createPoint(start), createPoint(start + run)];
}

function createPlotStep(line: LineCoefficients): Step {
  const points = listPlotPoints(line).map((point) => createList('point', point));
  return createStep(createMessage('equations.graph.plot'), createList('plain', points));
}

/** A crossing off the grid cannot be read exactly, so the steps of `calculation` are shown for it. */
function readCrossing({ result, steps }: Derivation<SystemOutcome>): Derivation<SystemOutcome> {
  if (result.kind === 'none') return concludeSystem('none', 'equations.graph.parallel');
  if (result.kind === 'infinite') return concludeSystem('infinite', 'equations.graph.identical');
  const crossing = createChain([CROSSING_SYMBOL, createList('point', result.point)]);
  if (result.point.every((coordinate) => getInteger(coordinate) !== null)) {
    return { result, steps: [createStep(createMessage('equations.graph.read'), crossing)] };
  }
  return {
    result,
    steps: [createStep(createMessage('equations.graph.offGrid')), ...steps],
  };
}
