import { paintStroke, type DrawingPalette, type PathProps } from '@/services/drawing/paintShapes';
import type { SolverId } from '@/services/solver/catalog/sections';
import { THUMBNAILS } from './thumbnails.generated';

/** SVG path data. It is generated from the sketches, so that a list evaluates none of their code. */
export interface Thumbnail {
  readonly faces: string;
  /** Hidden edges, surface lines and marks. */
  readonly details: string;
  readonly edges: string;
}

/** The side of a thumbnail's square view box. */
export const THUMBNAIL_SIDE = 440;

/** The typical figure of a Geometry solver, as at most three paths. */
export function paintThumbnail(solverId: SolverId, palette: DrawingPalette): PathProps[] {
  const { faces, details, edges } = THUMBNAILS[solverId];
  return [
    { d: faces, fill: palette.tint },
    paintStroke(details, { color: 'primary', width: 10, opacity: 0.5 }, palette),
    paintStroke(edges, { color: 'primary', width: 15 }, palette),
  ].filter(({ d }) => d !== '');
}
