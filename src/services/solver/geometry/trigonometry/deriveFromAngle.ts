import {
  compareValues,
  compute,
  computeCosine,
  computeSine,
  convertFromDegrees,
  createAngle,
  createChain,
  createMessage,
  createNegation,
  createRelation,
  createSymbol,
  createValue,
  evaluateExpr,
  formula,
  getAbsoluteValue,
  getInteger,
  getSign,
  isZero,
  normalizeDegrees,
  setNumberStyle,
  substituteSymbols,
  type AngleUnit,
  type Expr,
  type Message,
  type Value,
} from '@/services/math';
import { computeStep, computeWorking, type ComputedStep, type Step } from '../../core';
import { createConstantAngle } from '../../planner';
import { computeQuotientStep, createRatio, QUADRANTS, type AngleDerivation } from './ratios';

/** Removes whole turns to get θ, finds the reference angle φ, and reads the unit circle. */
export function deriveFromAngle(degrees: Value, angleUnit: AngleUnit): AngleDerivation {
  const alpha = convertFromDegrees(degrees, angleUnit);
  const steps: Step[] = [];
  const angles: Record<string, Expr> = { alpha: createAngle(alpha, angleUnit) };
  let reduced = createSymbol('alpha');
  const reduceAngle = (explanation: Message, name: string, expr: Expr): void => {
    reduced = createSymbol(name);
    const step = computeStep(explanation, createRelation(reduced, '=', expr), angles, {
      angleUnit,
      isAngle: true,
    });
    angles[name] = createAngle(step.value, angleUnit);
    steps.push(step);
  };

  const coterminal = normalizeDegrees(degrees);
  const turnCount = compute`(${degrees} - ${coterminal}) / 360`;
  if (!isZero(turnCount)) {
    const turns = createTurns(getAbsoluteValue(turnCount), angleUnit);
    const expr = getSign(turnCount) > 0 ? formula`alpha - ${turns}` : formula`alpha + ${turns}`;
    reduceAngle(createMessage('trigonometry.why.wholeTurns'), 'theta', expr);
  }

  const isOnAxis = isZero(computeSine(coterminal)) || isZero(computeCosine(coterminal));
  const quadrantIndex = [90, 180, 270].filter(
    (bound) => compareValues(coterminal, createValue(bound)) > 0
  ).length;
  const { numeral, signs, axisDegrees } = QUADRANTS[isOnAxis ? 0 : quadrantIndex];
  if (axisDegrees > 0) {
    const axis = createConstantAngle(axisDegrees, angleUnit);
    const expr = signs.tan > 0 ? formula`${reduced} - ${axis}` : formula`${axis} - ${reduced}`;
    reduceAngle(createMessage('trigonometry.why.referenceAngle', { numeral }), 'phi', expr);
  }
  const compoundSteps = listCompoundAngleSteps(
    compute`abs(${coterminal} - ${axisDegrees})`,
    angleUnit
  );
  const isReduced = reduced.name !== 'alpha';
  if (isReduced) steps.push(...compoundSteps);

  const [sinStep, cosStep] = (['sin', 'cos'] as const).map((name, index): ComputedStep => {
    if (!isReduced && compoundSteps.length > 0) return compoundSteps[index];
    const ratio = createRatio(name, reduced);
    const subject = createRatio(name);
    const expr = signs[name] < 0 ? createNegation(ratio) : ratio;
    const withValues = substituteSymbols(expr, angles);
    // Tables of exact values write sin 30° as 1/2.
    const value = setNumberStyle(evaluateExpr(withValues, {}, angleUnit), 'fraction');
    return {
      explanation: createMessage(`trigonometry.why.${name}`),
      formula: isReduced ? createRelation(subject, '=', expr) : null,
      substituted: createChain([subject, withValues, value]),
      value,
    };
  });
  const values = { sin: sinStep.value, cos: cosStep.value };
  const tanStep = computeQuotientStep('tan', values);
  const cotStep = computeQuotientStep('cot', values);
  return {
    result: { alpha, ...values, tan: tanStep.value, cot: cotStep.value },
    steps: [...steps, sinStep, cosStep, tanStep, cotStep],
    routes: {
      sin: [...steps, sinStep],
      cos: [...steps, cosStep],
      tan: [...steps, sinStep, cosStep, tanStep],
      cot: [...steps, sinStep, cosStep, cotStep],
    },
  };
}

function createTurns(count: Value, angleUnit: AngleUnit): Expr {
  const fullTurn = createConstantAngle(360, angleUnit);
  return count.double === 1 ? fullTurn : formula`${count} * ${fullTurn}`;
}

/** Shows where the exact values at 15° and 75° come from. Other angles need no such steps. */
function listCompoundAngleSteps(referenceDegrees: Value, angleUnit: AngleUnit): ComputedStep[] {
  const degrees = Number(getInteger(referenceDegrees));
  if (degrees !== 15 && degrees !== 75) return [];
  const [angle, first, second] = [degrees, 45, 30].map((size) =>
    createConstantAngle(size, angleUnit)
  );
  const applySign = (term: Expr, isAdded: boolean): Expr => (isAdded ? term : createNegation(term));
  const isSum = degrees === 75;
  const split = formula`${angle} = ${first} + ${applySign(second, isSum)}`;
  return [
    formula`sin ${angle} = sin ${first} cos ${second} + ${applySign(formula`cos ${first} sin ${second}`, isSum)}`,
    formula`cos ${angle} = cos ${first} cos ${second} + ${applySign(formula`sin ${first} sin ${second}`, !isSum)}`,
  ].map((expr) =>
    computeWorking(
      createMessage('trigonometry.why.compoundAngle', { split }),
      expr,
      {},
      { angleUnit }
    )
  );
}
