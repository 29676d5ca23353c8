import type { Quantity } from '../model';
import type { State } from '../state';

const HALF_POINT_COUNT = 70;

/** How much denser the grid is at its center than at its ends, as the argument of cosh. */
const CONCENTRATION = 3.5;

/** The natural logarithm of how far the grid extends beyond the known sizes. */
const LOG_MARGIN = 20;

/** Ascending values at which to sample a positive `quantity`, on a logarithmic scale. */
export function createSearchGrid(quantity: Quantity, { model, knowns }: State): number[] {
  if (quantity.maxDegrees !== undefined) {
    const max = quantity.maxDegrees * (model.angleUnit === 'deg' ? 1 : Math.PI / 180);
    return listOffsets(LOG_MARGIN).map((offset) => max / (1 + Math.exp(-offset)));
  }
  const logLengths = [...knowns]
    .map(([symbol, { value }]) => Math.log(value.double) / model.quantities[symbol].dimension)
    .filter(Number.isFinite);
  const min = logLengths.length > 0 ? Math.min(...logLengths) : 0;
  const max = logLengths.length > 0 ? Math.max(...logLengths) : 0;
  const center = (quantity.dimension * (min + max)) / 2;
  return listOffsets(LOG_MARGIN + 3 * (max - min))
    .map((offset) => Math.exp(center + offset))
    .filter(Number.isFinite);
}

function listOffsets(radius: number): number[] {
  return Array.from({ length: 2 * HALF_POINT_COUNT }, (_, index) => {
    const position = (index + 0.4) / HALF_POINT_COUNT - 1;
    return (radius * Math.sinh(CONCENTRATION * position)) / Math.sinh(CONCENTRATION);
  });
}
