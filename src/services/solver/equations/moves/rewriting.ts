import {
  createMessage,
  substituteSymbols,
  type Message,
  type MessageKey,
  type RelationExpr,
  type RelationOperator,
  type Substitutions,
} from '@/services/math';
import { convertTermsToExpr, type Sum } from '@/services/math/polynomial';
import { createStep, type Derivation, type Step } from '../../core';

/** An equation or an inequality. A double inequality has three sides. */
export interface Relation {
  readonly sides: readonly Sum[];
  readonly operators: readonly RelationOperator[];
}

/**
 * A relation with the steps that led to it. Each move takes one and returns it a step longer, or
 * unchanged if the move does not apply, so that no step changes nothing.
 */
export type Rewriting = Derivation<Relation>;

const REVERSED_OPERATORS: Partial<Record<RelationOperator, RelationOperator>> = {
  '<': '>',
  '≤': '≥',
  '>': '<',
  '≥': '≤',
};

export function createEquation(left: Sum, right: Sum): Relation {
  return { sides: [left, right], operators: ['='] };
}

export function createRewriting(relation: Relation): Rewriting {
  return { result: relation, steps: [] };
}

export function isEquation({ operators }: Pick<Relation, 'operators'>): boolean {
  return operators.length === 1 && operators[0] === '=';
}

export function mapSides(relation: Relation, transform: (side: Sum) => Sum): Relation {
  return { sides: relation.sides.map(transform), operators: relation.operators };
}

export function reverseOperator(operator: RelationOperator): RelationOperator {
  return REVERSED_OPERATORS[operator] ?? operator;
}

/** The same relation, read from right to left. */
export function reverseRelation({ sides, operators }: Relation): Relation {
  return { sides: [...sides].reverse(), operators: operators.map(reverseOperator).reverse() };
}

/** One two-sided relation for each operator. */
export function splitRelation({ sides, operators }: Relation): Relation[] {
  return operators.map((operator, index) => ({
    sides: sides.slice(index, index + 2),
    operators: [operator],
  }));
}

export function convertRelationToExpr({ sides, operators }: Relation): RelationExpr {
  return { kind: 'relation', operands: sides.map(convertTermsToExpr), operators };
}

export function substituteInRelation(
  expr: RelationExpr,
  substitutions: Substitutions
): RelationExpr {
  return { ...expr, operands: expr.operands.map((side) => substituteSymbols(side, substitutions)) };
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
