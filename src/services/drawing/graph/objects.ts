import { createRelation, type Expr } from '@/services/math';
import type { GraphObject, GraphRole, GraphSpec } from '@/services/solver/core';

const ROLES: readonly GraphRole[] = ['given', 'found', 'construction'];

/** A walk-through shows only what was given. */
export function getVisibleObjects(graph: GraphSpec, hidesFound: boolean): readonly GraphObject[] {
  return hidesFound ? graph.objects.filter((object) => object.role === 'given') : graph.objects;
}

/** Leaves out a role that has no visible object. */
export function groupObjectsByRole(
  graph: GraphSpec,
  hidesFound: boolean
): { role: GraphRole; objects: GraphObject[] }[] {
  const visibleObjects = getVisibleObjects(graph, hidesFound);
  return ROLES.map((role) => ({
    role,
    objects: visibleObjects.filter((object) => object.role === role),
  })).filter(({ objects }) => objects.length > 0);
}

export function isCurve({ type }: GraphObject): boolean {
  return type === 'line' || type === 'parabola' || type === 'circle';
}

/** The name and the caption as a textbook joins them: A(1, 2), k: y = 2x, or φ = 45°. */
export function getFullLabel(object: GraphObject): Expr | undefined {
  const { type, name, caption } = object;
  if (name === undefined || caption === undefined) return name ?? caption;
  if (isCurve(object)) return createRelation(name, ':', caption);
  const isNamedPoint = type === 'point' && name.kind === 'symbol' && caption.kind === 'list';
  return isNamedPoint
    ? { kind: 'product', factors: [name, caption] }
    : createRelation(name, '=', caption);
}
