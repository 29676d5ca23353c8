import { arrangeFieldRows } from '@/services/input/fieldRows';
import { createFilledForm } from '@test/support/forms';

describe('arrangeFieldRows', () => {
  it.each([
    ['cone', 'r+h', 3, ['r h']],
    ['cone', 'r+h', 1, ['r', 'h']],
    ['linear-system', 'coefficients', 3, ['a1 b1 c1', 'a2 b2 c2']],
    ['quadratic-parameter', 'coefficients', 3, ['a1 a0', 'b1 b0', 'c1 c0']],
    ['linear-system', 'text', 3, ['first', 'second']],
    ['linear-equation', 'both-sides', 3, ['a b', 'c d']],
    ['circle-radius-two-points', 'coordinates', 3, ['A', 'B', 'r']],
  ])('arranges %s in mode %s in up to %d columns', (solverId, mode, maxColumnCount, expected) => {
    const rows = arrangeFieldRows(createFilledForm(solverId, mode).mode.fields, maxColumnCount);
    const rowKeys = rows.map((row) => (row.fields ?? [row]).map(({ key }) => key).join(' '));
    expect(rowKeys).toEqual(expected);
  });
});
