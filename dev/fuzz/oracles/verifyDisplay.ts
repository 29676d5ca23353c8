import type { Expr, Message } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { printText } from '@/services/math/printing/printText';
import { speakExpr, speakMessage } from '@/services/math/printing/speech';
import { getStepLines, type Solution } from '@/services/solver/core';
import { typesetFormula, typesetSentence, type TypesetFormula } from '@/services/typesetting';
import { assertProperty } from '../fault';

const BROKEN_TEXT_PATTERN =
  /NaN|Infinity|undefined(?![ .,:]|$)|\[object|\{\{|\de[-+]\d|\b[a-z]+\.[a-z]+[.A-Z]\w+/;

const UNTIDY_PATTERNS = {
  'adjacent signs': /[+−·±] ?−/,
  'coefficient 1': /(?<![\d.,/^_a-zA-Z√])1[a-z]\b/,
  'negative zero': /(?<![\d)] )−0(?:[.,]0+)?(?![.,]?\d)/,
};

/** A phone's width, in font units. */
const LINE_WIDTH = 16_000;
const WORD_PLACEHOLDER = 'word';

/**
 * Throws Fault if the text of `solution` shows a programming error. A typed equation is quoted as
 * it is, so `expectsTidyText` has to be false if that is untidy itself.
 */
export function verifyText(
  solution: Solution,
  options: PrintOptions,
  expectsTidyText: boolean
): void {
  const texts = [
    ...listMessages(solution).map(options.translate),
    ...listFormulas(solution).map((expr) => printText(expr, options)),
  ].map(removeQuotations);
  texts.forEach(assertIntactText);
  if (!expectsTidyText) return;
  for (const [name, pattern] of Object.entries(UNTIDY_PATTERNS)) {
    const text = texts.find((candidate) => pattern.test(candidate));
    assertProperty(text === undefined, `Untidy text, ${name}`, { text });
  }
}

/** Throws Fault if `solution` cannot be spoken or typeset. */
export function verifyRendering(solution: Solution, options: PrintOptions): void {
  for (const message of listMessages(solution)) {
    assertIntactText(removeQuotations(speakMessage(message, options)));
    for (const part of typesetSentence(message, options)) {
      if (typeof part !== 'string') assertFiniteLayout(part);
    }
  }
  for (const expr of listFormulas(solution)) {
    assertIntactText(speakExpr(expr, options));
    const typeset = typesetFormula(
      expr,
      { ...options, translate: () => WORD_PLACEHOLDER },
      LINE_WIDTH
    );
    assertFiniteLayout(typeset);
    // A character without an outline is set as a word.
    const word = typeset.words.find(({ text }) => text !== WORD_PLACEHOLDER);
    assertProperty(word === undefined, `Missing glyph ${word?.text}`);
  }
}

export function assertIntactMessage(message: Message, options: PrintOptions): void {
  assertIntactText(removeQuotations(options.translate(message)));
}

function assertIntactText(text: string): void {
  assertProperty(!BROKEN_TEXT_PATTERN.test(text), 'Broken text', { text });
}

function assertFiniteLayout({ path, tintedPath, width, ascent, descent }: TypesetFormula): void {
  const isFinite =
    Number.isFinite(width + ascent + descent) &&
    !path.includes('NaN') &&
    !tintedPath.includes('NaN');
  assertProperty(isFinite, 'Layout is not finite');
}

/** A refusal may quote the user's own text. */
function removeQuotations(text: string): string {
  return text.replace(/“.*”/, '');
}

function listMessages({ message, issues, notes, steps, branches }: Solution): Message[] {
  return [
    message,
    ...issues.map((issue) => issue.message),
    ...notes,
    ...steps.flatMap((step) => [step.explanation, step.rearrangement]),
    ...branches.flatMap((branch) => branch.answers.map((answer) => answer.label)),
  ].filter((part) => part !== null && part !== undefined);
}

function listFormulas({ statement, steps, branches, graph }: Solution): Expr[] {
  return [
    statement,
    ...steps.flatMap((step) => [step.premise, ...getStepLines(step)]),
    ...branches.flatMap((branch) => branch.answers.flatMap((answer) => answer.lines)),
    ...(graph?.objects.map((object) => object.caption) ?? []),
  ].filter((part) => part !== null && part !== undefined);
}
