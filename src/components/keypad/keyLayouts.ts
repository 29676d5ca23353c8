import type { DecimalMark } from '@/services/math/reader/numberSpelling';
import { createCharacterKey, KEYS, type Key, type KeypadPage } from './keyTable';

/** `angle` is `number` with a degree sign. */
type FieldLayout = 'number' | 'angle' | 'equation' | 'inequality';

const ANSWER_PREFIX = 'answer:';

/** Has the signs of sets and intervals, and a key for each letter after the prefix. */
type AnswerLayout = `${typeof ANSWER_PREFIX}${string}`;

export type KeypadLayout = FieldLayout | AnswerLayout;

type KeyName = keyof typeof KEYS;

type CharactersOf<Text> = Text extends `${infer First}${infer Rest}`
  ? First | CharactersOf<Rest>
  : never;

type Character = CharactersOf<'0123456789abcdefghijklmnopqrstuvwxyz'>;

/** The keys whose character varies. */
interface VariableKeys {
  readonly decimalMark: DecimalMark;
  /** The letter that was last typed, so that an equation in t needs the letter page only once. */
  readonly recentLetter: string;
}

type Cell = Key | KeyName | Character | keyof VariableKeys;

/** The main key ends the last row. */
type Grid = readonly (readonly Cell[])[];

const DIGIT_GRIDS: Readonly<Record<FieldLayout, Grid>> = {
  number: createNumberGrid('cubeRoot'),
  angle: createNumberGrid('degree'),
  equation: [
    ['letters', 'symbols', 'recentLetter', 'left', 'right', 'close'],
    ['7', '8', '9', 'divide', 'x', 'backspace'],
    ['4', '5', '6', 'times', 'square', 'equals'],
    ['1', '2', '3', 'plus', 'openRound', 'closeRound'],
    ['minus', '0', 'decimalMark', 'next'],
  ],
  inequality: [
    ['letters', 'symbols', 'recentLetter', 'left', 'right', 'close'],
    ['7', '8', '9', 'divide', 'x', 'backspace'],
    ['4', '5', '6', 'times', 'less', 'greater'],
    ['1', '2', '3', 'plus', 'openRound', 'closeRound'],
    ['minus', '0', 'decimalMark', 'square'],
  ],
};

const EQUATION_SYMBOL_GRID: Grid = [
  ['letters', 'digits', 'recentLetter', 'left', 'right', 'close'],
  ['less', 'greater', 'atMost', 'atLeast', 'backspace'],
  ['openSquare', 'closeSquare', 'openCurly', 'closeCurly', 'equals'],
  ['root', 'cubeRoot', 'pi', 'power', 'powerOfTen'],
  ['mixedNumber', 'next'],
];

const ANSWER_SYMBOL_GRID: Grid = [
  ['digits', 'letters', 'recentLetter', 'left', 'right', 'close'],
  ['less', 'greater', 'atMost', 'atLeast', 'emptySet', 'backspace'],
  ['openSquare', 'closeSquare', 'openCurly', 'closeCurly', 'infinity', 'union'],
  ['plusMinus', 'pi', 'square', 'power', 'cubeRoot', 'powerOfTen'],
  ['mixedNumber', 'next'],
];

const LETTER_GRID: Grid = [
  ['digits', 'a', 'b', 'c', 'd', 'e'],
  ['f', 'g', 'h', 'i', 'j', 'k'],
  ['l', 'm', 'n', 'o', 'p', 'q'],
  ['r', 's', 't', 'u', 'v', 'w'],
  ['x', 'y', 'z'],
];

/** `letters` are the one or two letters that the answer is written in, if any. */
export function createAnswerLayout(letters: readonly string[]): KeypadLayout {
  return `${ANSWER_PREFIX}${letters.join('')}`;
}

export function getKeyRows(
  layout: KeypadLayout,
  page: KeypadPage,
  variableKeys: VariableKeys
): Key[][] {
  return getGrid(layout, page).map((row) => row.map((cell) => getKey(cell, variableKeys)));
}

function createNumberGrid(extraKey: KeyName): Grid {
  return [
    ['power', 'powerOfTen', 'mixedNumber', 'left', 'right', 'close'],
    ['7', '8', '9', 'divide', extraKey, 'backspace'],
    ['4', '5', '6', 'times', 'root', 'pi'],
    ['1', '2', '3', 'plus', 'openRound', 'closeRound'],
    ['minus', '0', 'decimalMark', 'next'],
  ];
}

function createAnswerGrid(layout: AnswerLayout): Grid {
  const letterKeys = Array.from(layout.slice(ANSWER_PREFIX.length), createCharacterKey);
  const [firstKey = KEYS.pi, secondKey = KEYS.power] = letterKeys;
  return [
    ['symbols', firstKey, secondKey, 'left', 'right', 'close'],
    ['7', '8', '9', 'divide', 'separator', 'backspace'],
    ['4', '5', '6', 'times', 'root', 'equals'],
    ['1', '2', '3', 'plus', 'openRound', 'closeRound'],
    ['minus', '0', 'decimalMark', 'next'],
  ];
}

function getGrid(layout: KeypadLayout, page: KeypadPage): Grid {
  if (page === 'letters') return LETTER_GRID;
  if (isAnswerLayout(layout))
    return page === 'digits' ? createAnswerGrid(layout) : ANSWER_SYMBOL_GRID;
  return page === 'digits' ? DIGIT_GRIDS[layout] : EQUATION_SYMBOL_GRID;
}

function isAnswerLayout(layout: KeypadLayout): layout is AnswerLayout {
  return layout.startsWith(ANSWER_PREFIX);
}

function getKey(cell: Cell, { decimalMark, recentLetter }: VariableKeys): Key {
  if (typeof cell !== 'string') return cell;
  if (cell === 'recentLetter') return createCharacterKey(recentLetter);
  if (cell === 'decimalMark') return decimalMark === ',' ? KEYS.decimalComma : KEYS.decimalPoint;
  return isCharacter(cell) ? createCharacterKey(cell) : KEYS[cell];
}

function isCharacter(name: KeyName | Character): name is Character {
  return name.length === 1;
}
