import { fuzzTarget, TARGETS } from '../../dev/fuzz/runFuzzer';

const INPUT_COUNT = 2000;
const SEED = 1;

test.each(TARGETS)('$name: random and hostile inputs cause no fault', async (target) => {
  const { faults } = await fuzzTarget(target, Math.round(INPUT_COUNT * target.share), SEED);
  expect(faults).toEqual([]);
});
