import {
  getTopLevelItems,
  hasTopLevelOperator,
  removeTint,
  type Notation,
  type OperatorRole,
} from './notation';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

/** One line of text for the clipboard. The reader reads an arithmetic expression back unchanged. */
export function printNotationAsText(notation: Notation): string {
  const text = printNode(notation).trim();
  return text.includes('  ') ? text.replace(/ {2,}/g, ' ') : text;
}

function printNode(notation: Notation): string {
  switch (notation.kind) {
    case 'row':
      return printRow(getTopLevelItems(notation));
    case 'digits':
    case 'identifier':
      return notation.text;
    case 'function':
    case 'words':
      return ` ${notation.text} `;
    case 'operator':
      return printOperator(notation.text, notation.role);
    case 'unit':
      return ` ${notation.unit.symbol}${notation.unit.power > 1 ? SUPERSCRIPT_DIGITS[notation.unit.power] : ''}`;
    case 'fraction':
      return `${printNumerator(notation.numerator)}/${printOperand(notation.denominator)}`;
    case 'root':
      return printRoot(notation.radicand, notation.degree ? printOperand(notation.degree) : '2');
    case 'superscript':
      return (
        printNode(notation.base).trimEnd() + printScript(notation.script, SUPERSCRIPT_DIGITS, '^')
      );
    case 'subscript':
      return printNode(notation.base) + printScript(notation.script, SUBSCRIPT_DIGITS, '_');
    case 'fence':
      return notation.open + printNode(notation.body).trim() + (notation.close || '}');
    case 'table': {
      const cellSeparator = notation.style === 'ladder' ? ' | ' : ' ';
      return notation.rows.map((row) => row.map(printNode).join(cellSeparator)).join('; ');
    }
    case 'arrow':
    case 'tint':
      return printNode(notation.body);
  }
}

function printRow(items: readonly Notation[]): string {
  let text = '';
  let previous: Notation | undefined;
  for (let index = 0; index < items.length; index += 1) {
    const item = items[index];
    const { kind } = item;
    const itemText = printNode(item);
    if (kind === 'fraction') text += separateFraction(itemText, previous, items.at(index + 1));
    else if (kind === 'function') text += separateFunction(itemText, previous);
    else text += itemText;
    previous = item;
  }
  return text;
}

/** A function name follows a sign without a space: −sin α. */
function separateFunction(text: string, previous?: Notation): string {
  return previous?.kind === 'operator' && previous.role !== 'postfix' ? text.trimStart() : text;
}

/** Keeps a fraction apart from its neighbors: 2 1/2, (1/2)x and a + (−9/2). */
function separateFraction(text: string, previous?: Notation, next?: Notation): string {
  const isBeforeFactor = next !== undefined && !['operator', 'words', 'unit'].includes(next.kind);
  if (previous?.kind === 'digits') return isBeforeFactor ? ` ${text} ` : ` ${text}`;
  const isOperand =
    previous?.kind === 'operator' && !['relation', 'separator'].includes(previous.role);
  const isBeforeDegreeSign = next?.kind === 'operator' && next.role === 'postfix';
  return isBeforeFactor || isBeforeDegreeSign || (isOperand && text.startsWith('−'))
    ? `(${text})`
    : text;
}

function printOperator(text: string, role: OperatorRole): string {
  if (role === 'separator' || text === ':') return `${text} `;
  return role === 'relation' || role === 'additive' ? ` ${text} ` : text;
}

function printNumerator(numerator: Notation): string {
  if (numerator.kind === 'digits') return numerator.text;
  const isAmbiguous = getTopLevelItems(numerator).some(
    ({ kind }) => kind === 'fraction' || kind === 'function'
  );
  const text = printNode(numerator).trim();
  return isAmbiguous || hasTopLevelOperator(numerator, 'additive') ? `(${text})` : text;
}

/** In brackets, unless it is one item that binds tighter than a division. */
function printOperand(operand: Notation): string {
  const { kind } = removeTint(operand);
  const text = printNode(operand).trim();
  return kind === 'row' || kind === 'fraction' ? `(${text})` : text;
}

function printRoot(radicand: Notation, degree: string): string {
  const isPower = getTopLevelItems(radicand)[0].kind === 'superscript';
  const operand = isPower ? `(${printNode(radicand).trim()})` : printOperand(radicand);
  if (degree === '2') return `√${operand}`;
  return degree === '3' ? `∛${operand}` : `${operand}^(1/${degree})`;
}

function printScript(script: Notation, digitAlphabet: string, sign: string): string {
  const text = printOperand(script);
  if (!/^\d+$/.test(text)) return sign + text;
  let digits = '';
  for (const digit of text) digits += digitAlphabet[Number(digit)];
  return digits;
}
