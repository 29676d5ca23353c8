import {
  createList,
  createMessage,
  createSymbol,
  formula,
  type Expr,
  type MessageKey,
} from '@/services/math';
import type { Field, Inputs, InputValue, Mode, TupleField } from '../../core';
import { createNumberField } from '../../equations/input/fields';

/** How the lines of a problem are entered. It is also the id of the mode. */
type LineFormat = 'general' | 'text' | 'slope' | 'points';

type LineKey = 'k' | 'l';

const LINE_FORMATS: readonly LineFormat[] = ['general', 'text', 'slope', 'points'];

/** Each line is the same in all formats. */
const EXAMPLE_LINES: Readonly<Record<LineKey, Readonly<Record<LineFormat, InputValue>>>> = {
  k: { general: [2, -1, 1], text: '2x-y=-1', slope: [2, 1], points: [-1, -1, 2, 5] },
  l: { general: [1, -2, 5], text: 'x+5=2y', slope: ['1/2', '5/2'], points: [-3, 1, 5, 5] },
};

const LINE_TUPLE_SHAPES = {
  general: { components: ['A', 'B', 'C'].map(createSymbol), template: formula`A x + B y + C = 0` },
  slope: { components: ['m', 'b'].map(createSymbol), template: formula`y = m x + b` },
  points: {
    components: ['x1', 'y1', 'x2', 'y2'].map(createSymbol),
    template: createList('plain', [
      createList('point', ['x1', 'y1'].map(createSymbol)),
      createList('point', ['x2', 'y2'].map(createSymbol)),
    ]),
  },
};

export const CIRCLE_TEMPLATE: Expr = formula`(x - a)^2 + (y - b)^2 = r^2`;

export const RADIUS_FIELD: Field = createNumberField('r', 'analytic.label.radius');

export function createCircleField(
  key: string = 'circle',
  labelKey: MessageKey = 'analytic.label.circle'
): TupleField {
  return {
    kind: 'tuple',
    key,
    label: createMessage(labelKey),
    components: ['a', 'b', 'r'].map(createSymbol),
    template: CIRCLE_TEMPLATE,
    equationExample: '(x-1)^2+(y+2)^2=9',
  };
}

export function createCoordinatesMode(
  template: Expr,
  fields: readonly Field[],
  example: Inputs
): Mode {
  const label = createMessage('analytic.mode.coordinates');
  return { id: 'coordinates', label, template, fields, example };
}

/** One mode for each LineFormat. `otherFields` and `otherInputs` follow the lines in each. */
export function createLineModes(
  lineKeys: readonly LineKey[],
  otherFields: readonly Field[] = [],
  otherInputs: Inputs = {}
): Mode[] {
  return LINE_FORMATS.map((format) => ({
    id: format,
    label: createMessage(`analytic.mode.${format}`),
    fields: [...lineKeys.map((key) => createLineField(key, format)), ...otherFields],
    example: {
      ...Object.fromEntries(lineKeys.map((key) => [key, EXAMPLE_LINES[key][format]])),
      ...otherInputs,
    },
  }));
}

function createLineField(key: LineKey, format: LineFormat): Field {
  const heading = { key, label: createMessage('analytic.label.line'), symbol: createSymbol(key) };
  if (format === 'text') return { ...heading, kind: 'equation' };
  return { ...heading, kind: 'tuple', ...LINE_TUPLE_SHAPES[format], equationExample: '2x-3y=6' };
}
