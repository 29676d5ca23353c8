import { createMessage, formula, getSign, type AngleUnit, type Value } from '@/services/math';
import { computeStep, computeWorking, InputError } from '../../core';
import { createRatio, type AngleDerivation } from './ratios';

/** The angle of a right triangle that lies opposite the leg `a` and beside the leg `b`. */
export function deriveFromLegs(a: Value, b: Value, angleUnit: AngleUnit): AngleDerivation {
  for (const [fieldKey, leg] of Object.entries({ a, b })) {
    if (getSign(leg) > 0) continue;
    throw new InputError({ message: createMessage('planner.error.positive'), fieldKey });
  }
  const hypotenuse = computeStep(
    createMessage('geometry.why.pythagoras'),
    formula`c = sqrt(a^2 + b^2)`,
    { a, b }
  );
  const sides = { a, b, c: hypotenuse.value };
  const sin = computeStep(createMessage('geometry.why.sine'), formula`sin alpha = a / c`, sides);
  const cos = computeStep(createMessage('geometry.why.cosine'), formula`cos alpha = b / c`, sides);
  const tan = computeStep(createMessage('geometry.why.tangent'), formula`tan alpha = a / b`, sides);
  const cot = computeStep(
    createMessage('geometry.why.cotangent'),
    formula`cot alpha = b / a`,
    sides
  );
  const alpha = computeWorking(
    createMessage('planner.step.angleFromRatio', { ratio: createRatio('tan') }),
    formula`alpha = arctan(${tan.value})`,
    {},
    { angleUnit, isAngle: true }
  );
  return {
    result: { alpha: alpha.value, sin: sin.value, cos: cos.value, tan: tan.value, cot: cot.value },
    steps: [hypotenuse, sin, cos, tan, cot, alpha],
    routes: {
      sin: [hypotenuse, sin],
      cos: [hypotenuse, cos],
      tan: [tan],
      cot: [cot],
      alpha: [tan, alpha],
    },
  };
}
