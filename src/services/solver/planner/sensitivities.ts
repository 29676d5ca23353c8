import { convertFromDegrees, createInexactValue, createValue, PI } from '@/services/math';
import { findDirectMove } from './directMove';
import { isAngle, type Model, type Relation } from './model';
import { compileExpr, type Doubles } from './numeric/doubleOperations';
import { addKnown, createGiven, type State } from './state';

const RELATIVE_STEP = 1e-5;

const samplePoints = new WeakMap<Model, Doubles>();
const sensitivities = new WeakMap<Relation, Doubles>();

/**
 * By symbol, the change of left − right in `relation` for a relative change of that symbol, at the
 * model's sample. They tell a new condition from a consequence of other relations.
 */
export function getSensitivities(model: Model, relation: Relation): Doubles {
  const cached = sensitivities.get(relation);
  if (cached) return cached;
  const point = samplePoints.get(model) ?? solveSample(model);
  samplePoints.set(model, point);
  const [left, right] = relation.expr.operands.map((side) => compileExpr(side, model.angleUnit));
  const computeResidual = (symbol: string, factor: number): number => {
    const doubles = { ...point, [symbol]: point[symbol] * factor };
    return left(doubles) - right(doubles);
  };
  const differences = Object.fromEntries(
    relation.symbols.map((symbol) => [
      symbol,
      computeResidual(symbol, 1 + RELATIVE_STEP) - computeResidual(symbol, 1 - RELATIVE_STEP),
    ])
  );
  sensitivities.set(relation, differences);
  return differences;
}

/** Each value is scaled by its own irrational factor, which removes coincidences such as 3-4-5. */
function solveSample(model: Model): Doubles {
  const { sample = {} } = model;
  let state: State = { model, pi: PI, knowns: new Map() };
  Object.values(model.quantities)
    .filter(({ key }) => key in sample)
    .forEach((quantity, index) => {
      const size = Number(sample[quantity.key]);
      const scaled = createInexactValue(size * (1 + Math.sqrt(index + 2) / 20));
      const measure = isAngle(quantity) ? convertFromDegrees(scaled, model.angleUnit) : scaled;
      const value = quantity.domain === 'count' ? createValue(size) : measure;
      state = addKnown(state, quantity.symbol, createGiven(value));
    });
  for (let move = findDirectMove(state); move; move = findDirectMove(state)) {
    state = addKnown(state, move.symbol, createGiven(move.outcomes[0].value));
  }
  const entries = [...state.knowns].map(([symbol, { value }]) => [symbol, value.double]);
  return { pi: Math.PI, ...Object.fromEntries(entries) };
}
