import {
  getDistance,
  getPolarAngle,
  getPolarPoint,
  ORIGIN,
  type Point,
  type Polyline,
} from '@/services/drawing/plane';
import type { FigureQuantities } from '@/services/solver/core';
import { easeValue, getRatio, getSize } from '../proportions';
import type { Marks, Scene, Sketch } from '../scene';
import { liftPolygon, markSpaceLength, projectCorner, type SpacePoint } from '../parts/projection';
import { createRegularPolygon } from '../parts/regularPolygon';
import { createPolyhedron } from '../parts/polyhedron';
import { markGuideSphere } from '../parts/sphere';

/** Turned by this many degrees, a cuboid shows its front and right faces, and no edges coincide. */
const CUBOID_ROTATION = -24;

/** The shortest readable edge, as a fraction of the longest. */
const MIN_EDGE_RATIO = 1 / 10;

export const PRISM_SKETCHES = {
  cube: { mainKeys: ['a', 'diagonal'], buildScene: buildCube },
  'square-prism': { mainKeys: ['a', 'h', 'diagonal'], buildScene: buildSquarePrism },
  cuboid: { mainKeys: ['a', 'b', 'h', 'diagonal'], buildScene: buildCuboid },
  'triangular-prism': { mainKeys: ['a', 'b', 'c', 'h'], buildScene: buildTriangularPrism },
  'regular-triangular-prism': createRegularPrismSketch(3, -42, 0.9),
  'hexagonal-prism': createRegularPrismSketch(6, -12, 1.6),
  'pentagonal-prism': createRegularPrismSketch(5, -4, 1.4),
} satisfies Record<string, Sketch>;

/** `rotation`, in degrees, keeps the hidden edges from falling behind visible ones. */
function createRegularPrismSketch(
  sideCount: number,
  rotation: number,
  typicalHeight: number
): Sketch {
  const range = { typical: typicalHeight, min: 0.2, max: 1 / MIN_EDGE_RATIO };
  return {
    mainKeys: ['a', 'h'],
    buildScene: (figure) => {
      const base = createRegularPolygon(sideCount, rotation);
      const [first, second] = liftPolygon(base, 0);
      const height = easeValue(getRatio(figure, 'h', 'a'), range);
      return createPrism(base, height, { a: markSpaceLength(first, second) });
    },
  };
}

function buildCube(): Scene {
  const scene = createCuboid(1, 1, 1);
  const center: SpacePoint = [0, 0, 0.5];
  const frontRightVertex = liftPolygon(createCuboidBase(1, 1), 0)[1];
  const marks = {
    r: markGuideSphere(center, [0, 0, 1]),
    R: markGuideSphere(center, frontRightVertex),
  };
  return { ...scene, marks: { ...scene.marks, ...marks } };
}

function buildSquarePrism(figure: FigureQuantities): Scene {
  const [side, height] = easeEdges(figure, { a: 0.68, h: 1 });
  return createCuboid(side, side, height);
}

function buildCuboid(figure: FigureQuantities): Scene {
  const [width, depth, height] = easeEdges(figure, { a: 1, b: 0.62, h: 0.52 });
  return createCuboid(width, depth, height);
}

/** The longest side of the base is at the back, and is labeled on the top face. */
function buildTriangularPrism(figure: FigureQuantities): Scene {
  const [backKey, leftKey, rightKey] = ['c', 'a', 'b'].sort(
    (left, right) => getSize(figure, right) - getSize(figure, left) || 0
  );
  const [left, right] = [leftKey, rightKey].map((key) => getRatio(figure, key, backKey));
  // The front vertex, by the law of cosines, where the back side runs from (0, 0) to (1, 0).
  const frontX = (1 + left * left - right * right) / 2;
  const frontDepth = Math.sqrt(Math.max(0, left * left - frontX * frontX));
  const front: Point = [
    easeValue(frontX, { typical: 0.66, min: 0.08, max: 0.95 }),
    -easeValue(frontDepth, { typical: 0.6, min: 0.2, max: 1 }),
  ];
  const base: Polyline = [ORIGIN, front, [1, 0]];
  const heightRange = { typical: 0.62, min: MIN_EDGE_RATIO, max: 5 };
  const height = easeValue(getRatio(figure, 'h', backKey), heightRange);
  const [bottom, top] = [liftPolygon(base, 0), liftPolygon(base, height)];
  return createPrism(base, height, {
    [leftKey]: markSpaceLength(bottom[0], bottom[1]),
    [rightKey]: markSpaceLength(bottom[1], bottom[2]),
    [backKey]: markSpaceLength(top[0], top[2]),
  });
}

/** The edges named by the keys of `typicalLengths`, in units of the longest. */
function easeEdges(figure: FigureQuantities, typicalLengths: Record<string, number>): number[] {
  const longest = Math.max(...Object.keys(typicalLengths).map((key) => getSize(figure, key)));
  return Object.entries(typicalLengths).map(([key, typical]) =>
    easeValue(getSize(figure, key) / longest, { typical, min: MIN_EDGE_RATIO, max: 1 })
  );
}

function createCuboid(width: number, depth: number, height: number): Scene {
  const base = createCuboidBase(width, depth);
  const [frontLeft, frontRight, backRight] = liftPolygon(base, 0);
  const [topFrontLeft] = liftPolygon(base, height);
  const baseDiagonal = markSpaceLength(frontLeft, backRight);
  return createPrism(base, height, {
    a: markSpaceLength(frontLeft, frontRight),
    b: markSpaceLength(frontRight, backRight),
    h: markSpaceLength(frontLeft, topFrontLeft),
    baseDiagonal,
    diagonal: {
      ...markSpaceLength(topFrontLeft, backRight),
      guides: [baseDiagonal.line],
      rightAngles: [projectCorner(frontLeft, backRight, topFrontLeft)],
    },
  });
}

/** Counterclockwise from the front left vertex, around the origin. */
function createCuboidBase(width: number, depth: number): Polyline {
  const radius = getDistance(ORIGIN, [width, depth]) / 2;
  const angle = getPolarAngle(ORIGIN, [width, depth]);
  return [180 + angle, -angle, angle, 180 - angle].map((vertexAngle) =>
    getPolarPoint(vertexAngle + CUBOID_ROTATION, radius)
  );
}

/** Adds the height `h`, on the rightmost edge, to `marks`. */
function createPrism(base: Polyline, height: number, marks: Marks): Scene {
  const [x, y] = base.reduce((rightmost, vertex) =>
    vertex[0] > rightmost[0] ? vertex : rightmost
  );
  return createPolyhedron(liftPolygon(base, 0), liftPolygon(base, height), {
    h: markSpaceLength([x, y, 0], [x, y, height]),
    ...marks,
  });
}
