import { splitValues } from '@/services/input/pastedValues';
import { countTypedPlaces, type Value } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { createReadError } from '@/services/math/reader/readError';
import { readNumber } from '@/services/math/reader/readText';
import { splitUnitSuffix, type TypedUnit } from './typedUnits';

/** A number in a user's answer. */
export interface TypedValue {
  readonly value: Value;
  /** The decimal places typed, or null for a form such as 2√3 that cannot be a rounding. */
  readonly placeCount: number | null;
}

export interface TypedQuantity extends TypedValue {
  /** The "V" of "V = 12π". Empty if the value stands alone. */
  readonly name: string;
  readonly unit: TypedUnit | null;
}

const NAME_PREFIX_PATTERN = /^.*[=≈]/;
const INDEXED_LETTER_PATTERN = /^[a-zα-ορ-ω][_\d₀-₉]*$/i;
/** The start of "x ∈ {1, 2}", "L = {1}" and "P₁(1, 2)". */
const LIST_NAME_PATTERN = /^(?:[^∈]*∈|[A-Z] *=(?= *\{)|[A-Z][₀-₉]+(?= *\())/;
/** All before the last bracketed list of a chain such as "u + v = (1/2; 2) = (0.5; 2)". */
const LIST_CHAIN_PATTERN = /^.*[=≈](?= *[([{⟨][^=≈]*[,;|][^=≈]*[)\]}⟩]$)/;
/** "2 -2", which is a subtraction only if a single value is expected. */
const SPACED_NEGATIVE_PATTERN = /^([^ ]*\d) (-[\d./]+)$/;
/** The index of "x₁,₂ = 1 ± √2". */
const DOUBLE_INDEX_PATTERN = /^([a-z])_?[1₁] *[,;/] *[2₂](?= *=)/i;
/** A coefficient, a sign or an operator beside the unknown, as in "2x" or "x²". */
const UNSOLVED_SIDE_PATTERN = /[-+*\d] *[a-z](?![a-z])|^[a-z] *[-+*/^²(]/i;
/** "c²" directly before the value, which is then not the value of c. */
const POWER_OF_LETTER_PATTERN = /^[a-z] *(?:[²³]|\^ *\d+)$/i;
/** German books also separate coordinates with a slash: S(1/3). */
const SLASHED_POINT_PATTERN = /^[A-Z]? *\(([^/;|]+)\/([^/;|]+)\)$/;
const NEXT_POINT_PATTERN = /^ *[,;∨∧]? *(?=[A-Z(])/;

/** Drops the "V =" before an answer. */
export function removeNamePrefix(text: string): string {
  return text.replace(NAME_PREFIX_PATTERN, '');
}

/** Reads "V = 12π cm³" and "5/2 = x". Of a chain of equal values, it reads the last. */
export function readTypedValue(text: string, { decimalMark }: PrintOptions): TypedQuantity {
  const sides = text.split(/[=≈]/).map((side) => side.trim());
  if (INDEXED_LETTER_PATTERN.test(sides[sides.length - 1])) sides.reverse();
  if (sides.length === 2 && POWER_OF_LETTER_PATTERN.test(sides[0])) {
    throw createReadError('check.issue.unsolved');
  }
  const { amountText, unit } = splitUnitSuffix(sides[sides.length - 1]);
  const { expr, value } = readNumber(amountText, { decimalMark });
  const magnitude = expr.kind === 'negation' ? expr.operand : expr;
  const placeCount = magnitude.kind === 'number' ? countTypedPlaces(magnitude) : null;
  return { value, placeCount, unit, name: sides.length > 1 ? sides[0] : '' };
}

/** Reads "(1, 2)", "x ∈ {1; 2}", "x = 1 ∨ x = 2" and "1 ± √2". */
export function readTypedValues(
  text: string,
  expectedCount: number,
  options: PrintOptions
): TypedQuantity[] {
  const list = text
    .replace(LIST_CHAIN_PATTERN, '')
    .replace(LIST_NAME_PATTERN, '')
    .replace(/[∨∧]/g, ';')
    .trim();
  return splitList(list, expectedCount, options)
    .flatMap(expandPlusMinus)
    .map((item) => readTypedValue(item, options));
}

/** Throws ReadError for "2x = 4", whose right side is not the root. */
export function readTypedRoots(
  text: string,
  expectedCount: number,
  options: PrintOptions
): TypedValue[] {
  const roots = readTypedValues(text.replace(DOUBLE_INDEX_PATTERN, '$1'), expectedCount, options);
  if (roots.some(({ name }) => UNSOLVED_SIDE_PATTERN.test(name)))
    throw createReadError('check.issue.unsolved');
  return roots;
}

/** Reads "u + v = (1, 2)", "S(1|2)" and "y = 2; x = 1". */
export function readTypedTuple(
  text: string,
  expectedCount: number,
  options: PrintOptions
): TypedValue[] {
  const hasSeparator = text.includes(options.decimalMark === '.' ? ',' : ', ');
  const list = hasSeparator ? text : text.replace(SLASHED_POINT_PATTERN, '$1;$2');
  const coordinates = readTypedValues(list, expectedCount, options);
  const isNamedByAxes = coordinates.every(({ name }) => /^[xyz]$/i.test(name));
  if (isNamedByAxes) coordinates.sort((left, right) => left.name.localeCompare(right.name));
  return coordinates;
}

/** Reads "(1, 2), (3, 4)" and "A = (1, 2) ∧ B = (3, 4)". */
export function readTypedPoints(text: string, options: PrintOptions): TypedValue[][] {
  return splitPoints(removeBraces(text))
    .flatMap(expandPlusMinus)
    .map((point) => readTypedTuple(point, 2, options));
}

/** `expectedCount` decides whether a bare comma, as in "{1,2}", separates two values. */
function splitList(text: string, expectedCount: number, { decimalMark }: PrintOptions): string[] {
  const prefersDecimalComma = expectedCount === 1 && decimalMark === ',';
  const items = splitValues(prefersDecimalComma ? removeBraces(text) : text, {
    decimalMark,
    angleUnit: 'deg',
  });
  if (items.length > 1) return items;
  const item = removeBraces(text);
  if (expectedCount <= 1) return [item];
  const spacedPair = SPACED_NEGATIVE_PATTERN.exec(item);
  if (spacedPair) return spacedPair.slice(1);
  return decimalMark === '.' ? item.split(',') : [item];
}

function removeBraces(text: string): string {
  return text.replace(/^\{(.*)\}$/, '$1');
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
