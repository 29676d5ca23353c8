import { findExtendableList, getEntryCellId, getNextCellId } from '@/services/input/focusOrder';
import { createFilledForm } from '@test/support/forms';

describe('getEntryCellId', () => {
  it.each([
    [{}, 'r'],
    [{ r: '3' }, 'h'],
    [{ r: '3', h: '4' }, 'r'],
  ])('with %j is %s', (texts, expected) => {
    expect(getEntryCellId(createFilledForm('cone', 'r+h', texts))).toBe(expected);
  });
});

describe('getNextCellId', () => {
  it.each([
    ['A.x', 'A.y'],
    ['A.y', 'B.x'],
    ['B.y', 'A.x'],
  ])('after %s is %s', (cellId, expected) => {
    expect(getNextCellId(createFilledForm('segment-length', 'coordinates'), cellId)).toBe(expected);
  });
});

describe('findExtendableList', () => {
  it.each([
    ['the filled last item', '4, 6', 'numbers.1', 'numbers'],
    ['an earlier item', '4, 6', 'numbers.0', undefined],
    ['an empty last item', '4', 'numbers.1', undefined],
    ['the end of a full list', '4, '.repeat(10), 'numbers.9', undefined],
  ])('at %s', (_case, text, cellId, expectedKey) => {
    const form = createFilledForm('gcd-lcm', 'numbers', { 'numbers.0': text });
    expect(findExtendableList(form, cellId)?.key).toBe(expectedKey);
  });
});
