import type { ChainExpr, Expr, ListStyle, RelationExpr, TableStyle } from '../expression/types';
import { createMessage } from '../message';
import {
  appendToRow,
  createFence,
  createOperator,
  createRow,
  type Notation,
  type PrintOptions,
} from './notation';
import { convertNumber, type NumberContext, type NumberForm } from './numberNotation';
import { printNotationAsText } from './plainText';
import {
  createProductRow,
  createSumRow,
  encloseArgument,
  encloseBase,
  encloseOperand,
  encloseSum,
  removeSignOfZero,
} from './precedence';
import { convertSymbol } from './symbolNotation';

/** With fewer places, the arithmetic of a line no longer leads to the next: 10·1 ≈ 6. */
const MIN_WORKING_DECIMALS = 4;

const MINUS_SIGN = createOperator('−', 'prefix');
const PLUS_MINUS_SIGN = createOperator('±', 'prefix');

interface Side {
  readonly notation: Notation;
  readonly isRounded: boolean;
}

export function convertToNotation(expr: Expr, options: PrintOptions): Notation {
  const { notation, isRounded } = convertSide(expr, options, 'exact');
  const startsRounded = expr.kind === 'chain' && isRounded;
  return startsRounded ? createRow([createOperator('≈', 'relation'), notation]) : notation;
}

function convertSide(expr: Expr, options: PrintOptions, form: NumberForm): Side {
  const context: NumberContext = { options, form, hasRoundedNumber: false };
  const notation = convertExpr(expr, context);
  return { notation, isRounded: context.hasRoundedNumber };
}

function convertExpr(expr: Expr, context: NumberContext): Notation {
  switch (expr.kind) {
    case 'number':
      return convertNumber(expr, context);
    case 'symbol':
      return convertSymbol(expr.name);
    case 'sum':
      return convertSum(expr.terms, context);
    case 'negation':
    case 'plusMinus':
      return removeSignOfZero(convertTerm(expr, context));
    case 'product':
      return createProductRow(convertEach(expr.factors, context), expr.hasDots === true);
    case 'quotient':
      return {
        kind: 'fraction',
        numerator: convertExpr(expr.numerator, context),
        denominator: convertExpr(expr.denominator, context),
      };
    case 'mixedNumber':
      return createRow([convertExpr(expr.whole, context), convertExpr(expr.fraction, context)]);
    case 'power':
      return convertPower(convertExpr(expr.base, context), convertExpr(expr.exponent, context));
    case 'root':
      return {
        kind: 'root',
        radicand: convertExpr(expr.radicand, context),
        degree: expr.degree && convertExpr(expr.degree, context),
      };
    case 'call': {
      const text = context.options.translate(createMessage(`math.function.${expr.name}`));
      return createRow([
        { kind: 'function', name: expr.name, text },
        encloseArgument(convertExpr(expr.operand, context)),
      ]);
    }
    case 'absolute':
      return createFence(convertExpr(expr.operand, context), 'absolute', '||');
    case 'group':
      return createFence(
        convertExpr(expr.operand, context),
        'bracket',
        expr.isSquare ? '[]' : '()'
      );
    case 'arrow':
      return { kind: 'arrow', body: convertExpr(expr.operand, context) };
    case 'measure':
      return createRow([
        encloseSum(convertExpr(expr.operand, context)),
        { kind: 'unit', unit: expr.unit },
      ]);
    case 'relation':
      return convertRelation(expr, context);
    case 'chain':
      return convertChain(expr, context);
    case 'list':
      return convertList(expr.style, convertEach(expr.items, context), context.options);
    case 'phrase':
      return createRow(convertEach(expr.items, context));
    case 'words':
      return { kind: 'words', text: context.options.translate(expr.message) };
    case 'table':
      return convertTable(expr.style, expr.rows, context);
    case 'interval': {
      const ends = convertList(
        'plain',
        convertEach([expr.low, expr.high], context),
        context.options
      );
      const [openLow, openHigh] = context.options.openIntervalBrackets ?? '()';
      const brackets = (expr.isLowClosed ? '[' : openLow) + (expr.isHighClosed ? ']' : openHigh);
      return createFence(ends, 'interval', brackets);
    }
  }
}

function convertEach(exprs: readonly Expr[], context: NumberContext): Notation[] {
  return exprs.map((expr) => convertExpr(expr, context));
}

function convertSum(terms: readonly Expr[], context: NumberContext): Notation {
  return createSumRow(terms.map((term) => convertTerm(term, context)));
}

function convertTerm(term: Expr, context: NumberContext): Notation {
  if (term.kind !== 'negation' && term.kind !== 'plusMinus') return convertExpr(term, context);
  const sign = term.kind === 'negation' ? MINUS_SIGN : PLUS_MINUS_SIGN;
  return createRow([sign, encloseOperand(convertExpr(term.operand, context))]);
}

/** The power of a function is written on its name: sin²α. */
function convertPower(base: Notation, script: Notation): Notation {
  if (base.kind === 'row' && base.items.length === 2 && base.items[0].kind === 'function') {
    return createRow([{ kind: 'superscript', base: base.items[0], script }, base.items[1]]);
  }
  return { kind: 'superscript', base: encloseBase(base), script };
}

function convertRelation(
  { operands, operators }: RelationExpr,
  { options, form }: NumberContext
): Notation {
  const items: Notation[] = [];
  let left = convertSide(operands[0], options, form);
  appendToRow(items, left.notation);
  for (let index = 0; index < operators.length; index += 1) {
    const right = convertSide(operands[index + 1], options, form);
    const isApproximate = operators[index] === '=' && (left.isRounded || right.isRounded);
    items.push(createOperator(isApproximate ? '≈' : operators[index], 'relation'));
    appendToRow(items, right.notation);
    left = right;
  }
  return { kind: 'row', items };
}

function convertChain({ links, unit }: ChainExpr, context: NumberContext): Notation {
  const { options } = context;
  const workingOptions =
    options.decimals < MIN_WORKING_DECIMALS
      ? { ...options, decimals: MIN_WORKING_DECIMALS }
      : options;
  const result = links[links.length - 1];
  const sides = links.slice(0, -1).map((link) => convertSide(link, workingOptions, 'exact'));
  sides.push(convertSide(result, options, 'exact'), convertSide(result, options, 'decimal'));
  context.hasRoundedNumber ||= sides[0].isRounded;

  const items: Notation[] = [];
  let previousText = '';
  for (const { notation, isRounded } of sides) {
    // A line that only drops the dot before a bracket shows nothing new.
    const text = printNotationAsText(notation).replaceAll('·(', '(');
    if (text === previousText) continue;
    if (items.length > 0) items.push(createOperator(isRounded ? '≈' : '=', 'relation'));
    items.push(notation);
    previousText = text;
  }
  return createRow(unit ? [...items, { kind: 'unit', unit }] : items);
}

function convertList(
  style: ListStyle,
  items: readonly Notation[],
  options: PrintOptions
): Notation {
  const listSeparator = createOperator(options.decimalMark === ',' ? ';' : ',', 'separator');
  switch (style) {
    case 'plain':
      return joinItems(items, listSeparator);
    case 'point':
    case 'vector':
      return createFence(joinItems(items, listSeparator), style);
    case 'set':
      return createFence(joinItems(items, listSeparator), style, '{}');
    case 'union':
      return joinItems(items, createOperator('∪', 'additive'));
    case 'cross':
      return joinItems(items, createOperator('×', 'multiplicative'));
    case 'system':
      return createFence(
        { kind: 'table', style: 'lines', rows: items.map((item) => [item]) },
        style,
        '{'
      );
  }
}

function joinItems(items: readonly Notation[], separator: Notation): Notation {
  const parts = items.slice(0, 1);
  for (let index = 1; index < items.length; index += 1) parts.push(separator, items[index]);
  return createRow(parts);
}

function convertTable(
  style: TableStyle,
  cells: readonly (readonly Expr[])[],
  context: NumberContext
): Notation {
  const rows = cells.map((row) => convertEach(row, context));
  if (style !== 'determinant') return { kind: 'table', style, rows };
  return createFence({ kind: 'table', style: 'grid', rows }, style, '||');
}
