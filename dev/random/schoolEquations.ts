import fc from 'fast-check';
import type { SolverId } from '@/services/solver/catalog/sections';
import type { SolveRequest } from '@/services/solver/core';

// In a template, each N becomes an integer and each D a number with one decimal place.
const LINEAR_TEMPLATES = [
  'x+N=N',
  'Nx=N',
  'Nx-N=N',
  'x/N+N=N',
  'Nx+N=Nx-N',
  'Nx+N-Nx=N+Nx',
  'N(x-N)=N',
  'N(x+N)-N=Nx+N',
  'N(Nx-N)-N(x+N)=N(N-x)',
  'x/N+x/N=N/N',
  '(x+N)/N-(Nx-N)/N=N',
  'Dx+D=D',
  'D(x-N)+Dx=D',
];
const QUADRATIC_TEMPLATES = [
  'x^2=N',
  'Nx^2-Nx=0',
  'x^2+Nx-N=0',
  'Nx^2-Nx=N',
  '(x-N)(x+N)=0',
  'x(x+N)=N',
  '(x-N)^2=N',
];

const INTEGER = fc.integer({ min: 2, max: 20 }).map(String);
const DECIMAL = fc
  .tuple(fc.nat(9), fc.integer({ min: 1, max: 9 }))
  .map((digits) => digits.join('.'));
const PLACEHOLDERS: Record<string, fc.Arbitrary<string> | undefined> = { N: INTEGER, D: DECIMAL };

/** A typed linear or quadratic equation in x, as a school book would set it. */
export const SCHOOL_EQUATION: fc.Arbitrary<SolveRequest> = fc.oneof(
  ...LINEAR_TEMPLATES.map((template) => generateTypedRequest('linear-equation', template)),
  ...QUADRATIC_TEMPLATES.map((template) => generateTypedRequest('quadratic-equation', template))
);

export function generateFromTemplate(template: string): fc.Arbitrary<string> {
  const parts = [...template].map((character) => PLACEHOLDERS[character] ?? fc.constant(character));
  return fc.tuple(...parts).map((texts) => texts.join(''));
}

function generateTypedRequest(solverId: SolverId, template: string): fc.Arbitrary<SolveRequest> {
  return generateFromTemplate(template).map((text) => ({
    solverId,
    mode: 'text',
    method: null,
    inputs: { text },
  }));
}
