import type { GraphSpec } from '@/services/solver/core';
import type { Box } from '../box';
import { createLabelPlacer } from '../labels/labelPlacer';
import { limitDecimals, MAX_LABEL_DECIMALS, type LabelSettings } from '../labels/labelText';
import type { Shape } from '../shapes';
import { drawAxes, drawGrid } from './axes';
import { placeAxisLetters } from './axisLetters';
import { getLabelFrame, type GraphView } from './graphView';
import { placeObjectLabels } from './objectLabels';
import { getVisibleObjects } from './objects';
import { drawObject } from './objectShapes';
import { listTickLabels, placeTickLabel } from './tickLabels';
import { getTicks } from './ticks';

interface GraphOptions extends LabelSettings {
  readonly hidesFound?: boolean;
  /** Areas of the frame that controls cover. */
  readonly reservedBoxes?: readonly Box[];
}

export function layoutGraph(graph: GraphSpec, view: GraphView, options: GraphOptions): Shape[] {
  const settings = limitDecimals(options, getUsefulDecimals(graph));
  const ticks = getTicks(view, graph.axes, settings);
  const drawings = getVisibleObjects(graph, options.hidesFound ?? false)
    .map((object) => drawObject(object, graph.axes, view))
    .filter((drawing) => drawing !== null);
  const shapes = [
    ...drawAxes(graph.axes, ticks, view),
    ...drawings.flatMap((drawing) => drawing.shapes),
  ];

  const placer = createLabelPlacer(shapes, getLabelFrame(view));
  const tickLabels = listTickLabels(graph, ticks, view);
  for (const box of options.reservedBoxes ?? []) placer.blockBox(box);
  for (const { box } of tickLabels) placer.planLabel(box);
  placeAxisLetters(placer, graph, view, settings);
  placeObjectLabels(placer, drawings, settings);
  for (const label of tickLabels) placeTickLabel(placer, label, view.canvas);
  // The placer does not know the grid, because labels may cover it.
  return drawGrid(graph.axes, ticks, view.canvas).concat(moveDotsToFront(placer.listShapes()));
}

/** Larger dots come last, so that the hollow end of an interval covers a point at that end. */
function moveDotsToFront(shapes: readonly Shape[]): Shape[] {
  const dots = shapes.filter((shape) => shape.kind === 'dot');
  dots.sort((left, right) => left.radius - right.radius);
  return [...shapes.filter((shape) => shape.kind !== 'dot'), ...dots];
}

/** More places for a smaller graph, so that its rounded coordinates stay distinct. */
function getUsefulDecimals({ xDomain, yDomain }: GraphSpec): number {
  const span = Math.min(xDomain[1] - xDomain[0], yDomain[1] - yDomain[0]);
  return MAX_LABEL_DECIMALS + Math.max(0, -Math.floor(Math.log10(span)));
}
