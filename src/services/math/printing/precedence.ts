import {
  appendToRow,
  createFence,
  createOperator,
  createRow,
  getTopLevelItems,
  hasTopLevelOperator,
  removeTint,
  startsWithSign,
  type Notation,
} from './notation';

const MULTIPLICATION_DOT = createOperator('·', 'multiplicative');
const PLUS_SIGN = createOperator('+', 'additive');
const ATOM_KINDS = ['digits', 'identifier', 'subscript', 'fence', 'arrow'];

export function encloseSum(operand: Notation): Notation {
  return hasTopLevelOperator(operand, 'additive') ? createFence(operand) : operand;
}

/** Puts a sum or a signed number in brackets. */
export function encloseOperand(operand: Notation): Notation {
  return startsWithSign(operand) ? createFence(operand) : encloseSum(operand);
}

/** Puts everything but a single number, symbol or bracket in brackets. */
export function encloseBase(base: Notation): Notation {
  return ATOM_KINDS.includes(removeTint(base).kind) ? base : createFence(base);
}

/** sin α and sin 30° need no brackets; sin(α/2) and arcsin(0.5) keep theirs. */
export function encloseArgument(argument: Notation): Notation {
  const items = getTopLevelItems(argument);
  const isSymbol =
    items.length === 1 && ['identifier', 'subscript', 'fence'].includes(items[0].kind);
  const isDegrees =
    items.length === 2 && items[0].kind === 'digits' && hasTopLevelOperator(argument, 'postfix');
  return isSymbol || isDegrees ? argument : createFence(argument);
}

/** The sign of a term becomes the operator before it. A tinted negative keeps it, in brackets. */
export function createSumRow(terms: readonly Notation[]): Notation {
  const items: Notation[] = [];
  appendToRow(items, removeSignOfZero(terms[0]));
  for (let index = 1; index < terms.length; index += 1) {
    const term = terms[index];
    const first = term.kind === 'row' ? term.items[0] : term;
    if (first.kind !== 'operator') items.push(PLUS_SIGN);
    const firstIndex = items.length;
    appendToRow(items, term);
    if (first.kind === 'operator') items[firstIndex] = createOperator(first.text, 'additive');
    else if (startsWithSign(first)) items[firstIndex] = createFence(first);
  }
  return { kind: 'row', items };
}

/** Factors stand side by side where that cannot be misread, unless `hasDots` is set. */
export function createProductRow(factors: readonly Notation[], hasDots: boolean): Notation {
  const items: Notation[] = [];
  let previous = factors[0].kind === 'tint' ? encloseOperand(factors[0]) : encloseSum(factors[0]);
  appendToRow(items, previous);
  for (let index = 1; index < factors.length; index += 1) {
    const factor = factors[index];
    const isSum = hasTopLevelOperator(factor, 'additive');
    const isSignedNumber = !isSum && startsWithSign(factor);
    const enclosed = isSum || isSignedNumber ? createFence(factor) : factor;
    if (hasDots || isSignedNumber || factor.kind === 'tint' || needsDot(previous, enclosed)) {
      items.push(MULTIPLICATION_DOT);
    }
    appendToRow(items, enclosed);
    previous = enclosed;
  }
  return { kind: 'row', items };
}

/** −b at b = 0 is written 0, never −0. The same holds for a product or a power that starts so. */
export function removeSignOfZero(term: Notation): Notation {
  if (term.kind !== 'row' || term.items[0].kind !== 'operator') return term;
  const first = getTopLevelItems(getLeadingItem(term.items[1]))[0];
  return first.kind === 'digits' && first.text === '0' ? createRow(term.items.slice(1)) : term;
}

function needsDot(left: Notation, right: Notation): boolean {
  const { kind } = getLeadingItem(right);
  if (kind === 'digits' || kind === 'fraction' || kind === 'tint') return true;
  if (left.kind === 'digits' || kind === 'function') return false;
  if (left.kind === 'tint' && kind === 'fence') return true;
  const leftItems = getTopLevelItems(left);
  if (kind === 'root' && leftItems[leftItems.length - 1].kind === 'root') return true;
  return leftItems.some((item) => item.kind === 'function');
}

function getLeadingItem(notation: Notation): Notation {
  switch (notation.kind) {
    case 'row':
      return getLeadingItem(notation.items[0]);
    case 'superscript':
      return getLeadingItem(notation.base);
    case 'fence':
      return notation.body.kind === 'tint' ? notation.body : notation;
    default:
      return notation;
  }
}
