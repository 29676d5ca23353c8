import { createMessage, createSum, formula, type Expr, type Message } from '@/services/math';
import type { Derivation } from '../core';
import {
  deriveQuantity,
  deriveTuple,
  nameVector,
  nameVectorExpression,
  prependDerivations,
  zipComponents,
  type Quantity,
  type Tuple,
} from '../core/coordinates';

export function deriveSum(first: Tuple, second: Tuple): Derivation<Tuple> {
  return deriveTuple(
    createMessage('vectors.step.sum'),
    nameVectorExpression(formula`${first.symbol} + ${second.symbol}`),
    zipComponents(first, second, (left, right) => formula`${left} + ${right}`)
  );
}

export function deriveDifference(first: Tuple, second: Tuple): Derivation<Tuple> {
  return deriveTuple(
    createMessage('vectors.step.difference'),
    nameVectorExpression(formula`${first.symbol} - ${second.symbol}`),
    zipComponents(first, second, (left, right) => formula`${left} - ${right}`)
  );
}

export function deriveMultiple(
  explanation: Message,
  name: string,
  factor: Quantity,
  vector: Tuple
): Derivation<Tuple> {
  const products = vector.components.map((component) => formula`${factor} ${component}`);
  return deriveTuple(explanation, nameVector(name, formula`${factor} ${vector.symbol}`), products);
}

/** Without a `name`, the vector is called by its two points. */
export function deriveVectorBetween(start: Tuple, end: Tuple, name?: string): Derivation<Tuple> {
  const symbol = formula`vec(${start.symbol} ${end.symbol})`;
  return deriveTuple(
    createMessage('vectors.step.between', { start: start.symbol, end: end.symbol }),
    name === undefined ? nameVectorExpression(symbol) : nameVector(name, symbol),
    zipComponents(start, end, (from, to) => formula`${to} - ${from}`)
  );
}

/** `length` is that of `vector`, and is not zero. */
export function deriveUnitVector(
  vector: Tuple,
  length: Derivation<Quantity>,
  name: string
): Derivation<Tuple> {
  const unitVector = deriveTuple(
    createMessage('vectors.step.unitVector', { vector: vector.symbol }),
    nameVector(name, formula`${vector.symbol} / ${length.result}`),
    vector.components.map((component) => formula`${component} / ${length.result}`)
  );
  return prependDerivations([length], unitVector);
}

export function createSquaredLength({ components }: Tuple): Expr {
  return createSum(components.map((component) => formula`${component}^2`));
}

export function deriveLength(vector: Tuple): Derivation<Quantity> {
  return deriveQuantity(
    createMessage('vectors.step.length', { vector: vector.symbol }),
    formula`abs(${vector.symbol}) = sqrt(${createSquaredLength(vector)})`
  );
}

export function deriveDotProduct(first: Tuple, second: Tuple): Derivation<Quantity> {
  const products = zipComponents(first, second, (left, right) => formula`${left} ${right}`);
  return deriveQuantity(
    createMessage('vectors.step.dotProduct'),
    formula`${first.symbol} * ${second.symbol} = ${createSum(products)}`
  );
}
