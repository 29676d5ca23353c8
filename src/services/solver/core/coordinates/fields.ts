import { createMessage, createSymbol, type MessageKey } from '@/services/math';
import type { TupleField } from '../solverTypes';
import { AXIS_NAMES, nameVector } from './tuple';

export type Dimension = 2 | 3;

/** `key` is also the name of the point. */
export function createPointField(
  key: string,
  labelKey: MessageKey = 'vectors.label.point',
  dimension: Dimension = 2
): TupleField {
  return {
    kind: 'tuple',
    key,
    label: createMessage(labelKey),
    symbol: createSymbol(key),
    components: AXIS_NAMES.slice(0, dimension).map(createSymbol),
  };
}

/** `key` is also the name of the vector. */
export function createVectorField(key: string, dimension: Dimension = 2): TupleField {
  const { symbol } = nameVector(key);
  return { ...createPointField(key, 'vectors.label.vector', dimension), symbol };
}
