import {
  createMessage,
  formula,
  type AngleUnit,
  type Expr,
  type MessageKey,
} from '@/services/math';
import { createStep, createUndefinedAnswer, type AnswerHeading, type Derivation } from '../core';
import {
  createHeading,
  deriveQuantity,
  isZeroVector,
  labelAngleMark,
  ORIGIN,
  plotAngleMark,
  plotArrow,
  plotDirectionMark,
  plotSegment,
  plotVector,
  prependDerivations,
  presentAngle,
  presentTuple,
  stateTuple,
  type PlottedAnswer,
  type Quantity,
  type Tuple,
} from '../core/coordinates';
import { deriveAngleBetween, deriveDirection, type VectorPair } from './angles';
import {
  createSquaredLength,
  deriveDifference,
  deriveMultiple,
  deriveSum,
  deriveUnitVector,
} from './arithmetic';
import { deriveCrossProduct } from './crossProduct';

export function answerUnitVector(vector: Tuple, length: Derivation<Quantity>): PlottedAnswer {
  const heading = createHeading('unit', 'vectors.label.unitVector');
  if (isZeroVector(vector)) return answerUndefined(heading, 'vectors.step.noUnitVector', vector);
  const unitVector = deriveUnitVector(vector, length, 'e');
  return {
    ...presentTuple(heading, unitVector),
    objects: [{ ...plotVector(unitVector.result, 'found'), caption: undefined }],
  };
}

export function answerDirection(vector: Tuple, angleUnit: AngleUnit): PlottedAnswer {
  const heading = createHeading('direction', 'vectors.label.direction');
  if (isZeroVector(vector)) return answerUndefined(heading, 'vectors.step.noDirection', vector);
  const direction = deriveDirection(vector, angleUnit);
  const objects = [labelAngleMark(plotDirectionMark(vector.values), direction.result, angleUnit)];
  return { ...presentAngle(heading, direction, angleUnit), objects };
}

/** `symbol` replaces `first + second` as the name of the sum in the answer and in the graph. */
export function answerSum(first: Tuple, second: Tuple, symbol?: Expr): PlottedAnswer {
  const { result, steps } = deriveSum(first, second);
  const sum = { ...result, symbol: symbol ?? result.symbol };
  return {
    ...presentTuple(createHeading('sum', 'vectors.label.sum'), { result: sum, steps }),
    objects: [plotArrow(first, sum, 'construction'), plotVector(sum, 'found')],
  };
}

export function answerDifference(first: Tuple, second: Tuple): PlottedAnswer {
  const difference = deriveDifference(first, second);
  const opposite = plotArrow(first, difference.result, 'construction');
  return {
    ...presentTuple(createHeading('difference', 'vectors.label.difference'), difference),
    objects: [
      { ...opposite, name: formula`-${second.symbol}` },
      plotVector(difference.result, 'found'),
    ],
  };
}

export function answerAngle(pair: VectorPair, angleUnit: AngleUnit): PlottedAnswer {
  const heading = createHeading('angle', 'vectors.label.angle');
  const zeroVector = [pair.first, pair.second].find(isZeroVector);
  if (zeroVector) return answerUndefined(heading, 'vectors.step.noAngle', zeroVector);
  const angle = deriveAngleBetween(pair, angleUnit);
  const mark = plotAngleMark(ORIGIN, pair.first.values, pair.second.values);
  const objects = [labelAngleMark(mark, angle.result, angleUnit)];
  return { ...presentAngle(heading, angle, angleUnit), objects };
}

/** The projection of the first vector on the second. */
export function answerProjection({ first, second, dotProduct }: VectorPair): PlottedAnswer {
  const params = { first: first.symbol, second: second.symbol };
  const heading = createHeading('projection', 'vectors.label.projection');
  if (isZeroVector(second)) return answerUndefined(heading, 'vectors.step.noProjection', second);
  const dot = dotProduct.result;
  const factor = deriveQuantity(
    createMessage('vectors.step.projectionFactor', params),
    formula`c = ${dot} / abs(${second.symbol})^2 = ${dot} / ${createSquaredLength(second)}`
  );
  const explanation = createMessage('vectors.step.projection', params);
  const projection = deriveMultiple(explanation, 'p', factor.result, second);
  return {
    ...presentTuple(heading, prependDerivations([dotProduct, factor], projection)),
    objects: [
      plotSegment(first, projection.result, 'construction'),
      plotVector(projection.result, 'found'),
    ],
  };
}

export function answerCrossProduct(first: Tuple, second: Tuple): PlottedAnswer {
  const heading = createHeading('cross', 'solver.cross-product');
  return presentTuple(heading, deriveCrossProduct(first, second));
}

/** An answer that does not exist because `zeroVector` has no direction. */
function answerUndefined(
  heading: AnswerHeading,
  explanationKey: MessageKey,
  zeroVector: Tuple
): PlottedAnswer {
  return {
    result: createUndefinedAnswer(heading, createMessage('vectors.answer.noDirection')),
    steps: [createStep(createMessage(explanationKey), stateTuple(zeroVector))],
  };
}
