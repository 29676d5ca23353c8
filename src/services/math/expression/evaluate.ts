import {
  addValues,
  computeRoot,
  divideValues,
  getAbsoluteValue,
  multiplyValues,
  negateValue,
  raiseValue,
} from '../number/arithmetic';
import {
  computeArccosine,
  computeArcsine,
  computeArctangent,
  computeCosine,
  computeCotangent,
  computeSine,
  computeTangent,
  convertFromDegrees,
  convertToDegrees,
  type AngleUnit,
} from '../number/trigonometry';
import { createInexactValue, PI, type Value } from '../number/value';
import type { Expr, FunctionName } from './types';

/** The value of each symbol name. `pi` is true π unless it is bound here. */
export type Bindings = Readonly<Record<string, Value | undefined>>;

/**
 * Trigonometric functions take and return angles in `angleUnit`.
 * Throws MathError if the result is not a finite real number.
 */
export function evaluateExpr(
  expr: Expr,
  bindings: Bindings = {},
  angleUnit: AngleUnit = 'deg'
): Value {
  const evaluateNode = (node: Expr): Value => {
    switch (node.kind) {
      case 'number':
        return node.value;
      case 'symbol':
        return getBinding(bindings, node.name);
      case 'group':
        return evaluateNode(node.operand);
      case 'sum':
        return node.terms.map(evaluateNode).reduce(addValues);
      case 'negation':
        return negateValue(evaluateNode(node.operand));
      case 'product':
        return node.factors.map(evaluateNode).reduce(multiplyValues);
      case 'quotient':
        return divideValues(evaluateNode(node.numerator), evaluateNode(node.denominator));
      case 'mixedNumber':
        return addValues(evaluateNode(node.whole), evaluateNode(node.fraction));
      case 'power':
        return raiseValue(evaluateNode(node.base), evaluateNode(node.exponent));
      case 'root':
        return computeRoot(
          evaluateNode(node.radicand),
          node.degree && evaluateNode(node.degree).double
        );
      case 'absolute':
        return getAbsoluteValue(evaluateNode(node.operand));
      case 'call':
        return applyFunction(node.name, evaluateNode(node.operand), angleUnit);
      default:
        throw new Error(`Expression has no numeric value: kind=${node.kind}`);
    }
  };
  return evaluateNode(expr);
}

function getBinding(bindings: Bindings, name: string): Value {
  const value = bindings[name];
  if (value !== undefined) return value;
  if (name === 'pi') return PI;
  throw new Error(`Symbol is not bound: name=${name}`);
}

function applyFunction(name: FunctionName, argument: Value, angleUnit: AngleUnit): Value {
  switch (name) {
    case 'sin':
      return computeSine(convertToDegrees(argument, angleUnit));
    case 'cos':
      return computeCosine(convertToDegrees(argument, angleUnit));
    case 'tan':
      return computeTangent(convertToDegrees(argument, angleUnit));
    case 'cot':
      return computeCotangent(convertToDegrees(argument, angleUnit));
    case 'arcsin':
      return convertFromDegrees(computeArcsine(argument), angleUnit);
    case 'arccos':
      return convertFromDegrees(computeArccosine(argument), angleUnit);
    case 'arctan':
      return convertFromDegrees(computeArctangent(argument), angleUnit);
    case 'log':
      return createInexactValue(Math.log10(argument.double));
  }
}
