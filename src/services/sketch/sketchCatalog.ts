import { getHomeSection, type SolverId } from '@/services/solver/catalog/sections';
import { CIRCLE_SKETCHES } from './families/circles';
import { PRISM_SKETCHES } from './families/prisms';
import { PYRAMID_SKETCHES } from './families/pyramids';
import { QUADRILATERAL_SKETCHES } from './families/quadrilaterals';
import { REGULAR_POLYGON_SKETCHES } from './families/regularPolygons';
import { ROUND_SOLID_SKETCHES } from './families/roundSolids';
import { SPHERE_SLICE_SKETCHES } from './families/sphereSlices';
import { SPHERE_WEDGE_SKETCHES } from './families/sphereWedges';
import { THEOREM_SKETCHES } from './families/theorems';
import { TRAPEZOID_SKETCHES } from './families/trapezoids';
import { TRIANGLE_SKETCHES } from './families/triangles';
import type { Sketch } from './scene';

type SketchTable = Partial<Record<SolverId, Sketch>>;

/** Functions, so that with inline requires a family is evaluated only when a lookup reaches it. */
const FAMILY_LOADERS: readonly (() => SketchTable)[] = [
  () => TRIANGLE_SKETCHES,
  () => QUADRILATERAL_SKETCHES,
  () => TRAPEZOID_SKETCHES,
  () => REGULAR_POLYGON_SKETCHES,
  () => CIRCLE_SKETCHES,
  () => ROUND_SOLID_SKETCHES,
  () => SPHERE_SLICE_SKETCHES,
  () => SPHERE_WEDGE_SKETCHES,
  () => PRISM_SKETCHES,
  () => PYRAMID_SKETCHES,
  () => THEOREM_SKETCHES,
];

export function hasSketch(solverId: SolverId): boolean {
  return getHomeSection(solverId).id === 'geometry';
}

export function getSketch(solverId: SolverId): Sketch {
  for (const loadFamily of FAMILY_LOADERS) {
    const sketch = loadFamily()[solverId];
    if (sketch) return sketch;
  }
  throw new Error(`Solver has no sketch: solverId=${solverId}`);
}
