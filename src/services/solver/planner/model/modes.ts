import { createList, createMessage, createSymbol, type Message } from '@/services/math';
import type { Field, Mode } from '../../core';
import type { Sample, SystemDeclaration } from './declaration';
import { isAngle, listQuantities } from './model';

/** The fields of the quantities `keys`, in that order. */
export function createFields(system: SystemDeclaration, keys: readonly string[]): Field[] {
  const quantities = listQuantities(system);
  return keys.map((key) => {
    const quantity = quantities.find((candidate) => candidate.key === key);
    if (!quantity?.labelKey) throw new Error(`Quantity is not an input: key=${key}`);
    const numberKind = quantity.domain === 'count' ? 'integer' : 'number';
    return {
      key,
      kind: isAngle(quantity) ? 'angle' : numberKind,
      label: createMessage(quantity.labelKey),
      symbol: createSymbol(quantity.symbol),
    };
  });
}

/** The mode whose knowns are the keys of `example`, labeled with their symbols. */
export function createKnownsMode(
  system: SystemDeclaration,
  example: Sample,
  optionalFields: readonly Field[]
): Mode {
  const keys = Object.keys(example);
  const fields = createFields(system, keys);
  return {
    id: keys.join('+'),
    label: listFieldSymbols(fields),
    fields: [...fields, ...optionalFields],
    example,
  };
}

function listFieldSymbols(fields: readonly Field[]): Message {
  const symbols = fields.flatMap(({ symbol }) => symbol ?? []);
  return createMessage('planner.mode.symbols', { symbols: createList('plain', symbols) });
}
