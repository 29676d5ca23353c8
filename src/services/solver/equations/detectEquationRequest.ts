import { MathError, type Expr } from '@/services/math';
import { convertExprToTerms } from '@/services/math/polynomial';
import { canonicalizeText } from '@/services/math/reader/canonicalText';
import type { DecimalMark } from '@/services/math/reader/numberSpelling';
import { ReadError } from '@/services/math/reader/readError';
import { readEquation } from '@/services/math/reader/readText';
import type { SolveRequest } from '../core';
import { findFittingSolver, getRelationDegree } from './input/classification';
import { TEXT_KEY } from './input/fields';
import { splitEquations } from './input/splitEquations';
import { isEquation } from './moves/relation';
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
