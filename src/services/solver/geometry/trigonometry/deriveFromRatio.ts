import {
  compareValues,
  createAngle,
  createMessage,
  createNegation,
  createNumber,
  formula,
  getAbsoluteValue,
  getSign,
  ONE,
  type AngleUnit,
  type Expr,
  type Value,
} from '@/services/math';
import { computeStep, computeWorking, InputError, type ComputedStep, type Step } from '../../core';
import { createConstantAngle } from '../../planner';
import {
  computeQuotientStep,
  computeRatioStep,
  createRatio,
  type AngleDerivation,
  type Quadrant,
  type RatioName,
  type Ratios,
} from './ratios';

/** The other ratios and the angle in `quadrant`, borders included, at which `name` has `value`. */
export function deriveFromRatio(
  name: RatioName,
  value: Value,
  quadrant: Quadrant,
  angleUnit: AngleUnit
): AngleDerivation {
  validateRatio(name, value, quadrant);
  const [first, second] =
    name === 'sin' || name === 'tan' ? (['cos', 'sin'] as const) : (['sin', 'cos'] as const);
  const identityStep = computeIdentityStep(name, value, first, quadrant);
  const steps: Step[] = [identityStep];
  const coordinates = { sin: value, cos: value, [first]: identityStep.value };
  if (name !== second) {
    const step = computeRatioStep(
      createMessage(`trigonometry.why.${name}`),
      second,
      formula`${createRatio(name)} ${createRatio(first)}`,
      { [name]: value, [first]: identityStep.value }
    );
    coordinates[second] = step.value;
    steps.push({
      ...step,
      premise: formula`${createRatio(name)} = ${createRatio(second)} / ${createRatio(first)}`,
      rearrangement: createMessage('planner.step.solveFor', { symbol: createRatio(second) }),
    });
  }
  const coordinateSteps = [...steps];
  const routes = { [second]: coordinateSteps, [first]: [identityStep] };
  const [tan, cot] = (['tan', 'cot'] as const).map((quotientName) => {
    if (quotientName === name) return value;
    const step = computeQuotientStep(quotientName, coordinates);
    steps.push(step);
    routes[quotientName] = [...coordinateSteps, step];
    return step.value;
  });
  const ratios = { ...coordinates, tan, cot };
  const angleSteps = listAngleSteps(createInverse(name, ratios), quadrant, angleUnit);
  return {
    result: { ...ratios, alpha: angleSteps[angleSteps.length - 1].value },
    steps: [...steps, ...angleSteps],
    routes: { ...routes, alpha: name === 'cot' ? [...routes.tan, ...angleSteps] : angleSteps },
  };
}

function isCoordinate(name: RatioName): name is 'sin' | 'cos' {
  return name === 'sin' || name === 'cos';
}

function validateRatio(name: RatioName, value: Value, { numeral, signs }: Quadrant): void {
  if (isCoordinate(name) && compareValues(getAbsoluteValue(value), ONE) > 0) {
    throw new InputError({ message: createMessage('trigonometry.error.range'), fieldKey: name });
  }
  if (getSign(value) === -signs[name]) {
    const key =
      signs[name] > 0 ? 'trigonometry.error.notNegative' : 'trigonometry.error.notPositive';
    throw new InputError({ message: createMessage(key, { numeral, ratio: createRatio(name) }) });
  }
}

/** The sine or the cosine, `target`, by the Pythagorean identity that contains the function `name`. */
function computeIdentityStep(
  name: RatioName,
  value: Value,
  target: RatioName,
  { numeral, signs }: Quadrant
): ComputedStep {
  const given = createRatio(name);
  const ratio = createRatio(target);
  const [premise, magnitude] = isCoordinate(name)
    ? [formula`(sin alpha)^2 + (cos alpha)^2 = 1`, formula`sqrt(1 - ${given}^2)`]
    : [formula`1 + ${given}^2 = 1 / ${ratio}^2`, formula`1 / sqrt(1 + ${given}^2)`];
  const isNegative = signs[target] < 0;
  const expr = isNegative ? createNegation(magnitude) : magnitude;
  const signKey = isNegative ? 'trigonometry.why.negativeRoot' : 'trigonometry.why.positiveRoot';
  return {
    ...computeRatioStep(createMessage('trigonometry.why.identity'), target, expr, {
      [name]: value,
    }),
    premise,
    rearrangement: createMessage(signKey, { ratio, numeral }),
  };
}

/** The reference angle as an inverse function. A cotangent has none, so its tangent is used. */
function createInverse(givenName: RatioName, { sin, cos, tan }: Ratios): Expr {
  const getMagnitude = (value: Value): Expr => createNumber(getAbsoluteValue(value));
  if (givenName === 'sin') return formula`arcsin(${getMagnitude(sin)})`;
  if (givenName === 'cos' || tan === null) return formula`arccos(${getMagnitude(cos)})`;
  return formula`arctan(${getMagnitude(tan)})`;
}

function listAngleSteps(
  inverse: Expr,
  { numeral, signs, axisDegrees }: Quadrant,
  angleUnit: AngleUnit
): ComputedStep[] {
  const options = { angleUnit, isAngle: true };
  const subject = axisDegrees === 0 ? formula`alpha` : formula`phi`;
  const acuteStep = computeWorking(
    createMessage('trigonometry.why.acuteAngle'),
    formula`${subject} = ${inverse}`,
    {},
    options
  );
  if (axisDegrees === 0) return [acuteStep];
  const axis = createConstantAngle(axisDegrees, angleUnit);
  return [
    acuteStep,
    computeStep(
      createMessage('trigonometry.why.placeInQuadrant', { numeral }),
      signs.tan > 0 ? formula`alpha = ${axis} + phi` : formula`alpha = ${axis} - phi`,
      { phi: createAngle(acuteStep.value, angleUnit) },
      options
    ),
  ];
}
