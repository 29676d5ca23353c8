import type { ModelQuantity } from '../model/model';
import type { State } from '../state/state';

const HALF_POINT_COUNT = 70;

/** How much denser the grid is at its center than at its ends, as the argument of cosh. */
const CONCENTRATION = 3.5;

/** The natural logarithm of how far the grid extends beyond the known sizes. */
const LOG_MARGIN = 20;

/** From −1 to 1, and densest at 0. */
const GRID_POSITIONS = Array.from({ length: 2 * HALF_POINT_COUNT }, (_, index) => {
  const position = (index + 0.4) / HALF_POINT_COUNT - 1;
  return Math.sinh(CONCENTRATION * position) / Math.sinh(CONCENTRATION);
});

/** Ascending values at which to sample a positive `quantity`, on a logarithmic scale. */
export function createSearchGrid(quantity: ModelQuantity, { model, knowns }: State): number[] {
  if (quantity.maxDegrees !== undefined) {
    const max = quantity.maxDegrees * (model.angleUnit === 'deg' ? 1 : Math.PI / 180);
    return GRID_POSITIONS.map((position) => max / (1 + Math.exp(-LOG_MARGIN * position)));
  }
  const logLengths = [...knowns]
    .map(([symbol, { value }]) => Math.log(value.double) / model.quantities[symbol].dimension)
    .filter(Number.isFinite);
  const min = logLengths.length > 0 ? Math.min(...logLengths) : 0;
  const max = logLengths.length > 0 ? Math.max(...logLengths) : 0;
  const center = (quantity.dimension * (min + max)) / 2;
  const radius = LOG_MARGIN + 3 * (max - min);
  // Below 1, a function of 180°/n oscillates, and none of its many roots is a count.
  const lowerBound = quantity.domain === 'count' ? 1 : 0;
  return GRID_POSITIONS.map((position) => Math.exp(center + radius * position)).filter(
    (point) => point >= lowerBound && point < Infinity
  );
}
