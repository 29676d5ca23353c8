import { createMessage, type Message, type Value } from '@/services/math';
import { createStep, type Step } from '../../core';
import { memoizeByObject } from '../memoize';
import type { Leaf } from '../search/searchSolutions';
import { createAssignment } from '../state/display';
import type { Known, State } from '../state/state';

/** Steps are compared by identity, so a definition that several moves need is shown once. */
const getDefinitionStep = memoizeByObject((definition: Message) => createStep(definition));

/**
 * By known value of `solutions`, its steps. The last kept outcome of a move also gets a step for
 * each outcome that was dropped.
 */
export function groupStepsByKnown(
  solutions: readonly State[],
  leaves: readonly Leaf[]
): Map<Known, readonly Step[]> {
  const stepsByKnown = new Map<Known, readonly Step[]>();
  for (const solution of solutions) {
    for (const [symbol, known] of solution.knowns) {
      if (stepsByKnown.has(known)) continue;
      const values = known.move?.outcomes.map(({ value }) => value) ?? [];
      const kept = values.filter((value) =>
        solutions.some(({ knowns }) => knowns.get(symbol)?.value === value)
      );
      const isLastKept = kept[kept.length - 1] === known.value;
      const dropSteps = values
        .filter((value) => isLastKept && !kept.includes(value))
        .map((value) => createStep(explainDrop(solution, symbol, value, leaves)));
      stepsByKnown.set(known, [
        ...listDefinitionSteps(solution, known),
        ...known.getSteps(),
        ...dropSteps,
      ]);
    }
  }
  return stepsByKnown;
}

/** The steps of all branches in one list, and for each branch the index there of each of its steps. */
export function mergeBranchSteps(stepLists: readonly (readonly Step[])[]): {
  steps: Step[];
  indexMaps: Map<Step, number>[];
} {
  const [first] = stepLists;
  const forkIndex = first.findIndex((step, index) =>
    stepLists.some((list) => list[index] !== step)
  );
  const steps = forkIndex < 0 ? [...first] : first.slice(0, forkIndex);
  const sharedCount = steps.length;
  const indexMaps = stepLists.map((list, branchIndex) => {
    const offset = steps.length - sharedCount;
    steps.push(...list.slice(sharedCount).map((step) => ({ ...step, branchIndex })));
    return new Map(list.map((step, index) => [step, index < sharedCount ? index : index + offset]));
  });
  return { steps, indexMaps };
}

function listDefinitionSteps({ model }: State, { move }: Known): Step[] {
  return (move?.relations ?? [])
    .flatMap(({ symbols }) => symbols)
    .flatMap((symbol) => model.quantities[symbol].definition ?? [])
    .map((definition) => getDefinitionStep(definition));
}

function explainDrop(state: State, symbol: string, value: Value, leaves: readonly Leaf[]): Message {
  const result = createAssignment(state, symbol, value);
  const violations = leaves
    .filter((leaf) => leaf.state.knowns.get(symbol)?.value === value)
    .map(({ violation }) => violation);
  if (violations.includes(null)) return createMessage('planner.step.dropSwapped', { result });
  const rule = violations[0]?.rule;
  return rule && violations.every((violation) => violation?.rule === rule)
    ? createMessage('planner.step.dropByRule', { result, reason: rule.message })
    : createMessage('planner.step.drop', { result });
}
