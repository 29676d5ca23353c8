import type fc from 'fast-check';

/** One generated input, and the check that throws if the app mishandles it. */
export interface Trial {
  readonly input: unknown;
  readonly verify: () => void | Promise<void>;
}

export function createTrials<Input>(
  inputs: fc.Arbitrary<Input>,
  verifyInput: (input: Input) => void | Promise<void>
): fc.Arbitrary<Trial> {
  return inputs.map((input) => ({ input, verify: () => verifyInput(input) }));
}
