import fc from 'fast-check';
import { createSolverSearch } from '@/services/search/solverSearch';
import { listSolverIds, SECTIONS, SOLVER_IDS } from '@/services/solver/catalog/sections';
import { englishI18n } from '@test/support/printing';

const searchSolvers = createSolverSearch((key) => englishI18n.t(key));

test.each(SOLVER_IDS)('%s is the first result for its own name', (solverId) => {
  expect(searchSolvers(englishI18n.t(`solver.${solverId}`))[0]).toBe(solverId);
});

test.each([
  ['a prefix', 'cyl', 'cylinder'],
  ['upper case and spaces', '  CONE ', 'cone'],
  ['an accent', 'cône', 'cone'],
  ['a plural', 'cones', 'cone'],
  ['a missing letter', 'romb', 'rhombus'],
  ['transposed letters', 'cirlce', 'circle'],
  ['a phonetic spelling', 'pitagoras', 'pythagorean-theorem'],
  ['a synonym', 'trapezium', 'trapezoid'],
  ['a misspelled synonym', 'simultanious', 'linear-system'],
  ['an abbreviation', 'hcf', 'gcd-lcm'],
  ['digits', '30 60 90', 'triangle-30-60-90'],
  ['reordered words', 'pyramid square', 'square-pyramid'],
  ['a quantity and a figure', 'volume of a cone', 'cone'],
  ['a question', 'How do I find the area of a circle?', 'circle'],
])('a query with %s, "%s", ranks %s first', (_description, query, expectedId) => {
  expect(searchSolvers(query)[0]).toBe(expectedId);
});

test('a match in a name ranks above a match in keywords', () => {
  expect(searchSolvers('cone')).toEqual(['cone', 'truncated-cone', 'spherical-sector']);
});

test('a correctly spelled word is not treated as a typo', () => {
  expect(searchSolvers('sine')).not.toContain('parallel-line');
});

test("a section's name finds its solvers", () => {
  const algebra = SECTIONS.find(({ id }) => id === 'algebra');

  expect(searchSolvers('algebra').sort()).toEqual(listSolverIds(algebra));
});

test('"volume" finds solids and no plane figure', () => {
  const solverIds = searchSolvers('volume');

  expect(solverIds).toEqual(expect.arrayContaining(['sphere', 'cuboid', 'square-pyramid']));
  expect(solverIds).not.toContain('square');
});

test('a stop word alone is searched as a prefix', () => {
  expect(searchSolvers('the')).toContain('pythagorean-theorem');
});

test.each(['', '?!', 'banana', 'derivative', 'constructor', 'z'.repeat(10_000)])(
  'unrelated query %# has no results',
  (query) => {
    expect(searchSolvers(query)).toEqual([]);
  }
);

test('no query lists a solver twice', () => {
  fc.assert(
    fc.property(fc.string(), (query) => {
      const solverIds = searchSolvers(query);
      expect(solverIds).toEqual([...new Set(solverIds)]);
    })
  );
});
