import type { Expr } from '../expression/types';
import type { Message, MessageKey, MessageParams } from '../message';
import { convertToNotation } from './convertToNotation';
import { replaceFormulas } from './messageFormulas';
import { createRow, getTopLevelItems, type Notation, type PrintOptions } from './notation';

type FenceNotation = Extract<Notation, { kind: 'fence' }>;
type TableNotation = Extract<Notation, { kind: 'table' }>;

/** A character without an entry, such as a Latin letter, is left to the screen reader. */
const CHARACTER_KEYS: Readonly<Record<string, MessageKey | undefined>> = {
  '+': 'speech.plus',
  '−': 'speech.minus',
  '±': 'speech.plusMinus',
  '·': 'speech.times',
  '×': 'speech.cross',
  '∪': 'speech.union',
  '=': 'speech.equals',
  '≈': 'speech.approximately',
  '≠': 'speech.notEqual',
  '<': 'speech.less',
  '≤': 'speech.lessOrEqual',
  '>': 'speech.greater',
  '≥': 'speech.greaterOrEqual',
  '∈': 'speech.elementOf',
  '∉': 'speech.notElementOf',
  '∥': 'speech.parallel',
  '⊥': 'speech.perpendicular',
  '⇒': 'speech.implies',
  '′': 'speech.prime',
  '∞': 'speech.infinity',
  ℝ: 'speech.reals',
  '∅': 'speech.emptySet',
  '…': 'speech.ellipsis',
  '∠': 'speech.angle',
  α: 'speech.alpha',
  β: 'speech.beta',
  γ: 'speech.gamma',
  δ: 'speech.delta',
  Δ: 'speech.delta',
  ε: 'speech.epsilon',
  θ: 'speech.theta',
  π: 'speech.pi',
  φ: 'speech.phi',
};

const POWER_KEYS: Readonly<Record<string, MessageKey | undefined>> = {
  2: 'speech.squared',
  3: 'speech.cubed',
};

const ROOT_KEYS: Readonly<Record<string, MessageKey | undefined>> = {
  2: 'speech.squareRoot',
  3: 'speech.cubeRoot',
};

const INTERVAL_KEYS: Readonly<Record<string, MessageKey>> = {
  '()': 'speech.openInterval',
  '[]': 'speech.closedInterval',
  '(]': 'speech.leftOpenInterval',
  '[)': 'speech.rightOpenInterval',
};

/** `expr` in words for a screen reader, with its numbers rounded as they are printed. */
export function speakExpr(expr: Expr, options: PrintOptions): string {
  return speakNotation(convertToNotation(expr, options), options);
}

/** The sentence of `message` with its formulas in words. */
export function speakMessage(message: Message, options: PrintOptions): string {
  return options.translate(replaceFormulas(message, (expr) => speakExpr(expr, options)));
}

export function speakNotation(notation: Notation, options: PrintOptions): string {
  const speakChild = (child: Notation): string => speakNotation(child, options);
  const translateKey = (key: MessageKey, params?: MessageParams): string =>
    options.translate({ key, params });
  switch (notation.kind) {
    case 'row':
      return speakRow(getTopLevelItems(notation), options);
    case 'digits':
    case 'words':
      return notation.text;
    case 'identifier':
    case 'operator': {
      const key = CHARACTER_KEYS[notation.text];
      // The points of a segment such as AB are spelled, so that they are not read as a word.
      return key ? translateKey(key) : notation.text.replace(/[A-Z](?=[A-Z])/g, '$& ');
    }
    case 'function':
      return translateKey(`speech.function.${notation.name}`);
    case 'unit': {
      const { symbol, power } = notation.unit;
      if (power === 1) return symbol;
      return translateKey(power === 2 ? 'speech.squareUnit' : 'speech.cubicUnit', { symbol });
    }
    case 'fraction': {
      const { numerator, denominator } = notation;
      const isShort = isSingleToken(numerator) && isSingleToken(denominator);
      return translateKey(isShort ? 'speech.shortFraction' : 'speech.fraction', {
        numerator: speakChild(numerator),
        denominator: speakChild(denominator),
      });
    }
    case 'root': {
      const degree = notation.degree ? speakChild(notation.degree) : '2';
      const radicand = speakChild(notation.radicand);
      const root = translateKey(ROOT_KEYS[degree] ?? 'speech.root', { degree, radicand });
      return isSingleToken(notation.radicand) ? root : translateKey('speech.longRoot', { root });
    }
    case 'superscript': {
      const exponent = speakChild(notation.script);
      const generalKey = isSingleToken(notation.script) ? 'speech.power' : 'speech.longPower';
      const base = speakChild(notation.base);
      return translateKey(POWER_KEYS[exponent] ?? generalKey, { base, exponent });
    }
    case 'subscript':
      return translateKey('speech.subscript', {
        base: speakChild(notation.base),
        index: speakChild(notation.script),
      });
    case 'fence':
      if (notation.role === 'interval') return speakInterval(notation, options);
      return translateKey(`speech.fence.${notation.role}`, { body: speakChild(notation.body) });
    case 'table':
      return speakTable(notation, options);
    case 'arrow':
      return translateKey('speech.arrow', { name: speakChild(notation.body) });
    case 'tint':
      return speakChild(notation.body);
  }
}

function speakRow(items: readonly Notation[], options: PrintOptions): string {
  const phrases = items.map((item, index) => {
    const impliedKey = index > 0 ? findImpliedOperator(items[index - 1], item) : undefined;
    if (impliedKey)
      return ` ${options.translate({ key: impliedKey })} ${speakNotation(item, options)}`;
    if (item.kind !== 'operator') return ` ${speakNotation(item, options)}`;
    if (item.role === 'separator' || item.text === ':') return item.text;
    if (item.text !== '°') return ` ${speakNotation(item, options)}`;
    const amount = items[index - 1];
    const count = amount.kind === 'digits' ? Number(amount.text.replace(',', '.')) : 0;
    return ` ${options.translate({ key: 'speech.degrees', params: { count } })}`;
  });
  return phrases.join('').trim();
}

/** The word that is said, though not written, in 2√3, 2(x + 1) and the mixed number 2½. */
function findImpliedOperator(left: Notation, right: Notation): MessageKey | undefined {
  if (left.kind === 'digits' && right.kind === 'fraction') return 'math.and';
  // A letter before a bracket may name a function or a point, as in f(x).
  const isLeftFactor = ['digits', 'fraction', 'root', 'fence'].includes(left.kind);
  const isRightFactor =
    right.kind === 'root' || (right.kind === 'fence' && right.role === 'bracket');
  return isLeftFactor && isRightFactor ? 'speech.times' : undefined;
}

function speakInterval({ open, close, body }: FenceNotation, options: PrintOptions): string {
  const items = getTopLevelItems(body);
  const separatorIndex = items.findIndex(
    (item) => item.kind === 'operator' && item.role === 'separator'
  );
  const low = speakNotation(createRow(items.slice(0, separatorIndex)), options);
  const high = speakNotation(createRow(items.slice(separatorIndex + 1)), options);
  const brackets = (open === '[' ? '[' : '(') + (close === ']' ? ']' : ')');
  return options.translate({ key: INTERVAL_KEYS[brackets], params: { low, high } });
}

function speakTable({ style, rows }: TableNotation, options: PrintOptions): string {
  const spokenRows = rows.map((row, index) => {
    const cells = row.map((cell) => speakNotation(cell, options)).filter((cell) => cell !== '');
    if (style === 'grid') {
      const params = { number: index + 1, cells: cells.join(', ') };
      return options.translate({ key: 'speech.tableRow', params });
    }
    if (style === 'ladder' && cells.length === 2) {
      const [dividend, divisor] = cells;
      return options.translate({ key: 'speech.ladderRow', params: { dividend, divisor } });
    }
    return cells.join(', ');
  });
  return spokenRows.join('; ');
}

/** A listener needs no closing words to know where a single number or symbol ends. */
function isSingleToken(notation: Notation): boolean {
  const items = getTopLevelItems(notation);
  return items.length === 1 && ['digits', 'identifier', 'subscript'].includes(items[0].kind);
}
