import {
  closePolyline,
  getPolarPoint,
  ORIGIN,
  RADIANS_PER_DEGREE,
  sampleArc,
  sampleCircle,
  type Point,
} from '@/services/drawing/plane';
import type { FigureQuantities } from '@/services/solver/core';
import { easeCentralAngle, easeValue, getRatio, getSize } from '../proportions';
import type { AngleMark, LengthMark, Scene, Sketch } from '../scene';
import { markAngle, markLength, markRadius } from '../parts/marks';
import { createPlaneFigure } from '../parts/planeFigure';

// The outer radius of every figure here is 1.

const INNER_RADIUS_RANGE = { typical: 0.62, min: 0.15, max: 0.92 };

export const CIRCLE_SKETCHES = {
  circle: { mainKeys: ['r', 'area'], buildScene: buildCircle },
  'circle-sector': { mainKeys: ['r', 'alpha', 'arc'], buildScene: buildCircleSector },
  ellipse: { mainKeys: ['a', 'b', 'c'], buildScene: buildEllipse },
  annulus: { mainKeys: ['R', 'r', 'w'], buildScene: buildAnnulus },
  'annulus-sector': { mainKeys: ['R', 'r', 'alpha', 'outerArc'], buildScene: buildAnnulusSector },
} satisfies Record<string, Sketch>;

function buildCircle(): Scene {
  return createPlaneFigure([sampleCircle(ORIGIN, 1)], [[0, -0.58]], {
    r: markRadius(ORIGIN, 1, 40),
    d: markLength([1, 0], [-1, 0]),
  });
}

function buildCircleSector(figure: FigureQuantities): Scene {
  const sweep = easeCentralAngle(getSize(figure, 'alpha'), 105);
  const start = getSectorStart(sweep);
  const arc = markArc(1, start, sweep);
  const labelPoints = [0.55, 0.75].map((radius) => getPolarPoint(start + sweep / 2, radius));
  return createPlaneFigure([closePolyline([ORIGIN, ...arc.line])], labelPoints, {
    r: markRadius(ORIGIN, 1, start),
    alpha: markCentralAngle(start, sweep),
    arc,
    chord: markLength(getPolarPoint(start), getPolarPoint(start + sweep)),
  });
}

/** The semi-axis a is horizontal, so the foci are on the vertical axis if b > a. */
function buildEllipse(figure: FigureQuantities): Scene {
  const b = easeValue(getRatio(figure, 'b', 'a'), { typical: 0.58, min: 1 / 6, max: 6 });
  const border = sampleCircle(ORIGIN, 1).map(([x, y]): Point => [x, y * b]);
  const focalDistance = Math.sqrt(Math.abs(1 - b * b));
  const focusAngle = b <= 1 ? 180 : 270;
  const foci = [focusAngle, focusAngle + 180].map((angle) => getPolarPoint(angle, focalDistance));
  return createPlaneFigure([border], [[0, -0.6 * b]], {
    a: markRadius(ORIGIN, 1, 0),
    b: { ...markRadius(ORIGIN, b, 90), rightAngles: [[ORIGIN, [1, 0], [0, b]]] },
    c: { ...markLength(foci[0], ORIGIN), dots: foci },
    eccentricity: { kind: 'region', dots: foci },
  });
}

function buildAnnulus(figure: FigureQuantities): Scene {
  const innerRadius = easeValue(getRatio(figure, 'r', 'R'), INNER_RADIUS_RANGE);
  const borders = [sampleCircle(ORIGIN, 1), sampleCircle(ORIGIN, innerRadius).reverse()];
  return createPlaneFigure(borders, [[0, -(1 + innerRadius) / 2]], {
    R: { ...markRadius(ORIGIN, 1, 0), labelPosition: 0.75 },
    r: markRadius(ORIGIN, innerRadius, 135),
    w: { ...markLength([-innerRadius, 0], [-1, 0]), allowsLabelAtEnd: true },
  });
}

function buildAnnulusSector(figure: FigureQuantities): Scene {
  const innerRadius = easeValue(getRatio(figure, 'r', 'R'), INNER_RADIUS_RANGE);
  const sweep = easeCentralAngle(getSize(figure, 'alpha'), 105);
  const start = getSectorStart(sweep);
  const end = start + sweep;
  const outerArc = markArc(1, start, sweep);
  const innerArc = markArc(innerRadius, end, -sweep);
  const border = closePolyline([...outerArc.line, ...innerArc.line]);
  const labelPoint = getPolarPoint(start + sweep / 2, (1 + innerRadius) / 2);
  return {
    ...createPlaneFigure([border], [labelPoint], {
      R: markRadius(ORIGIN, 1, start),
      r: markRadius(ORIGIN, innerRadius, end),
      w: markLength(getPolarPoint(end, innerRadius), getPolarPoint(end)),
      alpha: markCentralAngle(start, sweep),
      outerArc,
      innerArc,
    }),
    guides: [[getPolarPoint(start, innerRadius), ORIGIN, getPolarPoint(end, innerRadius)]],
  };
}

/** A narrow sector lies on its side to use the width of the card. A wider one opens upward. */
function getSectorStart(sweep: number): number {
  return sweep <= 90 ? 0 : 90 - sweep / 2;
}

function markArc(radius: number, start: number, sweep: number): LengthMark {
  return {
    kind: 'length',
    line: sampleArc(ORIGIN, radius, start, sweep),
    length: radius * Math.abs(sweep) * RADIANS_PER_DEGREE,
  };
}

function markCentralAngle(start: number, sweep: number): AngleMark {
  return markAngle(ORIGIN, getPolarPoint(start), getPolarPoint(start + sweep));
}
