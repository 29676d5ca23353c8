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

test.each(SKETCH_IDS)('the thumbnail of %s fits its square', (solverId) => {
  const coordinates = listVertices(solverId).flat();
  expect(coordinates.filter((value) => value < 0 || value > THUMBNAIL_SIDE)).toEqual([]);
});

test.each(SKETCH_IDS)('the thumbnail of %s was generated from its current sketch', (solverId) => {
  const tracedPoints = Object.values(traceThumbnail(solverId)).flat(2);
  const staleVertices = listVertices(solverId).filter((vertex) =>
    tracedPoints.every((point) => getDistance(point, vertex) > 1)
  );
  expect(staleVertices).toEqual([]);
});

test('no two thumbnails are the same', () => {
  expect(new Set(SKETCH_IDS.map(listVertices).map(String)).size).toBe(SKETCH_IDS.length);
});
