import fc from 'fast-check';
import { readNumber } from '@/services/math/reader/readText';
import { getSolver } from '@/services/solver/catalog/registry';
import type { SolverId } from '@/services/solver/catalog/sections';
import type {
  Field,
  Inputs,
  InputValue,
  ListField,
  Mode,
  Solver,
  SolveRequest,
} from '@/services/solver/core';
import { DEFAULT_MATH_SETTINGS, solveRequest } from '@/services/solver/solve';
import { generateArray, SMALL_STYLE, type InputStyle } from './inputStyles';
import { LARGE_INTEGER } from './integers';
import { generateKnowns } from './knowns';

const SMALL_INTEGER = fc.integer({ min: 2, max: 999 });
const LARGE_COUNT = fc.integer({ min: 1e9 - 100, max: 1e9 });

/** Variations of the mode's example, written in `style`. Most of them are solvable. */
export function generateInputs(
  solver: Solver,
  mode: Mode,
  style: InputStyle
): fc.Arbitrary<Inputs> {
  if (solver.id === 'prime-factorization') {
    return fc.record({ n: style === SMALL_STYLE ? SMALL_INTEGER : LARGE_INTEGER });
  }
  const baseInputs = mode.id === 'any' ? generateKnowns(solver, mode) : fc.constant(mode.example);
  return baseInputs.chain((inputs) => {
    const entries = mode.fields
      .filter(({ key }) => key in inputs)
      .map((field) => [field.key, generateVariation(field, inputs[field.key], style)] as const);
    return fc.record(Object.fromEntries(entries));
  });
}

/** A small problem with the status `ok`, in any mode and by any method of the solver. */
export function generateSolvableRequest(solverId: SolverId): fc.Arbitrary<SolveRequest> {
  const solver = getSolver(solverId);
  return fc
    .tuple(fc.constantFrom(...solver.modes), fc.constantFrom(...listMethodIds(solver)))
    .chain(([mode, method]) =>
      generateInputs(solver, mode, SMALL_STYLE).map((inputs) => ({
        solverId,
        mode: mode.id,
        method,
        inputs,
      }))
    )
    .filter((request) => solveRequest(request, DEFAULT_MATH_SETTINGS).status === 'ok');
}

export function listMethodIds({ methods }: Solver): (string | null)[] {
  return methods?.map(({ id }) => id) ?? [null];
}

function generateVariation(
  field: Field,
  baseInput: InputValue,
  style: InputStyle
): fc.Arbitrary<InputValue> {
  switch (field.kind) {
    case 'number':
      return generateScaledNumber(baseInput, style);
    case 'angle':
      return style.generateNumber(readDouble(baseInput));
    case 'integer':
      return generateCount(readDouble(baseInput), style);
    case 'tuple':
      return fc.tuple(
        ...[baseInput].flat().map((component) => generateScaledNumber(component, style))
      );
    case 'list':
      return field.itemKind === 'integer'
        ? generateIntegerList(field, style)
        : generateTerms(baseInput, style);
    case 'equation':
      return (
        style.generateEquation?.(String(baseInput)) ??
        generateScaledNumber(5, style).map((coefficient) => `${baseInput}+(${coefficient})x`)
      );
    case 'choice':
      // The quadrant has to agree with the sign of the given ratio.
      return field.key === 'quadrant'
        ? fc.constant(baseInput)
        : fc.constantFrom(...field.options.map(({ id }) => id));
    case 'lengthUnit':
      return fc.constant(baseInput);
  }
}

function generateScaledNumber(baseInput: InputValue, style: InputStyle): fc.Arbitrary<string> {
  return style.generateNumber(readDouble(baseInput) * (style.scale ?? 1));
}

/** A term index or a number of sides. */
function generateCount(baseCount: number, style: InputStyle): fc.Arbitrary<number> {
  const smallCount = fc.nat(3).map((offset) => Math.round(baseCount) + offset);
  if (style === SMALL_STYLE) return smallCount;
  return style.scale ? LARGE_COUNT : fc.oneof(smallCount, SMALL_INTEGER, LARGE_COUNT);
}

function generateIntegerList(
  { minCount, maxCount }: ListField,
  style: InputStyle
): fc.Arbitrary<number[]> {
  return style === SMALL_STYLE
    ? fc.array(SMALL_INTEGER, { minLength: minCount, maxLength: minCount + 2 })
    : generateArray(LARGE_INTEGER, maxCount);
}

/**
 * Two terms fit both kinds of progression, whatever their style. A longer list of independently
 * drawn terms would be refused.
 */
function generateTerms(baseInput: InputValue, style: InputStyle): fc.Arbitrary<string[]> {
  const [first, second] = [baseInput].flat();
  return fc.tuple(generateScaledNumber(first, style), generateScaledNumber(second, style));
}

function readDouble(input: InputValue): number {
  return typeof input === 'number' ? input : readNumber(String(input)).value.double;
}
