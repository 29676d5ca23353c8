import { createMessage } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { printText } from '@/services/math/printing/printText';
import { getStepLines, type Answer, type Solution, type Step } from './core';

const STEP_LINE_BREAK = '\n   ';

/** The message, the answers and the notes of `solution` as plain text. */
export function printAnswers(
  { message, branches, notes }: Solution,
  options: PrintOptions
): string {
  const lines = message ? [options.translate(message)] : [];
  branches.forEach(({ answers }, index) => {
    if (branches.length > 1) lines.push(printBranchHeading(index, options));
    answers.forEach((answer) => lines.push(printAnswer(answer, options)));
  });
  notes.forEach((note) => lines.push(options.translate(note)));
  return lines.join('\n');
}

/** The problem, every step and the answers of `solution` as plain text. */
export function printWorking(solution: Solution, options: PrintOptions): string {
  const paragraphs = [
    solution.statement ? printText(solution.statement, options) : '',
    printSteps(solution.steps, options),
    printAnswers(solution, options),
  ];
  return paragraphs.filter((paragraph) => paragraph !== '').join('\n\n');
}

export function printStep(step: Step, options: PrintOptions): string {
  let text = options.translate(step.explanation);
  if (step.premise) text += STEP_LINE_BREAK + printText(step.premise, options);
  if (step.rearrangement) text += STEP_LINE_BREAK + options.translate(step.rearrangement);
  for (const line of getStepLines(step)) text += STEP_LINE_BREAK + printText(line, options);
  return text;
}

function printSteps(steps: readonly Step[], options: PrintOptions): string {
  const lines: string[] = [];
  steps.forEach((step, index) => {
    const { branchIndex } = step;
    const startsBranch = branchIndex !== undefined && branchIndex !== steps[index - 1]?.branchIndex;
    if (startsBranch) lines.push(printBranchHeading(branchIndex, options));
    lines.push(`${index + 1}. ${printStep(step, options)}`);
  });
  return lines.join('\n');
}

function printAnswer({ label, lines }: Answer, options: PrintOptions): string {
  return `${options.translate(label)}: ${lines.map((line) => printText(line, options)).join('; ')}`;
}

function printBranchHeading(branchIndex: number, options: PrintOptions): string {
  return options.translate(createMessage('solve.branchHeading', { number: branchIndex + 1 }));
}
