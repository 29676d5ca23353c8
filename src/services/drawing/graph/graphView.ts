import type { Domain, GraphSpec } from '@/services/solver/core';
import { createBox, type Box, type Size } from '../box';
import { fitViewport, type Viewport } from '../viewport';

/** Which part of a graph is drawn, and where. Boxes are in screen coordinates. */
export interface GraphView {
  readonly viewport: Viewport;
  /** The visible area, which holds every label. */
  readonly frame: Box;
  /** The area that is drawn. It may exceed `frame`, so that a pan reveals no blank edge. */
  readonly canvas: Box;
}

/** An axis joins the view if it is nearer to the objects than this fraction of their extent. */
const NEAR_AXIS_RATIO = 0.8;

/** The room for tick labels beyond an axis, as a fraction of the objects' extent. */
const AXIS_MARGIN_RATIO = 0.14;

/** The view that a graph opens with: all of its objects, and each axis that is near them. */
export function frameGraph({ axes, xDomain, yDomain }: GraphSpec, size: Size): GraphView {
  const [xSpan, ySpan] = [xDomain, yDomain].map(([min, max]) => max - min);
  const scaling = axes === 'equal' ? 'equal' : 'free';
  const largerSpan = Math.max(xSpan, ySpan);
  const [minX, maxX] = includeNearAxis(xDomain, scaling === 'equal' ? largerSpan : xSpan);
  const [minY, maxY] =
    axes === 'numberLine'
      ? [-1, 1.3]
      : includeNearAxis(yDomain, scaling === 'equal' ? largerSpan : ySpan);
  const frame = createBox(size);
  const viewport = fitViewport({ minX, minY, maxX, maxY }, frame, scaling);
  return { viewport, frame, canvas: frame };
}

function includeNearAxis([min, max]: Domain, span: number): Domain {
  if (Math.max(min, -max) > NEAR_AXIS_RATIO * span) return [min, max];
  const margin = AXIS_MARGIN_RATIO * span;
  return [Math.min(min, -margin), Math.max(max, margin)];
}
