import fc from 'fast-check';
import { createBox, isPointInBox } from '@/services/drawing/box';
import { getDistance } from '@/services/drawing/plane';
import { getSketchHeight, layoutSketch } from '@/services/sketch/layoutSketch';
import { planSketch } from '@/services/sketch/planSketch';
import { hasSketch } from '@/services/sketch/sketchCatalog';
import { getSolver } from '@/services/solver/catalog/registry';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';
import { solve } from '@/services/solver/solve';
import {
  filterShapes,
  findLabelDefects,
  getShapePoints,
  LABEL_SETTINGS,
  listLabelPaths,
  paintExpr,
} from '@test/support/drawings';

const SKETCH_IDS = SOLVER_IDS.filter(hasSketch);
const MODES = SKETCH_IDS.flatMap((solverId) =>
  getSolver(solverId).modes.map((mode) => [solverId, mode])
);

const factor = fc.constantFrom(1, 1, 0.5, 0.8, 1.3, 2, 3, 20, 1e-6, 1e6);

/** A solved example of any mode, with each of its numbers multiplied by a random factor. */
const randomRequest = fc
  .tuple(fc.constantFrom(...MODES), fc.array(factor, { minLength: 5, maxLength: 5 }), fc.nat(1))
  .map(([[solverId, mode], factors, branchIndex]) => {
    const entries = Object.entries(mode.example).map(([key, value], index) => [
      key,
      typeof value === 'number' ? Number((value * factors[index]).toPrecision(3)) : value,
    ]);
    const { branches } = solve(solverId, mode.id, null, Object.fromEntries(entries));
    return { solverId, figure: branches[branchIndex % branches.length]?.figure };
  })
  .filter(({ figure }) => figure !== undefined);

function layoutCard(request, width = 328, fontScale = 1) {
  const plan = planSketch(request);
  const size = { width, height: request.figure ? getSketchHeight(plan, width) : 130 };
  return { plan, size, shapes: layoutSketch(plan, size, { ...LABEL_SETTINGS, fontScale }) };
}

function findPointsOutside(shapes, size) {
  return getShapePoints(shapes).filter((point) => !isPointInBox(point, createBox(size)));
}

test('labels stay apart, off the lines and inside the card', () => {
  fc.assert(
    fc.property(
      randomRequest,
      fc.constantFrom(288, 328, 608),
      fc.constantFrom(1, 2),
      (request, width, fontScale) => {
        const { shapes, size } = layoutCard(request, width, fontScale);
        expect(findLabelDefects(shapes, size)).toEqual([]);
      }
    )
  );
});

test('the figure stays inside the card', () => {
  fc.assert(
    fc.property(randomRequest, (request) => {
      const { shapes, size } = layoutCard(request);
      expect(findPointsOutside(shapes, size)).toEqual([]);
    })
  );
});

test('every value has a label, also in a narrow card with a large font', () => {
  fc.assert(
    fc.property(randomRequest, (request) => {
      const { plan, shapes } = layoutCard(request, 288, 2);
      const symbolPaths = plan.annotations.flatMap(({ parts }) =>
        parts ? paintExpr(parts.symbol) : []
      );
      const valuePaths = listLabelPaths(shapes).filter((path) => !symbolPaths.includes(path));
      expect(valuePaths.length).toBe(plan.annotations.length);
    })
  );
});

test.each([
  ['triangle', 'a+b+c'],
  ['right-triangle', 'a+b'],
  ['isosceles-triangle', 'a+h'],
  ['rectangle', 'a+b'],
  ['rhombus', 'e+f'],
  ['parallelogram', 'a+b+e'],
  ['trapezoid', 'a+b+c+d'],
  ['right-trapezoid', 'a+b+c'],
  ['isosceles-trapezoid', 'a+b+h'],
  ['kite', 'a+b+e'],
  ['ellipse', 'a+b'],
  ['annulus', 'R+r'],
  ['thales-theorem', 'a+b+c'],
  ['thales-circle', 'd+a'],
])('the given lengths of a random %s (%s) share one scale on screen', (solverId, mode) => {
  const keys = mode.split('+');
  const randomInputs = fc.record(
    Object.fromEntries(keys.map((key) => [key, fc.integer({ min: 5, max: 9 })]))
  );
  fc.assert(
    fc.property(randomInputs, (inputs) => {
      const [branch] = solve(solverId, mode, null, inputs).branches;
      fc.pre(branch !== undefined);
      const { plan, shapes } = layoutCard({ solverId, figure: branch.figure });
      const givenKeys = plan.annotations
        .filter(({ emphasis }) => emphasis === 'given')
        .map(({ key }) => key);
      const { lines } = filterShapes(shapes, 'stroke').find(({ color }) => color === 'primary');
      const scales = lines.map(
        ([from, to], index) => getDistance(from, to) / inputs[givenKeys[index]]
      );
      expect(scales).toEqual(keys.map(() => expect.closeTo(scales[0])));
    }),
    { numRuns: 10 }
  );
});

test.each(SKETCH_IDS)('the input sketch of %s marks each field that is in use', (solverId) => {
  const unmarkedFields = getSolver(solverId).modes.flatMap(({ id, fields }) => {
    const keys = fields
      .filter(({ kind }) => kind !== 'lengthUnit' && kind !== 'choice')
      .map(({ key }) => key);
    const knownKeys = id === 'any' ? [] : keys;
    return keys.filter(
      (activeKey) =>
        !layoutCard({ solverId, knownKeys, activeKey }, 288).shapes.some(
          (shape) => shape.kind === 'badge'
        )
    );
  });
  expect(unmarkedFields).toEqual([]);
});

test.each([
  ['cuboid', 3],
  ['triangular-prism', 1],
  ['hexagonal-prism', 5],
  ['regular-tetrahedron', 1],
  ['square-pyramid', 3],
])('a %s has %d hidden edges', (solverId, expected) => {
  expect(planSketch({ solverId }).scene.hiddenEdges).toHaveLength(expected);
});
