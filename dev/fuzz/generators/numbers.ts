import fc from 'fast-check';

const DIGIT = fc.integer({ min: 1, max: 9 });
const RADICAND = fc.constantFrom(2, 3, 5, 6, 8, 12);

/** A narrow range makes ties common: equal points, parallel lines, double roots. */
export const SMALL_INTEGER = fc.integer({ min: -3, max: 6 }).map(String);

/** A positive number as a school book writes it. */
export const SCHOOL_MAGNITUDE: fc.Arbitrary<string> = fc.oneof(
  { arbitrary: fc.integer({ min: 2, max: 20 }).map(String), weight: 4 },
  fc.integer({ min: 1, max: 24 }).map((count) => String(15 * count)),
  fc.tuple(fc.nat(12), DIGIT).map((digits) => digits.join('.')),
  fc.tuple(DIGIT, DIGIT).map(([numerator, denominator]) => `${numerator}/${denominator + 1}`),
  fc
    .tuple(fc.constantFrom('', '2', '3'), RADICAND)
    .map(([factor, radicand]) => `${factor}√${radicand}`),
  fc.constantFrom('π', '2π', '12π', '36π', 'π/3', '√2/2', '√3/2', '(1+√2)', '(2-√3)', '(√5-1)/2')
);

const EXTREME_MAGNITUDE = fc
  .tuple(
    DIGIT,
    fc.constantFrom('', '-'),
    fc.constantFrom(5, 8, 12, 13, 16, 30, 80, 103, 154, 162, 200, 300, 307)
  )
  .map(([digit, sign, exponent]) => `${digit}*10^(${sign}${exponent})`);

/** Differs from a number at which some solver decides differently, in a late decimal place. */
const NEAR_TIE_MAGNITUDE = fc
  .tuple(
    fc.constantFrom(1, 2, 3, 4, 5, 60, 90, 180, 360),
    fc.constantFrom(3, 6, 9, 12, 15, 18, 40),
    fc.boolean()
  )
  .map(([tie, placeCount, isAbove]) =>
    isAbove ? `${tie}.${'1'.padStart(placeCount, '0')}` : `${tie - 1}.${'9'.repeat(placeCount)}`
  );

const LONG_DECIMAL = fc
  .tuple(DIGIT, fc.bigInt({ min: 1n, max: 10n ** 20n }), fc.constantFrom(1, 3, 11))
  .map(([whole, digits, repeatCount]) => `${whole}.${String(digits).repeat(repeatCount)}`);

/** These have no exact form, so the engine works them in doubles. */
const INEXACT_MAGNITUDE = fc.constantFrom(
  '∛2',
  '∛16',
  '√π',
  '2^π',
  '√(1+√2)',
  '1/(1+π)',
  '∛2^3',
  '(√2+√3+√5+√7+√11)'
);

export const SCHOOL_NUMBER = fc.oneof(
  SMALL_INTEGER,
  addRandomSign(SCHOOL_MAGNITUDE),
  SCHOOL_MAGNITUDE
);

export const HOSTILE_MAGNITUDE = fc.oneof(
  EXTREME_MAGNITUDE,
  NEAR_TIE_MAGNITUDE,
  LONG_DECIMAL,
  INEXACT_MAGNITUDE,
  fc.integer({ min: 2, max: 2e12 }).map(String),
  { arbitrary: SCHOOL_MAGNITUDE, weight: 2 }
);

export const HOSTILE_NUMBER = fc.oneof(
  { arbitrary: addRandomSign(HOSTILE_MAGNITUDE), weight: 5 },
  SMALL_INTEGER
);

function addRandomSign(magnitude: fc.Arbitrary<string>): fc.Arbitrary<string> {
  return fc.tuple(fc.constantFrom('', '', '', '-'), magnitude).map((parts) => parts.join(''));
}
