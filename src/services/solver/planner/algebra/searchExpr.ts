import { getChildren, type Expr } from '@/services/math';

/** Every node of `expr`, each after its descendants. */
export function listNodes(expr: Expr): Expr[] {
  const nodes: Expr[] = [];
  const visitNode = (node: Expr): void => {
    getChildren(node).forEach(visitNode);
    nodes.push(node);
  };
  visitNode(expr);
  return nodes;
}

export function countOccurrences(expr: Expr, symbol: string): number {
  return listNodes(expr).filter((node) => node.kind === 'symbol' && node.name === symbol).length;
}

export function containsSymbol(expr: Expr, symbol: string): boolean {
  if (expr.kind === 'symbol') return expr.name === symbol;
  if (expr.kind === 'number') return false;
  return getChildren(expr).some((child) => containsSymbol(child, symbol));
}
