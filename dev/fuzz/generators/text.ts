import fc from 'fast-check';

const FRAGMENTS = [
  ...'0123456789xxyymXEetπ+-−*·×/:÷^()[]{}=<>≤≥≠±.,;\'’ |%°!√∛²³⁻½αΩς𝑥１٣\u00a0\u200b\n\t"\\$',
  ...[
    'sqrt',
    'pi',
    'sin',
    'f(x)',
    'e999',
    'e-999',
    '^0',
    '^999',
    '^(1/2)',
    '/0',
    ',000',
    ' 000',
    'NaN',
    'null',
    '{{text}}',
    '$t(math.or)',
    '__proto__',
    '😀',
  ],
];

const FRAGMENT = fc.constantFrom(...FRAGMENTS);

const EDIT = fc.record({
  position: fc.nat(),
  deleteCount: fc.constantFrom(0, 0, 1, 1, 2, 5),
  insertion: fc.oneof(fc.constant(''), { arbitrary: FRAGMENT, weight: 3 }),
});

/** Fragments in any order, and one of them repeated up to and past the limits of length and depth. */
export const GARBAGE_TEXT: fc.Arbitrary<string> = fc.oneof(
  { arbitrary: fc.string({ unit: FRAGMENT }), weight: 6 },
  fc.string({ unit: 'binary' }),
  fc
    .tuple(
      fc.string({ unit: FRAGMENT, minLength: 1, maxLength: 2 }),
      fc.constantFrom(30, 31, 240, 499, 501),
      FRAGMENT
    )
    .map(([unit, count, ending]) => unit.repeat(count) + ending)
);

/** Digit groups, marks and fractions side by side, where the rules for numbers overlap. */
export const DIGIT_GROUP_TEXT: fc.Arbitrary<string> = fc
  .array(
    fc.tuple(
      fc.constantFrom('', ' ', ' ', '  ', '/', ' / ', ',', '.', "'", '^', 'e'),
      fc.constantFrom('0', '1', '12', '000', '025', '125', '500', '1250', '½', '(3)')
    ),
    { minLength: 1, maxLength: 5 }
  )
  .map((parts) => parts.flat().slice(1).join(''));

/** `text` after one to three random insertions, deletions or replacements. */
export function mutateText(text: fc.Arbitrary<string>): fc.Arbitrary<string> {
  return fc.tuple(text, fc.array(EDIT, { minLength: 1, maxLength: 3 })).map(([original, edits]) =>
    edits.reduce((result, { position, deleteCount, insertion }) => {
      const index = position % (result.length + 1);
      return result.slice(0, index) + insertion + result.slice(index + deleteCount);
    }, original)
  );
}
