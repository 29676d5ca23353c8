import fc from 'fast-check';

const naturalNumber = fc.integer({ min: 1, max: 9 });

/** Typed text for a non-negative rational number. */
const numberText = fc.oneof(
  { weight: 5, arbitrary: fc.integer({ min: 0, max: 12 }).map(String) },
  fc.tuple(naturalNumber, naturalNumber).map(([top, bottom]) => `(${top}/${bottom})`),
  fc.integer({ min: 1, max: 40 }).map((tenths) => String(tenths / 10))
);

function createSumText(termText) {
  return fc
    .array(fc.tuple(fc.constantFrom('+', '-'), termText), { minLength: 1, maxLength: 3 })
    .map((terms) => terms.flat().join(''));
}

/** Typed text of at most first degree in `letters`, with brackets up to `depth` deep. */
export function createLinearText(letters, depth = 2) {
  const letter = fc.constantFrom(...letters);
  const terms = [numberText, letter, fc.tuple(numberText, letter).map((parts) => parts.join(''))];
  if (depth === 0) return createSumText(fc.oneof(...terms));
  const inner = createLinearText(letters, depth - 1);
  return createSumText(
    fc.oneof(
      ...terms,
      inner.map((sum) => `(${sum})`),
      fc.tuple(numberText, inner).map(([factor, sum]) => `${factor}(${sum})`),
      fc.tuple(inner, naturalNumber).map(([sum, divisor]) => `(${sum})/${divisor}`)
    )
  );
}

/** Typed text of at most second degree in `letters`. */
export function createQuadraticText(letters) {
  const factor = createLinearText(letters, 0);
  return createSumText(
    fc.oneof(
      factor.map((sum) => `(${sum})`),
      numberText,
      fc.tuple(numberText, factor).map(([scale, sum]) => `${scale}(${sum})^2`),
      fc.tuple(factor, factor).map(([first, second]) => `(${first})(${second})`),
      factor.map((sum) => `x(${sum})`)
    )
  );
}

export const inequalitySign = fc.constantFrom('<', '<=', '>', '>=');

/** Joins the given pieces of text, each a string or an arbitrary. */
export function joinTexts(...pieces) {
  const arbitraries = pieces.map((piece) =>
    typeof piece === 'string' ? fc.constant(piece) : piece
  );
  return fc.tuple(...arbitraries).map((texts) => texts.join(''));
}
