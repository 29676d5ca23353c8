import fc from 'fast-check';
import {
  applyCamera,
  HOME_CAMERA,
  MAX_ZOOM,
  MIN_ZOOM,
  needsRedraw,
  panCamera,
  zoomCamera,
} from '@/services/drawing/graph/camera';
import { frameGraph } from '@/services/drawing/graph/graphView';
import { convertToScreen } from '@/services/drawing/viewport';
import { createGraph } from '@/services/solver/core';

const SIZE = { width: 300, height: 600 };
const HOME_VIEW = frameGraph(
  createGraph([{ type: 'circle', params: [1, 2, 5], role: 'given' }]),
  SIZE
);

function getScreenPoint(point, camera) {
  return convertToScreen(point, applyCamera(HOME_VIEW, camera).viewport);
}

test('a pan moves a point by its distance at any zoom', () => {
  const camera = { x: 0, y: 0, zoom: 4 };
  const [x, y] = getScreenPoint([3, 3], camera);
  expect(getScreenPoint([3, 3], panCamera(camera, 20, -30))).toEqual([
    expect.closeTo(x + 20),
    expect.closeTo(y - 30),
  ]);
});

test('a zoom keeps the point under its focus still, also past a limit', () => {
  const coordinate = fc.integer({ min: -20, max: 20 });
  fc.assert(
    fc.property(fc.tuple(coordinate, coordinate), coordinate, (point, exponent) => {
      const camera = { x: 40, y: -25, zoom: 3 };
      const [x, y] = getScreenPoint(point, camera);
      const zoomed = zoomCamera(camera, 2 ** exponent, x - SIZE.width / 2, y - SIZE.height / 2);
      expect(getScreenPoint(point, zoomed)).toEqual([expect.closeTo(x), expect.closeTo(y)]);
    })
  );
});

test.each([
  [1e9, MAX_ZOOM],
  [1e-9, MIN_ZOOM],
])('a zoom by %d stops at %d', (factor, expected) => {
  expect(zoomCamera(HOME_CAMERA, factor, 0, 0).zoom).toBe(expected);
});

test.each([
  [{ x: 60, y: -60, zoom: 1 }, false],
  [{ x: 0, y: 0, zoom: 1.2 }, false],
  [{ x: 170, y: 0, zoom: 1 }, true],
  [{ x: 0, y: -170, zoom: 1 }, true],
  [{ x: 0, y: 0, zoom: 2 }, true],
  [{ x: 0, y: 0, zoom: 0.6 }, true],
])('needsRedraw from the home camera to %j is %s', (camera, expected) => {
  expect(needsRedraw(HOME_CAMERA, camera, SIZE.width, SIZE.height)).toBe(expected);
});
