import {
  createChain,
  createMessage,
  createNumber,
  createRelation,
  createSymbol,
  evaluateExpr,
  mapChildren,
  substituteSymbols,
  type Expr,
  type Value,
} from '@/services/math';
import { computeWorking, type ComputedStep, type Step } from '../../core';
import { containsSymbol, listNodes } from '../algebra/searchExpr';
import { deferCreation } from '../memoize';
import { createConstantAngle, isAngle } from '../model/model';
import {
  describeRearrangement,
  explainMissingRoot,
  getComputeOptions,
} from '../presentation/stepParts';
import type { Move, Outcome, State } from '../state/state';
import type { Candidate, Root } from './candidates';
import {
  computeWithRatios,
  findRatioFormula,
  insertRatios,
  isInverseCall,
  isSimpleValue,
  listRatios,
  type CallExpr,
} from './exactRatios';

export function createDirectMove(state: State, candidate: Candidate): Move {
  const { relation, symbol, principalFormula, roots, ratios } = candidate;
  const isForAngle = isAngle(state.model.quantities[symbol]);
  const ratioFormula = isForAngle && findRatioFormula(principalFormula);
  if (ratioFormula) return createAngleMove(state, candidate, ratioFormula);
  const createSteps = (root: Root): Step[] => [
    ...ratios.flatMap((ratio) => ratio.getSteps()),
    createValueStep(state, candidate, root),
  ];
  return {
    symbol,
    relations: [relation],
    outcomes: roots.map((root) => ({ ...root, getSteps: deferCreation(() => createSteps(root)) })),
    explainFailure: () => explainMissingRoot(symbol, relation),
    noSolutionKey: isForAngle ? relation.noSolutionKey : undefined,
  };
}

/** An angle takes two steps, as in a textbook: its sine, cosine or tangent, and then the angle. */
function createAngleMove(state: State, candidate: Candidate, ratioFormula: Expr): Move {
  const { relation, symbol, scope, roots, ratios } = candidate;
  const ratioValue = evaluateExpr(
    insertRatios(ratioFormula, ratios),
    scope.values,
    state.model.angleUnit
  );
  const getRatioSteps = deferCreation(() => [
    ...ratios.flatMap((ratio) => ratio.getSteps()),
    createRatioStep(state, candidate, ratioFormula),
  ]);
  return {
    symbol,
    relations: [relation],
    outcomes: roots.map((root) => ({
      ...root,
      getSteps: deferCreation(() => [
        ...getRatioSteps(),
        createAngleStep(state, candidate, root, ratioValue),
      ]),
      getRatios: deferRatios(state, candidate, root.value, ratioValue),
    })),
    explainFailure: () => {
      const result = createRelation(findUnknownRatio(candidate), '=', ratioValue);
      return { message: createMessage('planner.error.ratio', { result }), steps: getRatioSteps() };
    },
    noSolutionKey: relation.noSolutionKey,
  };
}

function deferRatios(
  { model }: State,
  candidate: Candidate,
  angle: Value,
  value: Value
): Outcome['getRatios'] {
  if (angle.exact !== null || !isSimpleValue(value)) return undefined;
  const { name, operand } = findUnknownRatio(candidate);
  if (operand.kind !== 'symbol' || (name !== 'sin' && name !== 'cos')) return undefined;
  return deferCreation(() => {
    const isObtuse = angle.double > createConstantAngle(90, model.angleUnit).value.double;
    return listRatios({ name, symbol: operand.name, value, getSteps: () => [] }, isObtuse);
  });
}

function createValueStep(state: State, candidate: Candidate, root: Root): Step {
  const { relation, symbol, scope, principalFormula, roots, ratios } = candidate;
  const { explanation } = relation;
  const { value } = root;
  const subject = createSymbol(symbol);
  if (relation.compute) {
    const formula = createRelation(subject, '=', root.expr);
    return { explanation, formula, substituted: createChain([subject, value]), value };
  }
  const signKey =
    root.expr === principalFormula ? 'planner.step.positiveRoot' : 'planner.step.negativeRoot';
  const step = computeWithRatios(
    explanation,
    [subject, root.expr],
    ratios,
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
  const { relation, scope, ratios } = candidate;
  const ratio = findUnknownRatio(candidate);
  const { angleUnit } = model;
  return {
    ...computeWithRatios(relation.explanation, [ratio, expr], ratios, scope.substitutions, {
      angleUnit,
    }),
    ...describeRearrangement(relation, ratio),
  };
}

function createAngleStep(state: State, candidate: Candidate, root: Root, ratioValue: Value): Step {
  const { symbol, principalFormula } = candidate;
  const insertValue = (node: Expr): Expr =>
    isInverseCall(node)
      ? { ...node, operand: createNumber(ratioValue) }
      : mapChildren(node, insertValue);
  const ratio = findUnknownRatio(candidate);
  const obtuseKey = ratio.name === 'sin' ? 'planner.step.obtuseSine' : 'planner.step.obtuseTangent';
  const explanation =
    root.expr === principalFormula
      ? createMessage('planner.step.angleFromRatio', { ratio })
      : createMessage(obtuseKey);
  const formula = createRelation(createSymbol(symbol), '=', insertValue(root.expr));
  return computeWorking(explanation, formula, {}, getComputeOptions(state, symbol));
}

/** The trigonometric function of the unknown angle, such as sin β. */
function findUnknownRatio({ relation, symbol }: Candidate): CallExpr {
  return listNodes(relation.expr)
    .filter((node) => node.kind === 'call')
    .filter((call) => containsSymbol(call, symbol))[0];
}
