import {
  createChain,
  createMessage,
  createNumber,
  createRelation,
  createSymbol,
  mapChildren,
  substituteSymbols,
  type Expr,
  type Value,
} from '@/services/math';
import { computeStep, type ComputedStep, type Step } from '../core';
import { containsSymbol, listNodes } from './algebra/searchExpr';
import { deferCreation } from './memoize';
import { isAngle, type Relation } from './model';
import type { Move, Scope, State } from './state';
import {
  computeWorking,
  describeRearrangement,
  explainMissingRoot,
  getComputeOptions,
} from './stepParts';

export interface Root {
  /** The right side of the rearranged relation. */
  readonly expr: Expr;
  readonly value: Value;
  readonly error: number;
}

/** A relation solved for its only unknown, `symbol`. */
export interface Candidate {
  readonly relation: Relation;
  readonly symbol: string;
  readonly scope: Scope;
  readonly principalFormula: Expr;
  readonly roots: readonly Root[];
}

type CallExpr = Extract<Expr, { kind: 'call' }>;

/** An angle takes two steps, as in a textbook: its sine, cosine or tangent, and then the angle. */
export function createDirectMove(state: State, candidate: Candidate): Move {
  const { relation, symbol, principalFormula, roots } = candidate;
  const isForAngle = isAngle(state.model.quantities[symbol]);
  const inverseCall = isForAngle ? listNodes(principalFormula).find(isInverseCall) : undefined;
  const getRatioStep =
    inverseCall && deferCreation(() => createRatioStep(state, candidate, inverseCall.operand));
  const createSteps = (root: Root): Step[] =>
    getRatioStep
      ? [getRatioStep(), createAngleStep(state, candidate, root, getRatioStep().value)]
      : [createValueStep(state, candidate, root)];
  return {
    symbol,
    relations: [relation],
    noSolutionKey: isForAngle ? relation.noSolutionKey : undefined,
    outcomes: roots.map((root) => ({ ...root, getSteps: deferCreation(() => createSteps(root)) })),
    explainFailure: () => {
      if (!getRatioStep) return explainMissingRoot(symbol, relation);
      const result = createRelation(findRatio(candidate), '=', getRatioStep().value);
      return { message: createMessage('planner.error.ratio', { result }), steps: [getRatioStep()] };
    },
  };
}

function createValueStep(state: State, candidate: Candidate, root: Root): Step {
  const { relation, symbol, scope, principalFormula, roots } = candidate;
  const { explanation } = relation;
  const { value } = root;
  const subject = createSymbol(symbol);
  const formula = createRelation(subject, '=', root.expr);
  if (relation.compute) {
    return { explanation, formula, substituted: createChain([subject, value]), value };
  }
  const signKey =
    root.expr === principalFormula ? 'planner.step.positiveRoot' : 'planner.step.negativeRoot';
  const step = computeStep(
    explanation,
    formula,
    scope.substitutions,
    getComputeOptions(state, symbol)
  );
  // A count from logarithms is confirmed to be exact, so the rounded arithmetic is left out.
  const isConfirmed = step.value.exact === null && value.exact !== null;
  const confirmedLinks = [subject, substituteSymbols(root.expr, scope.substitutions), value];
  return {
    ...(isConfirmed ? { ...step, substituted: createChain(confirmedLinks), value } : step),
    ...describeRearrangement(relation, subject, roots.length > 1 ? signKey : undefined),
  };
}

function createRatioStep({ model }: State, candidate: Candidate, expr: Expr): ComputedStep {
  const { relation, scope } = candidate;
  const ratio = findRatio(candidate);
  const formula = createRelation(ratio, '=', expr);
  const { angleUnit } = model;
  return {
    ...computeStep(relation.explanation, formula, scope.substitutions, { angleUnit }),
    ...describeRearrangement(relation, ratio),
  };
}

function createAngleStep(state: State, candidate: Candidate, root: Root, ratioValue: Value): Step {
  const { symbol, principalFormula } = candidate;
  const insertRatio = (node: Expr): Expr =>
    isInverseCall(node)
      ? { ...node, operand: createNumber(ratioValue) }
      : mapChildren(node, insertRatio);
  const ratio = findRatio(candidate);
  const obtuseKey = ratio.name === 'sin' ? 'planner.step.obtuseSine' : 'planner.step.obtuseTangent';
  const explanation =
    root.expr === principalFormula
      ? createMessage('planner.step.angleFromRatio', { ratio })
      : createMessage(obtuseKey);
  const formula = createRelation(createSymbol(symbol), '=', insertRatio(root.expr));
  return computeWorking(explanation, formula, {}, getComputeOptions(state, symbol));
}

function isInverseCall(expr: Expr): expr is CallExpr {
  return expr.kind === 'call' && expr.name.startsWith('arc');
}

/** The trigonometric function of the unknown angle, such as sin β. */
function findRatio({ relation, symbol }: Candidate): CallExpr {
  return listNodes(relation.expr)
    .filter((node) => node.kind === 'call')
    .filter((call) => containsSymbol(call, symbol))[0];
}
