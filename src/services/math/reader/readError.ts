import { convertToExpr } from '../expression/builders';
import { createMessage, type Message, type MessageKey, type MessageParams } from '../message';
import { MathError } from '../number/mathError';
import { MAX_IRRATIONAL_DEGREES } from '../number/trigonometry';
import type { TextRange, TextSpan } from './token';

/** One meaning of an ambiguous number such as "3,000". */
interface Interpretation {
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

/** An error in the text as a whole. */
export function createReadError(key: MessageKey, params?: MessageParams): ReadError {
  return new ReadError({ message: createMessage(key, params) });
}

/** An error whose sentence may quote the `text` at fault and its 1-based `position`. */
export function createTokenError(key: MessageKey, { text, range }: TextSpan): ReadError {
  return new ReadError({ message: createMessage(key, { text, position: range.start + 1 }), range });
}

/** The issue behind an error from reading or evaluating. Any other error is rethrown. */
export function getReadIssue(error: unknown): ReadIssue {
  if (error instanceof ReadError) return error.issue;
  if (error instanceof MathError) return { message: describeMathError(error) };
  throw error;
}

function describeMathError({ reason }: MathError): Message {
  if (reason === 'underflow') return createMessage('reader.tooSmall');
  if (reason !== 'impreciseAngle') return createMessage(`math.error.${reason}`);
  return createMessage('algebra.error.tooLarge', { limit: convertToExpr(MAX_IRRATIONAL_DEGREES) });
}
