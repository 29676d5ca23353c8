import fc from 'fast-check';
import type { SolverId } from '@/services/solver/catalog/sections';

// In a template, N is a positive number, ± is either sign, and ? is an inequality sign.
const LINEAR_TERMS = ['N', 'N', 'x', 'Nx', 'x/N', 'N(x±N)', '(Nx±N)/N', '(N±x)', 'N[x±N(x±N)]'];
const QUADRATIC_TERMS = ['x^2', 'Nx²', '(x±N)^2', 'N(x±N)²', '(x±N)(Nx±N)', 'x(x±N)', 'x^2/N'];
const PARAMETER_TERMS = ['mx', 'm', 'Nm', '(m±N)x', 'm(x±N)', 'm^2x', 'm²', '(m^2±N)x'];
const PLANE_TERMS = ['y', 'Ny', 'y/N', 'N(y±N)', 'N(x±y)'];
const CIRCLE_TEMPLATES = [
  '(x±N)^2+(y±N)^2=N',
  'x²+y²±Nx±Ny±N=0',
  '2x^2+2y^2±Nx=N',
  'x²+(y±N)²=N²',
  'x(x±N)=y(N-y)',
];

const LINEAR_SIDE = generateSide(LINEAR_TERMS, LINEAR_TERMS);
const RIGHT_SIDE = fc.oneof(fc.constantFrom('0', 'N', '-N'), LINEAR_SIDE);
const QUADRATIC_SIDE = generateSide(QUADRATIC_TERMS, [...LINEAR_TERMS, ...QUADRATIC_TERMS]);
const LINE = fc.oneof(
  { arbitrary: joinParts(generateSide(PLANE_TERMS, LINEAR_TERMS), '=', RIGHT_SIDE), weight: 5 },
  joinParts(LINEAR_SIDE, '=', RIGHT_SIDE)
);

const TEMPLATES: Partial<Record<SolverId, fc.Arbitrary<string>>> = {
  'linear-equation': fc.oneof(
    { arbitrary: joinParts(LINEAR_SIDE, '=', RIGHT_SIDE), weight: 5 },
    fc.constant('(x±N)^2=(x±N)(x±N)')
  ),
  'linear-inequality': fc.oneof(
    joinParts(LINEAR_SIDE, '?', RIGHT_SIDE),
    joinParts(RIGHT_SIDE, '<', LINEAR_SIDE, '≤', RIGHT_SIDE)
  ),
  'quadratic-equation': joinParts(QUADRATIC_SIDE, '=', RIGHT_SIDE),
  'quadratic-inequality': joinParts(QUADRATIC_SIDE, '?', RIGHT_SIDE),
  'linear-parameter': joinParts(generateSide(PARAMETER_TERMS, PARAMETER_TERMS), '=', RIGHT_SIDE),
  'quadratic-parameter': joinParts(
    fc.constantFrom('x^2', 'Nx^2', 'mx^2', '(m±N)x^2'),
    '±',
    generateSide(PARAMETER_TERMS, PARAMETER_TERMS),
    '=',
    RIGHT_SIDE
  ),
  'quadratic-standard-form': joinParts(
    fc.constantFrom('y=', 'y=', 'f(x)=', '', 'Ny±N='),
    QUADRATIC_SIDE
  ),
};

/** A typed relation of the kind that the field `fieldKey` takes, with numbers from `magnitude`. */
export function generateEquation(
  solverId: SolverId,
  fieldKey: string,
  magnitude: fc.Arbitrary<string>
): fc.Arbitrary<string> {
  const isCircle = solverId.includes('circle') && fieldKey !== 'k';
  const placeholders: Record<string, fc.Arbitrary<string> | undefined> = {
    N: magnitude.map((text) => (/^[\d.]+$/.test(text) ? text : `(${text})`)),
    '±': fc.constantFrom('+', '-'),
    '?': fc.constantFrom('<', '<=', '>', '≥'),
  };
  const templates = TEMPLATES[solverId] ?? (isCircle ? fc.constantFrom(...CIRCLE_TEMPLATES) : LINE);
  return templates.chain((template) =>
    joinParts(...template.split(/([N±?])/).map((part) => placeholders[part] ?? part))
  );
}

function generateSide(
  firstTerms: readonly string[],
  otherTerms: readonly string[]
): fc.Arbitrary<string> {
  return fc
    .tuple(
      fc.constantFrom(...firstTerms),
      fc.array(fc.constantFrom(...otherTerms), { maxLength: 2 })
    )
    .map((terms) => terms.flat().join('±'));
}

function joinParts(...parts: (string | fc.Arbitrary<string>)[]): fc.Arbitrary<string> {
  return fc
    .tuple(...parts.map((part) => (typeof part === 'string' ? fc.constant(part) : part)))
    .map((texts) => texts.join(''));
}
