import { getCentroid, getPolarPoint, ORIGIN } from '@/services/drawing/plane';
import type { FigureQuantities } from '@/services/solver/core';
import { easeValue, getRatio, getSize, MIN_RATIO } from '../proportions';
import type { Marks, Scene, Sketch } from '../scene';
import { markLength } from '../parts/marks';
import { createPolygonFigure, getSides } from '../parts/planeFigure';
import { markQuadrilateral, markVerticalHeight, type Quadrilateral } from '../parts/quadrilateral';

/** In units of the longer base. */
interface TrapezoidDimensions {
  readonly bottom: number;
  readonly top: number;
  readonly height: number;
}

export const TRAPEZOID_SKETCHES = {
  trapezoid: { mainKeys: ['a', 'b', 'c', 'd', 'h'], buildScene: buildTrapezoid },
  'right-trapezoid': { mainKeys: ['a', 'b', 'c', 'h', 'alpha'], buildScene: buildRightTrapezoid },
  'isosceles-trapezoid': { mainKeys: ['a', 'b', 'c', 'h'], buildScene: buildIsoscelesTrapezoid },
} satisfies Record<string, Sketch>;

function buildTrapezoid(figure: FigureQuantities): Scene {
  const dimensions = easeTrapezoid(figure);
  const longerBase = Math.max(getSize(figure, 'a'), getSize(figure, 'b'));
  const [legRun] = getPolarPoint(getSize(figure, 'alpha'), getSize(figure, 'c') / longerBase);
  const typical = 0.65 * (dimensions.bottom - dimensions.top);
  const topOffset = easeValue(legRun, { typical, min: -2, max: 2 });
  const vertices = createTrapezoidVertices(dimensions, topOffset);
  return createPolygonFigure(vertices, markTrapezoid(vertices));
}

function buildRightTrapezoid(figure: FigureQuantities): Scene {
  const dimensions = easeTrapezoid(figure);
  const vertices = createTrapezoidVertices(dimensions, dimensions.bottom - dimensions.top);
  const [bottomLeft, bottomRight, topRight, topLeft] = vertices;
  const marks = markTrapezoid(vertices);
  return {
    ...createPolygonFigure(vertices, { ...marks, h: marks.d }),
    rightAngles: [
      [bottomRight, topRight, bottomLeft],
      [topRight, topLeft, bottomRight],
    ],
  };
}

function buildIsoscelesTrapezoid(figure: FigureQuantities): Scene {
  const dimensions = easeTrapezoid(figure);
  const vertices = createTrapezoidVertices(dimensions, (dimensions.bottom - dimensions.top) / 2);
  const marks = markTrapezoid(vertices);
  const [, rightLeg, , leftLeg] = getSides(vertices);
  return {
    ...createPolygonFigure(vertices, { ...marks, d: marks.f }),
    equalSides: [[leftLeg, rightLeg]],
  };
}

function createTrapezoidVertices(
  { bottom, top, height }: TrapezoidDimensions,
  topOffset: number
): Quadrilateral {
  return [ORIGIN, [bottom, 0], [topOffset + top, height], [topOffset, height]];
}

function easeTrapezoid(figure: FigureQuantities): TrapezoidDimensions {
  const isTopLonger = getRatio(figure, 'b', 'a') > 1;
  const [longKey, shortKey] = isTopLonger ? ['b', 'a'] : ['a', 'b'];
  const baseRange = { typical: 0.55, min: 0.08, max: 0.96 };
  const shortBase = easeValue(getRatio(figure, shortKey, longKey), baseRange);
  return {
    bottom: isTopLonger ? shortBase : 1,
    top: isTopLonger ? 1 : shortBase,
    height: easeValue(getRatio(figure, 'h', longKey), { typical: 0.48, min: MIN_RATIO, max: 3 }),
  };
}

function markTrapezoid(vertices: Quadrilateral): Marks {
  const [bottomLeft, bottomRight, topRight, topLeft] = vertices;
  return {
    ...markQuadrilateral(vertices),
    b: markLength(topLeft, topRight),
    c: markLength(bottomLeft, topLeft),
    d: markLength(bottomRight, topRight),
    h: markVerticalHeight(vertices),
    m: markLength(getCentroid([bottomLeft, topLeft]), getCentroid([bottomRight, topRight])),
  };
}
