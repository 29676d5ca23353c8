import { describeSketch } from '@/services/sketch/describeSketch';
import { planSketch } from '@/services/sketch/planSketch';
import { hasSketch } from '@/services/sketch/sketchCatalog';
import { getSolver } from '@/services/solver/catalog/registry';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';
import { solve } from '@/services/solver/solve';
import { ENGLISH, printExpr } from '@test/support/printing';

/** These modes leave the shape open. */
const PARTIAL_MODES = ['triangle a+ha', 'parallelogram a+ha', 'trapezoid a+b+h', 'kite e+f'];

function planSolved(solverId, inputs, overrides = {}) {
  const [{ figure }] = solve(solverId, Object.keys(inputs).join('+'), null, inputs).branches;
  return planSketch({ solverId, figure, ...overrides });
}

function printLabels({ annotations }) {
  return annotations.map(({ label, emphasis }) => `${printExpr(label)} ${emphasis}`);
}

test.each(SOLVER_IDS.filter((id) => hasSketch(id) && id !== 'trigonometry'))(
  'the examples of %s are drawn to scale',
  (solverId) => {
    const easedModes = getSolver(solverId)
      .modes.filter(({ id }) => id !== 'base+h' && !PARTIAL_MODES.includes(`${solverId} ${id}`))
      .filter(({ id, example }) =>
        solve(solverId, id, null, example).branches.some(
          ({ figure = {} }) => planSketch({ solverId, figure }).isNotToScale
        )
      );
    expect(easedModes.map(({ id }) => id)).toEqual([]);
  }
);

test.each([
  ['triangle', { a: 3, b: 5, gamma: 150 }],
  ['trapezoid', { a: 4, b: 10, c: 5, d: 6 }],
  ['right-trapezoid', { a: 4, b: 9, h: 4 }],
  ['rhombus', { a: 5, alpha: 140 }],
  ['circle-sector', { r: 5, alpha: 300 }],
  ['ellipse', { a: 2, b: 7 }],
  ['regular-polygon', { n: 3, a: 1 }],
  ['spherical-cap', { R: 5, h: 9 }],
  ['spherical-cap', { R: 5, h: 10 }],
  ['spherical-sector', { R: 5, h: 8 }],
  ['spherical-wedge', { R: 5, alpha: 270 }],
])('the unusual %s %j is drawn to scale', (solverId, inputs) => {
  expect(planSolved(solverId, inputs).isNotToScale).toBe(false);
});

test.each([
  ['right-triangle', { a: 1, b: 20 }],
  ['right-triangle', { a: 1e6, b: 1 }],
  ['regular-polygon', { n: 1000, a: 1 }],
  ['circle-sector', { r: 5, alpha: 1 }],
  ['annulus', { R: 100, r: 99.9 }],
  ['cylinder', { r: 100, h: 1 }],
  ['triangle', { a: 10, ha: 6 }],
  ['square-pyramid', { base: 9, h: 100 }],
])('the thin or open %s %j is marked as not to scale', (solverId, inputs) => {
  expect(planSolved(solverId, inputs).isNotToScale).toBe(true);
});

test('a solved sketch shows the given and the main quantities', () => {
  expect(printLabels(planSolved('cone', { r: 3, volume: '12π' }))).toEqual([
    'r = 3 given',
    'V = 12π given',
    'h = 4 plain',
    'l = 5 plain',
  ]);
});

test('hidesFound leaves only the symbols of found quantities', () => {
  const plan = planSolved('cone', { r: 3, h: 4 }, { hidesFound: true });
  expect(printLabels(plan)).toEqual(['r = 3 given', 'h = 4 given', 'l plain']);
});

test('an input sketch marks the knowns and the field in use', () => {
  const plan = planSketch({
    solverId: 'cone',
    knownKeys: ['r', 'volume', 'unit'],
    activeKey: 'volume',
  });
  expect(printLabels(plan)).toEqual(['r given', 'h plain', 'l plain', 'V active']);
});

test('the description names the figure and its quantities', () => {
  expect(describeSketch(planSolved('cone', { r: 3, h: 4 }), ENGLISH)).toBe(
    'Drawing: Cone. Given: r equals 3, h equals 4. Marked: l equals 5.'
  );
});

test('the description says if the sketch is not to scale', () => {
  expect(describeSketch(planSolved('cylinder', { r: 100, h: 1 }), ENGLISH)).toMatch(
    /Not to scale$/
  );
});
