import type { DecimalMark } from '@/services/math/reader/numberSpelling';
import { createCharacterKey, KEYS, type Key, type KeypadPage } from './keyTable';

/** `angle` is `number` with a degree sign. `answer` adds the signs of sets and intervals. */
export type KeypadLayout = 'number' | 'angle' | 'equation' | 'inequality' | 'answer';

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

/** The main key ends the last row. */
type Grid = readonly (readonly (KeyName | Character | keyof VariableKeys)[])[];

const DIGIT_GRIDS: Readonly<Record<KeypadLayout, Grid>> = {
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
  answer: [
    ['symbols', 'x', 'recentLetter', 'left', 'right', 'close'],
    ['7', '8', '9', 'divide', 'separator', 'backspace'],
    ['4', '5', '6', 'times', 'root', 'equals'],
    ['1', '2', '3', 'plus', 'openRound', 'closeRound'],
    ['minus', '0', 'decimalMark', 'next'],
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

export function getKeyRows(
  layout: KeypadLayout,
  page: KeypadPage,
  variableKeys: VariableKeys
): Key[][] {
  return getGrid(layout, page).map((row) => row.map((name) => getKey(name, variableKeys)));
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

function getGrid(layout: KeypadLayout, page: KeypadPage): Grid {
  if (page === 'digits') return DIGIT_GRIDS[layout];
  if (page === 'letters') return LETTER_GRID;
  return layout === 'answer' ? ANSWER_SYMBOL_GRID : EQUATION_SYMBOL_GRID;
}

function getKey(name: Grid[number][number], { decimalMark, recentLetter }: VariableKeys): Key {
  if (name === 'recentLetter') return createCharacterKey(recentLetter);
  if (name === 'decimalMark') return decimalMark === ',' ? KEYS.decimalComma : KEYS.decimalPoint;
  return isCharacter(name) ? createCharacterKey(name) : KEYS[name];
}

function isCharacter(name: KeyName | Character): name is Character {
  return name.length === 1;
}
