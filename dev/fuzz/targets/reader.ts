import fc from 'fast-check';
import { printText } from '@/services/math/printing/printText';
import { speakExpr } from '@/services/math/printing/speech';
import { canonicalizeText, localizeText } from '@/services/math/reader/canonicalText';
import { getReadIssue } from '@/services/math/reader/readError';
import { readEquation, readNumber } from '@/services/math/reader/readText';
import { detectEquationRequest } from '@/services/solver/equations/detectEquationRequest';
import { typesetFormula } from '@/services/typesetting';
import { assertProperty } from '../fault';
import { generateEquation } from '../generators/equations';
import { HOSTILE_NUMBER, SCHOOL_MAGNITUDE } from '../generators/numbers';
import { DIGIT_GROUP_TEXT, GARBAGE_TEXT, mutateText } from '../generators/text';
import { evaluateBall, findSign, subtractBalls } from '../oracles/ball';
import { convertAnswerToBall } from '../oracles/bindings';
import { assertIntactMessage } from '../oracles/verifyDisplay';
import { createEnglishOptions, NUMBER_FORMAT, type NumberFormat } from '../printOptions';
import { createTrials } from '../trial';

const ARITHMETIC_TEXT = fc
  .array(fc.tuple(fc.constantFrom('+', '-', '*', '/', ':', '^', '*√', '/-'), HOSTILE_NUMBER), {
    minLength: 1,
    maxLength: 3,
  })
  .map((parts) => parts.flat().slice(1).join(''));

const NUMBER_TEXT = fc.oneof(
  ARITHMETIC_TEXT,
  mutateText(HOSTILE_NUMBER),
  DIGIT_GROUP_TEXT,
  GARBAGE_TEXT
);
const EQUATION_TEXT = fc.oneof(
  mutateText(generateEquation('quadratic-equation', 'text', SCHOOL_MAGNITUDE)),
  GARBAGE_TEXT
);

/** The locales differ in their group separator, decimal mark and minus sign. */
const LOCALE_FORMATS = ['en', 'de', 'de-CH', 'fr', 'pl', 'sv'].map(
  (locale) => new Intl.NumberFormat(locale, { maximumFractionDigits: 6 })
);

/** The reader asks what such a number means. */
const AMBIGUOUS_PATTERN = /^\D?\d{1,3}[.,]\d{3}$/;

const LOCALIZED_NUMBER = fc
  .tuple(fc.constantFrom(...LOCALE_FORMATS), fc.integer(), fc.nat(6), fc.nat(6))
  .map(([localeFormat, digits, droppedCount, placeCount]) => {
    const expected = Math.trunc(digits / 10 ** droppedCount) / 10 ** placeCount;
    const decimalMark = localeFormat.format(0.5).includes(',') ? (',' as const) : ('.' as const);
    return { text: localeFormat.format(expected), decimalMark, expected };
  })
  .filter(({ text }) => !AMBIGUOUS_PATTERN.test(text));

export const READER_TRIALS = fc.oneof(
  { arbitrary: createTrials(fc.tuple(NUMBER_TEXT, NUMBER_FORMAT), verifyNumberText), weight: 3 },
  createTrials(fc.tuple(EQUATION_TEXT, NUMBER_FORMAT), verifyEquationText),
  createTrials(LOCALIZED_NUMBER, ({ text, decimalMark, expected }) =>
    assertProperty(
      readNumber(text, { decimalMark }).value.double === expected,
      'Localized number is misread'
    )
  )
);

function verifyNumberText([text, format]: [string, NumberFormat]): void {
  const typed = readOrRefuse(() => readNumber(text, format), format);
  if (typed === null) return;
  const { double } = typed.value;
  const error = subtractBalls(evaluateBall(typed.expr), convertAnswerToBall(typed.value));
  assertProperty(!findSign(error), 'Value differs from its expression', { double });
  const canonical = canonicalizeText(text, format.decimalMark);
  assertProperty(
    readNumber(canonical).value.double === double,
    'Canonical text has another value',
    { canonical }
  );
  const localized = localizeText(canonical, format.decimalMark);
  assertProperty(
    readNumber(localized, format).value.double === double,
    'Localized text has another value',
    { localized }
  );
}

/** The search field and the preview process an equation at every key press. */
function verifyEquationText([text, format]: [string, NumberFormat]): void {
  detectEquationRequest(text, format.decimalMark);
  const expr = readOrRefuse(() => readEquation(text, format), format);
  if (expr === null) return;
  const options = createEnglishOptions(format);
  assertProperty(
    printText(expr, options) !== '' && speakExpr(expr, options) !== '',
    'Preview is empty'
  );
  assertProperty(Number.isFinite(typesetFormula(expr, options).width), 'Layout is not finite');
}

/** Null if `read` refuses its text with a message. Any other error is rethrown. */
function readOrRefuse<Result>(read: () => Result, format: NumberFormat): Result | null {
  try {
    return read();
  } catch (error) {
    assertIntactMessage(getReadIssue(error).message, createEnglishOptions(format));
    return null;
  }
}
