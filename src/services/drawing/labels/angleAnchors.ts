import { clampPoint, createBox, type Size } from '../box';
import {
  createCenteredAnchor,
  generateAnchorsAround,
  getHalfExtent,
  type LabelAnchor,
} from './labelAnchors';
import type { ScreenAngle } from '../markers';
import {
  getDistance,
  getPerpendicular,
  getPolarPoint,
  movePoint,
  RADIANS_PER_DEGREE,
  type Point,
} from '../plane';

/** Between the label of an angle and its arms. */
const ARM_GAP = 4;

/** Farther than this from its arc, a label no longer reads as that of the angle. */
const MAX_ARC_DISTANCE = 30;

/** In dp along the bisector, from the nearest position that clears both arms. */
const BISECTOR_SHIFTS = [0, 5, 10, 15, 20];

/** Anchors near the arc, for a label of `size`. The last are for an angle that a line bisects. */
export function* generateAnchorsInsideAngle(
  angle: ScreenAngle,
  size: Size
): Generator<LabelAnchor> {
  const sweep = angle.sweep / 2;
  const bisector = getPolarPoint(angle.start + sweep);
  yield { point: movePoint(angle.vertex, bisector, angle.radius), direction: bisector };
  yield* generateInscribedAnchors(angle, size, MAX_ARC_DISTANCE);
  for (const start of [angle.start, angle.start + sweep]) {
    yield* generateInscribedAnchors({ ...angle, start, sweep }, size, MAX_ARC_DISTANCE / 2);
  }
}

/** Anchors behind the vertex, and beside the ends of the arc. */
export function* generateAnchorsOutsideAngle(angle: ScreenAngle): Generator<LabelAnchor> {
  const { vertex, start, sweep, radius } = angle;
  const end = start + sweep;
  const turn = Math.sign(sweep) * 90;
  yield { point: vertex, direction: getPolarPoint(start + sweep / 2 + 180) };
  yield { point: getPolarPoint(start, radius, vertex), direction: getPolarPoint(start - turn) };
  yield { point: getPolarPoint(end, radius, vertex), direction: getPolarPoint(end + turn) };
  yield* generateAnchorsAround(vertex, [0]);
}

/** Positions that clear both arms, at increasing distances from the vertex. */
function* generateInscribedAnchors(
  { vertex, start, sweep, radius }: ScreenAngle,
  size: Size,
  maxArcDistance: number
): Generator<LabelAnchor> {
  const sine = Math.sin(Math.abs(sweep) * RADIANS_PER_DEGREE);
  if (Math.abs(sweep) > 120 || sine === 0) return;
  const [firstArm, secondArm] = [getPolarPoint(start), getPolarPoint(start + sweep)];
  const getOffset = (otherArm: Point): number =>
    (getHalfExtent(size, getPerpendicular(otherArm)) + ARM_GAP) / sine;
  const nearestCenter = movePoint(
    movePoint(vertex, firstArm, getOffset(secondArm)),
    secondArm,
    getOffset(firstArm)
  );
  const bisector = getPolarPoint(start + sweep / 2);
  for (const shift of BISECTOR_SHIFTS) {
    const center = movePoint(nearestCenter, bisector, shift);
    const arcDistance = getDistance(vertex, clampPoint(vertex, createBox(size, center))) - radius;
    if (arcDistance > maxArcDistance) return;
    if (arcDistance >= 0) yield createCenteredAnchor(center);
  }
}
