import { describeGraph } from '@/services/drawing/graph/describeGraph';
import { formula } from '@/services/math';
import { createGraph } from '@/services/solver/core';
import { ENGLISH } from '@test/support/printing';

test.each([
  [{ type: 'line', params: [1, -1, 0], caption: formula`y = x` }, 'Line y equals x.'],
  [{ type: 'line', params: [1, -1, 0] }, 'A straight line.'],
  [{ type: 'parabola', params: [-1, 0, 4] }, 'A parabola that opens downward.'],
  [{ type: 'angle', params: [0, 0, 10, 90] }, 'Angle 90 degrees.'],
  [{ type: 'point', params: [1, 2], name: formula`A` }, 'Point A at 1, 2.'],
  [{ type: 'circle', params: [1, 2, 3] }, 'A circle with center 1, 2 and radius 3.'],
  [{ type: 'arrow', params: [0, 0, 1, 2] }, 'An arrow from 0, 0 to 1, 2.'],
  [
    { type: 'interval', params: [2, null, 1, 0] },
    'Marked on the axis: the interval from 2, included, to infinity, excluded.',
  ],
])('object %# is described in words', (object, expected) => {
  const graph = createGraph([{ ...object, role: 'given' }]);
  expect(describeGraph(graph, false, ENGLISH)).toBe(`Coordinate plane. Given: ${expected}`);
});

test.each([
  [false, 'Coordinate plane. Given: Line k. Found: Line l.'],
  [true, 'Coordinate plane. Given: Line k.'],
])('with hidesFound=%s the description is "%s"', (hidesFound, expected) => {
  const graph = createGraph([
    { type: 'line', params: [1, 0, 0], role: 'found', name: formula`l` },
    { type: 'line', params: [0, 1, 0], role: 'given', name: formula`k` },
  ]);
  expect(describeGraph(graph, hidesFound, ENGLISH)).toBe(expected);
});
