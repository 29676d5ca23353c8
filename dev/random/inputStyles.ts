import fc from 'fast-check';
import { MAX_TEXT_LENGTH } from '@/services/math/reader/characters';
import { MAX_NESTING_DEPTH } from '@/services/math/reader/parser';
import { generateFromTemplate } from './schoolEquations';

/**
 * One way to write inputs. A number stays near `value` and an equation only gains terms of degree
 * 0 or 1, so that a solvable problem usually stays solvable.
 */
export interface InputStyle {
  readonly name: string;
  /** Multiplies every number of a problem, except its angles. */
  readonly scale?: number;
  readonly generateNumber: (value: number) => fc.Arbitrary<string>;
  /** The default appends a term in x with a coefficient from `generateNumber`. */
  readonly generateEquation?: (equation: string) => fc.Arbitrary<string>;
}

const RADICANDS = [2, 3, 5, 7, 11, 13, 17, 19];

/** Leaves room for the equation or the factor around a long decimal. */
const MAX_DECIMAL_PLACES = MAX_TEXT_LENGTH - 40;

export const SMALL_STYLE: InputStyle = {
  name: 'small',
  generateNumber: (value) =>
    generateNearbyValue(value).chain((nearbyValue) =>
      Math.abs(value) < 1
        ? fc.constant(nearbyValue.toFixed(2))
        : fc.constantFrom(
            nearbyValue.toFixed(0),
            nearbyValue.toFixed(1),
            `${Math.round(nearbyValue * 4)}/4`
          )
    ),
};

/** Each style takes one dimension of the input to its limit. */
export const LARGE_STYLES: readonly InputStyle[] = [
  {
    name: 'long text',
    generateNumber: (value) => generateLongText(value.toFixed(2), '+1/N/N-1/N/N'),
    generateEquation: (equation) => generateLongText(equation, '+D(x-N)-x/N'),
  },
  {
    name: 'deep brackets',
    generateNumber: (value) => generateNestedText(value.toFixed(2), '(', '+1/N/N/N)'),
    generateEquation: (equation) =>
      generateNestedText('x', 'N(', '+N)/N').map((term) => `${equation}+${term}`),
  },
  {
    name: 'large values',
    scale: 1e11,
    generateNumber: (value) =>
      generateNearbyValue(value).map((nearbyValue) => nearbyValue.toFixed(0)),
  },
  { name: 'ten decimal places', generateNumber: (value) => generateDecimal(value, 10, 10) },
  {
    name: 'long decimals',
    generateNumber: (value) => generateDecimal(value, 20, MAX_DECIMAL_PLACES),
  },
  {
    name: 'distinct roots',
    generateNumber: (value) =>
      fc
        .shuffledSubarray(RADICANDS, { minLength: 2 })
        .map((radicands) =>
          [value.toFixed(1), ...radicands.map((radicand) => `√(${radicand})/100`)].join('+')
        ),
  },
];

export function generateArray<Item>(
  item: fc.Arbitrary<Item>,
  length: number
): fc.Arbitrary<Item[]> {
  return fc.array(item, { minLength: length, maxLength: length });
}

/** Within 20% of `value`. */
function generateNearbyValue(value: number): fc.Arbitrary<number> {
  return fc.integer({ min: 0.8e13, max: 1.2e13 }).map((factor) => (value * factor) / 1e13);
}

function generateDecimal(
  value: number,
  minPlaces: number,
  maxPlaces: number
): fc.Arbitrary<string> {
  return fc
    .array(fc.nat(9), { minLength: minPlaces - 1, maxLength: maxPlaces - 1, size: 'max' })
    .map((digits) => value.toFixed(1) + digits.join(''));
}

/** Appends terms to `prefix` for as long as they fit in MAX_TEXT_LENGTH. */
function generateLongText(prefix: string, termTemplate: string): fc.Arbitrary<string> {
  const termCount = Math.ceil(MAX_TEXT_LENGTH / termTemplate.length);
  return generateArray(generateFromTemplate(termTemplate), termCount).map((terms) =>
    terms.reduce(
      (text, term) => (text.length + term.length > MAX_TEXT_LENGTH ? text : text + term),
      prefix
    )
  );
}

function generateNestedText(
  innerText: string,
  openTemplate: string,
  closeTemplate: string
): fc.Arbitrary<string> {
  const level = fc.tuple(generateFromTemplate(openTemplate), generateFromTemplate(closeTemplate));
  return generateArray(level, MAX_NESTING_DEPTH).map((levels) =>
    levels.reduce((text, [open, close]) => open + text + close, innerText)
  );
}
