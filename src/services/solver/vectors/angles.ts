import {
  compute,
  convertFromDegrees,
  createAngle,
  createChain,
  createMessage,
  createSum,
  createValue,
  formula,
  getSign,
  isZero,
  type AngleUnit,
  type Expr,
  type Message,
  type MessageKey,
  type Value,
} from '@/services/math';
import { createStep, type Derivation } from '../core';
import {
  createQuantity,
  deriveQuantity,
  prependDerivations,
  type Quantity,
  type Tuple,
} from '../core/coordinates';
import { deriveDotProduct, deriveLength } from './arithmetic';

/** Two vectors with the measures that their angle and their projection are worked from. */
export interface VectorPair {
  readonly first: Tuple;
  readonly second: Tuple;
  readonly firstLength: Derivation<Quantity>;
  readonly secondLength: Derivation<Quantity>;
  readonly dotProduct: Derivation<Quantity>;
}

export function measureVectorPair(first: Tuple, second: Tuple): VectorPair {
  return {
    first,
    second,
    firstLength: deriveLength(first),
    secondLength: deriveLength(second),
    dotProduct: deriveDotProduct(first, second),
  };
}

/** The angle φ between two non-zero vectors, from 0° to 180°. */
export function deriveAngleBetween(pair: VectorPair, angleUnit: AngleUnit): Derivation<Quantity> {
  const { firstLength, secondLength, dotProduct } = pair;
  if (isZero(dotProduct.result.value)) {
    const explanation = createMessage('vectors.step.perpendicular');
    return prependDerivations([dotProduct], deriveRightAngle(explanation, angleUnit));
  }
  const cosine = deriveQuantity(
    createMessage('vectors.step.cosine'),
    formula`cos phi = ${dotProduct.result} / (${firstLength.result} * ${secondLength.result})`
  );
  const angle = stateAngle(
    createMessage('vectors.step.arccosine'),
    [formula`phi`, formula`arccos(${cosine.result.value})`],
    computeDegreesBetween(pair),
    angleUnit
  );
  return prependDerivations([dotProduct, firstLength, secondLength, cosine], angle);
}

/** The step φ = 90°. */
export function deriveRightAngle(explanation: Message, angleUnit: AngleUnit): Derivation<Quantity> {
  return stateAngle(explanation, [formula`phi`], createValue(90), angleUnit);
}

/** The angle θ from the positive x-axis to a non-zero 2D `vector`, from 0° to 360°. */
export function deriveDirection({ x, y }: Tuple, angleUnit: AngleUnit): Derivation<Quantity> {
  const stateAxisDirection = (key: MessageKey, degrees: number): Derivation<Quantity> =>
    stateAngle(createMessage(key), [formula`theta`], createValue(degrees), angleUnit);
  const pointsRight = getSign(x.value) > 0;
  const pointsUp = getSign(y.value) > 0;
  if (isZero(y.value)) return stateAxisDirection('vectors.step.alongX', pointsRight ? 0 : 180);
  if (isZero(x.value)) return stateAxisDirection('vectors.step.alongY', pointsUp ? 90 : 270);

  const options = { angleUnit, isAngle: true };
  if (pointsRight && pointsUp) {
    const explanation = createMessage('vectors.step.directionUpRight');
    return deriveQuantity(explanation, formula`theta = arctan(${y} / ${x})`, options);
  }
  const offsetDegrees = createValue(pointsRight ? 360 : 180);
  const offset = createAngle(convertFromDegrees(offsetDegrees, angleUnit), angleUnit);
  const key = pointsRight ? 'vectors.step.directionDownRight' : 'vectors.step.directionLeft';
  return deriveQuantity(
    createMessage(key, { offset }),
    formula`theta = arctan(${y} / ${x}) + ${offset}`,
    options
  );
}

/** A step whose chain starts with `links` and ends in the angle. The first link names the angle. */
function stateAngle(
  explanation: Message,
  links: readonly Expr[],
  degrees: Value,
  angleUnit: AngleUnit
): Derivation<Quantity> {
  const angle = convertFromDegrees(degrees, angleUnit);
  const step = createStep(explanation, createChain([...links, createAngle(angle, angleUnit)]));
  return { result: createQuantity(links[0], angle), steps: [step] };
}

/**
 * Uses tan φ = |u × v| / (u·v), for a non-zero dot product, because an inexact cosine loses all
 * accuracy near 0° and 180°.
 */
function computeDegreesBetween({ first, second, dotProduct }: VectorPair): Value {
  const [u, v] = [first.values, second.values];
  const squaredMinors = u.flatMap((_, row) =>
    u.slice(0, row).map((_, column) => formula`(${u[row]} ${v[column]} - ${u[column]} ${v[row]})^2`)
  );
  const dot = dotProduct.result.value;
  const degrees = compute`arctan(sqrt(${createSum(squaredMinors)}) / ${dot})`;
  return getSign(dot) > 0 ? degrees : compute`180 + ${degrees}`;
}
