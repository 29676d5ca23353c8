import { createMessage, createSum, formula, type Expr, type Message } from '@/services/math';
import type { Derivation } from '../core';
import { deriveQuantity, type Quantity } from './quantity';
import {
  deriveTuple,
  nameVectorExpression,
  zipComponents,
  type Tuple,
  type TupleNotation,
} from './tuple';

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
  notation: TupleNotation,
  factor: Expr,
  vector: Tuple
): Derivation<Tuple> {
  const products = vector.components.map((component) => formula`${factor} ${component}`);
  return deriveTuple(explanation, notation, products);
}

export function deriveVectorBetween(
  start: Tuple,
  end: Tuple,
  notation: TupleNotation
): Derivation<Tuple> {
  return deriveTuple(
    createMessage('vectors.step.between', { start: start.symbol, end: end.symbol }),
    notation,
    zipComponents(start, end, (from, to) => formula`${to} - ${from}`)
  );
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
