import {
  areValuesEqual,
  createMessage,
  createNumber,
  createQuotient,
  divideValues,
  getInteger,
  getSign,
  ONE,
  type MessageKey,
  type RelationExpr,
  type Value,
} from '@/services/math';
import {
  convertTermsToExpr,
  findWholeNumberScale,
  isConstantTerm,
  mapCoefficients,
  scaleTerms,
} from '@/services/math/polynomial';
import { isEquation, mapSides, reverseOperator, type Relation } from './relation';
import { appendMove, type Rewriting } from './rewriting';

/** Divides by the coefficient of the first term on the left, or in the middle of three parts. */
export function divideByCoefficient(rewriting: Rewriting): Rewriting {
  const relation = rewriting.result;
  const sideIndex = relation.sides.length - 2;
  const divisor = relation.sides[sideIndex][0].coefficient;
  if (areValuesEqual(divisor, ONE)) return rewriting;

  const isNegative = getSign(divisor) < 0;
  const divided = {
    sides: relation.sides.map((side) =>
      mapCoefficients(side, (coefficient) => divideValues(coefficient, divisor))
    ),
    operators: isNegative ? relation.operators.map(reverseOperator) : relation.operators,
  };
  const explanation = createMessage(selectDivisionKey(relation, isNegative), {
    divisor: createNumber(divisor),
    term: convertTermsToExpr(divided.sides[sideIndex].slice(0, 1)),
  });
  return appendMove(
    rewriting,
    explanation,
    divided,
    createQuotientLine(relation, divided, divisor)
  );
}

/** Gives an equation the smallest whole coefficients, the first of them positive. */
export function scaleToWholeNumbers(rewriting: Rewriting): Rewriting {
  const coefficients = rewriting.result.sides.flat().map((term) => term.coefficient);
  const factor = findWholeNumberScale(coefficients);
  if (areValuesEqual(factor, ONE)) return rewriting;
  const divisor = divideValues(ONE, factor);
  const explanation = createMessage(selectScalingKey(divisor), {
    factor: createNumber(factor),
    divisor: createNumber(divisor),
  });
  const scaled = mapSides(rewriting.result, (side) => scaleTerms(side, factor));
  return appendMove(rewriting, explanation, scaled);
}

function selectDivisionKey(relation: Relation, isNegative: boolean): MessageKey {
  if (isEquation(relation)) return 'equations.move.divide';
  if (relation.sides.length === 3) {
    return isNegative ? 'equations.double.divideByNegative' : 'equations.double.divideByPositive';
  }
  return isNegative ? 'equations.move.divideByNegative' : 'equations.move.divideByPositive';
}

function selectScalingKey(divisor: Value): MessageKey {
  const integer = getInteger(divisor);
  if (integer === null) return 'equations.move.multiplyToWhole';
  return integer === -1n ? 'equations.move.negate' : 'equations.move.reduce';
}

/** x = 18/(√3 − 1) before its value. Division by a whole number needs no such line. */
function createQuotientLine(
  relation: Relation,
  divided: Relation,
  divisor: Value
): RelationExpr | undefined {
  const [, right] = relation.sides;
  const isNumber = right.length === 1 && isConstantTerm(right[0]);
  const isPiMultiple = divisor.exact?.length === 1 && divisor.exact[0].piPower !== 0;
  if (!isNumber || isPiMultiple || getInteger(divisor) !== null) return undefined;
  return {
    kind: 'relation',
    operands: [convertTermsToExpr(divided.sides[0]), createQuotient(right[0].coefficient, divisor)],
    operators: divided.operators,
  };
}
