import {
  createNegation,
  createNumber,
  createSum,
  createSymbol,
  createWeightedTerm,
  evaluateExpr,
  getAbsoluteValue,
  getChildren,
  getSign,
  isZero,
  mapChildren,
  ONE,
  type AngleUnit,
  type Expr,
} from '@/services/math';
import { containsSymbol, listNodes } from './searchExpr';
import { tidyExpr } from './tidyExpr';

/** Works out every part of `expr` that does not contain `unknown`: 36/2 − (a + 3) becomes 15 − a. */
export function foldConstants(expr: Expr, unknown: string, angleUnit: AngleUnit): Expr {
  const foldNode = (node: Expr): Expr => {
    if (node.kind === 'number' && node.value.double >= 0) return { ...node, isSubstituted: false };
    if (!containsSymbol(node, unknown)) return evaluateConstant(node, angleUnit);
    const folded = mapChildren(node, foldNode);
    if (!containsSymbol(folded, unknown)) return evaluateConstant(folded, angleUnit);
    if (folded.kind === 'product' || folded.kind === 'quotient') {
      return mapChildren(folded, removeDegreeSign);
    }
    if (folded.kind !== 'sum') return folded;
    const terms = mergeLinearTerms(folded.terms.flatMap(listSignedTerms), unknown);
    const variableTerms = terms.filter((term) => containsSymbol(term, unknown));
    const constant = createSum(terms.filter((term) => !variableTerms.includes(term)));
    if (isZero(evaluateExpr(constant))) return createSum(variableTerms);
    const constantTerm = evaluateConstant(constant, angleUnit);
    return createSum(
      terms[0] === variableTerms[0]
        ? [...variableTerms, constantTerm]
        : [constantTerm, ...variableTerms]
    );
  };
  return tidyExpr(foldNode(expr));
}

/** A factor in degrees merges with the other coefficients. */
function removeDegreeSign(expr: Expr): Expr {
  return expr.kind === 'number' ? createNumber(expr.value) : expr;
}

function listSignedTerms(expr: Expr): Expr[] {
  if (expr.kind === 'sum') return expr.terms.flatMap(listSignedTerms);
  return expr.kind === 'negation' ? listSignedTerms(expr.operand).map(createNegation) : [expr];
}

function mergeLinearTerms(terms: readonly Expr[], unknown: string): readonly Expr[] {
  const linearTerms = terms.filter(isLinearTerm);
  if (linearTerms.length < 2) return terms;
  const coefficient = evaluateExpr(createSum(linearTerms), { [unknown]: ONE });
  const otherTerms = terms.filter((term) => !linearTerms.includes(term));
  if (isZero(coefficient)) return otherTerms;
  return [createWeightedTerm([coefficient, createSymbol(unknown)]), ...otherTerms];
}

/** True for a number times the unknown. */
function isLinearTerm(expr: Expr): boolean {
  if (expr.kind === 'quotient')
    return expr.denominator.kind === 'number' && isLinearTerm(expr.numerator);
  if (expr.kind !== 'product' && expr.kind !== 'negation') return expr.kind === 'symbol';
  const operands = getChildren(expr).filter(({ kind }) => kind !== 'number');
  return operands.length === 1 && isLinearTerm(operands[0]);
}

function evaluateConstant(expr: Expr, angleUnit: AngleUnit): Expr {
  const value = evaluateExpr(expr, {}, angleUnit);
  const magnitude = { ...createNumber(getAbsoluteValue(value)), hasDegreeSign: isInDegrees(expr) };
  return getSign(value) < 0 ? createNegation(magnitude) : magnitude;
}

function isInDegrees(expr: Expr): boolean {
  const hasDegrees = (node: Expr): boolean =>
    listNodes(node).some((leaf) => leaf.kind === 'number' && leaf.hasDegreeSign === true);
  const removesDegrees = (node: Expr): boolean =>
    node.kind === 'call' || (node.kind === 'quotient' && hasDegrees(node.denominator));
  return hasDegrees(expr) && !listNodes(expr).some(removesDegrees);
}
