import fc from 'fast-check';
import { createSampler } from '../../dev/random/sampler';

function drawIntegers(seed) {
  const sampler = createSampler(seed);
  return Array.from({ length: 20 }, () => sampler.drawValue(fc.integer()));
}

test('a seed repeats its draws', () => {
  expect(drawIntegers(7)).toEqual(drawIntegers(7));
});

test('consecutive seeds share no draws', () => {
  expect(new Set([...drawIntegers(7), ...drawIntegers(8)]).size).toBe(40);
});
