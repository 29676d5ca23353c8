import { MathError, type Expr } from '@/services/math';
import { convertExprToTerms } from '@/services/math/polynomial';
import type { DecimalMark } from '@/services/math/reader/numberSpelling';
import { ReadError } from '@/services/math/reader/readError';
import { canonicalizeText, readEquation } from '@/services/math/reader/readText';
import type { SolveRequest } from '../core';
import { findFittingSolver, getRelationDegree } from './input/classification';
import { TEXT_KEY } from './input/fields';
import { isEquation } from './moves/rewriting';
import { findSystemAxes } from './system/systemAxes';

/** The request that solves `text` from the search field, or null if no solver fits it. */
export function detectEquationRequest(text: string, decimalMark: DecimalMark): SolveRequest | null {
  try {
    const parts = splitEquations(text).map((part) => canonicalizeText(part, decimalMark));
    if (parts.length === 1) return detectSingleRequest(parts[0]);
    return parts.length === 2 ? detectSystemRequest(parts[0], parts[1]) : null;
  } catch (error) {
    if (error instanceof ReadError || error instanceof MathError) return null;
    throw error;
  }
}

/** The equations of a system, or else `text` alone. */
export function splitEquations(text: string): string[] {
  const parts = text.split(/;|,\s|\n/).filter((part) => part.trim() !== '');
  return parts.length === 1 ? splitAtBareComma(parts[0]) : parts;
}

/** Splits between two equals signs, at the only comma or the only one that is no decimal mark. */
function splitAtBareComma(text: string): string[] {
  const sides = text.split('=');
  if (sides.length !== 3) return [text];
  const [left, middle, right] = sides;
  const halves = [middle.split(','), middle.replace(/(\D),|,(?=\D)/g, '$1;').split(';')].find(
    (pieces) => pieces.length === 2
  );
  return halves ? [`${left}=${halves[0]}`, `${halves[1]}=${right}`] : [text];
}

function detectSingleRequest(text: string): SolveRequest | null {
  const expr = readEquation(text);
  // Without a relation sign, the text is a search for a topic.
  const solverId = expr.kind === 'relation' ? findFittingSolver(expr) : null;
  return solverId && { solverId, mode: TEXT_KEY, method: null, inputs: { [TEXT_KEY]: text } };
}

function detectSystemRequest(first: string, second: string): SolveRequest | null {
  const equations = [readEquation(first), readEquation(second)];
  if (findSystemAxes(equations) === null || !equations.every(isLinearEquation)) return null;
  return { solverId: 'linear-system', mode: TEXT_KEY, method: null, inputs: { first, second } };
}

function isLinearEquation(expr: Expr): boolean {
  return (
    expr.kind === 'relation' &&
    isEquation(expr) &&
    getRelationDegree(expr.operands.map(convertExprToTerms)) === 1
  );
}
