import {
  createChain,
  createMessage,
  createNumber,
  createSymbol,
  type Expr,
  type MessageKey,
  type RelationExpr,
  type Value,
} from '@/services/math';
import type { Answer, Step } from '../../core';
import { createCheckStep } from './checkStep';
import { createMembership } from './sets';

/** x for an only root, otherwise x₁ and x₂. */
export function createRootSymbol(unknown: string, index: number, rootCount: number): Expr {
  return createSymbol(rootCount === 1 ? unknown : `${unknown}${index + 1}`);
}

function createRootLines(unknown: string, roots: readonly Value[]): Expr[] {
  return roots.map((root, index) =>
    createChain([createRootSymbol(unknown, index, roots.length), root])
  );
}

/** The label does not depend on the number of roots, which it would reveal in Check my answer. */
export function createRootsAnswer(
  labelKey: MessageKey,
  unknown: string,
  roots: readonly Value[]
): Answer {
  return {
    key: 'roots',
    label: createMessage(labelKey),
    data: { kind: 'roots', values: roots },
    lines: roots.length > 0 ? createRootLines(unknown, roots) : [createMembership(unknown, [])],
  };
}

export function checkRoots(
  equation: RelationExpr,
  unknown: string,
  roots: readonly Value[]
): Step[] {
  return roots.map((root) => {
    const params = { unknown: createSymbol(unknown), value: createNumber(root) };
    return createCheckStep(createMessage('equations.check', params), equation, { [unknown]: root });
  });
}
