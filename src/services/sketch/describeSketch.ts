import { createList, createMessage, type Message } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { speakMessage } from '@/services/math/printing/speech';
import type { Annotation, SketchPlan } from './planSketch';

/** The sketch in words, for a screen reader. */
export function describeSketch(plan: SketchPlan, options: PrintOptions): string {
  const { solverId, annotations, isNotToScale } = plan;
  const given = annotations.filter(({ emphasis }) => emphasis !== 'plain');
  const others = annotations.filter(({ emphasis }) => emphasis === 'plain');
  const sentences = [
    createMessage('sketch.title', { figure: createMessage(`solver.${solverId}`) }),
    ...describeAnnotations('sketch.given', given),
    ...describeAnnotations('sketch.marked', others),
    ...(isNotToScale ? [createMessage('sketch.notToScale')] : []),
  ];
  return sentences.map((message) => speakMessage(message, options)).join(' ');
}

function describeAnnotations(key: Message['key'], annotations: readonly Annotation[]): Message[] {
  if (annotations.length === 0) return [];
  const labels = annotations.map(({ label }) => label);
  return [createMessage(key, { quantities: createList('plain', labels) })];
}
