import { clipPolyline, erasePolyline } from '@/services/drawing/clipping';
import { formatPolylines } from '@/services/drawing/pathData';

const BOX = { minX: 0, minY: 0, maxX: 10, maxY: 10 };

/** Reads "x y, x y, …". */
function parseLine(text) {
  return text.split(', ').map((point) => point.split(' ').map(Number));
}

test.each([
  ['inside', '2 2, 8 5', 'M2 2 8 5'],
  ['through', '-5 5, 15 5', 'M0 5 10 5'],
  ['vertically through', '5 20, 5 -20', 'M5 10 5 0'],
  ['out of', '5 5, 15 15', 'M5 5 10 10'],
  ['out of and back into', '2 5, 2 20, 8 20, 8 5', 'M2 5 2 10M8 10 8 5'],
])('clipPolyline keeps the inner part of a line that runs %s the box', (_, line, expected) => {
  expect(formatPolylines(clipPolyline(parseLine(line), BOX))).toBe(expected);
});

test('clipPolyline keeps nothing of a line that passes a corner', () => {
  expect(clipPolyline(parseLine('-5 4, 4 -5'), BOX)).toEqual([]);
});

test.each([
  ['past', '-5 20, 15 20', 'M-5 20 15 20'],
  ['through', '-5 5, 15 5', 'M-5 5 0 5M10 5 15 5'],
  ['out of', '5 5, 15 5, 20 9', 'M10 5 15 5 20 9'],
  ['inside', '2 2, 8 5', ''],
])('erasePolyline keeps the outer part of a line that runs %s the box', (_, line, expected) => {
  expect(formatPolylines(erasePolyline(parseLine(line), BOX))).toBe(expected);
});
