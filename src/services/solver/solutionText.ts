import { createMessage, type Expr, type Message } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { printText } from '@/services/math/printing/printText';
import { getStepLines, type Answer, type Solution, type Step } from './core';

/** The message, the answers and the notes of `solution` as plain text. */
export function printAnswers(
  { message, branches, notes }: Solution,
  options: PrintOptions
): string {
  const branchLines = branches.flatMap(({ answers }, index) => [
    ...(branches.length > 1 ? [printBranchHeading(index, options)] : []),
    ...answers.map((answer) => printAnswer(answer, options)),
  ]);
  return [...printParts([message], options), ...branchLines, ...printParts(notes, options)].join(
    '\n'
  );
}

/** The problem, every step and the answers of `solution` as plain text. */
export function printWorking(solution: Solution, options: PrintOptions): string {
  const stepLines = solution.steps.flatMap((step, index, steps) => {
    const { branchIndex } = step;
    const startsBranch = branchIndex !== undefined && branchIndex !== steps[index - 1]?.branchIndex;
    return [
      ...(startsBranch ? [printBranchHeading(branchIndex, options)] : []),
      `${index + 1}. ${printStep(step, options)}`,
    ];
  });
  const paragraphs = [
    ...printParts([solution.statement], options),
    stepLines.join('\n'),
    printAnswers(solution, options),
  ];
  return paragraphs.filter((paragraph) => paragraph !== '').join('\n\n');
}

export function printStep(step: Step, options: PrintOptions): string {
  return printParts(
    [step.explanation, step.premise, step.rearrangement, ...getStepLines(step)],
    options
  ).join('\n   ');
}

function printAnswer({ label, lines }: Answer, options: PrintOptions): string {
  return `${options.translate(label)}: ${printParts(lines, options).join('; ')}`;
}

function printBranchHeading(branchIndex: number, options: PrintOptions): string {
  return options.translate(createMessage('solve.branchHeading', { number: branchIndex + 1 }));
}

function printParts(
  parts: readonly (Expr | Message | null | undefined)[],
  options: PrintOptions
): string[] {
  return parts
    .filter((part) => part !== null && part !== undefined)
    .map((part) => ('kind' in part ? printText(part, options) : options.translate(part)));
}
