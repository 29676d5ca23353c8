import { createMessage, createPhrase, getSign, type Expr, type Value } from '@/services/math';
import { createStep, type Answer, type Derivation, type Interval } from '../../core';
import { explainOpening } from '../quadratic/parabolaParts';
import { createQuadraticChart, type Quadratic } from '../quadratic/quadratic';
import type { Axes, Point } from '../shared/axes';
import { createClosedInterval, createMembership, createSetAnswer } from '../shared/sets';
import { selectIntervals } from '../shared/signChart';

const SET_KEYS = ['increasing', 'decreasing', 'positive', 'negative', 'range'] as const;

type SetKey = (typeof SET_KEYS)[number];

/** The signs, the monotonicity and the range of a quadratic function. */
export function deriveBehavior(
  quadratic: Quadratic,
  roots: readonly Value[],
  [p, q]: Point,
  [x, y]: Axes
): Derivation<Answer[]> {
  const opensUpward = getSign(quadratic.a) > 0;
  const direction = opensUpward ? 'upward' : 'downward';
  const chart = createQuadraticChart(quadratic, roots);
  const beforeVertex = [createClosedInterval(null, p)];
  const afterVertex = [createClosedInterval(p, null)];
  const sets: Record<SetKey, Interval[]> = {
    positive: selectIntervals([chart], ([sign]) => sign > 0),
    negative: selectIntervals([chart], ([sign]) => sign < 0),
    increasing: opensUpward ? afterVertex : beforeVertex,
    decreasing: opensUpward ? beforeVertex : afterVertex,
    range: [opensUpward ? createClosedInterval(q, null) : createClosedInterval(null, q)],
  };

  const createLine = (key: Exclude<SetKey, 'range'>): Expr =>
    createPhrase([createMessage(`equations.where.${key}`), createMembership(x, sets[key])]);
  const steps = [
    createStep(explainOpening(quadratic, roots), createLine('positive'), createLine('negative')),
    createStep(
      createMessage(`equations.monotonicity.${direction}`),
      createLine('increasing'),
      createLine('decreasing')
    ),
    createStep(createMessage(`equations.range.${direction}`), createMembership(y, sets.range)),
  ];
  const createAnswer = (key: SetKey): Answer =>
    createSetAnswer(
      { key, label: createMessage(`equations.label.${key}`), isSecondary: true },
      key === 'range' ? y : x,
      sets[key]
    );
  return { result: SET_KEYS.map(createAnswer), steps };
}
