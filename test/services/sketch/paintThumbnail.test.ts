import svgpath from 'svgpath';
import { getDistance } from '@/services/drawing/plane';
import { paintThumbnail, THUMBNAIL_SIDE } from '@/services/sketch/paintThumbnail';
import { hasSketch } from '@/services/sketch/sketchCatalog';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';
import { traceThumbnail } from '../../../dev/thumbnails/traceThumbnail';

const SKETCH_IDS = SOLVER_IDS.filter(hasSketch);

function listVertices(solverId) {
  const vertices = [];
  for (const { d } of paintThumbnail(solverId, {})) {
    svgpath(d).iterate((_, index, x, y) => {
      if (index > 0) vertices.push([x, y]);
    });
  }
  return vertices;
}

/** Coordinates are rounded to integers, so a match is within 1 unit. */
function findUnmatchedPoints(points, others) {
  return points.filter((point) => others.every((other) => getDistance(point, other) > 1));
}

test.each(SKETCH_IDS)('the thumbnail of %s fits its square', (solverId) => {
  const coordinates = listVertices(solverId).flat();
  expect(coordinates.filter((value) => value < 0 || value > THUMBNAIL_SIDE)).toEqual([]);
});

// After a change to a sketch, `npm run generate:thumbnails` makes these pass again.
describe.each(SKETCH_IDS)('the generated thumbnail of %s', (solverId) => {
  const lines = Object.values(traceThumbnail(solverId)).flat();

  test('has only vertices of the current sketch', () => {
    expect(findUnmatchedPoints(listVertices(solverId), lines.flat())).toEqual([]);
  });

  test('has every line of the current sketch', () => {
    const visibleLines = lines.filter((line) => findUnmatchedPoints(line, [line[0]]).length > 0);
    const starts = visibleLines.map(([start]) => start);
    expect(findUnmatchedPoints(starts, listVertices(solverId))).toEqual([]);
  });
});

test('no two thumbnails are the same', () => {
  expect(new Set(SKETCH_IDS.map(listVertices).map(String)).size).toBe(SKETCH_IDS.length);
});
