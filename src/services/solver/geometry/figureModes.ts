import { createMessage, type Message, type MessageKey } from '@/services/math';
import type { Field, Mode } from '../core';
import { ANY_MODE_ID, createFields, createKnownsMode, type Sample } from '../planner';
import type { Figure } from './figure';

const UNIT_FIELD: Field = {
  key: 'unit',
  kind: 'lengthUnit',
  label: createMessage('figure.unit'),
  isOptional: true,
};

/** The labels that can come second in the name of a mode, where their case may differ. */
const SECOND_LABEL_KEYS: Partial<Record<MessageKey, MessageKey>> = {
  'quantity.angle': 'figure.mode.angle',
  'quantity.arc': 'figure.mode.arc',
  'quantity.area': 'figure.mode.area',
  'quantity.diagonal': 'figure.mode.diagonal',
  'quantity.faceHeight': 'figure.mode.faceHeight',
  'quantity.height': 'figure.mode.height',
  'quantity.lateralEdge': 'figure.mode.lateralEdge',
  'quantity.perimeter': 'figure.mode.perimeter',
  'quantity.slant': 'figure.mode.slant',
  'quantity.surface': 'figure.mode.surface',
  'quantity.volume': 'figure.mode.volume',
  'quantity.width': 'figure.mode.width',
};

export function listInputKeys({ quantities }: Figure): string[] {
  return Object.keys(quantities).filter(
    (key) => quantities[key].labelKey && !quantities[key].isResultOnly
  );
}

/** Modes are named in words if that is short and unambiguous for all of them, else by symbols. */
export function createFigureModes(figure: Figure): Mode[] {
  const wordLabels = figure.modes.flatMap((example) => createWordLabel(figure, example) ?? []);
  const [first, ...others] = figure.modes.map((example, index) => {
    const mode = createKnownsMode(figure, example, [UNIT_FIELD]);
    return wordLabels.length === figure.modes.length ? { ...mode, label: wordLabels[index] } : mode;
  });
  if (!figure.anyExample) return [first, ...others];
  const fields = createFields(figure, listInputKeys(figure));
  const anyMode: Mode = {
    id: ANY_MODE_ID,
    label: createMessage('figure.mode.any'),
    fields: [...fields.map((field) => ({ ...field, isOptional: true })), UNIT_FIELD],
    example: figure.anyExample,
  };
  return [first, anyMode, ...others];
}

function createWordLabel(figure: Figure, example: Sample): Message | null {
  const [first, second, third] = createFields(figure, Object.keys(example));
  if (!second) return first.label;
  const secondKey = SECOND_LABEL_KEYS[second.label.key];
  if (third || !secondKey || first.label.key === second.label.key) return null;
  return createMessage('figure.mode.pair', {
    first: first.label,
    second: createMessage(secondKey),
  });
}
