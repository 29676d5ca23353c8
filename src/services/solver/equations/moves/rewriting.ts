import { createMessage, type Message, type MessageKey, type RelationExpr } from '@/services/math';
import { createStep, type Derivation, type Step } from '../../core';
import { convertRelationToExpr, type Relation } from './relation';

/**
 * A relation with the steps that led to it. Each move takes one and returns it a step longer, or
 * unchanged if the move does not apply, so that no step changes nothing.
 */
export type Rewriting = Derivation<Relation>;

export function createRewriting(relation: Relation): Rewriting {
  return { result: relation, steps: [] };
}

/** Adds a step that shows `result`, after the line `intermediate` if there is one. */
export function appendMove(
  rewriting: Rewriting,
  explanation: Message,
  result: Relation,
  intermediate?: RelationExpr
): Rewriting {
  const line = convertRelationToExpr(result);
  const step = intermediate
    ? createStep(explanation, intermediate, line)
    : createStep(explanation, line);
  return { result, steps: [...rewriting.steps, step] };
}

export function prependSteps<Result>(
  steps: readonly Step[],
  derivation: Derivation<Result>
): Derivation<Result> {
  return { result: derivation.result, steps: [...steps, ...derivation.steps] };
}

/** Embeds each explanation as `sentence` in `labelKey`, which says what the step works on. */
export function labelSteps(steps: readonly Step[], labelKey: MessageKey): Step[] {
  return steps.map((step) => ({
    ...step,
    explanation: createMessage(labelKey, { sentence: step.explanation }),
  }));
}
