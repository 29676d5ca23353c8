import fc from 'fast-check';
import { createBox, expandBox, isPointInBox } from '@/services/drawing/box';
import { applyCamera, MIN_ZOOM } from '@/services/drawing/graph/camera';
import { frameGraph, getGraphHeight } from '@/services/drawing/graph/graphView';
import { layoutGraph } from '@/services/drawing/graph/layoutGraph';
import { getDistance } from '@/services/drawing/plane';
import { createSymbol } from '@/services/math';
import { getSolver } from '@/services/solver/catalog/registry';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';
import { createGraph } from '@/services/solver/core';
import { solve } from '@/services/solver/solve';
import {
  filterShapes,
  findLabelDefects,
  getShapePoints,
  LABEL_SETTINGS,
  listLabelPaths,
  paintExpr,
} from '@test/support/drawings';

const EXAMPLES = SOLVER_IDS.map((solverId) => [
  solverId,
  getSolver(solverId).modes[0].example,
]).filter(([solverId, inputs]) => solve(solverId, null, null, inputs).graph !== null);

/** `example` with each number replaced by a random multiple of 10^`exponent`. */
function randomizeInput(example, exponent) {
  if (Array.isArray(example))
    return fc.tuple(...example.map((item) => randomizeInput(item, exponent)));
  if (typeof example !== 'number') return fc.constant(example);
  return fc.integer({ min: -12, max: 12 }).map((value) => Number(`${value}e${exponent}`));
}

const randomGraph = fc
  .tuple(fc.constantFrom(...EXAMPLES), fc.constantFrom(0, 0, -3, 5, 40))
  .chain(([[solverId, example], exponent]) => {
    const entries = Object.entries(example).map(([key, value]) => [
      key,
      randomizeInput(value, exponent),
    ]);
    return fc
      .record(Object.fromEntries(entries))
      .map((inputs) => solve(solverId, null, null, inputs).graph);
  })
  .filter((graph) => graph !== null);

function layoutCard(graph, options = {}, width = 312) {
  const size = { width, height: getGraphHeight(graph, width) };
  const shapes = layoutGraph(graph, frameGraph(graph, size), { ...LABEL_SETTINGS, ...options });
  return { size, shapes };
}

function createPoint(x, y, role = 'given') {
  return { type: 'point', params: [x, y], role };
}

test('labels stay apart, off the lines and inside the card', () => {
  fc.assert(
    fc.property(
      randomGraph,
      fc.constantFrom(272, 312, 592),
      fc.constantFrom(1, 2),
      (graph, width, fontScale) => {
        const { shapes, size } = layoutCard(graph, { fontScale }, width);
        expect(findLabelDefects(shapes, size)).toEqual([]);
      }
    )
  );
});

test('every point is in view, at any magnitude', () => {
  fc.assert(
    fc.property(randomGraph, (graph) => {
      const objects = graph.objects.filter(({ type }) => type === 'point');
      expect(filterShapes(layoutCard({ ...graph, objects }).shapes, 'dot')).toHaveLength(
        objects.length
      );
    })
  );
});

test('no shape reaches farther beyond the card than an angle mark can', () => {
  fc.assert(
    fc.property(randomGraph, (graph) => {
      const { shapes, size } = layoutCard(graph);
      const bounds = expandBox(createBox(size), 32);
      expect(getShapePoints(shapes).filter((point) => !isPointInBox(point, bounds))).toEqual([]);
    })
  );
});

test.each(EXAMPLES)('the example of %s labels every named object', (solverId, inputs) => {
  const { graph } = solve(solverId, null, null, inputs);
  // The role `found` gives the labels a color that tick labels do not have.
  const objects = graph.objects.map((object) => ({
    ...object,
    role: object.name ? 'found' : 'given',
  }));
  const labels = filterShapes(layoutCard({ ...graph, objects }).shapes, 'label');
  expect(labels.filter(({ color }) => color === 'accent').length).toBe(
    objects.filter(({ name }) => name).length
  );
});

test('a view zoomed out beyond the range of a double has only finite shapes', () => {
  const graph = createGraph([{ type: 'parabola', params: [2, 0, -8e306], role: 'given' }], 'free');
  const view = applyCamera(frameGraph(graph, { width: 300, height: 600 }), {
    x: 0,
    y: 0,
    zoom: MIN_ZOOM,
  });
  expect(
    getShapePoints(layoutGraph(graph, view, LABEL_SETTINGS))
      .flat()
      .every(Number.isFinite)
  ).toBe(true);
});

test.each([0, -48])('a card that is %d dp wide, as in a hidden window, has no labels', (width) => {
  fc.assert(
    fc.property(randomGraph, (graph) => {
      expect(filterShapes(layoutCard(graph, {}, width).shapes, 'label')).toEqual([]);
    })
  );
});

test('equal axes keep the ratio of a horizontal and a vertical distance', () => {
  const graph = createGraph([createPoint(0, 0), createPoint(30, 0), createPoint(0, 3)]);
  const [origin, right, top] = getShapePoints(filterShapes(layoutCard(graph).shapes, 'dot'));
  expect(getDistance(origin, right) / getDistance(origin, top)).toBeCloseTo(10);
});

test('hidesFound leaves only the given objects, where they were', () => {
  const graph = createGraph([
    createPoint(1, 1),
    createPoint(9, 4, 'found'),
    createPoint(2, 7, 'construction'),
  ]);
  const allDots = filterShapes(layoutCard(graph).shapes, 'dot');
  expect(filterShapes(layoutCard(graph, { hidesFound: true }).shapes, 'dot')).toEqual(
    allDots.filter(({ color }) => color === 'primary')
  );
});

test.each([
  [[-2, 3, 1, 0], 'accent surface'],
  [[-2, 3, 0, 1], 'surface accent'],
  [[null, 3, 0, 0], 'surface'],
  [[null, null, 0, 0], ''],
])('the ends of the interval %j are filled with "%s"', (params, expected) => {
  const graph = createGraph([{ type: 'interval', params, role: 'found' }], 'numberLine');
  const dots = filterShapes(layoutCard(graph).shapes, 'dot');
  expect(dots.map(({ color }) => color).join(' ')).toBe(expected);
});

test('an open end stays hollow where a point marks it', () => {
  const interval = { type: 'interval', params: [3, null, 0, 0], role: 'found' };
  const graph = createGraph([interval, createPoint(3, 0, 'found')], 'numberLine');
  expect(filterShapes(layoutCard(graph).shapes, 'dot').at(-1).color).toBe('surface');
});

test('a number line labels each value once', () => {
  const { graph } = solve('linear-inequality', 'text', null, { text: '5>2-3x>=-7' });
  const paths = listLabelPaths(layoutCard(graph).shapes);
  expect(paths.length).toBeGreaterThan(2);
  expect(new Set(paths).size).toBe(paths.length);
});

test.each([
  ['equal', undefined, ['x', 'y']],
  ['equal', ['a', 'b'], ['a', 'b']],
  ['free', ['t'], ['t', 'y']],
  ['free', ['y'], ['y']],
  ['numberLine', undefined, ['x']],
])('%s axes with the symbols %j are lettered %j', (axes, letters, expected) => {
  const graph = {
    ...createGraph([createPoint(-2, 0), createPoint(3, 0)], axes),
    axisSymbols: letters?.map(createSymbol),
  };
  const axisLetters = layoutCard(graph).shapes.filter(({ color }) => color === 'text');
  expect(listLabelPaths(axisLetters)).toEqual(expected.map(createSymbol).map(paintExpr));
});

test('an axis that is out of view has no letter', () => {
  const graph = createGraph([createPoint(100, -1), createPoint(103, 2)]);
  const axisLetters = layoutCard(graph).shapes.filter(({ color }) => color === 'text');
  expect(listLabelPaths(axisLetters)).toEqual([paintExpr(createSymbol('x'))]);
});
