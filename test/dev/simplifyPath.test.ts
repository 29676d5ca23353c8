import { formatPolylines } from '@/services/drawing/pathData';
import { sampleArc } from '@/services/drawing/plane';
import { simplifyPath } from '../../dev/paths/simplifyPath';

test.each([
  ['merges collinear lines', 'M0 0L50 1L100 0', 'm0 0h100'],
  ['keeps a corner', 'M0 0H100V100', 'm0 0h100v100'],
  ['straightens a flat curve', 'M0 0C30 1 60 1 100 0', 'm0 0h100'],
  ['keeps subpaths apart', 'M10 10H50M10 30H50', 'm10 10h40m-40 20h40'],
])('simplifyPath %s', (_, path, expected) => {
  expect(simplifyPath(path, 2)).toBe(expected);
});

test('simplifyPath replaces the chords of a quarter circle by one cubic', () => {
  const chords = formatPolylines([sampleArc([0, 0], 500, 0, 90)]);
  expect(simplifyPath(chords, 2)).toMatch(/^m500 0c( ?-?\d+\b){6}$/);
});
