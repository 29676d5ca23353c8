import { createList, type Expr } from '@/services/math';
import type { GraphObject, Problem } from '../../core';
import { readPoint, stateTuple, type Tuple } from '../../core/coordinates';
import { plotGivenLine, plotGivenPoints } from '../plot';
import { readLine, type GivenLine } from './givenLine';

/** How the inputs of a problem are stated and drawn. */
interface Givens {
  readonly statement: Expr;
  readonly objects: readonly GraphObject[];
}

export function joinStatements(...statements: readonly Expr[]): Expr {
  return createList('plain', statements);
}

/** The inputs `k` and `P`. */
export function readLineAndPoint(problem: Problem): Givens & { line: GivenLine; point: Tuple } {
  const line = readLine(problem, 'k');
  const point = readPoint(problem, 'P');
  const statement = joinStatements(line.statement, stateTuple(point));
  return { line, point, statement, objects: [...plotGivenLine(line), ...plotGivenPoints(point)] };
}

/** The inputs `k` and `l`. */
export function readLinePair(problem: Problem): Givens & { k: GivenLine; l: GivenLine } {
  const k = readLine(problem, 'k');
  const l = readLine(problem, 'l');
  const statement = joinStatements(k.statement, l.statement);
  return { k, l, statement, objects: [k, l].flatMap(plotGivenLine) };
}
