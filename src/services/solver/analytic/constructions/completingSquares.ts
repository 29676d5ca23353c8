import {
  compute,
  createLinearCombination,
  createMessage,
  formula,
  isZero,
  negateValue,
  ONE,
  type Expr,
  type Value,
} from '@/services/math';
import { createStep, type Coordinates, type Derivation, type Step } from '../../core';
import { createExpandedSquares, createSumOfSquares, type CircleCoefficients } from './circleForms';

/** (x − a)² + (y − b)² = `rightSide`, which is a circle only if `rightSide` is positive. */
export interface CompletedSquares {
  readonly center: Coordinates;
  readonly rightSide: Value;
}

/** x² + Dx + y² + Ey = −F, with `leadingCoefficient` before both squares. */
export function createGroupedForm(
  [d, e, f]: CircleCoefficients,
  leadingCoefficient: Value = ONE
): Expr {
  const leftSide = createLinearCombination([
    [leadingCoefficient, formula`x^2`],
    [d, formula`x`],
    [leadingCoefficient, formula`y^2`],
    [e, formula`y`],
  ]);
  return formula`${leftSide} = ${negateValue(f)}`;
}

export function createGroupingStep(
  coefficients: CircleCoefficients,
  leadingCoefficient?: Value
): Step {
  const equation = createGroupedForm(coefficients, leadingCoefficient);
  return createStep(createMessage('analytic.step.groupTerms'), equation);
}

/** The working starts from the grouped form. */
export function completeSquares([d, e, f]: CircleCoefficients): Derivation<CompletedSquares> {
  const center = [compute`-${d} / 2`, compute`-${e} / 2`];
  const [xAddend, yAddend] = center.map((coordinate) => compute`${coordinate}^2`);
  const result = { center, rightSide: compute`${xAddend} + ${yAddend} - ${f}` };
  if (center.every(isZero)) return { result, steps: [] };

  const addends = createLinearCombination([[negateValue(f)], [xAddend], [yAddend]]);
  const completeStep = createStep(
    createMessage('analytic.step.completeSquares'),
    formula`${createExpandedSquares(center)} = ${addends}`
  );
  const factorStep = createStep(
    createMessage('analytic.step.factorSquares'),
    createSumOfSquares(center, result.rightSide)
  );
  return { result, steps: [completeStep, factorStep] };
}
