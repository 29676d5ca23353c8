import { isZero } from '@/services/math';
import { isConstantTerm } from '@/services/math/polynomial';
import type { Derivation } from '../../core';
import { isLoneLetter, isolateUnknown, moveLettersLeft } from '../moves/isolation';
import { sortByPower } from '../moves/likeTerms';
import type { Relation } from '../moves/relation';
import { createRewriting, labelSteps, type Rewriting } from '../moves/rewriting';
import { scaleToWholeNumbers } from '../moves/scaling';
import { expandSides } from '../moves/simplification';
import type { Axes } from '../shared/axes';
import { convertEquationToLine } from './lineForms';

/** Works the equation of a line into y = mx + b, or into x = k if it is vertical. */
export function moveToSlopeForm(rewriting: Rewriting, axes: Axes): Rewriting {
  const [x, y] = axes;
  const expanded = expandSides(rewriting);
  const [, yCoefficient] = convertEquationToLine(expanded.result, axes);
  return sortByPower(isolateUnknown(expanded, isZero(yCoefficient) ? x : y));
}

/** The working to the slope form and to Ax + By = C. The result is the latter, if it differs. */
export function deriveBothForms(equation: Relation, axes: Axes): Derivation<Relation | null> {
  const slopeForm = moveToSlopeForm(createRewriting(equation), axes);
  const isVertical = isLoneLetter(slopeForm.result.sides[0], axes[0]);
  const slopeSteps = isVertical
    ? slopeForm.steps
    : labelSteps(slopeForm.steps, 'equations.function.toSlopeForm');

  const start = hasStandardShape(equation) ? equation : slopeForm.result;
  const { result, steps } = scaleToWholeNumbers(
    sortByPower(moveLettersLeft(createRewriting(start)))
  );
  const isSlopeForm = axes.some((letter) => isLoneLetter(result.sides[0], letter));
  if (isSlopeForm) return { result: null, steps: slopeSteps };
  return {
    result,
    steps: [...slopeSteps, ...labelSteps(steps, 'equations.function.toStandardForm')],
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
