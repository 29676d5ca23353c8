import fc from 'fast-check';

export interface Sampler {
  drawValue<Value>(arbitrary: fc.Arbitrary<Value>): Value;
  drawValues<Value>(arbitrary: fc.Arbitrary<Value>, count: number): Value[];
  /** `count` distinct elements of `items`, in random order. */
  drawSubset<Item>(items: readonly Item[], count: number): Item[];
}

/** The same `seed` and the same sequence of calls give the same values. */
export function createSampler(seed: number): Sampler {
  let drawCount = 0;

  function drawValues<Value>(arbitrary: fc.Arbitrary<Value>, count: number): Value[] {
    drawCount += 1;
    return fc.sample(arbitrary, { seed: seed + drawCount, numRuns: count, unbiased: true });
  }

  function drawValue<Value>(arbitrary: fc.Arbitrary<Value>): Value {
    return drawValues(arbitrary, 1)[0];
  }

  function drawSubset<Item>(items: readonly Item[], count: number): Item[] {
    return drawValue(fc.shuffledSubarray([...items], { minLength: count, maxLength: count }));
  }

  return { drawValue, drawValues, drawSubset };
}
