import { collectValues } from '@/services/answerCheck/restoreRoundedNumbers';
import { getStepLines, type Solution } from '@/services/solver/core';

/** A sum of two doubles that are further apart than this keeps few digits of the smaller one. */
const MAX_MAGNITUDE_RATIO = 1e12;

/** Past this ratio of its sizes, a difference of two lengths of a figure keeps too few digits. */
const MAX_FIGURE_RATIO = 1e9;

const AREA_KEY_PATTERN = /^(area|base|lateral|surface)$/;
const UNSCALED_KEY_PATTERN = /^(alpha|beta|gamma|eccentricity|n|segmentArea)$/;

/**
 * True if the working is partly in doubles, and mixes numbers of very different sizes. Its answers
 * are then accurate relative to the largest number only, which the oracles cannot judge.
 */
export function exceedsDoublePrecision({ steps }: Solution): boolean {
  const values = steps.flatMap(getStepLines).flatMap(collectValues);
  const magnitudes = values
    .map(({ double }) => Math.abs(double))
    .filter((magnitude) => magnitude > 0);
  return (
    values.some(({ exact }) => exact === null) &&
    Math.max(...magnitudes) > MAX_MAGNITUDE_RATIO * Math.min(...magnitudes)
  );
}

/** As `exceedsDoublePrecision`, for a figure, whose accuracy depends on its shape and not its size. */
export function isExtremelyThinFigure({ branches }: Solution): boolean {
  const lengths = branches
    .flatMap(({ figure = {} }) => Object.entries(figure))
    .filter(([key]) => !UNSCALED_KEY_PATTERN.test(key))
    .flatMap(([key, quantity]) => (quantity?.size ? [convertToLength(key, quantity.size)] : []));
  return Math.max(...lengths) > MAX_FIGURE_RATIO * Math.min(...lengths);
}

function convertToLength(key: string, size: number): number {
  if (key === 'volume') return Math.cbrt(size);
  return AREA_KEY_PATTERN.test(key) ? Math.sqrt(size) : size;
}
