import { collectValues } from '@/services/answerCheck/restoreRoundedNumbers';
import { getStepLines, type Solution } from '@/services/solver/core';

/** A sum of two doubles that are further apart than this keeps few digits of the smaller one. */
const MAX_MAGNITUDE_RATIO = 1e12;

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
