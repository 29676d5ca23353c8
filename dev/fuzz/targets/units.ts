import fc from 'fast-check';
import { readNumber } from '@/services/math/reader/readText';
import { convertAmount } from '@/services/units/convertAmount';
import { PHYSICAL_CONSTANTS } from '@/services/units/unitDefinitions';
import { getUnit, listUnits, UNIT_CATEGORIES } from '@/services/units/unitTable';
import { collectSymbolNames } from '@/services/math';
import { HOSTILE_NUMBER, SCHOOL_NUMBER } from '../generators/numbers';
import { mutateText } from '../generators/text';
import { createBall, evaluateBall, type Ball } from '../oracles/ball';
import { bindAnswers, convertAnswerToBall } from '../oracles/bindings';
import { assertClaims, getFormula, type Claims } from '../oracles/claims';
import { verifyRendering, verifyText } from '../oracles/verifyDisplay';
import { createEnglishOptions, NUMBER_FORMAT } from '../printOptions';
import { createTrials } from '../trial';

const CONVERSION_CLAIMS: Claims = {
  ok: ['(amount + fromOffset) fromSize = (value + toOffset) toSize'],
  'units.error.belowAbsoluteZero': ['amount + fromOffset < 0'],
};

const CONVERSION = fc.oneof(
  ...UNIT_CATEGORIES.map((category) => {
    const unitId = fc.constantFrom(...listUnits(category).map(({ id }) => id));
    const amount = fc.oneof(
      fc.record({ text: fc.oneof(SCHOOL_NUMBER, HOSTILE_NUMBER), isMutated: fc.constant(false) }),
      fc.record({ text: mutateText(SCHOOL_NUMBER), isMutated: fc.constant(true) })
    );
    return fc.record({ amount, fromId: unitId, toId: unitId, format: NUMBER_FORMAT });
  })
);

export const UNIT_TRIALS = createTrials(CONVERSION, ({ amount, fromId, toId, format }) => {
  const solution = convertAmount(amount.text, fromId, toId, format.decimals);
  const options = createEnglishOptions(format);
  verifyText(solution, options, !amount.isMutated);
  verifyRendering(solution, options);
  const claims = CONVERSION_CLAIMS[solution.message?.key ?? solution.status];
  if (claims === undefined) return;
  assertClaims(claims, {
    ...bindAnswers(solution.branches.flatMap((branch) => branch.answers)),
    amount: convertAnswerToBall(readNumber(amount.text).value),
    fromSize: evaluateDefinition(fromId),
    toSize: evaluateDefinition(toId),
    fromOffset: createBall(getUnit(fromId).offset),
    toOffset: createBall(getUnit(toId).offset),
  });
});

/** The size of a unit or of a physical constant, in base units. */
function evaluateDefinition(name: string): Ball {
  const constant = PHYSICAL_CONSTANTS[name];
  if (constant !== undefined) return createBall(constant);
  const definition = getFormula(getUnit(name).definition);
  const entries = collectSymbolNames(definition).map((symbol) => [
    symbol,
    evaluateDefinition(symbol),
  ]);
  return evaluateBall(definition, Object.fromEntries(entries));
}
