import { applyEditCommand, findInsertedRange } from '@/services/input/textEditing';

/** One | marks the caret, and two mark a selection. */
function editMarkedText(markedText, command) {
  const start = markedText.indexOf('|');
  const end = Math.max(start, markedText.lastIndexOf('|') - 1);
  const state = { text: markedText.replaceAll('|', ''), selection: { start, end } };
  const { text, selection } = applyEditCommand(state, command);
  return `${text.slice(0, selection.start)}|${text.slice(selection.end)}`;
}

describe('applyEditCommand', () => {
  it.each([
    ['|', '7', '7|'],
    ['1|3', '2', '12|3'],
    ['1|23|4', '√', '1√|4'],
    ['2|', '·10^', '2·10^|'],
  ])('inserts into %s the text %s', (before, text, expected) => {
    expect(editMarkedText(before, { kind: 'insert', text })).toBe(expected);
  });

  it.each([
    ['deleteBackward', '12|3', '1|3'],
    ['deleteBackward', '|12', '|12'],
    ['deleteBackward', '1|23|4', '1|4'],
    ['deleteBackward', '2𝑥|', '2|'],
    ['moveLeft', '12|', '1|2'],
    ['moveLeft', '|12', '|12'],
    ['moveLeft', '1|23|', '1|23'],
    ['moveRight', '|𝑥2', '𝑥|2'],
    ['moveRight', '12|', '12|'],
    ['moveRight', '|12|3', '12|3'],
    ['insertSquare', '|', 'x²|'],
    ['insertSquare', '3|', '3x²|'],
    ['insertSquare', '3t|', '3t²|'],
    ['insertSquare', '(x−1)|=4', '(x−1)²|=4'],
    ['insertMixedNumber', '2|', '2 |'],
    ['insertMixedNumber', '2 1|', '2 1/|'],
  ])('%s turns %s into %s', (kind, before, expected) => {
    expect(editMarkedText(before, { kind })).toBe(expected);
  });
});

describe('findInsertedRange', () => {
  it.each([
    ['', '(1, 2)', { start: 0, end: 6 }],
    ['14', '1234', { start: 1, end: 3 }],
    ['123456789', '1, 2', { start: 1, end: 4 }],
    ['11', '111', { start: 2, end: 3 }],
    ['123', '13', { start: 1, end: 1 }],
  ])('from "%s" to "%s" is %j', (previousText, text, expected) => {
    expect(findInsertedRange(previousText, text)).toEqual(expected);
  });
});
