import fc from 'fast-check';
import { createBox, getBoxCenter } from '@/services/drawing/box';
import { createAnchorsAround, createCenteredAnchor } from '@/services/drawing/labelAnchors';
import { placeLabels } from '@/services/drawing/labelPlacer';
import { strokeLines } from '@/services/drawing/shapes';
import { filterShapes, findLabelDefects } from '@test/support/drawings';

const SIZE = { width: 200, height: 200 };
const FRAME = createBox(SIZE);
const TEXT = { path: '', pathScale: 1, width: 40, height: 12, ascent: 10 };
const STYLE = { color: 'text', width: 1 };
const CENTER = [100, 100];
const ABOVE_CENTER = [100, 50];
const HORIZONTAL_LINE = [0, 200].map((x) => [x, 100]);

function createRequest(centers, overrides = {}) {
  const anchors = centers.map(createCenteredAnchor);
  return { color: 'text', variants: [{ text: TEXT, anchors, ...overrides }] };
}

function getLabelCenters(shapes) {
  return filterShapes(shapes, 'label').map(({ box }) => getBoxCenter(box));
}

test('a label takes its next anchor if an earlier label has the first', () => {
  const request = createRequest([CENTER, ABOVE_CENTER]);
  expect(getLabelCenters(placeLabels([request, request], FRAME, []))).toEqual([
    CENTER,
    ABOVE_CENTER,
  ]);
});

test('a label with no free anchor is left out', () => {
  const shapes = placeLabels(
    [createRequest([CENTER])],
    FRAME,
    strokeLines([HORIZONTAL_LINE], STYLE)
  );
  expect(getLabelCenters(shapes)).toEqual([]);
});

test('a label stays clear of a reserved box', () => {
  const shapes = placeLabels(
    [createRequest([CENTER, ABOVE_CENTER])],
    FRAME,
    [],
    [createBox(TEXT, CENTER)]
  );
  expect(getLabelCenters(shapes)).toEqual([ABOVE_CENTER]);
});

test('a displaced label gets a leader from its anchor', () => {
  const request = createRequest([CENTER], { maxLeaderLength: 50 });
  const shapes = placeLabels([request], FRAME, strokeLines([HORIZONTAL_LINE], STYLE));
  const [, leader] = filterShapes(shapes, 'stroke');
  expect(leader.lines[0][0]).toEqual(CENTER);
});

test('an interruptible line gets a gap for a label', () => {
  const line = strokeLines([HORIZONTAL_LINE], { ...STYLE, isInterruptible: true });
  const [stroke] = placeLabels([createRequest([CENTER], { interruptsLines: true })], FRAME, line);
  expect(stroke.lines).toHaveLength(2);
});

test('random labels stay apart, off the lines and inside the frame', () => {
  const point = fc.tuple(fc.nat(200), fc.nat(200));
  fc.assert(
    fc.property(fc.array(point), fc.array(fc.tuple(point, point)), (points, lines) => {
      const requests = points.map((center) =>
        createRequest([], { anchors: createAnchorsAround(center, 3), maxLeaderLength: Infinity })
      );
      const shapes = placeLabels(requests, FRAME, strokeLines(lines, STYLE));
      expect(findLabelDefects(shapes, SIZE)).toEqual([]);
    })
  );
});
