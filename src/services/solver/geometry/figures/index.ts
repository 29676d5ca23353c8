import type { Figure } from '../figure';
import { CIRCLES } from './circles';
import { PRISMS } from './prisms';
import { PYRAMIDS } from './pyramids';
import { QUADRILATERALS } from './quadrilaterals';
import { REGULAR_POLYGONS } from './regularPolygons';
import { SOLIDS_OF_REVOLUTION } from './solidsOfRevolution';
import { SPHERE_PARTS } from './sphereParts';
import { THEOREMS } from './theorems';
import { TRAPEZOIDS } from './trapezoids';
import { TRIANGLES } from './triangles';

export const FIGURES: readonly Figure[] = [
  ...TRIANGLES,
  ...QUADRILATERALS,
  ...TRAPEZOIDS,
  ...REGULAR_POLYGONS,
  ...CIRCLES,
  ...SOLIDS_OF_REVOLUTION,
  ...SPHERE_PARTS,
  ...PRISMS,
  ...PYRAMIDS,
  ...THEOREMS,
];
