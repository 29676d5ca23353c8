import { isZero } from '@/services/math';
import { isConstantTerm } from '@/services/math/polynomial';
import type { Derivation } from '../../core';
import { isolateUnknown, moveLettersLeft } from '../moves/isolation';
import { sortByPower } from '../moves/likeTerms';
import { createRewriting, labelSteps, type Relation, type Rewriting } from '../moves/rewriting';
import { scaleToWholeNumbers } from '../moves/scaling';
import { expandSides } from '../moves/simplification';
import type { Axes } from '../shared/axes';
import { convertEquationToLine } from './lineForms';

/** Works the equation of a line into y = mx + b, or into x = k if it is vertical. */
export function deriveSlopeForm(rewriting: Rewriting, axes: Axes): Rewriting {
  const [x, y] = axes;
  const [, yCoefficient] = convertEquationToLine(rewriting.result, axes);
  return sortByPower(isolateUnknown(expandSides(rewriting), isZero(yCoefficient) ? x : y));
}

/** The working to the slope form and to Ax + By = C, which is the result. */
export function deriveBothForms(equation: Relation, axes: Axes): Derivation<Relation> {
  const slopeForm = deriveSlopeForm(createRewriting(equation), axes);
  const start = hasStandardShape(equation) ? equation : slopeForm.result;
  const standardForm = scaleToWholeNumbers(sortByPower(moveLettersLeft(createRewriting(start))));
  return {
    result: standardForm.result,
    steps: [
      ...labelSteps(slopeForm.steps, 'equations.function.toSlopeForm'),
      ...labelSteps(standardForm.steps, 'equations.function.toStandardForm'),
    ],
  };
}

function hasStandardShape({ sides: [left, right] }: Relation): boolean {
  const letters = left.map((term) => term.letters);
  return (
    left.every((term) => term.letters.length === 1 && term.brackets.length === 0) &&
    new Set(letters).size === letters.length &&
    right.length <= 1 &&
    right.every(isConstantTerm)
  );
}
