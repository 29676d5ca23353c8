import { frameGraph, getGraphHeight } from '@/services/drawing/graph/graphView';
import { layoutGraph } from '@/services/drawing/graph/layoutGraph';
import type { PrintOptions } from '@/services/math/printing/notation';
import { getSketchHeight, layoutSketch } from '@/services/sketch/layoutSketch';
import { planSketch } from '@/services/sketch/planSketch';
import { hasSketch } from '@/services/sketch/sketchCatalog';
import type { SolverId } from '@/services/solver/catalog/sections';
import type { Solution } from '@/services/solver/core';
import { assertProperty } from '../fault';

const CARD_WIDTH = 328;

/** Throws Fault if the graph or a sketch of `solution` has a coordinate that is not finite. */
export function verifyDrawings(
  solverId: SolverId,
  { graph, branches }: Solution,
  printOptions: PrintOptions
): void {
  const settings = { printOptions, fontScale: 1 };
  if (graph) {
    const size = { width: CARD_WIDTH, height: getGraphHeight(graph, CARD_WIDTH) };
    assertProperty(
      areNumbersFinite(layoutGraph(graph, frameGraph(graph, size), settings)),
      'Graph is not finite'
    );
  }
  for (const { figure } of hasSketch(solverId) ? branches : []) {
    const plan = planSketch({ solverId, figure });
    const size = { width: CARD_WIDTH, height: getSketchHeight(plan, CARD_WIDTH) };
    assertProperty(
      areNumbersFinite(layoutSketch(plan, size, settings)),
      `Sketch of ${solverId} is not finite`
    );
  }
}

function areNumbersFinite(node: unknown): boolean {
  if (typeof node === 'number') return Number.isFinite(node);
  return typeof node !== 'object' || node === null || Object.values(node).every(areNumbersFinite);
}
