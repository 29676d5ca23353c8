import { getChildren, type AngleUnit, type Expr, type FunctionName } from '@/services/math';

/** A unary operation ignores `right`. A sum or a product is applied from left to right. */
type Operation = (left: number, right: number) => number;

/** By symbol. A Value will do. */
type Operands = Readonly<Record<string, { readonly double: number }>>;

/** The operation at the top of `expr`, on doubles. Outside its domain it gives NaN. */
function getOperation(expr: Expr, angleUnit: AngleUnit): Operation {
  switch (expr.kind) {
    case 'sum':
      return (left, right) => left + right;
    case 'product':
      return (left, right) => left * right;
    case 'quotient':
      return (left, right) => left / right;
    case 'power':
      return Math.pow;
    case 'negation':
      return (operand) => -operand;
    case 'absolute':
      return Math.abs;
    case 'root':
      if (!expr.degree) return Math.sqrt;
      return (radicand, degree) => Math.sign(radicand) * Math.abs(radicand) ** (1 / degree);
    case 'call':
      return getFunction(expr.name, angleUnit === 'deg' ? Math.PI / 180 : 1);
    default:
      throw new Error(`Expression is not an operation: kind=${expr.kind}`);
  }
}

/** `expr` as a function of its symbols, for the many evaluations of a numeric method. */
export function compileExpr(expr: Expr, angleUnit: AngleUnit): (values: Operands) => number {
  if (expr.kind === 'number') {
    const { double } = expr.value;
    return () => double;
  }
  if (expr.kind === 'symbol') return (values) => values[expr.name].double;
  const operation = getOperation(expr, angleUnit);
  const operands = getChildren(expr).map((child) => compileExpr(child, angleUnit));
  if (operands.length === 1) return (values) => operation(operands[0](values), 0);
  return operands.reduce((left, right) => (values) => operation(left(values), right(values)));
}

function getFunction(name: FunctionName, radiansPerUnit: number): Operation {
  switch (name) {
    case 'sin':
    case 'cos':
    case 'tan':
      return (angle) => Math[name](angle * radiansPerUnit);
    case 'cot':
      return (angle) => 1 / Math.tan(angle * radiansPerUnit);
    case 'arcsin':
      return (ratio) => Math.asin(ratio) / radiansPerUnit;
    case 'arccos':
      return (ratio) => Math.acos(ratio) / radiansPerUnit;
    case 'arctan':
      return (ratio) => Math.atan(ratio) / radiansPerUnit;
    case 'log':
      return Math.log10;
  }
}
