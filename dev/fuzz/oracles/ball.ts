import type { Expr, FunctionName } from '@/services/math';

/**
 * Ball arithmetic: the true value lies within `radius` of `center`. The oracles compute with it,
 * and never with the engine's numbers. NaN in either field means that nothing is known.
 */
export interface Ball {
  readonly center: number;
  readonly radius: number;
}

export type BallBindings = Record<string, Ball | undefined>;

const UNKNOWN: Ball = { center: NaN, radius: NaN };
const ROUNDING_ERROR = 4 * Number.EPSILON;
const UNDERFLOW_ERROR = 1e-307;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** An integer is taken as exact, which lets an oracle decide a tie. */
export function createBall(center: number, relativeError: number = ROUNDING_ERROR): Ball {
  return Number.isSafeInteger(center) ? { center, radius: 0 } : widenBall(center, 0, relativeError);
}

export function widenBall(center: number, radius: number, relativeError = ROUNDING_ERROR): Ball {
  return { center, radius: radius + Math.abs(center) * relativeError + UNDERFLOW_ERROR };
}

/** Null if `ball` contains values of different signs. */
export function findSign({ center, radius }: Ball): number | null {
  return Math.abs(center) > radius || radius === 0 ? Math.sign(center) || 0 : null;
}

export function subtractBalls(left: Ball, right: Ball): Ball {
  return addBalls(left, { center: -right.center, radius: right.radius });
}

/** Angles are in degrees. An unbound symbol makes the result unknown. */
export function evaluateBall(expr: Expr, bindings: BallBindings = {}): Ball {
  const evaluateChild = (child: Expr): Ball => evaluateBall(child, bindings);
  switch (expr.kind) {
    case 'number':
      return readLiteral(expr.literal ?? String(expr.value.double));
    case 'symbol':
      return bindings[expr.name] ?? (expr.name === 'pi' ? createBall(Math.PI) : UNKNOWN);
    case 'group':
      return evaluateChild(expr.operand);
    case 'sum':
      return expr.terms.map(evaluateChild).reduce(addBalls);
    case 'mixedNumber':
      return addBalls(evaluateChild(expr.whole), evaluateChild(expr.fraction));
    case 'negation':
      return subtractBalls(createBall(0), evaluateChild(expr.operand));
    case 'product':
      return expr.factors.map(evaluateChild).reduce(multiplyBalls);
    case 'quotient':
      return divideBalls(evaluateChild(expr.numerator), evaluateChild(expr.denominator));
    case 'power':
      return raiseBall(evaluateChild(expr.base), evaluateChild(expr.exponent));
    case 'root': {
      const degree = expr.degree ? evaluateChild(expr.degree) : createBall(2);
      return raiseBall(evaluateChild(expr.radicand), divideBalls(createBall(1), degree));
    }
    case 'absolute': {
      const { center, radius } = evaluateChild(expr.operand);
      return { center: Math.abs(center), radius };
    }
    case 'call':
      return applyFunctionToBall(expr.name, evaluateChild(expr.operand));
    default:
      return UNKNOWN;
  }
}

/** 1.00000000000000000001 rounds to an integer without being one. */
function readLiteral(literal: string): Ball {
  return literal.includes('.') ? widenBall(Number(literal), 0) : createBall(Number(literal));
}

function roundResult(center: number, radius: number, ...operands: Ball[]): Ball {
  return operands.every((operand) => operand.radius === 0)
    ? createBall(center)
    : widenBall(center, radius);
}

function addBalls(left: Ball, right: Ball): Ball {
  return roundResult(left.center + right.center, left.radius + right.radius, left, right);
}

function multiplyBalls(left: Ball, right: Ball): Ball {
  const radius =
    (Math.abs(left.center) + left.radius) * right.radius + Math.abs(right.center) * left.radius;
  return roundResult(left.center * right.center, radius, left, right);
}

function divideBalls(dividend: Ball, divisor: Ball): Ball {
  if (!findSign(divisor)) return UNKNOWN;
  const center = dividend.center / divisor.center;
  const radius =
    (dividend.radius + Math.abs(center) * divisor.radius) /
    (Math.abs(divisor.center) - divisor.radius);
  return roundResult(center, radius, dividend, divisor);
}

function raiseBall(base: Ball, exponent: Ball): Ball {
  const center = base.center ** exponent.center;
  const deviations = listBounds(base).flatMap((baseEnd) =>
    listBounds(exponent).map((exponentEnd) => Math.abs(baseEnd ** exponentEnd - center))
  );
  const radius = Math.max(...deviations);
  return exponent.center < 0
    ? widenBall(center, radius)
    : roundResult(center, radius, base, exponent);
}

function listBounds({ center, radius }: Ball): number[] {
  return [center - radius, center + radius];
}

function applyFunctionToBall(name: FunctionName, degrees: Ball): Ball {
  if (name !== 'sin' && name !== 'cos') return UNKNOWN;
  const { center, radius } = multiplyBalls(degrees, createBall(RADIANS_PER_DEGREE));
  return widenBall(Math[name](center), radius);
}
