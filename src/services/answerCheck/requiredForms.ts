import { formula, type Expr } from '@/services/math';
import {
  convertExprToTerms,
  getDegree,
  hasBrackets,
  isBracketSquare,
  isConstantTerm,
  mergeLikeTerms,
  type Sum,
  type Term,
} from '@/services/math/polynomial';
import { getHomeSection, type SectionId, type SolverId } from '@/services/solver/catalog/sections';

/** The form in which an answer has to be written, where rewriting is the exercise. */
export interface RequiredForm {
  readonly createTemplate: (x: Expr) => Expr;
  /** `sides` is one sum for an expression and two for an equation, with the longer first. */
  readonly acceptsSides: (sides: readonly Sum[]) => boolean;
}

type FormsByAnswerKey = Readonly<Record<string, RequiredForm | undefined>>;

const FORMS_BY_SECTION: Readonly<Partial<Record<SectionId, FormsByAnswerKey>>> = {
  'quadratic-function': {
    standardForm: {
      createTemplate: (x) => formula`a ${x}^2 + b ${x} + c`,
      acceptsSides: ([terms]) => isExpanded(terms),
    },
    vertexForm: {
      createTemplate: (x) => formula`a (${x} - p)^2 + q`,
      acceptsSides: ([terms]) => isSquarePlusConstant(terms),
    },
    factoredForm: {
      createTemplate: (x) => formula`a (${x} - x1) (${x} - x2)`,
      acceptsSides: ([terms]) => terms.length === 1 && hasLinearFactors(terms[0]),
    },
  },
  'circle-equation': {
    circle: {
      createTemplate: () => formula`(x - a)^2 + (y - b)^2 = r^2`,
      acceptsSides: ([left, right]) =>
        left.length === 2 && left.every(isSquare) && right.every(isConstantTerm),
    },
    general: {
      createTemplate: () => formula`x^2 + y^2 + D x + E y + F = 0`,
      acceptsSides: ([left, right]) => isExpanded(left) && right.length === 0,
    },
  },
};

/** Undefined if the answer counts in any form. */
export function findRequiredForm(solverId: SolverId, answerKey: string): RequiredForm | undefined {
  return FORMS_BY_SECTION[getHomeSection(solverId).id]?.[answerKey];
}

export function isInForm(expr: Expr, form: RequiredForm): boolean {
  const sides = (expr.kind === 'relation' ? expr.operands : [expr]).map(convertExprToTerms);
  return form.acceptsSides(sides.sort((left, right) => right.length - left.length));
}

function isExpanded(terms: Sum): boolean {
  return !terms.some(hasBrackets) && mergeLikeTerms(terms).length === terms.length;
}

function isSquarePlusConstant(terms: Sum): boolean {
  const variableTerms = terms.filter((term) => !isConstantTerm(term));
  return terms.length <= 2 && variableTerms.length === 1 && isSquare(variableTerms[0]);
}

function isSquare(term: Term): boolean {
  return hasBrackets(term) ? isBracketSquare(term) : term.letters.length === 2;
}

function hasLinearFactors({ brackets }: Term): boolean {
  return brackets.every(({ terms }) => getDegree(terms) === 1);
}
