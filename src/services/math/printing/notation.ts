import type { FunctionName, UnitLabel } from '../expression/types';
import type { Message } from '../message';
import type { DecimalMark } from '../reader/numberSpelling';

/** The settings and the language that a formula is printed with. */
export interface PrintOptions {
  readonly decimals: number;
  readonly decimalMark: DecimalMark;
  /** The default is round brackets. */
  readonly openIntervalBrackets?: '][';
  readonly translate: (message: Message) => string;
}

/** Decides the spacing around an operator, and whether a line may break there. */
export type OperatorRole =
  'relation' | 'additive' | 'multiplicative' | 'prefix' | 'postfix' | 'separator';

/** What a pair of delimiters means, which speech needs. */
type FenceRole =
  'bracket' | 'absolute' | 'point' | 'vector' | 'set' | 'interval' | 'determinant' | 'system';

/**
 * A formula as it is written: numbers are rounded, and signs and brackets are decided. The
 * typesetter and the LaTeX, plain text and speech printers all start from this tree.
 */
export type Notation =
  | { readonly kind: 'row'; readonly items: readonly Notation[] }
  | { readonly kind: 'digits'; readonly text: string }
  | { readonly kind: 'identifier'; readonly text: string }
  | { readonly kind: 'operator'; readonly text: string; readonly role: OperatorRole }
  /** `text` is the name in the app's language, such as tg for tan. */
  | { readonly kind: 'function'; readonly name: FunctionName; readonly text: string }
  | { readonly kind: 'words'; readonly text: string }
  | { readonly kind: 'unit'; readonly unit: UnitLabel }
  | { readonly kind: 'fraction'; readonly numerator: Notation; readonly denominator: Notation }
  | { readonly kind: 'root'; readonly radicand: Notation; readonly degree?: Notation }
  | {
      readonly kind: 'superscript' | 'subscript';
      readonly base: Notation;
      readonly script: Notation;
    }
  | {
      readonly kind: 'fence';
      readonly role: FenceRole;
      readonly open: string;
      readonly close: string;
      readonly body: Notation;
    }
  | {
      readonly kind: 'table';
      readonly style: 'grid' | 'ladder' | 'lines';
      readonly rows: readonly (readonly Notation[])[];
    }
  | { readonly kind: 'arrow' | 'tint'; readonly body: Notation };

/** Nested rows are flattened, so that a line can break between any two items of the outer row. */
export function createRow(parts: readonly Notation[]): Notation {
  if (parts.length === 1) return parts[0];
  const items: Notation[] = [];
  for (let index = 0; index < parts.length; index += 1) appendToRow(items, parts[index]);
  return { kind: 'row', items };
}

/** Appends `part` to the `items` of a row, or its own items if it is a row. */
export function appendToRow(items: Notation[], part: Notation): void {
  if (part.kind === 'row') items.push(...part.items);
  else items.push(part);
}

export function createOperator(text: string, role: OperatorRole): Notation {
  return { kind: 'operator', text, role };
}

/** `delimiters` holds the opening character and, unless there is none, the closing one. */
export function createFence(
  body: Notation,
  role: FenceRole = 'bracket',
  delimiters: string = '()'
): Notation {
  return { kind: 'fence', role, open: delimiters[0], close: delimiters.slice(1), body };
}

/** The items that stand side by side at the top level of `notation`, tinted or not. */
export function getTopLevelItems(notation: Notation): readonly Notation[] {
  if (notation.kind === 'tint') return getTopLevelItems(notation.body);
  if (notation.kind !== 'row') return [notation];
  if (!notation.items.some(isTint)) return notation.items;
  const items: Notation[] = [];
  notation.items.forEach((item) => appendToRow(items, removeTint(item)));
  return items;
}

/** Tints do not nest, because only a single number is tinted. */
export function removeTint(notation: Notation): Notation {
  return notation.kind === 'tint' ? notation.body : notation;
}

export function hasTopLevelOperator(notation: Notation, role: OperatorRole): boolean {
  switch (notation.kind) {
    case 'operator':
      return notation.role === role;
    case 'tint':
      return hasTopLevelOperator(notation.body, role);
    case 'row':
      return notation.items.some((item) => hasTopLevelOperator(item, role));
    default:
      return false;
  }
}

export function startsWithSign(notation: Notation): boolean {
  switch (notation.kind) {
    case 'operator':
      return notation.role === 'prefix';
    case 'tint':
      return startsWithSign(notation.body);
    case 'row':
      return startsWithSign(notation.items[0]);
    default:
      return false;
  }
}

function isTint(notation: Notation): boolean {
  return notation.kind === 'tint';
}
