import { getSolver } from '@/services/solver/catalog/registry';
import { ENGLISH, printAnswer, printExpr } from '@test/support/printing';
import { printNotes, solveKnowns } from '@test/support/solveKnowns';

describe('modes', () => {
  test.each([
    ['circle-sector', ['Radius, angle', 'Any values', 'Radius, arc', 'Radius, area']],
    ['law-of-cosines', ['a, b, γ', 'a, b, c']],
  ])('%s has the labels %j', (solverId, expected) => {
    expect(getSolver(solverId).modes.map(({ label }) => ENGLISH.translate(label))).toEqual(
      expected
    );
  });
});

describe('answers', () => {
  test('the main ones come first', () => {
    const { answers } = solveKnowns('cone r=3 h=4').branches[0];
    expect(answers.map(({ key, isSecondary }) => (isSecondary ? `(${key})` : key)).join(' ')).toBe(
      'volume surface l (d) (alpha) (base) (lateral)'
    );
  });

  test.each([
    ['l', 'l = 5 cm'],
    ['base', 'B = 9π ≈ 28.2743 cm²'],
    ['volume', 'V = 12π ≈ 37.6991 cm³'],
    ['alpha', 'α ≈ 53.1301°'],
  ])('%s follows the length unit', (key, expected) => {
    expect(printAnswer(solveKnowns('cone r=3 h=4 unit=centimeter'), key)).toBe(expected);
  });

  test('the statement has the units of the given values', () => {
    expect(printExpr(solveKnowns('cone r=3 volume=12π unit=meter').statement)).toBe(
      'r = 3 m, V = 12π m³'
    );
  });

  test('the figure has its angles in degrees under the radian setting', () => {
    const { figure } = solveKnowns('right-triangle a=2 alpha=30', { angleUnit: 'rad' }).branches[0];
    expect(figure).toMatchObject({
      alpha: { size: 30, isGiven: true },
      beta: { size: 60, isGiven: false },
    });
  });
});

describe('more or fewer values than needed', () => {
  test.each([
    [
      'kite e=4 f=3',
      'These values do not fix the whole figure. One of these would fix the rest: a, b, α, β, γ, P.',
    ],
    [
      'cone r=3 h=4 volume=37.7',
      'The other values give V = 12π ≈ 37.6991, which agrees with what you typed.',
    ],
    [
      'circle r=5.6 area=100',
      'The other values give r ≈ 5.6419, which agrees with what you typed.',
    ],
    [
      'right-triangle a=3 b=4 alpha=0.64*180/π',
      'The other values give α ≈ 36.8699°, which agrees with what you typed.',
    ],
  ])('%s has a note', (request, expected) => {
    expect(printNotes(solveKnowns(request))).toEqual([expected]);
  });

  test.each(['cone r=3 h=4 volume=37.700', 'right-triangle a=3 b=4 c=5.2', 'square a=1 d=7/5'])(
    '%s does not agree to the places typed',
    (request) => {
      expect(solveKnowns(request).message.key).toBe('planner.error.clash');
    }
  );

  test('an extra value selects one of two solutions', () => {
    expect(
      solveKnowns('spherical-cap R=5 a=3 lateral=90π').branches.map(({ figure }) => figure.h.size)
    ).toEqual([9]);
  });

  test('a value that is usually redundant is used where the others leave the figure open', () => {
    expect(printAnswer(solveKnowns('parallelogram alpha=90 e=5 f=5 perimeter=14'), 'a')).toBe(
      'a = 4'
    );
  });

  test.each([
    ['cone', [], { derivedKeys: [], completingKeys: [], isComplete: false }],
    [
      'cone',
      ['d'],
      {
        derivedKeys: ['r', 'base'],
        completingKeys: ['h', 'l', 'alpha', 'lateral', 'surface', 'volume'],
        isComplete: false,
      },
    ],
    [
      'rectangle',
      ['perimeter', 'area'],
      { derivedKeys: ['a', 'b', 'd', 'R'], completingKeys: [], isComplete: true },
    ],
  ])('the analysis of %s with %j', (solverId, knownKeys, expected) => {
    expect(getSolver(solverId).analyzeKnowns(knownKeys)).toEqual(expected);
  });
});

describe('settings', () => {
  test.each([
    ['circle r=10', { pi: '3.14' }, 'area', 'A = 314'],
    ['cylinder r=7 h=10', { pi: '22/7' }, 'volume', 'V = 1540'],
    ['circle area=49π', { pi: '3.14' }, 'r', 'r = 7'],
    ['circle-sector r=7 arc=11', { pi: '22/7' }, 'alpha', 'α = 90°'],
    ['circle-sector r=20 arc=1.4', { pi: '3.14' }, 'segmentArea', 'A_s ≈ 0.0114'],
    ['circle-sector r=9 alpha=2', { pi: '3.14' }, 'arc', 'l = 0.314'],
    ['circle-sector r=9 alpha=60', { pi: '3.14', angleUnit: 'rad' }, 'arc', 'l = 9.42'],
    ['circle-sector r=4 arc=6', { angleUnit: 'rad' }, 'alpha', 'α = 1.5 rad'],
    [
      'triangle alpha=30 beta=90',
      { pi: '3.14', angleUnit: 'rad' },
      'gamma',
      'γ = π/3 ≈ 1.0472 rad',
    ],
  ])('%s with %j gives %s', (request, settings, key, expected) => {
    expect(printAnswer(solveKnowns(request, settings), key)).toBe(expected);
  });

  test('a note says that π was approximated', () => {
    expect(printNotes(solveKnowns('sphere r=7', { pi: '22/7' }))).toEqual([
      'Worked with 22/7 in place of π, as chosen in Settings.',
    ]);
  });

  test.each(['square a=2', 'hexagon a=2', 'circle-sector r=3 alpha=360/π'])(
    '%s uses no π, so it has no note',
    (request) => {
      expect(printNotes(solveKnowns(request, { pi: '3.14', angleUnit: 'rad' }))).toEqual([]);
    }
  );
});
