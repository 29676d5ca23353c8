import type { ChainExpr, Expr, ListStyle, RelationExpr, TableStyle } from '../expression/types';
import { createMessage } from '../message';
import {
  createFence,
  createOperator,
  createRow,
  type Notation,
  type PrintOptions,
} from './notation';
import { convertNumber, type NumberForm } from './numberNotation';
import { printNotationAsText } from './plainText';
import {
  encloseArgument,
  encloseBase,
  encloseOperand,
  encloseSum,
  joinFactors,
  joinTerms,
} from './precedence';
import { convertSymbol } from './symbolNotation';

/** With fewer places, the arithmetic of a line no longer leads to the next: 10·1 ≈ 6. */
const MIN_WORKING_DECIMALS = 4;

interface Context {
  readonly options: PrintOptions;
  readonly numberForm: NumberForm;
  /** Set when a number is rounded, so that the enclosing relation prints ≈. */
  hasRoundedNumber: boolean;
}

interface Side {
  readonly notation: Notation;
  readonly isRounded: boolean;
}

export function convertToNotation(expr: Expr, options: PrintOptions): Notation {
  const { notation, isRounded } = convertSide(expr, options, 'exact');
  const startsRounded = expr.kind === 'chain' && isRounded;
  return startsRounded ? createRow([createOperator('≈', 'relation'), notation]) : notation;
}

function convertSide(expr: Expr, options: PrintOptions, numberForm: NumberForm): Side {
  const context: Context = { options, numberForm, hasRoundedNumber: false };
  const notation = convertExpr(expr, context);
  return { notation, isRounded: context.hasRoundedNumber };
}

function convertExpr(expr: Expr, context: Context): Notation {
  const convertChild = (child: Expr): Notation => convertExpr(child, context);
  switch (expr.kind) {
    case 'number': {
      const { notation, isRounded } = convertNumber(expr, context.numberForm, context.options);
      context.hasRoundedNumber ||= isRounded;
      return notation;
    }
    case 'symbol':
      return convertSymbol(expr.name);
    case 'sum':
      return joinTerms(expr.terms.map((term) => convertTerm(term, context)));
    case 'negation':
    case 'plusMinus':
      return joinTerms([convertTerm(expr, context)]);
    case 'product':
      return joinFactors(expr.factors.map(convertChild), expr.hasDots === true);
    case 'quotient':
      return {
        kind: 'fraction',
        numerator: convertChild(expr.numerator),
        denominator: convertChild(expr.denominator),
      };
    case 'mixedNumber':
      return createRow([convertChild(expr.whole), convertChild(expr.fraction)]);
    case 'power':
      return convertPower(convertChild(expr.base), convertChild(expr.exponent));
    case 'root':
      return {
        kind: 'root',
        radicand: convertChild(expr.radicand),
        degree: expr.degree && convertChild(expr.degree),
      };
    case 'call': {
      const text = context.options.translate(createMessage(`math.function.${expr.name}`));
      return createRow([
        { kind: 'function', name: expr.name, text },
        encloseArgument(convertChild(expr.operand)),
      ]);
    }
    case 'absolute':
      return createFence(convertChild(expr.operand), 'absolute', '||');
    case 'group':
      return createFence(convertChild(expr.operand), 'bracket', expr.isSquare ? '[]' : '()');
    case 'arrow':
      return { kind: 'arrow', body: convertChild(expr.operand) };
    case 'measure':
      return createRow([encloseSum(convertChild(expr.operand)), { kind: 'unit', unit: expr.unit }]);
    case 'relation':
      return convertRelation(expr, context);
    case 'chain':
      return convertChain(expr, context);
    case 'list':
      return convertList(expr.style, expr.items.map(convertChild), context.options);
    case 'phrase':
      return createRow(expr.items.map(convertChild));
    case 'words':
      return { kind: 'words', text: context.options.translate(expr.message) };
    case 'table':
      return convertTable(
        expr.style,
        expr.rows.map((row) => row.map(convertChild))
      );
    case 'interval': {
      const ends = convertList('plain', [expr.low, expr.high].map(convertChild), context.options);
      const [openLow, openHigh] = context.options.openIntervalBrackets ?? '()';
      const brackets = (expr.isLowClosed ? '[' : openLow) + (expr.isHighClosed ? ']' : openHigh);
      return createFence(ends, 'interval', brackets);
    }
  }
}

function convertTerm(term: Expr, context: Context): Notation {
  if (term.kind !== 'negation' && term.kind !== 'plusMinus') return convertExpr(term, context);
  const sign = createOperator(term.kind === 'negation' ? '−' : '±', 'prefix');
  return createRow([sign, encloseOperand(convertExpr(term.operand, context))]);
}

/** The power of a function is written on its name: sin²α. */
function convertPower(base: Notation, script: Notation): Notation {
  if (base.kind === 'row' && base.items.length === 2 && base.items[0].kind === 'function') {
    return createRow([{ kind: 'superscript', base: base.items[0], script }, base.items[1]]);
  }
  return { kind: 'superscript', base: encloseBase(base), script };
}

function convertRelation({ operands, operators }: RelationExpr, context: Context): Notation {
  const sides = operands.map((operand) =>
    convertSide(operand, context.options, context.numberForm)
  );
  const items = [sides[0].notation];
  operators.forEach((operator, index) => {
    const isApproximate =
      operator === '=' && (sides[index].isRounded || sides[index + 1].isRounded);
    items.push(
      createOperator(isApproximate ? '≈' : operator, 'relation'),
      sides[index + 1].notation
    );
  });
  return createRow(items);
}

function convertChain({ links, unit }: ChainExpr, context: Context): Notation {
  const { options } = context;
  const workingOptions = { ...options, decimals: Math.max(options.decimals, MIN_WORKING_DECIMALS) };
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
  const joinItems = (separator: Notation): Notation =>
    createRow(items.flatMap((item, index) => (index === 0 ? [item] : [separator, item])));
  const listSeparator = createOperator(options.decimalMark === ',' ? ';' : ',', 'separator');
  switch (style) {
    case 'plain':
      return joinItems(listSeparator);
    case 'point':
    case 'vector':
      return createFence(joinItems(listSeparator), style);
    case 'set':
      return createFence(joinItems(listSeparator), style, '{}');
    case 'union':
      return joinItems(createOperator('∪', 'additive'));
    case 'cross':
      return joinItems(createOperator('×', 'multiplicative'));
    case 'system':
      return createFence(
        convertTable(
          'lines',
          items.map((item) => [item])
        ),
        style,
        '{'
      );
  }
}

function convertTable(style: TableStyle, rows: readonly (readonly Notation[])[]): Notation {
  if (style !== 'determinant') return { kind: 'table', style, rows };
  return createFence({ kind: 'table', style: 'grid', rows }, style, '||');
}
