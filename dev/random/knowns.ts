import fc from 'fast-check';
import type { Inputs, InputValue, Mode, Solver } from '@/services/solver/core';
import { solve } from '@/services/solver/solve';

/** Random independent quantities of the example's figure, enough to determine that figure. */
export function generateKnowns(solver: Solver, mode: Mode): fc.Arbitrary<Inputs> {
  const quantities = computeExampleQuantities(solver, mode);
  const keys = mode.fields.map(({ key }) => key).filter((key) => key in quantities);
  return fc.shuffledSubarray(keys, { minLength: keys.length }).map((shuffledKeys) => {
    const knowns: Record<string, InputValue> = {};
    for (const key of shuffledKeys) {
      const analysis = solver.analyzeKnowns?.(Object.keys(knowns));
      if (analysis?.isComplete) break;
      if (!analysis?.derivedKeys.includes(key)) knowns[key] = quantities[key];
    }
    return knowns;
  });
}

function computeExampleQuantities(solver: Solver, mode: Mode): Inputs {
  const [{ answers }] = solve(solver.id, mode.id, null, mode.example).branches;
  const entries = answers.flatMap(({ key, data }) =>
    data.kind === 'number' || data.kind === 'angle' ? [[key, data.value.double]] : []
  );
  return { ...Object.fromEntries(entries), ...mode.example };
}
