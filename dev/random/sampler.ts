import fc from 'fast-check';

export interface Sampler {
  drawValue<Value>(arbitrary: fc.Arbitrary<Value>): Value;
  drawValues<Value>(arbitrary: fc.Arbitrary<Value>, count: number): Value[];
  /** `count` distinct elements of `items`, in random order. */
  drawSubset<Item>(items: readonly Item[], count: number): Item[];
}

/** Spreads consecutive seeds apart, so that their runs share no draws. */
const SEED_MULTIPLIER = 0x9e3779b1;

/** The same `seed` and the same sequence of calls give the same values. */
export function createSampler(seed: number): Sampler {
  let drawSeed = Math.imul(seed, SEED_MULTIPLIER);

  function drawValues<Value>(arbitrary: fc.Arbitrary<Value>, count: number): Value[] {
    drawSeed += 1;
    return fc.sample(arbitrary, { seed: drawSeed, numRuns: count, unbiased: true });
  }

  function drawValue<Value>(arbitrary: fc.Arbitrary<Value>): Value {
    return drawValues(arbitrary, 1)[0];
  }

  function drawSubset<Item>(items: readonly Item[], count: number): Item[] {
    return drawValue(fc.shuffledSubarray([...items], { minLength: count, maxLength: count }));
  }

  return { drawValue, drawValues, drawSubset };
}
