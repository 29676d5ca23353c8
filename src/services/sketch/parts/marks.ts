import {
  addPoints,
  getDistance,
  getDotProduct,
  getPolarAngle,
  getPolarPoint,
  getUnitVector,
  movePoint,
  normalizeAngle,
  sampleCircle,
  subtractPoints,
  type Point,
} from '@/services/drawing/plane';
import type { AngleMark, LengthMark } from '../scene';

export function markLength(from: Point, to: Point): LengthMark {
  return { kind: 'length', line: [from, to], length: getDistance(from, to) };
}

/** The angle at `vertex`, counterclockwise from `from` to `to`. */
export function markAngle(vertex: Point, from: Point, to: Point): AngleMark {
  const degrees = normalizeAngle(getPolarAngle(vertex, to) - getPolarAngle(vertex, from));
  return { kind: 'angle', corner: [vertex, from, to], degrees };
}

/** The perpendicular from `apex` onto a base, which is extended if the foot lies outside it. */
export function markHeight(apex: Point, baseStart: Point, baseEnd: Point): LengthMark {
  const direction = getUnitVector(baseStart, baseEnd);
  const baseLength = getDistance(baseStart, baseEnd);
  const footOffset = getDotProduct(subtractPoints(apex, baseStart), direction);
  const foot = movePoint(baseStart, direction, footOffset);
  const [nearEnd, farEnd] =
    footOffset <= baseLength / 2 ? [baseStart, baseEnd] : [baseEnd, baseStart];
  const isFootOutside = footOffset < 0 || footOffset > baseLength;
  return {
    ...markLength(foot, apex),
    rightAngles: [[foot, farEnd, apex]],
    guides: isFootOutside ? [[nearEnd, foot]] : [],
  };
}

export function markRadius(center: Point, radius: number, angle: number): LengthMark {
  return {
    ...markLength(center, getPolarPoint(angle, radius, center)),
    dots: [center],
    allowsLabelAtEnd: true,
  };
}

/** The radius of an inscribed or a circumscribed circle, together with that circle. */
export function markGuideCircle(center: Point, radius: number, angle: number): LengthMark {
  return { ...markRadius(center, radius, angle), guides: [sampleCircle(center, radius)] };
}

/** Moves a straight `mark` off the figure by `offset`, with extension lines back to its ends. */
export function convertToDimensionLine(mark: LengthMark, offset: Point): LengthMark {
  return {
    ...mark,
    line: mark.line.map((point) => addPoints(point, offset)),
    guides: mark.line.map((point) => [point, addPoints(point, offset)]),
    isDimensionLine: true,
  };
}
