import type { TextRange } from '@/services/math/reader/token';

/** A caret is a selection whose `start` equals its `end`. */
export interface EditorState {
  readonly text: string;
  readonly selection: TextRange;
}

export type EditCommand =
  | { readonly kind: 'insert'; readonly text: string }
  | { readonly kind: 'insertSquare' }
  | { readonly kind: 'insertMixedNumber' }
  | { readonly kind: 'deleteBackward' }
  | { readonly kind: 'moveLeft' }
  | { readonly kind: 'moveRight' };

const SQUARE_BASE_PATTERN = /[a-zα-ω)\]}]$/i;
const MIXED_NUMERATOR_PATTERN = /\d \d+$/;

export function applyEditCommand(state: EditorState, command: EditCommand): EditorState {
  const { start, end } = state.selection;
  const prefix = state.text.slice(0, start);
  const suffix = state.text.slice(end);
  const hasSelection = start < end;
  switch (command.kind) {
    case 'insert':
      return createCaretState(prefix + command.text, suffix);
    case 'insertSquare':
      return createCaretState(prefix + (SQUARE_BASE_PATTERN.test(prefix) ? '²' : 'x²'), suffix);
    case 'insertMixedNumber':
      // As on a calculator, one key ends both the whole part and the numerator.
      return createCaretState(prefix + (MIXED_NUMERATOR_PATTERN.test(prefix) ? '/' : ' '), suffix);
    case 'deleteBackward':
      return createCaretState(hasSelection ? prefix : removeLastCodePoint(prefix), suffix);
    case 'moveLeft':
      return moveCaret(state.text, hasSelection ? start : removeLastCodePoint(prefix).length);
    case 'moveRight':
      return moveCaret(state.text, hasSelection ? end : end + ([...suffix][0] ?? '').length);
  }
}

/** The state with the caret between `prefix` and `suffix`. */
function createCaretState(prefix: string, suffix: string): EditorState {
  return moveCaret(prefix + suffix, prefix.length);
}

/** The part of `text` that an edit of `previousText` inserted. It is empty after a deletion. */
export function findInsertedRange(previousText: string, text: string): TextRange {
  const maxSharedLength = Math.min(previousText.length, text.length);
  let start = 0;
  while (start < maxSharedLength && text[start] === previousText[start]) start += 1;
  let suffixLength = 0;
  while (
    start + suffixLength < maxSharedLength &&
    text[text.length - 1 - suffixLength] === previousText[previousText.length - 1 - suffixLength]
  ) {
    suffixLength += 1;
  }
  return { start, end: text.length - suffixLength };
}

export function moveCaret(text: string, index: number): EditorState {
  return { text, selection: { start: index, end: index } };
}

/** A letter pasted from a PDF, such as 𝑥, is two UTF-16 code units. */
function removeLastCodePoint(text: string): string {
  return [...text].slice(0, -1).join('');
}
