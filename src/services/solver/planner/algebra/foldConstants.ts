import {
  createNegation,
  createNumber,
  createSum,
  evaluateExpr,
  getAbsoluteValue,
  getSign,
  isZero,
  mapChildren,
  type AngleUnit,
  type Expr,
} from '@/services/math';
import { containsSymbol, listNodes } from './searchExpr';
import { tidyExpr } from './tidyExpr';

/** Works out every part of `expr` that does not contain `unknown`: 36/2 − (a + 3) becomes 15 − a. */
export function foldConstants(expr: Expr, unknown: string, angleUnit: AngleUnit): Expr {
  const foldNode = (node: Expr): Expr => {
    if (!containsSymbol(node, unknown)) return evaluateConstant(node, angleUnit);
    const folded = mapChildren(node, foldNode);
    if (folded.kind === 'product' || folded.kind === 'quotient') {
      return mapChildren(folded, removeDegreeSign);
    }
    if (folded.kind !== 'sum') return folded;
    const terms = folded.terms.flatMap(listSignedTerms);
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
