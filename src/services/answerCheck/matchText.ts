import type { PrintOptions } from '@/services/math/printing/notation';
import type { Answer } from '@/services/solver/core';
import { normalizeAnswerText } from './answerSpelling';
import { isCorrectMatch, type Match } from './match';
import { matchFormula, readTypedFormula } from './matchEquations';
import { matchFactorization } from './matchFactorization';
import { matchNumber, matchTuple, matchUnordered } from './matchNumbers';
import { matchQuantities } from './matchQuantities';
import { matchSet } from './matchSet';
import { isInForm, type RequiredForm } from './requiredForms';
import { readTypedPoints, readTypedRoots, readTypedTuple } from './typedValues';

export interface ExpectedAnswer {
  readonly answer: Answer;
  /** Every answer of the branch that `answer` belongs to. */
  readonly branchAnswers: readonly Answer[];
  readonly form: RequiredForm | undefined;
}

/** Compares typed text with an answer of any kind. Throws if the text cannot be read. */
export function matchText(
  typedText: string,
  { answer, branchAnswers, form }: ExpectedAnswer,
  options: PrintOptions
): Match {
  const { data } = answer;
  const text = normalizeAnswerText(typedText, options);
  switch (data.kind) {
    case 'number':
    case 'integer':
    case 'angle':
      return matchQuantities(text, answer, branchAnswers, options);
    case 'factors':
      return matchFactorization(text, data.primePowers, options);
    case 'roots':
      return matchUnordered(
        readTypedRoots(text, data.values.length, options),
        data.values,
        matchNumber
      );
    case 'tuple':
      return matchTuple(readTypedTuple(text, data.values.length, options), data.values);
    case 'points':
      return matchUnordered(readTypedPoints(text, options), data.points, matchTuple);
    case 'set':
      return matchSet(text, data.intervals, options);
    case 'line':
    case 'circle':
    case 'generalCircle':
    case 'expression': {
      // A formula has no conjunctions, and its "+-" adds a negative term.
      const typed = readTypedFormula(typedText, answer, options);
      const match = matchFormula(typed, data);
      return form && isCorrectMatch(match) && !isInForm(typed, form) ? 'wrongForm' : match;
    }
    case 'choice':
    case 'undefined':
      return 'wrong';
  }
}
