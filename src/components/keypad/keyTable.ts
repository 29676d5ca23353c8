import type { LucideIcon } from 'lucide-react-native';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Delete from 'lucide-react-native/icons/delete';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import MoveLeft from 'lucide-react-native/icons/move-left';
import MoveRight from 'lucide-react-native/icons/move-right';
import type { EditCommand } from '@/services/input/textEditing';
import { createSymbol, formula, type Expr, type MessageKey } from '@/services/math';

export type KeypadPage = 'digits' | 'symbols' | 'letters';

type KeyAction =
  | { readonly kind: 'edit'; readonly command: EditCommand }
  | { readonly kind: 'showPage'; readonly page: KeypadPage }
  | { readonly kind: 'focusNext' | 'close' };

export interface KeyFace {
  readonly icon?: LucideIcon;
  readonly text?: string;
  /** Typeset after `text`. Italics tell the letter x from the times sign. */
  readonly expr?: Expr;
}

export interface Key {
  readonly face: KeyFace;
  readonly action: KeyAction;
  /** The spoken name. A digit or a letter has none, because it is spoken as its `character`. */
  readonly labelKey?: MessageKey;
  readonly character?: string;
  readonly repeatsWhileHeld?: boolean;
}

export const KEYS = {
  plus: createSignKey('+', 'keypad.plus'),
  minus: createSignKey('−', 'keypad.minus'),
  times: createSignKey('·', 'keypad.times', { text: '×' }),
  divide: createSignKey('/', 'keypad.divide'),
  plusMinus: createSignKey('±', 'keypad.plusMinus'),
  decimalPoint: createSignKey('.', 'keypad.decimalPoint'),
  decimalComma: createSignKey(',', 'keypad.decimalComma'),
  root: createSignKey('√', 'keypad.squareRoot'),
  cubeRoot: createSignKey('∛', 'keypad.cubeRoot', { text: '³√' }),
  power: createSignKey('^', 'keypad.power', { expr: formula`a^n` }),
  powerOfTen: createSignKey('·10^', 'keypad.powerOfTen', { text: '×', expr: formula`10^n` }),
  pi: createSignKey('π', 'keypad.pi'),
  degree: createSignKey('°', 'keypad.degree'),
  openRound: createSignKey('(', 'keypad.openRound'),
  closeRound: createSignKey(')', 'keypad.closeRound'),
  openSquare: createSignKey('[', 'keypad.openSquare'),
  closeSquare: createSignKey(']', 'keypad.closeSquare'),
  openCurly: createSignKey('{', 'keypad.openCurly'),
  closeCurly: createSignKey('}', 'keypad.closeCurly'),
  equals: createSignKey('=', 'keypad.equals'),
  less: createSignKey('<', 'keypad.less'),
  greater: createSignKey('>', 'keypad.greater'),
  atMost: createSignKey('≤', 'keypad.atMost'),
  atLeast: createSignKey('≥', 'keypad.atLeast'),
  separator: createSignKey('; ', 'keypad.separator', { text: ';' }),
  infinity: createSignKey('∞', 'keypad.infinity'),
  union: createSignKey('∪', 'keypad.union'),
  emptySet: createSignKey('∅', 'keypad.emptySet'),
  square: createEditKey({ kind: 'insertSquare' }, 'keypad.square', { expr: formula`x^2` }),
  mixedNumber: createEditKey({ kind: 'insertMixedNumber' }, 'keypad.mixedNumber', { text: '1½' }),
  backspace: createRepeatingKey({ kind: 'deleteBackward' }, 'keypad.backspace', Delete),
  left: createRepeatingKey({ kind: 'moveLeft' }, 'keypad.moveLeft', MoveLeft),
  right: createRepeatingKey({ kind: 'moveRight' }, 'keypad.moveRight', MoveRight),
  digits: createPageKey('digits', 'keypad.showDigits', '123'),
  symbols: createPageKey('symbols', 'keypad.showSymbols', '≤ [ ]'),
  letters: createPageKey('letters', 'keypad.showLetters', 'abc'),
  next: {
    face: { icon: ArrowRightToLine },
    action: { kind: 'focusNext' },
    labelKey: 'keypad.nextField',
  },
  close: { face: { icon: KeyboardOff }, action: { kind: 'close' }, labelKey: 'keypad.close' },
} satisfies Record<string, Key>;

/** The key of a digit or a letter. */
export function createCharacterKey(character: string): Key {
  return {
    face: /\d/.test(character) ? { text: character } : { expr: createSymbol(character) },
    action: { kind: 'edit', command: { kind: 'insert', text: character } },
    character,
  };
}

function createSignKey(text: string, labelKey: MessageKey, face: KeyFace = { text }): Key {
  return createEditKey({ kind: 'insert', text }, labelKey, face);
}

function createEditKey(command: EditCommand, labelKey: MessageKey, face: KeyFace): Key {
  return { face, action: { kind: 'edit', command }, labelKey };
}

function createRepeatingKey(command: EditCommand, labelKey: MessageKey, icon: LucideIcon): Key {
  return { ...createEditKey(command, labelKey, { icon }), repeatsWhileHeld: true };
}

function createPageKey(page: KeypadPage, labelKey: MessageKey, text: string): Key {
  return { face: { text }, action: { kind: 'showPage', page }, labelKey };
}
