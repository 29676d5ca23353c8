import {
  createMessage,
  createPower,
  createRelation,
  createSymbol,
  getSign,
  type Expr,
  type Message,
  type Value,
} from '@/services/math';
import { convertTermsToExpr } from '@/services/math/polynomial';
import {
  createNumberAnswer,
  createTupleAnswer,
  type Answer,
  type GraphObject,
  type GraphRole,
} from '../../core';
import type { Point } from '../shared/axes';
import { createAxisPointObject } from '../shared/graphObjects';
import { createRootSymbol } from '../shared/roots';
import { convertQuadraticToTerms, type Quadratic } from './quadratic';

export const VERTEX_SYMBOL: Expr = createSymbol('V');

export function createDiscriminantAnswer({ discriminant }: Quadratic): Answer {
  const label = createMessage('equations.label.discriminant');
  return createNumberAnswer(
    { key: 'discriminant', label, symbol: createSymbol('Delta') },
    discriminant
  );
}

export function createVertexAnswer(vertex: Point): Answer {
  return createTupleAnswer(
    { key: 'vertex', label: createMessage('equations.label.vertex') },
    vertex
  );
}

/** `output` is the letter of the vertical axis. */
export function createParabolaObject(
  quadratic: Quadratic,
  role: GraphRole,
  output: string = quadratic.unknown === 'y' ? 'f' : 'y'
): GraphObject {
  const { a, b, c } = quadratic;
  const rule = convertTermsToExpr(convertQuadraticToTerms(quadratic));
  const caption = createRelation(createSymbol(output), '=', rule);
  return { type: 'parabola', params: [a.double, b.double, c.double], role, caption };
}

/** A double root has no point of its own, because it is the vertex. */
export function createRootObjects(unknown: string, roots: readonly Value[]): GraphObject[] {
  if (roots.length < 2) return [];
  return roots.map((root, index) => ({
    ...createAxisPointObject(root),
    name: createRootSymbol(unknown, index, roots.length),
  }));
}

/** Says where the parabola lies above and below the axis. */
export function explainOpening({ a, unknown }: Quadratic, roots: readonly Value[]): Message {
  const direction = getSign(a) > 0 ? 'upward' : 'downward';
  const contact = (['misses', 'touches', 'crosses'] as const)[roots.length];
  return createMessage(`equations.opening.${direction}.${contact}`, {
    square: createPower(createSymbol(unknown), 2),
  });
}
