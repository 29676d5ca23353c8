import type { Expr, Value } from '@/services/math';
import { readFields, type Entry } from '@/services/solver/core/readFields';
import type { Answer, Field, MathSettings, Mode, SolveRequest } from '@/services/solver/core';
import {
  createBall,
  evaluateBall,
  subtractBalls,
  widenBall,
  type Ball,
  type BallBindings,
} from './ball';
import { getFormula } from './claims';

/** The relative error that an answer may have at most. */
export const ANSWER_TOLERANCE = 1e-9;

/** The engine takes inexact values that agree within their error bounds as equal. */
const INPUT_TOLERANCE = 1e-13;

const PI_VALUES = { exact: Math.PI, '3.14': 3.14, '22/7': 22 / 7 };
const LINE_KEYS = ['k', 'l'];

/** A, B and C of a line from the components t0, t1, … of its input, by their count. */
const LINE_FORMULAS: Readonly<Record<number, readonly string[]>> = {
  2: ['t0', '-1', 't1'],
  3: ['t0', 't1', 't2'],
  4: ['t3 - t1', 't0 - t2', 't2 t1 - t0 t3'],
};

export interface BoundInputs {
  readonly bindings: BallBindings;
  /** The typed equations, in the order of their fields. */
  readonly equations: readonly Expr[];
}

/**
 * A number is bound by its key. A point or a vector P gives P_x, P_y and P_z, a circle also gives
 * P_r, and a line k gives k_a, k_b and k_c.
 */
export function bindInputs(
  mode: Mode,
  { inputs }: SolveRequest,
  { angleUnit, pi }: MathSettings
): BoundInputs {
  const { entries } = readFields(mode.fields, inputs);
  // In radians an arc is rα, so the π setting affects it only if α is a multiple of π.
  const halfTurn = widenBall(
    PI_VALUES[pi],
    angleUnit === 'rad' ? Math.abs(PI_VALUES[pi] - Math.PI) : 0
  );
  // A factor near 1, for a claim that mixes the π setting with a true sine.
  const piError = widenBall(1, Math.abs(PI_VALUES[pi] / Math.PI - 1));
  const bindings: BallBindings = { pi: createBall(PI_VALUES[pi]), halfTurn, piError };
  for (const field of mode.fields) {
    const entry = entries.get(field.key);
    const usesTruePi = field.kind === 'angle' || field.key === 'eccentricity';
    if (entry) Object.assign(bindings, bindEntry(field, entry, usesTruePi ? {} : bindings));
  }
  const equations = [...entries.values()].flatMap((entry) =>
    entry.kind === 'equation' ? [entry.expr] : []
  );
  return { bindings, equations };
}

/** As `bindInputs`. Angles are in degrees, and a circle gives found_x, found_y and found_r2. */
export function bindAnswers(answers: readonly Answer[]): BallBindings {
  return Object.assign({}, ...answers.map(bindAnswer));
}

/** An answer also has to keep its own error bound, from which its printed digits follow. */
export function convertAnswerToBall({ double, residual, error }: Value): Ball {
  const radius = Math.min(error + Math.abs(residual), ANSWER_TOLERANCE * Math.abs(double));
  return widenBall(double, radius);
}

export function bindComponents(
  key: string,
  suffixes: string,
  balls: readonly Ball[]
): BallBindings {
  return Object.fromEntries(
    [...suffixes].map((suffix, index) => [`${key}_${suffix}`, balls[index] ?? createBall(0)])
  );
}

/** The left side of `equation` minus its right side. */
export function evaluateResidual(equation: Expr, bindings: BallBindings): Ball {
  if (equation.kind !== 'relation') return evaluateBall(equation, bindings);
  const [left, right] = equation.operands.map((side) => evaluateBall(side, bindings));
  return subtractBalls(left, right);
}

/** A, B and C of a linear `equation` in x and y, from its values at three points. */
export function interpolateLine(equation: Expr): Ball[] {
  const evaluateAt = (x: number, y: number): Ball =>
    evaluateResidual(equation, { x: createBall(x), y: createBall(y) });
  const constant = evaluateAt(0, 0);
  return [
    subtractBalls(evaluateAt(1, 0), constant),
    subtractBalls(evaluateAt(0, 1), constant),
    constant,
  ];
}

function bindEntry({ key }: Field, entry: Entry, constants: BallBindings): BallBindings {
  const evaluateInput = ({ expr }: { expr: Expr }): Ball => {
    const ball = evaluateBall(expr, constants);
    return ball.radius === 0 && Math.abs(ball.center) < 1e4
      ? ball
      : widenBall(ball.center, ball.radius, INPUT_TOLERANCE);
  };
  switch (entry.kind) {
    case 'number':
      return { [getClaimSymbol(key)]: evaluateInput(entry.number) };
    case 'numbers':
      return bindTuple(key, entry.numbers.map(evaluateInput));
    case 'equation':
      return LINE_KEYS.includes(key) ? bindComponents(key, 'abc', interpolateLine(entry.expr)) : {};
    case 'choice':
      return { [key]: createBall(Number(entry.id)) };
  }
}

function bindTuple(key: string, components: readonly Ball[]): BallBindings {
  if (!LINE_KEYS.includes(key))
    return { ...bindComponents(key, 'xyz', components), [`${key}_r`]: components[2] };
  const bindings = Object.fromEntries(
    components.map((component, index) => [`t${index}`, component])
  );
  const coefficients = LINE_FORMULAS[components.length].map((source) =>
    evaluateBall(getFormula(source), bindings)
  );
  return bindComponents(key, 'abc', coefficients);
}

function bindAnswer({ key, data }: Answer): BallBindings {
  switch (data.kind) {
    case 'number':
      return { [getClaimSymbol(key)]: convertAnswerToBall(data.value) };
    case 'angle': {
      const { center, radius } = convertAnswerToBall(data.value);
      const degreesPerUnit = data.unit === 'rad' ? 180 / Math.PI : 1;
      return { [key]: widenBall(center * degreesPerUnit, radius * degreesPerUnit) };
    }
    case 'tuple':
      return bindComponents(key, 'xyz', data.values.map(convertAnswerToBall));
    case 'line':
    case 'generalCircle':
      return bindComponents(key, 'abc', data.coefficients.map(convertAnswerToBall));
    case 'circle':
      return {
        ...bindComponents('found', 'xy', data.center.map(convertAnswerToBall)),
        found_r2: convertAnswerToBall(data.radiusSquared),
      };
    default:
      return {};
  }
}

/** In a formula, sin is the function and sinValue is the quantity. */
function getClaimSymbol(key: string): string {
  return /^(sin|cos|tan|cot)$/.test(key) ? `${key}Value` : key;
}
