import { createList, createMessage, type MessageKey } from '@/services/math';
import { createStep, type Derivation } from '../../core';
import {
  createTuple,
  prependDerivations,
  stateTuple,
  type Tuple,
  type TupleNotation,
} from '../../core/coordinates';
import { createGeneralForm, createSlopeForm } from '../../equations/line/lineForms';
import { startRewriting } from '../../equations/moves/termArithmetic';
import { DEFAULT_AXES } from '../../equations/shared/axes';
import { solveLinePair } from '../../equations/system/solveLinePair';
import { solveBySubstitution } from '../../equations/system/substitutionMethod';
import type { SystemOutcome } from '../../equations/system/system';
import { isHorizontal, isVertical, type Line } from './lineForms';

/** The system of two lines. A line in slope form is substituted; otherwise it uses elimination. */
export function solveLineSystem(
  first: Derivation<Line>,
  second: Derivation<Line>
): Derivation<SystemOutcome> {
  const lines = [first.result, second.result];
  const system = lines.some((line) => line.isInSlopeForm)
    ? substituteSlopeForm(lines)
    : solveLinePair(first.result.coefficients, second.result.coefficients);
  return prependDerivations([first, second], system);
}

/** The common point of two lines that are not parallel. */
export function deriveIntersection(
  first: Derivation<Line>,
  second: Derivation<Line>,
  notation: TupleNotation,
  conclusionKey: MessageKey
): Derivation<Tuple> {
  const { result: outcome, steps } = solveLineSystem(first, second);
  if (outcome.kind !== 'unique')
    throw new Error(`Lines have no single common point: kind=${outcome.kind}`);
  const point = createTuple(notation, outcome.point);
  const params = { first: first.result.symbol, second: second.result.symbol, point: point.symbol };
  const conclusion = createStep(createMessage(conclusionKey, params), stateTuple(point));
  return { result: point, steps: [...steps, conclusion] };
}

function substituteSlopeForm(lines: readonly Line[]): Derivation<SystemOutcome> {
  const equations = lines.map(({ coefficients, isInSlopeForm }) =>
    isInSlopeForm ? createSlopeForm(coefficients) : createGeneralForm(coefficients)
  );
  const systemStep = createStep(
    createMessage('equations.system.fromLines'),
    createList('system', equations)
  );
  const { result, steps } = solveBySubstitution(
    {
      equations: equations.map(startRewriting),
      axes: DEFAULT_AXES,
    },
    { omitsAlreadySolvedStep: true }
  );
  const givesBothCoordinates =
    lines.every((line) => line.isInSlopeForm) && lines.some(isVertical) && lines.some(isHorizontal);
  return { result, steps: givesBothCoordinates ? [systemStep] : [systemStep, ...steps] };
}
