import type { ReactNode } from 'react';
import { FigureSketch } from '@/components/sketch/FigureSketch';
import { useHasCompactHeight } from '@/hooks/useHasCompactHeight';
import type { SolverId } from '@/services/solver/catalog/sections';
import type { Solution } from '@/services/solver/core';

interface BranchSketchProps {
  solverId: SolverId;
  solution: Solution;
  branchIndex: number;
  hidesFound?: boolean;
}

/** In dp. It fits between the problem and the buttons on a phone in landscape. */
const COMPACT_HEIGHT = 160;

/** The figure of a branch, if it has one. A Solution with a graph shows that instead. */
export function BranchSketch({
  solution,
  branchIndex,
  ...sketchProps
}: BranchSketchProps): ReactNode {
  const height = useHasCompactHeight() ? COMPACT_HEIGHT : undefined;
  const figure = solution.branches[branchIndex]?.figure;
  if (!figure || solution.graph) return null;
  return <FigureSketch {...sketchProps} figure={figure} height={height} />;
}
