import { createMessage, type Message, type MessageKey } from '../message';
import type { TextRange, TextSpan } from './token';

/** One meaning of an ambiguous number such as "3,000". */
export interface Interpretation {
  /** The number alone, spelled unambiguously. */
  readonly label: string;
  /** The whole typed text with that spelling in it. */
  readonly text: string;
}

/** Why typed text cannot be read, in the user's terms. */
export interface ReadIssue {
  readonly message: Message;
  readonly range?: TextRange;
  readonly interpretations?: readonly Interpretation[];
}

export class ReadError extends Error {
  readonly issue: ReadIssue;

  constructor(issue: ReadIssue) {
    super(`Text is not readable: key=${issue.message.key}`);
    this.issue = issue;
  }
}

/** An error whose sentence may quote the `text` at fault and its 1-based `position`. */
export function createTokenError(key: MessageKey, { text, range }: TextSpan): ReadError {
  return new ReadError({ message: createMessage(key, { text, position: range.start + 1 }), range });
}
