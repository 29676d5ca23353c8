import { createList, type Expr } from '@/services/math';
import type { Coordinates, GraphObject, GraphRole, Interval, LineCoefficients } from '../../core';
import { createSlopeForm } from '../line/lineForms';
import type { Axes } from './axes';
import { createSetExpr } from './sets';

export function createPointObject(point: Coordinates, role: GraphRole, name?: Expr): GraphObject {
  const [x, y] = point;
  const caption = createList('point', point);
  return { type: 'point', params: [x.double, y.double], role, name, caption };
}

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
    caption: createSetExpr([interval]),
  };
}
