import fc from 'fast-check';
import { createBox, getBoxCenter } from '@/services/drawing/box';
import {
  createCenteredAnchor,
  generateAnchorsAround,
} from '@/services/drawing/labels/labelAnchors';
import { createLabelPlacer } from '@/services/drawing/labels/labelPlacer';
import { strokeLines } from '@/services/drawing/shapes';
import { filterShapes, findLabelDefects } from '@test/support/drawings';

const SIZE = { width: 200, height: 200 };
const FRAME = createBox(SIZE);
const TEXT = { width: 40, height: 12 };
const STYLE = { color: 'text', width: 1 };
const CENTER = [100, 100];
const ABOVE_CENTER = [100, 50];
const HORIZONTAL_LINE = [0, 200].map((x) => [x, 100]);

function createRequest(centers, overrides = {}) {
  const anchors = centers.map(createCenteredAnchor);
  return { text: TEXT, style: { color: 'text' }, anchors, ...overrides };
}

function placeLabels(requests, placer = createLabelPlacer([], FRAME)) {
  for (const request of requests) placer.placeLabel(request);
  return placer.listShapes();
}

function createLinePlacer(style = {}) {
  return createLabelPlacer(strokeLines([HORIZONTAL_LINE], { ...STYLE, ...style }), FRAME);
}

function getLabelCenters(shapes) {
  return filterShapes(shapes, 'label').map(({ box }) => getBoxCenter(box));
}

test('a label takes its next anchor if an earlier label has the first', () => {
  const request = createRequest([CENTER, ABOVE_CENTER]);
  expect(getLabelCenters(placeLabels([request, request]))).toEqual([CENTER, ABOVE_CENTER]);
});

test.each([
  ['noLines', true, false],
  ['minorLines', true, true],
  ['minorLines', false, false],
  ['allLines', false, true],
])(
  'interrupts=%s on a line with isInterruptible=%s finds room: %s',
  (interrupts, isInterruptible, expected) => {
    const placer = createLinePlacer({ isInterruptible });
    expect(placer.placeLabel(createRequest([CENTER], { interrupts }))).toBe(expected);
  }
);

test.each([
  ['blockBox', [CENTER, ABOVE_CENTER], [ABOVE_CENTER]],
  ['blockBox', [CENTER], []],
  ['planLabel', [CENTER, ABOVE_CENTER], [ABOVE_CENTER]],
  ['planLabel', [CENTER], [CENTER]],
])('after %s at the center, the anchors %j give labels at %j', (method, centers, expected) => {
  const placer = createLabelPlacer([], FRAME);
  placer[method](createBox(TEXT, CENTER));
  expect(getLabelCenters(placeLabels([createRequest(centers)], placer))).toEqual(expected);
});

test('a displaced label gets a leader from its anchor', () => {
  const shapes = placeLabels(
    [createRequest([CENTER], { maxLeaderLength: 50 })],
    createLinePlacer()
  );
  const [, leader] = filterShapes(shapes, 'stroke');
  expect(leader.lines[0][0]).toEqual(CENTER);
});

test('a line gets a gap for a label that interrupts it', () => {
  const [stroke] = placeLabels(
    [createRequest([CENTER], { interrupts: 'allLines' })],
    createLinePlacer()
  );
  expect(stroke.lines).toHaveLength(2);
});

test('random labels stay apart, off the lines and inside the frame', () => {
  const point = fc.tuple(fc.nat(200), fc.nat(200));
  const interruption = fc.constantFrom('noLines', 'allLines');
  fc.assert(
    fc.property(
      fc.array(point),
      fc.array(fc.tuple(point, point)),
      interruption,
      (points, lines, interrupts) => {
        const requests = points.map((center) =>
          createRequest([], {
            anchors: generateAnchorsAround(center, [3]),
            maxLeaderLength: Infinity,
            interrupts,
          })
        );
        const shapes = placeLabels(requests, createLabelPlacer(strokeLines(lines, STYLE), FRAME));
        expect(findLabelDefects(shapes, SIZE)).toEqual([]);
      }
    )
  );
});
