import type { Domain, GraphSpec } from '@/services/solver/core';
import { createBox, expandBox, getBoxCenter, type Box, type Size } from '../box';
import { clampNumber } from '../plane';
import { fitViewport, type Viewport } from '../viewport';

/** Which part of a graph is drawn, and where. Boxes are in screen coordinates. */
export interface GraphView {
  readonly viewport: Viewport;
  /** The visible area, which holds the labels of the objects. */
  readonly frame: Box;
  /** The area that is drawn. It may exceed `frame`, so that a pan reveals no blank edge. */
  readonly canvas: Box;
}

/** An axis joins the view if it is nearer to the objects than this fraction of their extent. */
const NEAR_AXIS_RATIO = 0.8;

/** The room for tick labels beyond an axis, as a fraction of the objects' extent. */
const AXIS_MARGIN_RATIO = 0.14;

/** In model units. */
const MIN_WIDENED_SPAN = 0.4;
const WHOLE_TICKS_SPAN = 5.6;

/** The least dp from a label to the edge of the frame. */
const LABEL_MARGIN = 2;

const NUMBER_LINE_HEIGHT = 92;
const MIN_HEIGHT = 216;
const MAX_HEIGHT = 320;
const FREE_ASPECT_RATIO = 0.72;

/** The view that a graph opens with: all of its objects, and each axis that is near them. */
export function frameGraph(graph: GraphSpec, size: Size): GraphView {
  const frame = createBox(size);
  const bounds = getGraphBounds(graph);
  // Stretched over the whole height of an upright phone, a parabola would be too narrow.
  const freeSize = { width: size.width, height: Math.min(size.height, size.width) };
  const viewport =
    graph.axes === 'equal'
      ? fitViewport(bounds, frame, 'equal')
      : fitViewport(bounds, createBox(freeSize, getBoxCenter(frame)), 'free');
  return { viewport, frame, canvas: frame };
}

export function getLabelFrame({ frame }: GraphView): Box {
  return expandBox(frame, -LABEL_MARGIN);
}

/** The height in dp that suits `graph` in a card, where it is `width` dp wide. */
export function getGraphHeight(graph: GraphSpec, width: number): number {
  if (graph.axes === 'numberLine') return NUMBER_LINE_HEIGHT;
  const { minX, minY, maxX, maxY } = getGraphBounds(graph);
  const aspectRatio = graph.axes === 'equal' ? (maxY - minY) / (maxX - minX) : FREE_ASPECT_RATIO;
  return Math.round(clampNumber(width * Math.min(aspectRatio, 0.95), MIN_HEIGHT, MAX_HEIGHT));
}

function getGraphBounds(graph: GraphSpec): Box {
  const { axes } = graph;
  const [xDomain, yDomain] = widenToWholeTicks(graph);
  const [xSpan, ySpan] = [xDomain, yDomain].map(([min, max]) => max - min);
  const largerSpan = Math.max(xSpan, ySpan);
  const [minX, maxX] = includeNearAxis(xDomain, axes === 'equal' ? largerSpan : xSpan);
  if (axes === 'numberLine') return { minX, maxX, minY: -1, maxY: 1.3 };
  const [minY, maxY] = includeNearAxis(yDomain, axes === 'equal' ? largerSpan : ySpan);
  return { minX, minY, maxX, maxY };
}

/** A textbook draws a problem in numbers near 1 on a grid of whole numbers, not of tenths. */
function widenToWholeTicks({ axes, objects, xDomain, yDomain }: GraphSpec): Domain[] {
  const domains = [xDomain, yDomain];
  const span = Math.max(...domains.map(([min, max]) => max - min));
  const fillsView = axes === 'free' || objects.some(({ type }) => type === 'circle');
  if (fillsView || span < MIN_WIDENED_SPAN || span >= WHOLE_TICKS_SPAN) return domains;
  const margin = (WHOLE_TICKS_SPAN - span) / 2;
  return domains.map(([min, max]) => [min - margin, max + margin]);
}

function includeNearAxis([min, max]: Domain, span: number): Domain {
  if (Math.max(min, -max) > NEAR_AXIS_RATIO * span) return [min, max];
  const margin = AXIS_MARGIN_RATIO * span;
  return [Math.min(min, -margin), Math.max(max, margin)];
}
