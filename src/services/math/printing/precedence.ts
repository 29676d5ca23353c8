import {
  createFence,
  createOperator,
  createRow,
  getTopLevelItems,
  hasTopLevelOperator,
  startsWithSign,
  type Notation,
} from './notation';

const MULTIPLICATION_DOT = createOperator('·', 'multiplicative');
const PLUS_SIGN = createOperator('+', 'additive');

export function encloseSum(operand: Notation): Notation {
  return hasTopLevelOperator(operand, 'additive') ? createFence(operand) : operand;
}

/** Puts a sum or a signed number in brackets. */
export function encloseOperand(operand: Notation): Notation {
  return startsWithSign(operand) ? createFence(operand) : encloseSum(operand);
}

/** Puts everything but a single number, symbol or bracket in brackets. */
export function encloseBase(base: Notation): Notation {
  const items = getTopLevelItems(base);
  const isAtom =
    items.length === 1 &&
    ['digits', 'identifier', 'subscript', 'fence', 'arrow'].includes(items[0].kind);
  return isAtom ? base : createFence(base);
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
export function joinTerms(terms: readonly Notation[]): Notation {
  const items: Notation[] = [removeSignOfZero(terms[0])];
  for (const term of terms.slice(1)) {
    const [first, ...rest] = term.kind === 'row' ? term.items : [term];
    if (first.kind === 'operator') items.push(createOperator(first.text, 'additive'), ...rest);
    else items.push(PLUS_SIGN, startsWithSign(first) ? createFence(first) : first, ...rest);
  }
  return createRow(items);
}

/** Factors stand side by side where that cannot be misread, unless `hasDots` is set. */
export function joinFactors(factors: readonly Notation[], hasDots: boolean): Notation {
  const items: Notation[] = [];
  let previous: Notation | null = null;
  for (const factor of factors) {
    const keepsLeadingSign: boolean = previous === null && factor.kind !== 'tint';
    const enclosed: Notation = keepsLeadingSign ? encloseSum(factor) : encloseOperand(factor);
    const isSignedNumber = startsWithSign(factor) && !hasTopLevelOperator(factor, 'additive');
    if (
      previous !== null &&
      (hasDots || isSignedNumber || factor.kind === 'tint' || needsDot(previous, enclosed))
    ) {
      items.push(MULTIPLICATION_DOT);
    }
    items.push(enclosed);
    previous = enclosed;
  }
  return createRow(items);
}

/** −b at b = 0 is written 0, never −0. The same holds for a product or a power that starts so. */
function removeSignOfZero(term: Notation): Notation {
  if (term.kind !== 'row' || term.items[0].kind !== 'operator') return term;
  const magnitude = createRow(term.items.slice(1));
  const [first] = getTopLevelItems(getLeadingItem(magnitude));
  return first.kind === 'digits' && first.text === '0' ? magnitude : term;
}

function needsDot(left: Notation, right: Notation): boolean {
  const leftItems = getTopLevelItems(left);
  const lastKind = leftItems[leftItems.length - 1].kind;
  const first = getLeadingItem(right);
  if (first.kind === 'digits' || first.kind === 'fraction' || first.kind === 'tint') return true;
  if (first.kind === 'fence' && left.kind === 'tint') return true;
  if (first.kind === 'root' && lastKind === 'root') return true;
  return leftItems.some((item) => item.kind === 'function') && first.kind !== 'function';
}

function getLeadingItem(notation: Notation): Notation {
  if (notation.kind === 'row') return getLeadingItem(notation.items[0]);
  if (notation.kind === 'superscript') return getLeadingItem(notation.base);
  if (notation.kind === 'fence' && notation.body.kind === 'tint') return notation.body;
  return notation;
}
