import {
  createChain,
  createList,
  createRelation,
  createSymbol,
  evaluateExpr,
  formula,
  isZero,
  subtractValues,
  traceArithmetic,
  type Expr,
  type Message,
} from '@/services/math';
import type { Coordinates } from '../answers';
import { getNumbersInput, type Problem } from '../problem';
import { createStep, type Derivation } from '../steps';
import { createQuantity, substituteValues, type Quantity } from './quantity';

export const AXIS_NAMES = ['x', 'y', 'z'] as const;

/** How a point or a vector and its components are written. */
export interface TupleNotation {
  readonly symbol: Expr;
  readonly style: 'point' | 'vector';
  readonly componentNames: readonly string[];
  /** What the symbol stands for, such as 3u. The step that derives the tuple shows it. */
  readonly definition?: Expr;
}

/** A named point or vector in two or three dimensions. */
export interface Tuple extends TupleNotation {
  readonly values: Coordinates;
  readonly components: readonly Quantity[];
  readonly x: Quantity;
  readonly y: Quantity;
}

/** The point A has the coordinates x_A, y_A and z_A. */
export function namePoint(name: string): TupleNotation {
  const componentNames = AXIS_NAMES.map((axis) => `${axis}_${name}`);
  return { symbol: createSymbol(name), style: 'point', componentNames };
}

/** The vector u has the components u_x, u_y and u_z. */
export function nameVector(name: string, definition?: Expr): TupleNotation {
  const componentNames = AXIS_NAMES.map((axis) => `${name}_${axis}`);
  return {
    symbol: formula`vec ${createSymbol(name)}`,
    style: 'vector',
    componentNames,
    definition,
  };
}

/** A vector without a letter of its own, such as u + v, has the components x, y and z. */
export function nameVectorExpression(symbol: Expr): TupleNotation {
  return { symbol, style: 'vector', componentNames: AXIS_NAMES };
}

export function createTuple(notation: TupleNotation, values: Coordinates): Tuple {
  const components = values.map((value, index) =>
    createQuantity(notation.componentNames[index], value)
  );
  return { ...notation, values, components, x: components[0], y: components[1] };
}

/** The field's `key` is also the name of the point. */
export function readPoint(problem: Problem, key: string): Tuple {
  return createTuple(namePoint(key), getNumbersInput(problem, key));
}

/** The field's `key` is also the name of the vector. */
export function readVector(problem: Problem, key: string): Tuple {
  return createTuple(nameVector(key), getNumbersInput(problem, key));
}

/** One step that works out all components side by side, from a formula for each. */
export function deriveTuple(
  explanation: Message,
  notation: TupleNotation,
  componentFormulas: readonly Expr[]
): Derivation<Tuple> {
  const { symbol, style, definition } = notation;
  const withValues = componentFormulas.map(substituteValues);
  const values = withValues.map((component) => evaluateExpr(component));
  const partlyWorked = withValues.map(
    (component, index) => traceArithmetic(component)[0] ?? values[index]
  );
  const links = [withValues, partlyWorked, values].map((items) => createList(style, items));
  const inSymbols = createList(style, componentFormulas);
  const step = createStep(
    explanation,
    definition
      ? formula`${symbol} = ${definition} = ${inSymbols}`
      : formula`${symbol} = ${inSymbols}`,
    createChain([symbol, ...links])
  );
  return { result: createTuple(notation, values), steps: [step] };
}

/** Applies `combine` to the components of `first` and `second` on each axis. */
export function zipComponents(
  first: Tuple,
  second: Tuple,
  combine: (firstComponent: Quantity, secondComponent: Quantity) => Expr
): Expr[] {
  return first.components.map((component, index) => combine(component, second.components[index]));
}

/** The equation `A = (1, 2)`. */
export function stateTuple({ symbol, style, values }: Tuple): Expr {
  return createRelation(symbol, '=', createList(style, values));
}

export function isZeroVector(vector: Tuple): boolean {
  return vector.values.every(isZero);
}

export function getDisplacement(start: Tuple, end: Tuple): Coordinates {
  return end.values.map((value, index) => subtractValues(value, start.values[index]));
}

export function arePointsEqual(first: Tuple, second: Tuple): boolean {
  return getDisplacement(first, second).every(isZero);
}
