import { createGraph } from '@/services/solver/core';

function createPoint(x, y) {
  return { type: 'point', params: [x, y], role: 'given' };
}

test.each([1e-307, 0.001, 100_000])('frames points of size %d at a finite scale', (size) => {
  const [min, max] = createGraph([createPoint(size, 0), createPoint(3 * size, size)]).xDomain;
  expect([min < size, max > 3 * size, Number.isFinite(1000 / (max - min))]).toEqual([
    true,
    true,
    true,
  ]);
});

test('rounding error does not narrow the frame of a line through a point', () => {
  const line = { type: 'line', params: [4, -2, -8], role: 'given' };
  const [min, max] = createGraph([createPoint(78 / 17, 88 / 17), line]).xDomain;
  expect(max - min).toBeGreaterThan(1);
});
