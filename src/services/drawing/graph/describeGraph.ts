import {
  createList,
  createMessage,
  createNegation,
  createNumber,
  createSymbol,
  createValue,
  type Expr,
  type Message,
  type NumberExpr,
} from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { speakMessage } from '@/services/math/printing/speech';
import type { GraphObject, GraphSpec } from '@/services/solver/core';
import { getFullLabel, groupObjectsByRole } from './objects';

const SPOKEN_DIGIT_COUNT = 6;

/** The graph in words, for a screen reader: its objects, grouped by role. */
export function describeGraph(
  graph: GraphSpec,
  hidesFound: boolean,
  options: PrintOptions
): string {
  const sentences = groupObjectsByRole(graph, hidesFound).flatMap(({ role, objects }) => [
    createMessage('graph.heading', { role: createMessage(`graph.role.${role}`) }),
    ...objects.map(describeObject),
  ]);
  const title = createMessage(graph.axes === 'numberLine' ? 'graph.numberLine' : 'graph.plane');
  return [title, ...sentences].map((message) => speakMessage(message, options)).join(' ');
}

/** An object without a caption is described by its position. */
function describeObject(object: GraphObject): Message {
  const { type, params, name, caption = createDefaultCaption(object) } = object;
  if (type === 'point' && caption?.kind === 'list') {
    // A plain list, because the sentence already says that it is a point.
    const position = createList('plain', caption.items);
    return name
      ? createMessage('graph.namedPoint', { name, position })
      : createMessage('graph.unlabeled.point', { position });
  }
  const label = getFullLabel({ ...object, caption });
  if (label !== undefined) return createMessage(`graph.object.${object.type}`, { label });
  switch (type) {
    case 'segment':
    case 'arrow':
      return createMessage(`graph.unlabeled.${type}`, {
        from: createPositionExpr(params[0], params[1]),
        to: createPositionExpr(params[2], params[3]),
      });
    case 'circle':
      return createMessage('graph.unlabeled.circle', {
        center: createPositionExpr(params[0], params[1]),
        radius: createRoundedNumber(params[2]),
      });
    case 'parabola':
      return createMessage(
        params[0] > 0 ? 'graph.unlabeled.upwardParabola' : 'graph.unlabeled.downwardParabola'
      );
    default:
      return createMessage('graph.unlabeled.line');
  }
}

function createDefaultCaption({ type, params }: GraphObject): Expr | undefined {
  switch (type) {
    case 'point':
      return createPositionExpr(...params);
    case 'angle':
      return { ...createRoundedNumber(params[3]), hasDegreeSign: true };
    case 'interval': {
      const [low, high, isLowClosed, isHighClosed] = params;
      const infinity = createSymbol('infinity');
      return {
        kind: 'interval',
        low: low === null ? createNegation(infinity) : createRoundedNumber(low),
        high: high === null ? infinity : createRoundedNumber(high),
        isLowClosed: isLowClosed === 1,
        isHighClosed: isHighClosed === 1,
      };
    }
    default:
      return undefined;
  }
}

function createPositionExpr(x: number, y: number): Expr {
  return createList('plain', [x, y].map(createRoundedNumber));
}

function createRoundedNumber(value: number): NumberExpr {
  return createNumber(createValue(Number(value.toPrecision(SPOKEN_DIGIT_COUNT))));
}
