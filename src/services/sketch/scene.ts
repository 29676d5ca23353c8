import { getBoundingBox, type Box } from '@/services/drawing/box';
import type { Point, Polyline, Segment } from '@/services/drawing/plane';
import type { FigureQuantities } from '@/services/solver/core';

// A scene is in model coordinates, with y up and in any unit. Solids are already projected.

/** The angle at `vertex` counterclockwise from the arm through `from` to that through `to`. */
export type Corner = readonly [vertex: Point, from: Point, to: Point];

/** What is drawn together with a mark, to show how it is constructed. */
interface Construction {
  /** Dashed lines, such as the circle of a radius or the extension of a base. */
  readonly guides?: readonly Polyline[];
  readonly rightAngles?: readonly Corner[];
  readonly dots?: readonly Point[];
}

export interface LengthMark extends Construction {
  readonly kind: 'length';
  readonly line: Polyline;
  /** In model units, before any projection. */
  readonly length: number;
  /** The fraction of the way along `line` at which it is labeled. The default is the middle. */
  readonly labelPosition?: number;
  /** Whether the label may stand beyond the end of `line`, as is usual for a radius. */
  readonly allowsLabelAtEnd?: boolean;
  /** A dimension line stands beside the figure, and has a tick at each end. */
  readonly isDimensionLine?: boolean;
}

export interface AngleMark extends Construction {
  readonly kind: 'angle';
  readonly corner: Corner;
  /** Before any projection. */
  readonly degrees: number;
  /** For an angle that the projection makes too narrow for a label between its arms. */
  readonly isLabeledOutside?: boolean;
}

/** A quantity of a whole region: its area, its volume, its perimeter or its side count. */
interface RegionMark extends Construction {
  readonly kind: 'region';
  readonly faces?: readonly Polyline[];
  readonly borders?: readonly Polyline[];
  /** Positions for the center of the label. Without any, it stands in a corner of the card. */
  readonly labelPoints?: readonly Point[];
}

/** How one quantity is shown. */
export type Mark = LengthMark | AngleMark | RegionMark;

/** By quantity key. */
export type Marks = Readonly<Record<string, Mark>>;

export interface Scene extends Construction {
  readonly faces: readonly Polyline[];
  /** Drawn darker, over `faces`, to give a solid depth. */
  readonly shadedFaces?: readonly Polyline[];
  readonly edges: readonly Polyline[];
  readonly hiddenEdges?: readonly Polyline[];
  /** Thin, visible lines that show the curvature of a surface, such as an equator. */
  readonly surfaceLines?: readonly Polyline[];
  /** Groups of equal sides. Those of the first group get one tick, those of the second two. */
  readonly equalSides?: readonly (readonly Segment[])[];
  readonly marks: Marks;
}

export interface Sketch {
  /** The quantities that are always labeled. The figure is fixed when all of them are known. */
  readonly mainKeys: readonly string[];
  /** Formula sources for the quantities whose label is more than a symbol, by key. */
  readonly labelFormulas?: Readonly<Record<string, string | undefined>>;
  /** The degrees of angle marks that the definition of the figure fixes, by mark key. */
  readonly fixedAngles?: Readonly<Record<string, number>>;
  /** Takes typical proportions for what `figure` lacks, and eases those too extreme to read. */
  readonly buildScene: (figure: FigureQuantities) => Scene;
}

/** The model bounds of the scene together with the given marks. */
export function getSceneBounds(scene: Scene, marks: readonly Mark[]): Box {
  return getBoundingBox([
    ...scene.edges,
    ...(scene.hiddenEdges ?? []),
    ...(scene.surfaceLines ?? []),
    ...[scene, ...marks].flatMap((construction) => construction.guides ?? []),
    ...marks.flatMap((mark) => (mark.kind === 'length' ? [mark.line] : [])),
  ]);
}
