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
export type FenceRole =
  'bracket' | 'absolute' | 'point' | 'vector' | 'set' | 'interval' | 'determinant' | 'system';

export interface RowNotation {
  readonly kind: 'row';
  readonly items: readonly Notation[];
}

/**
 * A formula as it is written: numbers are rounded, and signs and brackets are decided. The
 * typesetter and the LaTeX, plain text and speech printers all start from this tree.
 */
export type Notation =
  | RowNotation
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
export function createRow(items: readonly Notation[]): Notation {
  if (items.length === 1) return items[0];
  if (!items.some((item) => item.kind === 'row')) return { kind: 'row', items };
  const flattened: Notation[] = [];
  for (const item of items) {
    if (item.kind === 'row') flattened.push(...item.items);
    else flattened.push(item);
  }
  return { kind: 'row', items: flattened };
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
  const hasTint = notation.items.some((item) => item.kind === 'tint');
  return hasTint ? notation.items.flatMap(getTopLevelItems) : notation.items;
}

export function hasTopLevelOperator(notation: Notation, role: OperatorRole): boolean {
  if (notation.kind !== 'row' && notation.kind !== 'tint') return false;
  return getTopLevelItems(notation).some((item) => item.kind === 'operator' && item.role === role);
}

export function startsWithSign(notation: Notation): boolean {
  const first = getTopLevelItems(notation)[0];
  return first.kind === 'operator' && first.role === 'prefix';
}
