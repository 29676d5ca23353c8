import { parseFormula } from '@/services/math';
import { findRoots } from '@/services/solver/planner/numeric/findRoots';

const GRID = Array.from({ length: 30 }, (_, index) => 0.13 + index * 0.37);

function findRootsOf(source) {
  return findRoots(parseFormula(source), 'x', GRID, 'deg');
}

test.each([
  ['simple roots', 'x^3 + 11 x = 6 x^2 + 6', [1, 2, 3]],
  ['two roots in one cell of the grid', 'x^2 + 25.0500 = 10.01 x', [5, 5.01]],
  ['a root at which the sides only touch', 'x^2 + 9 = 6 x', [3]],
  ['a root at the end of the domain', 'x + sqrt(x - 2) = 2', [2]],
  ['roots in a domain narrower than a cell', 'sqrt((x - 5) (5.1 - x)) = 0.03', [5.01, 5.09]],
  ['a triple root', 'x^3 + 27 x = 9 x^2 + 27', [3]],
  ['a root in the same cell as a pole', 'x = 0.0401 / (x - 4)', [4.01]],
  ['no root at a pole', '1 / (x - 4) = 0.01', []],
])('finds %s', (_, source, expected) => {
  expect(findRootsOf(source)).toEqual(expected.map((root) => expect.closeTo(root, 6)));
});

test('an identity has no particular root', () => {
  expect(findRootsOf('(x + 1)^2 = x^2 + 2 x + 1')).toBeNull();
});
