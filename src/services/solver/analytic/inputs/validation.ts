import { createMessage, getSign, type MessageKey, type Value } from '@/services/math';
import { InputError } from '../../core';
import { arePointsEqual, type Tuple } from '../../core/coordinates';

export function createFieldError(fieldKey: string, messageKey: MessageKey): InputError {
  return new InputError({ message: createMessage(messageKey), fieldKey });
}

export function validateDistinctPoints(
  first: Tuple,
  second: Tuple,
  fieldKey: string,
  messageKey: MessageKey
): void {
  if (!arePointsEqual(first, second)) return;
  const message = createMessage(messageKey, { first: first.symbol, second: second.symbol });
  throw new InputError({ message, fieldKey });
}

export function validateRadius(radius: Value, fieldKey: string, itemIndex?: number): void {
  if (getSign(radius) > 0) return;
  const message = createMessage('analytic.error.radiusNotPositive');
  throw new InputError({ message, fieldKey, itemIndex });
}
