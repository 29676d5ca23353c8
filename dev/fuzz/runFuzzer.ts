import type fc from 'fast-check';
import { createSampler } from '../random/sampler';
import { Fault } from './fault';
import { ANSWER_CHECK_TRIALS } from './targets/answerCheck';
import { READER_TRIALS } from './targets/reader';
import { ROUND_TRIP_TRIALS } from './targets/roundTrips';
import { SOLVER_TRIALS } from './targets/solvers';
import { STORED_DATA_TRIALS } from './targets/storedData';
import { UNIT_TRIALS } from './targets/units';
import type { Trial } from './trial';

interface Target {
  readonly name: string;
  readonly trials: fc.Arbitrary<Trial>;
  /** Its part of the inputs of a run. The shares add up to 1. */
  readonly share: number;
}

/** The faults of one kind, with the shortest input that caused one. */
interface FaultGroup {
  readonly count: number;
  readonly input: string;
  readonly description: string;
}

interface TargetReport {
  readonly faults: readonly FaultGroup[];
  readonly slowest: { readonly cpuMilliseconds: number; readonly input: unknown };
}

export const TARGETS: readonly Target[] = [
  { name: 'reader', trials: READER_TRIALS, share: 0.7 },
  { name: 'solvers', trials: SOLVER_TRIALS, share: 0.2 },
  { name: 'round-trips', trials: ROUND_TRIP_TRIALS, share: 0.02 },
  { name: 'units', trials: UNIT_TRIALS, share: 0.05 },
  { name: 'answer-check', trials: ANSWER_CHECK_TRIALS, share: 0.01 },
  { name: 'stored-data', trials: STORED_DATA_TRIALS, share: 0.02 },
];

/** Bounds the memory that generated inputs take. */
const BATCH_SIZE = 500;

/** Runs `count` trials. The same `seed` gives the same inputs. */
export async function fuzzTarget(
  { trials }: Target,
  count: number,
  seed: number
): Promise<TargetReport> {
  const sampler = createSampler(seed);
  const faults = new Map<string, FaultGroup>();
  let slowest: TargetReport['slowest'] = { cpuMilliseconds: 0, input: null };
  for (let doneCount = 0; doneCount < count; doneCount += BATCH_SIZE) {
    for (const { input, verify } of sampler.drawValues(
      trials,
      Math.min(BATCH_SIZE, count - doneCount)
    )) {
      const startUsage = process.cpuUsage();
      try {
        await verify();
      } catch (error) {
        recordFault(faults, error as Error, JSON.stringify(input));
      }
      const cpuMilliseconds = process.cpuUsage(startUsage).user / 1000;
      if (cpuMilliseconds > slowest.cpuMilliseconds) slowest = { cpuMilliseconds, input };
    }
  }
  return { faults: [...faults.values()], slowest };
}

function recordFault(faults: Map<string, FaultGroup>, error: Error, input: string): void {
  const kind = error instanceof Fault ? error.kind : error.message;
  const description = error instanceof Fault ? error.message : String(error.stack);
  const previous = faults.get(kind);
  const example =
    previous && previous.input.length <= input.length ? previous : { input, description };
  faults.set(kind, { ...example, count: (previous?.count ?? 0) + 1 });
}
