import {
  createMessage,
  createSymbol,
  getInteger,
  getRational,
  hasShortExactForm,
  removeExactForm,
  type Expr,
  type Value,
} from '@/services/math';
import { mapCoefficients } from '@/services/math/polynomial';
import {
  createNumberAnswer,
  createUndefinedAnswer,
  type Answer,
  type AnswerHeading,
  type LineCoefficients,
} from '../../core';
import { convertRelationToExpr, createEquation } from '../moves/relation';
import { DEFAULT_AXES, type Axes } from '../shared/axes';
import {
  createGeneralForm,
  createSlopeEquation,
  getSlope,
  isCoordinateAxis,
  normalizeLine,
} from './lineForms';

/** Shows the line in slope form and in general form. */
export function createLineAnswer(heading: AnswerHeading, line: LineCoefficients): Answer {
  const generalForms = isCoordinateAxis(line) ? [] : [createGeneralForm(normalizeLine(line))];
  return createSlopeFormAnswer(heading, line, DEFAULT_AXES, generalForms);
}

/** Shows the slope form, then `otherForms`, and last the slope form in decimals if it has roots. */
export function createSlopeFormAnswer(
  heading: AnswerHeading,
  line: LineCoefficients,
  axes: Axes,
  otherForms: readonly Expr[] = []
): Answer {
  const slopeForm = createSlopeEquation(line, axes);
  const [subject, rule] = slopeForm.sides;
  const showsRoots = rule.some(
    ({ coefficient }) => getRational(coefficient) === null && hasShortExactForm(coefficient)
  );
  const decimalForms = showsRoots
    ? [createEquation(subject, mapCoefficients(rule, approximateNonInteger))]
    : [];
  return {
    ...heading,
    data: { kind: 'line', coefficients: normalizeLine(line) },
    lines: [
      convertRelationToExpr(slopeForm),
      ...otherForms,
      ...decimalForms.map(convertRelationToExpr),
    ],
  };
}

export function createSlopeAnswer(line: LineCoefficients): Answer {
  const label = createMessage('equations.label.slope');
  const heading = { key: 'slope', label, symbol: createSymbol('m') };
  const slope = getSlope(line);
  return slope
    ? createNumberAnswer(heading, slope)
    : createUndefinedAnswer(heading, createMessage('equations.value.verticalSlope'));
}

function approximateNonInteger(value: Value): Value {
  return getInteger(value) === null ? removeExactForm(value) : value;
}
