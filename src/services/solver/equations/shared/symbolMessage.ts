import { createMessage, createSymbol, type Message, type MessageKey } from '@/services/math';

/** A sentence whose parameters are the symbols of the same names, so that they are typeset. */
export function createSymbolMessage(key: MessageKey, names: readonly string[]): Message {
  return createMessage(key, Object.fromEntries(names.map((name) => [name, createSymbol(name)])));
}
