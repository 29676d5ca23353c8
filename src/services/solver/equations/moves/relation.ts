import {
  substituteSymbols,
  type RelationExpr,
  type RelationOperator,
  type Substitutions,
} from '@/services/math';
import { convertTermsToExpr, createLetterTerm, type Sum } from '@/services/math/polynomial';

/** An equation or an inequality. A double inequality has three sides. */
export interface Relation {
  readonly sides: readonly Sum[];
  readonly operators: readonly RelationOperator[];
}

const REVERSED_OPERATORS: Partial<Record<RelationOperator, RelationOperator>> = {
  '<': '>',
  '≤': '≥',
  '>': '<',
  '≥': '≤',
};

export function createEquation(left: Sum, right: Sum): Relation {
  return { sides: [left, right], operators: ['='] };
}

/** `letter` = `rule`. */
export function createSolvedEquation(letter: string, rule: Sum): Relation {
  return createEquation([createLetterTerm(letter)], rule);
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
