import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod/v3';
import { fuzzTarget, TARGETS } from './fuzz/runFuzzer';

const { values } = parseArgs({
  options: {
    count: { type: 'string', default: '10000' },
    seed: { type: 'string', default: String(randomInt(2 ** 31)) },
    target: { type: 'string' },
  },
});
const totalCount = z.coerce.number().int().positive().parse(values.count);
const seed = z.coerce.number().int().parse(values.seed);

async function runTargets(): Promise<void> {
  const targets = TARGETS.filter(({ name }) => name === (values.target ?? name));
  if (targets.length === 0) {
    throw new Error(
      `Unknown target: target=${values.target}, expected=${TARGETS.map(({ name }) => name).join('|')}`
    );
  }
  console.log(`seed ${seed}`);
  for (const target of targets) {
    const count = values.target ? totalCount : Math.round(totalCount * target.share);
    const { faults, slowest } = await fuzzTarget(target, count, seed);
    const faultCount = faults.reduce((total, fault) => total + fault.count, 0);
    console.log(`${target.name}: ${count} inputs, ${faultCount} faults`);
    console.log(
      `  slowest, ${Math.round(slowest.cpuMilliseconds)} ms with its checks: ${JSON.stringify(slowest.input)}`
    );
    for (const fault of faults)
      console.log(`  ${fault.count} × ${fault.description}\n    ${fault.input}`);
    if (faultCount > 0) process.exitCode = 1;
  }
}

void runTargets();
