import fc from 'fast-check';
import { convertToDegrees, type Value } from '@/services/math';
import { convertToExactForm } from '@/services/math/printing/numberNotation';
import { printNotationAsText } from '@/services/math/printing/plainText';
import { MAX_TEXT_LENGTH } from '@/services/math/reader/characters';
import { readNumber } from '@/services/math/reader/readText';
import { getSolver } from '@/services/solver/catalog/registry';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';
import type { Branch, Mode, ScalarInput, SolveRequest } from '@/services/solver/core';
import { DEFAULT_MATH_SETTINGS, solveRequest } from '@/services/solver/solve';
import { generateSolvableRequest } from '../../random/requests';
import { assertProperty } from '../fault';
import { generatePositiveRequest } from '../generators/problems';
import { FIGURE_CLAIMS } from '../oracles/figureClaims';
import { createEnglishOptions } from '../printOptions';
import { createTrials } from '../trial';
import { solveAndVerify } from './solvers';

type Quantities = Record<string, Value>;

/** Inputs rounded to doubles move a double root by about the square root of their error. */
const TOLERANCE = 1e-5;

const UNDETERMINED_PATTERN = /^figure\.error\.add|^sequences\.error\.(samePosition|repeatedTerm)/;

/** A count of sides or terms has to come out as a whole number, which a rounded input prevents. */
const FRACTIONAL_COUNT_PATTERN = /^planner\.error\.derivedCount|^sequences\.error\.notATerm/;

/** Rounding an input can move it across the edge of what is solvable, but not this far. */
const ROUNDING_FACTORS = [1 - 1e-13, 1 + 1e-13];

/** A figure with a larger ratio of its quantities may be refused for lack of correct digits. */
const MAX_SCHOOL_RATIO = 1e5;

/** The reader refuses a numerator or a denominator that no double holds. */
const OVERLONG_LITERAL_PATTERN = /\d{309}/;

const PRINT_OPTIONS = createEnglishOptions({ decimals: 4, decimalMark: '.' });

/** A solved figure or sequence, and a request that gives other quantities of it. */
const ROUND_TRIP = fc
  .constantFrom(
    ...SOLVER_IDS.filter((solverId) => solverId in FIGURE_CLAIMS && solverId !== 'trigonometry')
  )
  .chain((solverId) =>
    fc.oneof(
      generateSolvableRequest(solverId),
      generatePositiveRequest(getSolver(solverId)).filter(isSolvable)
    )
  )
  .filter(({ mode }) => mode !== 'terms')
  .map((origin) => ({ origin, quantities: computeQuantities(origin) }))
  // A quantity of 0 cannot be an input, and marks a degenerate figure or an underflow.
  .filter(({ quantities }) => !Object.values(quantities).some(({ double }) => double === 0))
  .chain(({ origin, quantities }) => {
    const modes = getSolver(origin.solverId).modes.filter(({ fields }) =>
      fields.every(({ key, isOptional }) => isOptional || key in quantities)
    );
    const expected = Object.fromEntries(
      Object.entries(quantities).map(([key, value]) => [key, value.double])
    );
    const requests = fc.oneof(
      ...modes.map((mode) => ({
        arbitrary: generateRequest(origin, mode, quantities),
        weight: mode.id === 'any' ? modes.length : 1,
      }))
    );
    return fc.record({
      request: requests,
      angleUnit: fc.constantFrom('deg', 'rad'),
      expected: fc.constant(expected),
    });
  });

/** The figure exists, so a refusal other than "Not enough" is wrong, and so is a missing branch. */
export const ROUND_TRIP_TRIALS = createTrials(ROUND_TRIP, ({ request, angleUnit, expected }) => {
  const { status, message, steps, branches } = solveAndVerify(request, { angleUnit, pi: 'exact' });
  if (status === 'infinite' || UNDETERMINED_PATTERN.test(message?.key ?? '')) return;
  const hasRoundedInput = Object.values(request.inputs).some((input) => typeof input === 'number');
  if (hasRoundedInput && FRACTIONAL_COUNT_PATTERN.test(message?.key ?? '')) return;
  if (status !== 'ok' && isRefusalJustified(request, message?.key, expected)) return;
  assertProperty(status === 'ok', `Existing figure is refused with ${message?.key}`);
  if (steps.some(({ explanation }) => explanation.key === 'planner.step.dropSwapped')) return;
  // A branch may name the same figure's sides in another order, or give an angle's supplement.
  const expectedValues = Object.values(expected).flatMap((value) => [value, 180 - value]);
  // No digit within the error bound of an answer is shown.
  const isExpected = ({ double, error }: Value): boolean =>
    expectedValues.some((value) => isClose(double, value) || Math.abs(double - value) <= error);
  const hasExpectedBranch = branches.some((branch) =>
    Object.entries(listAnswerValues(branch)).every(
      ([key, value]) => !(key in expected) || isExpected(value)
    )
  );
  assertProperty(hasExpectedBranch, 'Existing figure is not among the branches');
});

function isSolvable(request: SolveRequest): boolean {
  return solveRequest(request, DEFAULT_MATH_SETTINGS).status === 'ok';
}

function isRefusalJustified(
  request: SolveRequest,
  messageKey: string | undefined,
  expected: Record<string, number>
): boolean {
  if (messageKey === 'math.error.cancellation') {
    const sizes = Object.values(expected).map(Math.abs);
    return Math.max(...sizes) > MAX_SCHOOL_RATIO * Math.min(...sizes);
  }
  const { inputs } = request;
  return Object.entries(inputs).some(
    ([key, input]) =>
      typeof input === 'number' &&
      ROUNDING_FACTORS.some((factor) =>
        isSolvable({ ...request, inputs: { ...inputs, [key]: input * factor } })
      )
  );
}

function generateRequest(
  origin: SolveRequest,
  mode: Mode,
  quantities: Quantities
): fc.Arbitrary<SolveRequest> {
  const keys = mode.fields.map(({ key }) => key).filter((key) => key in quantities);
  const knownCount = Math.min(Object.keys(mode.example).length, keys.length);
  const chosenKeys =
    mode.id === 'any'
      ? fc.subarray(keys, {
          minLength: knownCount,
          maxLength: Math.min(knownCount + 1, keys.length),
        })
      : fc.constant(keys);
  return chosenKeys.map((knownKeys) => ({
    ...origin,
    mode: mode.id,
    inputs: Object.fromEntries(knownKeys.map((key) => [key, printInput(quantities[key])])),
  }));
}

function computeQuantities(request: SolveRequest): Quantities {
  const { branches } = solveRequest(request, DEFAULT_MATH_SETTINGS);
  const branch = branches[branches.length - 1];
  const givenEntries = Object.entries(request.inputs)
    .map(([key, input]) => [key, readNumber(String(input)).value] as const)
    // A redundant input may be a mere rounding of the figure's size.
    .filter(([key, { double }]) => isClose(branch.figure?.[key]?.size ?? double, double));
  return { ...Object.fromEntries(givenEntries), ...listAnswerValues(branch) };
}

function isClose(actual: number, expected: number): boolean {
  return Math.abs(actual - expected) <= TOLERANCE * Math.abs(expected);
}

function listAnswerValues({ answers }: Branch): Quantities {
  const entries = answers.flatMap(({ key, data }) => {
    if (data.kind === 'angle') return [[key, convertToDegrees(data.value, data.unit)]];
    return data.kind === 'number' ? [[key, data.value]] : [];
  });
  return Object.fromEntries(entries);
}

function printInput(value: Value): ScalarInput {
  const exactForm = convertToExactForm(value, PRINT_OPTIONS);
  const text = exactForm && printNotationAsText(exactForm);
  const isReadable = text && text.length <= MAX_TEXT_LENGTH && !OVERLONG_LITERAL_PATTERN.test(text);
  return isReadable ? text : value.double;
}
