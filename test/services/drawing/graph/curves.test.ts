import fc from 'fast-check';
import { createBox } from '@/services/drawing/box';
import { traceCircle, traceLine, traceParabola } from '@/services/drawing/graph/curves';
import { getCentroid, getDistance, getSegments } from '@/services/drawing/plane';
import { convertToScreen, fitViewport } from '@/services/drawing/viewport';

const FRAME = createBox({ width: 300, height: 200 });
const VIEWPORT = fitViewport({ minX: -5, maxX: 5, minY: -50, maxY: 50 }, FRAME, 'free');

const coefficient = fc.integer({ min: -4, max: 4 });
const nonZeroCoefficient = coefficient.filter((value) => value !== 0);

function getModelPoints(runs) {
  expect(runs).not.toHaveLength(0);
  return runs.flat().map(([x, y]) => [(x - 150) / 30, (100 - y) / 2]);
}

test('a traced line satisfies its equation on axes of different scales', () => {
  fc.assert(
    fc.property(nonZeroCoefficient, coefficient, coefficient, (a, b, c) => {
      for (const [x, y] of getModelPoints(traceLine([a, b, c], VIEWPORT, FRAME))) {
        expect(a * x + b * y + c).toBeCloseTo(0);
      }
    })
  );
});

test('a traced parabola satisfies its equation', () => {
  fc.assert(
    fc.property(nonZeroCoefficient, coefficient, coefficient, (a, b, c) => {
      const points = getModelPoints(traceParabola([a, b, c], VIEWPORT, FRAME));
      const errors = points.map(([x, y]) => Math.abs(a * x * x + b * x + c - y));
      expect(Math.max(...errors)).toBeLessThan(0.05);
    })
  );
});

test.each([1, 0.1, 0.001])('a circle stays round in a view %d of its radius wide', (width) => {
  const viewport = fitViewport(createBox({ width, height: width }, [0.6, 0.8]), FRAME, 'equal');
  const center = convertToScreen([0, 0], viewport);
  const chordErrors = traceCircle([0, 0, 1], viewport, FRAME)
    .flatMap(getSegments)
    .map((chord) => Math.abs(getDistance(center, getCentroid(chord)) - viewport.xScale));
  expect(Math.max(...chordErrors)).toBeCloseTo(0, 0);
});

test.each([
  ['line', traceLine, [1, 0, -9]],
  ['parabola', traceParabola, [1, 0, 60]],
  ['circle', traceCircle, [20, 0, 1]],
])('a %s outside the view has no trace', (_, traceCurve, params) => {
  expect(traceCurve(params, VIEWPORT, FRAME)).toEqual([]);
});
