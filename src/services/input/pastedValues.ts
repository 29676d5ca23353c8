import { MAX_TEXT_LENGTH, normalizeCharacters } from '@/services/math/reader/characters';
import type { ListField, TupleField } from '@/services/solver/core';
import { readCellText, type TextConventions } from './cellReading';
import { getFieldTexts, setFieldTexts, type Drafts } from './drafts';

/** An optional name, as in "A(1, 2)" or "v = [1; 2]", and brackets around all that follows. */
const BRACKETED_PATTERN = /^(?:[A-Za-z][\w'′]{0,2} *[=:]? *)?[([{<⟨](.*)[)\]}>⟩]$/;

/** The two points of a line, as in "A(1, 2), B(3, 4)" or "(1, 2) and (3, 4)". */
const POINT_PAIR_PATTERN =
  /^[A-Za-z =]*(\([^(),;|]*[,;|][^()]*\))[A-Za-z =,;]*(\([^(),;|]*[,;|][^()]*\))$/;

/** The "…" that continues a progression, and the punctuation that ends a sentence. */
const TRAILING_PUNCTUATION_PATTERN = /[ ,;.…]+$/;

/** The values in text such as "(1, 2)" or "12; 18; 24". Text with one value gives one item. */
export function splitValues(text: string, conventions: TextConventions): string[] {
  if (text.length > MAX_TEXT_LENGTH) return [text];
  const line = normalizeCharacters(text.trim().replace(/[,;]? *[\t\r\n]+/g, ';')).replace(
    TRAILING_PUNCTUATION_PATTERN,
    ''
  );
  const points = POINT_PAIR_PATTERN.exec(line);
  if (points) return points.slice(1).flatMap((point) => splitValues(point, conventions));
  const bracketContent = BRACKETED_PATTERN.exec(line)?.[1];
  const isBracketed = bracketContent !== undefined && hasBalancedBrackets(bracketContent);
  const content = isBracketed ? bracketContent.trim() : line;
  const separator = findSeparator(content, isBracketed, conventions);
  return separator ? content.split(separator).map((value) => value.trim()) : [text];
}

/**
 * Spreads `values`, which were pasted into the item at `itemIndex`, over the cells of `field`.
 * Null if there is only one value, or if the values do not fit.
 */
export function spreadPastedValues(
  field: TupleField | ListField,
  drafts: Drafts,
  itemIndex: number,
  values: readonly string[]
): Drafts | null {
  if (field.kind === 'tuple') {
    return values.length === field.components.length ? setFieldTexts(field, drafts, values) : null;
  }
  const currentTexts = getFieldTexts(field, drafts);
  const isOnlyItem = currentTexts.every((text, index) => index === itemIndex || text.trim() === '');
  const items = isOnlyItem && values.length === 1 ? splitDigitGroups(values[0], field) : values;
  if (items.length < 2) return null;
  const texts = currentTexts
    .flatMap((text, index) => (index === itemIndex ? items : [text]))
    .filter((text) => text.trim() !== '');
  return texts.length <= field.maxCount ? setFieldTexts(field, drafts, texts) : null;
}

/**
 * Reads "120 180" or "120,180" as several integers, since a list needs more than one. Text with a
 * group that no list would have, a lone 1 or one with a leading zero, is one grouped number.
 */
function splitDigitGroups(text: string, { itemKind }: ListField): string[] {
  const line = normalizeCharacters(text.trim()).replace(TRAILING_PUNCTUATION_PATTERN, '');
  const isDecimal = itemKind === 'number' && /^\d+,\d+$/.test(line);
  const groups = line.split(line.includes(' ') ? ' ' : ',');
  const areListItems = groups.every((group) => /^[1-9]\d*$/.test(group) && group !== '1');
  return areListItems && !isDecimal ? groups : [text];
}

/** A bare comma or a space separates values only where it cannot be part of one number. */
function findSeparator(
  content: string,
  isBracketed: boolean,
  conventions: TextConventions
): RegExp | undefined {
  const certainSeparator = [/[;|]/, /, /].find((separator) => separator.test(content));
  if (certainSeparator) return certainSeparator;
  const isNumber = (text: string): boolean => {
    const { issue } = readCellText(text, 'number', conventions);
    return issue === null || issue.interpretations !== undefined;
  };
  if (isNumber(content)) return isBracketed && content.includes(',') ? /,/ : undefined;
  return [/ +/, /,/].find((separator) => content.split(separator).every(isNumber));
}

/** False for "1/2), (3/4", whose outer brackets belong to the values. */
function hasBalancedBrackets(text: string): boolean {
  let depth = 0;
  for (const character of text) {
    if (character === '(') depth += 1;
    if (character === ')') depth -= 1;
    if (depth < 0) return false;
  }
  return depth === 0;
}
