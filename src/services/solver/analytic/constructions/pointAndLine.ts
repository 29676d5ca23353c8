import {
  createList,
  createMessage,
  createSymbol,
  formula,
  substituteSymbols,
} from '@/services/math';
import { createStep, type Derivation } from '../../core';
import {
  createQuantity,
  createTuple,
  deriveQuantity,
  namePoint,
  prependDerivations,
  stateQuantity,
  stateTuple,
  type Quantity,
  type Tuple,
} from '../../core/coordinates';
import { createGeneralForm, createSlopeForm } from '../../equations/line/lineForms';
import type { GivenLine } from '../inputs/givenLine';
import { deriveIntersection } from './lineIntersection';
import { derivePerpendicularLine, isPointOnLine } from './lines';

/** A, B and C of the general form. `suffix` tells the coefficients of two lines apart. */
export function deriveCoefficients(line: GivenLine, suffix: string = ''): Derivation<Quantity[]> {
  const { coefficients } = line.generalForm.result;
  const result = ['A', 'B', 'C'].map((letter, index) =>
    createQuantity(letter + suffix, coefficients[index])
  );
  const step = createStep(
    createMessage('analytic.step.readCoefficients', { line: line.symbol }),
    line.generalForm.steps.length === 0 ? createGeneralForm(coefficients) : null,
    createList('plain', result.map(stateQuantity))
  );
  return { result, steps: [...line.generalForm.steps, step] };
}

export function deriveDistanceToLine(point: Tuple, line: GivenLine): Derivation<Quantity> {
  const coefficients = deriveCoefficients(line);
  const [a, b, c] = coefficients.result;
  const distance = deriveQuantity(
    createMessage('analytic.step.distanceToLine', { point: point.symbol, line: line.symbol }),
    formula`d = abs(${a} ${point.x} + ${b} ${point.y} + ${c}) / sqrt(${a}^2 + ${b}^2)`
  );
  return prependDerivations([coefficients], distance);
}

/** The foot H of the perpendicular from `point` to `line`. */
export function deriveFoot(point: Tuple, line: GivenLine): Derivation<Tuple> {
  const notation = namePoint('H');
  if (isPointOnLine(point, line)) {
    const foot = createTuple(notation, point.values);
    const [x, y] = point.values;
    const step = createStep(
      createMessage('analytic.step.ownFoot', { point: point.symbol, line: line.symbol }),
      substituteSymbols(createSlopeForm(line.coefficients), { x, y }),
      stateTuple(foot)
    );
    return { result: foot, steps: [...line.slopeForm.steps, step] };
  }
  const perpendicular = derivePerpendicularLine(createSymbol('l'), point, line);
  return deriveIntersection(perpendicular, line.slopeForm, notation, 'analytic.step.foot');
}
