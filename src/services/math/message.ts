import type { Expr } from './expression/types';

/**
 * The keys that have a sentence. `src/i18n/types.ts` fills this interface by declaration merging,
 * so the engine's keys are type-checked although it imports no translation.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface MessageCatalog {}

export type MessageKey = keyof MessageCatalog;

/** A plain number is a count or an index. A mathematical value is passed as an Expr. */
export type MessageParam = string | number | Expr | Message;

export type MessageParams = Readonly<Record<string, MessageParam>>;

/** A sentence in no particular language. */
export interface Message {
  readonly key: MessageKey;
  readonly params?: MessageParams;
}

export function createMessage(key: MessageKey, params?: MessageParams): Message {
  return { key, params };
}
