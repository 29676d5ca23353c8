import { createNumber, type Expr, type Value } from '@/services/math';
import type { GraphAxes, GraphObject, GraphRole, Interval, LineCoefficients } from '../../core';
import { createSlopeForm, getSlope } from '../line/lineForms';
import type { Axes } from './axes';

const MAX_STEEPNESS = 8;

export function createLineObject(
  line: LineCoefficients,
  role: GraphRole,
  name?: Expr,
  axes?: Axes
): GraphObject {
  const [a, b, c] = line;
  const caption = createSlopeForm(line, axes);
  return { type: 'line', params: [a.double, b.double, c.double], role, name, caption };
}

export function createIntervalObject(interval: Interval): GraphObject {
  const { low, high, isLowClosed, isHighClosed } = interval;
  return {
    type: 'interval',
    params: [low && low.double, high && high.double, Number(isLowClosed), Number(isHighClosed)],
    role: 'found',
  };
}

/** A point of the horizontal axis that is labeled with its value. */
export function createAxisPointObject(value: Value): GraphObject {
  return { type: 'point', params: [value.double, 0], role: 'found', caption: createNumber(value) };
}

/** Keeps the first of several `points` at one position, so that their labels do not pile up. */
export function removeCoincidentPoints(points: readonly GraphObject[]): GraphObject[] {
  const positions = points.map((point) => point.params.join());
  return points.filter((_, index) => positions.indexOf(positions[index]) === index);
}

/** Equal scales, unless a line would then be hard to tell from an axis. */
export function selectLineAxes(lines: readonly LineCoefficients[]): GraphAxes {
  const steepnesses = lines.map((line) => Math.abs(getSlope(line)?.double || 1));
  const isExtreme = steepnesses.some(
    (steepness) => Math.max(steepness, 1 / steepness) > MAX_STEEPNESS
  );
  return isExtreme ? 'free' : 'equal';
}
