import {
  createMessage,
  getInteger,
  type Expr,
  type MessageKey,
  type MessageParams,
} from '@/services/math';
import { getReadIssue } from '@/services/math/reader/readError';
import {
  readEquation,
  readNumber,
  type ReadOptions,
  type TypedNumber,
} from '@/services/math/reader/readText';
import { findUnit } from '@/services/units/unitTable';
import { InputError, type InputIssue } from './inputError';
import type { Field, Inputs, InputValue, ListField, NumberField, TupleField } from './solverTypes';

/** One input after reading. */
export type Entry =
  | { readonly kind: 'number'; readonly number: TypedNumber }
  | { readonly kind: 'numbers'; readonly numbers: readonly TypedNumber[] }
  | { readonly kind: 'equation'; readonly expr: Expr }
  | { readonly kind: 'choice'; readonly id: string };

interface FieldReadings {
  /** By field key. An optional field that was left empty has no entry. */
  readonly entries: ReadonlyMap<string, Entry>;
  /** At most one for each field, in the order of the fields. */
  readonly issues: readonly InputIssue[];
}

export function readFields(
  fields: readonly Field[],
  inputs: Inputs,
  options: ReadOptions = {}
): FieldReadings {
  const entries = new Map<string, Entry>();
  const issues: InputIssue[] = [];
  for (const field of fields) {
    const input = inputs[field.key];
    if (field.isOptional && isBlank(input)) continue;
    try {
      entries.set(field.key, readField(field, input, options));
    } catch (error) {
      issues.push({ ...getInputIssue(error), fieldKey: field.key });
    }
  }
  return { entries, issues };
}

/** The issue behind an InputError, a ReadError or a MathError. Any other error is rethrown. */
export function getInputIssue(error: unknown): InputIssue {
  return error instanceof InputError ? error.issue : getReadIssue(error);
}

export function isBlank(input: InputValue | null | undefined): boolean {
  return Array.isArray(input) ? input.every(isBlank) : String(input ?? '').trim() === '';
}

function readField(field: Field, input: InputValue, options: ReadOptions): Entry {
  if (isBlank(input)) throw createReadingError('reader.empty');
  switch (field.kind) {
    case 'number':
    case 'integer':
    case 'angle':
      if (Array.isArray(input)) throw createReadingError('field.wrongCount', { count: 1 });
      return { kind: 'number', number: readScalar(String(input), field.kind, options) };
    case 'tuple':
      return readTuple(field, input, options);
    case 'list':
      return readList(field, input, options);
    case 'equation':
      return { kind: 'equation', expr: readEquation(String(input), options) };
    case 'choice':
      return readChoice(
        String(input),
        field.options.some((option) => option.id === String(input))
      );
    case 'lengthUnit':
      return readChoice(String(input), findUnit(String(input))?.category === 'length');
  }
}

function readScalar(text: string, kind: NumberField['kind'], options: ReadOptions): TypedNumber {
  const number = readNumber(kind === 'angle' ? text.replace(/[°º˚] *$/, '') : text, options);
  if (kind === 'integer' && getInteger(number.value) === null)
    throw createReadingError('field.notInteger');
  return number;
}

function readTuple(field: TupleField, input: InputValue, options: ReadOptions): Entry {
  if (typeof input === 'string' && field.equationExample !== undefined) {
    return { kind: 'equation', expr: readEquation(input, options) };
  }
  const count = field.components.length;
  if (!Array.isArray(input) || input.length !== count)
    throw createReadingError('field.wrongCount', { count });
  return {
    kind: 'numbers',
    numbers: input.map((item, index) => readItem(item, index, 'number', options)),
  };
}

/** Blank items are skipped, so that a row which was added and left empty does no harm. */
function readList(field: ListField, input: InputValue, options: ReadOptions): Entry {
  const items: readonly InputValue[] = Array.isArray(input) ? input : [input];
  const itemCount = items.filter((item) => !isBlank(item)).length;
  if (itemCount < field.minCount || itemCount > field.maxCount) {
    throw createReadingError('field.listLength', { min: field.minCount, max: field.maxCount });
  }
  const numbers = items.flatMap((item, index) =>
    isBlank(item) ? [] : [readItem(item, index, field.itemKind, options)]
  );
  return { kind: 'numbers', numbers };
}

function readItem(
  item: InputValue,
  itemIndex: number,
  kind: NumberField['kind'],
  options: ReadOptions
): TypedNumber {
  try {
    return readScalar(String(item), kind, options);
  } catch (error) {
    throw new InputError({ ...getInputIssue(error), itemIndex });
  }
}

function readChoice(id: string, isOffered: boolean): Entry {
  if (!isOffered) throw createReadingError('field.unknownChoice');
  return { kind: 'choice', id };
}

function createReadingError(key: MessageKey, params?: MessageParams): InputError {
  return new InputError({ message: createMessage(key, params) });
}
