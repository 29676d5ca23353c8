import { createBox } from '@/services/drawing/box';
import { createLabelText } from '@/services/drawing/labels/labelText';
import { paintShapes } from '@/services/drawing/paintShapes';
import { drawDots, fillPolygons, strokeLines } from '@/services/drawing/shapes';
import { formula } from '@/services/math';
import { LABEL_SETTINGS } from '@test/support/drawings';

const PALETTE = { text: 'black', primary: 'blue' };
const LINES = [[0, 10].map((x) => [x, 1 / 3])];
const STROKE = { color: 'text', width: 1 };

function createLabel(left, fontSize) {
  const text = createLabelText(formula`1`, fontSize, LABEL_SETTINGS);
  const box = createBox(text, [left + text.width / 2, 20 - text.height / 2]);
  return { kind: 'label', text, box, color: 'text' };
}

test('a stroke is painted in its palette color, with coordinates to one decimal place', () => {
  expect(paintShapes(strokeLines(LINES, STROKE), PALETTE)).toMatchObject([
    { d: 'M0 0.3 10 0.3', fill: 'none', stroke: 'black', strokeWidth: 1 },
  ]);
});

test.each([
  [{}, 1],
  [{ color: 'primary' }, 2],
  [{ width: 2 }, 2],
  [{ isDashed: true }, 2],
  [{ opacity: 0.5 }, 2],
])('two strokes that differ by %j take %d paths', (difference, expected) => {
  const shapes = [STROKE, { ...STROKE, ...difference }].flatMap((style) =>
    strokeLines(LINES, style)
  );
  expect(paintShapes(shapes, PALETTE)).toHaveLength(expected);
});

test('translucent fills of one style keep their own paths', () => {
  const [fill] = fillPolygons(LINES, { color: 'primary', opacity: 0.1 });
  expect(paintShapes([fill, fill], PALETTE)).toHaveLength(2);
});

test('a dot is painted as two half circles', () => {
  const [{ d }] = paintShapes(drawDots([[5, 5]], { color: 'text', radius: 2 }), PALETTE);
  expect(d).toBe('M3 5a2 2 0 0 1 4 0a2 2 0 0 1 -4 0z');
});

test('labels of one size share a path, each with its baseline in its own box', () => {
  const [{ d, transform }] = paintShapes([createLabel(5, 10), createLabel(70, 10)], PALETTE);
  expect([transform[0], ...d.match(/M\d+ \d+/g)]).toEqual([0.01, 'M500 2000', 'M7000 2000']);
});

test('labels of different sizes keep their own paths', () => {
  expect(paintShapes([createLabel(5, 10), createLabel(70, 12)], PALETTE)).toHaveLength(2);
});
