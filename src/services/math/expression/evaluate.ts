import {
  addValues,
  computeLogarithm,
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
import { PI, validateNoUnderflow, type Value } from '../number/value';
import type { Expr, FunctionName } from './types';

/** The value of each symbol name. `pi` is true π unless it is bound here. */
export type Bindings = Readonly<Record<string, Value | undefined>>;

type BinaryOperation = (left: Value, right: Value) => Value;

interface Context {
  readonly bindings: Bindings;
  readonly angleUnit: AngleUnit;
  readonly raise: BinaryOperation;
}

/**
 * Trigonometric functions take and return angles in `angleUnit`.
 * Throws MathError if the result is not a finite real number.
 */
export function evaluateExpr(
  expr: Expr,
  bindings: Bindings = {},
  angleUnit: AngleUnit = 'deg'
): Value {
  return evaluateNode(expr, { bindings, angleUnit, raise: raiseValue });
}

/** As `evaluateExpr`, except that a power such as 10^−500 throws MathError instead of giving 0. */
export function evaluateTypedExpr(expr: Expr): Value {
  return evaluateNode(expr, { bindings: {}, angleUnit: 'deg', raise: raiseWithoutUnderflow });
}

function evaluateNode(node: Expr, context: Context): Value {
  switch (node.kind) {
    case 'number':
      return node.value;
    case 'symbol':
      return getBinding(context.bindings, node.name);
    case 'group':
      return evaluateNode(node.operand, context);
    case 'sum':
      return combineOperands(node.terms, addValues, context);
    case 'negation':
      return negateValue(evaluateNode(node.operand, context));
    case 'product':
      return combineOperands(node.factors, multiplyValues, context);
    case 'quotient':
      return divideValues(
        evaluateNode(node.numerator, context),
        evaluateNode(node.denominator, context)
      );
    case 'mixedNumber':
      return addValues(evaluateNode(node.whole, context), evaluateNode(node.fraction, context));
    case 'power':
      return context.raise(evaluateNode(node.base, context), evaluateNode(node.exponent, context));
    case 'root':
      return computeRoot(
        evaluateNode(node.radicand, context),
        node.degree && evaluateNode(node.degree, context).double
      );
    case 'absolute':
      return getAbsoluteValue(evaluateNode(node.operand, context));
    case 'call':
      return applyFunction(node.name, evaluateNode(node.operand, context), context.angleUnit);
    default:
      throw new Error(`Expression has no numeric value: kind=${node.kind}`);
  }
}

function combineOperands(
  operands: readonly Expr[],
  combine: BinaryOperation,
  context: Context
): Value {
  let result = evaluateNode(operands[0], context);
  for (let index = 1; index < operands.length; index += 1) {
    result = combine(result, evaluateNode(operands[index], context));
  }
  return result;
}

function raiseWithoutUnderflow(base: Value, exponent: Value): Value {
  const power = raiseValue(base, exponent);
  if (power.exact === null) validateNoUnderflow(power.double);
  return power;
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
      return computeLogarithm(argument);
  }
}
