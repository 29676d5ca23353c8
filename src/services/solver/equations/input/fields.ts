import {
  createMessage,
  createSymbol,
  type ComparisonOperator,
  type Expr,
  type MessageKey,
  type Value,
} from '@/services/math';
import {
  getChoiceInput,
  getNumberInput,
  type Field,
  type Inputs,
  type Mode,
  type Problem,
} from '../../core';

/** The id of every mode with typed input, and the key of its field if it has only one. */
export const TEXT_KEY = 'text';

const OPERATORS_BY_ID: Readonly<Record<string, ComparisonOperator>> = {
  '<': '<',
  '<=': '≤',
  '>': '>',
  '>=': '≥',
};

export const RELATION_FIELD: Field = {
  kind: 'choice',
  key: 'relation',
  label: createMessage('equations.label.relation'),
  options: [
    { id: '<', label: createMessage('equations.relation.less') },
    { id: '<=', label: createMessage('equations.relation.lessOrEqual') },
    { id: '>', label: createMessage('equations.relation.greater') },
    { id: '>=', label: createMessage('equations.relation.greaterOrEqual') },
  ].map((option) => ({ ...option, symbol: OPERATORS_BY_ID[option.id] })),
};

export function createNumberField(key: string, labelKey: MessageKey): Field {
  return { kind: 'number', key, label: createMessage(labelKey), symbol: createSymbol(key) };
}

export function createCoefficientFields(keys: readonly string[]): Field[] {
  return keys.map((key) => createNumberField(key, 'equations.label.coefficient'));
}

export function createEquationField(key: string, labelKey: MessageKey): Field {
  return { kind: 'equation', key, label: createMessage(labelKey) };
}

export function createCoefficientsMode(
  template: Expr,
  fields: readonly Field[],
  example: Inputs
): Mode {
  const label = createMessage('equations.mode.coefficients');
  return { id: 'coefficients', label, template, fields, example };
}

export function createTextMode(labelKey: MessageKey, exampleText: string): Mode {
  return {
    id: TEXT_KEY,
    label: createMessage('equations.mode.text'),
    fields: [createEquationField(TEXT_KEY, labelKey)],
    example: { [TEXT_KEY]: exampleText },
  };
}

export function isTextMode(problem: Problem): boolean {
  return problem.mode.id === TEXT_KEY;
}

/** The values of the mode's number fields, in their order. */
export function listNumberInputs(problem: Problem): Value[] {
  return problem.mode.fields
    .filter((field) => field.kind === 'number')
    .map((field) => getNumberInput(problem, field.key));
}

export function getOperatorInput(problem: Problem): ComparisonOperator {
  return OPERATORS_BY_ID[getChoiceInput(problem, RELATION_FIELD.key)];
}
