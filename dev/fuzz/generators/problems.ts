import fc from 'fast-check';
import { getSolver } from '@/services/solver/catalog/registry';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';
import type {
  Field,
  Inputs,
  InputValue,
  MathSettings,
  Mode,
  Solver,
  SolveRequest,
} from '@/services/solver/core';
import { listUnits } from '@/services/units/unitTable';
import { generateArray, LARGE_STYLES, SMALL_STYLE } from '../../random/inputStyles';
import { generateInputs, listMethodIds } from '../../random/requests';
import { generateEquation } from './equations';
import {
  HOSTILE_MAGNITUDE,
  HOSTILE_NUMBER,
  SCHOOL_MAGNITUDE,
  SCHOOL_NUMBER,
  SMALL_INTEGER,
} from './numbers';
import { GARBAGE_TEXT, mutateText } from './text';

interface GeneratedProblem {
  readonly request: SolveRequest;
  readonly settings: MathSettings;
  /** True if an input was damaged, so that it may be untidy itself. */
  readonly isMutated: boolean;
}

/** The values for number fields, and the positive values for the numbers within an equation. */
interface NumberSource {
  readonly number: fc.Arbitrary<string>;
  readonly magnitude: fc.Arbitrary<string>;
}

const TIE_SOURCE: NumberSource = {
  number: SMALL_INTEGER,
  magnitude: fc.constantFrom('2', '3', '4', '6'),
};
const SCHOOL_SOURCE: NumberSource = { number: SCHOOL_NUMBER, magnitude: SCHOOL_MAGNITUDE };
const POSITIVE_SOURCE: NumberSource = { number: SCHOOL_MAGNITUDE, magnitude: SCHOOL_MAGNITUDE };
const HOSTILE_SOURCE: NumberSource = { number: HOSTILE_NUMBER, magnitude: HOSTILE_MAGNITUDE };

/** Small multiples of one hostile value, which give ties at that scale. */
const SCALED_SOURCE: fc.Arbitrary<NumberSource> = HOSTILE_MAGNITUDE.map((scale) => ({
  number: SMALL_INTEGER.map((factor) => `${factor}*(${scale})`),
  magnitude: TIE_SOURCE.magnitude.map((factor) => `${factor}*(${scale})`),
}));

const MALFORMED_INPUT: fc.Arbitrary<InputValue> = fc.oneof(
  GARBAGE_TEXT,
  fc.double(),
  fc.array(fc.oneof(SCHOOL_NUMBER, GARBAGE_TEXT), { maxLength: 12 })
);

export const MATH_SETTINGS: fc.Arbitrary<MathSettings> = fc.record({
  angleUnit: fc.constantFrom('deg', 'rad'),
  pi: fc.constantFrom('exact', 'exact', '3.14', '22/7'),
});

/** A problem for any solver, in any mode and by any method. Typed equations get a larger share. */
export const PROBLEM: fc.Arbitrary<GeneratedProblem> = fc.oneof(
  ...SOLVER_IDS.map(getSolver).flatMap((solver) =>
    solver.modes.map((mode) => ({
      arbitrary: generateProblem(solver, mode),
      weight: getWeight(solver, mode),
    }))
  )
);

/** Independent positive values in the solver's first mode, which give figures of any shape. */
export function generatePositiveRequest(solver: Solver): fc.Arbitrary<SolveRequest> {
  const [mode] = solver.modes;
  const requiredFields = mode.fields.filter((field) => !field.isOptional);
  return generateModeInputs(solver, { ...mode, fields: requiredFields }, POSITIVE_SOURCE).map(
    (inputs) => ({ solverId: solver.id, mode: mode.id, method: null, inputs })
  );
}

function getWeight(solver: Solver, mode: Mode): number {
  const hasOpenInput = mode.id === 'any' || mode.fields.some(({ key }) => key === 'text');
  return (hasOpenInput ? 4 : 1) * listMethodIds(solver).length * Math.ceil(4 / solver.modes.length);
}

function generateProblem(solver: Solver, mode: Mode): fc.Arbitrary<GeneratedProblem> {
  const generateFrom = (source: NumberSource): fc.Arbitrary<Inputs> =>
    generateModeInputs(solver, mode, source);
  const solvableInputs = generateInputs(solver, mode, SMALL_STYLE);
  const intactInputs = fc.oneof(
    { arbitrary: solvableInputs, weight: 6 },
    {
      arbitrary: fc.oneof(...[TIE_SOURCE, SCHOOL_SOURCE, POSITIVE_SOURCE].map(generateFrom)),
      weight: 18,
    },
    { arbitrary: generateFrom(HOSTILE_SOURCE), weight: 4 },
    { arbitrary: SCALED_SOURCE.chain(generateFrom), weight: 4 },
    {
      arbitrary: replaceOneInput(mode, solvableInputs, (field) =>
        generateFieldInput(solver, field, HOSTILE_SOURCE)
      ),
      weight: 6,
    },
    fc.oneof(...LARGE_STYLES.map((style) => generateInputs(solver, mode, style)))
  );
  const mutatedInputs = replaceOneInput(mode, solvableInputs, (field) =>
    fc.oneof(MALFORMED_INPUT, {
      arbitrary: mutateText(generateFieldInput(solver, field, SCHOOL_SOURCE).map(String)),
      weight: 3,
    })
  );
  const completeProblem = (
    inputs: fc.Arbitrary<Inputs>,
    isMutated: boolean
  ): fc.Arbitrary<GeneratedProblem> =>
    fc
      .tuple(fc.constantFrom(...listMethodIds(solver)), inputs, MATH_SETTINGS)
      .map(([method, values, settings]) => ({
        request: { solverId: solver.id, mode: mode.id, method, inputs: values },
        settings,
        isMutated,
      }));
  return fc.oneof(
    { arbitrary: completeProblem(intactInputs, false), weight: 7 },
    completeProblem(mutatedInputs, true)
  );
}

/** Fills every required field, and about as many optional ones as the example does. */
function generateModeInputs(
  solver: Solver,
  mode: Mode,
  source: NumberSource
): fc.Arbitrary<Inputs> {
  const requiredFields = mode.fields.filter((field) => !field.isOptional);
  const optionalFields = mode.fields.filter((field) => field.isOptional);
  const exampleCount = optionalFields.filter(({ key }) => key in mode.example).length;
  return fc
    .subarray(optionalFields, {
      minLength: exampleCount,
      maxLength: Math.min(exampleCount + 1, optionalFields.length),
    })
    .chain((chosenFields) => {
      const entries = [...requiredFields, ...chosenFields].map(
        (field) => [field.key, generateFieldInput(solver, field, source)] as const
      );
      return fc.record(Object.fromEntries(entries));
    });
}

function replaceOneInput(
  mode: Mode,
  inputs: fc.Arbitrary<Inputs>,
  generateReplacement: (field: Field) => fc.Arbitrary<InputValue>
): fc.Arbitrary<Inputs> {
  return inputs.chain((values) =>
    fc
      .constantFrom(...mode.fields.filter(({ key }) => key in values))
      .chain((field) =>
        generateReplacement(field).map((replacement) => ({ ...values, [field.key]: replacement }))
      )
  );
}

function generateFieldInput(
  solver: Solver,
  field: Field,
  { number, magnitude }: NumberSource
): fc.Arbitrary<InputValue> {
  switch (field.kind) {
    case 'number':
      return number;
    case 'angle':
      return fc.oneof(
        number,
        fc.nat(12).map((count) => 15 * count)
      );
    case 'integer':
      return fc.oneof(number, fc.integer({ min: 1, max: 12 }), fc.nat(500));
    case 'tuple': {
      const components = generateArray(number, field.components.length);
      if (field.equationExample === undefined) return components;
      return fc.oneof(
        { arbitrary: components, weight: 5 },
        generateEquation(solver.id, field.key, magnitude)
      );
    }
    case 'list':
      return fc.array(number, { minLength: field.minCount, maxLength: field.minCount + 1 });
    case 'equation':
      return generateEquation(solver.id, field.key, magnitude);
    case 'choice':
      return fc.constantFrom(...field.options.map(({ id }) => id));
    case 'lengthUnit':
      return fc.constantFrom(...listUnits('length').map(({ id }) => id));
  }
}
