import { createMessage, createPower, type Value } from '@/services/math';
import { InputError } from '../core';

const MAX_INTEGER_EXPONENT = 12;

/** The integer `value` as a safe `number`. Throws InputError if its magnitude is past the limit. */
export function validateIntegerLimit(value: Value, fieldKey: string): number {
  if (Math.abs(value.double) <= 10 ** MAX_INTEGER_EXPONENT) return value.double;
  const limit = createPower(10, MAX_INTEGER_EXPONENT);
  throw new InputError({ message: createMessage('algebra.error.tooLarge', { limit }), fieldKey });
}
