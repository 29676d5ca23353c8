import {
  createChain,
  createList,
  createMessage,
  createPhrase,
  type MessageKey,
} from '@/services/math';
import type { Answer, Derivation } from '../core';
import {
  collectSteps,
  createHeading,
  plotPoint,
  presentQuantity,
  presentTuple,
  type PlottedAnswer,
  type Tuple,
} from '../core/coordinates';
import { createLineAnswer } from '../equations/line/lineAnswers';
import {
  createCircleGeneralForm,
  createExpansionSteps,
  createStandardForm,
  createStandardFormSteps,
  getCircleCoefficients,
  type Circle,
} from './constructions/circleForms';
import { deriveGeneralForm, type Line } from './constructions/lineForms';

/** The answer `line`. The working goes on from `slopeForm` to the general form. */
export function presentLine(labelKey: MessageKey, slopeForm: Derivation<Line>): Derivation<Answer> {
  return {
    result: createLineAnswer(createHeading('line', labelKey), slopeForm.result.coefficients),
    steps: collectSteps(slopeForm, deriveGeneralForm(slopeForm.result)),
  };
}

/** The answer `points`. */
export function presentCommonPoints({ result, steps }: Derivation<Tuple[]>): PlottedAnswer {
  const lines = result.map(({ symbol, values }) =>
    createChain([symbol, createList('point', values)])
  );
  const answer: Answer = {
    ...createHeading('points', 'analytic.label.commonPoints'),
    data: { kind: 'points', points: result.map((point) => point.values) },
    lines: lines.length > 0 ? lines : [createPhrase([createMessage('analytic.answer.none')])],
  };
  return { result: answer, steps, objects: result.map((point) => plotPoint(point, 'found')) };
}

/** The answers `circle` and `general`. The working goes on from the center and the radius. */
export function presentCircleEquations({
  result,
  steps,
}: Derivation<Circle>): Derivation<Answer>[] {
  const standardForm = { result, steps: [...steps, ...createStandardFormSteps(result)] };
  return [presentStandardForm(standardForm), presentGeneralForm(standardForm)];
}

/** The answer `general`. The working goes on from the standard form. */
export function presentGeneralForm({ result, steps }: Derivation<Circle>): Derivation<Answer> {
  const coefficients = getCircleCoefficients(result);
  const answer: Answer = {
    ...createHeading('general', 'analytic.mode.general'),
    data: { kind: 'generalCircle', coefficients },
    lines: [createCircleGeneralForm(coefficients)],
  };
  return { result: answer, steps: [...steps, ...createExpansionSteps(result)] };
}

/** The answer `circle`. */
export function presentStandardForm({ result, steps }: Derivation<Circle>): Derivation<Answer> {
  const answer: Answer = {
    ...createHeading('circle', 'analytic.label.standardForm'),
    data: { kind: 'circle', center: result.center.values, radiusSquared: result.radiusSquared },
    lines: [createStandardForm(result)],
  };
  return { result: answer, steps };
}

export function presentCenter({ result, steps }: Derivation<Circle>): Derivation<Answer> {
  const heading = createHeading('center', 'analytic.label.center');
  return presentTuple(heading, { result: result.center, steps });
}

export function presentRadius({ result, steps }: Derivation<Circle>): Derivation<Answer> {
  const heading = createHeading('radius', 'analytic.label.radius');
  return presentQuantity(heading, { result: result.radius, steps });
}
