import fc from 'fast-check';
import { checkAnswer, type Verdict } from '@/services/answerCheck/checkAnswer';
import type { Expr } from '@/services/math';
import { printText } from '@/services/math/printing/printText';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';
import type { Answer } from '@/services/solver/core';
import { solveRequest } from '@/services/solver/solve';
import { generateSolvableRequest } from '../../random/requests';
import { assertProperty } from '../fault';
import { HOSTILE_NUMBER } from '../generators/numbers';
import { MATH_SETTINGS } from '../generators/problems';
import { GARBAGE_TEXT, mutateText } from '../generators/text';
import { assertIntactMessage } from '../oracles/verifyDisplay';
import { createEnglishOptions, NUMBER_FORMAT } from '../printOptions';
import { createTrials } from '../trial';

/** A question, its answer as the app shows it, and some other text. */
const ATTEMPTS = fc
  .tuple(
    fc.constantFrom(...SOLVER_IDS).chain(generateSolvableRequest),
    MATH_SETTINGS,
    NUMBER_FORMAT.filter(({ decimals }) => decimals >= 4)
  )
  .map(([request, settings, format]) => {
    const answers = solveRequest(request, settings).branches.flatMap((branch) => branch.answers);
    return answers.flatMap((answer) =>
      listShownForms(answer).map((lines) => ({
        question: { request, answerKey: answer.key, settings },
        format,
        lines,
      }))
    );
  })
  .filter((candidates) => candidates.length > 0)
  .chain((candidates) => fc.constantFrom(...candidates))
  .chain(({ question, format, lines }) => {
    const shownText = lines.map((line) => printText(line, createEnglishOptions(format))).join('; ');
    return fc
      .oneof(
        { arbitrary: mutateText(fc.constant(shownText)), weight: 3 },
        GARBAGE_TEXT,
        HOSTILE_NUMBER
      )
      .map((otherText) => ({ question, format, shownText, otherText }));
  });

export const ANSWER_CHECK_TRIALS = createTrials(
  ATTEMPTS,
  ({ question, format, shownText, otherText }) => {
    const options = createEnglishOptions(format);
    const checkText = (text: string): Verdict =>
      checkAnswer(question, { kind: 'text', text }, options);
    const otherVerdict = checkText(otherText);
    const messages =
      otherVerdict.kind === 'unreadable' ? [otherVerdict.issue.message] : otherVerdict.messages;
    messages.forEach((message) => assertIntactMessage(message, options));
    const verdict = checkText(shownText);
    assertProperty(
      verdict.kind === 'correct',
      `Shown ${question.answerKey} is judged ${verdict.kind}`,
      verdict
    );
  }
);

/** Each form is the lines that together state the whole answer. */
function listShownForms({ data, lines }: Answer): (readonly Expr[])[] {
  if (data.kind === 'choice' || data.kind === 'undefined' || lines.some(isInWords)) return [];
  if (data.kind === 'roots' || data.kind === 'points') return [lines];
  return (data.kind === 'set' ? lines.slice(0, 1) : lines).map((line) => [line]);
}

/** Such an answer, like "no real roots", is given with a button. */
function isInWords(line: Expr): boolean {
  return line.kind === 'words' || (line.kind === 'phrase' && line.items.every(isInWords));
}
