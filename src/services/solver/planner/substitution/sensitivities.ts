import {
  convertFromDegrees,
  createInexactValue,
  createValue,
  PI,
  type Value,
} from '@/services/math';
import { findDirectMove } from '../direct/directMove';
import { memoizeByObject } from '../memoize';
import { isAngle, type Model, type Relation } from '../model/model';
import { compileExpr } from '../numeric/compileExpr';
import { addKnown, createGivenKnown, type State } from '../state/state';

const RELATIVE_STEP = 1e-5;

const getSamplePoint = memoizeByObject(solveSample);

/**
 * By symbol, its signed share in the change of left − right when each symbol of `relation` grows by
 * the same factor at the model's sample. They tell a new condition from a consequence of others.
 */
export const getSensitivities = memoizeByObject(
  (relation: Relation, model: Model): Record<string, number> => {
    const point = getSamplePoint(model);
    const [left, right] = relation.expr.operands.map((side) => compileExpr(side, model.angleUnit));
    const computeResidual = (symbol: string, factor: number): number => {
      const values = { ...point, [symbol]: { double: point[symbol].double * factor } };
      return left(values) - right(values);
    };
    const changes = relation.symbols.map(
      (symbol) =>
        computeResidual(symbol, 1 + RELATIVE_STEP) - computeResidual(symbol, 1 - RELATIVE_STEP)
    );
    const total = changes.reduce((sum, change) => sum + Math.abs(change), 0);
    return Object.fromEntries(
      relation.symbols.map((symbol, index) => [symbol, changes[index] / total])
    );
  }
);

/** Each value is scaled by its own irrational factor, which removes coincidences such as 3-4-5. */
function solveSample(model: Model): Record<string, Value> {
  const { sample = {} } = model;
  let state: State = { model, pi: PI, knowns: new Map() };
  Object.values(model.quantities)
    .filter(({ key }) => key in sample)
    .forEach((quantity, index) => {
      const size = Number(sample[quantity.key]);
      const scaled = createInexactValue(size * (1 + Math.sqrt(index + 2) / 20));
      const measure = isAngle(quantity) ? convertFromDegrees(scaled, model.angleUnit) : scaled;
      const value = quantity.domain === 'count' ? createValue(size) : measure;
      state = addKnown(state, quantity.symbol, createGivenKnown(value));
    });
  for (let move = findDirectMove(state); move; move = findDirectMove(state)) {
    state = addKnown(state, move.symbol, createGivenKnown(move.outcomes[0].value));
  }
  const entries = [...state.knowns].map(([symbol, { value }]) => [symbol, value]);
  return { pi: PI, ...Object.fromEntries(entries) };
}
