import { splitValues } from '@/services/input/pastedValues';
import { createMessage, getChildren, type Expr, type Value } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { readNumber } from '@/services/math/reader/readText';

/** A number in a user's answer. */
export interface TypedValue {
  readonly value: Value;
  /** The decimal places typed, or null for a form such as 2√3 that cannot be a rounding. */
  readonly placeCount: number | null;
}

const NAME_PREFIX_PATTERN = /^.*[=≈]/;
const TUPLE_NAME_PATTERN = /^.*[=≈] *(?=[([⟨])/;
const NEXT_POINT_PATTERN = /^ *[,;]? *(?=[A-Z(])/;
const UNIT_SUFFIX_PATTERN = /(?:°|rad|(?:[kdcm]?m|in|ft|yd|mi)(?:\^?[23²³])?) *$/i;

/** Drops the "V =" before an answer. */
export function removeNamePrefix(text: string): string {
  return text.replace(NAME_PREFIX_PATTERN, '');
}

/** Reads "V = 12π cm³" as 12π. */
export function readTypedValue(text: string, { decimalMark }: PrintOptions): TypedValue {
  const { expr, value } = readNumber(removeNamePrefix(text).replace(UNIT_SUFFIX_PATTERN, ''), {
    decimalMark,
  });
  const magnitude = expr.kind === 'negation' ? expr.operand : expr;
  return { value, placeCount: magnitude.kind === 'number' ? countTypedPlaces(magnitude) : null };
}

/** The most decimal places of any number typed in `expr`. */
export function countTypedPlaces(expr: Expr): number {
  if (expr.kind === 'number') return expr.literal?.split('.')[1]?.length ?? 0;
  return Math.max(0, ...getChildren(expr).map(countTypedPlaces));
}

/** Reads "(1, 2)", "{1; 2}", "x = 1 or x = 2" and "1 ± √2". */
export function readTypedValues(
  text: string,
  expectedCount: number,
  options: PrintOptions
): TypedValue[] {
  const items = splitValues(replaceConjunctions(text, ';', options), {
    decimalMark: options.decimalMark,
    angleUnit: 'deg',
  });
  // Where the comma is not the decimal mark and several values are expected, "1,2" is two values.
  const isCommaList = items.length === 1 && expectedCount > 1 && options.decimalMark === '.';
  return (isCommaList ? items[0].split(',') : items)
    .flatMap(expandPlusMinus)
    .map((item) => readTypedValue(item, options));
}

/** Reads "u + v = (1, 2)" and "x = 1; y = 2". */
export function readTypedTuple(
  text: string,
  expectedCount: number,
  options: PrintOptions
): TypedValue[] {
  return readTypedValues(text.replace(TUPLE_NAME_PATTERN, ''), expectedCount, options);
}

/** Reads "(1, 2), (3, 4)" and "A = (1, 2) and B = (3, 4)". */
export function readTypedPoints(text: string, options: PrintOptions): TypedValue[][] {
  return splitPoints(replaceConjunctions(text, ';', options)).map((point) =>
    readTypedTuple(point, 2, options)
  );
}

/** Replaces the words for "or" and "and" in the user's language with `separator`. */
export function replaceConjunctions(
  text: string,
  separator: string,
  { translate }: PrintOptions
): string {
  const words = [createMessage('math.or'), createMessage('math.and')].map(translate);
  return text.replace(new RegExp(` (?:${words.join('|')}) |∨`, 'gi'), separator);
}

function expandPlusMinus(text: string): string[] {
  return text.includes('±') ? [text.replace('±', '-'), text.replace('±', '+')] : [text];
}

/** Splits after each outermost closing bracket that another point follows. */
function splitPoints(text: string): string[] {
  let depth = 0;
  for (let index = 0; index < text.length; index += 1) {
    if (text[index] === '(') depth += 1;
    if (text[index] !== ')') continue;
    depth -= 1;
    const remainder = text.slice(index + 1);
    if (depth === 0 && NEXT_POINT_PATTERN.test(remainder)) {
      return [text.slice(0, index + 1), ...splitPoints(remainder.replace(NEXT_POINT_PATTERN, ''))];
    }
  }
  return [text];
}
