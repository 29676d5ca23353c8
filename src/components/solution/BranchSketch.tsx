import type { ReactNode } from 'react';
import { FigureSketch } from '@/components/sketch/FigureSketch';
import type { SolverId } from '@/services/solver/catalog/sections';
import type { Solution } from '@/services/solver/core';

interface BranchSketchProps {
  solverId: SolverId;
  solution: Solution;
  branchIndex: number;
  hidesFound?: boolean;
}

/** The figure of a branch, if it has one. A Solution with a graph shows that instead. */
export function BranchSketch({
  solution,
  branchIndex,
  ...sketchProps
}: BranchSketchProps): ReactNode {
  const figure = solution.branches[branchIndex]?.figure;
  if (!figure || solution.graph) return null;
  return <FigureSketch {...sketchProps} figure={figure} />;
}
