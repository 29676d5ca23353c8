import { createList, type Expr } from '@/services/math';
import type { DecimalMark } from '@/services/math/reader/numberSpelling';
import type { ReadIssue } from '@/services/math/reader/readError';
import { getReadIssue, readEquation } from '@/services/math/reader/readText';
import type { SolveRequest } from '@/services/solver/core';

/** The operators that occur in no name or keyword, unlike the hyphen and brackets. */
const EQUATION_PATTERN = /[=<>≤≥≠+*/^²√]/;

const SYSTEM_SEPARATOR_PATTERN = /;|,\s/;

/** True if `query` is all or the start of an equation, rather than words to search for. */
export function isEquationQuery(query: string): boolean {
  return EQUATION_PATTERN.test(query);
}

/** The equation, or the system, of a `request` whose inputs are all readable equations. */
export function readRequestEquations({ inputs }: SolveRequest): Expr {
  const equations = Object.values(inputs).map((text) => readEquation(String(text)));
  return equations.length === 1 ? equations[0] : createList('system', equations);
}

/** Why `query` cannot be read as one equation. Null if it can, or if it is a system. */
export function findReadIssue(query: string, decimalMark: DecimalMark): ReadIssue | null {
  if (SYSTEM_SEPARATOR_PATTERN.test(query)) return null;
  try {
    readEquation(query, { decimalMark });
    return null;
  } catch (error) {
    return getReadIssue(error);
  }
}
